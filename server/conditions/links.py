"""Loading of conditions and care rules with their symptoms.

The links are read as pairs of ids, because prefetch_related would create a Symptom for each link.
"""

from collections import defaultdict
from dataclasses import dataclass
from functools import cached_property

from conditions.models import CareRule, Condition, Symptom, SymptomGroup


@dataclass(frozen=True, kw_only=True)
class LinkedCondition:
    condition: Condition
    characteristic_symptoms: list[Symptom]
    general_symptoms: list[Symptom]

    @cached_property
    def characteristic_ids(self) -> frozenset[str]:
        return frozenset(symptom.id for symptom in self.characteristic_symptoms)

    @cached_property
    def symptom_ids(self) -> frozenset[str]:
        return self.characteristic_ids | {symptom.id for symptom in self.general_symptoms}


@dataclass(frozen=True, kw_only=True)
class LinkedRule:
    rule: CareRule
    symptom_groups: list[frozenset[str]]


def group_symptoms(symptoms: dict[str, Symptom], relation_name: str) -> dict[object, list[Symptom]]:
    """Map the primary key of each related row to its `symptoms`, which are ordered by name."""
    symptoms_by_key = defaultdict(list)
    for key, symptom_id in Symptom.objects.filter(id__in=symptoms).values_list(relation_name, "id"):
        symptoms_by_key[key].append(symptoms[symptom_id])
    return symptoms_by_key


def load_linked_conditions(symptoms: dict[str, Symptom]) -> list[LinkedCondition]:
    characteristic_symptoms = group_symptoms(symptoms, "characteristic_of")
    general_symptoms = group_symptoms(symptoms, "general_in")
    return [
        LinkedCondition(
            condition=condition,
            characteristic_symptoms=characteristic_symptoms[condition.id],
            general_symptoms=general_symptoms[condition.id],
        )
        for condition in Condition.objects.prefetch_related("care_overrides")
    ]


def load_linked_rules(symptoms: dict[str, Symptom]) -> list[LinkedRule]:
    symptoms_by_group_id = group_symptoms(symptoms, "symptom_groups")
    groups_by_rule_id = defaultdict(list)
    for rule_id, group_id in SymptomGroup.objects.values_list("rule_id", "id"):
        symptom_ids = frozenset(symptom.id for symptom in symptoms_by_group_id[group_id])
        groups_by_rule_id[rule_id].append(symptom_ids)
    return [
        LinkedRule(rule=rule, symptom_groups=groups_by_rule_id[rule.id])
        for rule in CareRule.objects.all()
    ]
