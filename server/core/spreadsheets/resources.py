from collections.abc import Iterator
from typing import Any

from django.core.exceptions import NON_FIELD_ERRORS, ValidationError
from import_export.resources import ModelResource
from import_export.results import Result, RowResult
from tablib import Dataset

from core.spreadsheets.formats import SpreadsheetError
from core.spreadsheets.tables import extract_table


class SpreadsheetResult(Result):
    def __init__(self) -> None:
        super().__init__()
        self.error_messages: list[str] = []
        self.ignored_headings: list[str] = []


class SpreadsheetResource(ModelResource):
    """Imports every row of a file or none. Subclasses declare a Column for each of Meta.fields."""

    # Each constraint costs a query for every row. Turn this off if Model.clean covers them all.
    validates_constraints = True

    class Meta:
        skip_unchanged = True

    @classmethod
    def get_result_class(cls) -> type[SpreadsheetResult]:
        return SpreadsheetResult

    def import_data(self, grid: Dataset, **kwargs: Any) -> SpreadsheetResult:
        """Import a grid from core.spreadsheets.formats. Failures are in result.error_messages."""
        try:
            table = extract_table(list(grid), self.get_import_fields())
        except SpreadsheetError as error:
            result = SpreadsheetResult()
            self.handle_import_error(result, error)
        else:
            self.row_numbers = list(table.rows_by_number)
            self.row_numbers_by_pk: dict[Any, int] = {}
            dataset = Dataset(*table.rows_by_number.values(), headers=table.column_names)
            result = super().import_data(dataset, rollback_on_validation_errors=True, **kwargs)
            result.ignored_headings = table.ignored_headings
        result.error_messages = list(self.format_errors(result))
        return result

    def get_or_init_instance(self, instance_loader: Any, row: dict[str, str]) -> tuple[Any, bool]:
        try:
            return super().get_or_init_instance(instance_loader, row)
        except ValueError:
            # import_instance parses the invalid key again, and reports it with its column.
            return self.init_instance(row), True

    def validate_instance(self, instance: Any, import_validation_errors: Any = None) -> None:
        # Model validation of a partly parsed row would add misleading errors.
        if import_validation_errors:
            raise ValidationError(import_validation_errors)
        instance.full_clean(
            validate_unique=self.validates_constraints,
            validate_constraints=self.validates_constraints,
        )

    def after_import_row(self, row: dict[str, str], row_result: RowResult, **kwargs: Any) -> None:
        row_number = self.row_numbers[kwargs["row_number"] - 1]
        first_row_number = self.row_numbers_by_pk.setdefault(row_result.object_id, row_number)
        if first_row_number != row_number:
            model_name = self._meta.model._meta.verbose_name
            raise ValidationError(f"Row {first_row_number} has the same {model_name}. Remove one.")

    def format_errors(self, result: Result) -> Iterator[str]:
        for error in result.base_errors:
            yield str(error.error)
        for row in result.error_rows:
            yield f"Row {self.row_numbers[row.number - 1]}: {row.errors[0].error}"
        for row in result.invalid_rows:
            for field_name, messages in row.error_dict.items():
                location = f"Row {self.row_numbers[row.number - 1]}"
                if field_name != NON_FIELD_ERRORS:
                    location += f", column {self.get_column_name(field_name)}"
                yield f"{location}: {' '.join(messages)}"

    def get_column_name(self, field_name: str) -> str:
        for column in self.get_import_fields():
            if column.attribute in (field_name, f"{field_name}_id"):
                return column.column_name
        return field_name
