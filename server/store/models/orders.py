from django.conf import settings
from django.db import models
from django.utils import timezone

from store.limits import MAX_LINE_QUANTITY
from store.models.catalog import Product, Variant
from store.money import format_cents


class OrderStatus(models.TextChoices):
    PENDING_PAYMENT = "pending_payment"
    PAID = "paid"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"
    FAILED = "failed"


class RefundStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    REFUNDED = "refunded"


class Order(models.Model):
    id = models.UUIDField(primary_key=True, editable=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="orders")
    status = models.CharField(choices=OrderStatus, default=OrderStatus.PENDING_PAYMENT)
    total_cents = models.PositiveIntegerField()
    ship_to = models.JSONField()
    payment_ref = models.CharField(null=True, blank=True, unique=True)
    refund_status = models.CharField(choices=RefundStatus, default=RefundStatus.NONE)
    tracking_number = models.CharField(max_length=50, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    paid_at = models.DateTimeField(null=True)
    shipped_at = models.DateTimeField(null=True)
    delivered_at = models.DateTimeField(null=True)
    closed_at = models.DateTimeField("cancelled or failed at", null=True)

    class Meta:
        ordering = ["-created_at", "id"]
        permissions = [("fulfill_order", "Can ship, deliver and cancel orders")]
        indexes = [
            models.Index(fields=["status", "created_at"], name="order_status"),
            models.Index(
                fields=["created_at"],
                condition=models.Q(refund_status=RefundStatus.PENDING),
                name="order_pending_refund",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="paid_order_has_payment",
                condition=models.Q(paid_at=None) | models.Q(payment_ref__isnull=False),
            ),
            models.CheckConstraint(
                name="shipped_order_has_tracking_number",
                condition=models.Q(shipped_at=None) | ~models.Q(tracking_number=""),
            ),
            models.CheckConstraint(
                name="refunded_order_is_closed",
                condition=models.Q(refund_status=RefundStatus.NONE)
                | models.Q(status__in=[OrderStatus.CANCELLED, OrderStatus.FAILED]),
            ),
        ]

    def __str__(self) -> str:
        return f"Order {self.number}"

    @property
    def number(self) -> str:
        """The first eight characters of the id, which caregivers and staff read."""
        return self.id.hex[:8].upper()

    def format_address(self) -> str:
        address = self.ship_to
        locality = f"{address['city']}, {address['state']} {address['zip']}"
        lines = [address["name"], address["line1"], address["line2"], locality]
        return "\n".join(line for line in lines if line)


class OrderLine(models.Model):
    """Holds the name, label, price and image that the product had when it was ordered."""

    order = models.ForeignKey(Order, models.CASCADE, related_name="lines")
    product = models.ForeignKey(Product, models.PROTECT, related_name="+")
    variant = models.ForeignKey(Variant, models.PROTECT, related_name="+")
    name = models.CharField()
    variant_label = models.CharField()
    image = models.ImageField(blank=True)
    qty = models.PositiveSmallIntegerField()
    price_cents = models.PositiveIntegerField()

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(fields=["order", "variant"], name="unique_order_variant"),
            models.CheckConstraint(
                name="order_line_qty_in_range",
                condition=models.Q(qty__range=(1, MAX_LINE_QUANTITY)),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.qty} × {self.name} ({self.variant_label}): {format_cents(self.total_cents)}"

    @property
    def total_cents(self) -> int:
        return self.qty * self.price_cents


class OrderEmail(models.Model):
    """An outbox row, written in the transaction that changes the order."""

    class Kind(models.TextChoices):
        CONFIRMATION = "confirmation"
        SHIPPING = "shipping"
        REFUND = "refund"

    order = models.ForeignKey(Order, models.CASCADE, related_name="emails")
    kind = models.CharField(choices=Kind)
    created_at = models.DateTimeField(default=timezone.now)
    sent_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["created_at"], condition=models.Q(sent_at=None), name="order_email_unsent"
            )
        ]
        constraints = [models.UniqueConstraint(fields=["order", "kind"], name="unique_order_email")]

    def __str__(self) -> str:
        return f"{self.kind} email of order {self.order_id}"
