"""The endpoint that the app's fake payment sheet calls in place of the card processor."""

from django.shortcuts import get_object_or_404
from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.api import GuestAccessMixin, validate_body
from dev.models import FakePayment
from dev.payments.fake_gateway import charge_card


class ChargeSerializer(serializers.Serializer):
    client_secret = serializers.CharField()
    card_number = serializers.CharField()


class ChargeView(GuestAccessMixin, APIView):
    schema = None

    def post(self, request: Request) -> Response:
        fields = validate_body(request, ChargeSerializer)
        payment = get_object_or_404(FakePayment, client_secret=fields["client_secret"])
        charge_card(payment_ref=payment.ref, card_number=fields["card_number"])
        payment.refresh_from_db()
        return Response({"status": payment.status})


urlpatterns = [path("charges", ChargeView.as_view())]
