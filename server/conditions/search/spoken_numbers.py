"""Conversion of dictated temperatures, such as "a hundred and two point five", to digits."""

import re

DIGITS = {
    "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8,
    "nine": 9,
}  # fmt: skip
TENS = {"thirty": 30, "forty": 40, "ninety": 90, "hundred": 100, "one oh": 100, "one o": 100}

DIGIT = rf"(?P<digit>{'|'.join(DIGITS)}|\d)\b"
INTEGER_PATTERN = re.compile(
    rf"\b(?:(?:a|one) (?=hundred))?(?P<tens>{'|'.join(TENS)})\b"
    rf"(?:(?:(?<=hundred) and)?[ -]{DIGIT})?"
)
DECIMAL_PATTERN = re.compile(rf"(?<=\d) point {DIGIT}")


def parse_digit(match: re.Match[str]) -> int:
    return DIGITS.get(match["digit"]) or int(match["digit"] or 0)


def replace_spoken_numbers(text: str) -> str:
    text = INTEGER_PATTERN.sub(lambda match: str(TENS[match["tens"]] + parse_digit(match)), text)
    return DECIMAL_PATTERN.sub(lambda match: f".{parse_digit(match)}", text)
