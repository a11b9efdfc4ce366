from typing import Any

from django import forms
from django.contrib import admin
from django.http import HttpRequest

from core.admin import FixedKeyAdmin
from core.specialties import Specialty
from core.spreadsheets.admin import SpreadsheetAdminMixin
from places.editing import record_edited_fields
from places.models import Place
from places.resources import PlaceResource


class PlaceForm(forms.ModelForm):
    specialties = forms.MultipleChoiceField(
        choices=Specialty.choices, required=False, widget=forms.CheckboxSelectMultiple
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        if place := kwargs.get("instance"):
            place.clear_approximate_coordinates()
        super().__init__(*args, **kwargs)

    def clean_specialties(self) -> list[str]:
        return sorted(self.cleaned_data["specialties"])


@admin.register(Place)
class PlaceAdmin(SpreadsheetAdminMixin, FixedKeyAdmin):
    key_source_fields = ("name", "zip_code")
    resource_classes = [PlaceResource]
    form = PlaceForm
    list_display = ["name", "kind", "street", "city", "state", "phone", "chain"]
    list_filter = ["kind", "hospital_type", "has_emergency_services", "state"]
    search_fields = ["name", "city", "=zip_code", "=place_id", "=chain"]
    show_full_result_count = False
    fieldsets = [
        (None, {"fields": ["place_id", "kind", "name", "phone", "hours", "rating"]}),
        (
            "Location",
            {
                "fields": ["street", "zip_code", "city", "state", "lat", "lng"],
                "description": "The zip code supplies a blank city, state or coordinates.",
            },
        ),
        ("Doctor", {"fields": ["specialties"]}),
        ("Hospital", {"fields": ["hospital_type", "has_emergency_services"]}),
        ("Pharmacy", {"fields": ["chain"]}),
    ]

    def save_model(self, request: HttpRequest, obj: Place, form: Any, change: bool) -> None:
        if change:
            record_edited_fields(obj, stored_place=Place.objects.get(pk=obj.pk))
        super().save_model(request, obj, form, change)
