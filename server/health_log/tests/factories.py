from decimal import Decimal

import factory
from django.utils import timezone

from babies.tests.factories import BabyProfileFactory
from health_log.models import HealthLogEntry


class TemperatureEntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = HealthLogEntry

    baby = factory.SubFactory(BabyProfileFactory)
    recorded_by = factory.SelfAttribute("baby.user")
    observed_at = factory.LazyFunction(timezone.now)
    degrees = Decimal("101.2")
    unit = "F"
