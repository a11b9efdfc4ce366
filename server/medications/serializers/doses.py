from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from core.validators import validate_past_time, validate_year
from medications.models import RECORD_STATUSES, DoseStatus, DoseUnit, derive_status
from medications.planning import GENERATION_HORIZON
from medications.serializers.fields import create_amount_field, create_date_field

# The last generated date ends up to a day after the horizon, in any time zone.
MAX_SCHEDULED_AHEAD = GENERATION_HORIZON + timedelta(days=2)


class DateRangeQuerySerializer(serializers.Serializer):
    baby_id = serializers.UUIDField()

    def get_fields(self) -> dict[str, serializers.Field]:
        # "from" is a Python keyword, so it cannot be declared as an attribute.
        return {
            **super().get_fields(),
            "from": create_date_field(source="first_date"),
            "to": create_date_field(source="last_date"),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["last_date"] < attrs["first_date"]:
            raise serializers.ValidationError("The last date is before the first date.")
        return attrs


class NewDoseRecordSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="record_id")
    medication_id = serializers.UUIDField()
    scheduled_at = serializers.DateTimeField(
        validators=[validate_year], allow_null=True, required=False
    )
    status = serializers.ChoiceField(RECORD_STATUSES)
    acted_at = serializers.DateTimeField(validators=[validate_past_time])
    dose_amount = create_amount_field(required=False, help_text="Defaults to the scheduled amount.")
    dose_unit = serializers.ChoiceField(DoseUnit.values, required=False)

    def validate_scheduled_at(self, scheduled_at: datetime | None) -> datetime | None:
        if scheduled_at and scheduled_at > timezone.now() + MAX_SCHEDULED_AHEAD:
            raise serializers.ValidationError("That dose is too far ahead to record.")
        return scheduled_at

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["status"] == DoseStatus.SKIPPED and not attrs.get("scheduled_at"):
            raise serializers.ValidationError("Only a scheduled dose can be skipped.")
        if ("dose_amount" in attrs) != ("dose_unit" in attrs):
            raise serializers.ValidationError("An amount and its unit go together.")
        return attrs


# The classes below describe the responses. The functions after them build the rows of a list, at
# a fraction of the cost of running every row through a serializer's fields.


class DoseEventSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    medication_id = serializers.UUIDField()
    scheduled_at = serializers.DateTimeField()
    status = serializers.ChoiceField(DoseStatus.values)
    acted_at = serializers.DateTimeField(allow_null=True)
    dose_amount = serializers.FloatField()
    dose_unit = serializers.ChoiceField(DoseUnit.values)


class DoseRecorderSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField(allow_blank=True)


class DoseHistoryEntrySerializer(DoseEventSerializer):
    """A record, or an event whose status is missed."""

    scheduled_at = serializers.DateTimeField(allow_null=True)
    recorded_by = DoseRecorderSerializer(allow_null=True)


class DoseRecordSerializer(DoseHistoryEntrySerializer):
    """What a caregiver did. `recordedBy` is null after the recorder's account is deleted."""

    status = serializers.ChoiceField(RECORD_STATUSES)
    acted_at = serializers.DateTimeField()


def serialize_event(row: dict[str, Any]) -> dict[str, Any]:
    status = derive_status(stored_status=row["status"], scheduled_at=row["scheduled_at"])
    return row | {"status": status}


def serialize_record(row: dict[str, Any]) -> dict[str, Any]:
    """`row` is from list_records or list_history."""
    body = serialize_event(row)
    recorder = {"id": body.pop("recorder_id"), "display_name": body.pop("recorder_name")}
    body.pop("dose_time", None)
    return body | {"recorded_by": recorder if recorder["id"] else None}
