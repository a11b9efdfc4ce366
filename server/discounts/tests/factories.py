from datetime import date
from decimal import Decimal

import factory

from discounts.models import DiscountOffer
from drugs.tests.factories import DrugFactory
from places.tests.factories import PharmacyFactory


class DiscountOfferFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DiscountOffer

    drug = factory.SubFactory(DrugFactory)
    strength = "400 mg/5 mL"
    quantity = 100
    unit = "mL"
    pharmacy_chain = PharmacyFactory.chain
    price = Decimal("7.40")
    bin = "003858"
    pcn = "A4"
    group = "0071"
    member_id = "000123"
    valid_until = date(2099, 12, 31)
