"""Scoring and ranking of conditions against the selected symptoms."""

from collections.abc import Iterable
from dataclasses import dataclass

from conditions.bands import BandCondition
from conditions.choices import CareLevel, Prevalence, Urgency

MIN_SCORE = 0.34
MAX_RESULT_COUNT = 10
PREVALENCES = Prevalence.values


@dataclass(kw_only=True, slots=True)
class Match:
    candidate: BandCondition
    score: float
    matched_symptom_ids: list[str]
    characteristic_count: int

    @property
    def is_unconfirmed_emergency(self) -> bool:
        """Whether this is an emergency condition that matches only general symptoms."""
        return not self.characteristic_count and self.candidate.care_level == CareLevel.EMERGENCY

    @property
    def is_serious(self) -> bool:
        """Whether the condition needs care at once, or is a rare one that needs a doctor."""
        candidate = self.candidate
        if candidate.care_level == CareLevel.SEE_DOCTOR:
            is_rare = candidate.condition.prevalence == Prevalence.RARE
            return is_rare or candidate.urgency == Urgency.NOW
        return candidate.care_level == CareLevel.EMERGENCY


def match_condition(*, candidate: BandCondition, symptom_ids: list[str]) -> Match:
    matched_ids = [symptom_id for symptom_id in symptom_ids if symptom_id in candidate.symptom_ids]
    return Match(
        candidate=candidate,
        score=len(matched_ids) / len(symptom_ids),
        matched_symptom_ids=matched_ids,
        characteristic_count=len(candidate.characteristic_ids.intersection(matched_ids)),
    )


def get_rank_key(match: Match) -> tuple[float | str, ...]:
    candidate = match.candidate
    missing_characteristic_count = len(candidate.characteristic_ids) - match.characteristic_count
    # Pink eye is an unlikely cause of a fever without red eyes, however common it is.
    lacks_defining_symptom = len(candidate.characteristic_ids) == missing_characteristic_count == 1
    return (
        -match.score,
        match.is_unconfirmed_emergency,
        -match.characteristic_count,
        lacks_defining_symptom,
        PREVALENCES.index(candidate.condition.prevalence),
        missing_characteristic_count > 0,
        # A characteristic symptom suggests the narrowest condition, and general ones the broadest.
        len(candidate.symptom_ids) * (1 if match.characteristic_count else -1),
        # Keeps the order of otherwise equal conditions stable without favoring a title.
        candidate.condition.icd_code,
    )


def rank_conditions(*, candidates: Iterable[BandCondition], symptom_ids: list[str]) -> list[Match]:
    """Return every candidate that has any of `symptom_ids`, best first."""
    matches = [
        match_condition(candidate=candidate, symptom_ids=symptom_ids)
        for candidate in candidates
        if not candidate.symptom_ids.isdisjoint(symptom_ids)
    ]
    return sorted(matches, key=get_rank_key)


def select_results(ranking: list[Match]) -> list[Match]:
    return [match for match in ranking[:MAX_RESULT_COUNT] if match.score >= MIN_SCORE]
