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
    title = serializers.CharField()
    is_available = serializers.BooleanField()
    saved_at = serializers.DateTimeField()

    def to_representation(self, item: Any) -> dict[str, Any]:
        # For a full list, the generic field loop and key conversion cost more than the query.
        return {
            "id": str(item.id),
            "userId": str(item.user_id),
            "type": item.type,
            "refId": item.ref_id,
            "title": item.current_title or item.title,
            "isAvailable": item.current_title is not None,
            "savedAt": item.saved_at.isoformat(),
        }
