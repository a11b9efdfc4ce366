import factory

from drugs.choices import DoseForm, Severity
from drugs.models import Drug, InteractionPair


class DrugFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Drug

    rxcui = factory.Sequence(lambda number: str(90_000_000 + number))
    name = factory.Sequence(lambda number: f"drug {number}")
    forms = [DoseForm.LIQUID]
    note = "## What it’s for\n\nFever."
    has_interaction_data = True


def create_combination(*ingredients, **fields):
    names = [ingredient.name for ingredient in ingredients]
    return DrugFactory(
        name=" / ".join(names),
        ingredients=names,
        ingredient_rxcuis=[ingredient.rxcui for ingredient in ingredients],
        **fields,
    )


def create_interaction_pair(
    first, second, *, severity=Severity.MAJOR, description="Ask the doctor first."
):
    drug_a, drug_b = sorted([first, second], key=lambda drug: drug.rxcui)
    return InteractionPair.objects.create(
        drug_a=drug_a, drug_b=drug_b, severity=severity, description=description
    )
