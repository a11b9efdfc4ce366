"""The import loop that both CMS files share."""

from collections import Counter
from collections.abc import Iterable, Mapping
from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandParser
from django.db import reset_queries

from core.bulk_loading import split_into_batches
from places.cleaning import fill_in_location
from places.cms.reading import Record, read_records
from places.cms.rows import ExcludedRowError, InvalidRowError, UnidentifiedRowError
from places.editing import EDITABLE_FIELDS, copy_edits, list_changed_fields
from places.models import Place, ZipCode

BATCH_SIZE = 1000
IMPORTED_FIELDS = [*EDITABLE_FIELDS, "lat", "lng", "is_approximate", "time_zone"]


class ImportCommand(BaseCommand):
    """Creates, updates and removes places in batches. An interrupted import can be repeated."""

    # The CMS heading of each key of a Record.
    headings: Mapping[str, str]
    id_prefix: str

    def parse_identifier(self, record: Record) -> str:
        """Return the record's CMS identifier, or raise UnidentifiedRowError."""
        raise NotImplementedError

    def build_place(self, record: Record) -> Place:
        """Return a place without ID and coordinates, or raise an error from places.cms.rows."""
        raise NotImplementedError

    def handle_absent_places(self, *, absent_ids: set[str], stored_count: int) -> None:
        """Receive the stored places that the file does not mention. The default keeps them."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)

    def handle(self, *args: Any, **options: Any) -> None:
        self.outcome_counts = Counter(created=0, updated=0, unchanged=0, removed=0)
        self.skipped_counts: Counter[str] = Counter()
        self.has_unidentified_rows = False
        show_progress = options["verbosity"] > 0
        self.import_records(
            read_records(options["file"], headings=self.headings, show_progress=show_progress)
        )
        counts = {**self.outcome_counts, "skipped": self.skipped_counts.total()}
        self.stdout.write(", ".join(f"{count:,} {outcome}" for outcome, count in counts.items()))
        for reason, count in self.skipped_counts.most_common():
            self.stdout.write(f"Skipped {count:,}: {reason}")

    def import_records(self, records: Iterable[Record | None]) -> None:
        stored_places = Place.objects.filter(place_id__startswith=self.id_prefix)
        unseen_ids = set(stored_places.values_list("pk", flat=True).iterator())
        stored_count = len(unseen_ids)
        excluded_ids = []
        batch: dict[str, Place] = {}
        for record in records:
            try:
                if record is None:
                    raise UnidentifiedRowError("wrong number of cells")
                place_id = self.id_prefix + self.parse_identifier(record)
                is_stored = place_id in unseen_ids
                unseen_ids.discard(place_id)
                batch[place_id] = self.build_place(record)
            except (ExcludedRowError, InvalidRowError) as error:
                self.skipped_counts[str(error)] += 1
                if isinstance(error, UnidentifiedRowError):
                    self.has_unidentified_rows = True
                elif isinstance(error, ExcludedRowError) and is_stored:
                    excluded_ids.append(place_id)
            if len(batch) == BATCH_SIZE:
                self.save_batch(batch)
                batch = {}
        self.save_batch(batch)
        self.remove_places(excluded_ids)
        self.handle_absent_places(absent_ids=unseen_ids, stored_count=stored_count)

    def save_batch(self, places_by_id: dict[str, Place]) -> None:
        stored_places = Place.objects.in_bulk(list(places_by_id))
        for place_id, stored_place in stored_places.items():
            copy_edits(source=stored_place, target=places_by_id[place_id])
        zip_codes = ZipCode.objects.in_bulk({place.zip_code for place in places_by_id.values()})

        changed_places = []
        for place_id, place in places_by_id.items():
            if place.zip_code not in zip_codes:
                self.skipped_counts["unknown zip code"] += 1
                continue
            place.place_id = place_id
            fill_in_location(place, zip_codes[place.zip_code])
            stored = stored_places.get(place_id)
            if stored and not list_changed_fields(place, stored, IMPORTED_FIELDS):
                self.outcome_counts["unchanged"] += 1
            else:
                self.outcome_counts["updated" if stored else "created"] += 1
                changed_places.append(place)

        Place.objects.bulk_create(
            changed_places,
            update_conflicts=True,
            unique_fields=["place_id"],
            update_fields=IMPORTED_FIELDS,
        )
        # With DEBUG, Django keeps the text of every query in memory.
        reset_queries()

    def remove_places(self, place_ids: list[str]) -> None:
        for batch in split_into_batches(place_ids, BATCH_SIZE):
            Place.objects.filter(pk__in=batch).delete()
        self.outcome_counts["removed"] += len(place_ids)
