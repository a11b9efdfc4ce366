"""An in-process copy of all symptoms, care rules and conditions.

A request costs one query, for CatalogVersion. Any write from any process changes that version.
"""

import re
from dataclasses import dataclass
from functools import cached_property, lru_cache
from uuid import UUID

from django.db import connection

from conditions.care import Advice
from conditions.choices import AgeBand, Prevalence
from conditions.models import CareRule, CatalogVersion, Condition, RedFlag, Symptom
from conditions.search.index import Document, SearchIndex


@dataclass(frozen=True, kw_only=True)
class BandCondition:
    """A condition as it presents in one age band."""

    condition: Condition
    age_band: str
    care_level: str
    urgency: str | None
    characteristic_ids: frozenset[str]
    symptom_ids: frozenset[str]


@dataclass(frozen=True, kw_only=True)
class BandRule:
    symptom_groups: list[frozenset[str]]
    symptom_ids: frozenset[str]
    advice: Advice

    def list_unmatched_groups(self, symptom_ids: list[str]) -> list[frozenset[str]]:
        return [group for group in self.symptom_groups if group.isdisjoint(symptom_ids)]


@dataclass(frozen=True, kw_only=True)
class BandCatalog:
    """The content that applies to one age band. Each dict is keyed by symptom or condition id."""

    symptoms: dict[str, Symptom]
    red_flags: dict[str, RedFlag]
    conditions: dict[str, BandCondition]
    rules: list[BandRule]

    def list_rules_with_any(self, symptom_ids: list[str]) -> list[BandRule]:
        return [rule for rule in self.rules if not rule.symptom_ids.isdisjoint(symptom_ids)]


def build_band_condition(condition: Condition, age_band: str) -> BandCondition:
    overrides = {override.age_band: override for override in condition.care_overrides.all()}
    care = overrides.get(age_band) or condition
    characteristic_ids = frozenset(
        symptom.id for symptom in condition.characteristic_symptoms.all()
    )
    return BandCondition(
        condition=condition,
        age_band=age_band,
        care_level=care.care_level,
        urgency=care.urgency or None,
        characteristic_ids=characteristic_ids,
        symptom_ids=characteristic_ids
        | {symptom.id for symptom in condition.general_symptoms.all()},
    )


def build_band_rule(rule: CareRule) -> BandRule:
    symptom_groups = [
        frozenset(symptom.id for symptom in group.symptoms.all())
        for group in rule.symptom_groups.all()
    ]
    return BandRule(
        symptom_groups=symptom_groups,
        symptom_ids=frozenset().union(*symptom_groups),
        advice=Advice(
            care_level=rule.care_level,
            urgency=rule.urgency or None,
            first_action=rule.first_action or None,
            reason=rule.reason,
        ),
    )


class Catalog:
    def __init__(self) -> None:
        self.symptoms = Symptom.objects.prefetch_related("red_flags").in_bulk()
        self.conditions = Condition.objects.prefetch_related(
            "care_overrides", "characteristic_symptoms__red_flags", "general_symptoms__red_flags"
        ).in_bulk()
        self.rules = list(CareRule.objects.prefetch_related("symptom_groups__symptoms"))
        self.bands = {age_band: self.build_band(age_band) for age_band in AgeBand.values}

    def build_band(self, age_band: str) -> BandCatalog:
        symptoms = [symptom for symptom in self.symptoms.values() if age_band in symptom.age_bands]
        return BandCatalog(
            symptoms={symptom.id: symptom for symptom in symptoms},
            red_flags={
                symptom.id: red_flag
                for symptom in symptoms
                for red_flag in symptom.red_flags.all()
                if red_flag.age_band == age_band
            },
            conditions={
                condition.id: build_band_condition(condition, age_band)
                for condition in self.conditions.values()
                if age_band in condition.age_bands
            },
            rules=[build_band_rule(rule) for rule in self.rules if age_band in rule.age_bands],
        )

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
                symptom.id,
                symptom.name,
                symptom.synonyms,
                context[symptom.id],
                bool(symptom.common_in),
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
    # The ORM takes longer to build this query than a symptom check takes to compute.
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT version FROM {CatalogVersion._meta.db_table}")
        row = cursor.fetchone()
    return load_catalog(row[0] if row else None)
