import json

import pytest
from django.core.management import CommandError, call_command

from conditions.tests.factories import create_condition

VIGNETTE = {
    "id": "case-1",
    "age_band": "1-3y",
    "symptom_phrases": ["coughing"],
    "diagnosis": "Cold",
    "accepted_conditions": ["cold"],
    "care_level": "self_care",
}


@pytest.fixture
def evaluate_lines(db, tmp_path, capsys):
    create_condition("cold", characteristic=["cough"])

    def write_and_evaluate(*cases):
        path = tmp_path / "cases.jsonl"
        path.write_text("\n".join(map(json.dumps, cases)))
        call_command("evaluate_vignettes", path)
        return capsys.readouterr().out

    return write_and_evaluate


def test_counts_exact_care_levels(evaluate_lines):
    output = evaluate_lines(VIGNETTE, VIGNETTE | {"care_level": "emergency"})

    assert "Care level exact: 1/2 (50.0%)" in output


def test_vignette_without_any_hit_is_a_miss(evaluate_lines):
    output = evaluate_lines(VIGNETTE | {"symptom_phrases": ["xylophone"]})

    assert "Right condition in the top 3: 0/1" in output


def test_counts_first_hits_of_queries(evaluate_lines):
    query = {"query": "coff", "age_band": "1-3y", "accepted": ["cough"]}

    output = evaluate_lines(query, query | {"accepted": ["fever"]})

    assert "First hit is right: 1/2" in output


def test_invalid_case_names_line_and_field(evaluate_lines):
    with pytest.raises(CommandError, match="line 2: age_band"):
        evaluate_lines(VIGNETTE, VIGNETTE | {"age_band": "adult"})


def test_missing_file_is_named(tmp_path):
    with pytest.raises(CommandError, match="missing.jsonl"):
        call_command("evaluate_vignettes", tmp_path / "missing.jsonl")
