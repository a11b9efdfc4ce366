from conditions.tests.factories import RedFlagFactory, create_care_rule, create_condition


def list_follow_up_ids(check):
    return [symptom["id"] for symptom in check["followUpSymptoms"]]


def test_follow_up_that_separates_results_precedes_shared_one(run_check):
    create_condition("cold", general=["cough", "fever", "sneezing"])
    create_condition("flu", general=["cough", "fever"])

    assert list_follow_up_ids(run_check("cough")) == ["sneezing", "fever"]


def test_red_flag_is_first_follow_up(run_check):
    RedFlagFactory(symptom__id="stridor")
    create_condition("croup", characteristic=["barking"], general=["cough", "stridor"])
    create_condition("cold", general=["cough"])

    assert list_follow_up_ids(run_check("cough")) == ["stridor", "barking"]


def test_symptom_that_completes_emergency_rule_is_first_follow_up(run_check):
    create_care_rule(["hives"], ["vomiting"], care_level="emergency", first_action="call_911")
    create_condition("allergy", characteristic=["hives", "itching"], general=["vomiting"])

    assert list_follow_up_ids(run_check("hives")) == ["vomiting", "itching"]


def test_follow_ups_are_limited_to_five(run_check):
    create_condition("cold", general=list("abcdefgh"))

    assert len(list_follow_up_ids(run_check("a"))) == 5
