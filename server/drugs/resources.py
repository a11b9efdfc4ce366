"""The spreadsheet columns of interaction pairs."""

from functools import partial
from typing import Any

from core.spreadsheets.cells import parse_choice, parse_identifier
from core.spreadsheets.columns import Column
from core.spreadsheets.resources import SpreadsheetResource
from drugs.choices import Severity
from drugs.models import InteractionPair, build_pair_id


class InteractionPairResource(SpreadsheetResource):
    rxcui_a = Column("drug_a_id", parse=parse_identifier, is_required=True)
    name_a = Column("drug_a__name", readonly=True)
    rxcui_b = Column("drug_b_id", parse=parse_identifier, is_required=True)
    name_b = Column("drug_b__name", readonly=True)
    severity = Column("severity", parse=partial(parse_choice, choices=Severity), is_required=True)
    description = Column("description", is_required=True, aliases=["explanation"])

    class Meta:
        model = InteractionPair
        fields = ("rxcui_a", "name_a", "rxcui_b", "name_b", "severity", "description")
        import_id_fields = ("rxcui_a", "rxcui_b")

    def get_instance(self, instance_loader: Any, row: dict[str, str]) -> InteractionPair | None:
        """Find the stored pair, whichever drug the row lists first."""
        rxcuis = [self.fields[name].clean(row) for name in self.get_import_id_fields()]
        pairs = InteractionPair.objects.select_related("drug_a", "drug_b")
        return pairs.filter(id=build_pair_id(*rxcuis)).first()

    def before_save_instance(self, instance: InteractionPair, row: Any, **kwargs: Any) -> None:
        instance.is_edited = True
