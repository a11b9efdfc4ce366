"""An in-process copy of all articles, with their search index."""

import re
from functools import cached_property, lru_cache

from articles.models import Article
from articles.serializers import ArticleSummarySerializer
from conditions.catalog import Catalog, get_catalog
from conditions.rendering import render_rows_by_id
from conditions.search.index import Document, SearchIndex
from core.text_search import normalize_search_text


def build_document(article: Article) -> Document:
    condition_titles = [condition.title for condition in article.conditions.all()]
    clauses = re.findall(r"[^\n.,:;?]+", f"{article.summary}\n{article.body}")
    return Document(
        id=article.id,
        name=article.title,
        synonyms=article.keywords,
        context=[*article.tags, *condition_titles, *clauses],
        is_common=False,
    )


class ArticleCatalog:
    def __init__(self, condition_catalog: Catalog) -> None:
        self.condition_catalog = condition_catalog
        self.articles = Article.objects.prefetch_related("conditions").in_bulk()
        self.condition_links = {
            (article.id, condition.id)
            for article in self.articles.values()
            for condition in article.conditions.all()
        }

    @cached_property
    def index(self) -> SearchIndex:
        documents = [build_document(article) for article in self.articles.values()]
        return SearchIndex(documents, other_valid_words=self.condition_catalog.prose_words)

    @cached_property
    def rendered_summaries(self) -> dict[str, bytes]:
        return render_rows_by_id(ArticleSummarySerializer(self.articles.values(), many=True))

    def find_articles(
        self, *, text: str, tag: str | None = None, condition_id: str | None = None
    ) -> list[Article]:
        """Return the best matches for `text`, or without it, the articles by position."""
        articles = {
            article.id: article
            for article in self.articles.values()
            if (not tag or tag in article.tags)
            and (not condition_id or (article.id, condition_id) in self.condition_links)
        }
        if not normalize_search_text(text):
            return list(articles.values())
        hit_ids = self.index.search(text, allowed_ids=articles.keys())
        return [articles[article_id] for article_id in hit_ids]


@lru_cache(maxsize=1)
def load_article_catalog(condition_catalog: Catalog) -> ArticleCatalog:
    return ArticleCatalog(condition_catalog)


def get_article_catalog() -> ArticleCatalog:
    # A write to an article changes CatalogVersion, so get_catalog returns a new cache key.
    return load_article_catalog(get_catalog())
