"""Creates and drops databases through PostgreSQL's maintenance database."""

from typing import Any

import psycopg
from django.core.management.base import CommandError
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def get_database_name(url: str) -> str:
    return str(conninfo_to_dict(url)["dbname"])


def create_database_if_missing(url: str) -> None:
    name = get_database_name(url)
    with _connect_to_maintenance_database(url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with _connect_to_maintenance_database(url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(url))))


def _connect_to_maintenance_database(url: str) -> psycopg.Connection[Any]:
    try:
        return psycopg.connect(
            url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        message = f"Cannot reach PostgreSQL; start it or set DATABASE_URL ({reason})"
        raise CommandError(message) from error
