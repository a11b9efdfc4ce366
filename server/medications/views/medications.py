import uuid
from typing import Any

from django.db import transaction
from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from accounts.authentication import get_request_user
from core.api import validate_body, validate_partial_body, validate_query
from core.images import IMAGE_CONTENT_TYPE
from core.pagination import NextPagePagination
from medications.editing import (
    MAX_MEDICATIONS_PER_BABY,
    create_medication,
    delete_medication,
    update_medication,
)
from medications.models import Medication, MedicationQuerySet
from medications.photos import replace_photo
from medications.queries import get_baby, list_history
from medications.serializers.doses import DoseHistoryEntrySerializer, serialize_record
from medications.serializers.medications import (
    MedicationChangeSerializer,
    MedicationQuerySerializer,
    MedicationSerializer,
    NewMedicationSerializer,
    PillPhotoSerializer,
    serialize_medications,
)


class MedicationPagination(NextPagePagination):
    page_size = MAX_MEDICATIONS_PER_BABY


class MedicationViewSet(GenericViewSet):
    queryset = Medication.objects.none()
    serializer_class = MedicationSerializer
    pagination_class = MedicationPagination
    lookup_value_converter = "uuid"

    def get_queryset(self) -> MedicationQuerySet:
        return Medication.objects.filter_by_member(get_request_user(self.request))

    def lock_medication(self) -> Medication:
        return get_object_or_404(self.get_queryset().lock_rows(), id=self.kwargs["pk"])

    def build_response(self, medication: Medication, *, status: int = 200) -> Response:
        return Response(serialize_medications([medication], self.request)[0], status=status)

    @extend_schema(parameters=[MedicationQuerySerializer])
    def list(self, request: Request) -> Response:
        filters = validate_query(request, MedicationQuerySerializer)
        medications = self.get_queryset().filter(**filters).order_by("created_at", "id")
        page = self.paginate_queryset(medications) or []
        if filters and not page:
            # Distinguishes a baby without medications from another user's baby, which is a 404.
            get_baby(user=get_request_user(request), **filters)
        return self.get_paginated_response(serialize_medications(page, request))

    @extend_schema(
        request=NewMedicationSerializer,
        responses={200: MedicationSerializer, 201: MedicationSerializer},
    )
    def create(self, request: Request) -> Response:
        """A repeated `id` returns the existing medication unchanged, with status 200."""
        fields = validate_body(request, NewMedicationSerializer)
        medication, is_created = create_medication(
            user=get_request_user(request),
            medication_id=fields.pop("id", uuid.uuid4()),
            baby_id=fields.pop("baby_id"),
            fields=fields,
        )
        return self.build_response(medication, status=201 if is_created else 200)

    def retrieve(self, request: Request, pk: uuid.UUID) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(request=MedicationChangeSerializer)
    @transaction.atomic
    def partial_update(self, request: Request, pk: uuid.UUID) -> Response:
        medication = self.lock_medication()
        changes = validate_partial_body(request, MedicationChangeSerializer)
        update_medication(medication=medication, changes=changes)
        return self.build_response(medication)

    @transaction.atomic
    def destroy(self, request: Request, pk: uuid.UUID) -> Response:
        delete_medication(medication=self.lock_medication())
        return Response(status=204)

    @extend_schema(responses=DoseHistoryEntrySerializer(many=True))
    @action(detail=True, url_path="history")
    def list_history(self, request: Request, pk: uuid.UUID) -> Response:
        rows = list_history(user=get_request_user(request), medication_id=pk)
        page = self.paginate_queryset(rows)
        return self.get_paginated_response([serialize_record(row) for row in page or []])

    @extend_schema(responses={(200, IMAGE_CONTENT_TYPE): OpenApiTypes.BINARY})
    @action(detail=True, url_path="photo", url_name="photo", parser_classes=[MultiPartParser])
    def download_photo(self, request: Request, pk: uuid.UUID) -> HttpResponse:
        photo = self.get_object().pill_photo
        if not photo:
            raise Http404
        with photo.open() as file:
            return HttpResponse(file.read(), content_type=IMAGE_CONTENT_TYPE)

    @extend_schema(request=PillPhotoSerializer)
    @download_photo.mapping.put
    def upload_photo(self, request: Request, pk: uuid.UUID) -> Response:
        photo = validate_body(request, PillPhotoSerializer)["photo"]
        with transaction.atomic():
            medication = self.lock_medication()
            replace_photo(medication=medication, photo=photo)
        return self.build_response(medication)

    @extend_schema(responses={200: MedicationSerializer})
    @download_photo.mapping.delete
    @transaction.atomic
    def delete_photo(self, request: Request, pk: uuid.UUID) -> Response:
        medication = self.lock_medication()
        replace_photo(medication=medication, photo=None)
        return self.build_response(medication)

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # Image loaders send "Accept: image/*", which the JSON renderer would answer with a 406.
        return super().perform_content_negotiation(request, force=True)
