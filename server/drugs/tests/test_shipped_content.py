"""Checks the YAML files in content/ through search and the interaction check."""

import io
from pathlib import Path

import pytest
from django.conf import settings
from django.core.management import call_command
from django.db import transaction

from drugs import evaluation
from drugs.content.loader import load_drug_content
from drugs.evaluation.metrics import evaluate_interactions, evaluate_queries
from drugs.models import Drug, InteractionPair

CASE_DIRECTORY = Path(evaluation.__file__).parent

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module", autouse=True)
def shipped_content(django_db_setup, django_db_blocker):
    with django_db_blocker.unblock(), transaction.atomic():
        load_drug_content(settings.CONTENT_DIRECTORY)
        yield
        transaction.set_rollback(True)


@pytest.mark.parametrize("file_name", ["drug_queries.jsonl", "label_queries.jsonl"])
def test_every_query_case_finds_its_drug_first(file_name):
    assert evaluate_queries(CASE_DIRECTORY / file_name).failures == []


def test_every_interaction_case_has_an_accepted_severity():
    assert evaluate_interactions(CASE_DIRECTORY / "interaction_cases.jsonl").failures == []


def test_only_documented_routine_pairs_get_a_moderate_warning():
    assert evaluate_interactions(CASE_DIRECTORY / "routine_pairs.jsonl").failures == [
        f"{name_a!r} with {name_b!r}: expected none or minor, got moderate"
        for name_a, name_b in [
            ("ibuprofen", "dexamethasone"),
            ("ibuprofen", "prednisolone"),
            ("ibuprofen", "acyclovir"),
            ("cetirizine", "hydroxyzine"),
            ("iron drops", "omeprazole"),
        ]
    ]


def test_evaluation_command_reports_a_failed_case(tmp_path):
    path = tmp_path / "cases.jsonl"
    path.write_text('{"drug_a": "Advil", "drug_b": "warfarin", "accepted_severities": []}')
    output = io.StringIO()

    call_command("evaluate_drugs", "interactions", path, stdout=output)

    assert output.getvalue().splitlines() == [
        "Accepted severity: 0/1 (0.0%)",
        "  'Advil' with 'warfarin': expected none or minor, got major",
    ]


@pytest.mark.parametrize(
    ("name", "min_months"),
    [
        ("aspirin", 144),
        ("benzocaine", 24),
        ("bismuth subsalicylate", 144),
        ("codeine", 144),
        ("dextromethorphan", 48),
        ("loperamide", 24),
        ("promethazine", 24),
        ("sulfamethoxazole / trimethoprim", 2),
        ("tramadol", 144),
    ],
)
def test_contraindicated_drug_has_a_do_not_give_limit(name, min_months):
    age_limits = Drug.objects.get(name=name).age_limits
    months = [limit["under_months"] for limit in age_limits if limit["level"] == "do_not_give"]

    assert any(value is None or value >= min_months for value in months)


def test_no_note_states_a_dose_by_weight():
    assert list(Drug.objects.filter(note__iregex=r"(mg|ml) ?(/|per) ?(kg|kilo|lb|pound)")) == []


def test_no_interaction_says_to_stop_a_drug():
    pairs = InteractionPair.objects.filter(description__regex=r"(^|\. )(Stop|Discontinue|Skip)")

    assert list(pairs) == []
