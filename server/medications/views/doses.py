from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from accounts.authentication import get_request_user
from core.api import serialize_instance, validate_body, validate_query
from core.pagination import NextPagePagination
from medications.models import DoseRecord
from medications.queries import list_events, list_records
from medications.recording import record_dose, void_record
from medications.serializers.doses import (
    DateRangeQuerySerializer,
    DoseEventSerializer,
    DoseRecordSerializer,
    NewDoseRecordSerializer,
    serialize_event,
    serialize_record,
)


class DosePagination(NextPagePagination):
    page_size = 1000


class DoseEventViewSet(GenericViewSet):
    serializer_class = DoseEventSerializer
    pagination_class = DosePagination

    @extend_schema(parameters=[DateRangeQuerySerializer])
    def list(self, request: Request) -> Response:
        """`from` and `to` are inclusive dates in the baby's time zone."""
        filters = validate_query(request, DateRangeQuerySerializer)
        page = self.paginate_queryset(list_events(user=get_request_user(request), **filters))
        return self.get_paginated_response([serialize_event(row) for row in page or []])


class DoseRecordViewSet(GenericViewSet):
    queryset = DoseRecord.objects.none()
    serializer_class = DoseRecordSerializer
    pagination_class = DosePagination
    lookup_value_converter = "uuid"

    @extend_schema(parameters=[DateRangeQuerySerializer])
    def list(self, request: Request) -> Response:
        """The records scheduled for, or acted on during, the inclusive dates `from` and `to`."""
        filters = validate_query(request, DateRangeQuerySerializer)
        page = self.paginate_queryset(list_records(user=get_request_user(request), **filters))
        return self.get_paginated_response([serialize_record(row) for row in page or []])

    @extend_schema(
        request=NewDoseRecordSerializer,
        responses={200: DoseRecordSerializer, 201: DoseRecordSerializer},
    )
    def create(self, request: Request) -> Response:
        """A repeated `id` changes nothing, even after an undo, and has status 200."""
        fields = validate_body(request, NewDoseRecordSerializer)
        record, is_created = record_dose(user=get_request_user(request), **fields)
        body = serialize_instance(record, DoseRecordSerializer)
        return Response(body, status=201 if is_created else 200)

    def destroy(self, request: Request, pk: UUID) -> Response:
        void_record(user=get_request_user(request), record_id=pk)
        return Response(status=204)
