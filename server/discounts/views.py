from drf_spectacular.utils import extend_schema
from rest_framework import viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from core.api import GuestAccessMixin, serialize_instance, serialize_instances, validate_query
from core.pagination import NextPagePagination, PageQuerySerializer
from discounts.search import list_offer_options, search_offers
from discounts.serializers import (
    DiscountOfferPageSerializer,
    DiscountOptionQuerySerializer,
    DiscountOptionSerializer,
    DiscountQuerySerializer,
)
from places.geometry import Coordinates


class DiscountViewSet(GuestAccessMixin, viewsets.ViewSet):
    @extend_schema(
        operation_id="discountsList",
        parameters=[DiscountQuerySerializer, PageQuerySerializer],
        responses=DiscountOfferPageSerializer,
    )
    def list(self, request: Request) -> Response:
        """List the offers of the chains with a pharmacy within the radius, cheapest first."""
        query = validate_query(request, DiscountQuerySerializer)
        origin = Coordinates(query.pop("lat"), query.pop("lng"))
        search = search_offers(origin=origin, **query)
        paginator = NextPagePagination()
        page = {
            "results": paginator.paginate_queryset(search.offers, request),
            "next": paginator.next_url,
            "wider_radius_km": search.wider_radius_km,
        }
        return Response(serialize_instance(page, DiscountOfferPageSerializer))

    @extend_schema(
        parameters=[DiscountOptionQuerySerializer], responses=DiscountOptionSerializer(many=True)
    )
    @action(detail=False, url_path="options")
    def list_options(self, request: Request) -> Response:
        """List the strengths and quantities of a drug that have offers."""
        options = list_offer_options(**validate_query(request, DiscountOptionQuerySerializer))
        return Response(serialize_instances(options, DiscountOptionSerializer))
