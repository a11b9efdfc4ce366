"""The rows of GET /drugs."""

from typing import Any

from django.db import models

from drugs.choices import AgeLimitLevel
from drugs.models import Drug
from drugs.search.ranking import search_drugs

SUMMARY_FIELDS = (
    "rxcui",
    "name",
    "category",
    "ingredients",
    "brand_names",
    "forms",
    "age_limits",
    "has_interaction_data",
)

COLLECTION_FILTERS = {
    "all": models.Q(),
    "common": models.Q(is_common=True),
    "unsafe": models.Q(age_limits__contains=[{"level": AgeLimitLevel.DO_NOT_GIVE}]),
}


def list_collection_rows(*, collection: str) -> models.QuerySet[Drug, dict[str, Any]]:
    """Return the drugs of `collection` that have an editorial note, by name."""
    drugs = Drug.objects.filter(COLLECTION_FILTERS[collection]).exclude(note="")
    return drugs.order_by("name").values(*SUMMARY_FIELDS)


def list_search_rows(*, query: str) -> list[dict[str, Any]]:
    matches = search_drugs(query=query)
    drugs = Drug.objects.filter(rxcui__in=[match.rxcui for match in matches])
    rows = {row["rxcui"]: row for row in drugs.values(*SUMMARY_FIELDS)}
    return [
        {
            **rows[match.rxcui],
            "matched_name": match.matched_name,
            "is_suggestion": match.is_suggestion,
        }
        for match in matches
        # The index keeps a deleted drug until its next rebuild.
        if match.rxcui in rows
    ]
