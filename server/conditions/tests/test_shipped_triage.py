"""Care levels that the YAML content gives for common and for dangerous presentations."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from conditions.checking import check_symptoms
from conditions.choices import AgeBand

pytestmark = pytest.mark.django_db


def get_advice(catalog, age_band, *symptom_ids):
    return check_symptoms(catalog=catalog, age_band=age_band, symptom_ids=symptom_ids).advice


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
        ("0-3m", ["vomiting", "weight-loss"]),
        ("1-3y", ["frequent-urination", "fast-breathing", "vomiting"]),
    ],
)
def test_danger_signs_give_emergency(catalog, age_band, symptom_ids):
    assert get_advice(catalog, age_band, *symptom_ids).care_level == "emergency"


@pytest.mark.parametrize(
    "symptom_ids",
    [["dark-urine", "gas"], ["light-sensitivity", "hiccups"], ["back-arching", "spitting-up"]],
)
def test_harmless_symptom_does_not_cancel_a_doctor_visit(catalog, symptom_ids):
    assert get_advice(catalog, "0-3m", *symptom_ids).care_level == "see_doctor"


@pytest.mark.parametrize(
    ("age_band", "expected_level"),
    [("0-3m", "emergency"), ("3-12m", "see_doctor"), ("1-3y", "self_care")],
)
def test_care_level_of_head_bump_depends_on_age(catalog, age_band, expected_level):
    assert get_advice(catalog, age_band, "minor-head-bump").care_level == expected_level


@pytest.mark.parametrize("age_band", AgeBand.values)
def test_symptom_that_alone_is_an_emergency_is_a_red_flag(catalog, age_band):
    """Only a red flag raises the banner offline."""
    band = catalog.bands[age_band]

    emergency_ids = {
        symptom_id
        for symptom_id in band.symptoms
        if get_advice(catalog, age_band, symptom_id).care_level == "emergency"
    }

    assert emergency_ids == band.red_flags.keys()


@pytest.mark.parametrize(
    ("age_band", "symptom_ids", "expected_action"),
    [
        ("0-3m", ["fever"], "go_to_er"),
        ("1-3y", ["fever"], None),
        ("1-3y", ["struggling-to-breathe"], "call_911"),
        ("1-3y", ["hives", "vomiting"], "call_911"),
        ("1-3y", ["swallowed-battery"], "go_to_er_and_call_battery_hotline"),
        ("1-3y", ["swallowed-unknown-object"], "go_to_er_and_call_battery_hotline"),
        ("1-3y", ["swallowed-chemical"], "call_poison_control"),
    ],
)
def test_first_action(catalog, age_band, symptom_ids, expected_action):
    assert get_advice(catalog, age_band, *symptom_ids).first_action == expected_action


@settings(deadline=None, max_examples=300)
@given(data=st.data())
def test_added_symptoms_never_cancel_a_care_rule(catalog, data):
    age_band = data.draw(st.sampled_from(AgeBand.values))
    band = catalog.bands[age_band]
    rule = data.draw(st.sampled_from(band.rules))
    rule_ids = [
        data.draw(st.sampled_from(sorted(group & band.symptoms.keys())))
        for group in rule.symptom_groups
    ]
    added_ids = data.draw(st.lists(st.sampled_from(list(band.symptoms)), max_size=5))

    advice = get_advice(catalog, age_band, *rule_ids, *added_ids)

    assert advice.get_severity() >= rule.advice.get_severity()
