import pytest
from channels.db import database_sync_to_async
from django.db import transaction

from core.deferred_callbacks import DeferredCallbackMiddleware, defer_on_commit

pytestmark = pytest.mark.django_db(transaction=True)


def raise_connection_error():
    raise ConnectionError


async def handle_request(*, callbacks, send_response):
    async def run_application(scope, receive, send):
        for callback in callbacks:
            await database_sync_to_async(defer_on_commit)(callback)
        send_response()

    await DeferredCallbackMiddleware(run_application)({"type": "http"}, None, None)


@pytest.mark.asyncio
async def test_callbacks_run_in_order_after_the_response():
    events = []

    await handle_request(
        callbacks=[lambda: events.append("first"), lambda: events.append("second")],
        send_response=lambda: events.append("response"),
    )

    assert events == ["response", "first", "second"]


@pytest.mark.asyncio
async def test_a_failed_callback_does_not_stop_the_next():
    events = []

    await handle_request(
        callbacks=[raise_connection_error, lambda: events.append("second")],
        send_response=lambda: None,
    )

    assert events == ["second"]


@pytest.mark.asyncio
async def test_a_committed_callback_runs_although_the_response_failed():
    events = []

    with pytest.raises(ConnectionError):
        await handle_request(
            callbacks=[lambda: events.append("callback")], send_response=raise_connection_error
        )

    assert events == ["callback"]


def test_a_callback_outside_a_request_runs_at_the_commit():
    events = []

    with transaction.atomic():
        defer_on_commit(lambda: events.append("callback"))
        events.append("last statement")

    assert events == ["last statement", "callback"]


def test_a_rollback_discards_the_callback():
    events = []

    with transaction.atomic():
        defer_on_commit(lambda: events.append("callback"))
        transaction.set_rollback(True)

    assert events == []
