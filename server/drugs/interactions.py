"""The interaction check, which compares products by ingredient."""

from dataclasses import dataclass
from itertools import combinations, product

from core.errors import ApiError
from drugs.choices import Severity, get_severity_rank
from drugs.models import Drug, InteractionPair, build_pair_id

MIN_DRUG_COUNT = 2
MAX_DRUG_COUNT = 10

DOUBLE_DOSE_DESCRIPTION = (
    "Both contain {ingredients}, so giving both can be a double dose. Don’t give them together "
    "unless a doctor who knows about both told you to. If your child has already had both by "
    "mistake, call Poison Control at 1-800-222-1222, even if they seem well."
)
LOCAL_DOUBLE_DOSE_DESCRIPTION = (
    "Both contain {ingredients}. A medicine for the skin, eyes or ears can add to the total that "
    "your child gets. Ask the doctor or pharmacist before using them together."
)


@dataclass(frozen=True)
class Finding:
    severity: str
    description: str


@dataclass(frozen=True)
class Interaction:
    rxcui_a: str
    rxcui_b: str
    name_a: str
    name_b: str
    severity: str
    description: str
    shared_ingredients: list[str]


def get_interacting_rxcuis(drug: Drug) -> set[str]:
    """Return the rxcuis whose stored pairs apply to `drug`."""
    return {drug.rxcui} if drug.is_local else {drug.rxcui, *drug.ingredient_rxcuis}


def list_pair_ids(drug_a: Drug, drug_b: Drug) -> list[str]:
    """Return the ids that a stored pair could have. A shared ingredient needs no stored pair."""
    rxcuis_a, rxcuis_b = get_interacting_rxcuis(drug_a), get_interacting_rxcuis(drug_b)
    rxcui_pairs = product(rxcuis_a - rxcuis_b, rxcuis_b - rxcuis_a)
    own_pair_id = build_pair_id(drug_a.rxcui, drug_b.rxcui)
    return sorted({own_pair_id, *(build_pair_id(*rxcuis) for rxcuis in rxcui_pairs)})


def list_shared_ingredients(drug_a: Drug, drug_b: Drug) -> list[str]:
    ingredients = zip(drug_a.ingredient_rxcuis, drug_a.ingredients, strict=True)
    return [name for rxcui, name in ingredients if rxcui in drug_b.ingredient_rxcuis]


def build_double_dose_finding(drug_a: Drug, drug_b: Drug, shared_ingredients: list[str]) -> Finding:
    names = " and ".join(shared_ingredients)
    if drug_a.is_local or drug_b.is_local:
        severity = Severity.MINOR if drug_a.is_local and drug_b.is_local else Severity.MODERATE
        return Finding(severity, LOCAL_DOUBLE_DOSE_DESCRIPTION.format(ingredients=names))
    return Finding(Severity.MAJOR, DOUBLE_DOSE_DESCRIPTION.format(ingredients=names))


def compare_drugs(
    drug_a: Drug, drug_b: Drug, findings_by_pair_id: dict[str, Finding]
) -> Interaction | None:
    """Return one interaction with the highest severity and a paragraph for each finding."""
    findings = []
    shared_ingredients = list_shared_ingredients(drug_a, drug_b)
    if shared_ingredients:
        findings.append(build_double_dose_finding(drug_a, drug_b, shared_ingredients))
    for pair_id in list_pair_ids(drug_a, drug_b):
        if pair_id in findings_by_pair_id:
            findings.append(findings_by_pair_id[pair_id])
    if not findings:
        return None
    findings.sort(key=lambda finding: get_severity_rank(finding.severity))
    return Interaction(
        rxcui_a=drug_a.rxcui,
        rxcui_b=drug_b.rxcui,
        name_a=drug_a.name,
        name_b=drug_b.name,
        severity=findings[0].severity,
        description="\n\n".join(dict.fromkeys(finding.description for finding in findings)),
        shared_ingredients=shared_ingredients,
    )


def load_drugs(rxcuis: list[str]) -> list[Drug]:
    """Return the drugs in rxcui order. Raise ApiError if an rxcui is unknown."""
    drugs = Drug.objects.only("name", "ingredients", "ingredient_rxcuis", "is_local").in_bulk(
        rxcuis
    )
    if unknown_rxcuis := [rxcui for rxcui in rxcuis if rxcui not in drugs]:
        raise ApiError(
            f"We don’t know the medicine with the code {' or '.join(unknown_rxcuis)}. "
            "Remove it and search for it again.",
            code="unknown_drug",
            field="rxcuis",
        )
    return [drugs[rxcui] for rxcui in sorted(drugs)]


def find_interactions(*, rxcuis: list[str]) -> list[Interaction]:
    """Return the interactions among `rxcuis`, most severe first, in two queries."""
    drugs = load_drugs(rxcuis)
    all_rxcuis = {rxcui for drug in drugs for rxcui in get_interacting_rxcuis(drug)}
    stored_pairs = InteractionPair.objects.filter(drug_a__in=all_rxcuis, drug_b__in=all_rxcuis)
    findings_by_pair_id = {
        pair.id: Finding(pair.severity, pair.description) for pair in stored_pairs
    }
    interactions = [
        interaction
        for drug_a, drug_b in combinations(drugs, 2)
        if (interaction := compare_drugs(drug_a, drug_b, findings_by_pair_id))
    ]
    return sorted(interactions, key=lambda interaction: get_severity_rank(interaction.severity))
