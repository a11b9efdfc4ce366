"""Decides which DoseEvent rows a medication needs, without database access."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from medications.daily_schedule import (
    ONE_DAY,
    DailySchedule,
    convert_to_instant,
    select_pending_slots,
)
from medications.models import MISSED_AFTER, DoseStatus, Medication

GENERATION_HORIZON = timedelta(days=7)


class GenerationState(NamedTuple):
    """The fields of a Medication that show whether it lacks events."""

    id: UUID
    active: bool
    is_as_needed: bool
    end_date: date | None
    generated_through: date | None
    generated_time_zone: str
    time_zone: str


class StoredEvent(NamedTuple):
    """The fields of a DoseEvent that a plan depends on."""

    id: UUID
    medication_id: UUID
    scheduled_at: datetime
    status: str
    dose_amount: Decimal
    dose_unit: str


def get_daily_schedule(medication: Medication) -> DailySchedule:
    return DailySchedule(times=medication.times, zone=ZoneInfo(medication.time_zone))


def get_today(medication: Medication | GenerationState) -> date:
    return timezone.localdate(timezone=ZoneInfo(medication.time_zone))


def get_last_date(*, medication: Medication | GenerationState, today: date) -> date:
    return min(today + GENERATION_HORIZON, medication.end_date or date.max)


def is_generation_behind(medication: Medication | GenerationState) -> bool:
    if medication.is_as_needed or not medication.active:
        return False
    today = get_today(medication)
    return (
        medication.generated_through is None
        or medication.generated_through < get_last_date(medication=medication, today=today)
        or medication.generated_time_zone != medication.time_zone
    )


def is_today_missing(medication: Medication) -> bool:
    return (medication.generated_through or date.min) < get_today(medication)


@dataclass(frozen=True, kw_only=True)
class EventPlan:
    """The writes that make the future pending events of `medication` match it."""

    medication: Medication
    generated_through: date
    added_times: set[datetime]
    removed_times: set[datetime]
    # The pending events whose amount or unit differs from that of `medication`.
    outdated_event_ids: list[UUID]


def plan_events(
    *, medication: Medication, recent_events: list[StoredEvent], include_passed_times: bool
) -> EventPlan:
    """`include_passed_times` also adds the events of earlier today."""
    now = timezone.now()
    schedule = get_daily_schedule(medication)
    today = schedule.get_date(now)
    first_date = max(today - ONE_DAY, medication.start_date)
    last_date = get_last_date(medication=medication, today=today)
    start_of_today = convert_to_instant(day=today, zone=schedule.zone)

    statuses = {event.scheduled_at: event.status for event in recent_events}
    taken_times = {time for time, status in statuses.items() if status == DoseStatus.TAKEN}
    upcoming_times = {
        time for time, status in statuses.items() if status == DoseStatus.PENDING and time > now
    }
    pending_slots = select_pending_slots(
        schedule=schedule,
        course_slots=schedule.list_slots(first_date, last_date) if medication.active else set(),
        earliest_time=start_of_today if include_passed_times else now,
        taken_times=taken_times,
        untaken_times=statuses.keys() - taken_times - upcoming_times,
        upcoming_times=upcoming_times,
    )
    # A corrected amount also applies to a dose that is due, because it has yet to be given.
    outdated_event_ids = [
        event.id
        for event in recent_events
        if event.status == DoseStatus.PENDING
        and event.scheduled_at > now - MISSED_AFTER
        and (event.dose_amount, event.dose_unit) != (medication.dose_amount, medication.dose_unit)
    ]
    return EventPlan(
        medication=medication,
        generated_through=today + GENERATION_HORIZON,
        added_times=pending_slots - upcoming_times,
        removed_times=upcoming_times - pending_slots,
        outdated_event_ids=outdated_event_ids,
    )
