from typing import TypeVar

from django.db import IntegrityError, transaction
from django.db.models import Model

Row = TypeVar("Row", bound=Model)


def create_or_get(row: Row) -> tuple[Row, bool]:
    """Insert `row` and return (row, True), or return (the row with its primary key, False).

    The app chooses the key, so that it can repeat a request. Unlike get_or_create, this function
    sends no SELECT for the first request.
    """
    try:
        with transaction.atomic():
            row.save(force_insert=True)
    except IntegrityError:
        existing_row = type(row)._default_manager.filter(pk=row.pk).first()
        if existing_row is None:
            raise
        return existing_row, False
    return row, True
