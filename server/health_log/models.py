import uuid
from decimal import Decimal

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q

from accounts.models import User
from babies.models import BabyProfile

MAX_NOTE_LENGTH = 300
MAX_SYMPTOM_NAME_LENGTH = 80


class TemperatureUnit(models.TextChoices):
    FAHRENHEIT = "F"
    CELSIUS = "C"


class TemperatureMethod(models.TextChoices):
    RECTAL = "rectal"
    FOREHEAD = "forehead"
    EAR = "ear"
    ARMPIT = "armpit"


# Inclusive. src/utils/healthLog/temperatureForm.js repeats them for offline validation.
PLAUSIBLE_RANGES = {"F": (Decimal(86), Decimal("111.2")), "C": (Decimal(30), Decimal(44))}


class HealthLogEntry(models.Model):
    """A temperature reading, or a copy of a symptom check's result as the caregiver saw it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    baby = models.ForeignKey(
        BabyProfile, models.CASCADE, related_name="health_log_entries", db_index=False
    )
    observed_at = models.DateTimeField()
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    recorded_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="+")
    # A deleted entry keeps its row, for Undo and so that a late retry cannot recreate it.
    is_deleted = models.BooleanField(default=False)

    # Stored in the unit that was typed, because a conversion could round across a threshold.
    degrees = models.DecimalField(max_digits=5, decimal_places=2, null=True, blank=True)
    unit = models.CharField(max_length=1, blank=True)
    method = models.CharField(max_length=10, blank=True)

    symptom_names = ArrayField(models.CharField(max_length=MAX_SYMPTOM_NAME_LENGTH), default=list)
    has_fever = models.BooleanField(default=False)
    care_level = models.CharField(max_length=20, blank=True)
    urgency = models.CharField(max_length=20, blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="health_log_entry_is_temperature_or_symptom_check",
                condition=Q(degrees__isnull=False, care_level="")
                | (Q(degrees__isnull=True) & ~Q(care_level="")),
            ),
            models.CheckConstraint(
                name="health_log_temperature_is_plausible",
                condition=Q(degrees__isnull=True)
                | Q(unit="F", degrees__range=PLAUSIBLE_RANGES["F"])
                | Q(unit="C", degrees__range=PLAUSIBLE_RANGES["C"]),
            ),
        ]
        indexes = [models.Index(name="health_log_by_observed_at", fields=["baby", "observed_at"])]

    def __str__(self) -> str:
        return str(self.id)
