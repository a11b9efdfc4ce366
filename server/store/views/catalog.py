from django.http import Http404
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from core.api import GuestAccessMixin, validate_query
from store.catalog import add_product_details, list_availability, list_products
from store.models import Category
from store.serializers import catalog as serializers


class CategoryListView(GuestAccessMixin, ListAPIView):
    queryset = Category.objects.all()
    serializer_class = serializers.ProductCategorySerializer
    pagination_class = None


class ProductViewSet(GuestAccessMixin, GenericViewSet):
    serializer_class = serializers.ProductSerializer
    lookup_value_converter = "slug"

    @extend_schema(parameters=[serializers.ProductQuerySerializer])
    def list(self, request: Request) -> Response:
        query = validate_query(request, serializers.ProductQuerySerializer)
        products = list_products(category_id=query["category_id"], search_text=query["q"])
        page = list(self.paginate_queryset(products) or [])
        rows = add_product_details(products=page, build_url=request.build_absolute_uri)
        return self.get_paginated_response(rows)

    def retrieve(self, request: Request, pk: str) -> Response:
        products = list(list_products().filter(pk=pk))
        if not products:
            raise Http404
        rows = add_product_details(products=products, build_url=request.build_absolute_uri)
        return Response(rows[0])


class VariantAvailabilityView(GuestAccessMixin, APIView):
    @extend_schema(
        parameters=[serializers.AvailabilityQuerySerializer],
        responses=serializers.VariantAvailabilitySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Return current prices and stock. A variant that is no longer sold is omitted."""
        query = validate_query(request, serializers.AvailabilityQuerySerializer)
        return Response(list(list_availability(variant_ids=query["id"])))
