import pytest

from conditions.tests.search.sample_index import search_ids


def test_finds_each_symptom_of_a_list():
    assert set(search_ids("cough, rash and diarrhea")[:3]) == {"cough", "rash", "diarrhea"}


def test_body_part_in_a_list_is_not_a_symptom():
    assert search_ids("rash on face and tummy")[0] == "rash"


@pytest.mark.parametrize(
    "text",
    [
        "cough and hard to wake",
        "cough, rash, diarrhea, fever, sore throat, hard to wake",
        "He has a barking cough. Hard to wake. What should I do?",
        "she has had a barking cough all week now she is hard to wake",
        "barking cough hard to wake sore throat",
        f"{'so it is as if ' * 7}hard to wake",
    ],
)
def test_urgent_symptom_comes_first(text):
    assert search_ids(text)[0] == "hard-to-wake"


def test_conjunction_inside_a_phrase_does_not_split_it():
    assert search_ids("barking cough, cold and clammy")[0] == "clammy-skin"


@pytest.mark.parametrize("text", ["stridor when she cries", "sore throat stridor when crying"])
def test_urgent_phrase_inside_a_longer_one_does_not_come_first(text):
    assert search_ids(text)[0] != "stridor"


def test_word_that_harmless_symptoms_share_is_not_urgent():
    assert search_ids("barking cough in his blue pajamas")[0] == "barking-cough"
