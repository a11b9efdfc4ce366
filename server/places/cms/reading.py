"""Streaming of a CMS file, which can be larger than the memory."""

import csv
from collections.abc import Iterator, Mapping
from pathlib import Path
from typing import Any

from django.core.management import CommandError
from tqdm import tqdm

from core.spreadsheets.cells import normalize_label
from core.spreadsheets.formats import create_csv_reader, detect_delimiter

PROGRESS_INTERVAL_ROW_COUNT = 1000

Record = dict[str, str]


def find_column_indexes(header: list[str], headings: Mapping[str, str]) -> dict[str, int]:
    labels = [normalize_label(heading) for heading in header]
    for heading in headings.values():
        if normalize_label(heading) not in labels:
            raise CommandError(f"Line 1 has no “{heading}” column. Use the file as published.")
    return {key: labels.index(normalize_label(heading)) for key, heading in headings.items()}


def read_records(
    path: Path, *, headings: Mapping[str, str], progress_output: Any
) -> Iterator[Record | None]:
    """Yield each row's cells under the keys of `headings`, or None for a malformed row."""
    try:
        with (
            path.open(encoding="utf-8-sig", newline="") as file,
            tqdm(
                total=path.stat().st_size,
                unit="B",
                unit_scale=True,
                mininterval=1,
                file=progress_output,
                disable=progress_output is None,
            ) as progress,
        ):
            header_line = file.readline(csv.field_size_limit())
            delimiter = detect_delimiter(header_line)
            header = next(create_csv_reader(header_line, delimiter), [])
            indexes = find_column_indexes(header, headings)
            for row_index, row in enumerate(csv.reader(file, delimiter=delimiter)):
                if row_index % PROGRESS_INTERVAL_ROW_COUNT == 0:
                    progress.update(file.buffer.tell() - progress.n)
                if not any(row):
                    continue
                if len(row) == len(header):
                    yield {key: row[index].strip() for key, index in indexes.items()}
                else:
                    yield None
            progress.update(progress.total - progress.n)
    except UnicodeDecodeError:
        raise CommandError(f"{path} is not UTF-8 text. Use the unzipped CSV file.") from None
    except (OSError, csv.Error) as error:
        raise CommandError(f"Cannot read {path}: {error}") from None
