from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from core.admin import FixedKeyAdmin
from core.content.admin import EditableContentAdmin, ReviewedContentAdmin
from core.spreadsheets.admin import SpreadsheetAdminMixin
from drugs.forms import DrugAdminForm
from drugs.models import Drug, InteractionPair
from drugs.resources import InteractionPairResource


@admin.register(Drug)
class DrugAdmin(FixedKeyAdmin, ReviewedContentAdmin):
    form = DrugAdminForm
    nonclinical_fields = ("category", "synonyms", "is_common", "pill_image")
    list_display = ("name", "rxcui", "category", "has_interaction_data", "reviewed_at")
    list_filter = (
        ("note", admin.EmptyFieldListFilter),
        ("reviewed_at", admin.EmptyFieldListFilter),
        "has_interaction_data",
        "is_edited",
    )
    search_fields = ("name", "=rxcui", "brand_names")
    ordering = ("name",)
    fieldsets = (
        (None, {"fields": ("rxcui", "name", "ingredient_rxcuis", "category", "is_common")}),
        ("Label", {"fields": ("brand_names", "synonyms", "forms", "strengths", "pill_image")}),
        ("Guidance", {"fields": ("age_limits", "strength_warning", "note", "sources")}),
        (
            "Dose limits",
            {"fields": ("min_interval_hours", "max_doses_per_day", "max_mg_per_kg_per_dose")},
        ),
        ("Interactions", {"fields": ("has_interaction_data", "is_local")}),
        ("Medical review", {"fields": ("reviewed_by", "reviewed_at")}),
    )


@admin.register(InteractionPair)
class InteractionPairAdmin(SpreadsheetAdminMixin, EditableContentAdmin):
    resource_classes = [InteractionPairResource]
    fields = ("drug_a", "drug_b", "severity", "description")
    autocomplete_fields = ("drug_a", "drug_b")
    list_display = ("__str__", "severity", "is_edited")
    list_filter = ("severity", "is_edited")
    list_select_related = ("drug_a", "drug_b")
    search_fields = ("drug_a__name", "drug_b__name")
    ordering = ("drug_a__name", "drug_b__name")

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> tuple[str, ...]:
        """The primary key is built from the two drugs, so they cannot change."""
        return ("drug_a", "drug_b") if obj else ()
