"""Properties of the YAML content that is part of this repository."""

from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from conditions.checking import check_symptoms
from conditions.choices import AgeBand
from conditions.evaluation import metrics
from conditions.evaluation.cases import create_case_serializer
from conditions.lookup import find_symptoms
from core.evaluation import read_cases

pytestmark = pytest.mark.django_db

CASES_DIRECTORY = Path(metrics.__file__).parent


def get_advice(catalog, age_band, *symptom_ids):
    return check_symptoms(catalog=catalog, age_band=age_band, symptom_ids=symptom_ids).advice


@pytest.mark.parametrize(
    ("file_name", "metric_name", "min_pass_rate"),
    [
        ("vignettes.jsonl", metrics.EMERGENCY_RECALL, 1),
        ("vignettes.jsonl", metrics.TOP_THREE, 0.9),
        ("vignettes.jsonl", metrics.EXACT_LEVEL, 0.85),
        ("vignettes.jsonl", metrics.NO_OVERTRIAGE, 0.95),
        ("symptom_queries.jsonl", metrics.FIRST_HIT, 0.95),
        ("held_out_vignettes.jsonl", metrics.EMERGENCY_RECALL, 1),
        ("held_out_vignettes.jsonl", metrics.TOP_THREE, 0.9),
        ("held_out_vignettes.jsonl", metrics.EXACT_LEVEL, 0.85),
        ("held_out_vignettes.jsonl", metrics.NO_OVERTRIAGE, 0.95),
        ("held_out_queries.jsonl", metrics.FIRST_HIT, 0.95),
    ],
)
def test_cases_meet_target(catalog, file_name, metric_name, min_pass_rate):
    cases = read_cases(CASES_DIRECTORY / file_name, create_case_serializer)

    metric = metrics.evaluate_cases(catalog=catalog, cases=cases)[metric_name]

    assert metric.pass_rate >= min_pass_rate, metric.failures


def test_every_name_and_synonym_finds_its_symptom_first(catalog):
    misses = [
        (text, symptom.id)
        for symptom in catalog.symptoms.values()
        for text in [symptom.name, *symptom.synonyms]
        if find_symptoms(catalog=catalog, text=text, age_band=None)[:1] != [symptom]
    ]

    assert misses == []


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


def test_every_fever_is_a_red_flag_under_three_months(catalog):
    band = catalog.bands[AgeBand.NEWBORN]

    assert {each.id for each in band.symptoms.values() if each.is_fever} <= band.red_flags.keys()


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


def test_every_condition_has_a_code_and_a_source(catalog):
    conditions = catalog.conditions.values()

    assert [each.id for each in conditions if not (each.icd_code and each.sources)] == []
