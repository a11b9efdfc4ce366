"""Fictional doctors, hospitals and pharmacies in the largest metro areas."""

import math
from collections.abc import Iterator
from random import Random
from typing import Any

from core.specialties import Specialty
from places.choices import HospitalType, PlaceKind
from places.cleaning import fill_in_location
from places.models import Place, ZipCode

ID_PREFIX = "sample-"
CHAINS = ["Sample Drug Mart", "Sample Grocer", "Sample Pharmacy", "Sample Club", "Sample Rx"]
# Each is a downtown zip code and its telephone area code.
METRO_AREAS = """
    10001:212 90012:213 60602:312 75201:214 77002:713 30303:404 20001:202 19107:215 33130:305
    85004:602 02108:617 92501:951 94102:415 48226:313 98101:206 55401:612 33602:813 92101:619
    80202:303 21201:410 32801:407 28202:704 63101:314 78205:210 97204:503 78701:512 15222:412
    95814:916 89101:702 45202:513 64106:816 43215:614 44113:216 46204:317 37219:615 95113:408
    23462:757 32202:904 02903:401 53202:414 27601:919 73102:405 40202:502 23219:804 38103:901
    84111:801 35203:205 93721:559 49503:616 14202:716 06103:860 70112:504 00918:787
""".split()  # noqa: SIM905
NEIGHBORHOODS = [
    *("Alder Creek", "Bluebird", "Cedar Hollow", "Clover Hill", "Fernwood", "Foxglove"),
    *("Harborlight", "Juniper", "Larkspur", "Linden Park", "Maple Bend", "Meadowlark"),
    *("Northbrook", "Quail Run", "Silver Birch", "Sunfield", "Willow Gate", "Wren Valley"),
]
STREETS = ["Alder St", "Birchwood Ave", "Garden Way", "Lantern Rd", "Orchard Blvd", "Summit Dr"]
PRACTICE_COUNTS = {
    Specialty.PEDIATRICIAN: 12,
    Specialty.FAMILY_MEDICINE: 3,
    Specialty.URGENT_CARE: 3,
}
PRACTICE_NAMES = {
    Specialty.PEDIATRICIAN: "Pediatrics",
    Specialty.FAMILY_MEDICINE: "Family Medicine",
    Specialty.PEDIATRIC_ENT: "Pediatric ENT",
    Specialty.PEDIATRIC_HEMATOLOGY: "Pediatric Hematology",
}
OFFICE_HOURS = ["Mon-Fri 8am-5pm; Sat 9am-1pm", "Mon-Fri 8:30am-12pm, 1pm-5:30pm"]
METRO_RADIUS_DEGREES = 0.15
MAX_OFFSET_DEGREES = 0.012
# As in the CMS files, some places have no exact position, hours or rating.
INCOMPLETE_FRACTION = 0.2


def generate_place_fields(random: Random) -> Iterator[dict[str, Any]]:
    """Yield the fields of one metro area's places, apart from their address and phone."""
    for specialty in Specialty:
        for neighborhood in random.sample(NEIGHBORHOODS, PRACTICE_COUNTS.get(specialty, 1)):
            is_urgent_care = specialty == Specialty.URGENT_CARE
            yield {
                "kind": PlaceKind.DOCTOR,
                "name": f"{neighborhood} {PRACTICE_NAMES.get(specialty, specialty.label.title())}",
                "specialties": [specialty],
                "hours": "Daily 8am-10pm" if is_urgent_care else random.choice(OFFICE_HOURS),
            }
    for index, neighborhood in enumerate(random.sample(NEIGHBORHOODS, 4)):
        is_childrens = index == 0
        yield {
            "kind": PlaceKind.HOSPITAL,
            "name": f"{neighborhood} {'Children’s Hospital' if is_childrens else 'Medical Center'}",
            "hospital_type": HospitalType.CHILDRENS if is_childrens else HospitalType.ACUTE_CARE,
            "has_emergency_services": index < 3,
            "hours": "24/7",
        }
    for chain in CHAINS:
        for neighborhood in random.sample(NEIGHBORHOODS, 2):
            yield {
                "kind": PlaceKind.PHARMACY,
                "name": f"{chain} {neighborhood}",
                "chain": chain,
                "hours": random.choice(["24/7", "Mon-Sat 8am-9pm; Sun 10am-6pm"]),
            }


def list_metro_zip_codes(downtown: ZipCode) -> list[ZipCode]:
    """Return one zip code for each position around `downtown`, nearest first."""
    zip_codes = ZipCode.objects.filter(
        lat__range=(downtown.lat - METRO_RADIUS_DEGREES, downtown.lat + METRO_RADIUS_DEGREES),
        lng__range=(downtown.lng - METRO_RADIUS_DEGREES, downtown.lng + METRO_RADIUS_DEGREES),
    ).order_by("-code")
    zip_codes_by_point = {(zip_code.lat, zip_code.lng): zip_code for zip_code in zip_codes}
    center = (downtown.lat, downtown.lng)
    points = sorted(zip_codes_by_point, key=lambda point: math.dist(point, center))
    return [zip_codes_by_point[point] for point in points]


def build_metro_places(*, downtown: ZipCode, area_code: str) -> Iterator[Place]:
    random = Random(downtown.code)
    zip_codes = list_metro_zip_codes(downtown)
    for index, fields in enumerate(generate_place_fields(random)):
        zip_code = zip_codes[int(random.triangular(0, len(zip_codes), 0))]
        place = Place(
            place_id=f"{ID_PREFIX}{downtown.code}-{index}",
            street=f"{random.randrange(100, 5000)} {random.choice(STREETS)}",
            zip_code=zip_code.code,
            phone=f"({area_code}) 555-01{index:02}",
            **fields,
        )
        if random.random() < INCOMPLETE_FRACTION:
            place.hours = ""
        else:
            place.lat = zip_code.lat + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES)
            place.lng = zip_code.lng + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES)
            place.rating = random.randrange(38, 50) / 10
        fill_in_location(place, zip_code)
        yield place


def load_sample_data() -> None:
    if Place.objects.filter(place_id__startswith=ID_PREFIX).exists():
        return
    places: list[Place] = []
    for metro_area in METRO_AREAS:
        code, area_code = metro_area.split(":")
        places += build_metro_places(downtown=ZipCode.objects.get(code=code), area_code=area_code)
    Place.objects.bulk_create(places)
