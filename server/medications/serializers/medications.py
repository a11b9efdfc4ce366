from collections.abc import Sequence
from datetime import time
from decimal import Decimal
from pathlib import PurePath
from typing import Any

from django.core.files.base import File
from django.urls import reverse
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request

from core.api import serialize_instances
from core.images import reencode_image
from drugs.choices import DoseForm
from drugs.models import Drug
from medications.ingredients import load_ingredients
from medications.models import DoseUnit, Medication
from medications.serializers.fields import create_amount_field, create_date_field

MAX_TIMES_PER_DAY = 12
CLOCK_TIME_FORMAT = "%H:%M"


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class ClockTimeField(serializers.TimeField):
    format = CLOCK_TIME_FORMAT
    input_formats = [CLOCK_TIME_FORMAT]


class MedicationQuerySerializer(serializers.Serializer):
    baby_id = serializers.UUIDField(required=False)


class MedicationChangeSerializer(serializers.Serializer):
    rxcui = serializers.CharField(source="drug_id", max_length=10, allow_null=True, required=False)
    display_name = serializers.CharField(max_length=100)
    strength = serializers.CharField(max_length=100, allow_blank=True, required=False)
    form = serializers.ChoiceField(DoseForm.values, required=False)
    dose_amount = create_amount_field()
    dose_unit = serializers.ChoiceField(DoseUnit.values)
    instructions = serializers.CharField(max_length=500, allow_blank=True, required=False)
    times = serializers.ListField(
        child=ClockTimeField(), max_length=MAX_TIMES_PER_DAY, required=False
    )
    start_date = create_date_field()
    end_date = create_date_field(allow_null=True, required=False)
    active = serializers.BooleanField(required=False)
    is_as_needed = serializers.BooleanField(required=False)
    min_interval_hours = serializers.DecimalField(
        max_digits=4,
        decimal_places=2,
        min_value=Decimal("0.25"),
        max_value=Decimal(72),
        allow_null=True,
        required=False,
    )
    max_doses_per_day = serializers.IntegerField(
        min_value=1, max_value=24, allow_null=True, required=False
    )

    def validate_rxcui(self, rxcui: str | None) -> str | None:
        if rxcui and not Drug.objects.filter(rxcui=rxcui).exists():
            raise serializers.ValidationError("That medicine is not in our drug guide.")
        return rxcui

    def validate_times(self, times: list[time]) -> list[time]:
        if len(set(times)) < len(times):
            raise serializers.ValidationError("Two of the times are the same. Change one of them.")
        return sorted(times)


class NewMedicationSerializer(MedicationChangeSerializer):
    id = serializers.UUIDField(required=False, help_text="Makes a repeated request idempotent.")
    baby_id = serializers.UUIDField()


class MedicationIngredientSerializer(serializers.Serializer):
    rxcui = serializers.CharField()
    name = serializers.CharField()
    min_interval_hours = serializers.IntegerField(allow_null=True)
    max_doses_per_day = serializers.IntegerField(allow_null=True)


class MedicationSerializer(serializers.ModelSerializer):
    baby_id = serializers.UUIDField(read_only=True)
    rxcui = serializers.CharField(source="drug_id", allow_null=True, read_only=True)
    times = serializers.ListField(child=ClockTimeField(), read_only=True)
    ingredients = MedicationIngredientSerializer(many=True, read_only=True)
    pill_photo_uri = serializers.CharField(
        allow_null=True,
        read_only=True,
        help_text="Needs the bearer token. The URI changes whenever the photo does.",
    )

    class Meta:
        model = Medication
        fields = [
            "id",
            "baby_id",
            *MedicationChangeSerializer().fields,
            "ingredients",
            "pill_photo_uri",
        ]
        read_only_fields = fields


def build_photo_uri(medication: Medication, request: Request) -> str | None:
    if not medication.pill_photo:
        return None
    version = PurePath(medication.pill_photo.name).stem
    path = reverse("medication-photo", args=[medication.id], query={"version": version})
    return request.build_absolute_uri(path)


def serialize_medications(
    medications: Sequence[Medication], request: Request
) -> list[dict[str, Any]]:
    ingredients = load_ingredients(medications)
    rows = (
        {
            **vars(medication),
            "ingredients": ingredients.get(medication.drug_id or "", []),
            "pill_photo_uri": build_photo_uri(medication, request),
        }
        for medication in medications
    )
    return serialize_instances(rows, MedicationSerializer)


class PillPhotoSerializer(serializers.Serializer):
    photo = serializers.FileField(help_text="A JPEG, PNG or WebP file of up to 10 MB.")

    def validate_photo(self, photo: File) -> File:
        return reencode_image(photo)
