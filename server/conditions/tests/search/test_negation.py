import pytest

from conditions.tests.search.sample_index import search_ids


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [("won’t eat", "poor-appetite"), ("without tears", "no-tears"), ("tears", "watery-eyes")],
)
def test_negation_selects_symptom(text, expected_id):
    assert search_ids(text)[0] == expected_id


@pytest.mark.parametrize(
    "text", ["rash but no fever", "no fever just a rash", "rash, no cough or vomiting"]
)
def test_denied_symptom_is_not_returned(text):
    assert search_ids(text) == ["rash"]


@pytest.mark.parametrize(
    "text",
    ["eating well", "eating and sleeping normally", "no blood in poop", "still has tears"],
)
def test_reassurance_has_no_hits(text):
    assert search_ids(text) == []


@pytest.mark.parametrize("text", ["not eating well", "eating less than normal"])
def test_negated_reassurance_is_a_symptom(text):
    assert search_ids(text)[0] == "poor-appetite"
