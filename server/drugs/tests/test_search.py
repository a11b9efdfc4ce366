import pytest

from drugs.tests.factories import DrugFactory, create_combination

COLD_PRODUCT = "acetaminophen / dextromethorphan"
AUGMENTIN = "amoxicillin / clavulanate"


@pytest.fixture(autouse=True)
def acetaminophen(db):
    drug = DrugFactory(
        name="acetaminophen",
        category="Pain and fever",
        brand_names=["Tylenol", "Infants’ Tylenol"],
        synonyms=["paracetamol"],
    )
    create_combination(
        drug, DrugFactory(name="dextromethorphan"), brand_names=["Children’s Tylenol Cold + Cough"]
    )
    return drug


@pytest.fixture(autouse=True)
def other_drugs(db):
    create_combination(
        DrugFactory(name="amoxicillin"), DrugFactory(name="clavulanate"), brand_names=["Augmentin"]
    )
    DrugFactory(name="cetirizine", category="Allergy", brand_names=["Zyrtec"])
    DrugFactory(name="simethicone", synonyms=["gas drops"])
    DrugFactory(name="ferrous sulfate", brand_names=["Fer-In-Sol"])
    DrugFactory(name="polyethylene glycol 3350", brand_names=["MiraLAX"])
    for name in ["azithromycin", "hydroxyzine", "hydralazine", "losartan", "potassium chloride"]:
        DrugFactory(name=name)


def search_rows(client, query):
    return client.get("/drugs", {"q": query}).json()["results"]


def search_names(client, query):
    return [row["name"] for row in search_rows(client, query)]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Infants' TYLENOL Pain + Fever Dye-Free Cherry 160 mg/5 mL", "acetaminophen"),
        ("children's tylenol", "acetaminophen"),
        ("Tylenol (acetaminophen) for my 3 month old", "acetaminophen"),
        ("  PARACÉTAMOL ", "acetaminophen"),
        ("tylenol cold", COLD_PRODUCT),
        ("AMOX/CLAV 600-42.9", AUGMENTIN),
        ("clavulanate pot-amoxicillin", AUGMENTIN),
        ("amoxicillin400mg", "amoxicillin"),
        ("amox", "amoxicillin"),
        ("CETIRIZINE HCL 1MG/ML SYRUP", "cetirizine"),
        ("losartan potassium", "losartan"),
        ("POTASSIUM CL 10% SOLN", "potassium chloride"),
        ("up&up infants' gas relief drops", "simethicone"),
        ("mira lax", "polyethylene glycol 3350"),
        ("ferinsol", "ferrous sulfate"),
        ("allergy", "cetirizine"),
    ],
)
def test_label_text_matches_exactly(guest_client, query, expected_name):
    first_row = search_rows(guest_client, query)[0]

    assert (first_row["name"], first_row["isSuggestion"]) == (expected_name, False)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("amoxacilin", "amoxicillin"),
        ("amoxac", "amoxicillin"),
        ("asetaminofen", "acetaminophen"),
        ("ytlenol", "acetaminophen"),
        ("tylonal cold", COLD_PRODUCT),
        ("zertec", "cetirizine"),
        ("zithromicin", "azithromycin"),
        ("ogmentin", AUGMENTIN),
    ],
)
def test_misspelling_is_a_suggestion(guest_client, query, expected_name):
    first_row = search_rows(guest_client, query)[0]

    assert (first_row["name"], first_row["isSuggestion"]) == (expected_name, True)


@pytest.mark.parametrize("query", ["Tylenol Sinus", "Zyrtec-D 12 hour", "potassium citrate"])
def test_unknown_variant_of_a_product_gets_only_suggestions(guest_client, query):
    assert {row["isSuggestion"] for row in search_rows(guest_client, query)} == {True}


def test_row_has_the_name_that_matched(guest_client):
    assert search_rows(guest_client, "baby tylenol")[0]["matchedName"] == "Infants’ Tylenol"


def test_known_name_does_not_list_a_similar_drug(guest_client):
    assert search_names(guest_client, "hydroxyzine") == ["hydroxyzine"]


def test_written_drug_precedes_an_imported_drug_that_matches_equally(guest_client):
    DrugFactory(name="amoxapine", note="")

    assert search_names(guest_client, "amox")[0] == "amoxicillin"


def test_exact_imported_name_precedes_a_longer_written_name(guest_client):
    DrugFactory(name="hydroxy", note="")

    assert search_names(guest_client, "hydroxy") == ["hydroxy", "hydroxyzine"]


@pytest.mark.parametrize("query", ["zzzz drops", "160 mg", "%_\\", "泰诺", "e" * 200])
def test_text_without_a_drug_name_finds_nothing(guest_client, query):
    assert search_rows(guest_client, query) == []


def test_label_words_are_not_joined_into_a_brand(guest_client):
    DrugFactory(name="sodium fluoride", brand_names=["Allday"])
    DrugFactory(name="loratadine", synonyms=["all day allergy"])

    assert search_names(guest_client, "all day allergy")[0] == "loratadine"


def test_changed_drug_is_found_by_its_new_brand(guest_client, acetaminophen):
    search_rows(guest_client, "calpol")
    acetaminophen.brand_names = ["Calpol"]
    acetaminophen.save()

    assert search_names(guest_client, "calpol") == ["acetaminophen"]


def test_deleted_drug_is_not_found(guest_client, acetaminophen):
    search_rows(guest_client, "paracetamol")
    acetaminophen.delete()

    assert search_rows(guest_client, "paracetamol") == []


def test_search_costs_one_query(guest_client, django_assert_num_queries):
    search_rows(guest_client, "tylenol")

    with django_assert_num_queries(1):
        search_rows(guest_client, "amoxacilin")
