from decimal import Decimal
from typing import Any

from rest_framework import serializers

from core.validators import validate_year


def create_date_field(**options: Any) -> serializers.DateField:
    return serializers.DateField(validators=[validate_year], **options)


def create_amount_field(**options: Any) -> serializers.DecimalField:
    return serializers.DecimalField(
        max_digits=7,
        decimal_places=3,
        min_value=Decimal("0.001"),
        error_messages={
            "invalid": "Enter the amount as a number, like 2.5.",
            "min_value": "Enter an amount above zero.",
            "max_decimal_places": "Use up to 3 digits after the decimal point.",
            "max_digits": "That amount has too many digits. Check the label.",
            "max_whole_digits": "That amount is too large. Check the label.",
        },
        **options,
    )
