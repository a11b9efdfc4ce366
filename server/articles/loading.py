"""Loads content/articles/."""

from pathlib import Path

from rest_framework import serializers

from articles.choices import Cover, Tag
from articles.models import Article
from conditions.content.entries import ReferencesField, SynonymsField
from conditions.content.loading import get_existence_by_key, omit_fields
from conditions.models import Condition
from core.content.files import Entry, EntrySerializer, SourceSerializer, read_entries
from core.content.sync import sync_entries


class ArticleEntrySerializer(EntrySerializer):
    id = serializers.SlugField(max_length=80)
    title = serializers.CharField(max_length=100)
    summary = serializers.CharField(max_length=200)
    cover = serializers.ChoiceField(Cover.choices)
    tags = serializers.ListField(child=serializers.ChoiceField(Tag.choices), allow_empty=False)
    keywords = SynonymsField(default=list)
    position = serializers.IntegerField(min_value=0, max_value=1000, required=False)
    conditions = ReferencesField("condition_ids", default=list)
    body = serializers.CharField()
    sources = SourceSerializer(many=True, allow_empty=False)


def save_article(entry: Entry) -> None:
    article = Article(**omit_fields(entry, "conditions"))
    article.save()
    article.conditions.set(entry["conditions"])


def load_content(directory: Path) -> list[str]:
    context = {"condition_ids": get_existence_by_key(Condition)}
    entries = read_entries(directory / "articles", ArticleEntrySerializer, context=context)
    return [sync_entries(model=Article, entries=entries, save_entry=save_article)]
