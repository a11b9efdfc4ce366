"""Writes the DoseEvent rows that medications.planning decides on."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from medications.models import DoseEvent, Medication
from medications.planning import (
    EventPlan,
    GenerationState,
    StoredEvent,
    is_generation_behind,
    is_today_missing,
    plan_events,
)

# An event older than this cannot cover a slot of yesterday or later.
COVERING_EVENT_MAX_AGE = timedelta(days=3)


def load_recent_events(medications: Sequence[Medication]) -> dict[UUID, list[StoredEvent]]:
    """Return the events that can cover a slot, by medication id."""
    events = DoseEvent.objects.filter(
        medication__in=medications, scheduled_at__gte=timezone.now() - COVERING_EVENT_MAX_AGE
    )
    events_by_medication_id = defaultdict(list)
    for event in map(StoredEvent._make, events.values_list(*StoredEvent._fields)):
        events_by_medication_id[event.medication_id].append(event)
    return events_by_medication_id


def save_generation_state(plans: Sequence[EventPlan]) -> None:
    """Send one UPDATE for all the medications that get the same date and time zone."""
    ids_by_state = defaultdict(list)
    for plan in plans:
        medication = plan.medication
        state = (plan.generated_through, medication.time_zone)
        if state != (medication.generated_through, medication.generated_time_zone):
            medication.generated_through, medication.generated_time_zone = state
            ids_by_state[state].append(medication.id)
    for (last_date, time_zone), ids in ids_by_state.items():
        medications = Medication.objects.filter(id__in=ids)
        medications.update(generated_through=last_date, generated_time_zone=time_zone)


def apply_plans(plans: Sequence[EventPlan]) -> None:
    new_events = []
    for plan in plans:
        quantity = plan.medication.get_quantity()
        if plan.removed_times:
            plan.medication.events.filter(scheduled_at__in=plan.removed_times).delete()
        if plan.outdated_event_ids:
            DoseEvent.objects.filter(id__in=plan.outdated_event_ids).update(**quantity)
        new_events += [
            DoseEvent(medication_id=plan.medication.id, scheduled_at=time, **quantity)
            for time in plan.added_times
        ]
    DoseEvent.objects.bulk_create(new_events)
    save_generation_state(plans)


def generate_first_events(*, medication: Medication) -> None:
    """The current transaction has inserted the row of `medication`."""
    if is_generation_behind(medication):
        plan = plan_events(medication=medication, recent_events=[], include_passed_times=True)
        apply_plans([plan])


def regenerate_events(*, medication: Medication) -> None:
    """Make the future pending events match `medication`, whose row the caller has locked."""
    recent_events = load_recent_events([medication])[medication.id]
    plan = plan_events(
        medication=medication, recent_events=recent_events, include_passed_times=False
    )
    apply_plans([plan])


def extend_events(*, medications: Iterable[Medication]) -> None:
    """Generate the events that `medications` lack. The caller has locked their rows."""
    outdated_medications = list(filter(is_generation_behind, medications))
    if not outdated_medications:
        return
    for medication in outdated_medications:
        if medication.generated_time_zone != medication.time_zone:
            # After waiting for a lock, PostgreSQL rereads the medication but not the joined baby.
            medication.baby.refresh_from_db(fields=["time_zone"])
    recent_events = load_recent_events(outdated_medications)
    plans = [
        plan_events(
            medication=medication,
            recent_events=recent_events[medication.id],
            include_passed_times=is_today_missing(medication),
        )
        for medication in outdated_medications
    ]
    apply_plans(plans)


def extend_outdated_schedules(*, medications: Iterable[Medication | GenerationState]) -> None:
    outdated_ids = [medication.id for medication in medications if is_generation_behind(medication)]
    if not outdated_ids:
        return
    # The rows are read again under the lock, because an edit may have committed since.
    locked_medications = Medication.objects.lock_rows().filter(id__in=outdated_ids).order_by("id")
    with transaction.atomic():
        extend_events(medications=locked_medications)
