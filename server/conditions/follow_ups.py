"""Selection of the "Do you also see…" symptoms."""

from collections import defaultdict

from conditions.bands import BandCatalog
from conditions.choices import CareLevel
from conditions.models import Symptom
from conditions.scoring import Match

MAX_FOLLOW_UP_COUNT = 5
# Leaves room for symptoms that separate the likely results.
MAX_DANGER_SIGN_COUNT = 2
GENERAL_SYMPTOM_STRENGTH = 0.5


def get_strength(match: Match, symptom_id: str) -> float:
    return 1 if symptom_id in match.candidate.characteristic_ids else GENERAL_SYMPTOM_STRENGTH


def calculate_variances(matches: list[Match], symptom_ids: set[str]) -> dict[str, float]:
    """Return the variance of each symptom's strength across `matches`, weighted by 1 / rank.

    An absent symptom has strength 0. A symptom that all share has variance 0.
    """
    total_weight = sum(1 / rank for rank in range(1, len(matches) + 1))
    means: dict[str, float] = defaultdict(float)
    mean_squares: dict[str, float] = defaultdict(float)
    for rank, match in enumerate(matches, start=1):
        weight = 1 / rank / total_weight
        for symptom_id in match.candidate.symptom_ids & symptom_ids:
            strength = get_strength(match, symptom_id)
            means[symptom_id] += weight * strength
            mean_squares[symptom_id] += weight * strength**2
    return {symptom_id: mean_squares[symptom_id] - mean**2 for symptom_id, mean in means.items()}


def find_danger_sign_ids(*, band: BandCatalog, symptom_ids: list[str]) -> set[str]:
    """Return the red flags, and the symptoms that would complete an emergency rule."""
    danger_sign_ids = set(band.red_flags)
    for rule in band.list_rules_with_any(symptom_ids):
        if rule.advice.care_level == CareLevel.EMERGENCY:
            unmatched_groups = rule.list_unmatched_groups(symptom_ids)
            if len(unmatched_groups) == 1:
                danger_sign_ids |= unmatched_groups[0]
    return danger_sign_ids


def calculate_total_strengths(matches: list[Match], symptom_ids: set[str]) -> dict[str, float]:
    """Return how strongly `matches` together point to each of `symptom_ids`."""
    total_strengths: dict[str, float] = defaultdict(float)
    for match in matches:
        weight = match.score**2 * (1 + match.characteristic_count)
        for symptom_id in match.candidate.symptom_ids & symptom_ids:
            total_strengths[symptom_id] += weight * get_strength(match, symptom_id)
    return total_strengths


def select_highest(values: dict[str, float], count: int) -> list[str]:
    return sorted(values, key=lambda symptom_id: (-values[symptom_id], symptom_id))[:count]


def select_follow_ups(
    *, band: BandCatalog, symptom_ids: list[str], ranking: list[Match], shown_matches: list[Match]
) -> list[Symptom]:
    """Danger signs come from the whole `ranking`, because emergencies are rarely in its top 10."""
    available_ids = band.symptoms.keys() - symptom_ids
    danger_sign_ids = available_ids & find_danger_sign_ids(band=band, symptom_ids=symptom_ids)
    total_strengths = calculate_total_strengths(ranking, danger_sign_ids)
    variances = calculate_variances(shown_matches, available_ids - danger_sign_ids)
    follow_up_ids = select_highest(total_strengths, MAX_DANGER_SIGN_COUNT)
    follow_up_ids += select_highest(variances, MAX_FOLLOW_UP_COUNT - len(follow_up_ids))
    return [band.symptoms[symptom_id] for symptom_id in follow_up_ids]
