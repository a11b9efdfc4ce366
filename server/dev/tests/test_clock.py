import pytest
from django.urls import Resolver404, resolve
from django.utils import timezone


@pytest.fixture
def override_clock(guest_client):
    guest_client.put("/dev/clock", {"now": "2001-02-03T12:00:00Z"})
    yield
    guest_client.delete("/dev/clock")


@pytest.mark.usefixtures("override_clock")
def test_put_sets_the_clock():
    assert timezone.now().year == 2001


@pytest.mark.usefixtures("override_clock")
def test_delete_restores_the_system_clock(guest_client):
    guest_client.delete("/dev/clock")

    assert timezone.now().year > 2001


def test_production_has_no_clock_endpoint():
    with pytest.raises(Resolver404):
        resolve("/dev/clock", urlconf="config.urls")
