from datetime import date

import pytest
from django.contrib.auth.models import Permission

from conditions.models import CareRule, Symptom
from conditions.tests.factories import SymptomFactory, create_condition
from core.staff_groups import CONTENT_EDITOR_GROUP

pytestmark = pytest.mark.django_db


def build_inline_data(prefix, *rows):
    data = {f"{prefix}-TOTAL_FORMS": len(rows), f"{prefix}-INITIAL_FORMS": 0}
    for index, row in enumerate(rows):
        data |= {f"{prefix}-{index}-{name}": value for name, value in row.items()}
    return data


@pytest.fixture
def croup():
    return create_condition(
        "croup", characteristic=["cough"], reviewed_by="Dr. Example", reviewed_at=date(2026, 1, 1)
    )


@pytest.fixture
def edit_croup(editor_client, croup):
    field_names = ["title", "specialty", "age_bands", "prevalence", "care_level", "summary"]
    field_names += ["causes", "treatments", "when_to_call", "reviewed_by", "reviewed_at"]
    unchanged_data = {
        **{name: getattr(croup, name) for name in field_names},
        **build_inline_data("care_overrides"),
        "characteristic_symptoms": ["cough"],
        "sources": "[]",
        "initial-sources": "[]",
    }

    def post_changes(**changes):
        path = "/admin/conditions/condition/croup/change/"
        response = editor_client.post(path, unchanged_data | changes)
        croup.refresh_from_db()
        return response

    return post_changes


def add_symptom(client, **fields):
    data = {"id": "fever", "name": "Fever", "body_area": "general", "age_bands": ["0-3m"]}
    data |= build_inline_data("red_flags")
    return client.post("/admin/conditions/symptom/add/", data | fields)


def add_care_rule(client, *groups, **fields):
    data = {"id": "rule", "age_bands": ["1-3y"], "care_level": "emergency", "reason": "Reason."}
    data |= build_inline_data("symptom_groups", *({"symptoms": group} for group in groups))
    return client.post("/admin/conditions/carerule/add/", data | fields)


@pytest.mark.parametrize("model_name", ["symptom", "carerule", "condition"])
@pytest.mark.parametrize("page", ["?q=cough", "add/"])
def test_editor_opens_page(editor_client, croup, model_name, page):
    assert editor_client.get(f"/admin/conditions/{model_name}/{page}").status_code == 200


def test_editor_has_no_permission_on_caregiver_data():
    app_labels = ["accounts", "babies", "health_log", "medications", "saved_items"]

    permissions = Permission.objects.filter(
        group__name=CONTENT_EDITOR_GROUP, content_type__app_label__in=app_labels
    )

    assert list(permissions) == []


def test_save_without_changes_does_not_mark_row(edit_croup, croup):
    response = edit_croup()

    assert (response.status_code, croup.is_edited) == (302, False)


def test_change_marks_row_as_edited(edit_croup, croup):
    edit_croup(title="Viral croup")

    assert croup.is_edited


@pytest.mark.parametrize(
    "changes",
    [
        {"treatments": "Other treatments."},
        {"characteristic_symptoms": []},
        build_inline_data("care_overrides", {"age_band": "0-3m", "care_level": "self_care"}),
    ],
)
def test_clinical_change_clears_review(edit_croup, croup, changes):
    edit_croup(**changes)

    assert (croup.reviewed_by, croup.reviewed_at) == ("", None)


def test_new_synonym_keeps_review(edit_croup, croup):
    edit_croup(synonyms="laryngotracheitis")

    assert (croup.synonyms, croup.reviewed_by) == (["laryngotracheitis"], "Dr. Example")


def test_clinical_change_with_new_review_keeps_it(edit_croup, croup):
    edit_croup(treatments="Other treatments.", reviewed_at="2026-02-01")

    assert croup.reviewed_at == date(2026, 2, 1)


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"reviewed_by": ""}, "both the reviewer and the date"),
        ({"reviewed_at": "2999-01-01"}, "cannot be in the future"),
        ({"care_level": "see_doctor"}, "needs an urgency"),
        ({"care_level": "emergency"}, "needs its emergency signs"),
        ({"general_symptoms": ["cough"]}, "not both"),
    ],
)
def test_inconsistent_condition_is_rejected(edit_croup, changes, expected_message):
    assert expected_message in edit_croup(**changes).text


def test_synonyms_are_entered_one_per_line(editor_client):
    add_symptom(editor_client, synonyms="feels hot\r\n\r\nhot, flushed\r\n")

    assert Symptom.objects.get().synonyms == ["feels hot", "hot, flushed"]


def test_red_flag_outside_age_bands_is_rejected(editor_client):
    red_flag = {"age_band": "1-3y", "first_action": "go_to_er", "title": "T", "instruction": "I"}

    response = add_symptom(editor_client, **build_inline_data("red_flags", red_flag))

    assert "age bands that are ticked" in response.text


def test_new_combination_applies_to_next_check(editor_client, run_check):
    run_check("hives", "vomiting", age_band="1-3y")

    add_care_rule(editor_client, ["hives"], ["vomiting"], first_action="call_911")

    assert run_check("hives", "vomiting", age_band="1-3y")["careLevel"] == "emergency"


def test_rule_without_groups_is_rejected(editor_client):
    add_care_rule(editor_client, first_action="call_911")

    assert not CareRule.objects.exists()


def test_emergency_rule_without_first_action_is_rejected(editor_client):
    SymptomFactory(id="hives")

    assert "takes a first action" in add_care_rule(editor_client, ["hives"]).text
