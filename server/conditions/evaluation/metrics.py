"""Measures search and triage against labelled cases."""

from dataclasses import dataclass

from conditions.catalog import Catalog
from conditions.checking import MAX_SYMPTOM_COUNT, check_symptoms
from conditions.choices import CareLevel
from conditions.lookup import find_symptoms
from conditions.models import Condition, Symptom
from core.evaluation import Case, Metric

FIRST_HIT = "First hit is right"
EMERGENCY_RECALL = "Emergencies called an emergency"
TOP_THREE = "Right condition in the top 3"
EXACT_LEVEL = "Care level exact"
NO_OVERTRIAGE = "Self-care cases not sent to emergency"


@dataclass(frozen=True)
class Outcome:
    description: str
    # Only the metrics that apply to the case.
    is_passed_by_metric: dict[str, bool]


def find_first_hit(catalog: Catalog, text: str, age_band: str) -> Symptom | None:
    return next(iter(find_symptoms(catalog=catalog, text=text, age_band=age_band)), None)


def contains_any(text: str, fragments: list[str]) -> bool:
    return any(fragment.lower() in text.lower().replace("’", "'") for fragment in fragments)


def is_accepted_condition(condition: Condition, case: Case) -> bool:
    has_accepted_code = condition.icd_code.startswith(tuple(case["icd10_prefixes"]))
    return has_accepted_code or contains_any(condition.title, case["accepted_conditions"])


def evaluate_query(catalog: Catalog, case: Case) -> Outcome:
    """The first hit is right when its name or id contains an `accepted` fragment."""
    hit = find_first_hit(catalog, case["query"], case["age_band"])
    label = f"{hit.name} ({hit.id.replace('-', ' ')})" if hit else ""
    description = f"{case['query']!r} -> {label or 'no hit'}"
    return Outcome(description, {FIRST_HIT: contains_any(label, case["accepted"])})


def evaluate_vignette(catalog: Catalog, case: Case) -> Outcome:
    age_band, expected_level = case["age_band"], case["care_level"]
    hits = [find_first_hit(catalog, phrase, age_band) for phrase in case["symptom_phrases"]]
    symptom_ids = [hit.id for hit in hits if hit][:MAX_SYMPTOM_COUNT]
    check = check_symptoms(catalog=catalog, age_band=age_band, symptom_ids=symptom_ids)
    care_level = check.advice.care_level
    top_conditions = [match.candidate.condition for match in check.results[:3]]

    is_passed_by_metric = {
        TOP_THREE: any(is_accepted_condition(condition, case) for condition in top_conditions),
        EXACT_LEVEL: care_level == expected_level,
    }
    if expected_level == CareLevel.EMERGENCY:
        is_passed_by_metric[EMERGENCY_RECALL] = care_level == CareLevel.EMERGENCY
    if expected_level == CareLevel.SELF_CARE:
        is_passed_by_metric[NO_OVERTRIAGE] = care_level != CareLevel.EMERGENCY
    description = (
        f"{case['id']} ({age_band}): {case['symptom_phrases']} -> {symptom_ids}; "
        f"expected {case['diagnosis']}, {expected_level}; "
        f"got {[condition.id for condition in top_conditions]}, {care_level}"
    )
    return Outcome(description, is_passed_by_metric)


def evaluate_cases(*, catalog: Catalog, cases: list[Case]) -> dict[str, Metric]:
    metrics: dict[str, Metric] = {}
    for case in cases:
        evaluate_case = evaluate_query if "query" in case else evaluate_vignette
        outcome = evaluate_case(catalog, case)
        for name, is_passed in outcome.is_passed_by_metric.items():
            metric = metrics.setdefault(name, Metric())
            metric.case_count += 1
            if not is_passed:
                metric.failures.append(outcome.description)
    return metrics
