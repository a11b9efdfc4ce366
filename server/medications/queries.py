"""Reads of events and records. They return dictionaries, which cost less than model instances."""

from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import CharField, F, Q, QuerySet, UUIDField, Value
from django.db.models.functions import Coalesce
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from babies.models import BabyProfile
from medications.daily_schedule import ONE_DAY, convert_to_instant
from medications.models import MISSED_AFTER, DoseEvent, DoseRecord, DoseStatus, Medication
from medications.planning import GenerationState
from medications.scheduling import extend_outdated_schedules

DOSE_FIELDS = (
    "id",
    "medication_id",
    "scheduled_at",
    "status",
    "acted_at",
    "dose_amount",
    "dose_unit",
)

# A request only adds its filters to these, which is faster than building the whole queryset.
EVENT_ROWS = DoseEvent.objects.order_by("scheduled_at", "medication_id").values(*DOSE_FIELDS)
RECORD_ROWS: QuerySet[DoseRecord, Any] = DoseRecord.objects.filter(is_voided=False).values(
    *DOSE_FIELDS, recorder_id=F("recorded_by_id"), recorder_name=F("recorded_by__display_name")
)
HISTORY_RECORD_ROWS = RECORD_ROWS.annotate(dose_time=Coalesce("scheduled_at", "acted_at"))
HISTORY_EVENT_ROWS = DoseEvent.objects.filter(status=DoseStatus.PENDING).values(
    *DOSE_FIELDS,
    recorder_id=Value(None, UUIDField()),
    recorder_name=Value(None, CharField()),
    dose_time=F("scheduled_at"),
)
GENERATION_STATE_ROWS = Medication.objects.values_list(
    "id",
    "active",
    "is_as_needed",
    "end_date",
    "generated_through",
    "generated_time_zone",
    "baby__time_zone",
)


def get_baby(*, user: User, baby_id: UUID) -> BabyProfile:
    return get_object_or_404(BabyProfile.objects.filter_by_member(user), id=baby_id)


def get_time_range(
    *, time_zone: str, first_date: date, last_date: date
) -> tuple[datetime, datetime]:
    """Return the inclusive start and the exclusive end of the dates in `time_zone`."""
    zone = ZoneInfo(time_zone)
    return (
        convert_to_instant(day=first_date, zone=zone),
        convert_to_instant(day=last_date + ONE_DAY, zone=zone),
    )


def list_events(
    *, user: User, baby_id: UUID, first_date: date, last_date: date
) -> QuerySet[DoseEvent, Any]:
    rows = GENERATION_STATE_ROWS.filter(baby_id=baby_id, baby__members__user=user)
    states = [GenerationState(*row) for row in rows]
    time_zone = states[0].time_zone if states else get_baby(user=user, baby_id=baby_id).time_zone
    extend_outdated_schedules(medications=states)
    start, end = get_time_range(time_zone=time_zone, first_date=first_date, last_date=last_date)
    return EVENT_ROWS.filter(
        medication__in=[state.id for state in states], scheduled_at__gte=start, scheduled_at__lt=end
    )


def list_records(
    *, user: User, baby_id: UUID, first_date: date, last_date: date
) -> QuerySet[DoseRecord, Any]:
    """Return the records that were scheduled for the dates, or acted on during them."""
    baby = get_baby(user=user, baby_id=baby_id)
    start, end = get_time_range(
        time_zone=baby.time_zone, first_date=first_date, last_date=last_date
    )
    records = RECORD_ROWS.filter(
        Q(acted_at__gte=start, acted_at__lt=end) | Q(scheduled_at__gte=start, scheduled_at__lt=end),
        medication__baby=baby,
    )
    return records.order_by("acted_at", "id")


def list_history(*, user: User, medication_id: UUID) -> QuerySet[DoseRecord, Any]:
    """Return the medication's records and missed events, newest first."""
    if not Medication.objects.filter_by_member(user).filter(id=medication_id).exists():
        raise Http404
    records = HISTORY_RECORD_ROWS.filter(medication_id=medication_id)
    missed_events = HISTORY_EVENT_ROWS.filter(
        medication_id=medication_id, scheduled_at__lte=timezone.now() - MISSED_AFTER
    )
    return records.union(missed_events, all=True).order_by("-dose_time", "id")
