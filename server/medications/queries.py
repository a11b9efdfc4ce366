"""Reads of medications, and of events and records as dictionaries."""

from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import CharField, F, Q, UUIDField, Value
from django.db.models.functions import Coalesce
from django.utils import timezone

from accounts.models import User
from babies.models import BabyProfile
from babies.queries import get_member_baby
from core.compiled_queries import (
    BoundQuery,
    EqualsAny,
    Parameter,
    Row,
    compile_instance_query,
    compile_row_query,
)
from medications.daily_schedule import ONE_DAY, convert_to_instant
from medications.models import MISSED_AFTER, DoseEvent, DoseRecord, DoseStatus, Medication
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
RECORDS = DoseRecord.objects.values(
    *DOSE_FIELDS, recorder_id=F("recorded_by_id"), recorder_name=F("recorded_by__display_name")
)
MEMBER_MEDICATIONS = Medication.objects.filter(baby__members__user=Parameter("user_id")).order_by(
    "created_at", "id"
)
MEMBER_MEDICATION = MEMBER_MEDICATIONS.filter(id=Parameter("medication_id"))

MEDICATION_QUERY = compile_instance_query(MEMBER_MEDICATION)
LOCKED_MEDICATION_QUERY = compile_instance_query(
    MEMBER_MEDICATION.lock_rows(), select_related="baby"
)
USER_MEDICATIONS_QUERY = compile_instance_query(MEMBER_MEDICATIONS)
BABY_MEDICATIONS_QUERY = compile_instance_query(
    MEMBER_MEDICATIONS.filter(baby=Parameter("baby_id")), select_related="baby"
)
EVENTS_QUERY = compile_row_query(
    DoseEvent.objects.filter(
        EqualsAny("medication_id", Parameter("medication_ids")),
        scheduled_at__gte=Parameter("start"),
        scheduled_at__lt=Parameter("end"),
    )
    .order_by("scheduled_at", "medication_id")
    .values(*DOSE_FIELDS)
)
RECORD_QUERY = compile_row_query(RECORDS.filter(id=Parameter("record_id")))
RECORDS_QUERY = compile_row_query(
    RECORDS.filter(
        Q(acted_at__gte=Parameter("start"), acted_at__lt=Parameter("end"))
        | Q(scheduled_at__gte=Parameter("start"), scheduled_at__lt=Parameter("end")),
        medication__baby=Parameter("baby_id"),
        is_voided=False,
    ).order_by("acted_at", "id")
)
MISSED_EVENTS = DoseEvent.objects.filter(
    medication=Parameter("medication_id"),
    status=DoseStatus.PENDING,
    scheduled_at__lte=Parameter("missed_before"),
).values(
    *DOSE_FIELDS,
    recorder_id=Value(None, UUIDField()),
    recorder_name=Value(None, CharField()),
    dose_time=F("scheduled_at"),
)
HISTORY_QUERY = compile_row_query(
    RECORDS.filter(medication=Parameter("medication_id"), is_voided=False)
    .annotate(dose_time=Coalesce("scheduled_at", "acted_at"))
    .union(MISSED_EVENTS, all=True)
    .order_by("-dose_time", "id")
)


def get_medication(*, user: User, medication_id: UUID) -> Medication:
    query = MEDICATION_QUERY.bind_values(user_id=user.pk, medication_id=medication_id)
    return query.get_first_or_404()


def lock_medication(*, user: User, medication_id: UUID) -> Medication:
    query = LOCKED_MEDICATION_QUERY.bind_values(user_id=user.pk, medication_id=medication_id)
    return query.get_first_or_404()


def list_medications(*, user: User, baby_id: UUID | None = None) -> BoundQuery[Medication]:
    if baby_id is None:
        return USER_MEDICATIONS_QUERY.bind_values(user_id=user.pk)
    return BABY_MEDICATIONS_QUERY.bind_values(user_id=user.pk, baby_id=baby_id)


def get_record(*, record_id: UUID) -> Row:
    return RECORD_QUERY.bind_values(record_id=record_id).get_first_or_404()


def get_time_range(
    *, baby: BabyProfile, first_date: date, last_date: date
) -> tuple[datetime, datetime]:
    """Return the inclusive start and the exclusive end of the dates in the baby's time zone."""
    zone = ZoneInfo(baby.time_zone)
    return (
        convert_to_instant(day=first_date, zone=zone),
        convert_to_instant(day=last_date + ONE_DAY, zone=zone),
    )


def list_events(*, user: User, baby_id: UUID, first_date: date, last_date: date) -> BoundQuery[Row]:
    medications = list(list_medications(user=user, baby_id=baby_id))
    baby = medications[0].baby if medications else get_member_baby(user=user, baby_id=baby_id)
    extend_outdated_schedules(medications=medications)
    start, end = get_time_range(baby=baby, first_date=first_date, last_date=last_date)
    medication_ids = [medication.id for medication in medications]
    return EVENTS_QUERY.bind_values(medication_ids=medication_ids, start=start, end=end)


def list_records(
    *, user: User, baby_id: UUID, first_date: date, last_date: date
) -> BoundQuery[Row]:
    """Return the records that were scheduled for the dates, or acted on during them."""
    baby = get_member_baby(user=user, baby_id=baby_id)
    start, end = get_time_range(baby=baby, first_date=first_date, last_date=last_date)
    return RECORDS_QUERY.bind_values(baby_id=baby.id, start=start, end=end)


def list_history(*, medication: Medication) -> BoundQuery[Row]:
    """Return the medication's records and missed events, newest first."""
    missed_before = timezone.now() - MISSED_AFTER
    return HISTORY_QUERY.bind_values(medication_id=medication.id, missed_before=missed_before)
