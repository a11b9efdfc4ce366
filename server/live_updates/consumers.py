import asyncio
import json
import re
from contextlib import suppress
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from redis import RedisError

from accounts.sessions import find_valid_session
from live_updates.publishing import get_session_group_name, get_user_group_name

REGISTRATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 256
PUSH_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")
REVOKED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408
RESTART_CLOSE_CODE = 1012

open_consumers: set["LiveUpdateConsumer"] = set()


def parse_push_token(text: str | None) -> str | None:
    """Return the token of a {"pushToken": ...} message, or None for any other frame."""
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        return None
    try:
        push_token = json.loads(text)["pushToken"]
        return push_token if PUSH_TOKEN_PATTERN.fullmatch(push_token) else None
    except (KeyError, TypeError, ValueError):
        return None


async def close_open_consumers() -> None:
    """Make every device of this process reconnect, and so rejoin its groups and refetch."""
    while open_consumers:
        # ASGI servers raise OSError if the device has just disconnected.
        with suppress(OSError):
            await open_consumers.pop().close(RESTART_CLOSE_CODE)


class LiveUpdateConsumer(AsyncJsonWebsocketConsumer):
    """Forwards a user's change events to one device.

    The device sends its push token as the first message, because a URL would reach proxy logs.
    It repeats that message as a heartbeat, which revalidates the session and renews the groups.
    """

    session_id: UUID | None = None

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError:
            # Redis may have lost every group, but the layer raises in only one of the consumers.
            await close_open_consumers()
            raise
        finally:
            open_consumers.discard(self)

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()
        open_consumers.add(self)

    async def close(self, code: int | None = None, reason: str | None = None) -> None:
        open_consumers.discard(self)
        await super().close(code, reason)

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(REGISTRATION_TIMEOUT_SECONDS)
        await self.close(TIMEOUT_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        session = None
        if push_token := parse_push_token(text_data):
            session = await database_sync_to_async(find_valid_session)(push_token=push_token)
        if session is None or self.session_id not in (None, session.pk):
            await self.close(REVOKED_CLOSE_CODE)
            return
        self.timeout_task.cancel()
        self.session_id = session.pk
        # The base class leaves self.groups on disconnect.
        self.groups = [get_user_group_name(session.user_id), get_session_group_name(session.pk)]
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send_json({"type": "registered"})

    async def resource_changed(self, event: dict[str, Any]) -> None:
        await self.send_json({"type": "changed", "resource": event["resource"]})

    async def session_revoked(self, event: dict[str, Any]) -> None:
        await self.close(REVOKED_CLOSE_CODE)
