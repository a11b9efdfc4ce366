"""Listing, creating, deleting and restoring health log entries."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import User
from babies.queries import get_member_baby, lock_member_baby
from core.compiled_queries import (
    BoundQuery,
    Parameter,
    Row,
    compile_row_query,
)
from core.errors import ApiError
from health_log.models import HealthLogEntry
from live_updates.publishing import publish_baby_change

LIVE_RESOURCE = "health-log"
MAX_ENTRIES_PER_BABY = 20_000
# The longest summary covers 30 days by the clock of the phone, which can be slow.
LISTED_PERIOD = timedelta(days=31)

ENTRIES = HealthLogEntry.objects.annotate(recorder_name=F("recorded_by__display_name")).values()
ENTRY_QUERY = compile_row_query(ENTRIES.filter(id=Parameter("entry_id")))
RECENT_ENTRIES_QUERY = compile_row_query(
    ENTRIES.filter(
        baby=Parameter("baby_id"), observed_at__gte=Parameter("start"), is_deleted=False
    ).order_by("observed_at", "id")
)


def get_entry(*, entry_id: UUID) -> Row:
    return ENTRY_QUERY.bind_values(entry_id=entry_id).get_first_or_404()


def list_recent_entries(*, user: User, baby_id: UUID) -> BoundQuery[Row]:
    baby = get_member_baby(user=user, baby_id=baby_id)
    return RECENT_ENTRIES_QUERY.bind_values(baby_id=baby.id, start=timezone.now() - LISTED_PERIOD)


@transaction.atomic
def create_entry(*, user: User, entry_id: UUID, baby_id: UUID, **fields: Any) -> bool:
    """Return whether a row was created. A repeated `entry_id` changes nothing."""
    baby = lock_member_baby(user=user, baby_id=baby_id)
    entry, is_created = HealthLogEntry.objects.get_or_create(
        id=entry_id, defaults={"baby": baby, "recorded_by": user, **fields}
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
