"""Helpers for jobs that write many rows with constant memory."""

from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

from django.db import connection, reset_queries

Item = TypeVar("Item")


def split_into_batches(items: Iterable[Item], batch_size: int) -> Iterator[list[Item]]:
    iterator = iter(items)
    while batch := list(islice(iterator, batch_size)):
        yield batch
        # With DEBUG, Django keeps the text of every query in memory.
        reset_queries()


def replace_rows(*, table: str, columns: str, rows: Iterable[tuple]) -> int:
    """Return the row count. It uses COPY, which is several times faster than bulk_create."""
    with connection.cursor() as cursor:
        cursor.execute(f"DELETE FROM {table}")
        with cursor.copy(f"COPY {table} ({columns}) FROM STDIN") as copy:
            for row in rows:
                copy.write_row(row)
        row_count = cursor.rowcount
        cursor.execute(f"ANALYZE {table}")
    return row_count
