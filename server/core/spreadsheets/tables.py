"""Extraction of the header and the data rows from a grid of text."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from core.spreadsheets.columns import Column
from core.spreadsheets.formats import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_IMPORT_ROW_COUNT,
    TOO_MANY_ROWS_MESSAGE,
    SpreadsheetError,
)
from core.text_search import normalize_label

Cells = Sequence[str]


@dataclass
class Table:
    column_names: list[str]
    # Keyed by the row number that the editor's spreadsheet shows.
    rows_by_number: dict[int, list[str]]
    ignored_headings: list[str]


def match_headings(row: Cells, columns: Sequence[Column]) -> dict[int, str]:
    """Return the column name of each cell in `row` that is a known heading, by cell index."""
    names_by_label = {
        normalize_label(heading): column.column_name
        for column in columns
        for heading in (column.column_name, *column.aliases)
    }
    labels = enumerate(normalize_label(cell) for cell in row)
    return {index: names_by_label[label] for index, label in labels if label in names_by_label}


def validate_header(column_names: list[str], columns: Sequence[Column], row_number: int) -> None:
    required_names = [column.column_name for column in columns if column.is_required]
    if missing_names := [name for name in required_names if name not in column_names]:
        raise SpreadsheetError(f"Row {row_number}: missing columns: {', '.join(missing_names)}.")
    for name, count in Counter(column_names).items():
        if count > 1:
            raise SpreadsheetError(f"Row {row_number}: column {name} appears {count} times.")


def extract_table(grid: Sequence[Cells], columns: Sequence[Column]) -> Table:
    header = max(grid[:HEADER_SEARCH_ROW_COUNT], key=lambda row: len(match_headings(row, columns)))
    header_number = grid.index(header) + 1
    names_by_index = match_headings(header, columns)
    column_names = list(names_by_index.values())
    validate_header(column_names, columns, header_number)

    header_width = max(index for index, heading in enumerate(header) if heading) + 1
    rows_by_number = {}
    for row_number, row in enumerate(grid[header_number:], start=header_number + 1):
        if any(row[header_width:]):
            raise SpreadsheetError(
                f"Row {row_number} has more cells than the header. "
                "Put quotes around a value that contains the delimiter."
            )
        if any(row) and row != header:
            rows_by_number[row_number] = [row[index] for index in names_by_index]
    if not rows_by_number:
        raise SpreadsheetError("The file has no rows below its header.")
    if len(rows_by_number) > MAX_IMPORT_ROW_COUNT:
        raise SpreadsheetError(TOO_MANY_ROWS_MESSAGE)

    ignored_headings = [
        heading for index, heading in enumerate(header) if heading and index not in names_by_index
    ]
    return Table(column_names, rows_by_number, ignored_headings)
