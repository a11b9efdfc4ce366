import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from conditions.tests.search.sample_index import PHRASES_BY_ID, search_ids


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("coughing", "cough"),
        ("she keeps pulling at her ears", "ear-pulling"),
        ("my 5 day old has a fever", "fever"),
        ("woke up with a rash this morning", "rash"),
        ("  COUGH!! ", "cough"),
    ],
)
def test_ignores_word_forms_and_extra_words(text, expected_id):
    assert search_ids(text)[0] == expected_id


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("threw up", "vomiting"),
        ("belly hurts", "tummy-pain"),
        ("runny poop", "diarrhea"),
        ("swallowed a dime", "swallowed-coin"),
        ("ate my Advil", "swallowed-medicine"),
    ],
)
def test_matches_equivalent_and_related_words(text, expected_id):
    assert search_ids(text)[0] == expected_id


def test_prefers_symptom_that_covers_more_of_query():
    assert search_ids("puking green stuff")[:2] == ["green-vomit", "vomiting"]


def test_phrase_without_its_subject_ranks_lower():
    assert search_ids("very pale")[0] == "pale-skin"


@pytest.mark.parametrize("text", ["xylophone", "still drinking", "?!", "a", "🙂"])
def test_unrelated_text_has_no_hits(text):
    assert search_ids(text) == []


@settings(deadline=None)
@given(st.text(max_size=200) | st.text("0123456789., daysxnoté°", max_size=30))
def test_any_text_returns_known_ids(text):
    assert set(search_ids(text)) <= PHRASES_BY_ID.keys()
