"""An in-process copy of all symptoms, care rules and conditions.

A request costs one query, for CatalogVersion. Any write from any process changes that version.
"""

import re
from functools import cached_property, lru_cache
from uuid import UUID

from conditions.bands import build_band_catalog
from conditions.choices import AgeBand, Prevalence
from conditions.links import load_linked_conditions, load_linked_rules
from conditions.models import CatalogVersion, Symptom
from conditions.search.index import Document, SearchIndex


class Catalog:
    def __init__(self) -> None:
        self.symptoms = Symptom.objects.prefetch_related("red_flags").in_bulk()
        self.linked_conditions = load_linked_conditions(self.symptoms)
        self.conditions = {each.condition.id: each.condition for each in self.linked_conditions}
        rules = load_linked_rules(self.symptoms)
        self.bands = {
            age_band: build_band_catalog(
                age_band,
                symptoms=self.symptoms.values(),
                conditions=self.linked_conditions,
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
        for linked in self.linked_conditions:
            for symptom in linked.characteristic_symptoms:
                context[symptom.id] += [linked.condition.title, *linked.condition.synonyms]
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
                id=linked.condition.id,
                name=linked.condition.title,
                synonyms=[*linked.condition.synonyms, linked.condition.icd_code],
                context=[symptom.name for symptom in linked.characteristic_symptoms],
                is_common=linked.condition.prevalence == Prevalence.VERY_COMMON,
            )
            for linked in self.linked_conditions
        ]
        return SearchIndex(documents, other_valid_words=self.prose_words)


@lru_cache(maxsize=1)
def load_catalog(version: UUID | None) -> Catalog:
    """`version` is the cache key."""
    return Catalog()


def get_catalog() -> Catalog:
    return load_catalog(CatalogVersion.objects.values_list("version", flat=True).first())
