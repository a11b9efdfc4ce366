from datetime import date, time
from decimal import Decimal

import factory
from django.utils import timezone

from babies.tests.factories import BabyProfileFactory
from medications.models import DoseRecord, DoseStatus, Medication


class MedicationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Medication

    baby = factory.SubFactory(BabyProfileFactory)
    display_name = "Amoxicillin"
    dose_amount = Decimal("2.5")
    dose_unit = "ml"
    times = [time(8), time(20)]
    start_date = date(2027, 1, 1)


class DoseRecordFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DoseRecord

    medication = factory.SubFactory(MedicationFactory)
    status = DoseStatus.TAKEN
    acted_at = factory.LazyFunction(timezone.now)
    dose_amount = factory.SelfAttribute("medication.dose_amount")
    dose_unit = factory.SelfAttribute("medication.dose_unit")
    recorded_by = factory.SelfAttribute("medication.baby.user")
