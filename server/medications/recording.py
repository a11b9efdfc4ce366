"""Recording a dose, and undoing the record."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from core.errors import ApiError
from core.idempotency import create_or_get
from live_updates.publishing import publish_baby_change
from medications.models import DoseEvent, DoseRecord, DoseStatus, Medication
from medications.planning import get_daily_schedule
from medications.scheduling import extend_events, regenerate_events

MAX_RECORDS_PER_MEDICATION = 20_000


def find_event(*, medication: Medication, scheduled_at: datetime | None) -> DoseEvent | None:
    return medication.events.filter(scheduled_at=scheduled_at).first() if scheduled_at else None


def is_off_schedule(event: DoseEvent, medication: Medication) -> bool:
    """Return whether an edit has since moved or removed the time of `event`."""
    return get_daily_schedule(medication).find_close_slot(event.scheduled_at) != event.scheduled_at


def update_event_status(event: DoseEvent) -> None:
    """Save the event's earliest taken record, or else its earliest skipped one, as its status."""
    records = DoseRecord.objects.filter(
        medication_id=event.medication_id, scheduled_at=event.scheduled_at, is_voided=False
    )
    record = min(
        records,
        key=lambda record: (record.status != DoseStatus.TAKEN, record.acted_at),
        default=None,
    )
    event.status = record.status if record else DoseStatus.PENDING
    event.acted_at = record.acted_at if record else None
    event.save()


def restore_event(*, record: DoseRecord, scheduled_at: datetime) -> None:
    """Recreate the event that an edit removed before `record` arrived, and drop its successor."""
    medication = record.medication
    successor_slots = get_daily_schedule(medication).match_slots([scheduled_at])
    medication.events.filter(scheduled_at__in=successor_slots, status=DoseStatus.PENDING).delete()
    event = DoseEvent(
        medication=medication,
        scheduled_at=scheduled_at,
        dose_amount=record.dose_amount,
        dose_unit=record.dose_unit,
    )
    update_event_status(event)


@transaction.atomic
def record_dose(
    *,
    user: User,
    record_id: UUID,
    medication_id: UUID,
    status: str,
    acted_at: datetime,
    scheduled_at: datetime | None = None,
    dose_amount: Decimal | None = None,
    dose_unit: str | None = None,
) -> tuple[DoseRecord, bool]:
    """Return (record, is_created). A repeated `record_id` returns the existing row unchanged."""
    medications = Medication.objects.filter_by_member(user).lock_rows()
    medication = get_object_or_404(medications, id=medication_id)
    extend_events(medications=[medication])
    event = find_event(medication=medication, scheduled_at=scheduled_at)
    record, is_created = create_or_get(
        DoseRecord(
            id=record_id,
            medication=medication,
            scheduled_at=scheduled_at,
            status=status,
            acted_at=acted_at,
            dose_amount=dose_amount or (event or medication).dose_amount,
            dose_unit=dose_unit or (event or medication).dose_unit,
            recorded_by=user,
        )
    )
    if record.medication_id != medication.id:
        raise Http404
    if not is_created:
        return record, False
    if medication.records.count() > MAX_RECORDS_PER_MEDICATION:
        message = "This medication’s history is full. Add it again as a new medication."
        raise ApiError(message, code="too_many_records")

    if event:
        update_event_status(event)
        if is_off_schedule(event, medication):
            # Once taken, the event can cover an upcoming slot.
            regenerate_events(medication=medication)
    elif scheduled_at and status == DoseStatus.TAKEN:
        # Skipping a reminder of the time before an edit must not remove the dose at the new time.
        restore_event(record=record, scheduled_at=scheduled_at)
    publish_baby_change(baby_id=medication.baby_id, resource="doses")
    return record, True


@transaction.atomic
def void_record(*, user: User, record_id: UUID) -> None:
    record = get_object_or_404(DoseRecord, id=record_id)
    medications = Medication.objects.filter_by_member(user).lock_rows()
    medication = get_object_or_404(medications, id=record.medication_id)
    record.is_voided = True
    record.save(update_fields=["is_voided"])
    if event := find_event(medication=medication, scheduled_at=record.scheduled_at):
        extend_events(medications=[medication])
        update_event_status(event)
        if event.scheduled_at > timezone.now() or is_off_schedule(event, medication):
            # While it was recorded, edits did not apply to the event, and it covered a slot.
            regenerate_events(medication=medication)
    publish_baby_change(baby_id=medication.baby_id, resource="doses")
