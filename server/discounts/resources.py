"""The spreadsheet columns of a discount offer."""

from functools import partial
from typing import Any

from core.spreadsheets.cells import (
    parse_date,
    parse_digits,
    parse_dollars,
    parse_identifier,
    parse_integer,
    parse_line,
)
from core.spreadsheets.columns import Column
from core.spreadsheets.resources import SpreadsheetResource
from discounts.models import DiscountOffer
from drugs.models import Drug
from drugs.strengths import normalize_strength, normalize_unit
from places.chains import normalize_chain

VARIABLE_LENGTH_CODES = ["pcn", "group", "member_id"]


def parse_rxcui(text: str) -> str:
    rxcui = parse_identifier(text)
    if not Drug.objects.filter(rxcui=rxcui).exists():
        raise ValueError("Enter the RxCUI of a drug in the drug reference, such as 723.")
    return rxcui


def parse_chain(text: str) -> str:
    return normalize_chain(parse_line(text))


class DiscountOfferResource(SpreadsheetResource):
    rxcui = Column("drug_id", parse=parse_rxcui, is_required=True)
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

    validates_constraints = False

    class Meta:
        model = DiscountOffer
        import_id_fields = ["rxcui", "strength", "quantity", "pharmacy_chain", "bin"]
        fields = [
            *("rxcui", "drug_name", "strength", "quantity", "unit", "pharmacy_chain", "price"),
            *("bin", "pcn", "group", "member_id", "valid_until"),
        ]

    def get_instance(self, instance_loader: Any, row: dict[str, str]) -> DiscountOffer | None:
        """Unlike the library's loader, ignore the case and punctuation of the chain."""
        columns = [self.fields[name] for name in self.get_import_id_fields()]
        offer = DiscountOffer(**{column.attribute: column.clean(row) for column in columns})
        return offer.find_same_offers().first()

    def import_instance(self, instance: DiscountOffer, row: dict[str, str], **kwargs: Any) -> None:
        # A spreadsheet that opens a CSV export drops the leading zeros of the stored codes.
        for name in VARIABLE_LENGTH_CODES:
            stored_code = getattr(instance, name)
            if row[name] and row[name].zfill(len(stored_code)) == stored_code:
                row[name] = stored_code
        super().import_instance(instance, row, **kwargs)
