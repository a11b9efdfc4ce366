"""Sets the development server's clock, so that Playwright can test at a chosen time."""

from contextlib import ExitStack

import time_machine
from django.urls import path
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.api import GuestAccessMixin, validate_body

clock_override = ExitStack()


class ClockSerializer(serializers.Serializer):
    now = serializers.DateTimeField()


class ClockView(GuestAccessMixin, APIView):
    schema = None

    def put(self, request: Request) -> Response:
        """Set the clock to `now`. It keeps running from there."""
        now = validate_body(request, ClockSerializer)["now"]
        clock_override.close()
        clock_override.enter_context(time_machine.travel(now.timestamp()))
        return Response(status=204)

    def delete(self, request: Request) -> Response:
        """Restore the system clock."""
        clock_override.close()
        return Response(status=204)


urlpatterns = [path("clock", ClockView.as_view())]
