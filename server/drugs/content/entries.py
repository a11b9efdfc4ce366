"""The formats of content/drugs, content/drug_groups and content/interactions."""

import re
from decimal import Decimal

from rest_framework import serializers

from core.content.files import EntrySerializer, SourceSerializer
from drugs.choices import DoseForm, Severity
from drugs.models import MAX_DRUG_NAME_LENGTH
from drugs.validators import AgeLimitEntrySerializer, validate_rxcui


class TextListField(serializers.ListField):
    child = serializers.CharField()


class ReferenceField(serializers.CharField):
    """A drug name or `group:<id>` that is a key of context["references"]."""

    def to_internal_value(self, data: str) -> str:
        reference = super().to_internal_value(data)
        if reference not in self.context["references"]:
            raise serializers.ValidationError(f"Unknown drug or group {reference!r}.")
        return reference


class DoseLimitsEntrySerializer(EntrySerializer):
    min_interval_hours = serializers.IntegerField(min_value=1, required=False)
    max_doses_per_day = serializers.IntegerField(min_value=1, required=False)
    max_mg_per_kg_per_dose = serializers.DecimalField(
        max_digits=7, decimal_places=3, min_value=Decimal("0.001"), required=False
    )


class DrugEntrySerializer(EntrySerializer):
    rxcui = serializers.CharField(validators=[validate_rxcui])
    name = serializers.CharField(max_length=MAX_DRUG_NAME_LENGTH)
    ingredients = TextListField(default=list)
    category = serializers.CharField(max_length=60)
    brand_names = TextListField(default=list)
    synonyms = TextListField(default=list)
    forms = serializers.ListField(child=serializers.ChoiceField(DoseForm.values), min_length=1)
    strengths = TextListField(default=list)
    is_common = serializers.BooleanField(default=False)
    is_local = serializers.BooleanField(default=False)
    strength_warning = serializers.CharField(default="")
    interaction_note = serializers.CharField(default="")
    age_limits = serializers.ListField(child=AgeLimitEntrySerializer(), default=list)
    dose_limits = DoseLimitsEntrySerializer(default=dict)
    purpose = serializers.CharField()
    how_to_give = serializers.CharField()
    side_effects = serializers.CharField()
    when_to_call = serializers.CharField()
    sources = serializers.ListField(child=SourceSerializer(), default=list)


class DrugGroupEntrySerializer(EntrySerializer):
    id = serializers.SlugField()
    drugs = serializers.ListField(child=ReferenceField(), min_length=1)


class InteractionRuleEntrySerializer(EntrySerializer):
    id = serializers.SlugField()
    first = serializers.ListField(child=ReferenceField(), min_length=1)
    second = serializers.ListField(child=ReferenceField(), min_length=1)
    severity = serializers.ChoiceField(Severity.values)
    description = serializers.CharField()

    def validate_description(self, description: str) -> str:
        if re.search("[{}]", re.sub("{first}|{second}", "", description)):
            raise serializers.ValidationError("The only placeholders are {first} and {second}.")
        return description
