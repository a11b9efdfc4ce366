"""Schedule calculation, without database access.

A slot is the UTC instant of one of a medication's clock times on one date.
"""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)
# A dose this close to a slot is that slot's dose, even when midnight lies between them.
SAME_DOSE_DISTANCE = timedelta(hours=6)


def convert_to_instant(*, day: date, clock_time: time = time.min, zone: ZoneInfo) -> datetime:
    """A clock time that daylight saving skips moves forward. A repeated one is its first."""
    return datetime.combine(day, clock_time, zone).astimezone(UTC)


def find_nearest(instant: datetime, slots: Iterable[datetime]) -> datetime | None:
    """Return the slot nearest to `instant`, and the earlier one in a tie."""
    return min(slots, key=lambda slot: (abs(slot - instant), slot), default=None)


@dataclass(frozen=True, kw_only=True)
class DailySchedule:
    times: Sequence[time]
    zone: ZoneInfo

    def get_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def list_slots(self, first_date: date, last_date: date) -> set[datetime]:
        day_count = (last_date - first_date).days + 1
        days = [first_date + timedelta(days=offset) for offset in range(day_count)]
        return {
            convert_to_instant(day=day, clock_time=clock_time, zone=self.zone)
            for day in days
            for clock_time in self.times
        }

    def find_close_slot(self, dose_time: datetime) -> datetime | None:
        """Return the nearest slot if it is within SAME_DOSE_DISTANCE of `dose_time`."""
        day = self.get_date(dose_time)
        slot = find_nearest(dose_time, self.list_slots(day - ONE_DAY, day + ONE_DAY))
        return slot if slot and abs(slot - dose_time) <= SAME_DOSE_DISTANCE else None

    def match_slots(
        self, dose_times: Iterable[datetime], *, excluded_slots: Collection[datetime] = ()
    ) -> set[datetime]:
        """Pair each dose of an earlier schedule with the nearest unpaired slot of its day."""
        close_slots = {dose_time: self.find_close_slot(dose_time) for dose_time in dose_times}
        unmoved_times = {dose_time for dose_time, slot in close_slots.items() if slot == dose_time}
        matched_slots = set(unmoved_times)
        for dose_time in sorted(close_slots.keys() - unmoved_times):
            day = self.get_date(close_slots[dose_time] or dose_time)
            free_slots = self.list_slots(day, day).difference(matched_slots, excluded_slots)
            if slot := find_nearest(dose_time, free_slots):
                matched_slots.add(slot)
        return matched_slots


def select_pending_slots(
    *,
    schedule: DailySchedule,
    course_slots: set[datetime],
    earliest_time: datetime,
    taken_times: Iterable[datetime],
    untaken_times: Iterable[datetime],
    upcoming_times: Iterable[datetime],
) -> set[datetime]:
    """Return the `course_slots` whose pending events replace those at `upcoming_times`.

    The events at `taken_times` and `untaken_times` (skipped, due or missed) stay, and each one
    covers a slot, so that moving a time never repeats its dose. A slot before `earliest_time` is
    returned only if an upcoming dose moved there, so that moving a time never drops its dose.
    """
    covered_slots = schedule.match_slots(taken_times)
    covered_slots.update(filter(None, map(schedule.find_close_slot, untaken_times)))
    moved_slots = schedule.match_slots(upcoming_times, excluded_slots=covered_slots)
    return {
        slot
        for slot in course_slots - covered_slots
        if slot >= earliest_time or slot in moved_slots
    }
