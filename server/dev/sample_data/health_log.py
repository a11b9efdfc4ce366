"""Bean's fever. It peaks before the sample doses of fever medicine, and falls after them."""

from datetime import timedelta
from itertools import cycle

from django.utils import timezone

from accounts.models import User
from babies.models import BabyProfile
from conditions.choices import CareLevel, Urgency
from dev.sample_data.accounts import PARENT_EMAIL
from health_log.models import HealthLogEntry, TemperatureMethod, TemperatureUnit

# (hours ago, degrees Fahrenheit, note)
READINGS = [
    (72.5, "100.5", "Felt warm after a nap."),
    (66, "99.6", ""),
    (59, "100.7", ""),
    (52, "99.9", "Fussy, and pulling at the left ear."),
    (48.5, "100.9", ""),
    (46.1, "102.1", ""),
    (43.5, "100.2", ""),
    (39.1, "102.4", "Woke up crying."),
    (35.1, "103.1", "Took only half a bottle."),
    (31.6, "101.8", ""),
    (29, "100.1", ""),
    (26.1, "102.6", ""),
    (22.1, "101.5", ""),
    (19, "99.8", "Playing again. Five wet diapers so far."),
    (14.1, "101.9", ""),
    (9.1, "101.6", ""),
    (6, "99.7", ""),
    (2.6, "101.3", ""),
    (0.5, "100.6", "Drinking well."),
]


def load_sample_data() -> None:
    baby = BabyProfile.objects.filter(user__email=PARENT_EMAIL, nickname="Bean").first()
    if baby is None or baby.health_log_entries.exists():
        return
    now = timezone.now()
    caregivers = cycle(User.objects.filter(baby_memberships__baby=baby).order_by("email"))
    HealthLogEntry.objects.bulk_create(
        HealthLogEntry(
            baby=baby,
            recorded_by=next(caregivers),
            observed_at=now - timedelta(hours=hours_ago),
            degrees=degrees,
            unit=TemperatureUnit.FAHRENHEIT,
            method=TemperatureMethod.RECTAL,
            note=note,
        )
        for hours_ago, degrees, note in READINGS
    )
    HealthLogEntry.objects.create(
        baby=baby,
        recorded_by=baby.user,
        observed_at=now - timedelta(hours=48.3),
        symptom_names=["Fever", "Pulling at an ear", "Runny nose"],
        has_fever=True,
        care_level=CareLevel.SEE_DOCTOR,
        urgency=Urgency.WITHIN_24_HOURS,
    )
