from conditions.models import CareOverride
from conditions.tests.factories import create_condition


def list_result_ids(check, field="results"):
    return [match["conditionId"] for match in check[field]]


def test_score_divides_by_selected_symptom_count(run_check):
    create_condition("cold", general=["cough", "sneezing", "runny-nose"])

    [match] = run_check("cough", "rash")["results"]

    assert (match["score"], match["matchedSymptomIds"]) == (0.5, ["cough"])


def test_repeated_symptom_counts_once(run_check):
    create_condition("cold", general=["cough"])

    assert run_check("cough", "cough", "rash")["results"][0]["score"] == 0.5


def test_one_of_three_is_below_threshold(run_check):
    create_condition("cold", general=["cough"])

    assert run_check("cough", "rash", "gas")["results"] == []


def test_three_of_eight_is_above_threshold(run_check):
    create_condition("cold", general=["a", "b", "c"])

    assert list_result_ids(run_check(*"abcdefgh")) == ["cold"]


def test_results_are_limited_to_ten(run_check):
    for number in range(11):
        create_condition(f"condition-{number}", general=["cough"])

    assert len(run_check("cough")["results"]) == 10


def test_condition_of_another_age_band_is_excluded(run_check):
    create_condition("colic", general=["crying"], age_bands=["0-3m"])

    assert run_check("crying", age_band="1-3y")["results"] == []


def test_result_has_care_level_of_age_band(run_check):
    condition = create_condition("infection", characteristic=["fever"])
    CareOverride.objects.create(condition=condition, age_band="0-3m", care_level="emergency")

    assert run_check("fever", age_band="0-3m")["results"][0]["careLevel"] == "emergency"


def test_score_outranks_characteristic_symptom(run_check):
    create_condition("half", characteristic=["cough"])
    create_condition("whole", general=["cough", "fever"])

    assert list_result_ids(run_check("cough", "fever")) == ["whole", "half"]


def test_characteristic_symptom_breaks_tie_before_prevalence(run_check):
    create_condition("a-general", general=["cough"], prevalence="very_common")
    create_condition("z-characteristic", characteristic=["cough"], prevalence="rare")

    assert list_result_ids(run_check("cough")) == ["z-characteristic", "a-general"]


def test_condition_without_its_defining_symptom_loses_tie(run_check):
    create_condition("pink-eye", characteristic=["red-eyes"], general=["fever"])
    create_condition("virus", general=["fever"], prevalence="uncommon")

    assert list_result_ids(run_check("fever")) == ["virus", "pink-eye"]


def test_prevalence_breaks_remaining_tie(run_check):
    create_condition("a-rare", general=["cough"], prevalence="rare")
    create_condition("z-common", general=["cough"], prevalence="common")

    assert list_result_ids(run_check("cough")) == ["z-common", "a-rare"]


def test_emergency_with_only_general_symptoms_ranks_last_among_equals(run_check):
    create_condition("sepsis", general=["fever"], care_level="emergency", prevalence="common")
    create_condition("virus", general=["fever"], prevalence="rare")

    assert list_result_ids(run_check("fever")) == ["virus", "sepsis"]


def test_serious_condition_below_threshold_is_named(run_check):
    create_condition("cold", characteristic=["cough", "sneezing"])
    create_condition("intussusception", characteristic=["screaming"], care_level="emergency")

    check = run_check("cough", "sneezing", "screaming")

    assert list_result_ids(check, "omittedSeriousConditions") == ["intussusception"]


def test_serious_condition_outside_top_ten_is_named(run_check):
    for number in range(10):
        create_condition(f"mild-{number}", general=["cough", "screaming"])
    create_condition("intussusception", characteristic=["screaming"], care_level="emergency")

    check = run_check("cough", "screaming")

    assert list_result_ids(check, "omittedSeriousConditions") == ["intussusception"]


def test_serious_condition_without_characteristic_symptom_is_not_named(run_check):
    create_condition("sepsis", general=["fever"], care_level="emergency")

    assert run_check("fever", "cough", "gas")["omittedSeriousConditions"] == []
