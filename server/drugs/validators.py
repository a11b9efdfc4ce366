from typing import Any

from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator
from rest_framework import serializers

from core.content.files import EntrySerializer
from drugs.choices import AgeLimitLevel

RXCUI_PATTERN = "[0-9]{1,10}"

validate_rxcui = RegexValidator(f"^{RXCUI_PATTERN}$", "An rxcui is a number of up to 10 digits.")


class AgeLimitEntrySerializer(EntrySerializer):
    under_months = serializers.IntegerField(min_value=1, allow_null=True, default=None)
    level = serializers.ChoiceField(AgeLimitLevel.choices)
    message = serializers.CharField()


def validate_age_limits(value: Any) -> None:
    if not AgeLimitEntrySerializer(data=value, many=True).is_valid():
        raise ValidationError(
            'Expected a list such as [{"under_months": 6, "level": "ask_doctor", "message": "…"}].'
            ' The level is "ask_doctor" or "do_not_give".'
        )
