from rest_framework import serializers

from articles.choices import Cover, Tag
from conditions.serializers import ConditionTitleSerializer
from core.content.files import SourceSerializer
from core.text_search import SearchQuerySerializer


class ArticleQuerySerializer(SearchQuerySerializer):
    tag = serializers.ChoiceField(Tag.choices, required=False)
    condition_id = serializers.SlugField(max_length=80, required=False)


class ArticleSummarySerializer(serializers.Serializer):
    id = serializers.CharField()
    title = serializers.CharField()
    summary = serializers.CharField()
    cover = serializers.ChoiceField(Cover.choices)
    tags = serializers.ListField(child=serializers.ChoiceField(Tag.choices))
    reading_minutes = serializers.IntegerField()


class ArticleSerializer(ArticleSummarySerializer):
    body = serializers.CharField()
    conditions = ConditionTitleSerializer(many=True)
    sources = SourceSerializer(many=True)
    reviewed_by = serializers.CharField(allow_blank=True)
    reviewed_at = serializers.DateField(allow_null=True)
