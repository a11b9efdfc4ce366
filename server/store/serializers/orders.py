from collections.abc import Iterable, Sequence
from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from core.api import serialize_instance
from store.checkout import CartLine
from store.limits import MAX_LINE_COUNT, MAX_LINE_QUANTITY
from store.models import Order, OrderLine, OrderStatus, RefundStatus
from store.serializers.addresses import ShippingAddressSerializer
from store.transitions import can_transition

QUANTITY_MESSAGE = f"Choose a quantity from 1 to {MAX_LINE_QUANTITY}."


class CartLineSerializer(serializers.Serializer):
    variant_id = serializers.UUIDField()
    qty = serializers.IntegerField(
        min_value=1,
        max_value=MAX_LINE_QUANTITY,
        error_messages={"min_value": QUANTITY_MESSAGE, "max_value": QUANTITY_MESSAGE},
    )


class CheckoutSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="order_id")
    lines = serializers.ListField(
        child=CartLineSerializer(),
        min_length=1,
        max_length=MAX_LINE_COUNT,
        error_messages={
            "min_length": "Your cart is empty.",
            "max_length": "An order can have up to {max_length} different items.",
        },
    )
    ship_to = ShippingAddressSerializer()
    expected_total_cents = serializers.IntegerField(
        min_value=0, help_text="The total that the caregiver saw. Any other total is a 409."
    )

    def validate_lines(self, lines: list[CartLine]) -> list[CartLine]:
        if len({line["variant_id"] for line in lines}) < len(lines):
            raise serializers.ValidationError("Each item can be in the cart only once.")
        return lines


class OrderLineSerializer(serializers.Serializer):
    product_id = serializers.CharField()
    variant_id = serializers.UUIDField()
    name = serializers.CharField()
    variant_label = serializers.CharField()
    image_url = serializers.URLField(allow_null=True)
    qty = serializers.IntegerField()
    price_cents = serializers.IntegerField()


class OrderSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    number = serializers.CharField()
    user_id = serializers.UUIDField()
    lines = OrderLineSerializer(many=True)
    total_cents = serializers.IntegerField()
    ship_to = ShippingAddressSerializer()
    status = serializers.ChoiceField(OrderStatus.choices)
    can_cancel = serializers.BooleanField(read_only=True)
    payment_ref = serializers.CharField(allow_null=True)
    refund_status = serializers.ChoiceField(RefundStatus.choices)
    tracking_number = serializers.CharField()
    created_at = serializers.DateTimeField()
    paid_at = serializers.DateTimeField(allow_null=True)
    shipped_at = serializers.DateTimeField(allow_null=True)
    delivered_at = serializers.DateTimeField(allow_null=True)


class PlacedOrderSerializer(OrderSerializer):
    client_secret = serializers.CharField(
        allow_null=True,
        read_only=True,
        help_text="Opens the payment sheet. Null unless the order awaits payment.",
    )


def build_line_row(line: OrderLine, request: Request) -> dict[str, Any]:
    image_url = request.build_absolute_uri(line.image.url) if line.image else None
    return {**vars(line), "image_url": image_url}


def serialize_order(order: Order, lines: Iterable[OrderLine], request: Request) -> dict[str, Any]:
    row = {
        **vars(order),
        "number": order.number,
        "can_cancel": can_transition(order=order, status=OrderStatus.CANCELLED),
        "lines": [build_line_row(line, request) for line in lines],
    }
    return serialize_instance(row, OrderSerializer)


def serialize_orders(orders: Sequence[Order], request: Request) -> list[dict[str, Any]]:
    lines = list(OrderLine.objects.filter(order__in=orders))
    return [
        serialize_order(order, [line for line in lines if line.order_id == order.id], request)
        for order in orders
    ]
