"""Streams NLM's Rich Release Format (RRF) files, keeping only what the import needs."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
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
TERM_TYPES = {INGREDIENT, COMBINATION, SALT, BRAND, COMPONENT, PRODUCT, DOSE_FORM}


@dataclass(frozen=True, order=True, slots=True)
class Concept:
    name: str
    rxcui: str
    term_type: str


@dataclass(frozen=True)
class Release:
    concepts: dict[str, Concept]
    related_concepts: dict[Concept, set[Concept]]
    strengths_by_rxcui: dict[str, str]

    def get_related(self, concept: Concept, term_type: str) -> frozenset[Concept]:
        related = self.related_concepts.get(concept, ())
        return frozenset(other for other in related if other.term_type == term_type)


def read_rows(path: Path, *, show_progress: bool) -> Iterator[dict[str, str]]:
    """Yield the rows whose source is RxNorm itself."""
    columns = COLUMNS_BY_FILE_NAME[path.name].split()
    try:
        with path.open(encoding="utf-8-sig") as file:
            lines = tqdm(file, desc=path.name, unit=" rows", disable=not show_progress)
            for line_number, line in enumerate(lines, start=1):
                if line.isspace():
                    continue
                # Every field, the last one included, ends with a pipe.
                values = line.split("|")[:-1]
                if len(values) != len(columns):
                    raise CommandError(
                        f"{path}: line {line_number}: expected {len(columns)} fields that each "
                        f"end with '|', found {len(values)}. Use the file as NLM published it."
                    )
                row = dict(zip(columns, values, strict=True))
                if row["SAB"] == "RXNORM":
                    yield row
    except (OSError, UnicodeDecodeError) as error:
        raise CommandError(f"{path}: cannot be read as UTF-8 text: {error}") from None


def read_release(directory: Path, *, show_progress: bool) -> Release:
    for file_name in COLUMNS_BY_FILE_NAME:
        if not (directory / file_name).is_file():
            raise CommandError(f"{directory} has no {file_name}. Pass the release's rrf directory.")

    concepts = {
        row["RXCUI"]: Concept(row["STR"], row["RXCUI"], row["TTY"])
        for row in read_rows(directory / "RXNCONSO.RRF", show_progress=show_progress)
        if row["TTY"] in TERM_TYPES and row["CVF"] == PRESCRIBABLE_CONTENT_FLAG
    }
    if not concepts:
        raise CommandError(f"{directory / 'RXNCONSO.RRF'} has no prescribable RxNorm concepts.")

    related_concepts = defaultdict(set)
    for row in read_rows(directory / "RXNREL.RRF", show_progress=show_progress):
        first, second = concepts.get(row["RXCUI1"]), concepts.get(row["RXCUI2"])
        if first and second:
            related_concepts[first].add(second)
            related_concepts[second].add(first)
    if not related_concepts:
        raise CommandError(f"{directory / 'RXNREL.RRF'} has no relationships between the concepts.")

    strengths_by_rxcui = {
        row["RXCUI"]: row["ATV"]
        for row in read_rows(directory / "RXNSAT.RRF", show_progress=show_progress)
        if row["ATN"] == "RXN_AVAILABLE_STRENGTH" and row["RXCUI"] in concepts
    }
    if not strengths_by_rxcui:
        raise CommandError(f"{directory / 'RXNSAT.RRF'} has no strengths for the concepts.")
    return Release(concepts, related_concepts, strengths_by_rxcui)
