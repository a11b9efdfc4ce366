"""Copies the data of the `zipcodes` package into the ZipCode and City tables.

The package holds over 100 MB once it is read, so server processes query the tables instead.
"""

import math
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from statistics import median
from typing import Any

import zipcodes
from django.db import transaction

from core.bulk_loading import replace_rows
from places.city_names import build_search_key
from places.states import STATE_NAMES

Record = dict[str, Any]


def read_records() -> list[Record]:
    """Return the zip codes that have a position in the US, which military ones lack."""
    return [
        record
        for record in zipcodes.filter_by(country="US")
        if record["state"] in STATE_NAMES and record["timezone"] and float(record["lat"]) != 0
    ]


def get_point(record: Record) -> tuple[float, float]:
    return float(record["lat"]), float(record["long"])


def find_center(records: list[Record]) -> tuple[float, float]:
    """Return the zip code center nearest to the median, which itself could be in a lake."""
    points = [get_point(record) for record in records]
    if len(points) == 1:
        return points[0]
    median_point = [median(axis) for axis in zip(*points, strict=True)]
    return min(points, key=lambda point: math.dist(point, median_point))


def build_zip_code_rows(records: list[Record]) -> Iterator[tuple]:
    for record in records:
        code, city, state = record["zip_code"], record["city"], record["state"]
        yield code, city, state, *get_point(record), record["timezone"]


def build_city_rows(records: list[Record]) -> Iterator[tuple]:
    """Yield a row for each postal city name, and for each other name such as "Manhattan"."""
    named_records = defaultdict(list)
    get_search_key = cache(build_search_key)
    for record in records:
        for name in (record["city"], *record["acceptable_cities"], *record["unacceptable_cities"]):
            if search_key := get_search_key(name):
                named_records[search_key, record["state"]].append((name, record))
    for (search_key, state), pairs in named_records.items():
        postal_pairs = [(name, record) for name, record in pairs if name == record["city"]]
        names, city_records = zip(*(postal_pairs or pairs), strict=True)
        center = find_center(list(city_records))
        yield search_key, names[0], state, *center, len(city_records), bool(postal_pairs)


@transaction.atomic
def load_gazetteer() -> None:
    records = read_records()
    replace_rows(
        table="places_zipcode",
        columns="code, city, state, lat, lng, time_zone",
        rows=build_zip_code_rows(records),
    )
    replace_rows(
        table="places_city",
        columns="search_key, name, state, lat, lng, zip_count, is_postal_name",
        rows=build_city_rows(records),
    )
