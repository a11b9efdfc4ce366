"""The symptoms, conditions and care rules that apply to one age band."""

from collections.abc import Iterable
from dataclasses import dataclass

from conditions.care import Advice
from conditions.models import CareRule, Condition, RedFlag, Symptom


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


def build_band_catalog(
    age_band: str,
    *,
    symptoms: Iterable[Symptom],
    conditions: Iterable[Condition],
    rules: Iterable[CareRule],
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
            condition.id: build_band_condition(condition, age_band)
            for condition in conditions
            if age_band in condition.age_bands
        },
        rules=[build_band_rule(rule) for rule in rules if age_band in rule.age_bands],
    )
