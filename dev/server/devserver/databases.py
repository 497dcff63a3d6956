"""Creates and drops databases through PostgreSQL's maintenance database."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from urllib.parse import urlsplit

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import CommandError
from django.db import connection as django_connection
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


@contextmanager
def use_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database. Call it before this process's first query."""
    name = f"milktrail_check_{uuid.uuid4().hex[:12]}"
    url = urlsplit(settings.DATABASE_URL)._replace(path=f"/{name}").geturl()
    create_database_if_missing(url)
    try:
        django_connection.settings_dict["NAME"] = name
        call_command("migrate", verbosity=0)
        yield url
    finally:
        django_connection.close()
        drop_database(url)


def _connect_to_maintenance_database(url: str) -> psycopg.Connection[Any]:
    try:
        return psycopg.connect(
            url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        message = f"Cannot reach PostgreSQL; start it or set DATABASE_URL ({reason})"
        raise CommandError(message) from error
