"""Converts RxNorm's dose forms and strengths to what a label says."""

import re

from drugs.choices import DoseForm

# The first pattern that matches decides.
DOSE_FORM_PATTERNS = [
    ("Ointment|Paste", DoseForm.OINTMENT),
    ("Ophthalmic", DoseForm.EYE_DROPS),
    ("Otic", DoseForm.EAR_DROPS),
    ("Nasal", DoseForm.NASAL),
    ("Inhal", DoseForm.INHALED),
    ("Inject|Syringe|Cartridge", DoseForm.INJECTION),
    ("Chewable", DoseForm.CHEWABLE),
    ("Tablet", DoseForm.TABLET),
    ("Capsule", DoseForm.CAPSULE),
    ("Powder|Granules", DoseForm.POWDER),
    ("Oral Solution|(Oral|Release) Suspension", DoseForm.LIQUID),
    ("Suppository", DoseForm.SUPPOSITORY),
    ("Enema", DoseForm.ENEMA),
    ("Cream|Lotion", DoseForm.CREAM),
    ("Gel", DoseForm.GEL),
    ("Shampoo", DoseForm.SHAMPOO),
    ("Patch|Transdermal", DoseForm.PATCH),
]

LABEL_UNITS = {
    "ACTUAT": "puff",
    "HR": "hour",
    "MCG": "mcg",
    "MEQ": "mEq",
    "MG": "mg",
    "ML": "mL",
    "UNT": "units",
}
UNIT_PATTERN = re.compile(rf"\b({'|'.join(LABEL_UNITS)})\b")


def find_dose_form(rxnorm_name: str) -> str | None:
    matches = (form for pattern, form in DOSE_FORM_PATTERNS if re.search(pattern, rxnorm_name))
    return next(matches, None)


def format_strength(rxnorm_strength: str) -> str:
    """Convert "160 MG/5ML" to "160 mg/5 mL"."""
    spaced_strength = re.sub(r"(?<=\d)(?=[A-Z])", " ", rxnorm_strength)
    return UNIT_PATTERN.sub(lambda match: LABEL_UNITS[match[0]], spaced_strength)
