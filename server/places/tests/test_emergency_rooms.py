import pytest

from places.tests.factories import EmergencyRoomFactory
from places.tests.positions import ORIGIN, calculate_latitude


def list_names(client):
    return [hospital["name"] for hospital in client.get("/emergency-rooms", ORIGIN).json()]


def test_lists_nearest_first_without_a_radius(guest_client):
    EmergencyRoomFactory(name="Far", lat=calculate_latitude(900))
    EmergencyRoomFactory(name="Near", lat=calculate_latitude(60))

    assert list_names(guest_client) == ["Near", "Far"]


@pytest.mark.parametrize(
    "hospital_type", ["acute_care", "critical_access", "rural_emergency", "childrens"]
)
def test_lists_hospital_type_that_takes_babies(guest_client, hospital_type):
    hospital = EmergencyRoomFactory(hospital_type=hospital_type)

    assert list_names(guest_client) == [hospital.name]


@pytest.mark.parametrize("fields", [{"hospital_type": "other"}, {"has_emergency_services": False}])
def test_omits_hospital_without_emergency_room_for_babies(guest_client, fields):
    EmergencyRoomFactory(**fields)

    assert list_names(guest_client) == []


def test_lists_at_most_five_hospitals(guest_client):
    EmergencyRoomFactory.create_batch(6)

    assert len(list_names(guest_client)) == 5


def test_list_costs_one_query(guest_client, django_assert_num_queries):
    EmergencyRoomFactory.create_batch(3)

    with django_assert_num_queries(1):
        list_names(guest_client)
