"""Form fields for the admin pages of content models."""

from typing import Any

from django import forms
from django.contrib.postgres.forms import SimpleArrayField


class MultilineTextField(forms.CharField):
    """Browsers submit a textarea with CRLF, which would count as a change to stored LF text."""

    def to_python(self, value: Any) -> str | None:
        return super().to_python(value and value.replace("\r\n", "\n"))


class JsonListField(forms.JSONField):
    """Every JSON column of the content models is a list, so an empty value is stored as []."""

    def to_python(self, value: Any) -> Any:
        return super().to_python(value) or []


class LineListField(SimpleArrayField):
    """One item on each line. The default delimiter would split "100,000 units/mL"."""

    def __init__(
        self, item_field: forms.Field | None = None, *, help_text: str = "", row_count: int = 4
    ) -> None:
        super().__init__(
            item_field or forms.CharField(),
            delimiter="\n",
            required=False,
            widget=forms.Textarea({"rows": row_count}),
            help_text=f"One on each line. {help_text}",
        )

    def to_python(self, value: Any) -> Any:
        if isinstance(value, str):
            value = [line.strip() for line in value.splitlines() if line.strip()]
        return super().to_python(value)
