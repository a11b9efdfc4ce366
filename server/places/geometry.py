"""Positions as unit vectors in PostgreSQL's `cube` type.

The straight line (chord) between two unit vectors grows with their great-circle distance, so a
GiST index on the vector returns rows nearest first, across the antimeridian too.
"""

import math
from typing import Any, NamedTuple

from django.db import models
from django.db.models import F, Func, Value
from django.db.models.functions import Cos, Radians, Sin

EARTH_RADIUS_KM = 6371.0088
# Scales a 32-bit hash to at most 2.4 cm.
DEGREES_PER_HASH_UNIT = 1e-16


class Coordinates(NamedTuple):
    lat: float
    lng: float


class CubeField(models.Field):
    def db_type(self, connection: Any) -> str:
        return "cube"


def calculate_unit_vector(point: Coordinates) -> tuple[float, float, float]:
    lat, lng = math.radians(point.lat), math.radians(point.lng)
    x, y, z = math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)
    # PostgreSQL refuses a number that underflows.
    return round(x, 15), round(y, 15), round(z, 15)


def build_position_expression() -> Func:
    """Return the SQL expression for the unit vector of a Place row.

    Hundreds of places can share the center of a zip code, and a second ORDER BY column would
    disable the index. An offset derived from place_id gives them a stable order across pages.
    """
    id_hash = Func("place_id", function="hashtext", output_field=models.FloatField())
    lat = Radians(F("lat") + id_hash * DEGREES_PER_HASH_UNIT)
    lng = Radians(F("lng") + id_hash * DEGREES_PER_HASH_UNIT)
    return Func(
        Cos(lat) * Cos(lng), Cos(lat) * Sin(lng), Sin(lat), template="cube(ARRAY[%(expressions)s])"
    )


def build_chord_length_expression(origin: Coordinates) -> Func:
    """Return the indexable SQL expression for the chord from `origin` to a Place row."""
    return Func(
        "position",
        Value(str(calculate_unit_vector(origin))),
        arg_joiner=" <-> ",
        template="(%(expressions)s::cube)",
        output_field=models.FloatField(),
    )


def convert_chord_length_to_km(chord_length: float) -> float:
    return 2 * EARTH_RADIUS_KM * math.asin(min(chord_length / 2, 1))


def calculate_chord_length(first: Coordinates, second: Coordinates) -> float:
    return math.dist(calculate_unit_vector(first), calculate_unit_vector(second))


def calculate_distance_km(first: Coordinates, second: Coordinates) -> float:
    return convert_chord_length_to_km(calculate_chord_length(first, second))
