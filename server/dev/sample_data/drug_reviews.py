"""Fictional reviews, so that both review states of a drug page can be seen."""

from dev.sample_data.reviews import REVIEW_DATE, REVIEWER
from drugs.models import Drug

DRUG_NAMES = ["acetaminophen", "amoxicillin"]


def load_sample_data() -> None:
    drugs = Drug.objects.filter(name__in=DRUG_NAMES, is_edited=False)
    drugs.update(reviewed_by=REVIEWER, reviewed_at=REVIEW_DATE)
