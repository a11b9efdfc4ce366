from datetime import datetime

import pytest

from places.hours import is_open_at, parse_hours


@pytest.mark.parametrize(
    "text",
    [
        "Mon-Wed 08:00-17:00",
        "mon,tue,wed 8am-5pm",
        "Monday to Wednesday: 8:00 a.m. – 5:00 p.m.; Sunday closed",
        "Mon 8AM-5PM, Tues-Wed 8:00-17:00",
    ],
)
def test_spellings_give_the_same_periods(text):
    assert parse_hours(text) == ((0, 480, 540), (1, 480, 540), (2, 480, 540))


def test_day_range_wraps_around_the_week():
    assert [period.weekday for period in parse_hours("Sat-Mon 9am-noon")] == [0, 5, 6]


@pytest.mark.parametrize("text", ["Mon 8:00-5:00", "Mon 1:00-5pm"])
def test_time_without_meridiem_is_ambiguous(text):
    with pytest.raises(ValueError, match="Add am or pm"):
        parse_hours(text)


@pytest.mark.parametrize("text", ["By appointment", "Mon 8-5", "Mon 8am-5pm; call", "Sun closed"])
def test_other_text_is_refused(text):
    with pytest.raises(ValueError, match="Write hours like"):
        parse_hours(text)


@pytest.mark.parametrize(
    ("hours", "monday_time", "expected_is_open"),
    [
        ("Mon 8am-5pm", "08:00", True),
        ("Mon 8am-5pm", "17:00", False),
        ("Tue 8am-5pm", "12:00", False),
        ("Mon 8am-12pm, 1pm-5pm", "12:30", False),
        ("Sun 6pm-2am", "01:59", True),
        ("24/7", "03:00", True),
    ],
)
def test_open_status(hours, monday_time, expected_is_open):
    local_time = datetime.fromisoformat(f"2027-01-11T{monday_time}")

    assert is_open_at(hours=hours, local_time=local_time) is expected_is_open
