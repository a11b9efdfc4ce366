"""The babies that a user is a member of. Any other baby is a 404."""

from uuid import UUID

from django.db.models import Exists, OuterRef

from accounts.models import User
from babies.models import BabyMember, BabyProfile
from core.compiled_queries import BoundQuery, Parameter, compile_instance_query

MEMBER_BABIES = BabyProfile.objects.filter(members__user=Parameter("user_id"))
MEMBER_BABY = MEMBER_BABIES.filter(id=Parameter("baby_id"))
IS_SHARED = Exists(BabyMember.objects.filter(baby=OuterRef("pk")).exclude(user=OuterRef("user")))

BABY_QUERY = compile_instance_query(MEMBER_BABY)
LOCKED_BABY_QUERY = compile_instance_query(MEMBER_BABY.select_for_update(of=["self"], no_key=True))
PROFILE_QUERY = compile_instance_query(MEMBER_BABY, is_shared=IS_SHARED)
PROFILES_QUERY = compile_instance_query(
    MEMBER_BABIES.order_by("created_at", "id"), is_shared=IS_SHARED
)


def get_member_baby(*, user: User, baby_id: UUID) -> BabyProfile:
    return BABY_QUERY.bind_values(user_id=user.pk, baby_id=baby_id).get_first_or_404()


def lock_member_baby(*, user: User, baby_id: UUID) -> BabyProfile:
    return LOCKED_BABY_QUERY.bind_values(user_id=user.pk, baby_id=baby_id).get_first_or_404()


def get_profile(*, user: User, baby_id: UUID) -> BabyProfile:
    """Return the baby, annotated with is_shared."""
    return PROFILE_QUERY.bind_values(user_id=user.pk, baby_id=baby_id).get_first_or_404()


def list_profiles(*, user: User) -> BoundQuery[BabyProfile]:
    """Return the babies, annotated with is_shared."""
    return PROFILES_QUERY.bind_values(user_id=user.pk)
