from django.http import Http404, HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from articles.catalog import get_article_catalog
from articles.models import Article
from articles.serializers import ArticleQuerySerializer, ArticleSerializer, ArticleSummarySerializer
from conditions.rendering import join_page
from core.api import GuestAccessMixin, serialize_instance, validate_query
from core.pagination import NextPagePagination


class ArticleViewSet(GuestAccessMixin, GenericViewSet):
    # Only the schema generator reads this, for the type of the path parameter.
    queryset = Article.objects.none()

    @extend_schema(
        parameters=[ArticleQuerySerializer], responses=ArticleSummarySerializer(many=True)
    )
    def list(self, request: Request) -> HttpResponse:
        filters = validate_query(request, ArticleQuerySerializer)
        catalog = get_article_catalog()
        articles = catalog.find_articles(text=filters.pop("q"), **filters)
        paginator = NextPagePagination()
        page = paginator.paginate_queryset(articles, request)
        results = (catalog.rendered_summaries[article.id] for article in page)
        body = join_page(results, next_url=paginator.next_url)
        return HttpResponse(body, "application/json")

    @extend_schema(responses=ArticleSerializer)
    def retrieve(self, request: Request, pk: str) -> Response:
        article = get_article_catalog().articles.get(pk)
        if article is None:
            raise Http404
        return Response(serialize_instance(article, ArticleSerializer))
