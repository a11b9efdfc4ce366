"""Care levels that the YAML content gives for common and for dangerous presentations."""

import pytest

from conditions.checking import check_symptoms

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("age_band", "symptom_ids", "expected_condition_id"),
    [
        ("1-3y", ["vomiting"], "viral-gastroenteritis"),
        ("1-3y", ["fever"], "viral-fever"),
        ("1-3y", ["cough", "runny-nose"], "common-cold"),
        ("1-3y", ["fever", "cough", "runny-nose"], "common-cold"),
        ("3-12m", ["vomiting", "diarrhea"], "viral-gastroenteritis"),
        ("3-12m", ["drooling", "fussiness"], "teething"),
        ("0-3m", ["fussiness", "pulling-legs-up"], "gas-pain"),
        ("0-3m", ["infrequent-soft-stool"], "normal-infrequent-stools"),
    ],
)
def test_common_complaint_gives_self_care(catalog, age_band, symptom_ids, expected_condition_id):
    check = check_symptoms(catalog=catalog, age_band=age_band, symptom_ids=symptom_ids)

    assert check.advice.care_level == "self_care"
    assert check.results[0].candidate.condition.id == expected_condition_id


@pytest.mark.parametrize(
    ("age_band", "symptom_ids"),
    [
        ("1-3y", ["skin-tenting"]),
        ("1-3y", ["fever", "sickle-cell-disease"]),
        ("1-3y", ["fever", "weak-immune-system"]),
        ("1-3y", ["fever", "wrist-ankle-rash"]),
        ("1-3y", ["hives-after-food", "cough"]),
        ("1-3y", ["hives", "body-swelling"]),
        ("1-3y", ["animal-bite", "deep-cut"]),
        ("1-3y", ["excessive-thirst", "frequent-urination", "weight-loss"]),
        ("3-12m", ["wheezing", "nasal-flaring"]),
        ("3-12m", ["no-urine", "dry-mouth"]),
        ("3-12m", ["sunken-eyes", "no-tears"]),
        ("3-12m", ["vomiting", "pale-skin", "sleepier-than-usual"]),
        ("0-3m", ["bloating", "blood-streaked-stool", "poor-appetite"]),
    ],
)
def test_danger_signs_give_emergency(catalog, age_band, symptom_ids):
    check = check_symptoms(catalog=catalog, age_band=age_band, symptom_ids=symptom_ids)

    assert check.advice.care_level == "emergency"


@pytest.mark.parametrize(
    "symptom_ids",
    [["dark-urine", "gas"], ["light-sensitivity", "hiccups"], ["back-arching", "spitting-up"]],
)
def test_harmless_symptom_does_not_cancel_a_doctor_visit(catalog, symptom_ids):
    check = check_symptoms(catalog=catalog, age_band="0-3m", symptom_ids=symptom_ids)

    assert check.advice.care_level == "see_doctor"
