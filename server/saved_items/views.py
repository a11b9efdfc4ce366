from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from accounts.authentication import get_request_user
from core.api import serialize_instance, serialize_instances, validate_body
from core.pagination import NextPagePagination
from saved_items.models import SavedItem
from saved_items.saving import MAX_SAVED_ITEM_COUNT, remove_item, save_item
from saved_items.serializers import NewSavedItemSerializer, SavedItemSerializer
from saved_items.targets import ITEMS_WITH_CURRENT_TITLE


class SavedItemPagination(NextPagePagination):
    # Every Save button needs the whole list.
    page_size = MAX_SAVED_ITEM_COUNT


class SavedItemViewSet(RetrieveModelMixin, GenericViewSet):
    queryset = ITEMS_WITH_CURRENT_TITLE.order_by("-saved_at", "pk")
    serializer_class = SavedItemSerializer
    pagination_class = SavedItemPagination
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[SavedItem]:
        return super().get_queryset().filter(user=get_request_user(self.request))

    def list(self, request: Request) -> Response:
        items = self.paginate_queryset(self.get_queryset()) or []
        return self.get_paginated_response(serialize_instances(items, SavedItemSerializer))

    @extend_schema(
        request=NewSavedItemSerializer,
        responses={200: SavedItemSerializer, 201: SavedItemSerializer},
    )
    def create(self, request: Request) -> Response:
        body = validate_body(request, NewSavedItemSerializer)
        item, is_created = save_item(
            user=get_request_user(request), item_type=body["type"], ref_id=body["ref_id"]
        )
        return Response(
            serialize_instance(
                get_object_or_404(self.get_queryset(), pk=item.pk), SavedItemSerializer
            ),
            status=status.HTTP_201_CREATED if is_created else status.HTTP_200_OK,
        )

    def destroy(self, request: Request, pk: UUID) -> Response:
        remove_item(item=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
