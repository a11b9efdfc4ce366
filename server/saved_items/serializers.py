from typing import Any

from rest_framework import serializers

from saved_items.models import SavedType


class NewSavedItemSerializer(serializers.Serializer):
    type = serializers.ChoiceField(SavedType.choices)
    ref_id = serializers.CharField(max_length=80)


class SavedItemSerializer(NewSavedItemSerializer):
    """Serializes a row of ITEMS_WITH_CURRENT_TITLE."""

    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    title = serializers.SerializerMethodField()
    is_available = serializers.SerializerMethodField()
    saved_at = serializers.DateTimeField()

    def get_title(self, item: Any) -> str:
        return item.current_title or item.title

    def get_is_available(self, item: Any) -> bool:
        return item.current_title is not None
