from collections.abc import Iterable
from typing import Any

from drugs.models import Drug
from medications.models import Medication

Ingredient = dict[str, Any]

INGREDIENT_FIELDS = ["rxcui", "name", "min_interval_hours", "max_doses_per_day"]


def load_drugs(rxcuis: set[str]) -> dict[str, Any]:
    if not rxcuis:
        return {}
    rows = Drug.objects.filter(rxcui__in=rxcuis).values("ingredient_rxcuis", *INGREDIENT_FIELDS)
    return {row["rxcui"]: row for row in rows}


def load_ingredients(medications: Iterable[Medication]) -> dict[str, list[Ingredient]]:
    """Return the ingredients, with their dose limits, by the rxcui of each medication's drug."""
    products = load_drugs({medication.drug_id for medication in medications if medication.drug_id})
    rxcuis = {rxcui for product in products.values() for rxcui in product["ingredient_rxcuis"]}
    # Only a combination has ingredients other than itself, so this usually sends no query.
    drugs = products | load_drugs(rxcuis - products.keys())
    return {
        product["rxcui"]: [drugs[rxcui] for rxcui in product["ingredient_rxcuis"] if rxcui in drugs]
        for product in products.values()
    }
