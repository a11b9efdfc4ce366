"""Schemas of the YAML entries."""

from collections.abc import Collection
from typing import Any

from rest_framework import serializers

from conditions.choices import AgeBand, BodyArea, CareLevel, FirstAction, Prevalence, Urgency
from conditions.models import validate_icd_code
from core.content.files import Entry, EntrySerializer, SourceSerializer
from core.specialties import Specialty


class AgeBandsField(serializers.ListField):
    child = serializers.ChoiceField(AgeBand.choices)


class SynonymsField(serializers.ListField):
    child = serializers.CharField(max_length=120)


class ReferencesField(serializers.ListField):
    """A list of primary keys. Omits those of rows that an editor deleted.

    `context[context_key]` maps each valid key to whether its row exists.
    """

    child = serializers.CharField()

    def __init__(self, context_key: str, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.context_key = context_key

    def to_internal_value(self, data: Any) -> list[str]:
        keys = super().to_internal_value(data)
        existence_by_key = self.context[self.context_key]
        if unknown_keys := [key for key in keys if key not in existence_by_key]:
            raise serializers.ValidationError(f"Unknown: {', '.join(unknown_keys)}.")
        return [key for key in keys if existence_by_key[key]]


def validate_band_subset(field_name: str, bands: list[str], age_bands: Collection[str]) -> None:
    if len(bands) != len(set(bands)):
        raise serializers.ValidationError({field_name: "An age band appears twice."})
    if extra_bands := [band for band in bands if band not in age_bands]:
        raise serializers.ValidationError({field_name: f"{extra_bands[0]} is not in age_bands."})


def validate_dependent_field(entry: Entry, field_name: str, care_level: CareLevel) -> None:
    if bool(entry[field_name]) != (entry["care_level"] == care_level):
        message = f"Required when care_level is {care_level}, and not allowed otherwise."
        raise serializers.ValidationError({field_name: message})


class RedFlagEntrySerializer(EntrySerializer):
    age_bands = AgeBandsField(allow_empty=False)
    first_action = serializers.ChoiceField(FirstAction.choices)
    title = serializers.CharField(max_length=60)
    instruction = serializers.CharField()


class SymptomEntrySerializer(EntrySerializer):
    id = serializers.SlugField(max_length=80)
    name = serializers.CharField(max_length=40)
    description = serializers.CharField(max_length=200, default="")
    body_area = serializers.ChoiceField(BodyArea.choices)
    age_bands = AgeBandsField(allow_empty=False)
    common_in = AgeBandsField(default=list)
    is_fever = serializers.BooleanField(default=False)
    synonyms = SynonymsField(default=list)
    red_flags = serializers.ListField(child=RedFlagEntrySerializer(), default=list)

    def validate(self, entry: Entry) -> Entry:
        flagged_bands = [band for flag in entry["red_flags"] for band in flag["age_bands"]]
        validate_band_subset("red_flags", flagged_bands, entry["age_bands"])
        validate_band_subset("common_in", entry["common_in"], entry["age_bands"])
        return entry


class CareRuleEntrySerializer(EntrySerializer):
    id = serializers.SlugField(max_length=100)
    age_bands = AgeBandsField(allow_empty=False)
    symptom_groups = serializers.ListField(
        child=ReferencesField("symptom_ids", allow_empty=False), allow_empty=False
    )
    care_level = serializers.ChoiceField([CareLevel.SEE_DOCTOR, CareLevel.EMERGENCY])
    urgency = serializers.ChoiceField(Urgency.choices, default="")
    first_action = serializers.ChoiceField(FirstAction.choices, default="")
    reason = serializers.CharField()

    def validate(self, entry: Entry) -> Entry:
        validate_dependent_field(entry, "urgency", CareLevel.SEE_DOCTOR)
        validate_dependent_field(entry, "first_action", CareLevel.EMERGENCY)
        return entry


class CareOverrideEntrySerializer(EntrySerializer):
    age_band = serializers.ChoiceField(AgeBand.choices)
    care_level = serializers.ChoiceField(CareLevel.choices)
    urgency = serializers.ChoiceField(Urgency.choices, default="")

    def validate(self, entry: Entry) -> Entry:
        validate_dependent_field(entry, "urgency", CareLevel.SEE_DOCTOR)
        return entry


class ConditionEntrySerializer(EntrySerializer):
    id = serializers.SlugField(max_length=80)
    title = serializers.CharField(max_length=100)
    synonyms = SynonymsField(default=list)
    icd_code = serializers.CharField(validators=[validate_icd_code], default="")
    age_bands = AgeBandsField(allow_empty=False)
    prevalence = serializers.ChoiceField(Prevalence.choices)
    care_level = serializers.ChoiceField(CareLevel.choices)
    urgency = serializers.ChoiceField(Urgency.choices, default="")
    care_overrides = serializers.ListField(child=CareOverrideEntrySerializer(), default=list)
    specialty = serializers.ChoiceField(Specialty.choices)
    characteristic_symptoms = ReferencesField("symptom_ids", default=list)
    general_symptoms = ReferencesField("symptom_ids", default=list)
    emergency_signs = serializers.CharField(default="")
    summary = serializers.CharField()
    causes = serializers.CharField()
    treatments = serializers.CharField()
    when_to_call = serializers.CharField()
    related_drugs = ReferencesField("rxcuis", default=list)
    sources = serializers.ListField(child=SourceSerializer(), default=list)

    def validate(self, entry: Entry) -> Entry:
        overrides = entry["care_overrides"]
        validate_dependent_field(entry, "urgency", CareLevel.SEE_DOCTOR)
        validate_band_subset(
            "care_overrides", [override["age_band"] for override in overrides], entry["age_bands"]
        )
        if repeated_ids := set(entry["characteristic_symptoms"]) & set(entry["general_symptoms"]):
            message = f"Also in characteristic_symptoms: {', '.join(sorted(repeated_ids))}."
            raise serializers.ValidationError({"general_symptoms": message})
        care_levels = {care["care_level"] for care in [entry, *overrides]}
        if CareLevel.EMERGENCY in care_levels and not entry["emergency_signs"]:
            message = "Required when the care level of any age band is emergency."
            raise serializers.ValidationError({"emergency_signs": message})
        return entry
