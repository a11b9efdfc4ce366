"""Notifies signed-in devices that a resource changed. Events carry no personal data."""

from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from babies.models import BabyMember


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_change(*, user_ids: Iterable[UUID], resource: str) -> None:
    """Send the event after the transaction commits. A failure is logged and not raised.

    `resource` is the first element of the query keys that the app invalidates.
    """
    group_names = [get_user_group_name(user_id) for user_id in user_ids]
    event = {"type": "resource.changed", "resource": resource}

    def send_event() -> None:
        for group_name in group_names:
            async_to_sync(get_channel_layer().group_send)(group_name, event)

    transaction.on_commit(send_event, robust=True)


def publish_baby_change(*, baby_id: UUID, resource: str) -> None:
    user_ids = BabyMember.objects.filter(baby_id=baby_id).values_list("user_id", flat=True)
    publish_change(user_ids=user_ids, resource=resource)
