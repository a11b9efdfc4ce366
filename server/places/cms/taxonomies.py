"""Classification of a provider by its NUCC taxonomy codes."""

from core.specialties import Specialty
from places.choices import PlaceKind
from places.cms.rows import ExcludedRowError

SPECIALTIES_BY_CODE = {
    "208000000X": Specialty.PEDIATRICIAN,
    "207Q00000X": Specialty.FAMILY_MEDICINE,
    "261QU0200X": Specialty.URGENT_CARE,
    "2080P0201X": Specialty.PEDIATRIC_ALLERGY,
    "2080P0202X": Specialty.PEDIATRIC_CARDIOLOGY,
    "1223P0221X": Specialty.PEDIATRIC_DENTISTRY,
    "207NP0225X": Specialty.PEDIATRIC_DERMATOLOGY,
    "2080P0006X": Specialty.PEDIATRIC_DEVELOPMENT,
    "2080P0008X": Specialty.PEDIATRIC_DEVELOPMENT,
    "2080P0205X": Specialty.PEDIATRIC_ENDOCRINOLOGY,
    "207YP0228X": Specialty.PEDIATRIC_ENT,
    "2080P0206X": Specialty.PEDIATRIC_GASTROENTEROLOGY,
    "2080P0207X": Specialty.PEDIATRIC_HEMATOLOGY,
    "2080P0208X": Specialty.PEDIATRIC_INFECTIOUS_DISEASE,
    "2080P0210X": Specialty.PEDIATRIC_NEPHROLOGY,
    "2084N0402X": Specialty.PEDIATRIC_NEUROLOGY,
    "207WX0110X": Specialty.PEDIATRIC_OPHTHALMOLOGY,
    "207XP3100X": Specialty.PEDIATRIC_ORTHOPEDICS,
    "2080P0214X": Specialty.PEDIATRIC_PULMONOLOGY,
    "2086S0120X": Specialty.PEDIATRIC_SURGERY,
    "2088P0231X": Specialty.PEDIATRIC_UROLOGY,
}
PRIMARY_CARE_CODES = {"208000000X", "207Q00000X"}
# A parent cannot book these doctors.
HOSPITAL_BASED_CODES = {
    "207L00000X",  # Anesthesiology
    "207LP3000X",  # Pediatric anesthesiology
    "207P00000X",  # Emergency medicine
    "207PP0204X",  # Pediatric emergency medicine, under emergency medicine
    "2080N0001X",  # Neonatal-perinatal medicine
    "2080P0203X",  # Pediatric critical care
    "2080P0204X",  # Pediatric emergency medicine, under pediatrics
    "208M00000X",  # Hospitalist
}
PHARMACY_CODE_PREFIX = "3336"
UNSPECIFIED_PHARMACY_CODE = "333600000X"
# Clinic and community pharmacies, unlike mail order, home infusion and long-term care.
WALK_IN_PHARMACY_CODES = {"3336C0002X", "3336C0003X"}


def list_specialties(codes: set[str]) -> list[str]:
    return sorted({SPECIALTIES_BY_CODE[code].value for code in codes & SPECIALTIES_BY_CODE.keys()})


def classify_person(*, codes: set[str], primary_code: str) -> tuple[PlaceKind, list[str]]:
    """Return the kind and the specialties, or raise ExcludedRowError."""
    # Specialists also register the primary care field that they trained in.
    is_specialist = primary_code in SPECIALTIES_BY_CODE and primary_code not in PRIMARY_CARE_CODES
    specialties = list_specialties(codes - PRIMARY_CARE_CODES if is_specialist else codes)
    if not specialties:
        raise ExcludedRowError("other specialty")
    if primary_code in HOSPITAL_BASED_CODES:
        raise ExcludedRowError("hospital-based doctor")
    return PlaceKind.DOCTOR, specialties


def classify_organization(*, codes: set[str], primary_code: str) -> tuple[PlaceKind, list[str]]:
    """Return the kind and the specialties, or raise ExcludedRowError."""
    specialties = list_specialties(codes)
    pharmacy_codes = {code for code in codes if code.startswith(PHARMACY_CODE_PREFIX)}
    if specialties and primary_code not in pharmacy_codes:
        return PlaceKind.DOCTOR, specialties
    if pharmacy_codes & WALK_IN_PHARMACY_CODES or pharmacy_codes == {UNSPECIFIED_PHARMACY_CODE}:
        return PlaceKind.PHARMACY, []
    raise ExcludedRowError("not a walk-in pharmacy" if pharmacy_codes else "other specialty")
