from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import viewsets
from rest_framework.request import Request
from rest_framework.response import Response

from core.api import GuestAccessMixin, serialize_instances, validate_body, validate_query
from drugs.interactions import find_interactions
from drugs.models import Drug
from drugs.queries import get_drug_page, list_collection_rows, list_search_rows
from drugs.serializers import (
    DrugQuerySerializer,
    DrugRowSerializer,
    DrugSerializer,
    InteractionCheckSerializer,
    InteractionSerializer,
)
from drugs.validators import RXCUI_PATTERN


class DrugViewSet(GuestAccessMixin, viewsets.GenericViewSet):
    queryset = Drug.objects.all()
    lookup_field = "rxcui"
    lookup_value_regex = RXCUI_PATTERN

    @extend_schema(parameters=[DrugQuerySerializer], responses=DrugRowSerializer(many=True))
    def list(self, request: Request) -> Response:
        query = validate_query(request, DrugQuerySerializer)
        rows: Any = (
            list_search_rows(query=query["q"])
            if query["q"]
            else list_collection_rows(collection=query["collection"])
        )
        return self.get_paginated_response(self.paginate_queryset(rows))

    @extend_schema(responses=DrugSerializer)
    def retrieve(self, request: Request, rxcui: str) -> Response:
        return Response(get_drug_page(rxcui=rxcui, build_absolute_url=request.build_absolute_uri))


class InteractionViewSet(GuestAccessMixin, viewsets.ViewSet):
    @extend_schema(
        request=InteractionCheckSerializer, responses={200: InteractionSerializer(many=True)}
    )
    def create(self, request: Request) -> Response:
        interactions = find_interactions(**validate_body(request, InteractionCheckSerializer))
        return Response(serialize_instances(interactions, InteractionSerializer))
