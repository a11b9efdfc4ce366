"""Creation and deletion of the database that DATABASE_URL names."""

import psycopg
from django.core.management import CommandError
from django.db import connection
from psycopg import sql


def connect_to_maintenance_database() -> psycopg.Connection:
    parameters = {**connection.get_connection_params(), "dbname": "postgres", "connect_timeout": 5}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"Cannot connect to PostgreSQL; check DATABASE_URL: {reason}") from None


def create_database_if_missing() -> None:
    name = connection.settings_dict["NAME"]
    with connect_to_maintenance_database() as maintenance:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if maintenance.execute(query, [name]).fetchone() is None:
            maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database() -> None:
    name = sql.Identifier(connection.settings_dict["NAME"])
    with connect_to_maintenance_database() as maintenance:
        maintenance.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
