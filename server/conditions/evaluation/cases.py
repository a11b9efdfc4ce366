"""Schemas of the labelled cases."""

from typing import Any

from rest_framework import serializers

from conditions.choices import AgeBand, CareLevel


class QueryCaseSerializer(serializers.Serializer):
    query = serializers.CharField()
    age_band = serializers.ChoiceField(AgeBand.choices)
    accepted = serializers.ListField(child=serializers.CharField())


class VignetteSerializer(serializers.Serializer):
    id = serializers.CharField()
    age_band = serializers.ChoiceField(AgeBand.choices)
    symptom_phrases = serializers.ListField(child=serializers.CharField())
    diagnosis = serializers.CharField()
    accepted_conditions = serializers.ListField(child=serializers.CharField())
    icd10_prefixes = serializers.ListField(child=serializers.CharField(), default=list)
    care_level = serializers.ChoiceField(CareLevel.choices)


def create_case_serializer(*, data: Any) -> serializers.Serializer:
    is_query = isinstance(data, dict) and "query" in data
    return QueryCaseSerializer(data=data) if is_query else VignetteSerializer(data=data)
