import pytest
from django.db import connection

from places.geometry import Coordinates
from places.models import IS_EMERGENCY_ROOM, Place
from places.search import filter_places, order_by_distance
from places.tests.factories import PlaceFactory


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("places", "expected_index"),
    [
        (filter_places(kind=None, specialty=None), "nearest_place"),
        (filter_places(kind="pharmacy", specialty=None), "nearest_pharmacy"),
        (filter_places(kind="doctor", specialty="pediatric_urology"), "nearest_urology"),
        (Place.objects.filter(IS_EMERGENCY_ROOM), "nearest_emergency_room"),
    ],
)
def test_filter_matches_its_nearest_neighbor_index(places, expected_index):
    Place.objects.bulk_create(PlaceFactory.build_batch(300))
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE places_place")
        # The planner would otherwise sort so small a table.
        cursor.execute("SET LOCAL enable_sort = off")

    plan = order_by_distance(places, origin=Coordinates(30, -97))[:25].explain()

    assert f"Index Scan using {expected_index} " in plan
