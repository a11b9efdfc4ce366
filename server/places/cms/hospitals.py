"""The rows of the Hospital General Information file."""

from core.spreadsheets.cells import parse_boolean, parse_small_float
from core.text_search import normalize_label
from places.choices import HospitalType, PlaceKind
from places.cms.names import format_organization_name, format_street
from places.cms.reading import Record
from places.cms.rows import ExcludedRowError, InvalidRowError, build_place_from_record
from places.models import Place

HEADINGS = {
    "facility_id": "Facility ID",
    "name": "Facility Name",
    "street": "Address",
    "city": "City/Town",
    "state": "State",
    "zip": "ZIP Code",
    "phone": "Telephone Number",
    "type": "Hospital Type",
    "emergency_services": "Emergency Services",
    "rating": "Hospital overall rating",
}
HOSPITAL_TYPES_BY_LABEL = {
    "acutecarehospitals": HospitalType.ACUTE_CARE,
    "criticalaccesshospitals": HospitalType.CRITICAL_ACCESS,
    "ruralemergencyhospital": HospitalType.RURAL_EMERGENCY,
    "childrens": HospitalType.CHILDRENS,
}
# These do not treat babies, or are not open to the public.
EXCLUDED_TYPE_LABELS = {
    "psychiatric",
    "longterm",
    "acutecareveteransadministration",
    "acutecaredepartmentofdefense",
}


def parse_hospital_type(text: str) -> HospitalType:
    label = normalize_label(text)
    if label in EXCLUDED_TYPE_LABELS:
        raise ExcludedRowError("psychiatric, long-term, veterans’ or military hospital")
    if label not in HOSPITAL_TYPES_BY_LABEL:
        raise InvalidRowError(f"unknown hospital type “{text}”")
    return HOSPITAL_TYPES_BY_LABEL[label]


def parse_star_rating(text: str) -> float | None:
    """Return None for text such as "Not Available": a hospital is listed without its rating."""
    try:
        rating = parse_small_float(text)
    except ValueError:
        return None
    return rating if 1 <= rating <= 5 else None


def build_hospital(record: Record) -> Place:
    hospital_type = parse_hospital_type(record["type"])
    try:
        has_emergency_services = parse_boolean(record["emergency_services"])
    except ValueError:
        raise InvalidRowError("Emergency Services is neither Yes nor No") from None
    return build_place_from_record(
        record,
        kind=PlaceKind.HOSPITAL,
        name=format_organization_name(record["name"]),
        street=format_street(record["street"]),
        rating=parse_star_rating(record["rating"]),
        hospital_type=hospital_type,
        has_emergency_services=has_emergency_services,
    )
