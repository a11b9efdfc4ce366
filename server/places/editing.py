"""Protection of editors' changes against the next import of a CMS file."""

from places.models import Place

# Coordinates are not listed: they are kept for as long as the address stays the same.
EDITABLE_FIELDS = [
    *("kind", "name", "street", "city", "state", "zip_code", "phone", "rating", "hours"),
    *("specialties", "chain", "hospital_type", "has_emergency_services"),
]
# The valid values of these fields depend on each other, so they are kept together.
KIND_FIELDS = {"kind", "specialties", "chain", "hospital_type", "has_emergency_services"}


def list_changed_fields(first: Place, second: Place, field_names: list[str]) -> list[str]:
    return [name for name in field_names if getattr(first, name) != getattr(second, name)]


def record_edited_fields(place: Place, *, stored_place: Place) -> None:
    """Add the fields that differ from stored_place to place.edited_fields. Call before save."""
    changed_fields = list_changed_fields(place, stored_place, EDITABLE_FIELDS)
    place.edited_fields = sorted({*stored_place.edited_fields, *changed_fields})


def copy_edits(*, source: Place, target: Place) -> None:
    field_names = set(source.edited_fields)
    if field_names & KIND_FIELDS:
        field_names |= KIND_FIELDS
    for name in field_names:
        setattr(target, name, getattr(source, name))
    has_same_address = (source.street, source.zip_code) == (target.street, target.zip_code)
    if has_same_address and not source.is_approximate:
        target.lat, target.lng = source.lat, source.lng
