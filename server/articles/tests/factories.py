import factory

from articles.choices import Tag
from articles.models import Article


class ArticleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Article

    id = factory.Sequence(lambda number: f"article-{number}")
    title = factory.LazyAttribute(lambda article: article.id.replace("-", " ").capitalize())
    summary = "A summary."
    tags = [Tag.DAILY_CARE]
    body = "## Heading\n\nA paragraph."
