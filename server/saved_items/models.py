import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone


class SavedType(models.TextChoices):
    CONDITION = "condition"
    DRUG = "drug"
    DOCTOR = "doctor"
    HOSPITAL = "hospital"
    PHARMACY = "pharmacy"
    ARTICLE = "article"


class SavedItem(models.Model):
    """`ref_id` is not a foreign key, because the item outlives a target that an editor deletes."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # The unique constraint's index starts with this column.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="saved_items", db_index=False
    )
    type = models.CharField(max_length=10, choices=SavedType)
    ref_id = models.CharField(max_length=80)
    title = models.CharField(help_text="The target's title when it was saved.")
    saved_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="unique_saved_item", fields=["user", "type", "ref_id"]),
            models.CheckConstraint(
                name="saved_item_type", condition=models.Q(type__in=SavedType.values)
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
