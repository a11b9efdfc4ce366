"""The order state machine. No other module writes Order.status."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from core.errors import ApiError
from live_updates.publishing import publish_change
from store.emails import queue_order_email
from store.models import Order, OrderEmail, OrderStatus, RefundStatus
from store.stock import release_stock

ALLOWED_TRANSITIONS: dict[str, set[OrderStatus]] = {
    OrderStatus.PENDING_PAYMENT: {OrderStatus.PAID, OrderStatus.FAILED, OrderStatus.CANCELLED},
    OrderStatus.PAID: {OrderStatus.SHIPPED, OrderStatus.CANCELLED},
    OrderStatus.SHIPPED: {OrderStatus.DELIVERED},
    OrderStatus.DELIVERED: set(),
    OrderStatus.CANCELLED: set(),
    OrderStatus.FAILED: set(),
}

CLOSED_STATUSES = (OrderStatus.CANCELLED, OrderStatus.FAILED)


class InvalidTransitionError(ApiError):
    def __init__(self, *, order: Order, status: OrderStatus) -> None:
        current_label = order.get_status_display().lower()
        message = f"This order is {current_label}, so it can’t be {status.label.lower()}."
        super().__init__(message, code="invalid_transition", status_code=409)


def can_transition(*, order: Order, status: OrderStatus) -> bool:
    return status in ALLOWED_TRANSITIONS[order.status]


def lock_order(*, order_id: UUID) -> Order:
    return get_object_or_404(Order.objects.select_for_update(no_key=True), pk=order_id)


def save_order(*, order: Order) -> None:
    """Save a locked order and notify its owner's devices."""
    order.save()
    publish_change(user_ids=[order.user_id], resource="orders")


def transition_order(*, order: Order, status: OrderStatus) -> None:
    """Move a locked order to `status`, and apply the effects of entering that status."""
    if not can_transition(order=order, status=status):
        raise InvalidTransitionError(order=order, status=status)
    match status:
        case OrderStatus.PAID:
            order.paid_at = timezone.now()
            queue_order_email(order=order, kind=OrderEmail.Kind.CONFIRMATION)
        case OrderStatus.SHIPPED:
            order.shipped_at = timezone.now()
            queue_order_email(order=order, kind=OrderEmail.Kind.SHIPPING)
        case OrderStatus.DELIVERED:
            order.delivered_at = timezone.now()
        case OrderStatus.CANCELLED | OrderStatus.FAILED:
            order.closed_at = timezone.now()
            release_stock(order=order)
            if order.status == OrderStatus.PAID:
                order.refund_status = RefundStatus.PENDING
    order.status = status
    save_order(order=order)
