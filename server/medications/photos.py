"""Pill photos. A file is deleted only after the transaction that drops its reference commits."""

from collections.abc import Iterable

from django.core.files.base import File
from django.db import transaction

from live_updates.publishing import publish_baby_change
from medications.models import Medication, get_private_storage


def delete_files_on_commit(names: Iterable[str]) -> None:
    file_names = [name for name in names if name]

    def delete_files() -> None:
        for file_name in file_names:
            get_private_storage().delete(file_name)

    transaction.on_commit(delete_files, robust=True)


def replace_photo(*, medication: Medication, photo: File | None) -> None:
    """Store `photo`, or none, in place of the current one. The caller has locked the row."""
    delete_files_on_commit([medication.pill_photo.name])
    medication.pill_photo = photo or ""
    medication.save(update_fields=["pill_photo"])
    publish_baby_change(baby_id=medication.baby_id, resource="medications")
