from typing import Any

from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from core.api import validate_query

MAX_PAGE_NUMBER = 1000


class PageQuerySerializer(serializers.Serializer):
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_NUMBER, default=1)


class NextPagePagination(BasePagination):
    """Returns {results, next}. Reads one extra row instead of running COUNT(*)."""

    page_size = 25
    next_url: str | None = None

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        page_number = validate_query(request, PageQuerySerializer)["page"]
        offset = (page_number - 1) * self.page_size
        rows = list(queryset[offset : offset + self.page_size + 1])
        if len(rows) > self.page_size and page_number < MAX_PAGE_NUMBER:
            url = request.build_absolute_uri()
            self.next_url = replace_query_param(url, "page", page_number + 1)
        return rows[: self.page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": ["string", "null"]}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_NUMBER}
        return [{"name": "page", "in": "query", "required": False, "schema": schema}]
