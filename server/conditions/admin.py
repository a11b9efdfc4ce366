from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from conditions.admin_forms import (
    AgeBandFormSet,
    CareOverrideFormSet,
    CareRuleForm,
    ConditionForm,
    SymptomForm,
)
from conditions.models import CareOverride, CareRule, Condition, RedFlag, Symptom, SymptomGroup
from core.admin import FixedKeyAdmin
from core.content.admin import EditableContentAdmin, ReviewedContentAdmin


class RedFlagInline(admin.StackedInline):
    model = RedFlag
    formset = AgeBandFormSet
    extra = 0


@admin.register(Symptom)
class SymptomAdmin(FixedKeyAdmin, EditableContentAdmin):
    form = SymptomForm
    fields = [
        "id",
        "name",
        "description",
        "body_area",
        "age_bands",
        "common_in",
        "is_fever",
        "synonyms",
    ]
    inlines = [RedFlagInline]
    list_display = ["name", "body_area", "age_bands", "is_edited"]
    list_filter = ["body_area", "red_flags__age_band", "is_edited"]
    search_fields = ["name", "id", "synonyms"]


class SymptomGroupInline(admin.TabularInline):
    model = SymptomGroup
    autocomplete_fields = ["symptoms"]
    verbose_name_plural = "Symptom groups: the rule applies when a symptom of each one is picked"
    extra = 0
    min_num = 1

    def get_formset(self, request: HttpRequest, obj: Any = None, **kwargs: Any) -> Any:
        return super().get_formset(request, obj, validate_min=True, **kwargs)


@admin.register(CareRule)
class CareRuleAdmin(FixedKeyAdmin, EditableContentAdmin):
    form = CareRuleForm
    fields = ["id", "age_bands", "care_level", "urgency", "first_action", "reason"]
    inlines = [SymptomGroupInline]
    list_display = ["id", "care_level", "urgency", "age_bands", "is_edited"]
    list_filter = ["care_level", "urgency", "is_edited"]
    search_fields = ["id", "reason", "symptom_groups__symptoms__name"]


class CareOverrideInline(admin.TabularInline):
    model = CareOverride
    formset = CareOverrideFormSet
    extra = 0


@admin.register(Condition)
class ConditionAdmin(FixedKeyAdmin, ReviewedContentAdmin):
    form = ConditionForm
    nonclinical_fields = ("synonyms",)
    fieldsets = [
        (None, {"fields": ["id", "title", "synonyms", "icd_code", "specialty"]}),
        (
            "Symptom checker",
            {
                "fields": [
                    "age_bands",
                    "prevalence",
                    ("care_level", "urgency"),
                    "characteristic_symptoms",
                    "general_symptoms",
                    "emergency_signs",
                ]
            },
        ),
        ("Page", {"fields": ["summary", "causes", "treatments", "when_to_call"]}),
        ("Links", {"fields": ["related_drugs", "sources"]}),
        ("Medical review", {"fields": ["reviewed_by", "reviewed_at"]}),
    ]
    autocomplete_fields = ["characteristic_symptoms", "general_symptoms", "related_drugs"]
    inlines = [CareOverrideInline]
    list_display = ["title", "icd_code", "care_level", "reviewed_by", "reviewed_at", "is_edited"]
    list_filter = [("reviewed_at", admin.EmptyFieldListFilter), "care_level", "specialty"]
    search_fields = ["title", "synonyms", "icd_code"]
