"""Enqueues Celery tasks from a request without depending on the broker."""

from typing import Any

from celery import Task
from kombu import pools

from core.deferred_callbacks import defer_on_commit

BROKER_TIMEOUT_SECONDS = 1

# Workers block on the broker and reconnect forever, so these options cannot be global settings.
FAIL_FAST_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
    "socket_timeout": BROKER_TIMEOUT_SECONDS,
}


def enqueue_on_commit(task: Task, *args: Any, **kwargs: Any) -> None:
    """Enqueue `task` after the transaction commits. A broker failure is logged, not raised.

    The message is lost in that case. Record the pending work in the database, and have a periodic
    task complete it.
    """

    def enqueue_task() -> None:
        broker = task.app.connection_for_write(transport_options=FAIL_FAST_OPTIONS)
        pool = pools.connections[broker]
        with pool.acquire(block=True, timeout=BROKER_TIMEOUT_SECONDS) as connection:
            task.apply_async(args, kwargs, connection=connection, retry=False)

    defer_on_commit(enqueue_task)
