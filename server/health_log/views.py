from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from accounts.authentication import get_request_user
from core.api import validate_body, validate_query
from core.pagination import NextPagePagination
from health_log.entries import (
    ENTRY_ROWS,
    create_entry,
    list_recent_entries,
    set_entry_deleted,
)
from health_log.models import HealthLogEntry
from health_log.serializers import (
    HealthLogEntrySerializer,
    HealthLogQuerySerializer,
    NewHealthLogEntrySerializer,
    serialize_entry,
)


class HealthLogPagination(NextPagePagination):
    page_size = 1000


class HealthLogEntryViewSet(GenericViewSet):
    queryset = HealthLogEntry.objects.none()
    serializer_class = HealthLogEntrySerializer
    pagination_class = HealthLogPagination
    lookup_value_converter = "uuid"

    @extend_schema(parameters=[HealthLogQuerySerializer])
    def list(self, request: Request) -> Response:
        """The baby's entries of the last 31 days, oldest first."""
        filters = validate_query(request, HealthLogQuerySerializer)
        rows = list_recent_entries(user=get_request_user(request), **filters)
        page = self.paginate_queryset(rows)
        return self.get_paginated_response([serialize_entry(row) for row in page or []])

    @extend_schema(
        request=NewHealthLogEntrySerializer,
        responses={200: HealthLogEntrySerializer, 201: HealthLogEntrySerializer},
    )
    def create(self, request: Request) -> Response:
        """A repeated `id` changes nothing, even after a deletion, and has status 200."""
        fields = validate_body(request, NewHealthLogEntrySerializer)
        is_created = create_entry(user=get_request_user(request), **fields)
        row = ENTRY_ROWS.get(id=fields["entry_id"])
        return Response(serialize_entry(row), status=201 if is_created else 200)

    def destroy(self, request: Request, pk: UUID) -> Response:
        set_entry_deleted(user=get_request_user(request), entry_id=pk, is_deleted=True)
        return Response(status=204)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, pk: UUID) -> Response:
        """Undo the entry's deletion."""
        set_entry_deleted(user=get_request_user(request), entry_id=pk, is_deleted=False)
        return Response(status=204)
