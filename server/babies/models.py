import uuid

from django.db import models

from accounts.models import User


class BabyProfileQuerySet(models.QuerySet["BabyProfile"]):
    def filter_by_member(self, user: User) -> "BabyProfileQuerySet":
        return self.filter(members__user=user)


class BabyProfile(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="owned_babies")
    nickname = models.CharField(max_length=30)
    birth_date = models.DateField()
    weight_kg = models.DecimalField(max_digits=5, decimal_places=3, null=True, blank=True)
    time_zone = models.CharField(max_length=64)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = BabyProfileQuerySet.as_manager()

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
