"""Fictional reviews, so that both review states of a condition page can be seen."""

from datetime import date

from conditions.models import Condition

REVIEWER = "Dr. Sample Reviewer (fictional)"
REVIEW_DATE = date(2026, 11, 2)
CONDITION_IDS = ["common-cold", "croup", "teething"]


def load_sample_data() -> None:
    Condition.objects.filter(id__in=CONDITION_IDS, is_edited=False).update(
        reviewed_by=REVIEWER, reviewed_at=REVIEW_DATE
    )
