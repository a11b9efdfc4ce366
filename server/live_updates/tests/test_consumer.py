import pytest
import pytest_asyncio
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.tests.factories import PASSWORD, UserFactory
from babies.tests.factories import BabyMemberFactory, BabyProfileFactory
from config.asgi import application
from live_updates.consumers import REVOKED_CLOSE_CODE, TIMEOUT_CLOSE_CODE

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]

TIMEOUT_SECONDS = 10
BABIES_CHANGED = {"type": "changed", "resource": "babies"}


@pytest.fixture
def push_token(user_client):
    return user_client.get("/me").json()["pushToken"]


@pytest.fixture
def other_device(user, create_client):
    return create_client(user)


@pytest.fixture
def baby():
    """A baby that another user owns."""
    return BabyProfileFactory(user=UserFactory())


@pytest.fixture
def owner_client(baby, create_client):
    return create_client(baby.user)


@pytest.fixture
def membership(baby, user):
    return BabyMemberFactory(baby=baby, user=user)


@pytest_asyncio.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/live-updates")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest_asyncio.fixture
async def registered_socket(socket, push_token):
    await socket.send_json_to({"pushToken": push_token})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "registered"}
    return socket


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS)).get("code")


async def test_a_member_receives_only_the_name_of_what_changed(
    registered_socket, baby, membership, owner_client
):
    await database_sync_to_async(owner_client.patch)(f"/babies/{baby.id}", {"nickname": "Pip"})

    assert await registered_socket.receive_json_from(TIMEOUT_SECONDS) == BABIES_CHANGED


async def test_another_user_receives_nothing(registered_socket, baby, owner_client):
    await database_sync_to_async(owner_client.patch)(f"/babies/{baby.id}", {"nickname": "Pip"})

    assert await registered_socket.receive_nothing()


@pytest.mark.parametrize("path", ["/babies/{0.baby_id}", "/babies/{0.baby_id}/members/{0.id}"])
async def test_a_member_is_notified_of_losing_access(
    registered_socket, membership, owner_client, path
):
    await database_sync_to_async(owner_client.delete)(path.format(membership))

    assert await registered_socket.receive_json_from(TIMEOUT_SECONDS) == BABIES_CHANGED


async def test_a_member_is_notified_of_another_caregivers_new_name(
    registered_socket, membership, owner_client
):
    await database_sync_to_async(owner_client.patch)("/me", {"displayName": "Alex"})

    assert await registered_socket.receive_json_from(TIMEOUT_SECONDS) == BABIES_CHANGED


@pytest.mark.parametrize(
    "text",
    [
        '{"pushToken": "unknown"}',
        '{"pushToken": "\\u0000"}',
        '{"pushToken": 1}',
        "[]",
        "{",
        "[" * 300,
    ],
    ids=["unknown", "nul", "number", "array", "malformed", "oversized"],
)
async def test_an_invalid_first_message_closes_the_socket(socket, text):
    await socket.send_to(text_data=text)

    assert await receive_close_code(socket) == REVOKED_CLOSE_CODE


async def test_a_socket_that_sends_no_token_is_closed(monkeypatch):
    monkeypatch.setattr("live_updates.consumers.REGISTRATION_TIMEOUT_SECONDS", 0)
    socket = WebsocketCommunicator(application, "/live-updates")
    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == TIMEOUT_CLOSE_CODE
    await socket.disconnect(timeout=TIMEOUT_SECONDS)


async def test_sign_out_closes_the_socket(registered_socket, user_client):
    await database_sync_to_async(user_client.post)("/auth/sign-out")

    assert await receive_close_code(registered_socket) == REVOKED_CLOSE_CODE


async def test_sign_out_on_another_device_leaves_the_socket_open(registered_socket, other_device):
    await database_sync_to_async(other_device.post)("/auth/sign-out")

    assert await registered_socket.receive_nothing()


async def test_a_password_change_on_another_device_closes_the_socket(
    registered_socket, other_device
):
    body = {"currentPassword": PASSWORD, "newPassword": "purple-giraffe-socks"}

    await database_sync_to_async(other_device.post)("/auth/change-password", body)

    assert await receive_close_code(registered_socket) == REVOKED_CLOSE_CODE


async def test_the_heartbeat_detects_an_unpublished_revocation(registered_socket, user, push_token):
    await database_sync_to_async(user.device_sessions.all().delete)()

    await registered_socket.send_json_to({"pushToken": push_token})

    assert await receive_close_code(registered_socket) == REVOKED_CLOSE_CODE
