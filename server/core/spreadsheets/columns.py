import re
from collections.abc import Callable, Sequence
from contextlib import suppress
from typing import Any

from django.utils.text import Truncator
from import_export.fields import Field
from tablib import Dataset

MAX_QUOTED_LENGTH = 60
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f]")

# The text of each cell, by column name.
Row = dict[str, str]


class Column(Field):
    """A spreadsheet column for the model's `attribute`.

    `parse` converts a cell that is not blank and raises ValueError; `format_value` converts
    back. A blank cell is an error if `is_required`, and `blank_value` otherwise.
    """

    def __init__(
        self,
        attribute: str,
        *,
        parse: Callable[[str], Any] = str,
        format_value: Callable[[Any], Any] | None = None,
        is_required: bool = False,
        blank_value: Any = "",
        aliases: Sequence[str] = (),
        readonly: bool = False,
    ) -> None:
        super().__init__(attribute=attribute, readonly=readonly)
        self.parse = parse
        self.format_value = format_value
        self.is_required = is_required
        self.blank_value = blank_value
        self.aliases = aliases

    def clean(self, row: Row, **kwargs: Any) -> Any:
        text = row.get(self.column_name, "")
        if not text and self.is_required:
            raise ValueError("Enter a value.")
        if not text:
            return self.blank_value
        if CONTROL_CHARACTER.search(text):
            raise ValueError("The cell contains an invisible control character. Retype it.")
        try:
            return self.parse(text)
        except ValueError as error:
            quoted_text = Truncator(text).chars(MAX_QUOTED_LENGTH)
            raise ValueError(f"“{quoted_text}” is not valid. {error}") from None

    def collect_valid_values(self, dataset: Dataset) -> set[Any]:
        values = set()
        for text in set(dataset[self.column_name]):
            with suppress(ValueError):
                values.add(self.clean({self.column_name: text}))
        return values

    def export(self, instance: Any, **kwargs: Any) -> Any:
        value = self.get_value(instance)
        if value is None:
            return ""
        return self.format_value(value) if self.format_value else value
