import re
import unicodedata
from decimal import Decimal

UNIT_SPELLINGS = {"ml": "mL", "meq": "mEq", "iu": "IU", "ug": "mcg", "μg": "mcg", "gm": "g"}
GROUPED_NUMBER = r"[1-9][0-9]{0,2}(,[0-9]{3})+(\.[0-9]+)?"
NUMBER = re.compile(rf"{GROUPED_NUMBER}\b|[0-9]*\.[0-9]+|[0-9]+(,[0-9]+)?")


def normalize_unit(text: str) -> str:
    unit = unicodedata.normalize("NFKC", text).casefold().removesuffix(".")
    return UNIT_SPELLINGS.get(unit, unit)


def parse_number(text: str) -> Decimal:
    """Read the comma of "100,000" as a thousands separator, and that of "0,05" as a point."""
    return Decimal(text.replace(",", "" if re.fullmatch(GROUPED_NUMBER, text) else "."))


def format_number(text: str) -> str:
    """Return the number with a leading zero, no trailing zero, and commas between thousands."""
    return f"{parse_number(text).normalize():,f}"


def normalize_strength(text: str) -> str:
    """Return "400 mg/5 mL" for "400MG / 5.0ML", so that one strength has one spelling."""
    text = re.sub(r"(?<=\d)(?=[^\W\d])", " ", " ".join(text.split()))
    text = re.sub(r" ?/ ?", "/", text).replace(" %", "%")
    text = NUMBER.sub(lambda match: format_number(match[0]), text)
    return re.sub(r"[^\W\d]+", lambda match: normalize_unit(match[0]), text)


def build_strength_sort_key(strength: str) -> tuple[list[Decimal], str]:
    """Return a key that sorts "50 mg" before "125 mg"."""
    return [parse_number(match[0]) for match in NUMBER.finditer(strength)], strength
