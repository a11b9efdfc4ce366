from zoneinfo import ZoneInfo

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field, extend_schema_serializer
from rest_framework import serializers

from core.specialties import Specialty
from places.choices import PlaceKind
from places.hours import OpeningPeriod, is_open_at, parse_hours
from places.models import Place
from places.search import get_distance_km


def format_clock_time(minute: int) -> str:
    return f"{minute // 60 % 24:02}:{minute % 60:02}"


class LocationSerializer(serializers.Serializer):
    label = serializers.CharField()  # type: ignore[assignment]
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class LocationResolutionSerializer(serializers.Serializer):
    location = LocationSerializer(allow_null=True, help_text="The one location that q means.")
    choices = LocationSerializer(many=True, help_text="The cities that an ambiguous q can mean.")


class OpeningPeriodSerializer(serializers.Serializer):
    weekday = serializers.IntegerField(help_text="Monday is 0.")
    opens = serializers.SerializerMethodField(help_text="HH:mm")
    closes = serializers.SerializerMethodField(help_text="HH:mm, the next day unless after opens.")

    def get_opens(self, period: OpeningPeriod) -> str:
        return format_clock_time(period.start_minute)

    def get_closes(self, period: OpeningPeriod) -> str:
        return format_clock_time(period.start_minute + period.duration_minutes)


class PlaceSummarySerializer(serializers.Serializer):
    place_id = serializers.CharField()
    kind = serializers.ChoiceField(PlaceKind.values)
    name = serializers.CharField()
    address = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    is_approximate = serializers.BooleanField(help_text="lat and lng are the zip code's center.")
    phone = serializers.SerializerMethodField()
    rating = serializers.FloatField(allow_null=True)
    specialties = serializers.ListField(child=serializers.ChoiceField(Specialty.values))
    has_emergency_room = serializers.BooleanField()
    is_open = serializers.SerializerMethodField(help_text="Null when the hours are unknown.")

    def get_phone(self, place: Place) -> str | None:
        return place.phone or None

    def get_is_open(self, place: Place) -> bool | None:
        if not place.hours:
            return None
        local_time = timezone.now().astimezone(ZoneInfo(place.time_zone))
        return is_open_at(hours=place.hours, local_time=local_time)


class NearbyPlaceSerializer(PlaceSummarySerializer):
    distance_km = serializers.SerializerMethodField()

    def get_distance_km(self, place: Place) -> float:
        return round(get_distance_km(place), 3)


class PlaceSerializer(PlaceSummarySerializer):
    hours = serializers.SerializerMethodField()
    time_zone = serializers.CharField()

    @extend_schema_field(OpeningPeriodSerializer(many=True, allow_null=True))
    def get_hours(self, place: Place) -> object:
        if not place.hours:
            return None
        return OpeningPeriodSerializer(parse_hours(place.hours), many=True).data


@extend_schema_serializer(many=False)
class PlacePageSerializer(LocationResolutionSerializer):
    results = NearbyPlaceSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    wider_radius_km = serializers.IntegerField(
        allow_null=True, help_text="On the last page, a radiusKm that finds more places."
    )
