from functools import partial

import pytest

from discounts.tests.factories import DiscountOfferFactory
from drugs.tests.factories import DrugFactory


@pytest.fixture
def amoxicillin(db):
    return DrugFactory(rxcui="723", name="amoxicillin")


@pytest.fixture
def create_offer(amoxicillin):
    return partial(DiscountOfferFactory, drug=amoxicillin)
