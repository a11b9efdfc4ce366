from datetime import date
from decimal import Decimal
from typing import Any

from rest_framework import serializers

# Date arithmetic overflows near the years 1 and 9999.
SUPPORTED_YEARS = range(2000, 2101)


def validate_year(value: date) -> None:
    if value.year not in SUPPORTED_YEARS:
        message = f"Choose a date from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}."
        raise serializers.ValidationError(message)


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
