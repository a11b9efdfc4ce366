"""Reads the staged concepts, grouped by their ingredients."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby
from operator import attrgetter
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet, Subquery
from django.db.models.functions import JSONArray

from drugs.rxnorm.files import COMPONENT, DOSE_FORM, INGREDIENT
from drugs.rxnorm.staging import StagedConcept, StagedRelationship, StagedStrength

ROWS_PER_FETCH = 1000


@dataclass(frozen=True)
class Concept:
    rxcui: str
    term_type: str
    name: str
    # Each is [name, rxcui].
    ingredients: list[list[str]]
    dose_form_names: list[str]
    strength: str | None


def select_targets(**lookups: Any) -> QuerySet[StagedRelationship, Any]:
    return StagedRelationship.objects.filter(**lookups).values("target_rxcui")


def build_ingredients_subquery() -> ArraySubquery:
    """A concept is an ingredient, or is linked to one directly or through a component or salt."""
    rxcui = OuterRef(OuterRef("rxcui"))
    reachable_rxcuis = (
        StagedConcept.objects.filter(rxcui=rxcui)
        .values("rxcui")
        .union(
            select_targets(rxcui=rxcui),
            select_targets(rxcui__in=select_targets(rxcui=OuterRef(rxcui))),
        )
    )
    ingredients = StagedConcept.objects.filter(term_type=INGREDIENT, rxcui__in=reachable_rxcuis)
    pairs = ingredients.values(pair=JSONArray("name", "rxcui"))
    return ArraySubquery(pairs.order_by("rxcui").distinct("rxcui"))


def build_dose_forms_subquery() -> ArraySubquery:
    targets = select_targets(rxcui=OuterRef(OuterRef("rxcui")))
    dose_forms = StagedConcept.objects.filter(term_type=DOSE_FORM, rxcui__in=targets)
    return ArraySubquery(dose_forms.values("name"))


def read_equivalent_concepts() -> Iterator[list[Concept]]:
    """Yield each list of concepts that have exactly the same ingredients, ordered by name."""
    strengths = StagedStrength.objects.filter(rxcui=OuterRef("rxcui"))
    rows = StagedConcept.objects.exclude(term_type__in=[COMPONENT, DOSE_FORM]).values(
        "rxcui",
        "term_type",
        "name",
        ingredients=build_ingredients_subquery(),
        dose_form_names=build_dose_forms_subquery(),
        strength=Subquery(strengths.values("text")[:1]),
    )
    concepts = (
        Concept(**row) for row in rows.order_by("ingredients").distinct().iterator(ROWS_PER_FETCH)
    )
    for ingredients, group in groupby(concepts, attrgetter("ingredients")):
        if ingredients:
            yield sorted(group, key=attrgetter("name", "rxcui"))
        else:
            # Concepts without ingredients have nothing in common.
            yield from ([concept] for concept in group)
