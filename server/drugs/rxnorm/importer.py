"""Adds the drugs of an RxNorm release to the Drug table."""

from collections import Counter
from collections.abc import Iterable, Iterator
from pathlib import Path

from django.db.models import Q
from tqdm import tqdm

from core.bulk_loading import split_into_batches
from drugs.models import MAX_DRUG_NAME_LENGTH, Drug, invalidate_search_index
from drugs.rxnorm.concepts import Concept, read_equivalent_concepts
from drugs.rxnorm.files import BRAND, COMBINATION, INGREDIENT, PRODUCT, SALT
from drugs.rxnorm.labels import find_dose_form, format_strength
from drugs.rxnorm.staging import stage_release
from drugs.strengths import build_strength_sort_key

BATCH_SIZE = 200
IMPORTED_FIELDS = [
    "name",
    "ingredients",
    "ingredient_rxcuis",
    "brand_names",
    "rxnorm_names",
    "forms",
    "strengths",
    "age_limits",
    "has_interaction_data",
]


def list_forms(products: list[Concept]) -> list[str]:
    """Return the forms of `products`, the most frequent first."""
    names = [name for product in products for name in product.dose_form_names]
    return [form for form, _ in Counter(map(find_dose_form, names)).most_common() if form]


def list_strengths(products: list[Concept]) -> list[str]:
    strengths = {format_strength(product.strength) for product in products if product.strength}
    return sorted(strengths, key=build_strength_sort_key)


def build_drug(concept: Concept, equivalents: list[Concept]) -> Drug:
    """`equivalents` are the concepts that have exactly the ingredients of `concept`."""
    ingredients = sorted(concept.ingredients)
    products = [other for other in equivalents if other.term_type == PRODUCT]
    return Drug(
        rxcui=concept.rxcui,
        name=concept.name,
        ingredients=[name for name, _ in ingredients],
        ingredient_rxcuis=[rxcui for _, rxcui in ingredients],
        brand_names=[other.name for other in equivalents if other.term_type == BRAND],
        rxnorm_names=[other.name for other in equivalents if other.term_type in (BRAND, SALT)],
        forms=list_forms(products),
        strengths=list_strengths(products),
    )


def build_drugs(groups: Iterable[list[Concept]], outcome_counts: Counter[str]) -> Iterator[Drug]:
    """Yield a drug for each ingredient and combination, and count those that are skipped."""
    for equivalents in groups:
        for concept in equivalents:
            if concept.term_type not in (INGREDIENT, COMBINATION):
                continue
            if concept.term_type == COMBINATION and len(concept.ingredients) < 2:
                outcome_counts["skipped: combination with fewer than 2 ingredients"] += 1
            elif len(concept.name) > MAX_DRUG_NAME_LENGTH:
                outcome_counts[f"skipped: name longer than {MAX_DRUG_NAME_LENGTH} characters"] += 1
            else:
                yield build_drug(concept, equivalents)


def inherit_from_ingredients(drug: Drug, written_drugs: dict[str, Drug]) -> None:
    """Give an imported combination the age limits and the coverage of its ingredients."""
    ingredients = [
        written_drugs[rxcui] for rxcui in drug.ingredient_rxcuis if rxcui in written_drugs
    ]
    covered_count = sum(ingredient.has_interaction_data for ingredient in ingredients)
    drug.has_interaction_data = covered_count == len(drug.ingredient_rxcuis)
    drug.age_limits = [
        {**age_limit, "message": f"Contains {ingredient.name}. {age_limit['message']}"}
        for ingredient in ingredients
        for age_limit in ingredient.age_limits
    ]


def save_drugs(drugs: list[Drug], written_drugs: dict[str, Drug]) -> Counter[str]:
    """Return the number of drugs by outcome. A written drug only gains search names."""
    kept_drugs = [drug for drug in drugs if drug.rxcui in written_drugs]
    Drug.objects.bulk_update(kept_drugs, ["rxnorm_names"])

    imported_drugs = [drug for drug in drugs if drug.rxcui not in written_drugs]
    for drug in imported_drugs:
        inherit_from_ingredients(drug, written_drugs)
    stored_count = Drug.objects.filter(rxcui__in=[drug.rxcui for drug in imported_drugs]).count()
    Drug.objects.bulk_create(
        imported_drugs,
        update_conflicts=True,
        unique_fields=["rxcui"],
        update_fields=IMPORTED_FIELDS,
    )
    return Counter(
        {
            "kept as written": len(kept_drugs),
            "updated": stored_count,
            "created": len(imported_drugs) - stored_count,
        }
    )


def import_release(directory: Path, *, show_progress: bool) -> Counter[str]:
    """Return the number of drugs by outcome."""
    outcome_counts: Counter[str] = Counter()
    with stage_release(directory, show_progress=show_progress):
        written_drugs = Drug.objects.filter(Q(is_edited=True) | ~Q(note="")).in_bulk()
        drugs = build_drugs(read_equivalent_concepts(), outcome_counts)
        progress = tqdm(drugs, desc="Saving", unit=" drugs", disable=not show_progress)
        for batch in split_into_batches(progress, BATCH_SIZE):
            outcome_counts += save_drugs(batch, written_drugs)
        invalidate_search_index()
    return outcome_counts
