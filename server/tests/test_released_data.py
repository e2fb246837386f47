"""Upgrades a database that holds the rows of the first release."""

from pathlib import Path

import psycopg
import pytest
from alembic import command
from psycopg import sql
from sqlalchemy import NullPool, create_engine, select
from sqlalchemy.orm import Session, undefer

from dev.databases import create_temporary_database
from dustline.core.columns import Base
from dustline.core.settings import DatabaseSettings
from dustline.schema_upgrade import create_alembic_config, upgrade_schema

RELEASED_ROWS_PATH = Path(__file__).parent / "released" / "rows_0001.sql"
LIST_COLUMNS = """
    SELECT table_name, array_agg(column_name::text) FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name <> 'alembic_version' GROUP BY table_name
"""


@pytest.fixture
def released_database():
    with create_temporary_database() as database_url:
        settings = DatabaseSettings(database_url=database_url)
        config = create_alembic_config(settings)
        # From an empty database, so that the schema does not depend on later downgrades.
        command.downgrade(config, "base")
        command.upgrade(config, "0001")
        with psycopg.connect(settings.libpq_url) as connection:
            connection.execute(RELEASED_ROWS_PATH.read_bytes())
        yield settings


def list_columns_by_table(settings):
    with psycopg.connect(settings.libpq_url) as connection:
        return dict(connection.execute(LIST_COLUMNS).fetchall())


def read_rows_by_table(settings, columns_by_table):
    with psycopg.connect(settings.libpq_url) as connection:
        return {
            table: sorted(connection.execute(build_query(table, columns)).fetchall(), key=repr)
            for table, columns in columns_by_table.items()
        }


def build_query(table, columns):
    column_list = sql.SQL(", ").join(map(sql.Identifier, columns))
    return sql.SQL("SELECT {} FROM {}").format(column_list, sql.Identifier(table))


def test_every_released_table_has_a_row(released_database):
    rows_by_table = read_rows_by_table(released_database, list_columns_by_table(released_database))

    assert [table for table, rows in rows_by_table.items() if not rows] == []


def test_upgrade_keeps_every_released_value(released_database):
    released_columns = list_columns_by_table(released_database)
    expected_rows = read_rows_by_table(released_database, released_columns)

    upgrade_schema(released_database)

    assert read_rows_by_table(released_database, released_columns) == expected_rows


def test_current_models_load_the_upgraded_rows(released_database):
    released_tables = list_columns_by_table(released_database).keys()
    upgrade_schema(released_database)

    with Session(create_engine(released_database.sqlalchemy_url, poolclass=NullPool)) as session:
        loaded_tables = {
            mapper.local_table.name
            for mapper in Base.registry.mappers
            if session.scalars(select(mapper).options(undefer("*"))).unique().all()
        }

    assert released_tables - loaded_tables == set()
