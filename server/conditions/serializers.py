from typing import Any

from rest_framework import serializers

from conditions.checking import MAX_SYMPTOM_COUNT
from conditions.choices import AgeBand, BodyArea, CareLevel, FirstAction, Urgency
from conditions.models import Symptom
from core.content.files import SourceSerializer
from core.specialties import Specialty
from core.text_search import SearchQuerySerializer

AGE_BAND_ERRORS: dict[str, Any] = {
    "invalid_choice": f"Choose an age band: {', '.join(AgeBand.values)}."
}


class SymptomQuerySerializer(SearchQuerySerializer):
    age_band = serializers.ChoiceField(
        AgeBand.choices, required=False, error_messages=AGE_BAND_ERRORS
    )


class RedFlagSerializer(serializers.Serializer):
    symptom_id = serializers.CharField()
    age_band = serializers.ChoiceField(AgeBand.choices)
    first_action = serializers.ChoiceField(FirstAction.choices)
    title = serializers.CharField()
    instruction = serializers.CharField()


class SymptomNameSerializer(serializers.Serializer):
    id = serializers.CharField()
    name = serializers.CharField()


class SymptomSummarySerializer(SymptomNameSerializer):
    red_flag = serializers.SerializerMethodField()

    def get_red_flag(self, symptom: Symptom) -> bool:
        """Whether the symptom is a red flag in the requested age band, or without one, in any."""
        age_band = self.context["age_band"]
        return any(age_band in (None, red_flag.age_band) for red_flag in symptom.red_flags.all())


class SymptomSerializer(SymptomSummarySerializer):
    description = serializers.CharField()
    synonyms = serializers.ListField(child=serializers.CharField())
    body_area = serializers.ChoiceField(BodyArea.choices)
    age_bands = serializers.ListField(child=serializers.ChoiceField(AgeBand.choices))
    common_in = serializers.ListField(child=serializers.ChoiceField(AgeBand.choices))
    red_flags = RedFlagSerializer(many=True)


class SymptomSelectionSerializer(serializers.Serializer):
    age_band = serializers.ChoiceField(AgeBand.choices, error_messages=AGE_BAND_ERRORS)
    symptom_ids = serializers.ListField(
        child=serializers.CharField(max_length=80),
        min_length=1,
        max_length=MAX_SYMPTOM_COUNT,
        error_messages={
            "min_length": "Pick at least one symptom.",
            "max_length": "Pick no more than {max_length} symptoms.",
        },
    )


class ConditionMatchSerializer(serializers.Serializer):
    condition_id = serializers.CharField(source="candidate.condition.id")
    title = serializers.CharField(source="candidate.condition.title")
    icd_code = serializers.CharField(source="candidate.condition.icd_code")
    score = serializers.FloatField()
    care_level = serializers.ChoiceField(CareLevel.choices, source="candidate.care_level")
    urgency = serializers.ChoiceField(Urgency.choices, source="candidate.urgency", allow_null=True)
    matched_symptom_ids = serializers.ListField(child=serializers.CharField())


class SymptomCheckSerializer(serializers.Serializer):
    care_level = serializers.ChoiceField(CareLevel.choices, source="advice.care_level")
    urgency = serializers.ChoiceField(Urgency.choices, source="advice.urgency", allow_null=True)
    first_action = serializers.ChoiceField(
        FirstAction.choices, source="advice.first_action", allow_null=True
    )
    reason = serializers.CharField(source="advice.reason")
    emergency_signs = serializers.CharField(allow_null=True)
    fever_note = serializers.CharField(allow_null=True)
    red_flags = RedFlagSerializer(many=True)
    results = ConditionMatchSerializer(many=True)
    omitted_serious_conditions = ConditionMatchSerializer(many=True)
    follow_up_symptoms = SymptomSummarySerializer(many=True)


class ConditionTitleSerializer(serializers.Serializer):
    id = serializers.CharField()
    title = serializers.CharField()


class ConditionSummarySerializer(ConditionTitleSerializer):
    icd_code = serializers.CharField()
    summary = serializers.CharField()
    care_level = serializers.ChoiceField(CareLevel.choices)


class AgeBandCareSerializer(serializers.Serializer):
    age_band = serializers.ChoiceField(AgeBand.choices)
    care_level = serializers.ChoiceField(CareLevel.choices)
    urgency = serializers.ChoiceField(Urgency.choices, allow_null=True)


class RelatedSymptomSerializer(SymptomNameSerializer):
    is_danger_sign = serializers.SerializerMethodField()

    def get_is_danger_sign(self, symptom: Symptom) -> bool:
        """Whether the symptom is a red flag in every one of its age bands."""
        return len(symptom.red_flags.all()) == len(symptom.age_bands)


class RelatedDrugSerializer(serializers.Serializer):
    rxcui = serializers.CharField()
    name = serializers.CharField()
    category = serializers.CharField()


class ConditionContentSerializer(ConditionSummarySerializer):
    synonyms = serializers.ListField(child=serializers.CharField())
    causes = serializers.CharField()
    treatments = serializers.CharField()
    when_to_call = serializers.CharField()
    emergency_signs = serializers.CharField()
    specialty = serializers.ChoiceField(Specialty.choices)
    care_by_age_band = AgeBandCareSerializer(many=True, read_only=True)
    symptom_ids = serializers.ListField(child=serializers.CharField(), read_only=True)
    characteristic_symptoms = RelatedSymptomSerializer(many=True)
    general_symptoms = RelatedSymptomSerializer(many=True)
    sources = SourceSerializer(many=True)
    reviewed_by = serializers.CharField()
    reviewed_at = serializers.DateField(allow_null=True)


class ConditionSerializer(ConditionContentSerializer):
    related_drugs = RelatedDrugSerializer(many=True)
