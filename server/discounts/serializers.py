from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from discounts.models import MAX_QUANTITY, MAX_STRENGTH_LENGTH
from drugs.validators import validate_rxcui
from places.query_serializers import CoordinatesQuerySerializer, RadiusQuerySerializer
from places.serializers import NearbyPlaceSerializer


class DiscountOptionQuerySerializer(serializers.Serializer):
    rxcui = serializers.CharField(validators=[validate_rxcui])


class DiscountQuerySerializer(
    DiscountOptionQuerySerializer, CoordinatesQuerySerializer, RadiusQuerySerializer
):
    strength = serializers.CharField(max_length=MAX_STRENGTH_LENGTH)
    quantity = serializers.IntegerField(min_value=1, max_value=MAX_QUANTITY)


class DiscountOptionSerializer(serializers.Serializer):
    strength = serializers.CharField()
    quantity = serializers.IntegerField()
    unit = serializers.CharField(allow_blank=True)


class DiscountOfferSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="offer.id")
    rxcui = serializers.CharField(source="offer.drug_id")
    strength = serializers.CharField(source="offer.strength")
    quantity = serializers.IntegerField(source="offer.quantity")
    unit = serializers.CharField(source="offer.unit", allow_blank=True)
    pharmacy_chain = serializers.CharField(source="offer.pharmacy_chain")
    price = serializers.DecimalField(source="offer.price", max_digits=7, decimal_places=2)
    bin = serializers.CharField(source="offer.bin")
    pcn = serializers.CharField(source="offer.pcn")
    group = serializers.CharField(source="offer.group")
    member_id = serializers.CharField(source="offer.member_id")
    valid_until = serializers.DateField(source="offer.valid_until")
    pharmacy = NearbyPlaceSerializer(help_text="The chain's nearest branch.")


@extend_schema_serializer(many=False)
class DiscountOfferPageSerializer(serializers.Serializer):
    results = DiscountOfferSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    wider_radius_km = serializers.IntegerField(
        allow_null=True, help_text="A radiusKm that finds more offers."
    )
