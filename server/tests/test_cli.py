import asyncio

import psycopg
import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from dev.databases import create_temporary_database, replace_database_name
from dustline.auth.models import Role, User
from dustline.cli import cli

SECRET_KEY = "a-secret-key-that-only-the-tests-use"


def run_cli(*arguments, **environment):
    return CliRunner().invoke(cli, arguments, env=environment)


async def test_grant_organizer_creates_the_account(context, database_url):
    await asyncio.to_thread(
        run_cli, "grant-organizer", "Clerk@Example.com", DATABASE_URL=database_url
    )

    async with context.open_transaction() as session:
        user = (await session.scalars(select(User))).one()
    assert (user.email, user.role) == ("clerk@example.com", Role.ORGANIZER)


def test_serve_refuses_a_short_secret_key(database_url):
    result = run_cli("serve", DATABASE_URL=database_url, SECRET_KEY="short")

    assert result.exit_code == 2
    assert "SECRET_KEY" in result.output


def test_migrate_names_the_missing_setting():
    result = run_cli("migrate", DATABASE_URL=None)

    assert (result.exit_code, result.output) == (2, "DATABASE_URL: Field required\n")


@pytest.mark.parametrize(
    ("command", "statement", "expected_text"),
    [
        ("serve", "DROP TABLE alembic_version", "Run `dustline migrate` first"),
        ("worker", "DROP TABLE alembic_version", "Run `dustline migrate` first"),
        ("migrate", "UPDATE alembic_version SET version_num = '9999'", "newer Dustline release"),
    ],
)
def test_command_refuses_a_schema_of_another_revision(command, statement, expected_text):
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute(statement)

        result = run_cli(command, DATABASE_URL=database_url, SECRET_KEY=SECRET_KEY)

    assert result.exit_code == 1
    assert expected_text in result.output


def test_serve_explains_a_database_that_it_cannot_open(database_url):
    missing_url = replace_database_name(database_url, "dustline_test_missing")

    result = run_cli("serve", DATABASE_URL=missing_url, SECRET_KEY=SECRET_KEY)

    assert result.exit_code == 1
    assert result.output.startswith("Cannot connect to DATABASE_URL")
