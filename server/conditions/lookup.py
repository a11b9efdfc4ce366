"""Listing and text search of symptoms and conditions."""

from conditions.catalog import Catalog
from conditions.models import Condition, Symptom

MAX_SYMPTOM_HIT_COUNT = 12
MAX_CONDITION_HIT_COUNT = 25


def find_symptoms(*, catalog: Catalog, text: str, age_band: str | None) -> list[Symptom]:
    """Return the best matches for `text`, or without it, every symptom by name."""
    symptoms = catalog.bands[age_band].symptoms if age_band else catalog.symptoms
    if not text:
        return list(symptoms.values())
    red_flags = catalog.bands[age_band].red_flags if age_band else {}
    hit_ids = catalog.symptom_index.search(
        text, allowed_ids=symptoms.keys(), urgent_ids=red_flags.keys()
    )
    return [symptoms[symptom_id] for symptom_id in hit_ids[:MAX_SYMPTOM_HIT_COUNT]]


def find_conditions(*, catalog: Catalog, text: str) -> list[Condition]:
    """Return the best matches for `text`, or without it, every condition by title."""
    conditions = catalog.conditions
    if not text:
        return list(conditions.values())
    hit_ids = catalog.condition_index.search(text, allowed_ids=conditions.keys())
    return [conditions[condition_id] for condition_id in hit_ids[:MAX_CONDITION_HIT_COUNT]]
