from django.core.exceptions import SuspiciousFileOperation
from django.core.files.storage import default_storage
from django.db import connection
from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.api import GuestAccessMixin
from core.images import IMAGE_CONTENT_TYPE

ONE_YEAR_SECONDS = 365 * 24 * 60 * 60


class HealthView(GuestAccessMixin, APIView):
    @extend_schema(responses=inline_serializer("Health", {"status": serializers.CharField()}))
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


@require_safe
@cache_control(public=True, max_age=ONE_YEAR_SECONDS, immutable=True)
def serve_public_image(request: HttpRequest, name: str) -> HttpResponse:
    """Return an editor's image. reencode_image gives each upload a unique name."""
    try:
        with default_storage.open(name) as file:
            return HttpResponse(file.read(), content_type=IMAGE_CONTENT_TYPE)
    except (OSError, SuspiciousFileOperation, ValueError):
        raise Http404 from None
