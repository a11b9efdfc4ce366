"""Fictional reviews, so that both review states of an article can be seen."""

from articles.models import Article
from dev.sample_data.reviews import REVIEW_DATE, REVIEWER

ARTICLE_IDS = ["safe-sleep", "croup-research"]


def load_sample_data() -> None:
    Article.objects.filter(id__in=ARTICLE_IDS, is_edited=False).update(
        reviewed_by=REVIEWER, reviewed_at=REVIEW_DATE
    )
