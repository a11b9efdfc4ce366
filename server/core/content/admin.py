"""Admin base classes for content models."""

from typing import Any

from django.contrib import admin, messages
from django.db import models
from django.http import HttpRequest

from core.content.form_fields import JsonListField, MultilineTextField
from core.images import ReencodedImageField

REVIEW_FIELDS = {"reviewed_by", "reviewed_at"}


class EditableContentAdmin(admin.ModelAdmin):
    """Marks a changed row, so that load_content no longer overwrites it."""

    formfield_overrides = {
        models.ImageField: {"form_class": ReencodedImageField},
        models.JSONField: {"form_class": JsonListField},
        models.TextField: {"form_class": MultilineTextField},
    }

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        super().save_related(request, form, formsets, change)
        if form.has_changed() or any(formset.has_changed() for formset in formsets):
            form.instance.is_edited = True
            form.instance.save(update_fields=["is_edited"])


class ReviewedContentAdmin(EditableContentAdmin):
    """Clears the review when clinical content changes without a new review date."""

    # Every other field, and every inline, is clinical.
    nonclinical_fields: tuple[str, ...] = ()

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        super().save_related(request, form, formsets, change)
        clinical_fields = set(form.changed_data) - REVIEW_FIELDS - set(self.nonclinical_fields)
        has_clinical_change = clinical_fields or any(formset.has_changed() for formset in formsets)
        has_earlier_review = form.instance.reviewed_at and "reviewed_at" not in form.changed_data
        if has_clinical_change and has_earlier_review:
            form.instance.reviewed_by = ""
            form.instance.reviewed_at = None
            form.instance.save(update_fields=REVIEW_FIELDS)
            messages.warning(request, "The clinical content changed, so its review was cleared.")
