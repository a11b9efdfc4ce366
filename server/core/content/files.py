"""Reading and validation of the YAML files in content/."""

from pathlib import Path
from typing import Any

import yaml
from django.core.management import CommandError
from django.core.validators import URLValidator
from rest_framework import serializers

from core.errors import flatten_errors

Entry = dict[str, Any]


class ContentError(CommandError):
    pass


class EntrySerializer(serializers.Serializer):
    """Rejects unknown fields, so that a misspelled field name is not silently ignored."""

    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, dict) and (unknown_names := data.keys() - self.fields.keys()):
            raise serializers.ValidationError({name: ["Unknown field."] for name in unknown_names})
        return super().to_internal_value(data)


class SourceSerializer(EntrySerializer):
    title = serializers.CharField(max_length=200)
    url = serializers.CharField(max_length=500, validators=[URLValidator(schemes=["https"])])


def read_yaml_list(path: Path) -> list[Any]:
    try:
        document = yaml.load(path.read_bytes(), yaml.CSafeLoader)
    except yaml.YAMLError as error:
        raise ContentError(f"{path}: invalid YAML: {error}") from None
    if not isinstance(document, list):
        raise ContentError(f"{path}: expected a list of entries")
    return document


def read_entries(
    directory: Path,
    serializer_class: type[EntrySerializer],
    *,
    key_field: str = "id",
    context: dict[str, Any] | None = None,
) -> dict[str, Entry]:
    """Return the validated entries of every YAML file in `directory`, by `key_field`."""
    entries: dict[str, Entry] = {}
    serializer = serializer_class(context=context or {})
    for path in sorted(directory.glob("*.y*ml")):
        for number, data in enumerate(read_yaml_list(path), start=1):
            key = data.get(key_field) if isinstance(data, dict) else None
            location = f"{path}: entry {number} ({key})"
            try:
                entry = serializer.run_validation(data)
            except serializers.ValidationError as error:
                lines = [
                    f"{location}: {field or 'entry'}: {message}"
                    for field, message in flatten_errors(error.detail)
                ]
                raise ContentError("\n".join(lines)) from None
            if entry[key_field] in entries:
                raise ContentError(f"{location}: {key_field}: Another entry has this value.")
            entries[entry[key_field]] = entry
    return entries
