"""Notifies signed-in devices that a resource changed. Events carry no personal data."""

import asyncio
from collections.abc import Iterable
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from babies.models import BabyMember

PUBLISH_TIMEOUT_SECONDS = 1


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_session_group_name(session_id: UUID) -> str:
    return f"session.{session_id}"


def send_on_commit(*, group_names: list[str], event: dict[str, str]) -> None:
    """Send `event` after the transaction commits. A failure or timeout is logged, not raised."""

    async def send_to_groups() -> None:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            for group_name in group_names:
                await get_channel_layer().group_send(group_name, event)

    if group_names:
        transaction.on_commit(lambda: async_to_sync(send_to_groups)(), robust=True)


def publish_change(*, user_ids: Iterable[UUID], resource: str) -> None:
    """`resource` is the first element of the query keys that the app invalidates."""
    send_on_commit(
        group_names=[get_user_group_name(user_id) for user_id in user_ids],
        event={"type": "resource.changed", "resource": resource},
    )


def publish_baby_change(*, baby_id: UUID, resource: str) -> None:
    user_ids = BabyMember.objects.filter(baby_id=baby_id).values_list("user_id", flat=True)
    publish_change(user_ids=user_ids, resource=resource)


def publish_revocation(*, session_ids: Iterable[UUID]) -> None:
    """Close the sockets of the device sessions in `session_ids`."""
    send_on_commit(
        group_names=[get_session_group_name(session_id) for session_id in session_ids],
        event={"type": "session.revoked"},
    )
