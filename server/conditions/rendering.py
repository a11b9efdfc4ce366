"""Cached serialization, which would otherwise take most of the time of a request."""

import json
from collections.abc import Iterable
from functools import lru_cache
from typing import Any

from rest_framework.serializers import BaseSerializer

from conditions.catalog import Catalog
from conditions.choices import AgeBand
from conditions.links import LinkedCondition
from conditions.models import Condition
from conditions.serializers import (
    ConditionContentSerializer,
    ConditionSummarySerializer,
    SymptomCheckSerializer,
    SymptomSerializer,
)
from core.renderers import CachingCamelCaseJSONRenderer

# A serializer builds its fields once per instance, and to_representation keeps no state.
CHECK_SERIALIZERS = {
    age_band: SymptomCheckSerializer(context={"age_band": age_band}) for age_band in AgeBand.values
}


def render_rows_by_id(serializer: BaseSerializer) -> dict[str, bytes]:
    renderer = CachingCamelCaseJSONRenderer()
    return {row["id"]: renderer.render(row) for row in serializer.data}


@lru_cache(maxsize=len(AgeBand) + 1)
def render_symptom_rows(catalog: Catalog, age_band: str | None) -> dict[str, bytes]:
    context = {"age_band": age_band}
    return render_rows_by_id(
        SymptomSerializer(catalog.symptoms.values(), many=True, context=context)
    )


@lru_cache(maxsize=1)
def render_condition_rows(catalog: Catalog) -> dict[str, bytes]:
    return render_rows_by_id(ConditionSummarySerializer(catalog.conditions.values(), many=True))


def build_condition_content(catalog: Catalog, linked: LinkedCondition) -> dict[str, Any]:
    condition = linked.condition
    return {
        **vars(condition),
        "care_by_age_band": [
            band.conditions[condition.id]
            for band in catalog.bands.values()
            if condition.id in band.conditions
        ],
        "symptom_ids": [
            each.id for each in linked.characteristic_symptoms + linked.general_symptoms
        ],
        "characteristic_symptoms": linked.characteristic_symptoms,
        "general_symptoms": linked.general_symptoms,
    }


@lru_cache(maxsize=1)
def serialize_condition_contents(catalog: Catalog) -> dict[str, dict[str, Any]]:
    contents = [build_condition_content(catalog, each) for each in catalog.linked_conditions]
    serializer = ConditionContentSerializer(contents, many=True)
    return {content["id"]: content for content in serializer.data}


def serialize_condition(catalog: Catalog, condition: Condition) -> dict[str, Any]:
    """Drugs are read on each call, because the catalog's version does not cover them."""
    drugs = condition.related_drugs.order_by("name").values("rxcui", "name", "category")
    return {**serialize_condition_contents(catalog)[condition.id], "related_drugs": list(drugs)}


def join_rows(rows: Iterable[bytes]) -> bytes:
    """Return a JSON array."""
    return b"[%b]" % b",".join(rows)


def join_page(rows: Iterable[bytes], *, next_url: str | None) -> bytes:
    """Return the JSON object {results, next}."""
    return b'{"results":%b,"next":%b}' % (join_rows(rows), json.dumps(next_url).encode())
