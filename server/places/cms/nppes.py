"""The rows of the NPPES data dissemination file, monthly or weekly."""

from core.spreadsheets.cells import parse_date
from places.chains import find_chain
from places.choices import PlaceKind
from places.cms.names import format_organization_name, format_person_name, format_street
from places.cms.reading import Record
from places.cms.rows import ExcludedRowError, InvalidRowError, build_place_from_record
from places.cms.taxonomies import classify_organization, classify_person
from places.models import Place

TAXONOMY_NUMBERS = range(1, 16)
HEADINGS = {
    "npi": "NPI",
    "entity_type": "Entity Type Code",
    "legal_name": "Provider Organization Name (Legal Business Name)",
    "other_name": "Provider Other Organization Name",
    "other_name_type": "Provider Other Organization Name Type Code",
    "last_name": "Provider Last Name (Legal Name)",
    "first_name": "Provider First Name",
    "suffix": "Provider Name Suffix Text",
    "credentials": "Provider Credential Text",
    "street_1": "Provider First Line Business Practice Location Address",
    "street_2": "Provider Second Line Business Practice Location Address",
    "city": "Provider Business Practice Location Address City Name",
    "state": "Provider Business Practice Location Address State Name",
    "zip": "Provider Business Practice Location Address Postal Code",
    "country": "Provider Business Practice Location Address Country Code (If outside U.S.)",
    "phone": "Provider Business Practice Location Address Telephone Number",
    "deactivation_date": "NPI Deactivation Date",
    "reactivation_date": "NPI Reactivation Date",
    **{
        f"taxonomy_{number}": f"Healthcare Provider Taxonomy Code_{number}"
        for number in TAXONOMY_NUMBERS
    },
    **{
        f"is_primary_{number}": f"Healthcare Provider Primary Taxonomy Switch_{number}"
        for number in TAXONOMY_NUMBERS
    },
}
TAXONOMY_KEYS = [(f"taxonomy_{number}", f"is_primary_{number}") for number in TAXONOMY_NUMBERS]
PERSON_ENTITY_TYPE = "1"
ORGANIZATION_ENTITY_TYPE = "2"
DOING_BUSINESS_AS_NAME_TYPE = "3"
WITHHELD_VALUE = "<UNAVAIL>"
# The territories have their own country codes.
US_COUNTRY_CODES = {"", "US", "AS", "GU", "MP", "PR", "VI"}


def is_deactivated(record: Record) -> bool:
    """A reactivated provider keeps its deactivation date."""
    deactivation_date, reactivation_date = record["deactivation_date"], record["reactivation_date"]
    if not (deactivation_date and reactivation_date):
        return bool(deactivation_date)
    try:
        return parse_date(reactivation_date) < parse_date(deactivation_date)
    except ValueError:
        raise InvalidRowError("invalid deactivation or reactivation date") from None


def classify_record(record: Record) -> tuple[PlaceKind, list[str]]:
    codes = {record[code_key] for code_key, _ in TAXONOMY_KEYS}
    primary_code = next(
        (record[code_key] for code_key, switch_key in TAXONOMY_KEYS if record[switch_key] == "Y"),
        record["taxonomy_1"],
    )
    if record["entity_type"] == ORGANIZATION_ENTITY_TYPE:
        return classify_organization(codes=codes, primary_code=primary_code)
    if record["entity_type"] == PERSON_ENTITY_TYPE:
        return classify_person(codes=codes, primary_code=primary_code)
    raise InvalidRowError("Entity Type Code is neither 1 nor 2")


def get_trade_name(record: Record) -> str:
    """Return the name on the organization's sign."""
    names = [record["legal_name"]]
    if record["other_name_type"] == DOING_BUSINESS_AS_NAME_TYPE:
        names.insert(0, record["other_name"])
    return next((name for name in names if name not in ("", WITHHELD_VALUE)), "")


def format_name(record: Record) -> str:
    if record["entity_type"] == ORGANIZATION_ENTITY_TYPE:
        return format_organization_name(get_trade_name(record))
    return format_person_name(
        first_name=record["first_name"],
        last_name=record["last_name"],
        suffix=record["suffix"],
        credentials=record["credentials"],
    )


def build_provider(record: Record) -> Place:
    if is_deactivated(record):
        raise ExcludedRowError("deactivated")
    kind, specialties = classify_record(record)
    if record["country"] not in US_COUNTRY_CODES:
        raise ExcludedRowError("outside the US")
    place = build_place_from_record(
        record,
        kind=kind,
        name=format_name(record),
        street=format_street(record["street_1"], record["street_2"]),
        specialties=specialties,
    )
    if kind == PlaceKind.PHARMACY:
        place.chain = find_chain(get_trade_name(record))
    return place
