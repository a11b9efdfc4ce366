"""Parsers for the text of a cell that is not blank. Each raises ValueError with the fix."""

import re
import unicodedata
from contextlib import suppress
from datetime import date, datetime
from decimal import Decimal

from django.db import models

from core.text_search import normalize_label

BOOLEANS = {
    **dict.fromkeys(["yes", "y", "true", "t", "1", "x"], True),
    **dict.fromkeys(["no", "n", "false", "f", "0"], False),
}
# Dates that start with a month number are in US order. Separators are spaces by then.
DATE_FORMATS = [
    *("%Y %m %d", "%m %d %Y", "%m %d %y"),
    *("%b %d %Y", "%B %d %Y", "%d %b %Y", "%d %B %Y", "%d %b %y"),
]
TIME_OF_DAY = re.compile(r"[ T]\d{1,2}:\d{2}.*")


def parse_line(text: str) -> str:
    return " ".join(text.split())


def parse_boolean(text: str) -> bool:
    if text.lower() not in BOOLEANS:
        raise ValueError("Enter yes or no.")
    return BOOLEANS[text.lower()]


def parse_choice(text: str, *, choices: type[models.TextChoices]) -> str:
    """Return the value of the choice whose value or label is `text`."""
    for value, label in choices.choices:
        if normalize_label(text) in (normalize_label(value), normalize_label(str(label))):
            return value
    raise ValueError(f"Enter one of {', '.join(choices.values)}.")


def parse_decimal(text: str) -> Decimal:
    """Read "1,234.50" and "7,40". Refuse "1,234", whose comma can mean either."""
    number = unicodedata.normalize("NFKC", text).replace("−", "-").upper()
    if re.fullmatch(r"[-+]?[1-9]\d{0,2},\d{3}", number):
        raise ValueError("The comma is ambiguous. Remove it, or use a decimal point.")
    if re.fullmatch(r"[-+]?\d+,\d+", number):
        return Decimal(number.replace(",", "."))
    if re.fullmatch(r"[-+]?(\d+\.?\d*|\.\d+|\d{1,3}(,\d{3})+(\.\d+)?)(E[-+]?\d{1,2})?", number):
        return Decimal(number.replace(",", ""))
    raise ValueError("Enter a number such as 7.4.")


def parse_small_float(text: str) -> float:
    """Read a value below 1000, such as a coordinate, whose comma can only be a decimal comma."""
    return float(parse_decimal(text.replace(",", ".")))


def parse_integer(text: str) -> int:
    number = parse_decimal(text)
    if number != int(number):
        raise ValueError("Enter a whole number.")
    return int(number)


def parse_dollars(text: str) -> Decimal:
    cents = parse_decimal(re.sub(r"(?i)usd|(us)?\$", "", text).strip()) * 100
    if cents != int(cents):
        raise ValueError("Enter dollars with at most two decimal places.")
    return Decimal(int(cents)).scaleb(-2)


def parse_date(text: str) -> date:
    words = " ".join(re.findall(r"[^\W_]+", TIME_OF_DAY.sub("", text)))
    if re.match(r"\d{1,2}\.", text):
        raise ValueError("The order of day and month is ambiguous. Use YYYY-MM-DD.")
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(words, date_format).date()  # noqa: DTZ007
    raise ValueError("Enter a date as YYYY-MM-DD or MM/DD/YYYY.")


def parse_identifier(text: str) -> str:
    """Read a code that a spreadsheet may have mistaken for a number."""
    if re.fullmatch(r"(?i)\d([.,]\d+)?e\+\d+", text):
        raise ValueError("The spreadsheet rounded this code. Format the column as text; retype it.")
    return re.sub(r"^(\d+)\.0$", r"\1", parse_line(unicodedata.normalize("NFKC", text)))


def parse_digits(text: str, *, length: int) -> str:
    """Read a code of `length` digits, restoring the leading zeros that a spreadsheet drops."""
    digits = parse_identifier(text)
    if not re.fullmatch(rf"[0-9]{{1,{length}}}", digits):
        raise ValueError(f"Enter {length} digits.")
    return digits.zfill(length)
