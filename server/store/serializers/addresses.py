import re

from rest_framework import serializers

from core.text_search import normalize_search_text
from places.states import STATE_NAMES

MILITARY_STATE_CODES = ("AA", "AE", "AP")
ZIP_PATTERN = re.compile(r"([0-9]{5})(?:\s*[-–]?\s*([0-9]{4}))?")


def normalize_state_text(text: str) -> str:
    return normalize_search_text(text).replace(" ", "")


STATE_CODES_BY_TEXT = {
    **{code.lower(): code for code in (*STATE_NAMES, *MILITARY_STATE_CODES)},
    **{normalize_state_text(name): code for code, name in STATE_NAMES.items()},
}


class SingleLineField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        return " ".join(super().to_internal_value(data).split())


class ShippingAddressSerializer(serializers.Serializer):
    name = SingleLineField(max_length=100)
    line1 = SingleLineField(max_length=100)
    line2 = SingleLineField(max_length=100, allow_blank=True, default="")
    city = SingleLineField(max_length=100)
    state = serializers.CharField(max_length=100, help_text="A postal abbreviation or a name.")
    zip = serializers.CharField(max_length=100, help_text="Five digits, or ZIP+4.")

    def validate_state(self, text: str) -> str:
        code = STATE_CODES_BY_TEXT.get(normalize_state_text(text))
        if code is None:
            raise serializers.ValidationError("Enter a US state, like TX or Texas.")
        return code

    def validate_zip(self, text: str) -> str:
        match = ZIP_PATTERN.fullmatch(text)
        if match is None:
            raise serializers.ValidationError("Enter a ZIP code like 78701 or 78701-1234.")
        return "-".join(group for group in match.groups() if group)
