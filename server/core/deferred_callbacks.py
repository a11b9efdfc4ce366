"""Runs a request's Redis calls after its response, so that the caregiver never waits for them."""

import logging
from collections.abc import Callable
from contextvars import ContextVar
from typing import Any

from asgiref.sync import ThreadSensitiveContext
from channels.db import database_sync_to_async
from django.db import transaction

logger = logging.getLogger(__name__)

Callback = Callable[[], object]

# None outside an ASGI request, such as in a Celery task.
request_callbacks: ContextVar[list[Callback] | None] = ContextVar("request_callbacks", default=None)


def run_callback(callback: Callback) -> None:
    try:
        callback()
    except Exception:
        logger.exception("A deferred callback failed")


def defer_on_commit(callback: Callback) -> None:
    """Run `callback` after the commit and after any response. A failure is logged, not raised."""

    def schedule_callback() -> None:
        callbacks = request_callbacks.get()
        if callbacks is None:
            run_callback(callback)
        else:
            callbacks.append(callback)

    transaction.on_commit(schedule_callback)


class DeferredCallbackMiddleware:
    """ASGI middleware that runs the callbacks of defer_on_commit, in order."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        callbacks: list[Callback] = []
        token = request_callbacks.set(callbacks)
        try:
            await self.application(scope, receive, send)
        finally:
            request_callbacks.reset(token)
            for callback in callbacks:
                # The context has its own thread, so a blocked callback delays no other request.
                async with ThreadSensitiveContext():
                    await database_sync_to_async(run_callback)(callback)
