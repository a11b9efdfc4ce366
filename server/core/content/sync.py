"""Synchronization of validated YAML entries with their table."""

import hashlib
import json
from collections import Counter
from collections.abc import Callable, Mapping

from core.content.files import Entry
from core.models import EditableContent, LoadedEntry, ReviewedContent


def calculate_checksum(entry: Entry) -> str:
    return hashlib.sha256(json.dumps(entry, sort_keys=True, default=str).encode()).hexdigest()


def sync_entries(
    *,
    model: type[EditableContent],
    entries: Mapping[str, Entry],
    save_entry: Callable[[Entry], object],
) -> str:
    """Make the table of `model` match `entries`, keyed by primary key, and return a summary.

    `save_entry` creates or updates one row. Rows that an editor created, changed or deleted
    stay as the editor left them.
    """
    rows = model._default_manager
    model_label = model._meta.label
    loaded_entries = LoadedEntry.objects.filter(model_label=model_label)
    previous_checksums = dict(loaded_entries.values_list("key", "checksum"))
    is_edited_by_key = dict(rows.values_list("pk", "is_edited"))
    counts: Counter[str] = Counter()
    saved_entries = []

    for key, entry in entries.items():
        checksum = calculate_checksum(entry)
        is_deleted = key in previous_checksums and key not in is_edited_by_key
        if is_deleted or is_edited_by_key.get(key):
            counts["kept as edited"] += 1
        elif previous_checksums.get(key) == checksum:
            counts["unchanged"] += 1
        else:
            save_entry(entry)
            saved_entries.append(LoadedEntry(model_label=model_label, key=key, checksum=checksum))
            counts["saved"] += 1

    LoadedEntry.objects.bulk_create(
        saved_entries,
        update_conflicts=True,
        unique_fields=["model_label", "key"],
        update_fields=["checksum"],
    )
    if issubclass(model, ReviewedContent):
        saved_keys = [saved_entry.key for saved_entry in saved_entries]
        rows.filter(pk__in=saved_keys).update(reviewed_by="", reviewed_at=None)

    removed_keys = previous_checksums.keys() - entries.keys()
    _, deleted_counts = rows.filter(pk__in=removed_keys, is_edited=False).delete()
    loaded_entries.filter(key__in=removed_keys).delete()
    counts["removed"] = deleted_counts.get(model_label, 0)

    summary = ", ".join(f"{count} {outcome}" for outcome, count in counts.items() if count)
    return f"{model._meta.verbose_name_plural}: {summary or 'none'}"
