from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from accounts.authentication import get_request_user
from core.api import validate_body
from store.cancellation import cancel_order
from store.checkout import place_order, start_payment
from store.models import Order
from store.payments.gateway import get_gateway
from store.serializers.orders import (
    CheckoutSerializer,
    OrderSerializer,
    PlacedOrderSerializer,
    serialize_order,
    serialize_orders,
)
from store.settlement import settle_order


class OrderViewSet(GenericViewSet):
    serializer_class = OrderSerializer
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[Order]:
        return Order.objects.filter(user=get_request_user(self.request))

    def build_response(self, order: Order) -> Response:
        return Response(serialize_orders([order], self.request)[0])

    def list(self, request: Request) -> Response:
        orders = self.paginate_queryset(self.get_queryset()) or []
        return self.get_paginated_response(serialize_orders(orders, request))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(
        request=CheckoutSerializer,
        responses={200: PlacedOrderSerializer, 201: PlacedOrderSerializer},
    )
    def create(self, request: Request) -> Response:
        """Reserve the stock and start a payment. A repeated id returns the same order."""
        fields = validate_body(request, CheckoutSerializer)
        # An unconfigured gateway raises here, before any stock is reserved.
        gateway = get_gateway()
        order, lines, is_created = place_order(user=get_request_user(request), **fields)
        client_secret = start_payment(gateway=gateway, order=order)
        if client_secret is None:
            # Another request can have closed the order during the gateway call.
            order = get_object_or_404(self.get_queryset(), pk=order.pk)
        body = serialize_order(order, lines, request) | {"client_secret": client_secret}
        return Response(body, status.HTTP_201_CREATED if is_created else status.HTTP_200_OK)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def confirm(self, request: Request, pk: UUID) -> Response:
        """Update the order from the gateway's record of its payment."""
        order = settle_order(order=self.get_object())
        return self.build_response(order)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def abandon(self, request: Request, pk: UUID) -> Response:
        """Like confirm, but cancel the order if it is unpaid. A paid order stays paid."""
        order = settle_order(order=self.get_object(), cancel_if_unpaid=True)
        return self.build_response(order)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def cancel(self, request: Request, pk: UUID) -> Response:
        """Cancel an order that has not shipped, and refund it if it was paid."""
        order = cancel_order(order=self.get_object())
        return self.build_response(order)
