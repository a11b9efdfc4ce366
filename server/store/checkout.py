"""Creates an order, reserves its stock and starts its payment."""

from typing import NamedTuple, TypedDict
from uuid import UUID

from django.db import transaction
from django.db.models import OuterRef, Subquery
from django.http import Http404

from accounts.locking import lock_user
from accounts.models import User
from core.errors import ApiError
from core.idempotency import create_or_get
from store.limits import MAX_ORDERS_PER_USER, MAX_TOTAL_CENTS, MAX_UNPAID_ORDERS_PER_USER
from store.models import Order, OrderLine, OrderStatus, ProductImage, Variant
from store.money import format_cents
from store.payments.gateway import PaymentGateway
from store.stock import LOCKED_VARIANTS, reserve_stock

FIRST_IMAGE_NAME = ProductImage.objects.filter(product=OuterRef("product")).values("image")[:1]
LOCKED_VARIANTS_WITH_IMAGE = LOCKED_VARIANTS.select_related("product").annotate(
    image_name=Subquery(FIRST_IMAGE_NAME)
)


class CartLine(TypedDict):
    variant_id: UUID
    qty: int


class Checkout(NamedTuple):
    order: Order
    lines: list[OrderLine]
    is_created: bool


class CartChangedError(ApiError):
    def __init__(self, change: str) -> None:
        super().__init__(
            f"{change} You haven’t been charged.", code="cart_changed", status_code=409
        )


def check_order_limits(*, user: User) -> None:
    """The counts include the order that the current transaction has inserted."""
    statuses = list(Order.objects.filter(user=user).order_by().values_list("status", flat=True))
    if len(statuses) > MAX_ORDERS_PER_USER:
        message = f"This account has reached its limit of {MAX_ORDERS_PER_USER:,} orders."
        raise ApiError(message, code="order_limit", status_code=409)
    if statuses.count(OrderStatus.PENDING_PAYMENT) > MAX_UNPAID_ORDERS_PER_USER:
        message = "You have too many unpaid orders. Cancel one in Orders, then try again."
        raise ApiError(message, code="unpaid_order_limit", status_code=409)


def require_available(*, variant: Variant | None, qty: int) -> Variant:
    if variant is None or not variant.product.is_active:
        raise CartChangedError("An item in your cart is no longer sold.")
    title = f"{variant.product.name} ({variant.label})"
    if variant.stock == 0:
        raise CartChangedError(f"{title} has sold out.")
    if variant.stock < qty:
        raise CartChangedError(f"{title} has only {variant.stock} left.")
    return variant


def build_lines(*, order: Order, cart_lines: list[CartLine]) -> list[OrderLine]:
    """Lock the variants of `cart_lines`, and return unsaved lines at the catalog's prices."""
    variants = LOCKED_VARIANTS_WITH_IMAGE.in_bulk([line["variant_id"] for line in cart_lines])
    lines = []
    for cart_line in cart_lines:
        qty = cart_line["qty"]
        variant = require_available(variant=variants.get(cart_line["variant_id"]), qty=qty)
        line = OrderLine(
            order=order,
            product=variant.product,
            variant=variant,
            name=variant.product.name,
            variant_label=variant.label,
            image=variants[variant.pk].image_name or "",
            qty=qty,
            price_cents=variant.product.price_cents,
        )
        lines.append(line)
    return lines


@transaction.atomic
def place_order(
    *,
    user: User,
    order_id: UUID,
    lines: list[CartLine],
    ship_to: dict[str, str],
    expected_total_cents: int,
) -> Checkout:
    """A repeated `order_id` returns the first request's order."""
    lock_user(user=user)
    # A wrong total is refused below. Until then, it must fit the column.
    stored_total_cents = min(expected_total_cents, MAX_TOTAL_CENTS)
    order, is_created = create_or_get(
        Order(pk=order_id, user=user, ship_to=ship_to, total_cents=stored_total_cents)
    )
    if order.user_id != user.pk:
        raise Http404
    if not is_created:
        return Checkout(order, list(order.lines.all()), is_created=False)
    check_order_limits(user=user)
    order_lines = build_lines(order=order, cart_lines=lines)
    total_cents = sum(line.total_cents for line in order_lines)
    if total_cents != expected_total_cents:
        raise CartChangedError(f"Your total is now {format_cents(total_cents)}.")
    OrderLine.objects.bulk_create(order_lines)
    reserve_stock(lines=order_lines)
    return Checkout(order, order_lines, is_created=True)


def start_payment(*, gateway: PaymentGateway, order: Order) -> str | None:
    """Return the client secret that pays for `order`, or None if it does not await payment."""
    if order.status != OrderStatus.PENDING_PAYMENT:
        return None
    if order.payment_ref:
        return gateway.retrieve_payment(payment_ref=order.payment_ref).client_secret
    payment = gateway.create_payment(order_id=order.pk, amount_cents=order.total_cents)
    pending_order = Order.objects.filter(pk=order.pk, status=OrderStatus.PENDING_PAYMENT)
    if not pending_order.update(payment_ref=payment.ref):
        # The order was cancelled during the call. Withholding the secret prevents the charge.
        return None
    order.payment_ref = payment.ref
    return payment.client_secret
