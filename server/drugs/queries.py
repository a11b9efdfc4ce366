"""The responses of GET /drugs and GET /drugs/:rxcui.

They are plain rows, because running their serializers would double the cost of a request.
"""

from collections.abc import Callable
from typing import Any

from django.core.files.storage import default_storage
from django.db import models
from django.http import Http404

from conditions.choices import Prevalence
from drugs.choices import AgeLimitLevel
from drugs.models import SUMMARY_FIELDS, Drug
from drugs.search.ranking import search_drugs

PAGE_FIELDS = (
    *SUMMARY_FIELDS,
    "ingredient_rxcuis",
    "strengths",
    "strength_warning",
    "min_interval_hours",
    "max_doses_per_day",
    "max_mg_per_kg_per_dose",
    "note",
    "sources",
    "reviewed_by",
    "reviewed_at",
)

CONDITION_FIELDS = ("conditions", "conditions__title", "conditions__prevalence")

COLLECTION_FILTERS = {
    "all": models.Q(),
    "common": models.Q(is_common=True),
    "unsafe": models.Q(age_limits__contains=[{"level": AgeLimitLevel.DO_NOT_GIVE}]),
}


def list_collection_rows(*, collection: str) -> models.QuerySet[Drug, Any]:
    """Return the drugs of `collection` that have an editorial note, by name."""
    drugs = Drug.objects.filter(COLLECTION_FILTERS[collection]).exclude(note="")
    return drugs.order_by("name").values(
        *SUMMARY_FIELDS,
        matched_name=models.Value(None, models.CharField()),
        is_suggestion=models.Value(False),
    )


def list_search_rows(*, query: str) -> list[dict[str, Any]]:
    return [
        {
            **match.drug.build_summary(),
            "matched_name": match.matched_name,
            "is_suggestion": match.is_suggestion,
        }
        for match in search_drugs(query=query)
    ]


def get_drug_page(*, rxcui: str, build_absolute_url: Callable[[str], str]) -> dict[str, Any]:
    drugs = Drug.objects.filter(rxcui=rxcui).order_by("conditions__title")
    # The join returns one row for each related condition, or one row without any.
    rows: list[Any] = list(drugs.values(*PAGE_FIELDS, "pill_image", *CONDITION_FIELDS))
    if not rows:
        raise Http404
    image_name = rows[0]["pill_image"]
    return {
        **{field: rows[0][field] for field in PAGE_FIELDS},
        "pill_image_url": build_absolute_url(default_storage.url(image_name))
        if image_name
        else None,
        "related_conditions": [
            {"id": row["conditions"], "title": row["conditions__title"]}
            for prevalence in Prevalence.values
            for row in rows
            if row["conditions__prevalence"] == prevalence
        ],
    }
