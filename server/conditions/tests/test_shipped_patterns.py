"""The emergency patterns of the lexicon, searched together with the YAML content."""

from itertools import product

import pytest

from conditions.lookup import find_symptoms
from conditions.search.patterns import TOPICS

pytestmark = pytest.mark.django_db

INGESTION_TEMPLATES = [
    "chugged half a bottle of {}",
    "got into the {}",
    "found him chewing on {}",
    "had {} in her mouth",
    "may have eaten grandma’s {}",
]
IDS_BY_SUBSTANCE = {
    "childrens benadryl": "swallowed-medicine",
    "benedryl": "swallowed-medicine",
    "amlodipine": "swallowed-medicine",
    "Poly-Vi-Sol": "swallowed-medicine",
    "fabric softener": "swallowed-chemical",
}


def find_first_id(catalog, text):
    hits = find_symptoms(catalog=catalog, text=text, age_band="1-3y")
    return hits[0].id if hits else None


def test_every_pattern_names_a_red_flag_of_every_band(catalog):
    pattern_ids = {symptom_id for topic in TOPICS for symptom_id in topic.patterns_by_id}

    assert all(pattern_ids <= band.red_flags.keys() for band in catalog.bands.values())


@pytest.mark.parametrize(
    ("template", "substance"), list(product(INGESTION_TEMPLATES, IDS_BY_SUBSTANCE))
)
def test_ingestion_finds_poisoning(catalog, template, substance):
    assert find_first_id(catalog, template.format(substance)) == IDS_BY_SUBSTANCE[substance]


@pytest.mark.parametrize(
    "text",
    [
        "gave 10ml instead of 1ml",
        "gave 100mg instead of 10mg",
        "was supposed to give 1.25 but gave 5ml",
        "gave her 3 times the right amount of tylenol",
        "gave motrin twice",
        "gave tylenol 3 times in an hour",
        "gave 3 tylenol",
        "we both gave him ibuprofen",
        "gave him xanax",
        "she had a go at the calpol",
    ],
)
def test_dosing_error_finds_overdose(catalog, text):
    assert find_first_id(catalog, text) == "swallowed-medicine"


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("hot tea spilled on her face and its blistering", "serious-burn"),
        ("grabbed the curling iron and palm is blistered", "serious-burn"),
        ("drank half a bottle of kaboom", "swallowed-chemical"),
        ("ate red berries off a bush", "swallowed-plant"),
        ("bumped head earlier now throwing up", "vomiting-after-head-injury"),
        ("covered in welts and being sick", "severe-allergic-reaction"),
        ("a dog bit her on the lip", "serious-bite"),
        ("gagging and no sound coming out", "choking"),
        ("shaking and wont respond", "seizure"),
        ("forgot her in the van", "heatstroke-signs"),
        ("generator was running in the garage", "smoke-exposure"),
    ],
)
def test_described_emergency_finds_its_red_flag(catalog, text, expected_id):
    assert find_first_id(catalog, text) == expected_id


@pytest.mark.parametrize(
    ("sign", "expected_id"),
    [
        ("wont wake up", "hard-to-wake"),
        ("stopped breathing", "breathing-pauses"),
        ("is convulsing", "seizure"),
    ],
)
def test_life_threatening_sign_outranks_poisoning(catalog, sign, expected_id):
    assert find_first_id(catalog, f"chugged benadryl and {sign}") == expected_id


@pytest.mark.parametrize(
    "text",
    [
        "gave Tylenol",
        "gave 2.5 ml tylenol for teething",
        "drank half a bottle of milk",
        "threw up after her amoxicillin",
        "ate dinner then i gave motrin",
        "drank 60ml instead of 120ml",
        "rug burn on chin",
        "spilled iced coffee on her",
        "fell over, no vomiting or passing out",
        "hives but no vomiting or wheezing",
        "dog bit her hand",
        "never had a seizure",
    ],
)
def test_harmless_report_does_not_lead_with_a_red_flag(catalog, text):
    assert find_first_id(catalog, text) not in catalog.bands["1-3y"].red_flags


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        ("he’s never been floppy like this", "floppy"),
        ("hasnt been limp like that", "floppy"),
        ("never had a seizure before", "seizure"),
    ],
)
def test_emphatic_negation_asserts_the_symptom(catalog, text, expected_id):
    assert find_first_id(catalog, text) == expected_id


@pytest.mark.parametrize("text", ["white of eye is not red", "whites of her eyes aren’t yellow"])
def test_normal_white_of_the_eye_finds_no_symptom(catalog, text):
    assert find_first_id(catalog, text) is None


@pytest.mark.parametrize("text", ["d and v for three days", "D&V"])
def test_gastroenteritis_shorthand_is_expanded(catalog, text):
    assert find_first_id(catalog, text) in {"diarrhea", "vomiting"}


@pytest.mark.parametrize(
    "text",
    [
        "had peanut butter and now her lips are swelling up",
        "face started to swell right after scrambled egg",
        "tried shrimp, swollen lips",
    ],
)
def test_facial_swelling_with_a_food_finds_a_severe_reaction(catalog, text):
    assert find_first_id(catalog, text) == "severe-allergic-reaction"


@pytest.mark.parametrize(
    "text",
    [
        "one ball is swollen and purple and he screams when i touch it",
        "his scrotum has gone blue",
        "his sack looks purple and swollen",
    ],
)
def test_a_discolored_testicle_is_not_taken_for_blue_lips(catalog, text):
    assert find_first_id(catalog, text) == "painful-testicle"
