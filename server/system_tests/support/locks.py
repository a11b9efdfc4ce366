"""Holds a request at a chosen statement, so that a fault happens at an exact point."""

from contextlib import contextmanager

from django.db import connection, transaction

from system_tests.support.waiting import wait_until


@contextmanager
def lock_table(model):
    """Block every other process's statements on the table of `model`."""
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(f"LOCK TABLE {model._meta.db_table}")
        yield


def count_blocked_statements(model):
    with connection.cursor() as cursor:
        query = "SELECT count(*) FROM pg_locks WHERE relation = %s::regclass AND NOT granted"
        cursor.execute(query, [model._meta.db_table])
        return cursor.fetchone()[0]


def wait_for_blocked_statement(model):
    wait_until(lambda: count_blocked_statements(model))
