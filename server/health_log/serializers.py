from typing import Any

from rest_framework import serializers

from conditions.checking import MAX_SYMPTOM_COUNT
from conditions.choices import CareLevel, Urgency
from core.validators import validate_past_time
from health_log.models import (
    MAX_NOTE_LENGTH,
    MAX_SYMPTOM_NAME_LENGTH,
    PLAUSIBLE_RANGES,
    TemperatureMethod,
    TemperatureUnit,
)
from medications.serializers.doses import DoseRecorderSerializer


class HealthLogQuerySerializer(serializers.Serializer):
    baby_id = serializers.UUIDField()


class TemperatureSerializer(serializers.Serializer):
    degrees = serializers.DecimalField(max_digits=5, decimal_places=2)
    unit = serializers.ChoiceField(TemperatureUnit.values)
    method = serializers.ChoiceField(TemperatureMethod.values, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        minimum, maximum = PLAUSIBLE_RANGES[attrs["unit"]]
        if not minimum <= attrs["degrees"] <= maximum:
            message = f"Enter a temperature from {minimum} to {maximum} °{attrs['unit']}."
            raise serializers.ValidationError(message)
        return attrs


class KeptSymptomCheckSerializer(serializers.Serializer):
    symptom_names = serializers.ListField(
        child=serializers.CharField(max_length=MAX_SYMPTOM_NAME_LENGTH),
        min_length=1,
        max_length=MAX_SYMPTOM_COUNT,
    )
    has_fever = serializers.BooleanField()
    care_level = serializers.ChoiceField(CareLevel.values)
    urgency = serializers.ChoiceField(Urgency.values, allow_null=True)


class NewHealthLogEntrySerializer(serializers.Serializer):
    """Exactly one of `temperature` and `symptomCheck` is set."""

    id = serializers.UUIDField(source="entry_id")
    baby_id = serializers.UUIDField()
    observed_at = serializers.DateTimeField(validators=[validate_past_time])
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")
    temperature = TemperatureSerializer(allow_null=True, required=False)
    symptom_check = KeptSymptomCheckSerializer(allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Return `attrs` with the nested object flattened into the model's fields."""
        temperature = attrs.pop("temperature", None)
        symptom_check = attrs.pop("symptom_check", None)
        if bool(temperature) == bool(symptom_check):
            raise serializers.ValidationError("Send either a temperature or a symptom check.")
        details = temperature or symptom_check
        return attrs | {name: value for name, value in details.items() if value is not None}


class HealthLogEntrySerializer(serializers.Serializer):
    """`recordedBy` is null after the recorder's account is deleted."""

    id = serializers.UUIDField()
    baby_id = serializers.UUIDField()
    observed_at = serializers.DateTimeField()
    note = serializers.CharField(allow_blank=True)
    temperature = TemperatureSerializer(allow_null=True)
    symptom_check = KeptSymptomCheckSerializer(allow_null=True)
    recorded_by = DoseRecorderSerializer(allow_null=True)


def serialize_entry(row: dict[str, Any]) -> dict[str, Any]:
    """Return a `row` of ENTRY_ROWS as HealthLogEntrySerializer describes it."""
    temperature = {"degrees": row["degrees"], "unit": row["unit"], "method": row["method"] or None}
    symptom_check = {
        "symptom_names": row["symptom_names"],
        "has_fever": row["has_fever"],
        "care_level": row["care_level"],
        "urgency": row["urgency"] or None,
    }
    recorder = {"id": row["recorded_by_id"], "display_name": row["recorder_name"]}
    return {
        "id": row["id"],
        "baby_id": row["baby_id"],
        "observed_at": row["observed_at"],
        "note": row["note"],
        "temperature": temperature if row["degrees"] else None,
        "symptom_check": symptom_check if row["care_level"] else None,
        "recorded_by": recorder if recorder["id"] else None,
    }
