"""Streaming of a CMS file, which can be larger than the memory."""

import csv
from collections.abc import Iterator, Mapping
from itertools import chain
from pathlib import Path

from django.core.management import CommandError
from tqdm import tqdm

from core.spreadsheets.formats import detect_delimiter
from core.text_search import normalize_label

Record = dict[str, str]


def find_column_indexes(header: list[str], headings: Mapping[str, str]) -> dict[str, int]:
    labels = [normalize_label(heading) for heading in header]
    for heading in headings.values():
        if normalize_label(heading) not in labels:
            raise CommandError(f"Line 1 has no “{heading}” column. Use the file as published.")
    return {key: labels.index(normalize_label(heading)) for key, heading in headings.items()}


def read_lines(path: Path, *, show_progress: bool) -> Iterator[str]:
    size = path.stat().st_size
    progress = tqdm(total=size, unit="B", unit_scale=True, mininterval=1, disable=not show_progress)
    with progress, path.open(encoding="utf-8-sig", newline="") as file:
        for line in file:
            progress.update(len(line))
            yield line


def parse_records(lines: Iterator[str], *, headings: Mapping[str, str]) -> Iterator[Record | None]:
    header_line = next(lines, "")
    rows = csv.reader(chain([header_line], lines), delimiter=detect_delimiter(header_line))
    header = next(rows)
    indexes = find_column_indexes(header, headings)
    has_rows = False
    for row in rows:
        if not any(cell.strip() for cell in row):
            continue
        has_rows = True
        if len(row) == len(header):
            # A program that reads a column as numbers saves the code 2 as "2.0".
            yield {key: row[index].strip().removesuffix(".0") for key, index in indexes.items()}
        else:
            yield None
    if not has_rows:
        raise CommandError("The file has no rows below its header.")


def read_records(
    path: Path, *, headings: Mapping[str, str], show_progress: bool
) -> Iterator[Record | None]:
    """Yield each row's cells under the keys of `headings`, or None for a malformed row."""
    try:
        yield from parse_records(read_lines(path, show_progress=show_progress), headings=headings)
    except UnicodeDecodeError:
        raise CommandError(f"{path} is not UTF-8 text. Use the unzipped CSV file.") from None
    except (OSError, csv.Error) as error:
        raise CommandError(f"Cannot read {path}: {error}") from None
