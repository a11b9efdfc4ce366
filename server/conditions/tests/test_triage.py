import pytest

from conditions.tests.factories import (
    RedFlagFactory,
    SymptomFactory,
    create_care_rule,
    create_condition,
)


@pytest.fixture(autouse=True)
def mild_virus(db):
    SymptomFactory(id="fever", is_fever=True)
    general_ids = ["fever", "hives", "vomiting", "wheezing", "pale-stool"]
    return create_condition("virus", characteristic=["cough"], general=general_ids)


@pytest.fixture
def anaphylaxis_rule():
    groups = (["hives"], ["vomiting", "wheezing"])
    return create_care_rule(*groups, care_level="emergency", first_action="call_911")


def test_mild_condition_gives_self_care(run_check):
    assert run_check("cough")["careLevel"] == "self_care"


def test_red_flag_gives_emergency_with_its_instruction(run_check):
    RedFlagFactory(symptom__id="fever", age_band="0-3m", instruction="No medicine first.")

    check = run_check("fever", age_band="0-3m")

    assert (check["careLevel"], check["reason"]) == ("emergency", "No medicine first.")


def test_red_flag_of_another_age_band_does_not_apply(run_check):
    RedFlagFactory(symptom__id="fever", age_band="0-3m")

    check = run_check("fever", age_band="1-3y")

    assert (check["careLevel"], check["redFlags"]) == ("self_care", [])


def test_call_to_911_precedes_other_first_actions(run_check):
    RedFlagFactory(symptom__id="poison", first_action="call_poison_control")
    RedFlagFactory(symptom__id="seizure", first_action="call_911")

    assert run_check("poison", "seizure")["firstAction"] == "call_911"


def test_red_flags_are_ordered_by_first_action(run_check):
    RedFlagFactory(symptom__id="poison", first_action="call_poison_control")
    RedFlagFactory(symptom__id="seizure", first_action="call_911")

    red_flags = run_check("poison", "seizure")["redFlags"]

    assert [red_flag["symptomId"] for red_flag in red_flags] == ["seizure", "poison"]


def test_first_action_of_red_flag_overrides_that_of_condition(run_check):
    RedFlagFactory(symptom__id="poison", first_action="call_poison_control")
    create_condition("poisoning", characteristic=["poison"], care_level="emergency")

    assert run_check("poison")["firstAction"] == "call_poison_control"


@pytest.mark.parametrize(
    ("symptom_ids", "expected_level"),
    [
        (["hives", "vomiting"], "emergency"),
        (["hives", "wheezing"], "emergency"),
        (["hives", "vomiting", "cough", "fever"], "emergency"),
        (["hives"], "self_care"),
        (["vomiting", "wheezing"], "self_care"),
    ],
)
def test_combination_needs_symptom_of_every_group(
    run_check, anaphylaxis_rule, symptom_ids, expected_level
):
    assert run_check(*symptom_ids)["careLevel"] == expected_level


def test_rule_sets_minimum_level_of_symptom(run_check):
    create_care_rule(["pale-stool"], care_level="see_doctor", urgency="within_24_hours")

    check = run_check("pale-stool", "cough")

    assert (check["careLevel"], check["urgency"]) == ("see_doctor", "within_24_hours")


def test_rule_of_another_age_band_does_not_apply(run_check):
    create_care_rule(["cough"], care_level="see_doctor", urgency="now", age_bands=["0-3m"])

    assert run_check("cough", age_band="1-3y")["careLevel"] == "self_care"


def test_rule_without_groups_does_not_apply(run_check):
    create_care_rule(care_level="see_doctor", urgency="now")

    assert run_check("cough")["careLevel"] == "self_care"


def test_most_urgent_advice_is_chosen(run_check):
    create_care_rule(["limping"], care_level="see_doctor", urgency="within_days")
    create_condition("fracture", characteristic=["limping"], care_level="see_doctor", urgency="now")

    assert run_check("limping")["urgency"] == "now"


def test_best_characteristic_match_sets_level_from_below_threshold(run_check):
    create_condition("intussusception", characteristic=["screaming"], care_level="emergency")

    assert run_check("fever", "hives", "screaming")["careLevel"] == "emergency"


def test_first_result_with_only_general_emergency_symptoms_gives_see_doctor(run_check):
    create_condition(
        "meningitis", general=["fever", "fussy"], care_level="emergency", emergency_signs="Signs."
    )

    check = run_check("fever", "fussy")

    assert (check["careLevel"], check["emergencySigns"]) == ("see_doctor", "Signs.")


def test_mild_symptom_does_not_lower_level_of_unrelated_one(run_check):
    create_condition("diabetes", characteristic=["thirst"], care_level="see_doctor", urgency="now")

    assert run_check("cough", "fever", "thirst")["urgency"] == "now"


def test_first_result_with_only_general_symptoms_does_not_set_urgency(run_check):
    create_condition("coin", general=["cough", "drooling"], care_level="see_doctor", urgency="now")

    assert run_check("cough", "drooling")["urgency"] == "within_24_hours"


def test_no_match_gives_see_doctor(run_check):
    check = run_check("cough", "splinter", "earwax")

    assert (check["results"], check["careLevel"]) == ([], "see_doctor")


def test_fever_adds_note_for_premature_baby(run_check):
    assert "premature" in run_check("fever")["feverNote"]


def test_check_without_fever_has_no_fever_note(run_check):
    assert run_check("cough")["feverNote"] is None
