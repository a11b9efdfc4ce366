"""Orders are deleted with their account, so every payment must be final before that."""

from django.db.models import Q, QuerySet

from accounts.locking import lock_user
from accounts.models import User
from core.errors import ApiError
from store.cancellation import cancel_order
from store.models import Order, OrderStatus, RefundStatus


class UnfinishedOrderError(ApiError):
    def __init__(self) -> None:
        message = (
            "We couldn’t finish cancelling and refunding an order, so your account hasn’t been "
            "deleted. Please try again in a few minutes."
        )
        super().__init__(message, code="unfinished_order", status_code=409)


def list_unfinished_orders(*, user: User) -> QuerySet[Order]:
    is_unshipped = Q(status__in=[OrderStatus.PENDING_PAYMENT, OrderStatus.PAID])
    return user.orders.filter(is_unshipped | Q(refund_status=RefundStatus.PENDING))


def cancel_unshipped_orders(*, user: User) -> None:
    """Raise ApiError unless every refund completes. Call it outside a transaction."""
    for order in list_unfinished_orders(user=user):
        if cancel_order(order=order).refund_status == RefundStatus.PENDING:
            raise UnfinishedOrderError


def block_new_orders(*, user: User) -> None:
    """Call it in the deleting transaction. Raise ApiError if another device has just ordered."""
    lock_user(user=user)
    if list_unfinished_orders(user=user).exists():
        raise UnfinishedOrderError
