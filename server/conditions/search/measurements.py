"""Replaces typed temperatures, durations and counts with one word for their range.

Indexed phrases get the same treatment, so "38.6" finds the symptom with the synonym "fever 101".
"""

import re

from conditions.search.spoken_numbers import DIGITS, replace_spoken_numbers

# (inclusive lower bound, word). A word that starts with 0 is one that no caregiver would type.
Ranges = list[tuple[float, str]]

FAHRENHEIT_RANGES: Ranges = [
    (104.1, "0f104"),
    (102.2, "0f102"),
    (100.4, "0f100"),
    (99, "0f99"),
    (96.8, "normal"),
    (0, "0f0"),
]
HOUR_IN_DAYS = 1 / 24
MINUTE_IN_DAYS = HOUR_IN_DAYS / 60
DAY_RANGES: Ranges = [
    (10, "0d10"),
    (5, "0d5"),
    (3, "0d3"),
    (1, "0d1"),
    (HOUR_IN_DAYS, "hours"),
    (10 * MINUTE_IN_DAYS, "0m10"),
    (0, "minutes"),
]

DURATION_WORDS = [word for _, word in DAY_RANGES]
# A range also matches this one, at a lower weight. In the armpit, 99 °F can be a fever.
RELATED_RANGES = {"0d10": "0d5", "0d5": "0d3", "0d3": "0d1", "0f99": "0f100"}

NUMBER_WORDS = {
    **DIGITS, "a": 1, "an": 1, "couple": 2, "few": 3, "several": 3, "ten": 10, "eleven": 11,
    "twelve": 12, "second": 2, "third": 3, "fourth": 4, "fifth": 5, "sixth": 6,
}  # fmt: skip
DAYS_BY_UNIT = {
    "minute": MINUTE_IN_DAYS, "min": MINUTE_IN_DAYS, "hour": HOUR_IN_DAYS, "hr": HOUR_IN_DAYS,
    "day": 1, "night": 1, "week": 7, "wk": 7, "month": 30, "mo": 30,
}  # fmt: skip
MIN_REPEATED_COUNT = 4
MIN_NORMAL_OXYGEN_PERCENT = 96

NUMBER = rf"(?P<number>\d+(?:\.\d+)?(?:st|nd|rd|th)?|(?:{'|'.join(NUMBER_WORDS)})\b)"
UNIT = rf"(?P<unit>{'|'.join(DAYS_BY_UNIT)})s?"
AGE = rf"{NUMBER}[ -]*(?:day|week|wk|month|mo|year|yr)s?"
AGE_PATTERNS = [
    re.compile(rf"\b{AGE}[ -]*olds?\b"),
    re.compile(rf"\b(?:my|our|aged?|s?he['’]?s|(?:s?he|baby|son|daughter) is) {AGE}\b(?! in)"),
    re.compile(r"^\d+ ?(?:mos?|months?|yo)\b(?! of)"),
]
OXYGEN_PATTERN = re.compile(
    r"\b(?:oxygen|o2|spo2|sats|saturation|pulse ox|owlet)"
    r"(?: (?:sat|level|reading|is|was|of|at|says|reads|only|dropped|to))*"
    r" (?P<percent>[5-9]\d|100)\b"
)
FAST_RATE_PATTERN = re.compile(r"\b(?:[5-9]\d|1\d\d) (?:times|(breaths)) (?:a|per) min\w*")
DOSE_UNIT_PATTERN = re.compile(r"(?<=\d)(?=(?:mls?|mg|mcg|cc|tsp|tbsp)\b)")
DOSE_MULTIPLE_PATTERN = re.compile(
    rf"\b{NUMBER} ?(?:times|x) (?=as much|(?:the|his|her) (?:\w+ )?(?:dos|amount))"
)
COUNT_PATTERN = re.compile(rf"\b{NUMBER} ?(?:times|x)\b(?: (?:a|an|per) (?:day|hour|night))?")
DURATION_PATTERN = re.compile(rf"\b{NUMBER}[ +-]*(?:of |or more |whole |full )?{UNIT}\b")
DAY_NUMBER_PATTERN = re.compile(r"\b(?P<unit>day) (?P<number>\d{1,2})\b(?![.,]\d)")
TEMPERATURE_PATTERN = re.compile(
    r"(?:\b(?:(?P<above>over|above|(?:more|higher) than)|(?P<below>under|below|less than)) )?"
    r"(?<![\d.])(?P<number>(?:3[3-9]|4[0-3]|9\d|10\d)(?:[.,]\d+)?)(?!\d)"
    r"(?! ?(?:min|sec|breath|beat|lb|pound|oz|ounce|ml|mg|%))"
    r"(?: ?(?:°|º|deg(?:rees?)?))?(?: ?(?:f|c|fahrenheit|celsius)\b)?"
)


def parse_number(text: str) -> float:
    return NUMBER_WORDS.get(text) or float(text.replace(",", ".").rstrip("stndrh"))


def find_range_word(value: float, ranges: Ranges) -> str:
    return next(word for lower_bound, word in ranges if value >= lower_bound)


def replace_count(match: re.Match[str]) -> str:
    return "repeated" if parse_number(match["number"]) >= MIN_REPEATED_COUNT else ""


def replace_duration(match: re.Match[str]) -> str:
    day_count = parse_number(match["number"]) * DAYS_BY_UNIT[match["unit"]]
    return find_range_word(day_count, DAY_RANGES)


def replace_oxygen_reading(match: re.Match[str]) -> str:
    return "normal" if int(match["percent"]) >= MIN_NORMAL_OXYGEN_PERCENT else "low oxygen"


def replace_temperature(match: re.Match[str]) -> str:
    degrees = parse_number(match["number"])
    fahrenheit = degrees if degrees >= 90 else degrees * 9 / 5 + 32
    if match["above"]:
        fahrenheit += 0.1
    if match["below"]:
        fahrenheit -= 0.1
    return f" {find_range_word(round(fahrenheit, 1), FAHRENHEIT_RANGES)} "


def replace_measurements(text: str) -> str:
    """Return lowercase `text` with range words for its measurements and without an age."""
    text = replace_spoken_numbers(text)
    for age_pattern in AGE_PATTERNS:
        text = age_pattern.sub("", text)
    text = OXYGEN_PATTERN.sub(replace_oxygen_reading, text)
    text = FAST_RATE_PATTERN.sub(r"fast \1", text)
    text = DOSE_UNIT_PATTERN.sub(" ", text)
    text = DOSE_MULTIPLE_PATTERN.sub("double ", text)
    text = COUNT_PATTERN.sub(replace_count, text)
    text = DURATION_PATTERN.sub(replace_duration, text)
    text = DAY_NUMBER_PATTERN.sub(replace_duration, text)
    return TEMPERATURE_PATTERN.sub(replace_temperature, text)
