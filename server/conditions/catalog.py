"""An in-process copy of all symptoms, care rules and conditions.

A request costs one query, for CatalogVersion. Any write from any process changes that version.
"""

import re
from functools import cached_property, lru_cache
from uuid import UUID

from django.db.models import Prefetch

from conditions.bands import build_band_catalog
from conditions.choices import AgeBand, Prevalence
from conditions.models import CareRule, CatalogVersion, Condition, Symptom
from conditions.search.index import Document, SearchIndex


class Catalog:
    def __init__(self) -> None:
        self.symptoms = Symptom.objects.prefetch_related("red_flags").in_bulk()
        # Each link loads its own copy of the symptom, so the copies omit the synonyms.
        linked_symptoms = Symptom.objects.only("name", "age_bands")
        self.conditions = Condition.objects.prefetch_related(
            "care_overrides",
            Prefetch("characteristic_symptoms", linked_symptoms.prefetch_related("red_flags")),
            Prefetch("general_symptoms", linked_symptoms.prefetch_related("red_flags")),
        ).in_bulk()
        rules = CareRule.objects.prefetch_related(
            Prefetch("symptom_groups__symptoms", linked_symptoms)
        )
        self.bands = {
            age_band: build_band_catalog(
                age_band,
                symptoms=self.symptoms.values(),
                conditions=self.conditions.values(),
                rules=rules,
            )
            for age_band in AgeBand.values
        }

    @cached_property
    def prose_words(self) -> set[str]:
        """The words of the condition pages, which serve as a dictionary of correct English."""
        texts = (
            f"{condition.summary} {condition.causes} "
            f"{condition.treatments} {condition.when_to_call}"
            for condition in self.conditions.values()
        )
        return set(re.findall(r"[a-z]+", " ".join(texts).lower()))

    @cached_property
    def symptom_index(self) -> SearchIndex:
        # Caregivers also type the condition that they suspect, such as "ear infection".
        context = {symptom.id: [symptom.description] for symptom in self.symptoms.values()}
        for condition in self.conditions.values():
            for symptom in condition.characteristic_symptoms.all():
                context.setdefault(symptom.id, []).extend([condition.title, *condition.synonyms])
        documents = [
            Document(
                id=symptom.id,
                name=symptom.name,
                synonyms=symptom.synonyms,
                context=context[symptom.id],
                is_common=bool(symptom.common_in),
            )
            for symptom in self.symptoms.values()
        ]
        return SearchIndex(documents, other_valid_words=self.prose_words)

    @cached_property
    def condition_index(self) -> SearchIndex:
        documents = [
            Document(
                id=condition.id,
                name=condition.title,
                synonyms=[*condition.synonyms, condition.icd_code],
                context=[symptom.name for symptom in condition.characteristic_symptoms.all()],
                is_common=condition.prevalence == Prevalence.VERY_COMMON,
            )
            for condition in self.conditions.values()
        ]
        return SearchIndex(documents, other_valid_words=self.prose_words)


@lru_cache(maxsize=1)
def load_catalog(version: UUID | None) -> Catalog:
    """`version` is the cache key."""
    return Catalog()


def get_catalog() -> Catalog:
    return load_catalog(CatalogVersion.objects.values_list("version", flat=True).first())
