"""The symptom check."""

from dataclasses import dataclass

from conditions.care import Advice
from conditions.catalog import Catalog
from conditions.choices import AgeBand, CareLevel
from conditions.follow_ups import select_follow_ups
from conditions.models import RedFlag, Symptom
from conditions.scoring import Match, rank_conditions, select_results
from conditions.triage import choose_advice, list_red_flags
from core.errors import ApiError

MAX_SYMPTOM_COUNT = 8

FEVER_NOTE = (
    "With any fever, call the doctor right away if your child was born premature, "
    "is not vaccinated, or has a weak immune system."
)


@dataclass(frozen=True, kw_only=True)
class SymptomCheck:
    advice: Advice
    red_flags: list[RedFlag]
    emergency_signs: str | None
    fever_note: str | None
    results: list[Match]
    omitted_serious_conditions: list[Match]
    follow_up_symptoms: list[Symptom]


def validate_symptom_ids(*, catalog: Catalog, age_band: str, symptom_ids: list[str]) -> None:
    for symptom_id in symptom_ids:
        symptom = catalog.symptoms.get(symptom_id)
        if symptom is None:
            message = f"The symptom “{symptom_id}” isn’t in our list. Remove it and try again."
            raise ApiError(message, code="unknown_symptom", field="symptom_ids")
        if age_band not in symptom.age_bands:
            message = f"The symptom “{symptom.name}” doesn’t apply at {AgeBand(age_band).label}."
            raise ApiError(message, code="symptom_outside_age_band", field="symptom_ids")


def check_symptoms(*, catalog: Catalog, age_band: str, symptom_ids: list[str]) -> SymptomCheck:
    symptom_ids = list(dict.fromkeys(symptom_ids))
    validate_symptom_ids(catalog=catalog, age_band=age_band, symptom_ids=symptom_ids)
    band = catalog.bands[age_band]

    ranking = rank_conditions(candidates=band.conditions.values(), symptom_ids=symptom_ids)
    advice = choose_advice(band=band, symptom_ids=symptom_ids, ranking=ranking)
    results = select_results(ranking)
    omitted_matches = [
        match
        for match in ranking[len(results) :]
        if match.characteristic_count and match.is_serious
    ]
    needs_emergency_signs = (
        results and results[0].is_unconfirmed_emergency and advice.care_level != CareLevel.EMERGENCY
    )
    has_fever = any(band.symptoms[symptom_id].is_fever for symptom_id in symptom_ids)
    return SymptomCheck(
        advice=advice,
        red_flags=list_red_flags(band=band, symptom_ids=symptom_ids),
        emergency_signs=(
            results[0].candidate.condition.emergency_signs if needs_emergency_signs else None
        ),
        fever_note=FEVER_NOTE if has_fever else None,
        results=results,
        omitted_serious_conditions=omitted_matches,
        follow_up_symptoms=select_follow_ups(
            band=band,
            symptom_ids=symptom_ids,
            ranking=ranking,
            shown_matches=results + omitted_matches,
        ),
    )
