import uuid

import pytest
from django.utils import timezone

from health_log.tests.factories import TemperatureEntryFactory


@pytest.fixture
def entry(baby):
    return TemperatureEntryFactory(baby=baby)


@pytest.fixture
def body(baby):
    """A valid request body for a new temperature."""
    return {
        "id": str(uuid.uuid4()),
        "babyId": str(baby.id),
        "observedAt": timezone.now().strftime("%Y-%m-%dT%H:%M:%SZ"),
        "note": "After a nap",
        "temperature": {"degrees": 100.4, "unit": "F", "method": "rectal"},
        "symptomCheck": None,
    }


@pytest.fixture
def list_entries(user_client, baby):
    def get_results():
        return user_client.get("/health-log-entries", {"babyId": baby.id}).json()["results"]

    return get_results
