from collections.abc import Iterator
from functools import partial
from typing import Any

from django.core.exceptions import NON_FIELD_ERRORS, ValidationError
from django.db.models import Model
from import_export.resources import ModelResource
from import_export.results import Result, RowResult
from tablib import Dataset

from core.spreadsheets.columns import Row
from core.spreadsheets.formats import SpreadsheetError
from core.spreadsheets.tables import extract_table


class SpreadsheetResult(Result):
    def __init__(self) -> None:
        super().__init__()
        self.error_messages: list[str] = []
        self.ignored_headings: list[str] = []


class SpreadsheetResource(ModelResource):
    """Imports every row of a file or none. Subclasses declare a Column for each of Meta.fields.

    A valid row costs no query of its own: before_import loads what the rows refer to, and they
    are saved in batches, without Model.save.
    """

    class Meta:
        skip_unchanged = True
        use_bulk = True
        batch_size = 200

    def build_key(self, row: Row) -> str:
        """Return the value that identifies the row's instance, or raise ValueError."""
        raise NotImplementedError

    def load_instances(self, keys: set[str]) -> dict[str, Any]:
        """Return the stored instances by key. By default, the key is the primary key."""
        return self.get_queryset().in_bulk(keys)

    def clean_instance(self, instance: Any) -> None:
        """Check the rules that involve several fields. Model.clean is not called."""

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
            self.row_numbers_by_key: dict[str, int] = {}
            dataset = Dataset(*table.rows_by_number.values(), headers=table.column_names)
            result = super().import_data(dataset, rollback_on_validation_errors=True, **kwargs)
            result.ignored_headings = table.ignored_headings
        result.error_messages = list(self.format_errors(result))
        return result

    def before_import(self, dataset: Dataset, **kwargs: Any) -> None:
        keys = {key for row in dataset.dict if (key := self.find_key(row))}
        self.stored_instances = self.load_instances(keys)

    def find_key(self, row: Row) -> str | None:
        try:
            return self.build_key(row)
        except ValueError:
            # import_instance parses the invalid cell again, and reports it with its column.
            return None

    def get_instance(self, instance_loader: Any, row: Row) -> Any:
        # Each instance is returned once, so that a repeated row cannot change it before its save.
        key = self.find_key(row)
        return self.stored_instances.pop(key, None) if key else None

    def import_instance(self, instance: Any, row: Row, **kwargs: Any) -> None:
        super().import_instance(instance, row, **kwargs)
        row_number = self.row_numbers[kwargs["row_number"] - 1]
        first_row_number = self.row_numbers_by_key.setdefault(self.build_key(row), row_number)
        if first_row_number != row_number:
            model_name = self._meta.model._meta.verbose_name
            raise ValidationError(f"Row {first_row_number} has the same {model_name}. Remove one.")

    def validate_instance(self, instance: Any, import_validation_errors: Any = None) -> None:
        # Model validation of a partly parsed row would add misleading errors.
        if import_validation_errors:
            raise ValidationError(import_validation_errors)
        # Validating a foreign key costs a query, which a loaded object makes unnecessary.
        relations = [field for field in instance._meta.fields if field.is_relation]
        loaded_names = {field.name for field in relations if field.is_cached(instance)}
        errors: dict[str, Any] = {}
        for clean in (partial(Model.clean_fields, exclude=loaded_names), self.clean_instance):
            try:
                clean(instance)
            except ValidationError as error:
                error.update_error_dict(errors)
        if errors:
            raise ValidationError(errors)

    def after_import_row(self, row: Row, row_result: RowResult, **kwargs: Any) -> None:
        # Only a preview shows the differences, which take more memory than the row itself.
        if not kwargs["dry_run"]:
            row_result.diff = None
        row_result.original = None

    def bulk_update(self, *args: Any, **kwargs: Any) -> None:
        """Upsert, which is many times faster than the CASE expressions of QuerySet.bulk_update."""
        model = self._meta.model
        fields = [field for field in model._meta.fields if not field.generated]
        model.objects.bulk_create(
            self.update_instances,
            update_conflicts=True,
            unique_fields=["pk"],
            update_fields=[field.name for field in fields if not field.primary_key],
        )
        self.update_instances.clear()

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
