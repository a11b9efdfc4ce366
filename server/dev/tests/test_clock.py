import pytest
from django.urls import Resolver404, resolve
from django.utils import timezone


def test_clock_is_set_until_it_is_restored(guest_client):
    guest_client.put("/dev/clock", {"now": "2001-02-03T12:00:00Z"})
    overridden_year = timezone.now().year
    guest_client.delete("/dev/clock")

    assert overridden_year == 2001 != timezone.now().year


def test_production_has_no_clock_endpoint():
    with pytest.raises(Resolver404):
        resolve("/dev/clock", urlconf="config.urls")
