"""The symptoms, conditions and care rules that apply to one age band."""

from collections.abc import Iterable
from dataclasses import dataclass

from conditions.care import Advice
from conditions.links import LinkedCondition, LinkedRule
from conditions.models import Condition, RedFlag, Symptom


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


def build_band_condition(linked: LinkedCondition, age_band: str) -> BandCondition:
    overrides = {override.age_band: override for override in linked.condition.care_overrides.all()}
    care = overrides.get(age_band) or linked.condition
    return BandCondition(
        condition=linked.condition,
        age_band=age_band,
        care_level=care.care_level,
        urgency=care.urgency or None,
        characteristic_ids=linked.characteristic_ids,
        symptom_ids=linked.symptom_ids,
    )


def build_band_rule(linked: LinkedRule) -> BandRule:
    rule = linked.rule
    return BandRule(
        symptom_groups=linked.symptom_groups,
        symptom_ids=frozenset().union(*linked.symptom_groups),
        advice=Advice(
            care_level=rule.care_level,
            urgency=rule.urgency or None,
            first_action=rule.first_action or None,
            reason=rule.reason,
        ),
    )


def build_band_catalog(
    age_band: str,
    *,
    symptoms: Iterable[Symptom],
    conditions: Iterable[LinkedCondition],
    rules: Iterable[LinkedRule],
) -> BandCatalog:
    band_symptoms = [symptom for symptom in symptoms if age_band in symptom.age_bands]
    return BandCatalog(
        symptoms={symptom.id: symptom for symptom in band_symptoms},
        red_flags={
            symptom.id: red_flag
            for symptom in band_symptoms
            for red_flag in symptom.red_flags.all()
            if red_flag.age_band == age_band
        },
        conditions={
            linked.condition.id: build_band_condition(linked, age_band)
            for linked in conditions
            if age_band in linked.condition.age_bands
        },
        rules=[build_band_rule(linked) for linked in rules if age_band in linked.rule.age_bands],
    )
