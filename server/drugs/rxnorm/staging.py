"""Copies a release into staging tables, so that PostgreSQL joins it and memory stays flat."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import ClassVar

from django.apps.registry import Apps
from django.core.management import CommandError
from django.db import connection, models, transaction

from core.bulk_loading import replace_rows
from drugs.rxnorm.files import (
    BRAND,
    COMBINATION,
    COMPONENT,
    DOSE_FORM,
    INGREDIENT,
    PRESCRIBABLE_CONTENT_FLAG,
    PRODUCT,
    SALT,
    Row,
    read_rows,
    validate_release_directory,
)

TERM_TYPES = {INGREDIENT, COMBINATION, SALT, BRAND, COMPONENT, PRODUCT, DOSE_FORM}
# These lead from a concept toward its ingredients or dose form. A release also has their inverses.
RELATIONSHIP_LABELS = {
    "consists_of",
    "form_of",
    "has_dose_form",
    "has_ingredient",
    "has_part",
    "tradename_of",
}


class StagingModel(models.Model):
    rxcui = models.TextField(db_collation="C")

    objects: ClassVar[models.Manager] = models.Manager()

    class Meta:
        abstract = True
        app_label = "rxnorm"
        # A separate registry keeps these models out of the migrations.
        apps = Apps()

    def __str__(self) -> str:
        return self.rxcui


class StagedConcept(StagingModel):
    term_type = models.TextField()
    name = models.TextField()


class StagedRelationship(StagingModel):
    target_rxcui = models.TextField()


class StagedStrength(StagingModel):
    text = models.TextField()


def select_concepts(rows: Iterable[Row]) -> Iterator[tuple]:
    for row in rows:
        if row["TTY"] in TERM_TYPES and row["CVF"] == PRESCRIBABLE_CONTENT_FLAG:
            yield row["RXCUI"], row["TTY"], row["STR"]


def select_relationships(rows: Iterable[Row]) -> Iterator[tuple]:
    for row in rows:
        # A relationship between atoms has no RXCUI.
        if row["RXCUI2"] and row["RELA"] in RELATIONSHIP_LABELS:
            yield row["RXCUI2"], row["RXCUI1"]


def select_strengths(rows: Iterable[Row]) -> Iterator[tuple]:
    return ((row["RXCUI"], row["ATV"]) for row in rows if row["ATN"] == "RXN_AVAILABLE_STRENGTH")


# The model, its file, the function that selects its rows, and what an error message calls them.
TABLE_SOURCES: list[tuple[type[models.Model], str, Callable, str]] = [
    (StagedConcept, "RXNCONSO.RRF", select_concepts, "prescribable RxNorm concepts"),
    (StagedRelationship, "RXNREL.RRF", select_relationships, "relationships between concepts"),
    (StagedStrength, "RXNSAT.RRF", select_strengths, "strengths"),
]


def create_table(model: type[models.Model], rows: Iterable[tuple]) -> int:
    """Return the row count. `rows` have the values of the model's fields, except for its ID."""
    table = model._meta.db_table
    columns = ", ".join(field.name for field in model._meta.fields if not field.primary_key)
    with connection.schema_editor() as schema_editor:
        schema_editor.create_model(model)
        row_count = replace_rows(table=table, columns=columns, rows=rows)
        schema_editor.add_index(model, models.Index(name=f"{table}_rxcui", fields=["rxcui"]))
    return row_count


@contextmanager
def stage_release(directory: Path, *, show_progress: bool) -> Iterator[None]:
    """Open a transaction in which the staging tables exist and hold the release."""
    validate_release_directory(directory)
    with transaction.atomic():
        with connection.cursor() as cursor:
            # Compiling the query of drugs.rxnorm.concepts takes longer than running it.
            cursor.execute("SET LOCAL jit = off")
        for model, file_name, select_rows, description in TABLE_SOURCES:
            path = directory / file_name
            if not create_table(model, select_rows(read_rows(path, show_progress=show_progress))):
                raise CommandError(f"{path} has no {description}.")
        yield
        with connection.schema_editor() as schema_editor:
            for model, *_ in TABLE_SOURCES:
                schema_editor.delete_model(model)
