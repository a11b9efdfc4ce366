import uuid

import pytest
import time_machine
from django.utils import timezone

from store.limits import PAYMENT_TIMEOUT
from store.models import Order
from store.payments.gateway import GatewayError, PaymentStatus, get_gateway
from store.tasks import settle_pending_orders
from store.tests.shopper import get_stock


@pytest.fixture
def payment_ref(stripe_server):
    return get_gateway().create_payment(order_id=uuid.uuid4(), amount_cents=800).ref


@pytest.fixture
def timed_out_order_id(stripe_server, settings, shopper, variant):
    """The id of an order whose payment Stripe created without responding."""
    order_id = uuid.uuid4()
    default_timeout = settings.STRIPE_TIMEOUT_SECONDS
    settings.STRIPE_TIMEOUT_SECONDS = 0.2
    stripe_server.is_stalled = True
    assert shopper.post_order(variant, id=order_id).status_code == 503
    stripe_server.is_stalled = False
    settings.STRIPE_TIMEOUT_SECONDS = default_timeout
    return order_id


def test_stripe_receives_the_total_and_no_personal_data(stripe_server, shopper, variant):
    order = shopper.place_order(variant, qty=2)

    [request] = stripe_server.requests
    assert request.headers["Authorization"] == "Bearer sk_test_loopback"
    assert request.params == {
        "amount": "1600",
        "currency": "usd",
        "allowed_payment_method_types[0]": "card",
        "metadata[order_id]": order["id"],
    }


def test_checkout_without_a_key_is_refused_before_any_request(
    stripe_server, settings, shopper, variant
):
    settings.STRIPE_SECRET_KEY = ""

    response = shopper.post_order(variant)

    assert response.json()["message"].startswith("The store isn’t taking payments right now.")
    assert (stripe_server.requests, Order.objects.count()) == ([], 0)


def test_retry_after_a_timeout_reuses_the_payment_and_the_reservation(
    stripe_server, shopper, variant, timed_out_order_id
):
    order = shopper.post_order(variant, id=timed_out_order_id).json()

    assert list(stripe_server.intents) == [order["paymentRef"]]
    assert get_stock(variant) == 4


def test_gateway_timeout_loses_no_stock(variant, timed_out_order_id):
    with time_machine.travel(timezone.now() + PAYMENT_TIMEOUT):
        settle_pending_orders()

    assert (Order.objects.get().status, get_stock(variant)) == ("cancelled", 5)


@pytest.mark.parametrize(
    ("intent_status", "expected"),
    [
        ("requires_payment_method", PaymentStatus.OPEN),
        ("requires_action", PaymentStatus.OPEN),
        ("processing", PaymentStatus.PROCESSING),
        ("succeeded", PaymentStatus.SUCCEEDED),
        ("canceled", PaymentStatus.CANCELLED),
    ],
)
def test_intent_status_is_converted(stripe_server, payment_ref, intent_status, expected):
    stripe_server.intents[payment_ref]["status"] = intent_status

    assert get_gateway().retrieve_payment(payment_ref=payment_ref).status == expected


@pytest.mark.parametrize(
    ("is_declined", "expected"), [(True, PaymentStatus.FAILED), (False, PaymentStatus.CANCELLED)]
)
def test_cancelled_intent_records_whether_it_was_declined(payment_ref, is_declined, expected):
    get_gateway().cancel_payment(payment_ref=payment_ref, is_declined=is_declined)

    assert get_gateway().retrieve_payment(payment_ref=payment_ref).status == expected


def test_cancelling_a_charged_payment_reports_the_charge(stripe_server, payment_ref):
    stripe_server.approve_card(payment_ref)

    payment = get_gateway().cancel_payment(payment_ref=payment_ref, is_declined=False)

    assert payment.status == PaymentStatus.SUCCEEDED


def test_stripe_error_becomes_a_gateway_error(stripe_server):
    with pytest.raises(GatewayError):
        get_gateway().retrieve_payment(payment_ref="pi_missing")


@pytest.mark.parametrize(
    ("first_status", "expected_results", "expected_refund_count"),
    [("succeeded", (True, True), 1), ("pending", (False, False), 1), ("failed", (False, True), 2)],
)
def test_refund_is_sent_again_only_after_a_failure(
    stripe_server, payment_ref, first_status, expected_results, expected_refund_count
):
    stripe_server.approve_card(payment_ref)

    stripe_server.next_refund_status = first_status
    first_result = get_gateway().refund_payment(payment_ref=payment_ref)
    stripe_server.next_refund_status = "succeeded"
    second_result = get_gateway().refund_payment(payment_ref=payment_ref)

    assert (first_result, second_result) == expected_results
    assert len(stripe_server.refunds) == expected_refund_count


def test_partly_refunded_payment_gets_the_remainder(stripe_server, payment_ref):
    stripe_server.approve_card(payment_ref)
    stripe_server.create_refund(payment_ref, amount=300)

    get_gateway().refund_payment(payment_ref=payment_ref)

    assert stripe_server.sum_refunds(payment_ref) == 800
