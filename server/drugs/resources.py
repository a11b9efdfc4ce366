"""The spreadsheet columns of interaction pairs."""

from functools import partial
from typing import Any

from tablib import Dataset

from core.spreadsheets.cells import parse_choice, parse_identifier
from core.spreadsheets.columns import Column, Row
from core.spreadsheets.resources import SpreadsheetResource
from drugs.choices import Severity
from drugs.models import Drug, InteractionPair, build_pair_id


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

    def before_import(self, dataset: Dataset, **kwargs: Any) -> None:
        rxcuis = self.fields["rxcui_a"].collect_valid_values(dataset)
        rxcuis |= self.fields["rxcui_b"].collect_valid_values(dataset)
        self.drugs = Drug.objects.only("name").in_bulk(rxcuis)
        super().before_import(dataset, **kwargs)

    def build_key(self, row: Row) -> str:
        return build_pair_id(self.fields["rxcui_a"].clean(row), self.fields["rxcui_b"].clean(row))

    def attach_drugs(self, pair: InteractionPair) -> None:
        """Put the drugs in their stored order. Validation reports an unknown one."""
        rxcuis = [pair.drug_a_id, pair.drug_b_id]
        if all(rxcui in self.drugs for rxcui in rxcuis):
            pair.drug_a, pair.drug_b = (self.drugs[rxcui] for rxcui in sorted(rxcuis))

    def after_init_instance(self, instance: InteractionPair, *args: Any, **kwargs: Any) -> None:
        self.attach_drugs(instance)

    def import_instance(self, instance: InteractionPair, row: Row, **kwargs: Any) -> None:
        super().import_instance(instance, row, **kwargs)
        self.attach_drugs(instance)

    def clean_instance(self, instance: InteractionPair) -> None:
        # Only this case can violate a constraint, and each constraint costs a query.
        if instance.drug_a_id == instance.drug_b_id and instance.drug_a_id in self.drugs:
            instance.validate_constraints()

    def before_save_instance(self, instance: InteractionPair, row: Row, **kwargs: Any) -> None:
        instance.id = self.build_key(row)
        instance.is_edited = True
