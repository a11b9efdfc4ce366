from datetime import date, datetime, timedelta

from django.utils import timezone
from rest_framework import serializers

# Date arithmetic overflows near the years 1 and 9999.
SUPPORTED_YEARS = range(2000, 2101)
MAX_CLOCK_SKEW = timedelta(minutes=15)


def validate_year(value: date) -> None:
    if value.year not in SUPPORTED_YEARS:
        message = f"Choose a date from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}."
        raise serializers.ValidationError(message)


def validate_past_time(value: datetime) -> None:
    """Validate a time from a phone's clock, which can be up to MAX_CLOCK_SKEW ahead."""
    validate_year(value)
    if value > timezone.now() + MAX_CLOCK_SKEW:
        message = "That time is in the future. Check your phone’s date and time."
        raise serializers.ValidationError(message)
