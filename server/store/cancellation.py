from django.db import transaction

from core.errors import ApiError
from store.models import Order, OrderStatus
from store.refunds import attempt_refund
from store.settlement import settle_order
from store.transitions import CLOSED_STATUSES, lock_order, transition_order


def cancel_order(*, order: Order) -> Order:
    """Cancel an unshipped order and refund its payment. A repeated call changes nothing."""
    if order.status == OrderStatus.PENDING_PAYMENT:
        settle_order(order=order, cancel_if_unpaid=True)
    with transaction.atomic():
        order = lock_order(order_id=order.pk)
        if order.status == OrderStatus.PENDING_PAYMENT:
            message = "A payment is still being processed. Please try again in a few minutes."
            raise ApiError(message, code="payment_processing", status_code=409)
        if order.status not in CLOSED_STATUSES:
            transition_order(order=order, status=OrderStatus.CANCELLED)
    return attempt_refund(order=order)
