from collections.abc import Iterable
from typing import Any

from core.compiled_queries import (
    EqualsAny,
    Parameter,
    compile_row_query,
)
from drugs.models import Drug
from medications.models import Medication

Ingredient = dict[str, Any]

INGREDIENT_FIELDS = ["rxcui", "name", "min_interval_hours", "max_doses_per_day"]

DRUGS_QUERY = compile_row_query(
    Drug.objects.filter(EqualsAny("rxcui", Parameter("rxcuis"))).values(
        "ingredient_rxcuis", *INGREDIENT_FIELDS
    )
)


def load_drugs(rxcuis: set[str]) -> dict[str, Any]:
    if not rxcuis:
        return {}
    return {row["rxcui"]: row for row in DRUGS_QUERY.bind_values(rxcuis=list(rxcuis))}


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
