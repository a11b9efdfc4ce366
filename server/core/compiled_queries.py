"""Querysets that are compiled to SQL once, and run many times with named parameters.

The ORM takes several times longer to build an indexed query than PostgreSQL takes to run it. Use
this module for the queries of frequent requests only. It does not decode JSONField columns.
"""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db import DEFAULT_DB_ALIAS, connection, models
from django.http import Http404

Row = dict[str, Any]
ResultT = TypeVar("ResultT")
ModelT = TypeVar("ModelT", bound=models.Model)


class Parameter(models.Expression):
    """Stands for the argument of CompiledQuery.bind_values that is called `name`."""

    def __init__(self, name: str) -> None:
        super().__init__(output_field=models.Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        return "%s", [self]


class EqualsAny(models.Func):
    """EqualsAny("id", Parameter("ids")) replaces id__in, whose SQL depends on the list's length."""

    arg_joiner = " = ANY("
    template = "%(expressions)s)"
    output_field = models.BooleanField()


@dataclass(frozen=True)
class BoundQuery(Generic[ResultT]):
    """Runs its query each time that it is iterated. A paginator can slice it."""

    sql: str
    arguments: list[Any]
    convert_row: Callable[[Row], ResultT]

    def __getitem__(self, rows: slice) -> "BoundQuery[ResultT]":
        arguments = [*self.arguments, rows.stop - rows.start, rows.start]
        return replace(self, sql=f"{self.sql} LIMIT %s OFFSET %s", arguments=arguments)

    def __iter__(self) -> Iterator[ResultT]:
        with connection.cursor() as cursor:
            cursor.execute(self.sql, self.arguments)
            names = [column.name for column in cursor.description]
            rows = [dict(zip(names, values, strict=True)) for values in cursor.fetchall()]
        return map(self.convert_row, rows)

    def find_first(self) -> ResultT | None:
        return next(iter(self), None)

    def get_first_or_404(self) -> ResultT:
        result = self.find_first()
        if result is None:
            raise Http404
        return result


@dataclass(frozen=True)
class CompiledQuery(Generic[ResultT]):
    queryset: models.QuerySet[Any, Any]
    convert_row: Callable[[Row], ResultT]

    @cached_property
    def statement(self) -> tuple[str, Sequence[Any]]:
        return self.queryset.all().query.sql_with_params()

    def bind_values(self, **values: Any) -> BoundQuery[ResultT]:
        sql, parameters = self.statement
        arguments = [
            values[parameter.name] if isinstance(parameter, Parameter) else parameter
            for parameter in parameters
        ]
        return BoundQuery(sql, arguments, self.convert_row)


def compile_row_query(queryset: models.QuerySet[Any, Any]) -> CompiledQuery[Row]:
    """`queryset` comes from values(), and the results are its dictionaries."""
    return CompiledQuery(queryset, lambda row: row)


def list_stored_fields(model: type[models.Model]) -> list[str]:
    return [field.attname for field in model._meta.fields if not field.generated]


def build_instance(model: type[ModelT], row: Row, *, prefix: str = "") -> ModelT:
    names = list_stored_fields(model)
    return model.from_db(DEFAULT_DB_ALIAS, names, [row[prefix + name] for name in names])


def compile_instance_query(
    queryset: models.QuerySet[ModelT], *, select_related: str | None = None, **annotations: Any
) -> CompiledQuery[ModelT]:
    """The results are instances with `annotations`, and the foreign key `select_related` loaded."""
    names = list_stored_fields(queryset.model)
    if select_related:
        related_model: Any = queryset.model._meta.get_field(select_related).related_model
        names += [f"{select_related}__{name}" for name in list_stored_fields(related_model)]

    def convert_row(row: Row) -> ModelT:
        instance = build_instance(queryset.model, row)
        for name in annotations:
            setattr(instance, name, row[name])
        if select_related:
            related = build_instance(related_model, row, prefix=f"{select_related}__")
            setattr(instance, select_related, related)
        return instance

    return CompiledQuery(queryset.values(*names, **annotations), convert_row)
