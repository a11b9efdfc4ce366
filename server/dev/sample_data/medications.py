"""Bean is three days into a fever. Alex and Sam take turns giving the doses."""

import uuid
from collections.abc import Sequence
from datetime import datetime, time, timedelta
from decimal import Decimal
from itertools import cycle
from typing import Any
from zoneinfo import ZoneInfo

from django.utils import timezone

from accounts.models import User
from babies.models import BabyProfile
from dev.sample_data.accounts import PARENT_EMAIL
from drugs.models import Drug
from medications.editing import create_medication
from medications.models import MISSED_AFTER, DoseStatus, Medication
from medications.planning import get_daily_schedule
from medications.recording import record_dose

ACETAMINOPHEN_HOURS_AGO = [46, 39, 31.5, 22, 14, 2.5]
IBUPROFEN_HOURS_AGO = [35, 26, 9]
RECORDING_DELAY = timedelta(minutes=4)


def add_medication(baby: BabyProfile, *, rxcui: str, **fields: Any) -> Medication:
    drug = Drug.objects.filter(rxcui=rxcui).first()
    medication, _ = create_medication(
        user=baby.user, medication_id=uuid.uuid4(), baby_id=baby.id, fields={"drug": drug, **fields}
    )
    return medication


def record_doses(medication: Medication, dose_times: list[datetime]) -> None:
    caregivers = User.objects.filter(baby_memberships__baby=medication.baby).order_by("email")
    for dose_time, caregiver in zip(dose_times, cycle(caregivers), strict=False):
        record_dose(
            user=caregiver,
            record_id=uuid.uuid4(),
            medication_id=medication.id,
            scheduled_at=None if medication.is_as_needed else dose_time,
            status=DoseStatus.TAKEN,
            acted_at=dose_time + RECORDING_DELAY,
        )


def add_scheduled_medication(baby: BabyProfile, **fields: Any) -> None:
    medication = add_medication(baby, **fields)
    now = timezone.now()
    schedule = get_daily_schedule(medication)
    slots = schedule.list_slots(medication.start_date, schedule.get_date(now))
    record_doses(medication, sorted(slot for slot in slots if slot + MISSED_AFTER <= now))


def add_as_needed_medication(
    baby: BabyProfile, *, hours_ago: Sequence[float], **fields: Any
) -> None:
    medication = add_medication(baby, is_as_needed=True, dose_unit="ml", **fields)
    record_doses(medication, [timezone.now() - timedelta(hours=hours) for hours in hours_ago])


def load_sample_data() -> None:
    baby = BabyProfile.objects.filter(user__email=PARENT_EMAIL, nickname="Bean").first()
    if baby is None or baby.medications.exists():
        return
    today = timezone.localdate(timezone=ZoneInfo(baby.time_zone))
    fever_start_date = today - timedelta(days=2)
    add_scheduled_medication(
        baby,
        rxcui="723",
        display_name="Amoxicillin",
        strength="400 mg/5 mL",
        dose_amount=Decimal("4.5"),
        dose_unit="ml",
        instructions="Shake well. Finish the whole course.",
        times=[time(8), time(20)],
        start_date=fever_start_date,
        end_date=fever_start_date + timedelta(days=9),
    )
    add_scheduled_medication(
        baby,
        rxcui="2418",
        display_name="Vitamin D",
        form="drops",
        dose_amount=Decimal(1),
        dose_unit="drops",
        times=[time(12)],
        start_date=today - timedelta(days=5),
    )
    add_as_needed_medication(
        baby,
        hours_ago=ACETAMINOPHEN_HOURS_AGO,
        rxcui="161",
        display_name="Acetaminophen",
        strength="160 mg/5 mL",
        dose_amount=Decimal("2.5"),
        instructions="For fever or pain.",
        min_interval_hours=4,
        max_doses_per_day=5,
        start_date=fever_start_date,
    )
    add_as_needed_medication(
        baby,
        hours_ago=IBUPROFEN_HOURS_AGO,
        rxcui="5640",
        display_name="Ibuprofen",
        strength="50 mg/1.25 mL",
        dose_amount=Decimal("1.25"),
        instructions="Give with a feeding.",
        min_interval_hours=6,
        max_doses_per_day=4,
        start_date=fever_start_date,
    )
