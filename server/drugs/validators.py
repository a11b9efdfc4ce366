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
    serializer = AgeLimitEntrySerializer(data=value, many=True)
    # The API returns `value` as it is stored, so it must not depend on a default or a conversion.
    if not serializer.is_valid() or serializer.validated_data != value:
        raise ValidationError(
            'Expected a list such as [{"under_months": 6, "level": "ask_doctor", "message": "…"}].'
            ' The level is "ask_doctor" or "do_not_give", and under_months is null for every age.'
        )
