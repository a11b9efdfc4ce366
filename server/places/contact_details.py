"""Parsers for zip codes, states and phone numbers. Each raises ValueError with the fix."""

import re

from core.spreadsheets.cells import parse_identifier
from places.states import find_state

PHONE_NUMBER = re.compile(
    r"\+?1?\W*([2-9][0-9]{2})\W*([0-9]{3})\W*([0-9]{4})(?:\W*(?:x|ext)\W*([0-9]{1,6}))?",
    re.IGNORECASE,
)


def parse_zip_code(text: str) -> str:
    """Return the 5 digits of a ZIP or ZIP+4 code, which may have lost its leading zeros."""
    match = re.fullmatch(r"([0-9]{3,5})([- ]?[0-9]{4})?", parse_identifier(text))
    if not match:
        raise ValueError("Enter a 5-digit zip code.")
    return match[1].zfill(5)


def parse_state(text: str) -> str:
    state = find_state(text)
    if not state:
        raise ValueError("Enter a US state or territory, such as TX.")
    return state


def parse_phone_number(text: str) -> str:
    match = PHONE_NUMBER.fullmatch(parse_identifier(text))
    if not match:
        raise ValueError("Enter a 10-digit US phone number.")
    area_code, exchange, line, extension = match.groups()
    number = f"({area_code}) {exchange}-{line}"
    return f"{number} ext. {extension}" if extension else number
