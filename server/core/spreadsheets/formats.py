"""CSV and XLSX files as grids of text. core.spreadsheets.tables finds the header in a grid."""

import csv
import io
import re
import unicodedata
import zipfile
from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import islice
from typing import Any

import openpyxl
from import_export.formats import base_formats
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, WriteOnlyCell
from tablib import Dataset

MAX_FILE_MEGABYTES = 5
MAX_UNZIPPED_BYTES = 30 * 1024 * 1024
MAX_IMPORT_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 100
# The header is among the first rows; titles and notes can precede it.
HEADER_SEARCH_ROW_COUNT = 20
TOO_MANY_ROWS_MESSAGE = f"The file has more than {MAX_IMPORT_ROW_COUNT:,} rows. Split it."

DELIMITERS = ",;\t|"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
# Spreadsheets keep a value as text when it is written '0123 or ="0123".
TEXT_MARKER = re.compile(r"""'([-=+@\d].*)|="(.*)\"""", re.DOTALL)


class SpreadsheetError(ValueError):
    """A file that cannot be imported or exported. The admin shows the message to the editor."""


def clean_cell(text: str) -> str:
    text = text.replace("\r\n", "\n").replace("\xa0", " ").replace("\u200b", "").strip()
    text = unicodedata.normalize("NFC", text)
    marked = TEXT_MARKER.fullmatch(text)
    return (marked[1] or marked[2]) if marked else text


def build_grid(rows: Iterable[Sequence[str]]) -> Dataset:
    """Return `rows` at one width. Blank rows stay, so that row numbers match the editor's."""
    grid = []
    for row_number, row in enumerate(rows, start=1):
        cells = [clean_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]
        if row_number <= MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            grid.append(cells)
        elif any(cells):
            raise SpreadsheetError(TOO_MANY_ROWS_MESSAGE)
    if not any(any(cells) for cells in grid):
        raise SpreadsheetError("The file is empty.")
    width = max(len(cells) for cells in grid)
    return Dataset(*(cells + [""] * (width - len(cells)) for cells in grid))


def validate_file_size(byte_count: int) -> None:
    if byte_count > MAX_FILE_MEGABYTES * 1024 * 1024:
        raise SpreadsheetError(f"The file is larger than {MAX_FILE_MEGABYTES} MB. Split it.")


def create_csv_reader(text: str, delimiter: str) -> Any:
    return csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Return the numbers of leading rows that `delimiter` splits and of cells that it yields."""
    rows = islice(create_csv_reader(text, delimiter), HEADER_SEARCH_ROW_COUNT)
    widths = [len(row) for row in rows if len(row) > 2]
    return len(widths), sum(widths)


def detect_delimiter(text: str) -> str:
    return max(DELIMITERS, key=lambda delimiter: score_delimiter(text, delimiter))


def escape_formula(value: Any) -> Any:
    is_formula = isinstance(value, str) and value.lstrip(" ").startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value


class CsvFormat(base_formats.TablibFormat):
    TABLIB_MODULE = base_formats.CSV.TABLIB_MODULE
    CONTENT_TYPE = "text/csv; charset=utf-8"

    def create_dataset(self, content: bytes) -> Dataset:
        try:
            text = content.decode("utf-8-sig")
            return build_grid(create_csv_reader(text, detect_delimiter(text)))
        except UnicodeDecodeError:
            message = "The file is not UTF-8 text. Save it as “CSV UTF-8” or as XLSX."
            raise SpreadsheetError(message) from None
        except csv.Error as error:
            raise SpreadsheetError(f"The file is not valid CSV: {error}.") from None

    def export_data(self, dataset: Dataset) -> bytes:
        output = io.StringIO()
        writer = csv.writer(output)
        writer.writerow(dataset.headers)
        writer.writerows([escape_formula(value) for value in row] for row in dataset)
        # Excel reads UTF-8 only after a byte order mark.
        return output.getvalue().encode("utf-8-sig")


def read_xlsx_cell(cell: Any) -> str:
    if cell.value is None:
        return ""
    if isinstance(cell.value, datetime):
        return cell.value.date().isoformat()
    if cell.data_type != "n":
        return str(cell.value)
    # Excel keeps 15 digits, and a number format such as 00000 displays leading zeros.
    digit_count = len(cell.number_format) if set(cell.number_format) == {"0"} else 0
    return f"{cell.value:.15g}".zfill(digit_count)


def build_xlsx_cell(sheet: Any, value: Any) -> Any:
    if not isinstance(value, str):
        return value
    cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", value))
    # openpyxl would store a string that starts with "=" as a formula.
    cell.data_type = "s"
    cell.number_format = "@"
    return cell


class XlsxFormat(base_formats.XLSX):
    def create_dataset(self, content: bytes) -> Dataset:
        file = io.BytesIO(content)
        try:
            members = zipfile.ZipFile(file).infolist()
            if sum(member.file_size for member in members) > MAX_UNZIPPED_BYTES:
                raise SpreadsheetError("The workbook is too large. Split it.")
            sheet = openpyxl.load_workbook(file, read_only=True, data_only=True).active
        except (zipfile.BadZipFile, KeyError, OSError):
            raise SpreadsheetError("The file is not an XLSX workbook.") from None
        # Some programs record a wrong size, which would cut off rows.
        sheet.reset_dimensions()
        return build_grid([read_xlsx_cell(cell) for cell in row] for row in sheet.rows)

    def export_data(self, dataset: Dataset) -> bytes:
        workbook = openpyxl.Workbook(write_only=True)
        sheet = workbook.create_sheet()
        sheet.append(dataset.headers)
        for row in dataset:
            sheet.append([build_xlsx_cell(sheet, value) for value in row])
        output = io.BytesIO()
        workbook.save(output)
        return output.getvalue()
