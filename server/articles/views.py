from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from articles.catalog import get_article_catalog
from articles.models import Article
from articles.serializers import ArticleQuerySerializer, ArticleSerializer, ArticleSummarySerializer
from core.api import GuestAccessMixin, validate_query


class ArticleViewSet(GuestAccessMixin, GenericViewSet):
    # Only the schema generator reads this, for the type of the path parameter.
    queryset = Article.objects.none()

    @extend_schema(
        parameters=[ArticleQuerySerializer], responses=ArticleSummarySerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        filters = validate_query(request, ArticleQuerySerializer)
        articles = get_article_catalog().find_articles(text=filters.pop("q"), **filters)
        serializer = ArticleSummarySerializer(self.paginate_queryset(articles), many=True)
        return self.get_paginated_response(serializer.data)

    @extend_schema(responses=ArticleSerializer)
    def retrieve(self, request: Request, pk: str) -> Response:
        article = get_article_catalog().articles.get(pk)
        if article is None:
            raise Http404
        return Response(ArticleSerializer(article).data)
