import pytest

from accounts.tests.factories import PASSWORD
from dev.models import FakePayment
from store.account_closure import UnfinishedOrderError, block_new_orders
from store.models import Order
from store.payments.gateway import PaymentStatus
from store.tasks import retry_pending_refunds
from store.tests.shopper import get_stock, submit_card


def delete_account(shopper):
    return shopper.client.post("/auth/delete-account", {"password": PASSWORD})


def test_cancelling_a_paid_order_refunds_it(shopper, variant):
    cancelled = shopper.post_action(shopper.place_paid_order(variant), "cancel").json()

    assert (cancelled["status"], cancelled["refundStatus"]) == ("cancelled", "refunded")
    assert FakePayment.objects.get().is_refunded


def test_repeated_cancellation_releases_the_stock_once(shopper, variant):
    order = shopper.place_paid_order(variant, qty=2)
    shopper.post_action(order, "cancel")

    response = shopper.post_action(order, "cancel")

    assert (response.status_code, get_stock(variant)) == (200, 5)


def test_cancelling_refunds_a_payment_that_was_not_confirmed_yet(shopper, variant):
    order = shopper.place_order(variant)
    submit_card(order)

    assert shopper.post_action(order, "cancel").json()["refundStatus"] == "refunded"


def test_shipped_order_cannot_be_cancelled(shopper, variant, mark_order):
    order = shopper.place_paid_order(variant)
    mark_order(order, "shipped")

    response = shopper.post_action(order, "cancel")

    assert response.json()["message"] == "This order is shipped, so it can’t be cancelled."
    assert not FakePayment.objects.get().is_refunded


def test_order_with_a_processing_payment_cannot_be_cancelled(shopper, variant):
    order = shopper.place_order(variant)
    FakePayment.objects.update(status=PaymentStatus.PROCESSING)

    assert shopper.post_action(order, "cancel").json()["code"] == "payment_processing"


def test_failed_refund_is_retried_until_it_succeeds(shopper, variant, fail_gateway_call):
    order = shopper.place_paid_order(variant)
    with fail_gateway_call("refund_payment"):
        shopper.post_action(order, "cancel")
        retry_pending_refunds()
    assert shopper.fetch_order(order)["refundStatus"] == "pending"

    retry_pending_refunds()

    assert shopper.fetch_order(order)["refundStatus"] == "refunded"


def test_account_deletion_refunds_only_unshipped_orders(shopper, variant, mark_order):
    mark_order(shopper.place_paid_order(variant), "shipped")
    unshipped_order = shopper.place_paid_order(variant)

    delete_account(shopper)

    assert FakePayment.objects.get(is_refunded=True).ref == unshipped_order["paymentRef"]
    assert (Order.objects.count(), get_stock(variant)) == (0, 4)


def test_account_deletion_cancels_an_open_payment(shopper, variant):
    shopper.place_order(variant)

    delete_account(shopper)

    assert FakePayment.objects.get().status == PaymentStatus.CANCELLED


def test_account_is_kept_while_a_refund_is_pending(shopper, variant, fail_gateway_call):
    order = shopper.place_paid_order(variant)

    with fail_gateway_call("refund_payment"):
        shopper.post_action(order, "cancel")
        response = delete_account(shopper)

    assert response.json()["code"] == "unfinished_order"
    assert shopper.fetch_order(order)["refundStatus"] == "pending"


def test_order_placed_during_account_deletion_stops_the_deletion(shopper, user, variant):
    shopper.place_order(variant)

    with pytest.raises(UnfinishedOrderError):
        block_new_orders(user=user)
