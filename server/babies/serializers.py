import uuid
import zoneinfo
from decimal import Decimal
from functools import cache
from typing import Any

from rest_framework import serializers

from accounts.fields import CodeField, NameField
from accounts.models import User
from babies.models import MAX_WEIGHT_KG, MIN_WEIGHT_KG, BabyMember
from core.api import serialize_instance

WEIGHT_RANGE_MESSAGE = f"Enter a weight between {MIN_WEIGHT_KG} and {MAX_WEIGHT_KG} kg."


@cache
def get_time_zone_names() -> set[str]:
    # These two files of the tz database are not zones that a phone can resolve.
    return zoneinfo.available_timezones() - {"Factory", "localtime"}


class BabyProfileSerializer(serializers.Serializer):
    id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True)
    nickname = NameField()
    birth_date = serializers.DateField()
    weight_kg = serializers.DecimalField(
        max_digits=None,
        decimal_places=None,
        min_value=MIN_WEIGHT_KG,
        max_value=MAX_WEIGHT_KG,
        allow_null=True,
        required=False,
        error_messages={"min_value": WEIGHT_RANGE_MESSAGE, "max_value": WEIGHT_RANGE_MESSAGE},
    )
    time_zone = serializers.CharField(max_length=64, help_text="An IANA time zone name.")
    is_owner = serializers.BooleanField(read_only=True)
    is_shared = serializers.BooleanField(read_only=True)

    def validate_weight_kg(self, weight_kg: Decimal | None) -> Decimal | None:
        return None if weight_kg is None else round(weight_kg, 3)

    def validate_time_zone(self, time_zone: str) -> str:
        if time_zone not in get_time_zone_names():
            raise serializers.ValidationError(
                "We don’t know that time zone. Check your phone’s date and time settings."
            )
        return time_zone


def serialize_baby(row: dict[str, Any], *, user: User) -> dict[str, Any]:
    """`row` has the fields of a BabyProfile, and is_shared."""
    return serialize_instance({**row, "is_owner": row["user_id"] == user.pk}, BabyProfileSerializer)


class NewBabyProfileSerializer(BabyProfileSerializer):
    id = serializers.UUIDField(default=uuid.uuid4, help_text="Makes the request safe to repeat.")


class BabyMemberSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField(source="user.display_name")
    joined_at = serializers.DateTimeField()
    is_owner = serializers.SerializerMethodField()
    is_current_user = serializers.SerializerMethodField()

    def get_is_owner(self, member: BabyMember) -> bool:
        return member.user_id == member.baby.user_id

    def get_is_current_user(self, member: BabyMember) -> bool:
        return member.user_id == self.context["request"].user.pk


class InvitationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    expires_at = serializers.DateTimeField()


class NewInvitationSerializer(InvitationSerializer):
    code = serializers.CharField()


class InvitationCodeSerializer(serializers.Serializer):
    code = CodeField()
