from datetime import date

import pytest
import yaml
from django.core.management import CommandError, call_command

from conditions.models import CareRule, Condition, Symptom

pytestmark = pytest.mark.django_db

COUGH = {"id": "cough", "name": "Cough", "body_area": "breathing", "age_bands": ["0-3m", "1-3y"]}
RED_FLAG = {"first_action": "go_to_er", "title": "Title", "instruction": "Instruction."}
RULE = {
    "id": "newborn-cough",
    "age_bands": ["0-3m"],
    "symptom_groups": [["cough"]],
    "care_level": "see_doctor",
    "urgency": "now",
    "reason": "Reason.",
}
COLD = {
    "id": "cold",
    "title": "Cold",
    "age_bands": ["1-3y"],
    "prevalence": "common",
    "care_level": "self_care",
    "specialty": "pediatrician",
    "characteristic_symptoms": ["cough"],
    "summary": "Summary.",
    "causes": "Causes.",
    "treatments": "Treatments.",
    "when_to_call": "When to call.",
}
REVIEW = {"reviewed_by": "Dr. Example", "reviewed_at": date(2026, 1, 1)}


@pytest.fixture
def load_entries(settings, tmp_path):
    settings.CONTENT_DIRECTORY = tmp_path

    def write_and_load(**overrides):
        entries_by_directory = {"symptoms": [COUGH], "care_rules": [RULE], "conditions": [COLD]}
        for directory_name, entries in (entries_by_directory | overrides).items():
            (tmp_path / directory_name).mkdir(exist_ok=True)
            (tmp_path / directory_name / "sample.yaml").write_text(yaml.safe_dump(entries))
        call_command("load_content")

    return write_and_load


def test_red_flag_becomes_one_row_per_age_band(load_entries):
    load_entries(symptoms=[COUGH | {"red_flags": [RED_FLAG | {"age_bands": ["0-3m", "1-3y"]}]}])

    assert {flag.age_band for flag in Symptom.objects.get().red_flags.all()} == {"0-3m", "1-3y"}


def test_second_load_changes_nothing(load_entries, capsys):
    load_entries()
    capsys.readouterr()

    load_entries()

    assert "conditions: 1 unchanged" in capsys.readouterr().out


def test_changed_entry_updates_its_row(load_entries):
    load_entries()

    load_entries(conditions=[COLD | {"title": "Common cold"}])

    assert Condition.objects.get().title == "Common cold"


def test_changed_rule_replaces_its_groups(load_entries):
    load_entries()

    load_entries(care_rules=[RULE | {"reason": "Another reason."}])

    assert CareRule.objects.get().symptom_groups.count() == 1


def test_removed_entry_deletes_its_row(load_entries):
    load_entries()

    load_entries(conditions=[])

    assert not Condition.objects.exists()


def test_edited_row_is_kept(load_entries):
    load_entries()
    Condition.objects.update(title="Edited", is_edited=True)

    load_entries(conditions=[COLD | {"title": "Common cold"}])

    assert Condition.objects.get().title == "Edited"


def test_deleted_row_stays_deleted(load_entries):
    load_entries()
    Condition.objects.all().delete()

    load_entries()

    assert not Condition.objects.exists()


def test_reference_to_deleted_symptom_is_omitted(load_entries):
    load_entries()
    Symptom.objects.all().delete()

    load_entries(conditions=[COLD | {"title": "Common cold"}])

    assert not Condition.objects.get().characteristic_symptoms.exists()


def test_unchanged_entry_keeps_its_review(load_entries):
    load_entries()
    Condition.objects.update(**REVIEW)

    load_entries()

    assert Condition.objects.get().reviewed_by == "Dr. Example"


def test_changed_entry_loses_its_review(load_entries):
    load_entries()
    Condition.objects.update(**REVIEW)

    load_entries(conditions=[COLD | {"treatments": "Other treatments."}])

    assert Condition.objects.get().reviewed_at is None


def test_error_in_later_file_stores_nothing(load_entries):
    with pytest.raises(CommandError):
        load_entries(conditions=[COLD | {"prevalence": "sometimes"}])

    assert not Symptom.objects.exists()


def test_duplicate_id_is_rejected(load_entries):
    with pytest.raises(CommandError, match=r"entry 2 \(cough\): id"):
        load_entries(symptoms=[COUGH, COUGH])


@pytest.mark.parametrize(
    ("directory_name", "entry", "field_name"),
    [
        ("symptoms", COUGH | {"synonym": ["hack"]}, "synonym"),
        ("symptoms", COUGH | {"common_in": ["3-12m"]}, "common_in"),
        ("symptoms", COUGH | {"red_flags": [RED_FLAG | {"age_bands": ["3-12m"]}]}, "red_flags"),
        ("care_rules", RULE | {"symptom_groups": [["made-up"]]}, "symptom_groups"),
        ("care_rules", RULE | {"first_action": "call_911"}, "first_action"),
        ("conditions", COLD | {"icd_code": "cold"}, "icd_code"),
        ("conditions", COLD | {"care_level": "see_doctor"}, "urgency"),
        ("conditions", COLD | {"care_level": "emergency"}, "emergency_signs"),
        ("conditions", COLD | {"general_symptoms": ["cough"]}, "general_symptoms"),
        ("conditions", COLD | {"related_drugs": ["999"]}, "related_drugs"),
    ],
)
def test_error_names_file_and_field(load_entries, directory_name, entry, field_name):
    with pytest.raises(CommandError, match=rf"{directory_name}/sample.yaml: .*\): {field_name}"):
        load_entries(**{directory_name: [entry]})
