"""Applies the gateway's record of a payment to its order. Nothing else marks an order paid."""

from django.db import transaction
from django.utils import timezone

from store.limits import PAYMENT_TIMEOUT
from store.models import Order, OrderStatus, RefundStatus
from store.payments.gateway import PaymentStatus, get_gateway
from store.refunds import attempt_refund
from store.transitions import CLOSED_STATUSES, lock_order, save_order, transition_order

ORDER_STATUS_BY_FINAL_PAYMENT_STATUS = {
    PaymentStatus.SUCCEEDED: OrderStatus.PAID,
    PaymentStatus.CANCELLED: OrderStatus.CANCELLED,
    PaymentStatus.FAILED: OrderStatus.FAILED,
}


def resolve_payment(*, payment_ref: str | None, cancel_if_unpaid: bool) -> OrderStatus | None:
    """Return the order status that the payment implies, or None while it can still succeed."""
    if payment_ref is None:
        return OrderStatus.CANCELLED if cancel_if_unpaid else None
    gateway = get_gateway()
    status = gateway.retrieve_payment(payment_ref=payment_ref).status
    is_declined = status == PaymentStatus.DECLINED
    if is_declined or (cancel_if_unpaid and status == PaymentStatus.OPEN):
        status = gateway.cancel_payment(payment_ref=payment_ref, is_declined=is_declined).status
    return ORDER_STATUS_BY_FINAL_PAYMENT_STATUS.get(status)


def settle_order(*, order: Order, cancel_if_unpaid: bool = False) -> Order:
    """Return the updated order. Repeated and concurrent calls are safe.

    An unpaid order is cancelled if `cancel_if_unpaid` is set or PAYMENT_TIMEOUT has passed.
    """
    payment_ref = order.payment_ref
    is_expired = timezone.now() >= order.created_at + PAYMENT_TIMEOUT
    status = resolve_payment(
        payment_ref=payment_ref, cancel_if_unpaid=cancel_if_unpaid or is_expired
    )
    with transaction.atomic():
        order = lock_order(order_id=order.pk)
        # A concurrent checkout request can attach a payment that `status` does not describe.
        if status is None or order.payment_ref != payment_ref:
            return order
        is_late_payment = status == OrderStatus.PAID and order.status in CLOSED_STATUSES
        if order.status == OrderStatus.PENDING_PAYMENT:
            transition_order(order=order, status=status)
        elif is_late_payment and order.refund_status == RefundStatus.NONE:
            order.refund_status = RefundStatus.PENDING
            save_order(order=order)
    return attempt_refund(order=order)
