from typing import Any

from django import forms
from django.contrib import admin

from articles.choices import Tag
from articles.models import Article
from conditions.admin import FixedIdAdmin
from core.content.admin import ReviewedContentAdmin


class ArticleForm(forms.ModelForm):
    tags = forms.MultipleChoiceField(choices=Tag.choices, widget=forms.CheckboxSelectMultiple)

    def clean_sources(self) -> Any:
        # An empty JSON field is cleaned to None, which the column does not accept.
        return self.cleaned_data["sources"] or []


@admin.register(Article)
class ArticleAdmin(FixedIdAdmin, ReviewedContentAdmin):
    form = ArticleForm
    nonclinical_fields = ("cover", "tags", "keywords", "position")
    fieldsets = [
        (None, {"fields": ["id", "title", "summary", "body"]}),
        ("Listing", {"fields": nonclinical_fields}),
        ("Links", {"fields": ["conditions", "sources"]}),
        ("Medical review", {"fields": ["reviewed_by", "reviewed_at"]}),
    ]
    autocomplete_fields = ["conditions"]
    list_display = ["title", "tags", "position", "reviewed_by", "reviewed_at", "is_edited"]
    list_filter = [("reviewed_at", admin.EmptyFieldListFilter), "is_edited"]
    search_fields = ["title", "keywords"]
