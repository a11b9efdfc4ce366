"""The spreadsheet columns of a discount offer."""

from functools import partial
from typing import Any

from django.db.models import Func, TextField, Value
from tablib import Dataset

from core.spreadsheets.cells import (
    parse_date,
    parse_digits,
    parse_dollars,
    parse_identifier,
    parse_integer,
    parse_line,
)
from core.spreadsheets.columns import Column, Row
from core.spreadsheets.resources import SpreadsheetResource
from discounts.models import DiscountOffer
from drugs.models import Drug
from drugs.strengths import normalize_strength, normalize_unit
from places.chains import build_chain_key, normalize_chain

VARIABLE_LENGTH_CODES = ["pcn", "group", "member_id"]
# The fields of unique_discount_offer, in the order of import_id_fields.
KEY_FIELDS = ["drug", "strength", "quantity", "chain_key", "bin"]
KEY_SEPARATOR = "\t"


def parse_chain(text: str) -> str:
    return normalize_chain(parse_line(text))


class DiscountOfferResource(SpreadsheetResource):
    rxcui = Column("drug_id", parse=parse_identifier, is_required=True)
    drug_name = Column("drug__name", readonly=True, aliases=["drug"])
    strength = Column("strength", parse=normalize_strength, is_required=True)
    quantity = Column("quantity", parse=parse_integer, is_required=True, aliases=["qty"])
    unit = Column("unit", parse=normalize_unit)
    pharmacy_chain = Column(
        "pharmacy_chain", parse=parse_chain, is_required=True, aliases=["chain", "pharmacy"]
    )
    price = Column("price", parse=parse_dollars, is_required=True, aliases=["price usd"])
    bin = Column("bin", parse=partial(parse_digits, length=6), is_required=True, aliases=["rx bin"])
    pcn = Column("pcn", parse=parse_identifier, is_required=True, aliases=["rx pcn"])
    group = Column(
        "group", parse=parse_identifier, is_required=True, aliases=["rx group", "rx grp"]
    )
    member_id = Column("member_id", parse=parse_identifier, is_required=True)
    valid_until = Column("valid_until", parse=parse_date, is_required=True)

    class Meta:
        model = DiscountOffer
        import_id_fields = ["rxcui", "strength", "quantity", "pharmacy_chain", "bin"]
        fields = [
            *("rxcui", "drug_name", "strength", "quantity", "unit", "pharmacy_chain", "price"),
            *("bin", "pcn", "group", "member_id", "valid_until"),
        ]

    def before_import(self, dataset: Dataset, **kwargs: Any) -> None:
        rxcuis = self.fields["rxcui"].collect_valid_values(dataset)
        self.drugs = Drug.objects.only("name").in_bulk(rxcuis)
        self.fields["rxcui"].parse = self.parse_known_rxcui
        super().before_import(dataset, **kwargs)

    def parse_known_rxcui(self, text: str) -> str:
        rxcui = parse_identifier(text)
        if rxcui not in self.drugs:
            raise ValueError("Enter the RxCUI of a drug in the drug reference, such as 723.")
        return rxcui

    def build_key(self, row: Row) -> str:
        values = {name: self.fields[name].clean(row) for name in self.get_import_id_fields()}
        values["pharmacy_chain"] = build_chain_key(values["pharmacy_chain"])
        return KEY_SEPARATOR.join(map(str, values.values()))

    def load_instances(self, keys: set[str]) -> dict[str, DiscountOffer]:
        key = Func(
            Value(KEY_SEPARATOR), *KEY_FIELDS, function="concat_ws", output_field=TextField()
        )
        offers = DiscountOffer.objects.annotate(key=key).filter(drug__in=self.drugs, key__in=keys)
        for offer in offers:
            offer.drug = self.drugs[offer.drug_id]
        return {offer.key: offer for offer in offers}

    def import_instance(self, instance: DiscountOffer, row: Row, **kwargs: Any) -> None:
        # A spreadsheet that opens a CSV export drops the leading zeros of the stored codes.
        for name in VARIABLE_LENGTH_CODES:
            stored_code = getattr(instance, name)
            if row[name] and row[name].zfill(len(stored_code)) == stored_code:
                row[name] = stored_code
        super().import_instance(instance, row, **kwargs)
        instance.drug = self.drugs[instance.drug_id]
