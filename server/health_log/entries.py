"""Listing, creating, deleting and restoring health log entries."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from babies.models import BabyProfile
from core.errors import ApiError
from core.idempotency import create_or_get
from health_log.models import HealthLogEntry
from live_updates.publishing import publish_baby_change

LIVE_RESOURCE = "health-log"
MAX_ENTRIES_PER_BABY = 20_000
# The longest summary covers 30 days by the clock of the phone, which can be slow.
LISTED_PERIOD = timedelta(days=31)

ENTRY_ROWS: QuerySet[HealthLogEntry, Any] = (
    HealthLogEntry.objects.annotate(recorder_name=F("recorded_by__display_name"))
    .order_by("observed_at", "id")
    .values()
)


def list_recent_entries(*, user: User, baby_id: UUID) -> QuerySet[HealthLogEntry, Any]:
    if not BabyProfile.objects.filter_by_member(user).filter(id=baby_id).exists():
        raise Http404
    return ENTRY_ROWS.filter(
        baby_id=baby_id, observed_at__gte=timezone.now() - LISTED_PERIOD, is_deleted=False
    )


@transaction.atomic
def create_entry(*, user: User, entry_id: UUID, baby_id: UUID, **fields: Any) -> bool:
    """Return whether a row was created. A repeated `entry_id` changes nothing."""
    baby = get_object_or_404(BabyProfile.objects.filter_by_member(user).lock_rows(), id=baby_id)
    entry, is_created = create_or_get(
        HealthLogEntry(id=entry_id, baby=baby, recorded_by=user, **fields)
    )
    if entry.baby_id != baby.id:
        raise Http404
    if not is_created:
        return False
    if baby.health_log_entries.count() > MAX_ENTRIES_PER_BABY:
        message = f"This health log is full. It holds up to {MAX_ENTRIES_PER_BABY:,} entries."
        raise ApiError(message, code="too_many_entries")
    publish_baby_change(baby_id=baby.id, resource=LIVE_RESOURCE)
    return True


def set_entry_deleted(*, user: User, entry_id: UUID, is_deleted: bool) -> None:
    entry = get_object_or_404(HealthLogEntry, id=entry_id, baby__members__user=user)
    HealthLogEntry.objects.filter(id=entry.id).update(is_deleted=is_deleted)
    publish_baby_change(baby_id=entry.baby_id, resource=LIVE_RESOURCE)
