import factory

from conditions.choices import AgeBand
from conditions.models import CareRule, Condition, RedFlag, Symptom


class SymptomFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Symptom
        django_get_or_create = ["id"]

    id = factory.Sequence(lambda number: f"symptom-{number}")
    name = factory.LazyAttribute(lambda symptom: symptom.id.replace("-", " ").capitalize())
    body_area = "general"
    age_bands = AgeBand.values


class RedFlagFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = RedFlag

    symptom = factory.SubFactory(SymptomFactory)
    age_band = "3-12m"
    first_action = "go_to_er"
    title = "This needs emergency care now"
    instruction = "Go to the ER now."


class ConditionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Condition

    id = factory.Sequence(lambda number: f"condition-{number}")
    title = factory.LazyAttribute(lambda condition: condition.id.replace("-", " ").capitalize())
    age_bands = AgeBand.values
    prevalence = "common"
    care_level = "self_care"
    summary = "Summary."
    causes = "Causes."
    treatments = "Treatments."
    when_to_call = "When to call."


def create_symptoms(symptom_ids):
    return [SymptomFactory(id=symptom_id) for symptom_id in symptom_ids]


def create_condition(condition_id, *, characteristic=(), general=(), **fields):
    """Create the condition, and those of its symptoms that do not exist yet."""
    condition = ConditionFactory(id=condition_id, **fields)
    condition.characteristic_symptoms.set(create_symptoms(characteristic))
    condition.general_symptoms.set(create_symptoms(general))
    return condition


def create_care_rule(*symptom_groups, **fields):
    defaults = {"id": "rule", "age_bands": AgeBand.values, "reason": "The rule applies."}
    rule = CareRule.objects.create(**defaults | fields)
    for symptom_ids in symptom_groups:
        rule.symptom_groups.create().symptoms.set(create_symptoms(symptom_ids))
    return rule
