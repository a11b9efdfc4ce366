import pytest
import time_machine

from places.tests.factories import PlaceFactory


def fetch_place(client, **fields):
    return client.get(f"/places/{PlaceFactory(**fields).place_id}").json()


def test_address_joins_its_parts(guest_client):
    assert fetch_place(guest_client)["address"] == "100 Main St, Austin, TX 78701"


@pytest.mark.parametrize("field_name", ["phone", "rating", "hours", "isOpen"])
def test_unknown_value_is_null(guest_client, field_name):
    assert fetch_place(guest_client)[field_name] is None


def test_hours_are_opening_periods(guest_client):
    place = fetch_place(guest_client, hours="Sat 9am-1:30pm")

    assert place["hours"] == [{"weekday": 5, "opens": "09:00", "closes": "13:30"}]


@pytest.mark.parametrize(
    ("time_zone", "expected_is_open"), [("America/New_York", True), ("America/Los_Angeles", False)]
)
@time_machine.travel("2027-01-11T14:00:00Z")
def test_open_status_uses_the_time_zone_of_the_place(guest_client, time_zone, expected_is_open):
    place = fetch_place(guest_client, hours="Mon 8am-5pm", time_zone=time_zone)

    assert place["isOpen"] is expected_is_open


@pytest.mark.parametrize("place_id", ["missing", "%00"])
def test_unknown_place_is_404(guest_client, place_id):
    assert guest_client.get(f"/places/{place_id}").status_code == 404
