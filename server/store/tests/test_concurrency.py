import uuid
from collections import Counter
from functools import partial
from unittest.mock import patch

import pytest
from django.db import connection

from core.tests.concurrency import run_concurrently
from dev.models import FakePayment
from dev.payments.fake_gateway import FakeGateway
from store.models import Order
from store.tests.factories import VariantFactory
from store.tests.shopper import DECLINED_CARD, get_stock, submit_card

pytestmark = pytest.mark.django_db(transaction=True)

GATEWAY_METHOD_NAMES = ("create_payment", "retrieve_payment", "cancel_payment", "refund_payment")


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_20_concurrent_buyers_of_the_last_5_units_get_exactly_5(create_shopper, variant):
    requests = [partial(create_shopper().post_order, variant) for _ in range(20)]

    assert count_statuses(run_concurrently(*requests)) == {201: 5, 409: 15}
    assert (Order.objects.count(), get_stock(variant)) == (5, 0)


def test_concurrent_repeats_make_one_order_and_one_payment(shopper, variant):
    request = partial(shopper.post_order, variant, id=uuid.uuid4())

    assert count_statuses(run_concurrently(*[request] * 6)) == {201: 1, 200: 5}
    assert (Order.objects.count(), FakePayment.objects.count(), get_stock(variant)) == (1, 1, 4)


def test_carts_in_opposite_order_do_not_deadlock(create_shopper):
    first, second = VariantFactory.create_batch(2, stock=8)
    carts = [(first, second), (second, first)] * 4

    responses = run_concurrently(*[partial(create_shopper().post_order, *cart) for cart in carts])

    assert count_statuses(responses) == {201: 8}


def test_concurrent_settlements_of_a_decline_release_the_stock_once(shopper, variant):
    order = shopper.place_order(variant)
    submit_card(order, DECLINED_CARD)

    settled_orders = run_concurrently(*[partial(shopper.confirm_order, order)] * 5)

    assert {settled["status"] for settled in settled_orders} == {"failed"}
    assert get_stock(variant) == 5


def test_concurrent_settlements_of_a_payment_send_one_email(shopper, variant, mailoutbox):
    order = shopper.place_order(variant)
    submit_card(order)

    run_concurrently(*[partial(shopper.confirm_order, order)] * 5)

    assert len(mailoutbox) == 1


def test_order_is_either_shipped_or_refunded(shopper, variant, mark_order):
    order = shopper.place_paid_order(variant)

    run_concurrently(
        partial(mark_order, order, "shipped"), partial(shopper.post_action, order, "cancel")
    )

    outcome = (Order.objects.get().status, FakePayment.objects.get().is_refunded)
    assert outcome in [("shipped", False), ("cancelled", True)]


@pytest.mark.parametrize("method_name", GATEWAY_METHOD_NAMES)
def test_gateway_is_called_outside_transactions(shopper, variant, method_name):
    call_gateway = getattr(FakeGateway(), method_name)
    transaction_states = set()

    def record_call(**arguments):
        transaction_states.add(connection.in_atomic_block)
        return call_gateway(**arguments)

    with patch.object(FakeGateway, method_name, side_effect=record_call):
        shopper.post_action(shopper.place_order(variant), "cancel")
        shopper.post_action(shopper.place_paid_order(variant), "cancel")

    assert transaction_states == {False}
