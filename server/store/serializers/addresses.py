import re

from rest_framework import serializers

from core.text_search import normalize_label
from places.states import find_state

MILITARY_STATES_BY_LABEL = {"aa": "AA", "ae": "AE", "ap": "AP"}
ZIP_PATTERN = re.compile(r"([0-9]{5})(?:\s*[-–]?\s*([0-9]{4}))?")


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
        code = find_state(text) or MILITARY_STATES_BY_LABEL.get(normalize_label(text))
        if code is None:
            raise serializers.ValidationError("Enter a US state, like TX or Texas.")
        return code

    def validate_zip(self, text: str) -> str:
        match = ZIP_PATTERN.fullmatch(text)
        if match is None:
            raise serializers.ValidationError("Enter a ZIP code like 78701 or 78701-1234.")
        return "-".join(group for group in match.groups() if group)
