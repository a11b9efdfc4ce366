import uuid
from datetime import datetime, timedelta
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.core.files.storage import Storage, storages
from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from uuid_utils.compat import uuid7

from accounts.models import User
from babies.models import BabyProfile
from drugs.choices import DoseForm
from drugs.models import Drug

# src/utils/doses/doseList.js repeats this value for a phone that is offline.
MISSED_AFTER = timedelta(minutes=60)


class DoseUnit(models.TextChoices):
    ML = "ml"
    MG = "mg"
    DROPS = "drops"
    TABLET = "tablet"


class DoseStatus(models.TextChoices):
    PENDING = "pending"
    TAKEN = "taken"
    SKIPPED = "skipped"
    # Derived from the clock by derive_status, and never stored.
    MISSED = "missed"


RECORD_STATUSES = [DoseStatus.TAKEN.value, DoseStatus.SKIPPED.value]


def derive_status(*, stored_status: str, scheduled_at: datetime) -> str:
    if stored_status == DoseStatus.PENDING and timezone.now() >= scheduled_at + MISSED_AFTER:
        return DoseStatus.MISSED.value
    return stored_status


def get_private_storage() -> Storage:
    return storages["private"]


class DoseQuantity(models.Model):
    """Events and records hold their own copy, so that an edit does not change the history."""

    dose_amount = models.DecimalField(max_digits=7, decimal_places=3)
    dose_unit = models.CharField(max_length=10, choices=DoseUnit.choices)

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(name="%(class)s_positive_amount", condition=Q(dose_amount__gt=0))
        ]

    def get_quantity(self) -> dict[str, Any]:
        return {"dose_amount": self.dose_amount, "dose_unit": self.dose_unit}


class MedicationQuerySet(models.QuerySet["Medication"]):
    def filter_by_member(self, user: User) -> "MedicationQuerySet":
        return self.filter(baby__members__user=user)

    def lock_rows(self) -> "MedicationQuerySet":
        """Every write to a medication, its events or its records holds this lock."""
        return self.select_related("baby").select_for_update(of=["self"])


class Medication(DoseQuantity):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    baby = models.ForeignKey(BabyProfile, models.CASCADE, related_name="medications")
    drug = models.ForeignKey(Drug, models.SET_NULL, null=True, blank=True, related_name="+")
    display_name = models.CharField(max_length=100)
    strength = models.CharField(max_length=100, blank=True)
    form = models.CharField(max_length=20, choices=DoseForm.choices, default=DoseForm.LIQUID)
    instructions = models.CharField(max_length=500, blank=True)
    # Clock times in the baby's time zone, ascending. Empty for an as-needed medication.
    times = ArrayField(models.TimeField(), default=list, blank=True)
    start_date = models.DateField()
    end_date = models.DateField(null=True, blank=True)
    active = models.BooleanField(default=True)
    is_as_needed = models.BooleanField(default=False)
    min_interval_hours = models.DecimalField(max_digits=4, decimal_places=2, null=True, blank=True)
    max_doses_per_day = models.PositiveSmallIntegerField(null=True, blank=True)
    pill_photo = models.ImageField(storage=get_private_storage, upload_to="medications", blank=True)
    # The last date and the time zone that events were generated for.
    generated_through = models.DateField(null=True, editable=False)
    generated_time_zone = models.CharField(max_length=64, editable=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = MedicationQuerySet.as_manager()

    class Meta(DoseQuantity.Meta):
        constraints = [
            *DoseQuantity.Meta.constraints,
            models.CheckConstraint(
                name="medication_ends_after_start", condition=Q(end_date__gte=F("start_date"))
            ),
            models.CheckConstraint(
                name="medication_has_times_unless_as_needed",
                condition=Q(is_as_needed=True, times__len=0)
                | Q(is_as_needed=False, times__len__gt=0),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def time_zone(self) -> str:
        return self.baby.time_zone


class DoseEvent(DoseQuantity):
    """A scheduled dose. `status` and `acted_at` summarize the records for its time."""

    # Time-ordered, so that a week of new events is written to one index page.
    id = models.UUIDField(primary_key=True, default=uuid7, editable=False)
    medication = models.ForeignKey(
        Medication, models.CASCADE, related_name="events", db_index=False
    )
    scheduled_at = models.DateTimeField()
    status = models.CharField(max_length=10, default=DoseStatus.PENDING.value)
    acted_at = models.DateTimeField(null=True, blank=True)

    class Meta(DoseQuantity.Meta):
        constraints = [
            *DoseQuantity.Meta.constraints,
            # A medication's rows are spread over the table, so reads use the index alone.
            models.UniqueConstraint(
                name="unique_dose_event_time",
                fields=["medication", "scheduled_at"],
                include=["id", "status", "acted_at", "dose_amount", "dose_unit"],
            ),
            models.CheckConstraint(
                name="dose_event_has_acted_at_unless_pending",
                condition=Q(status=DoseStatus.PENDING.value, acted_at__isnull=True)
                | Q(status__in=RECORD_STATUSES, acted_at__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class DoseRecord(DoseQuantity):
    """What a caregiver did. It has no key to its event, which an edit can remove."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    medication = models.ForeignKey(
        Medication, models.CASCADE, related_name="records", db_index=False
    )
    # Null for an unscheduled dose.
    scheduled_at = models.DateTimeField(null=True, blank=True)
    status = models.CharField(max_length=10)
    acted_at = models.DateTimeField()
    recorded_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    # An undone record keeps its row, so that a late retry of its POST cannot restore it.
    is_voided = models.BooleanField(default=False)

    class Meta(DoseQuantity.Meta):
        constraints = [
            *DoseQuantity.Meta.constraints,
            models.CheckConstraint(
                name="dose_record_is_taken_or_skips_a_scheduled_dose",
                condition=Q(status=DoseStatus.TAKEN.value)
                | Q(status=DoseStatus.SKIPPED.value, scheduled_at__isnull=False),
            ),
        ]
        indexes = [
            models.Index(name="dose_record_by_acted_at", fields=["medication", "acted_at"]),
            models.Index(
                name="dose_record_by_scheduled_time",
                fields=["medication", "scheduled_at"],
                include=[
                    "id",
                    "status",
                    "acted_at",
                    "dose_amount",
                    "dose_unit",
                    "recorded_by",
                    "is_voided",
                ],
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
