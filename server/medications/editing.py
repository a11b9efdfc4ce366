"""Creating, changing and deleting a medication."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404

from accounts.models import User
from babies.models import BabyProfile
from core.errors import ApiError
from core.idempotency import create_or_get
from live_updates.publishing import publish_baby_change
from medications.models import Medication
from medications.photos import delete_files_on_commit
from medications.scheduling import (
    extend_events,
    extend_outdated_schedules,
    generate_first_events,
    regenerate_events,
)

MAX_MEDICATIONS_PER_BABY = 100


def validate_schedule(medication: Medication) -> None:
    """Check the rules that span fields, after a partial update has been applied to the row."""
    if medication.end_date and medication.end_date < medication.start_date:
        message = "Choose an end date on or after the start date."
        raise ApiError(message, code="invalid", field="end_date")
    if medication.is_as_needed and medication.times:
        raise ApiError("An as-needed medication has no set times.", code="invalid", field="times")
    if not medication.is_as_needed and not medication.times:
        raise ApiError("Add at least one time.", code="invalid", field="times")


def publish_schedule_change(*, baby_id: UUID) -> None:
    publish_baby_change(baby_id=baby_id, resource="medications")
    publish_baby_change(baby_id=baby_id, resource="doses")


@transaction.atomic
def create_medication(
    *, user: User, medication_id: UUID, baby_id: UUID, fields: dict[str, Any]
) -> tuple[Medication, bool]:
    """Return (medication, is_created). A repeated `medication_id` returns the existing row."""
    # The lock serializes the count against the maximum.
    baby = get_object_or_404(BabyProfile.objects.filter_by_member(user).lock_rows(), id=baby_id)
    medication = Medication(id=medication_id, baby=baby, **fields)
    validate_schedule(medication)
    medication, is_created = create_or_get(medication)
    if medication.baby_id != baby.id:
        raise Http404
    if not is_created:
        return medication, False
    if baby.medications.count() > MAX_MEDICATIONS_PER_BABY:
        raise ApiError(
            f"A profile holds up to {MAX_MEDICATIONS_PER_BABY} medications. "
            "Delete an old one to add this one.",
            code="too_many_medications",
        )
    generate_first_events(medication=medication)
    publish_schedule_change(baby_id=baby.id)
    return medication, True


def update_medication(*, medication: Medication, changes: dict[str, Any]) -> None:
    """The caller has locked the row of `medication`."""
    # Doses of earlier today belong to the schedule as it was before this change.
    extend_events(medications=[medication])
    for name, value in changes.items():
        setattr(medication, name, value)
    validate_schedule(medication)
    medication.save(update_fields=list(changes))
    regenerate_events(medication=medication)
    publish_schedule_change(baby_id=medication.baby_id)


def apply_time_zone_change(*, baby: BabyProfile) -> None:
    """Move the upcoming doses to the time zone that has been saved on `baby`."""
    extend_outdated_schedules(medications=baby.medications.all())
    publish_baby_change(baby_id=baby.id, resource="doses")


def delete_medication(*, medication: Medication) -> None:
    """The caller has locked the row of `medication`."""
    delete_files_on_commit([medication.pill_photo.name])
    medication.delete()
    publish_schedule_change(baby_id=medication.baby_id)
