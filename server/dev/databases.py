"""Creates and drops the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dustline.core.settings import DatabaseSettings
from dustline.schema_upgrade import upgrade_schema

DEFAULT_DATABASE_URL = "postgresql://localhost/dustline_dev"


def get_development_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def _connect_to_server(database_url: str) -> psycopg.Connection:
    settings = DatabaseSettings(database_url=replace_database_name(database_url, "postgres"))
    return psycopg.connect(settings.libpq_url, autocommit=True, connect_timeout=5)


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    upgrade_schema(DatabaseSettings(database_url=database_url))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `DATABASE_URL`."""
    name = f"dustline_test_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_development_database_url(), name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
