"""Adds the drugs of an RxNorm release to the Drug table."""

from collections import Counter, defaultdict

from django.db import transaction
from django.db.models import Q
from tqdm import tqdm

from drugs.models import MAX_DRUG_NAME_LENGTH, Drug, invalidate_search_index
from drugs.rxnorm.files import (
    BRAND,
    COMBINATION,
    COMPONENT,
    DOSE_FORM,
    INGREDIENT,
    PRODUCT,
    SALT,
    Concept,
    Release,
)
from drugs.rxnorm.labels import find_dose_form, format_strength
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


def get_ingredients(release: Release, concept: Concept) -> frozenset[Concept]:
    if concept.term_type == INGREDIENT:
        return frozenset([concept])
    # A product is linked to its ingredients through components, and a combination can be linked
    # through salts.
    parts = [concept]
    if concept.term_type == PRODUCT:
        parts += release.get_related(concept, COMPONENT)
    if concept.term_type == COMBINATION:
        parts += release.get_related(concept, SALT)
    return frozenset().union(*(release.get_related(part, INGREDIENT) for part in parts))


def list_forms(release: Release, products: list[Concept]) -> list[str]:
    """Return the forms of `products`, the most frequent first."""
    counts = Counter(
        find_dose_form(dose_form.name)
        for product in products
        for dose_form in release.get_related(product, DOSE_FORM)
    )
    return [form for form, _ in counts.most_common() if form]


def list_strengths(release: Release, products: list[Concept]) -> list[str]:
    rxnorm_strengths = [release.strengths_by_rxcui.get(product.rxcui) for product in products]
    strengths = {format_strength(strength) for strength in rxnorm_strengths if strength}
    return sorted(strengths, key=build_strength_sort_key)


def build_drug(release: Release, concept: Concept, equivalents: list[Concept]) -> Drug:
    """`equivalents` are the concepts that have exactly the ingredients of `concept`."""
    ingredients = sorted(get_ingredients(release, concept))
    products = [other for other in equivalents if other.term_type == PRODUCT]
    return Drug(
        rxcui=concept.rxcui,
        name=concept.name,
        ingredients=[ingredient.name for ingredient in ingredients],
        ingredient_rxcuis=[ingredient.rxcui for ingredient in ingredients],
        brand_names=[other.name for other in equivalents if other.term_type == BRAND],
        rxnorm_names=[other.name for other in equivalents if other.term_type in (BRAND, SALT)],
        forms=list_forms(release, products),
        strengths=list_strengths(release, products),
    )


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


def save_drugs(drugs: list[Drug]) -> None:
    Drug.objects.bulk_create(
        drugs, update_conflicts=True, unique_fields=["rxcui"], update_fields=IMPORTED_FIELDS
    )


@transaction.atomic
def import_release(*, release: Release, show_progress: bool) -> Counter[str]:
    """Return the number of drugs by outcome. A written drug only gains search names."""
    written_drugs = Drug.objects.filter(Q(is_edited=True) | ~Q(note="")).in_bulk()
    stored_rxcuis = set(Drug.objects.values_list("rxcui", flat=True))
    concepts_by_ingredients = defaultdict(list)
    for concept in sorted(release.concepts.values()):
        concepts_by_ingredients[get_ingredients(release, concept)].append(concept)

    counts: Counter[str] = Counter()
    batch: list[Drug] = []
    kept_drugs = []
    concepts = release.concepts.values()
    for concept in tqdm(concepts, desc="Saving", unit=" concepts", disable=not show_progress):
        if concept.term_type not in (INGREDIENT, COMBINATION):
            continue
        ingredients = get_ingredients(release, concept)
        if concept.term_type == COMBINATION and len(ingredients) < 2:
            counts["skipped: combination with fewer than 2 ingredients"] += 1
            continue
        drug = build_drug(release, concept, concepts_by_ingredients[ingredients])
        if len(drug.name) > MAX_DRUG_NAME_LENGTH:
            counts[f"skipped: name longer than {MAX_DRUG_NAME_LENGTH} characters"] += 1
        elif drug.rxcui in written_drugs:
            kept_drugs.append(drug)
            counts["kept as written"] += 1
        else:
            inherit_from_ingredients(drug, written_drugs)
            batch.append(drug)
            counts["updated" if drug.rxcui in stored_rxcuis else "created"] += 1
        if len(batch) == BATCH_SIZE:
            save_drugs(batch)
            batch = []

    save_drugs(batch)
    Drug.objects.bulk_update(kept_drugs, ["rxnorm_names"], batch_size=BATCH_SIZE)
    invalidate_search_index()
    return counts
