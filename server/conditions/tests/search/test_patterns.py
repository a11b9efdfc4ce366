import pytest

from conditions.search.patterns import Topic
from conditions.search.terms import replace_equivalents

CLASSES = {"licked": ["lick", "chew on"], "soap": ["soap"], "spoon": ["spoon"]}


def is_match(pattern, text):
    topic = Topic(classes=CLASSES, patterns={"symptom-id": [pattern]})
    clauses = [replace_equivalents(clause.split()) for clause in text.split(",")]
    return topic.find_ids(clauses) == ["symptom-id"]


@pytest.mark.parametrize("text", ["licked soap", "chewing on the soap", "licks my new green soap"])
def test_classes_in_order_match(text):
    assert is_match("licked soap", text)


def test_classes_in_reverse_order_do_not_match():
    assert not is_match("licked soap", "soap licked")


def test_other_class_between_steps_prevents_match():
    assert not is_match("licked soap", "licked a spoon near soap")


def test_long_gap_prevents_match():
    assert not is_match("licked soap", "licked one very big green soap")


def test_clause_boundary_prevents_match():
    assert not is_match("licked soap", "licked, soap")


def test_alternative_class_matches():
    assert is_match("licked soap|spoon", "licked a spoon")


def test_ellipsis_spans_clauses():
    assert is_match("licked ... soap", "licked a spoon, then soap")


@pytest.mark.parametrize("text", ["didnt lick soap", "licked, no soap"])
def test_negated_step_prevents_match(text):
    assert not is_match("licked ... soap", text)
