"""The overall care level of a check, which is computed before the ranking is cut."""

from conditions.bands import BandCatalog
from conditions.care import Advice
from conditions.choices import CareLevel, FirstAction, Urgency
from conditions.models import RedFlag
from conditions.scoring import Match, select_results

NO_MATCH_ADVICE = Advice(
    care_level=CareLevel.SEE_DOCTOR,
    urgency=Urgency.WITHIN_24_HOURS,
    reason="No condition in our guide fits these symptoms together. "
    "Call your child’s doctor and describe what you see.",
)

UNCONFIRMED_EMERGENCY_ADVICE = Advice(
    care_level=CareLevel.SEE_DOCTOR,
    urgency=Urgency.NOW,
    reason="These symptoms often have a mild cause, but together they can be the start of "
    "something serious. A doctor can help you tell which.",
)

UNCLEAR_CAUSE_ADVICE = Advice(
    care_level=CareLevel.SEE_DOCTOR,
    urgency=Urgency.WITHIN_24_HOURS,
    reason="Together, these symptoms don’t point to one clear cause, so ask your child’s doctor.",
)

CONDITION_REASONS: dict[str, str] = {
    CareLevel.SELF_CARE: "What you picked fits “{title}”, which can usually be cared for at home. "
    "Call the doctor if it gets worse or you are worried.",
    CareLevel.SEE_DOCTOR: "What you picked can be a sign of “{title}”, which needs a doctor.",
    CareLevel.EMERGENCY: "What you picked can be a sign of “{title}”, which can’t wait. "
    "Go to the emergency room now.",
}


def build_red_flag_advice(red_flag: RedFlag) -> Advice:
    return Advice(
        care_level=CareLevel.EMERGENCY,
        first_action=red_flag.first_action,
        reason=red_flag.instruction,
    )


def build_condition_advice(match: Match) -> Advice:
    if match.is_unconfirmed_emergency:
        return UNCONFIRMED_EMERGENCY_ADVICE
    candidate = match.candidate
    if candidate.care_level == CareLevel.SEE_DOCTOR and not match.characteristic_count:
        return UNCLEAR_CAUSE_ADVICE
    return Advice(
        care_level=candidate.care_level,
        urgency=candidate.urgency,
        first_action=FirstAction.GO_TO_ER if candidate.care_level == CareLevel.EMERGENCY else None,
        reason=CONDITION_REASONS[candidate.care_level].format(title=candidate.condition.title),
    )


def list_red_flags(*, band: BandCatalog, symptom_ids: list[str]) -> list[RedFlag]:
    """Return the red flags among `symptom_ids`, the most pressing first action first."""
    red_flags = [band.red_flags[each] for each in symptom_ids if each in band.red_flags]
    return sorted(
        red_flags, key=lambda each: build_red_flag_advice(each).get_severity(), reverse=True
    )


def find_best_characteristic_match(ranking: list[Match], symptom_ids: list[str]) -> Match | None:
    matches = (
        match for match in ranking if not match.candidate.characteristic_ids.isdisjoint(symptom_ids)
    )
    return next(matches, None)


def list_ranking_advice(*, ranking: list[Match], symptom_ids: list[str]) -> list[Advice]:
    results = select_results(ranking)
    best_match = find_best_characteristic_match(ranking, symptom_ids)
    # A symptom that the best match does not explain keeps its own care level. Otherwise adding
    # sneezing to heavy thirst would turn the advice for diabetes into that for a cold.
    explained_ids = best_match.matched_symptom_ids if best_match else []
    other_matches = [
        find_best_characteristic_match(ranking, [symptom_id])
        for symptom_id in symptom_ids
        if symptom_id not in explained_ids
    ]
    return [
        *(build_condition_advice(match) for match in [best_match, *other_matches] if match),
        build_condition_advice(results[0]) if results else NO_MATCH_ADVICE,
    ]


def choose_advice(*, band: BandCatalog, symptom_ids: list[str], ranking: list[Match]) -> Advice:
    """Return the most severe advice of the red flags, the care rules and the ranking."""
    rules = band.list_rules_with_any(symptom_ids)
    candidates = [
        *map(build_red_flag_advice, list_red_flags(band=band, symptom_ids=symptom_ids)),
        *(rule.advice for rule in rules if not rule.list_unmatched_groups(symptom_ids)),
    ]
    # An editor's first action, such as Poison Control, overrides a condition's generic one.
    if not any(advice.care_level == CareLevel.EMERGENCY for advice in candidates):
        candidates += list_ranking_advice(ranking=ranking, symptom_ids=symptom_ids)
    return max(candidates, key=Advice.get_severity)
