import pytest

from conditions.tests.factories import create_symptoms


@pytest.fixture
def run_check(guest_client):
    """Return a function that creates any missing symptoms and returns their check."""

    def post_check(*symptom_ids, age_band="3-12m"):
        create_symptoms(symptom_ids)
        body = {"ageBand": age_band, "symptomIds": symptom_ids}
        response = guest_client.post("/symptom-checks", body)
        assert response.status_code == 200
        return response.json()

    return post_check
