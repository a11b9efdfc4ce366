"""Streams NLM's Rich Release Format (RRF) files."""

from collections.abc import Iterator
from pathlib import Path

from django.core.management import CommandError
from tqdm import tqdm

COLUMNS_BY_FILE_NAME = {
    "RXNCONSO.RRF": "RXCUI LAT TS LUI STT SUI ISPREF RXAUI SAUI SCUI SDUI SAB TTY CODE STR SRL "
    "SUPPRESS CVF",
    "RXNREL.RRF": "RXCUI1 RXAUI1 STYPE1 REL RXCUI2 RXAUI2 STYPE2 RELA RUI SRUI SAB SL DIR RG "
    "SUPPRESS CVF",
    "RXNSAT.RRF": "RXCUI LUI SUI RXAUI STYPE CODE ATUI SATUI ATN SAB ATV SUPPRESS CVF",
}
PRESCRIBABLE_CONTENT_FLAG = "4096"

INGREDIENT = "IN"
COMBINATION = "MIN"
SALT = "PIN"
BRAND = "BN"
COMPONENT = "SCDC"
PRODUCT = "SCD"
DOSE_FORM = "DF"

Row = dict[str, str]


def validate_release_directory(directory: Path) -> None:
    for file_name in COLUMNS_BY_FILE_NAME:
        if not (directory / file_name).is_file():
            raise CommandError(f"{directory} has no {file_name}. Pass the release's rrf directory.")


def read_lines(path: Path, *, show_progress: bool) -> Iterator[str]:
    try:
        with path.open(encoding="utf-8-sig") as file:
            yield from tqdm(file, desc=path.name, unit=" rows", disable=not show_progress)
    except (OSError, UnicodeDecodeError) as error:
        raise CommandError(f"{path}: cannot be read as UTF-8 text: {error}") from None


def read_rows(path: Path, *, show_progress: bool) -> Iterator[Row]:
    """Yield the rows whose source is RxNorm itself."""
    columns = COLUMNS_BY_FILE_NAME[path.name].split()
    source_index = columns.index("SAB")
    for line_number, line in enumerate(read_lines(path, show_progress=show_progress), start=1):
        if line.isspace():
            continue
        # Every field, the last one included, ends with a pipe.
        values = line.split("|")[:-1]
        if len(values) != len(columns):
            raise CommandError(
                f"{path}: line {line_number}: expected {len(columns)} fields that each "
                f"end with '|', found {len(values)}. Use the file as NLM published it."
            )
        if values[source_index] == "RXNORM":
            if "\0" in line:
                raise CommandError(f"{path}: line {line_number}: contains a NUL character.")
            yield dict(zip(columns, values, strict=True))
