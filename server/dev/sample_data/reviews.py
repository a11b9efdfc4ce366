"""Fictional reviews, so that both review states of each kind of page can be seen."""

from datetime import date

from articles.models import Article
from conditions.models import Condition
from drugs.models import Drug

REVIEW = {"reviewed_by": "Dr. Sample Reviewer (fictional)", "reviewed_at": date(2026, 11, 2)}
ARTICLE_IDS = ["safe-sleep", "croup-research"]
CONDITION_IDS = ["common-cold", "croup", "teething"]
DRUG_NAMES = ["acetaminophen", "amoxicillin"]


def load_sample_data() -> None:
    Article.objects.filter(id__in=ARTICLE_IDS, is_edited=False).update(**REVIEW)
    Condition.objects.filter(id__in=CONDITION_IDS, is_edited=False).update(**REVIEW)
    Drug.objects.filter(name__in=DRUG_NAMES, is_edited=False).update(**REVIEW)
