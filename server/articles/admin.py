from django import forms
from django.contrib import admin

from articles.choices import Tag
from articles.models import Article
from core.admin import FixedKeyAdmin
from core.content.admin import ReviewedContentAdmin


class ArticleForm(forms.ModelForm):
    tags = forms.MultipleChoiceField(choices=Tag.choices, widget=forms.CheckboxSelectMultiple)


@admin.register(Article)
class ArticleAdmin(FixedKeyAdmin, ReviewedContentAdmin):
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
