import pytest

from conditions.models import CareOverride
from conditions.tests.factories import RedFlagFactory, SymptomFactory, create_condition
from drugs.tests.factories import DrugFactory

pytestmark = pytest.mark.django_db


def test_symptom_list_has_only_requested_age_band(guest_client):
    SymptomFactory(id="limping", age_bands=["1-3y"])
    SymptomFactory(id="cough")

    rows = guest_client.get("/symptoms?ageBand=0-3m").json()

    assert [row["id"] for row in rows] == ["cough"]


def test_symptom_search_has_only_requested_age_band(guest_client):
    SymptomFactory(id="limping", age_bands=["1-3y"])

    assert guest_client.get("/symptoms?ageBand=0-3m&q=limping").json() == []


@pytest.mark.parametrize(("age_band", "is_red_flag"), [("0-3m", True), ("1-3y", False)])
def test_red_flag_is_for_requested_age_band(guest_client, age_band, is_red_flag):
    RedFlagFactory(age_band="0-3m")

    [row] = guest_client.get("/symptoms", {"ageBand": age_band}).json()

    assert row["redFlag"] is is_red_flag


def test_symptom_is_found_by_its_condition(guest_client):
    create_condition("croup", characteristic=["barking-cough"])

    assert guest_client.get("/symptoms?q=croup").json()[0]["id"] == "barking-cough"


def test_unchanged_symptom_list_is_not_sent_again(guest_client):
    etag = guest_client.get("/symptoms").headers["ETag"]

    assert guest_client.get("/symptoms", headers={"If-None-Match": etag}).status_code == 304


def test_conditions_are_listed_by_title(guest_client):
    create_condition("thrush")
    create_condition("croup")

    page = guest_client.get("/conditions").json()

    assert ([row["id"] for row in page["results"]], page["next"]) == (["croup", "thrush"], None)


@pytest.mark.parametrize("text", ["croop", "laryngotracheitis", "J05.0", "barking"])
def test_condition_search_finds_title_synonym_code_and_symptom(guest_client, text):
    create_condition("thrush")
    create_condition(
        "croup", characteristic=["barking"], synonyms=["laryngotracheitis"], icd_code="J05.0"
    )

    page = guest_client.get("/conditions", {"q": text}).json()

    assert [row["id"] for row in page["results"]] == ["croup"]


def test_condition_detail_lists_all_symptom_ids(guest_client):
    create_condition("croup", characteristic=["barking"], general=["fever"])

    assert guest_client.get("/conditions/croup").json()["symptomIds"] == ["barking", "fever"]


def test_condition_detail_marks_symptom_that_is_always_a_red_flag(guest_client):
    RedFlagFactory(symptom__id="stridor", symptom__age_bands=["1-3y"], age_band="1-3y")
    RedFlagFactory(symptom__id="fever", age_band="0-3m")
    create_condition("croup", general=["fever", "stridor"])

    symptoms = guest_client.get("/conditions/croup").json()["generalSymptoms"]

    assert [symptom["id"] for symptom in symptoms if symptom["isDangerSign"]] == ["stridor"]


def test_condition_detail_lists_related_drugs(guest_client):
    create_condition("croup").related_drugs.add(DrugFactory(rxcui="3264", name="dexamethasone"))

    [drug] = guest_client.get("/conditions/croup").json()["relatedDrugs"]

    assert (drug["rxcui"], drug["name"]) == ("3264", "dexamethasone")


def test_condition_detail_has_care_level_of_each_age_band(guest_client):
    condition = create_condition("flu", age_bands=["1-3y", "0-3m"])
    CareOverride.objects.create(condition=condition, age_band="0-3m", care_level="emergency")

    assert guest_client.get("/conditions/flu").json()["careByAgeBand"] == [
        {"ageBand": "0-3m", "careLevel": "emergency", "urgency": None},
        {"ageBand": "1-3y", "careLevel": "self_care", "urgency": None},
    ]


@pytest.mark.parametrize("condition_id", ["unknown", "a%00b"])
def test_unknown_condition_is_not_found(guest_client, condition_id):
    assert guest_client.get(f"/conditions/{condition_id}").status_code == 404


def test_expired_token_does_not_block_symptom_list(guest_client):
    response = guest_client.get("/symptoms", headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"symptomIds": []}, "at least one symptom"),
        ({"symptomIds": list("abcdefghi")}, "no more than 8"),
        ({"symptomIds": ["made-up"]}, "made-up"),
        ({"symptomIds": ["a\0b"]}, "Null characters"),
        ({"symptomIds": "limping"}, "Expected a list"),
        ({"ageBand": "4-5y"}, "age band"),
        ({"ageBand": "0-3m"}, "doesn’t apply at 0–3 months"),
    ],
)
def test_invalid_check_names_cause(guest_client, fields, expected_cause):
    SymptomFactory(id="limping", age_bands=["1-3y"])
    body = {"ageBand": "1-3y", "symptomIds": ["limping"]} | fields

    response = guest_client.post("/symptom-checks", body)

    assert response.status_code == 400
    assert expected_cause in response.json()["message"]


def test_malformed_json_names_cause(guest_client):
    response = guest_client.post("/symptom-checks", "{", content_type="application/json")

    assert response.status_code == 400
    assert "JSON" in response.json()["message"]


@pytest.mark.parametrize(
    ("path", "query", "expected_cause"),
    [
        ("/symptoms", {"q": "a" * 10_000}, "200 characters"),
        ("/symptoms", {"q": "a\0b"}, "Null characters"),
        ("/symptoms", {"ageBand": "4-5y"}, "age band"),
        ("/conditions", {"q": "a" * 10_000}, "200 characters"),
    ],
)
def test_invalid_query_names_cause(guest_client, path, query, expected_cause):
    response = guest_client.get(path, query)

    assert response.status_code == 400
    assert expected_cause in response.json()["message"]
