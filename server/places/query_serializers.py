"""Validation of query parameters."""

import math
from typing import Any

from rest_framework import serializers

from core.specialties import Specialty
from core.text_search import MAX_QUERY_LENGTH
from places.choices import PlaceKind
from places.search import DEFAULT_RADIUS_KM, MAX_RADIUS_KM


class CoordinateField(serializers.FloatField):
    def __init__(self, *, limit: int, **kwargs: Any) -> None:
        message = f"Must be a number from -{limit} to {limit}."
        error_messages: dict[str, Any] = dict.fromkeys(
            ["invalid", "min_value", "max_value"], message
        )
        super().__init__(min_value=-limit, max_value=limit, error_messages=error_messages, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        # NaN passes both range validators.
        if math.isnan(value):
            self.fail("invalid")
        return value


class LocationQuerySerializer(serializers.Serializer):
    q = serializers.CharField(max_length=MAX_QUERY_LENGTH)


class CoordinatesQuerySerializer(serializers.Serializer):
    lat = CoordinateField(limit=90)
    lng = CoordinateField(limit=180)


class RadiusQuerySerializer(serializers.Serializer):
    radius_km = serializers.IntegerField(
        min_value=1, max_value=MAX_RADIUS_KM, default=DEFAULT_RADIUS_KM
    )


class PlaceQuerySerializer(RadiusQuerySerializer):
    q = serializers.CharField(max_length=MAX_QUERY_LENGTH, required=False)
    lat = CoordinateField(limit=90, required=False)
    lng = CoordinateField(limit=180, required=False)
    kind = serializers.ChoiceField(PlaceKind.choices, required=False)
    specialty = serializers.ChoiceField(Specialty.choices, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            missing_field = "lng" if "lat" in attrs else "lat"
            message = "A position needs both latitude (lat) and longitude (lng)."
            raise serializers.ValidationError({missing_field: message})
        if ("q" in attrs) == ("lat" in attrs):
            message = "Search by either a zip code or city (q) or a position (lat and lng)."
            raise serializers.ValidationError({"q": message})
        return attrs
