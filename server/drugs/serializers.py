from rest_framework import serializers

from conditions.serializers import ConditionTitleSerializer
from core.content.files import SourceSerializer
from core.text_search import SearchQuerySerializer
from drugs.choices import AgeLimitLevel, DoseForm, Severity
from drugs.interactions import MAX_DRUG_COUNT, MIN_DRUG_COUNT
from drugs.queries import COLLECTION_FILTERS
from drugs.validators import validate_rxcui


class DrugQuerySerializer(SearchQuerySerializer):
    collection = serializers.ChoiceField(
        list(COLLECTION_FILTERS), default="all", help_text="The drugs to list when q is empty."
    )


class AgeLimitSerializer(serializers.Serializer):
    under_months = serializers.IntegerField(allow_null=True, help_text="Null for every age.")
    level = serializers.ChoiceField(AgeLimitLevel.choices)
    message = serializers.CharField()


class DrugSummarySerializer(serializers.Serializer):
    rxcui = serializers.CharField()
    name = serializers.CharField()
    category = serializers.CharField()
    ingredients = serializers.ListField(child=serializers.CharField())
    brand_names = serializers.ListField(child=serializers.CharField())
    forms = serializers.ListField(child=serializers.ChoiceField(DoseForm.values))
    age_limits = AgeLimitSerializer(many=True)
    has_interaction_data = serializers.BooleanField()


class DrugRowSerializer(DrugSummarySerializer):
    matched_name = serializers.CharField(allow_null=True)
    is_suggestion = serializers.BooleanField(
        help_text="The match is inexact, so it must not be selected automatically."
    )


class DrugSerializer(DrugSummarySerializer):
    ingredient_rxcuis = serializers.ListField(child=serializers.CharField())
    strengths = serializers.ListField(child=serializers.CharField())
    strength_warning = serializers.CharField()
    min_interval_hours = serializers.IntegerField(allow_null=True)
    max_doses_per_day = serializers.IntegerField(allow_null=True)
    max_mg_per_kg_per_dose = serializers.FloatField(allow_null=True)
    note = serializers.CharField(help_text="Markdown. Empty for a drug imported from RxNorm.")
    pill_image_url = serializers.URLField(allow_null=True)
    sources = SourceSerializer(many=True)
    related_conditions = ConditionTitleSerializer(many=True)
    reviewed_by = serializers.CharField()
    reviewed_at = serializers.DateField(allow_null=True)


class InteractionCheckSerializer(serializers.Serializer):
    rxcuis = serializers.ListField(
        child=serializers.CharField(validators=[validate_rxcui]),
        min_length=MIN_DRUG_COUNT,
        max_length=MAX_DRUG_COUNT,
        error_messages={
            "min_length": "Add at least {min_length} medicines to check.",
            "max_length": "Check at most {max_length} medicines at a time.",
        },
    )

    def validate_rxcuis(self, rxcuis: list[str]) -> list[str]:
        for rxcui in rxcuis:
            if rxcuis.count(rxcui) > 1:
                raise serializers.ValidationError(
                    f"The code {rxcui} is repeated. List each of the medicines once."
                )
        return rxcuis


class InteractionSerializer(serializers.Serializer):
    rxcui_a = serializers.CharField()
    rxcui_b = serializers.CharField()
    name_a = serializers.CharField()
    name_b = serializers.CharField()
    severity = serializers.ChoiceField(Severity.choices)
    description = serializers.CharField()
    shared_ingredients = serializers.ListField(child=serializers.CharField())
