from datetime import date

import factory

from accounts.tests.factories import UserFactory
from babies.models import BabyMember, BabyProfile


class BabyMemberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BabyMember

    user = factory.SubFactory(UserFactory)


class BabyProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BabyProfile
        skip_postgeneration_save = True

    user = factory.SubFactory(UserFactory)
    nickname = "Bean"
    birth_date = date(2026, 6, 1)
    time_zone = "America/New_York"
    owner_membership = factory.RelatedFactory(
        BabyMemberFactory, "baby", user=factory.SelfAttribute("..user")
    )
