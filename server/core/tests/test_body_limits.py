import asyncio
import json
from types import SimpleNamespace

import pytest
from asgiref.sync import async_to_sync

from config.asgi import application
from core.body_limits import KILOBYTE, MEGABYTE

# The ASGI handler closes database connections, which a test transaction would not survive.
pytestmark = pytest.mark.django_db(transaction=True)

PHOTO_PATH = "/medications/00000000-0000-0000-0000-000000000000/photo"


@async_to_sync
async def post_chunks(path, chunks, *, is_chunked):
    """Return the response's `status` and `body`, and `read_count`: the chunks that were read."""
    content_length = (b"content-length", b"%d" % sum(map(len, chunks)))
    framing_header = (b"transfer-encoding", b"chunked") if is_chunked else content_length
    headers = [(b"host", b"localhost"), (b"content-type", b"application/json"), framing_header]
    scope = {"type": "http", "method": "POST", "path": path, "headers": headers}
    incoming, outgoing = asyncio.Queue(), asyncio.Queue()
    for number, chunk in enumerate(chunks, start=1):
        message = {"type": "http.request", "body": chunk, "more_body": number < len(chunks)}
        incoming.put_nowait(message)

    await application(scope, incoming.get, outgoing.put)

    return SimpleNamespace(
        status=outgoing.get_nowait()["status"],
        body=json.loads(outgoing.get_nowait()["body"]),
        read_count=len(chunks) - incoming.qsize(),
    )


@pytest.mark.parametrize(
    ("path", "byte_count"),
    [
        ("/auth/sign-in", 64 * KILOBYTE + 1),
        ("/payments/webhook", MEGABYTE + 1),
        (PHOTO_PATH, 11 * MEGABYTE),
        ("/admin/store/product/add/", 32 * MEGABYTE + 1),
    ],
)
def test_an_oversized_content_length_is_refused_unread(path, byte_count):
    response = post_chunks(path, [bytes(byte_count)], is_chunked=False)

    assert (response.status, response.read_count) == (413, 0)


def test_a_chunked_body_is_refused_at_the_first_chunk_over_the_limit():
    response = post_chunks("/auth/sign-in", [bytes(KILOBYTE)] * 100, is_chunked=True)

    assert (response.status, response.read_count) == (413, 65)


def test_the_refusal_has_the_error_format():
    response = post_chunks(PHOTO_PATH, [bytes(11 * MEGABYTE)], is_chunked=False)

    assert response.body == {
        "code": "body_too_large",
        "message": "Choose a photo of 10 MB or less.",
        "fieldErrors": {},
    }


@pytest.mark.parametrize("is_chunked", [False, True])
def test_a_body_of_exactly_the_limit_is_parsed(is_chunked):
    body = b'{"email": "alex@example.com", "password": "wrong"}'.ljust(64 * KILOBYTE)

    response = post_chunks("/auth/sign-in", [body[:10], body[10:]], is_chunked=is_chunked)

    assert response.body["code"] == "invalid_credentials"


def test_the_largest_photo_reaches_its_view():
    response = post_chunks(PHOTO_PATH, [bytes(10 * MEGABYTE + KILOBYTE)], is_chunked=False)

    assert response.body["code"] == "not_authenticated"
