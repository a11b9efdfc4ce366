from typing import Any

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import viewsets
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.api import GuestAccessMixin, serialize_instance, serialize_instances, validate_query
from core.pagination import NextPagePagination, PageQuerySerializer
from places.geometry import Coordinates
from places.locations import Resolution, resolve_location
from places.models import Place
from places.query_serializers import (
    CoordinatesQuerySerializer,
    LocationQuerySerializer,
    PlaceQuerySerializer,
)
from places.search import RadiusSearch, filter_places, list_nearest_emergency_rooms
from places.serializers import (
    LocationResolutionSerializer,
    NearbyPlaceSerializer,
    PlacePageSerializer,
    PlaceSerializer,
)


class LocationView(GuestAccessMixin, APIView):
    @extend_schema(parameters=[LocationQuerySerializer], responses=LocationResolutionSerializer)
    def get(self, request: Request) -> Response:
        """Resolve a typed zip code, city or state."""
        query = validate_query(request, LocationQuerySerializer)
        return Response(
            serialize_instance(resolve_location(text=query["q"]), LocationResolutionSerializer)
        )


class PlaceViewSet(GuestAccessMixin, viewsets.ViewSet):
    queryset = Place.objects.all()
    lookup_field = "place_id"
    lookup_value_regex = r"[-\w]+"

    @extend_schema(
        operation_id="placesList",
        parameters=[PlaceQuerySerializer, PageQuerySerializer],
        responses=PlacePageSerializer,
    )
    def list(self, request: Request) -> Response:
        """List the places around a position or a typed location, nearest first."""
        query = validate_query(request, PlaceQuerySerializer)
        if "q" in query:
            resolution = resolve_location(text=query["q"])
            origin = resolution.location.coordinates if resolution.location else None
        else:
            resolution = Resolution(location=None, choices=[])
            origin = Coordinates(query["lat"], query["lng"])

        page: dict[str, Any] = {
            **vars(resolution),
            "results": [],
            "next": None,
            "wider_radius_km": None,
        }
        if origin:
            places = filter_places(kind=query.get("kind"), specialty=query.get("specialty"))
            search = RadiusSearch(places, origin=origin, radius_km=query["radius_km"])
            paginator = NextPagePagination()
            page["results"] = paginator.paginate_queryset(search, request)
            page["next"] = paginator.next_url
            page["wider_radius_km"] = search.wider_radius_km
        return Response(serialize_instance(page, PlacePageSerializer))

    @extend_schema(responses=PlaceSerializer)
    def retrieve(self, request: Request, place_id: str) -> Response:
        """Return a doctor, hospital or pharmacy."""
        return Response(
            serialize_instance(get_object_or_404(self.queryset, pk=place_id), PlaceSerializer)
        )


class EmergencyRoomViewSet(GuestAccessMixin, viewsets.ViewSet):
    @extend_schema(
        parameters=[CoordinatesQuerySerializer], responses=NearbyPlaceSerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        """List the nearest hospitals whose emergency room takes babies, at any distance."""
        origin = Coordinates(**validate_query(request, CoordinatesQuerySerializer))
        hospitals = list_nearest_emergency_rooms(origin=origin)
        return Response(serialize_instances(hospitals, NearbyPlaceSerializer))
