import asyncio

from sqlalchemy import select
from typer.testing import CliRunner

from dustline.auth.models import Role, User
from dustline.cli import cli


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
