"""Nearest-neighbor search. Each filter here matches a partial index on Place."""

from typing import Any

from django.db.models import OuterRef, QuerySet

from places.choices import PlaceKind
from places.geometry import Coordinates, build_chord_length_expression, convert_chord_length_to_km
from places.models import IS_EMERGENCY_ROOM, Place

DEFAULT_RADIUS_KM = 25
# The first doubling of the default radius that covers the globe.
MAX_RADIUS_KM = DEFAULT_RADIUS_KM * 2**10
EMERGENCY_ROOM_COUNT = 5


def filter_places(*, kind: str | None, specialty: str | None) -> QuerySet[Place]:
    if not specialty:
        return Place.objects.filter(kind=kind) if kind else Place.objects.all()
    if kind and kind != PlaceKind.DOCTOR:
        return Place.objects.none()
    return Place.objects.filter(specialties__contains=[specialty])


def filter_branches(*, chain_key: OuterRef) -> QuerySet[Place]:
    return Place.objects.exclude(chain="").filter(chain_key=chain_key)


def order_by_distance(places: QuerySet[Place], *, origin: Coordinates) -> QuerySet[Place]:
    """Return `places` nearest first, annotated for get_distance_km."""
    return (
        places.defer("position", "edited_fields")
        .annotate(chord_length=build_chord_length_expression(origin))
        .order_by("chord_length")
    )


def get_distance_km(annotated_place: Any) -> float:
    return convert_chord_length_to_km(annotated_place.chord_length)


def calculate_covering_radius_km(distance_km: float) -> int:
    """Return the first doubling of the default radius that reaches `distance_km`."""
    radius_km = DEFAULT_RADIUS_KM
    while radius_km < distance_km:
        radius_km *= 2
    return radius_km


class RadiusSearch:
    """The places within a radius, nearest first, for a paginator to slice.

    The radius is applied to the fetched slice. As a WHERE clause it would make a search with few
    results read the whole index, and the first place outside it shows how far to widen the search.
    """

    def __init__(self, places: QuerySet[Place], *, origin: Coordinates, radius_km: int) -> None:
        self.places = order_by_distance(places, origin=origin)
        self.radius_km = radius_km
        self.wider_radius_km: int | None = None

    def __getitem__(self, rows: slice) -> list[Place]:
        places = list(self.places[rows])
        for index, place in enumerate(places):
            if get_distance_km(place) > self.radius_km:
                self.wider_radius_km = calculate_covering_radius_km(get_distance_km(place))
                return places[:index]
        return places


def list_nearest_emergency_rooms(*, origin: Coordinates) -> list[Place]:
    emergency_rooms = order_by_distance(Place.objects.filter(IS_EMERGENCY_ROOM), origin=origin)
    return list(emergency_rooms[:EMERGENCY_ROOM_COUNT])
