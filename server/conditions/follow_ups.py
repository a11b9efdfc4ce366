"""Selection of the "Do you also see…" symptoms."""

from collections import defaultdict

from conditions.catalog import BandCatalog
from conditions.choices import CareLevel
from conditions.models import Symptom
from conditions.scoring import Match

MAX_FOLLOW_UP_COUNT = 5
# Leaves room for symptoms that separate the likely results.
MAX_DANGER_SIGN_COUNT = 2
GENERAL_SYMPTOM_STRENGTH = 0.5


def calculate_separations(matches: list[Match]) -> dict[str, float]:
    """Return the variance of each symptom's strength across `matches`, weighted by 1 / rank.

    The strength is 1 if characteristic and 0 if absent. A symptom that all share has variance 0.
    """
    total_weight = sum(1 / rank for rank in range(1, len(matches) + 1))
    means: dict[str, float] = defaultdict(float)
    mean_squares: dict[str, float] = defaultdict(float)
    for rank, match in enumerate(matches, start=1):
        weight = 1 / rank / total_weight
        for symptom_id in match.candidate.symptom_ids:
            is_characteristic = symptom_id in match.candidate.characteristic_ids
            strength = 1 if is_characteristic else GENERAL_SYMPTOM_STRENGTH
            means[symptom_id] += weight * strength
            mean_squares[symptom_id] += weight * strength**2
    return {symptom_id: mean_squares[symptom_id] - mean**2 for symptom_id, mean in means.items()}


def find_danger_sign_ids(*, band: BandCatalog, symptom_ids: list[str]) -> set[str]:
    """Return the red flags, and the symptoms that would complete an emergency rule."""
    danger_sign_ids = set(band.red_flags)
    for rule in band.rules:
        if rule.advice.care_level == CareLevel.EMERGENCY:
            unmatched_groups = rule.list_unmatched_groups(symptom_ids)
            if len(unmatched_groups) == 1:
                danger_sign_ids |= unmatched_groups[0]
    return danger_sign_ids


def select_follow_ups(
    *, band: BandCatalog, symptom_ids: list[str], matches: list[Match]
) -> list[Symptom]:
    separations = calculate_separations(matches)
    candidate_ids = sorted(
        (separations.keys() & band.symptoms.keys()).difference(symptom_ids),
        key=lambda symptom_id: (-separations[symptom_id], symptom_id),
    )
    danger_sign_ids = find_danger_sign_ids(band=band, symptom_ids=symptom_ids)
    follow_up_ids = [
        *[each for each in candidate_ids if each in danger_sign_ids][:MAX_DANGER_SIGN_COUNT],
        *[each for each in candidate_ids if each not in danger_sign_ids],
    ]
    return [band.symptoms[symptom_id] for symptom_id in follow_up_ids[:MAX_FOLLOW_UP_COUNT]]
