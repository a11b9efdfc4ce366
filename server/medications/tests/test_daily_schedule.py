"""Seeded property tests of the schedule calculation."""

from datetime import date, time, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from medications.daily_schedule import ONE_DAY, DailySchedule, select_pending_slots

ZONE_NAMES = [
    "America/Los_Angeles",
    "America/New_York",
    "America/Phoenix",
    "America/Santiago",
    "America/St_Johns",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Europe/London",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
]
# Each of these weeks holds a daylight saving change in some of the zones.
CHANGE_WEEKS = [(3, 10), (3, 25), (4, 1), (9, 1), (9, 30), (10, 28), (11, 3)]
WEEK = timedelta(days=7)

use_fixed_seed = settings(derandomize=True, database=None, deadline=None, max_examples=300)
zones = st.sampled_from(ZONE_NAMES).map(ZoneInfo)
first_dates = st.sampled_from([date(2027, month, day) for month, day in CHANGE_WEEKS]) | st.dates(
    date(2027, 1, 1), date(2028, 12, 31)
)


@st.composite
def draw_schedule(draw):
    """The times are at least two hours apart."""
    first_hour = draw(st.integers(0, 1))
    minute = draw(st.integers(0, 59))
    hours = draw(st.sets(st.sampled_from(range(first_hour, 24, 2)), min_size=1, max_size=6))
    return DailySchedule(times=[time(hour, minute) for hour in sorted(hours)], zone=draw(zones))


def apply_edit(*, old_schedule, new_schedule, first_date, taken_count):
    """Return (taken_times, pending_slots) for an edit one minute after the last taken dose."""
    old_slots = sorted(old_schedule.list_slots(first_date, first_date + WEEK))
    taken_times = old_slots[:taken_count]
    return taken_times, select_pending_slots(
        schedule=new_schedule,
        course_slots=new_schedule.list_slots(first_date, first_date + WEEK),
        earliest_time=taken_times[-1] + timedelta(minutes=1),
        taken_times=taken_times,
        untaken_times=[],
        upcoming_times=old_slots[taken_count:],
    )


@use_fixed_seed
@given(draw_schedule(), first_dates)
def test_each_time_yields_one_slot_a_day(schedule, first_date):
    slots = schedule.list_slots(first_date, first_date + WEEK)

    assert len(slots) == 8 * len(schedule.times)


@use_fixed_seed
@given(draw_schedule(), first_dates)
def test_slot_keeps_its_clock_time_unless_daylight_saving_skips_it(schedule, first_date):
    for slot in schedule.list_slots(first_date, first_date + WEEK):
        local_time = slot.astimezone(schedule.zone)
        hour_before = (slot - timedelta(hours=1)).astimezone(schedule.zone)

        assert (
            local_time.time() in schedule.times or local_time.utcoffset() > hour_before.utcoffset()
        )


@use_fixed_seed
@given(draw_schedule(), first_dates, st.integers(1, 4))
def test_unchanged_schedule_keeps_every_upcoming_slot(schedule, first_date, taken_count):
    taken_times, pending_slots = apply_edit(
        old_schedule=schedule, new_schedule=schedule, first_date=first_date, taken_count=taken_count
    )

    assert pending_slots == schedule.list_slots(first_date, first_date + WEEK) - set(taken_times)


edits = st.fixed_dictionaries(
    {
        "old_schedule": draw_schedule(),
        "new_schedule": draw_schedule(),
        "first_date": first_dates,
        "taken_count": st.integers(1, 4),
    }
)


@use_fixed_seed
@given(edits)
def test_edit_never_schedules_the_slot_closest_to_a_taken_dose(edit):
    taken_times, pending_slots = apply_edit(**edit)

    assert pending_slots.isdisjoint(map(edit["new_schedule"].find_close_slot, taken_times))


@use_fixed_seed
@given(edits)
def test_edit_drops_no_slot_after_the_next_day(edit):
    taken_times, pending_slots = apply_edit(**edit)
    schedule = edit["new_schedule"]
    first_unaffected_date = schedule.get_date(taken_times[-1]) + 2 * ONE_DAY

    assert pending_slots >= schedule.list_slots(first_unaffected_date, edit["first_date"] + WEEK)
