"""Search over the YAML content, with phrases that are not synonyms themselves."""

import pytest

from conditions.lookup import find_symptoms

pytestmark = pytest.mark.django_db


def search_ids(catalog, text, age_band="1-3y"):
    return [each.id for each in find_symptoms(catalog=catalog, text=text, age_band=age_band)]


@pytest.mark.parametrize(
    "text",
    [
        "breathing is fine",
        "peeing normally",
        "acting like himself",
        "no cough",
        "no trouble breathing",
        "eye is not red",
        "did not pass out",
        "doesn’t seem to hurt",
        "keeping fluids down",
        "no other symptoms",
        "no symptoms",
        "able to bear weight",
        "goes to daycare",
        "not struggling to breathe",
        "no breathing problems",
        "no shortness of breath",
        "not lethargic",
        "soft spot is not bulging",
        "no fever anymore",
        "I don’t think she has a fever",
        "I don’t know what to do",
    ],
)
def test_reassurance_or_context_finds_no_symptom(catalog, text):
    assert search_ids(catalog, text) == []


@pytest.mark.parametrize(
    "text",
    [
        "not breathing well",
        "he can’t cough",
        "not coughing or breathing",
        "no fever just floppy",
        "no fever won’t wake up",
        "seems fine but swallowed a battery",
        "was playing happily then collapsed",
        "breathing fine, lips are blue",
        "runny nose and a stiff neck",
        "she has a fever and some purple spots on her legs that stay when I press them",
        "he is acting drunk",
        "rolled off the bed and was out cold for a few seconds",
        "I don’t think he’s breathing",
        "never seen him so floppy",
        "oh no choking",
        "he’s not breathing come quick",
        "not sure if asleep or unconscious",
        "no, he is unconscious",
        "runny nose and she looks awful",
        "can not cough",
        "won t wake up",
    ],
)
def test_red_flag_is_first_hit_among_harmless_words(catalog, text):
    assert search_ids(catalog, text)[0] in catalog.bands["1-3y"].red_flags


@pytest.mark.parametrize(
    ("text", "unrelated_id"),
    [
        ("tested positive", "missing-testicle"),
        ("using his inhaler", "sudden-cough-after-choking"),
        ("rash on her back", "constipation"),
        ("eye drops", "high-fall"),
    ],
)
def test_words_with_a_shared_stem_keep_their_meanings(catalog, text, unrelated_id):
    assert unrelated_id not in search_ids(catalog, text)[:3]


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("woke up with a limp", "limping"),
        ("found her limp", "floppy"),
        ("like a limp noodle", "floppy"),
        ("screams when I wipe her", "diaper-rash"),
        ("totally wiped out", "tiredness"),
        ("dog nipped her hand and broke the skin", "animal-bite"),
        ("says his tummy hurts", "tummy-pain"),
    ],
)
def test_neighboring_words_select_meaning(catalog, text, expected_id):
    assert search_ids(catalog, text)[0] == expected_id


def test_idiom_with_a_negation_does_not_deny_next_symptom(catalog):
    assert "vomiting" in search_ids(catalog, "not himself vomiting")


def test_slightly_raised_newborn_temperature_finds_fever(catalog):
    assert search_ids(catalog, "temp 99.6", age_band="0-3m")[0] == "fever"


def test_temperature_after_a_reassurance_finds_fever(catalog):
    assert search_ids(catalog, "happy but has a temperature")[0] == "fever"


def test_everyday_word_is_not_corrected(catalog):
    assert search_ids(catalog, "teddy") == []


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("generalized pruritic papules", "itchy-skin"),
        ("reduced skin turgor", "skin-tenting"),
        ("subcostal retractions", "chest-retractions"),
        ("facial edema", "swollen-lips"),
    ],
)
def test_clinical_wording_finds_symptom(catalog, text, expected_id):
    assert search_ids(catalog, text)[0] == expected_id


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("chucked up", "vomiting"),
        ("sipping the windex", "swallowed-chemical"),
        ("his chest is caving", "chest-retractions"),
        ("attacks of screaming", "screaming-episodes"),
    ],
)
def test_colloquial_wording_finds_symptom(catalog, text, expected_id):
    assert search_ids(catalog, text)[0] == expected_id
