"""Creation, update and deletion of baby profiles."""

from datetime import date
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.locking import lock_user
from accounts.models import User
from babies.models import BabyMember, BabyProfile
from core.errors import ApiError
from core.idempotency import create_or_get
from live_updates.publishing import publish_baby_change, publish_change
from medications.editing import apply_time_zone_change
from medications.photos import delete_files_on_commit

MAX_BABIES_PER_USER = 20
MAX_AGE_YEARS = 18

MEMBERS_WITH_LOCKED_BABY = BabyMember.objects.select_related("baby").select_for_update(
    of=["baby"], no_key=True
)


def lock_baby(*, baby_id: UUID) -> BabyProfile:
    return get_object_or_404(BabyProfile.objects.lock_rows(), pk=baby_id)


def require_owner(*, baby: BabyProfile, user: User) -> None:
    if baby.user_id != user.pk:
        message = "Only the caregiver who created this profile can do that."
        raise ApiError(message, code="owner_only", status_code=403)


def validate_birth_date(*, birth_date: date, time_zone: str) -> None:
    today = timezone.localdate(timezone=ZoneInfo(time_zone))
    if birth_date > today:
        message = "The birth date can’t be in the future."
        raise ApiError(message, code="invalid", field="birth_date")
    if birth_date.year < today.year - MAX_AGE_YEARS:
        raise ApiError("Check the year of the birth date.", code="invalid", field="birth_date")


def add_member(*, baby: BabyProfile, user: User) -> None:
    """The caller holds the lock of `user`."""
    if user.baby_memberships.count() >= MAX_BABIES_PER_USER:
        message = f"You can have up to {MAX_BABIES_PER_USER} baby profiles. Remove one first."
        raise ApiError(message, code="too_many_babies")
    BabyMember.objects.create(baby=baby, user=user)


@transaction.atomic
def create_baby(*, user: User, baby_id: UUID, fields: dict[str, Any]) -> None:
    """Create the profile. A repeated request with the same `baby_id` updates it instead."""
    validate_birth_date(birth_date=fields["birth_date"], time_zone=fields["time_zone"])
    lock_user(user=user)
    baby, is_created = create_or_get(BabyProfile(pk=baby_id, user=user, **fields))
    if is_created:
        add_member(baby=baby, user=user)
        publish_change(user_ids=[user.pk], resource="babies")
    elif baby.user_id == user.pk:
        update_baby(baby_id=baby_id, fields=fields)
    else:
        raise Http404


@transaction.atomic
def update_baby(*, baby_id: UUID, fields: dict[str, Any]) -> None:
    baby = lock_baby(baby_id=baby_id)
    previous_time_zone = baby.time_zone
    for name, value in fields.items():
        setattr(baby, name, value)
    if "birth_date" in fields:
        validate_birth_date(birth_date=baby.birth_date, time_zone=baby.time_zone)
    baby.save()
    if baby.time_zone != previous_time_zone:
        apply_time_zone_change(baby=baby)
    publish_baby_change(baby_id=baby.pk, resource="babies")


@transaction.atomic
def delete_baby(*, baby_id: UUID, user: User) -> None:
    """Delete the profile on behalf of `user`, who must be its owner."""
    members = list(MEMBERS_WITH_LOCKED_BABY.filter(baby_id=baby_id))
    user_ids = [member.user_id for member in members]
    if user.pk not in user_ids:
        raise Http404
    baby = members[0].baby
    require_owner(baby=baby, user=user)
    publish_change(user_ids=user_ids, resource="babies")
    # Without these locks, a concurrent request could add a dose or a photo to a deleted row.
    medications = baby.medications.select_for_update().order_by("id")
    delete_files_on_commit(medications.values_list("pill_photo", flat=True))
    baby.delete()
