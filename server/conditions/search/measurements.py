"""Replaces typed temperatures, durations and counts with one word for their range.

Indexed phrases get the same treatment, so "38.6" finds the symptom with the synonym "fever 101".
"""

import re

# (inclusive lower bound, word). Each word is a single token that no caregiver would type.
Ranges = list[tuple[float, str]]

FAHRENHEIT_RANGES: Ranges = [
    (104.1, "0f104"),
    (102.2, "0f102"),
    (100.4, "0f100"),
    (96.8, "0f97"),
    (0, "0f0"),
]
DAY_RANGES: Ranges = [(10, "0d10"), (5, "0d5"), (3, "0d3"), (1, "0d1"), (0, "hours")]

DURATION_WORDS = [word for _, word in DAY_RANGES]
# A duration also matches the shorter ranges, at a lower weight.
SHORTER_DURATIONS = {"0d10": ["0d5"], "0d5": ["0d3"], "0d3": ["0d1"]}

NUMBER_WORDS = {
    "a": 1, "an": 1, "one": 1, "two": 2, "couple": 2, "three": 3, "few": 3, "several": 3,
    "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10, "twelve": 12,
    "second": 2, "third": 3, "fourth": 4, "fifth": 5, "sixth": 6,
}  # fmt: skip
DAYS_BY_UNIT_INITIAL = {"h": 1 / 24, "d": 1, "n": 1, "w": 7, "m": 30}
MIN_REPEATED_COUNT = 4

NUMBER = rf"(?P<number>\d+(?:\.\d+)?(?:st|nd|rd|th)?|(?:{'|'.join(NUMBER_WORDS)})\b)"
UNIT = r"(?P<unit>(?:hour|hr|day|night|week|wk|month|mo)s?)"
AGE_PATTERN = re.compile(rf"\b{NUMBER}[ -]*(?:{UNIT}|years?|yrs?)[ -]*olds?\b")
FAST_RATE_PATTERN = re.compile(r"\b(?:[5-9]\d|1\d\d) (?:times|(breaths)) (?:a|per) min\w*")
COUNT_PATTERN = re.compile(rf"\b{NUMBER} ?(?:times|x)\b(?: (?:a|an|per) (?:day|hour|night))?")
DURATION_PATTERN = re.compile(rf"\b{NUMBER}[ +-]*(?:of |or more |whole |full )?{UNIT}\b")
DAY_NUMBER_PATTERN = re.compile(r"\b(?P<unit>day) (?P<number>\d{1,2})\b(?![.,]\d)")
TEMPERATURE_PATTERN = re.compile(
    r"(?:\b(?:(?P<above>over|above|(?:more|higher) than)|(?P<below>under|below|less than)) )?"
    r"(?<![\d.])(?P<number>(?:3[3-9]|4[0-3]|9\d|10\d)(?:[.,]\d+)?)(?!\d)"
    r"(?! ?(?:min|sec|breath|beat|lb|pound|oz|ounce|ml|%))"
    r"(?: ?(?:°|º|deg(?:rees?)?))?(?: ?(?:f|c|fahrenheit|celsius)\b)?"
)


def parse_number(text: str) -> float:
    return NUMBER_WORDS.get(text) or float(text.replace(",", ".").rstrip("stndrh"))


def find_range_word(value: float, ranges: Ranges) -> str:
    return next(word for lower_bound, word in ranges if value >= lower_bound)


def replace_count(match: re.Match[str]) -> str:
    return "repeated" if parse_number(match["number"]) >= MIN_REPEATED_COUNT else ""


def replace_duration(match: re.Match[str]) -> str:
    day_count = parse_number(match["number"]) * DAYS_BY_UNIT_INITIAL[match["unit"][0]]
    return find_range_word(day_count, DAY_RANGES)


def replace_temperature(match: re.Match[str]) -> str:
    degrees = parse_number(match["number"])
    fahrenheit = degrees if degrees >= 90 else degrees * 9 / 5 + 32
    if match["above"]:
        fahrenheit += 0.1
    if match["below"]:
        fahrenheit -= 0.1
    return f" {find_range_word(round(fahrenheit, 1), FAHRENHEIT_RANGES)} "


def replace_measurements(text: str) -> str:
    """Return `text` in lowercase, with range words for its measurements and without an age."""
    text = AGE_PATTERN.sub("", text.lower())
    text = FAST_RATE_PATTERN.sub(r"fast \1", text)
    text = COUNT_PATTERN.sub(replace_count, text)
    text = DURATION_PATTERN.sub(replace_duration, text)
    text = DAY_NUMBER_PATTERN.sub(replace_duration, text)
    return TEMPERATURE_PATTERN.sub(replace_temperature, text)
