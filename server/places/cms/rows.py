"""The conversion of a row to a place that both CMS files share."""

from contextlib import suppress
from typing import Any

from django.db import models

from core.spreadsheets.columns import CONTROL_CHARACTER
from places.cms.capitalization import fix_capitalization
from places.cms.reading import Record
from places.contact_details import parse_phone_number, parse_zip_code
from places.models import Place
from places.states import find_state

MAX_LENGTHS = {
    field.name: field.max_length
    for field in Place._meta.fields
    if isinstance(field, models.CharField) and field.max_length
}


class ExcludedRowError(Exception):
    """The provider does not belong in the directory. A stored place for it is removed."""


class InvalidRowError(Exception):
    """The row cannot be read. A stored place for it is kept."""


class UnidentifiedRowError(InvalidRowError):
    """The row's identifier cannot be read, so the row may belong to any stored place."""


def build_place_from_record(record: Record, **fields: Any) -> Place:
    """Return a place with `fields` and the record's city, state, zip and phone."""
    place = Place(
        city=fix_capitalization(record["city"]), state=find_state(record["state"]) or "", **fields
    )
    if not place.name or not place.street:
        raise InvalidRowError("no name or street address")
    for field_name in ("name", "street", "city"):
        text = getattr(place, field_name)
        if len(text) > MAX_LENGTHS[field_name] or CONTROL_CHARACTER.search(text):
            raise InvalidRowError(f"invalid {field_name}")
    try:
        place.zip_code = parse_zip_code(record["zip"])
    except ValueError:
        raise InvalidRowError("invalid zip code") from None
    # A provider without a usable phone number is still listed.
    with suppress(ValueError):
        place.phone = parse_phone_number(record["phone"])
    return place
