import pytest
from django.core.management import call_command
from django.db import transaction

from conditions.catalog import Catalog
from conditions.tests.factories import create_symptoms


@pytest.fixture(scope="package")
def catalog(django_db_setup, django_db_blocker):
    """Return the catalog of the YAML content, and leave the database empty."""
    with django_db_blocker.unblock(), transaction.atomic():
        call_command("load_content")
        loaded_catalog = Catalog()
        transaction.set_rollback(True)
    return loaded_catalog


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
