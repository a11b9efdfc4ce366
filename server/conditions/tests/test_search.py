import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from conditions.search.index import Document, SearchIndex

PHRASES_BY_ID = {
    "cough": ["Cough"],
    "barking-cough": ["Barking cough"],
    "diarrhea": ["Diarrhea", "watery stool"],
    "ear-pulling": ["Pulling at an ear"],
    "eating-dirt": ["Eating dirt"],
    "poor-appetite": ["Eating less"],
    "fever": ["Fever", "fever of 101", "low fever"],
    "high-fever": ["High fever", "fever of 103"],
    "very-high-fever": ["Fever above 104 °F"],
    "long-fever": ["Fever for 5 days or more"],
    "low-temperature": ["Low temperature", "temp of 96"],
    "no-tears": ["No tears when crying"],
    "watery-eyes": ["Watery eyes", "constant tears"],
    "pale-skin": ["Pale skin", "looks pale", "pallor"],
    "pale-stool": ["White or very pale poop", "gray poop", "chalky poop"],
    "hard-to-wake": ["Hard to wake"],
    "rash": ["Rash"],
    "sore-throat": ["Sore throat"],
    "tummy-pain": ["Tummy ache"],
    "vomiting": ["Vomiting"],
    "green-vomit": ["Green vomit"],
    "swallowed-coin": ["Swallowed a coin"],
    "swallowed-medicine": ["Swallowed medicine"],
}
DOCUMENTS = [
    Document(id=document_id, name=name, synonyms=synonyms, context=[], is_common=False)
    for document_id, (name, *synonyms) in PHRASES_BY_ID.items()
]
INDEX = SearchIndex(DOCUMENTS, other_valid_words=["rough"])


def search_ids(text):
    return INDEX.search(text, allowed_ids=PHRASES_BY_ID.keys())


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


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [("vom", "vomiting"), ("barking co", "barking-cough"), ("throwing u", "vomiting")],
)
def test_completes_last_word(text, expected_id):
    assert search_ids(text)[0] == expected_id


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [("won’t eat", "poor-appetite"), ("without tears", "no-tears"), ("tears", "watery-eyes")],
)
def test_negation_selects_symptom(text, expected_id):
    assert search_ids(text)[0] == expected_id


def test_phrase_without_its_subject_ranks_lower():
    assert search_ids("very pale")[0] == "pale-skin"


def test_finds_each_symptom_of_a_list():
    assert set(search_ids("cough, rash and diarrhea")[:3]) == {"cough", "rash", "diarrhea"}


def test_urgent_symptom_of_a_list_comes_first():
    hit_ids = INDEX.search(
        "cough and hard to wake", allowed_ids=PHRASES_BY_ID.keys(), urgent_ids={"hard-to-wake"}
    )

    assert hit_ids[0] == "hard-to-wake"


def test_body_part_in_a_list_is_not_a_symptom():
    assert search_ids("rash on face and tummy")[0] == "rash"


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


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("100.4", "fever"),
        ("38", "fever"),
        ("38,5 °C", "fever"),
        ("fever 102.1", "fever"),
        ("fever 102.2F", "high-fever"),
        ("temp 39", "high-fever"),
        ("fever 104", "high-fever"),
        ("fever over 104", "very-high-fever"),
        ("fever 40.3", "very-high-fever"),
        ("temperature 35.8", "low-temperature"),
    ],
)
def test_temperature_selects_its_range(text, expected_id):
    assert search_ids(text)[0] == expected_id


@pytest.mark.parametrize(
    "text", ["fever for six days", "fever for a week", "day 7 of fever", "fever for 2 weeks"]
)
def test_duration_selects_its_range(text):
    assert search_ids(text)[0] == "long-fever"


@pytest.mark.parametrize("text", ["xylophone", "still drinking", "?!", "a", "🙂"])
def test_unrelated_text_has_no_hits(text):
    assert search_ids(text) == []


@settings(deadline=None)
@given(st.text(max_size=200) | st.text("0123456789., daysxnoté°", max_size=30))
def test_any_text_returns_known_ids(text):
    assert set(search_ids(text)) <= PHRASES_BY_ID.keys()
