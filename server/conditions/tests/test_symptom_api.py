import pytest

from conditions.tests.factories import RedFlagFactory, SymptomFactory, create_condition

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


def test_expired_token_does_not_block_symptom_list(guest_client):
    response = guest_client.get("/symptoms", headers={"Authorization": "Bearer expired"})

    assert response.status_code == 200
