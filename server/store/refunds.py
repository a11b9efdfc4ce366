import logging

from django.db import transaction

from store.emails import queue_order_email
from store.models import Order, OrderEmail, RefundStatus
from store.payments.gateway import GatewayError, get_gateway
from store.transitions import lock_order, save_order

logger = logging.getLogger(__name__)


def attempt_refund(*, order: Order) -> Order:
    """Send the order's refund if it is pending. After a failure it stays pending for a retry."""
    if order.refund_status != RefundStatus.PENDING or order.payment_ref is None:
        return order
    try:
        is_refunded = get_gateway().refund_payment(payment_ref=order.payment_ref)
    except GatewayError:
        is_refunded = False
    if not is_refunded:
        logger.warning("The refund of order %s is still pending", order.pk)
        return order
    with transaction.atomic():
        order = lock_order(order_id=order.pk)
        if order.refund_status == RefundStatus.PENDING:
            order.refund_status = RefundStatus.REFUNDED
            save_order(order=order)
            queue_order_email(order=order, kind=OrderEmail.Kind.REFUND)
    return order
