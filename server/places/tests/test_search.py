import math

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from places.models import Place
from places.tests.factories import EmergencyRoomFactory, PharmacyFactory, PlaceFactory
from places.tests.positions import ORIGIN, calculate_latitude

POINTS = st.tuples(st.floats(-90, 90), st.floats(-180, 180))


def calculate_haversine_km(first, second):
    lat1, lng1, lat2, lng2 = map(math.radians, (*first, *second))
    haversine = (
        math.sin((lat2 - lat1) / 2) ** 2
        + math.cos(lat1) * math.cos(lat2) * math.sin((lng2 - lng1) / 2) ** 2
    )
    return 2 * 6371.0088 * math.asin(min(math.sqrt(haversine), 1))


def search_places(client, **parameters):
    return client.get("/places", {**ORIGIN, **parameters}).json()


def list_names(page):
    return [place["name"] for place in page["results"]]


@settings(
    max_examples=50, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(origin=POINTS, points=st.lists(POINTS, min_size=1, max_size=20))
@example(origin=(52, 179.99), points=[(52, 179), (52, -179.99)])
def test_distances_agree_with_haversine(guest_client, origin, points):
    Place.objects.all().delete()
    Place.objects.bulk_create(PlaceFactory.build(lat=lat, lng=lng) for lat, lng in points)

    page = search_places(guest_client, lat=origin[0], lng=origin[1], radiusKm=25_600)

    expected_distances = sorted(calculate_haversine_km(origin, point) for point in points)
    distances = [place["distanceKm"] for place in page["results"]]
    assert distances == pytest.approx(expected_distances, abs=0.002)


def test_default_radius_is_25_km(guest_client):
    PlaceFactory(name="Inside", lat=calculate_latitude(24.99))
    PlaceFactory(name="Outside", lat=calculate_latitude(25.01))

    assert list_names(search_places(guest_client)) == ["Inside"]


def test_wider_radius_finds_the_nearest_excluded_place(guest_client):
    PlaceFactory(name="Distant", lat=calculate_latitude(330))

    wider_radius_km = search_places(guest_client)["widerRadiusKm"]

    assert wider_radius_km == 400
    assert list_names(search_places(guest_client, radiusKm=wider_radius_km)) == ["Distant"]


def test_wider_radius_is_null_when_no_place_is_excluded(guest_client):
    PlaceFactory()

    assert search_places(guest_client)["widerRadiusKm"] is None


def test_pages_list_places_at_one_position_exactly_once(guest_client):
    places = Place.objects.bulk_create(PlaceFactory.build_batch(60))

    pages = [search_places(guest_client, page=number) for number in (1, 2, 3)]

    names = [name for page in pages for name in list_names(page)]
    assert sorted(names) == sorted(place.name for place in places)


def test_full_page_has_no_next_when_the_rest_is_outside_the_radius(guest_client):
    Place.objects.bulk_create(PlaceFactory.build_batch(25))
    PlaceFactory(lat=calculate_latitude(30))

    assert search_places(guest_client)["next"] is None


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({}, {"Clinic", "Allergist", "Hospital", "Pharmacy"}),
        ({"kind": "", "specialty": ""}, {"Clinic", "Allergist", "Hospital", "Pharmacy"}),
        ({"kind": "pharmacy"}, {"Pharmacy"}),
        ({"kind": "doctor", "specialty": "urgent_care"}, {"Clinic"}),
        ({"kind": "hospital", "specialty": "urgent_care"}, set()),
    ],
)
def test_filters_select_places(guest_client, filters, expected_names):
    PlaceFactory(name="Clinic", specialties=["pediatrician", "urgent_care"])
    PlaceFactory(name="Allergist", specialties=["pediatric_allergy"])
    EmergencyRoomFactory(name="Hospital")
    PharmacyFactory(name="Pharmacy")

    assert set(list_names(search_places(guest_client, **filters))) == expected_names


@pytest.mark.usefixtures("gazetteer")
def test_typed_location_replaces_coordinates(guest_client):
    PlaceFactory(name="Downtown")

    assert list_names(guest_client.get("/places", {"q": "austin tx"}).json()) == ["Downtown"]


@pytest.mark.usefixtures("gazetteer")
def test_ambiguous_location_returns_choices_instead_of_places(guest_client):
    PlaceFactory()

    page = guest_client.get("/places", {"q": "Texas"}).json()

    assert page["results"] == []
    assert "Austin, TX" in [choice["label"] for choice in page["choices"]]


@pytest.mark.parametrize(
    ("query", "expected_message"),
    [
        ("lat=91&lng=0", "Latitude: Must be a number from -90 to 90."),
        ("lat=NaN&lng=0", "Latitude: Must be a number from -90 to 90."),
        ("lat=0&lng=inf", "Longitude: Must be a number from -180 to 180."),
        ("lat=30", "A position needs both latitude (lat) and longitude (lng)."),
        ("lng=30", "A position needs both latitude (lat) and longitude (lng)."),
        ("lat=0&lng=0&kind=vet", 'Kind: "vet" is not a valid choice.'),
        ("lat=0&lng=0&specialty=vet", 'Specialty: "vet" is not a valid choice.'),
        ("", "Search by either a zip code or city (q) or a position (lat and lng)."),
        ("q=1234", "A zip code must be exactly 5 digits."),
    ],
)
def test_invalid_query_gets_400_that_names_the_cause(guest_client, query, expected_message):
    response = guest_client.get(f"/places?{query}")

    assert (response.status_code, response.json()["message"]) == (400, expected_message)


def test_search_runs_one_query(guest_client, django_assert_num_queries):
    PlaceFactory.create_batch(3, hours="24/7")

    with django_assert_num_queries(1):
        search_places(guest_client)
