from rest_framework import serializers

from core.text_search import SearchQuerySerializer
from store.limits import CURRENCY, MAX_LINE_COUNT
from store.models import Variant


class ProductCategorySerializer(serializers.Serializer):
    id = serializers.CharField()
    name = serializers.CharField()


class ProductQuerySerializer(SearchQuerySerializer):
    category_id = serializers.CharField(max_length=50, allow_blank=True, default="")


class VariantSerializer(serializers.ModelSerializer):
    class Meta:
        model = Variant
        fields = ["id", "label", "stock"]
        read_only_fields = fields


class ProductSerializer(serializers.Serializer):
    """Documents the rows of store.catalog.add_product_details."""

    id = serializers.CharField()
    category_id = serializers.CharField()
    name = serializers.CharField()
    description = serializers.CharField()
    price_cents = serializers.IntegerField()
    currency = serializers.ChoiceField([CURRENCY])
    variants = VariantSerializer(many=True)
    images = serializers.ListField(child=serializers.URLField())


class AvailabilityQuerySerializer(serializers.Serializer):
    id = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_LINE_COUNT
    )


class VariantAvailabilitySerializer(serializers.Serializer):
    id = serializers.UUIDField()
    price_cents = serializers.IntegerField()
    stock = serializers.IntegerField()
