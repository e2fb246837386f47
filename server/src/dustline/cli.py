"""The `dustline` command."""

import asyncio
from typing import TypeVar

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.app import create_app
from dustline.auth.schemas import EmailAddress
from dustline.auth.service import grant_organizer_role
from dustline.core.context import create_context
from dustline.core.database import create_engine
from dustline.core.settings import DatabaseSettings, Settings
from dustline.schema_upgrade import upgrade_schema
from dustline.serving import create_server
from dustline.worker import run_worker

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        for problem in error.errors():
            typer.echo(f"{str(problem['loc'][0]).upper()}: {problem['msg']}", err=True)
        raise typer.Exit(2) from error


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    upgrade_schema(load_settings(DatabaseSettings))
    typer.echo("The database schema is current.")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP and Socket.IO API."""
    app = create_app(create_context(load_settings(Settings)))
    create_server(app, host=host, port=port).run()


@cli.command("worker")
def start_worker(concurrency: int = 2) -> None:
    """Run background and periodic jobs."""
    run_worker(load_settings(Settings), concurrency=concurrency)


async def _store_organizer(settings: DatabaseSettings, email: str) -> None:
    engine = create_engine(settings)
    async with AsyncSession(engine) as session, session.begin():
        await grant_organizer_role(session, email=email)
    await engine.dispose()


@cli.command("grant-organizer")
def grant_organizer(email: str) -> None:
    """Give EMAIL the organizer role, creating the account if it has none."""
    try:
        address = TypeAdapter(EmailAddress).validate_python(email)
    except ValidationError as error:
        raise typer.BadParameter(f"email={email!r} is not an e-mail address") from error
    asyncio.run(_store_organizer(load_settings(DatabaseSettings), address))
    typer.echo(f"{address} is an organizer.")
