"""Invitations, and the members of a shared baby."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.codes import hash_code
from accounts.locking import lock_user
from accounts.models import User
from babies.models import BabyMember, BabyProfile, Invitation, list_member_user_ids
from babies.profiles import add_member, lock_baby, require_owner
from core.errors import ApiError
from live_updates.publishing import publish_change

INVITATION_LIFETIME = timedelta(hours=48)
MAX_INVITATIONS_PER_BABY = 10
MAX_MEMBERS_PER_BABY = 10
# Omits 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_GROUP_LENGTH = 5
RESOURCES_WITH_CAREGIVER_NAMES = ("babies", "doses", "health-log")


class InvalidInvitationError(ApiError):
    def __init__(self) -> None:
        message = "That code is wrong, used or expired. Check it, or ask for a new one."
        super().__init__(message, code="invalid_code", field="code")


def validate_member_limit(*, member_count: int) -> None:
    if member_count >= MAX_MEMBERS_PER_BABY:
        message = f"A baby can have up to {MAX_MEMBERS_PER_BABY} caregivers."
        raise ApiError(message, code="too_many_members")


@transaction.atomic
def create_invitation(*, baby_id: UUID) -> tuple[Invitation, str]:
    """Return a new invitation and its code."""
    baby = lock_baby(baby_id=baby_id)
    validate_member_limit(member_count=baby.members.count())
    now = timezone.now()
    if baby.invitations.filter(expires_at__gt=now).count() >= MAX_INVITATIONS_PER_BABY:
        message = f"You have {MAX_INVITATIONS_PER_BABY} unused invitations. Cancel one first."
        raise ApiError(message, code="too_many_invitations")
    code = "-".join(get_random_string(CODE_GROUP_LENGTH, CODE_ALPHABET) for _ in range(2))
    invitation = baby.invitations.create(
        code_hash=hash_code(code), expires_at=now + INVITATION_LIFETIME
    )
    return invitation, code


@transaction.atomic
def accept_invitation(*, user: User, code: str) -> BabyProfile:
    """Make `user` a member. A refusal rolls back, and so leaves the code usable."""
    code_hash = hash_code(code)
    lock_user(user=user)
    baby = BabyProfile.objects.filter(invitations__code_hash=code_hash).lock_rows().first()
    # A concurrent request can have used the code while this one waited for the lock.
    invitations = Invitation.objects.filter(code_hash=code_hash, expires_at__gt=timezone.now())
    deleted_count, _ = invitations.delete()
    if baby is None or deleted_count == 0:
        raise InvalidInvitationError
    member_user_ids = list_member_user_ids(baby_id=baby.pk)
    if user.pk in member_user_ids:
        message = "You already care for this baby. The code is for someone else to use."
        raise ApiError(message, code="already_member", field="code")
    validate_member_limit(member_count=len(member_user_ids))
    add_member(baby=baby, user=user)
    publish_change(user_ids=[*member_user_ids, user.pk], resource="babies")
    return baby


@transaction.atomic
def remove_member(*, baby_id: UUID, member_id: UUID, user: User) -> None:
    """End a membership on behalf of `user`, who must be the owner or that member."""
    baby = lock_baby(baby_id=baby_id)
    member = get_object_or_404(baby.members, pk=member_id)
    if member.user_id != user.pk:
        require_owner(baby=baby, user=user)
        # The removed member could otherwise return with another code that they were sent.
        baby.invitations.all().delete()
    elif baby.user_id == user.pk:
        message = "You created this profile, so you can’t leave it. You can delete it instead."
        raise ApiError(message, code="owner_cannot_leave")
    publish_change(user_ids=list_member_user_ids(baby_id=baby.pk), resource="babies")
    member.delete()


def publish_caregiver_change(*, user: User) -> None:
    """Notify everyone who shares a baby with `user` that the name on their records changed."""
    other_members = BabyMember.objects.filter(baby__members__user=user).exclude(user=user)
    user_ids = set(other_members.values_list("user_id", flat=True))
    for resource in RESOURCES_WITH_CAREGIVER_NAMES:
        publish_change(user_ids=user_ids, resource=resource)


def rename_caregiver(*, user: User, display_name: str) -> None:
    user.display_name = display_name
    user.save(update_fields=["display_name"])
    publish_caregiver_change(user=user)
