"""Limits request bodies, which Django's ASGI handler spools whole before any view can refuse."""

import re
from dataclasses import dataclass
from typing import Any

from core.errors import build_error_response
from core.images import FILE_SIZE_MESSAGE, MAX_IMAGE_MEGABYTES

KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE
MULTIPART_OVERHEAD_BYTES = 16 * KILOBYTE


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    message: str


DEFAULT_LIMIT = BodyLimit(64 * KILOBYTE, "That is too much to send at once. The limit is 64 KB.")
LIMITS_BY_PATH_PATTERN = {
    re.compile(r"/medications/[^/]+/photo"): BodyLimit(
        MAX_IMAGE_MEGABYTES * MEGABYTE + MULTIPART_OVERHEAD_BYTES, FILE_SIZE_MESSAGE
    ),
    re.compile(r"/payments/webhook"): BodyLimit(MEGABYTE, "The event exceeds 1 MB."),
    re.compile(r"/admin/.*"): BodyLimit(
        32 * MEGABYTE, "These files add up to more than 32 MB. Go back and save fewer at a time."
    ),
}


def get_body_limit(path: str) -> BodyLimit:
    for pattern, limit in LIMITS_BY_PATH_PATTERN.items():
        if pattern.fullmatch(path):
            return limit
    return DEFAULT_LIMIT


async def send_refusal(send: Any, limit: BodyLimit) -> None:
    response = build_error_response(status_code=413, code="body_too_large", message=limit.message)
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})


class BodyLimitMiddleware:
    """ASGI middleware that answers 413 as soon as a body is known to exceed its limit."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        limit = get_body_limit(scope["path"])
        headers = dict(scope["headers"])
        if b"transfer-encoding" in headers:
            await self.handle_chunked_request(scope, receive, send, limit)
        # The HTTP server has validated Content-Length, and delivers no more than that.
        elif int(headers.get(b"content-length", 0)) > limit.max_bytes:
            await send_refusal(send, limit)
        else:
            await self.application(scope, receive, send)

    async def handle_chunked_request(
        self, scope: dict[str, Any], receive: Any, send: Any, limit: BodyLimit
    ) -> None:
        headers = list(scope["headers"])
        byte_count = 0

        async def receive_chunk() -> dict[str, Any]:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > limit.max_bytes:
                # Django then discards what it has spooled, and returns without a response.
                return {"type": "http.disconnect"}
            if message["type"] == "http.request" and not message.get("more_body"):
                # Django reads the headers after the body. Without this one, its parsers and
                # REST framework's treat the body as empty.
                headers.append((b"content-length", b"%d" % byte_count))
            return message

        await self.application(scope | {"headers": headers}, receive_chunk, send)
        if byte_count > limit.max_bytes:
            await send_refusal(send, limit)
