import pytest

from conditions.tests.factories import SymptomFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("condition_id", ["unknown", "a%00b"])
def test_unknown_condition_is_not_found(guest_client, condition_id):
    assert guest_client.get(f"/conditions/{condition_id}").status_code == 404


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
