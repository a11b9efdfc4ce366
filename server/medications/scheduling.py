"""Generation of DoseEvent rows."""

from collections.abc import Iterable
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from medications.daily_schedule import (
    ONE_DAY,
    DailySchedule,
    convert_to_instant,
    select_pending_slots,
)
from medications.models import MISSED_AFTER, DoseEvent, DoseStatus, Medication

GENERATION_HORIZON = timedelta(days=7)
# An event older than this cannot cover a slot of yesterday or later.
COVERING_EVENT_MAX_AGE = timedelta(days=3)


def get_daily_schedule(medication: Medication) -> DailySchedule:
    return DailySchedule(times=medication.times, zone=ZoneInfo(medication.baby.time_zone))


def get_last_date(*, medication: Medication, today: date) -> date:
    return min(today + GENERATION_HORIZON, medication.end_date or date.max)


def is_generation_behind(medication: Medication) -> bool:
    if medication.is_as_needed or not medication.active:
        return False
    today = get_daily_schedule(medication).get_date(timezone.now())
    return (
        medication.generated_through is None
        or medication.generated_through < get_last_date(medication=medication, today=today)
        or medication.generated_time_zone != medication.baby.time_zone
    )


def regenerate_events(*, medication: Medication, include_passed_times: bool = False) -> None:
    """Make the future pending events match `medication`, whose row the caller has locked.

    `include_passed_times` also creates the events of earlier today.
    """
    now = timezone.now()
    schedule = get_daily_schedule(medication)
    today = schedule.get_date(now)
    first_date = max(today - ONE_DAY, medication.start_date)
    last_date = get_last_date(medication=medication, today=today)
    start_of_today = convert_to_instant(day=today, zone=schedule.zone)

    recent_events = list(medication.events.filter(scheduled_at__gte=now - COVERING_EVENT_MAX_AGE))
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

    quantity = {"dose_amount": medication.dose_amount, "dose_unit": medication.dose_unit}
    if removed_times := upcoming_times - pending_slots:
        medication.events.filter(scheduled_at__in=removed_times).delete()
    # A corrected amount also applies to a dose that is due, because it has yet to be given.
    if outdated_ids := [
        event.id
        for event in recent_events
        if event.status == DoseStatus.PENDING
        and event.scheduled_at > now - MISSED_AFTER
        and (event.dose_amount, event.dose_unit) != (medication.dose_amount, medication.dose_unit)
    ]:
        DoseEvent.objects.filter(id__in=outdated_ids).update(**quantity)
    DoseEvent.objects.bulk_create(
        DoseEvent(medication=medication, scheduled_at=slot, **quantity)
        for slot in pending_slots - upcoming_times
    )
    medication.generated_through = today + GENERATION_HORIZON
    medication.generated_time_zone = medication.baby.time_zone
    medication.save(update_fields=["generated_through", "generated_time_zone"])


def extend_events(*, medication: Medication) -> None:
    """Generate the events that `medication` lacks. The caller has locked its row."""
    if not is_generation_behind(medication):
        return
    today = get_daily_schedule(medication).get_date(timezone.now())
    is_today_missing = (medication.generated_through or date.min) < today
    regenerate_events(medication=medication, include_passed_times=is_today_missing)


def extend_outdated_schedules(*, medications: Iterable[Medication]) -> None:
    outdated_ids = [medication.id for medication in medications if is_generation_behind(medication)]
    if not outdated_ids:
        return
    with transaction.atomic():
        # The rows are read again under the lock, because an edit may have committed since.
        for medication in Medication.objects.lock_rows().filter(id__in=outdated_ids).order_by("id"):
            extend_events(medication=medication)
