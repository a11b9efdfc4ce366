"""Notifies signed-in devices that a resource changed. Events carry no personal data."""

import asyncio
from collections.abc import Collection
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from babies.models import list_member_user_ids
from core.deferred_callbacks import defer_on_commit

PUBLISH_TIMEOUT_SECONDS = 1


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_session_group_name(session_id: UUID) -> str:
    return f"session.{session_id}"


async def send_event(*, group_names: list[str], event: dict[str, str]) -> None:
    async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
        for group_name in group_names:
            await get_channel_layer().group_send(group_name, event)


def send_change(*, user_ids: Collection[UUID], resource: str) -> None:
    async_to_sync(send_event)(
        group_names=[get_user_group_name(user_id) for user_id in user_ids],
        event={"type": "resource.changed", "resource": resource},
    )


def send_revocation(*, session_ids: Collection[UUID]) -> None:
    async_to_sync(send_event)(
        group_names=[get_session_group_name(session_id) for session_id in session_ids],
        event={"type": "session.revoked"},
    )


def publish_change(*, user_ids: Collection[UUID], resource: str) -> None:
    """`resource` is the first element of the query keys that the app invalidates."""
    if user_ids:
        defer_on_commit(lambda: send_change(user_ids=user_ids, resource=resource))


def publish_baby_change(*, baby_id: UUID, resource: str) -> None:
    """Notify the users who are members after the commit, which excludes any that it removes."""
    defer_on_commit(
        lambda: send_change(user_ids=list_member_user_ids(baby_id=baby_id), resource=resource)
    )


def publish_revocation(*, session_ids: Collection[UUID]) -> None:
    """Close the sockets of the device sessions in `session_ids`."""
    if session_ids:
        defer_on_commit(lambda: send_revocation(session_ids=session_ids))
