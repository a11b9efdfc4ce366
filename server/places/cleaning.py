"""The rules for a place that an editor enters, in the admin form or in a spreadsheet."""

from typing import TYPE_CHECKING

from django.core.exceptions import ValidationError

from places.chains import normalize_chain
from places.choices import PlaceKind
from places.contact_details import parse_phone_number, parse_state
from places.geometry import Coordinates, calculate_distance_km
from places.hours import clean_hours

if TYPE_CHECKING:
    from places.models import Place, ZipCode

# Some zip codes in Alaska are this large. A swapped or unsigned coordinate is much farther away.
MAX_DISTANCE_FROM_ZIP_CODE_KM = 200

PARSERS_BY_FIELD = {
    "state": parse_state,
    "phone": parse_phone_number,
    "hours": clean_hours,
    "chain": normalize_chain,
}
KINDS_BY_FIELD = {
    "specialties": PlaceKind.DOCTOR,
    "chain": PlaceKind.PHARMACY,
    "hospital_type": PlaceKind.HOSPITAL,
    "has_emergency_services": PlaceKind.HOSPITAL,
}

FieldErrors = dict[str, str]


def normalize_text_fields(place: "Place") -> FieldErrors:
    errors = {}
    for field_name, parse in PARSERS_BY_FIELD.items():
        if text := getattr(place, field_name):
            try:
                setattr(place, field_name, parse(text))
            except ValueError as error:
                errors[field_name] = str(error)
    return errors


def find_kind_errors(place: "Place") -> FieldErrors:
    errors = {
        field_name: f"Only a {kind} has this value."
        for field_name, kind in KINDS_BY_FIELD.items()
        if getattr(place, field_name) and place.kind != kind
    }
    if place.has_emergency_services and not place.hospital_type:
        errors["hospital_type"] = "Enter the type, which decides whether Nearest ER lists it."
    return errors


def find_location_errors(place: "Place", zip_code: "ZipCode") -> FieldErrors:
    if place.lat is None and place.lng is None:
        return {}
    if place.lat is None or place.lng is None:
        return {"lat" if place.lat is None else "lng": "Enter both coordinates or neither."}
    distance_km = calculate_distance_km(
        Coordinates(place.lat, place.lng), Coordinates(zip_code.lat, zip_code.lng)
    )
    if distance_km > MAX_DISTANCE_FROM_ZIP_CODE_KM:
        return {
            "lng": f"The coordinates are {distance_km:,.0f} km from {zip_code}. "
            "Check their order and signs."
        }
    return {}


def fill_in_location(place: "Place", zip_code: "ZipCode") -> None:
    place.city = place.city or zip_code.city
    place.state = place.state or zip_code.state
    place.time_zone = zip_code.time_zone
    if place.lat is None:
        place.lat, place.lng = zip_code.lat, zip_code.lng
    place.is_approximate = (place.lat, place.lng) == (zip_code.lat, zip_code.lng)


def clean_place(place: "Place", *, zip_code: "ZipCode | None") -> None:
    """Normalize `place` and fill in what follows from its zip code, or raise ValidationError."""
    errors = normalize_text_fields(place) | find_kind_errors(place)
    if zip_code is None:
        raise ValidationError(errors | {"zip_code": f"“{place.zip_code}” is not a US zip code."})
    errors |= find_location_errors(place, zip_code)
    if errors:
        raise ValidationError(errors)
    fill_in_location(place, zip_code)
