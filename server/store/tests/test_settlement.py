from datetime import timedelta
from unittest.mock import patch

import pytest
from django.utils import timezone

from dev.models import FakePayment
from dev.payments.fake_gateway import FakeGateway
from store.checkout import start_payment
from store.models import Order
from store.payments.gateway import PaymentStatus
from store.settlement import settle_order
from store.tasks import settle_pending_orders
from store.tests.factories import OrderFactory
from store.tests.shopper import DECLINED_CARD, get_stock, submit_card


def set_order_age(*, minutes):
    Order.objects.update(created_at=timezone.now() - timedelta(minutes=minutes))


def test_confirmation_without_a_payment_leaves_the_order_unpaid(shopper, variant):
    order = shopper.place_order(variant)

    assert shopper.confirm_order(order)["status"] == "pending_payment"


@pytest.mark.parametrize("action", ["confirm", "abandon"])
def test_successful_payment_marks_the_order_paid(shopper, variant, action):
    order = shopper.place_order(variant)
    submit_card(order)

    assert shopper.post_action(order, action).json()["status"] == "paid"
    assert get_stock(variant) == 4


@pytest.mark.parametrize("action", ["confirm", "abandon"])
def test_decline_fails_the_order_and_releases_its_stock(shopper, variant, action):
    order = shopper.place_order(variant)
    submit_card(order, DECLINED_CARD)

    assert shopper.post_action(order, action).json()["status"] == "failed"
    assert get_stock(variant) == 5


def test_failed_order_cannot_be_charged_with_another_card(shopper, variant):
    order = shopper.place_order(variant)
    submit_card(order, DECLINED_CARD)
    shopper.confirm_order(order)

    submit_card(order)

    assert FakePayment.objects.get().status == PaymentStatus.FAILED


def test_stock_stays_reserved_while_a_declined_payment_is_not_cancelled(
    shopper, variant, fail_gateway_call
):
    order = shopper.place_order(variant)
    submit_card(order, DECLINED_CARD)

    with fail_gateway_call("cancel_payment"):
        response = shopper.post_action(order, "confirm")

    assert (response.status_code, get_stock(variant)) == (503, 4)


def test_abandoning_an_unpaid_order_cancels_it(shopper, variant):
    order = shopper.place_order(variant)

    assert shopper.post_action(order, "abandon").json()["status"] == "cancelled"
    assert get_stock(variant) == 5


@pytest.mark.parametrize(
    ("minutes", "expected"),
    [(29, ("pending_payment", "open", 4)), (30, ("cancelled", "cancelled", 5))],
)
def test_unpaid_order_expires_after_30_minutes(shopper, variant, minutes, expected):
    shopper.place_order(variant)
    set_order_age(minutes=minutes)

    settle_pending_orders()

    statuses = (Order.objects.get().status, FakePayment.objects.get().status)
    assert (*statuses, get_stock(variant)) == expected


def test_periodic_task_honors_a_payment_that_was_never_confirmed(shopper, variant):
    order = shopper.place_order(variant)
    submit_card(order)
    set_order_age(minutes=45)

    settle_pending_orders()

    assert shopper.fetch_order(order)["status"] == "paid"


def test_periodic_task_continues_after_a_gateway_failure(shopper, variant, fail_gateway_call):
    shopper.place_order(variant)
    set_order_age(minutes=60)
    newer_order = OrderFactory(created_at=timezone.now() - timedelta(minutes=45))

    with fail_gateway_call("retrieve_payment"):
        settle_pending_orders()

    assert Order.objects.get(status="cancelled") == newer_order


def test_processing_payment_does_not_expire(shopper, variant):
    order = shopper.place_order(variant)
    FakePayment.objects.update(status=PaymentStatus.PROCESSING)
    set_order_age(minutes=45)

    settle_pending_orders()

    assert shopper.fetch_order(order)["status"] == "pending_payment"


def test_payment_that_succeeds_just_before_its_cancellation_is_honored(shopper, variant):
    order = shopper.place_order(variant)
    set_order_age(minutes=30)
    cancel_payment = FakeGateway().cancel_payment

    def charge_then_cancel(**arguments):
        submit_card(order)
        return cancel_payment(**arguments)

    with patch.object(FakeGateway, "cancel_payment", side_effect=charge_then_cancel):
        settle_pending_orders()

    assert (shopper.fetch_order(order)["status"], get_stock(variant)) == ("paid", 4)


def test_payment_that_succeeds_after_the_order_closed_is_refunded(shopper, variant):
    order = shopper.place_order(variant)
    shopper.post_action(order, "abandon")
    FakePayment.objects.update(status=PaymentStatus.SUCCEEDED)

    settled = shopper.confirm_order(order)

    assert (settled["status"], settled["refundStatus"]) == ("cancelled", "refunded")
    assert get_stock(variant) == 5


def test_order_is_not_cancelled_when_a_payment_was_attached_during_settlement(db):
    order_without_payment = OrderFactory()
    start_payment(gateway=FakeGateway(), order=Order.objects.get())

    settled = settle_order(order=order_without_payment, cancel_if_unpaid=True)

    assert settled.status == "pending_payment"


def test_client_secret_is_withheld_when_the_order_closed_during_payment_creation(db):
    pending_order = OrderFactory()
    settle_order(order=pending_order, cancel_if_unpaid=True)

    assert start_payment(gateway=FakeGateway(), order=pending_order) is None


def test_status_change_is_published_to_the_owner(shopper, user, variant):
    with patch("store.transitions.publish_change") as publish_change:
        shopper.place_paid_order(variant)

    publish_change.assert_called_once_with(user_ids=[user.pk], resource="orders")
