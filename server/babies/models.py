import uuid
from decimal import Decimal

from django.db import models

from accounts.models import User

MIN_WEIGHT_KG = Decimal("0.3")
MAX_WEIGHT_KG = Decimal("40")


class BabyProfileQuerySet(models.QuerySet["BabyProfile"]):
    def filter_by_member(self, user: User) -> "BabyProfileQuerySet":
        return self.filter(members__user=user)

    def lock_rows(self) -> "BabyProfileQuerySet":
        return self.select_for_update(of=["self"], no_key=True)

    def annotate_is_shared(self) -> "BabyProfileQuerySet":
        other_members = BabyMember.objects.filter(baby=models.OuterRef("pk")).exclude(
            user=models.OuterRef("user")
        )
        return self.annotate(is_shared=models.Exists(other_members))


class BabyProfile(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="owned_babies")
    nickname = models.CharField(max_length=30)
    birth_date = models.DateField()
    weight_kg = models.DecimalField(max_digits=5, decimal_places=3, null=True, blank=True)
    time_zone = models.CharField(max_length=64)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = BabyProfileQuerySet.as_manager()

    class Meta:
        constraints = [
            models.CheckConstraint(name="baby_has_nickname", condition=~models.Q(nickname="")),
            models.CheckConstraint(
                name="baby_weight_is_plausible",
                condition=models.Q(weight_kg__range=(MIN_WEIGHT_KG, MAX_WEIGHT_KG)),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class BabyMember(models.Model):
    """A caregiver's access to a baby. The owner has a row too."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    baby = models.ForeignKey(BabyProfile, on_delete=models.CASCADE, related_name="members")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="baby_memberships")
    joined_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "baby"], name="unique_baby_member")]

    def __str__(self) -> str:
        return str(self.id)


def list_member_user_ids(*, baby_id: uuid.UUID) -> list[uuid.UUID]:
    return list(BabyMember.objects.filter(baby_id=baby_id).values_list("user_id", flat=True))


class Invitation(models.Model):
    """An unused invitation to become a member. Only the hash of its code is stored."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    baby = models.ForeignKey(BabyProfile, on_delete=models.CASCADE, related_name="invitations")
    code_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return str(self.id)
