import pytest

from conditions.tests.search.sample_index import search_ids


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("diarea", "diarrhea"),
        ("diareah", "diarrhea"),
        ("sorethroat", "sore-throat"),
        ("coff", "cough"),
        ("feaver", "fever"),
        ("sore throte", "sore-throat"),
        ("thorwing up", "vomiting"),
    ],
)
def test_corrects_spelling(text, expected_id):
    assert search_ids(text)[0] == expected_id


def test_does_not_correct_valid_word():
    assert search_ids("rough") == []


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [("vom", "vomiting"), ("barking co", "barking-cough"), ("throwing u", "vomiting")],
)
def test_completes_last_word(text, expected_id):
    assert search_ids(text)[0] == expected_id


@pytest.mark.parametrize(
    ("text", "expected_id"), [("xough", "cough"), ("gever", "fever"), ("arsh", "rash")]
)
def test_corrects_adjacent_or_transposed_first_letter(text, expected_id):
    assert search_ids(text)[0] == expected_id


@pytest.mark.parametrize("text", ["greenvomit", "greenbvomit"])
def test_splits_words_at_omitted_or_mistyped_space(text):
    assert search_ids(text)[0] == "green-vomit"


def test_similar_sound_does_not_make_a_negation():
    assert search_ids("noun green vomit")[0] == "green-vomit"
