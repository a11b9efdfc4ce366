from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.api import GuestAccessMixin
from core.errors import ApiError
from store.models import Order
from store.payments.gateway import InvalidWebhookError, get_gateway
from store.settlement import settle_order


class PaymentWebhookView(GuestAccessMixin, APIView):
    """Only the event's payment ref is used, so duplicated and reordered events are harmless."""

    schema = None

    def post(self, request: Request) -> Response:
        try:
            payment_ref = get_gateway().parse_webhook(body=request.body, headers=request.headers)
        except InvalidWebhookError:
            raise ApiError("The webhook signature is invalid.", code="invalid_signature") from None
        order = Order.objects.filter(payment_ref=payment_ref).first() if payment_ref else None
        if order is not None:
            # A GatewayError becomes a 503, after which the gateway sends the event again.
            settle_order(order=order)
        return Response(status=status.HTTP_204_NO_CONTENT)
