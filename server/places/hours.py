"""Opening hours, stored as editors write them: "Mon-Fri 8am-5pm; Sat 09:00-13:00" or "24/7"."""

import re
from datetime import datetime
from functools import lru_cache
from typing import NamedTuple

WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
MINUTES_PER_DAY = 24 * 60
FORMAT_MESSAGE = "Write hours like “Mon-Fri 8am-5pm; Sat 09:00-13:00” or “24/7”."

# These patterns match lowercase text without spaces.
DAY = rf"(?:{'|'.join(WEEKDAYS)})(?:s|sday|nesday|r|rs|rsday|urday|day)?"
DAY_RANGE = rf"{DAY}(?:-{DAY})?"
TIME = r"(?:(?:1[0-2]|0?[1-9])(?::[0-5]\d)?[ap]m|(?:[01]?\d|2[0-3]):[0-5]\d|24:00)"
TIME_RANGE = rf"{TIME}-{TIME}"
ENTRY = re.compile(
    rf"({DAY_RANGE}(?:,{DAY_RANGE})*):?(?:closed|({TIME_RANGE}(?:,{TIME_RANGE})*))[;,]?"
)
SYNONYMS = {
    r"24/7|^(open )?24 hours$": "daily 24 hours",
    r"daily|every ?day": "mon-sun",
    r"(open )?24 hours": "00:00-24:00",
    r"noon": "12pm",
    r"midnight": "12am",
    r"[–—]|\bto\b": "-",
    r"[\s.]": "",
}


class OpeningPeriod(NamedTuple):
    # Monday is 0.
    weekday: int
    start_minute: int
    duration_minutes: int


def parse_minute_of_day(text: str) -> int:
    hour_text, _, minute_text = text.rstrip("apm").partition(":")
    hour = int(hour_text)
    if text.endswith("m"):
        hour = hour % 12 + (12 if text.endswith("pm") else 0)
    return (hour * 60 + int(minute_text or 0)) % MINUTES_PER_DAY


def parse_time_range(text: str) -> tuple[int, int]:
    """Return the start and the duration in minutes. A period can end after midnight."""
    opens, closes = text.split("-")
    start_minute, end_minute = parse_minute_of_day(opens), parse_minute_of_day(closes)
    has_one_meridiem = opens.endswith("m") != closes.endswith("m")
    # "8:00-5:00" and "1:00-5:00" are 12-hour times that lack their am and pm.
    if has_one_meridiem or re.fullmatch(r"\d:\d\d", closes):
        raise ValueError(f"“{text}” is ambiguous. Add am or pm to both times.")
    return start_minute, (end_minute - start_minute) % MINUTES_PER_DAY or MINUTES_PER_DAY


def parse_day_range(text: str) -> list[int]:
    days = [WEEKDAYS.index(day[:3]) for day in text.split("-")]
    return [(days[0] + offset) % 7 for offset in range((days[-1] - days[0]) % 7 + 1)]


@lru_cache(maxsize=1024)
def parse_hours(text: str) -> tuple[OpeningPeriod, ...]:
    """Return the periods of `text` in weekly order. Days that it omits are closed."""
    compact_text = text.lower()
    for pattern, replacement in SYNONYMS.items():
        compact_text = re.sub(pattern, replacement, compact_text)
    periods = {
        OpeningPeriod(weekday, *parse_time_range(time_range))
        for day_ranges, time_ranges in ENTRY.findall(compact_text)
        if time_ranges
        for day_range in day_ranges.split(",")
        for weekday in parse_day_range(day_range)
        for time_range in time_ranges.split(",")
    }
    has_unmatched_text = ENTRY.sub("", compact_text) != ""
    if has_unmatched_text or not periods:
        raise ValueError(FORMAT_MESSAGE)
    return tuple(sorted(periods))


def clean_hours(text: str) -> str:
    """Return `text`, or raise ValueError if it cannot be parsed."""
    parse_hours(text)
    return text


def is_open_at(*, hours: str, local_time: datetime) -> bool:
    minute = local_time.weekday() * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute
    return any(
        (minute - weekday * MINUTES_PER_DAY - start_minute) % (7 * MINUTES_PER_DAY) < duration
        for weekday, start_minute, duration in parse_hours(hours)
    )
