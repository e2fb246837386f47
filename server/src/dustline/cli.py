"""The `dustline` command."""

import asyncio
from collections.abc import Awaitable, Callable
from functools import partial
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from dustline.app import create_app
from dustline.auth.schemas import EmailAddress
from dustline.auth.service import grant_organizer_role
from dustline.basemap.archives import InvalidArchiveError
from dustline.basemap.importer import import_basemap, list_basemaps, remove_basemap
from dustline.core.context import create_context
from dustline.core.database import create_engine
from dustline.core.logs import configure_logging
from dustline.core.settings import DatabaseSettings, Settings
from dustline.schema_upgrade import list_known_revisions, read_schema_revision, upgrade_schema
from dustline.serving import raise_file_descriptor_limit, run_server
from dustline.worker import MIN_CONCURRENCY, run_worker

ResultT = TypeVar("ResultT")
SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        for problem in error.errors():
            typer.echo(f"{str(problem['loc'][0]).upper()}: {problem['msg']}", err=True)
        raise typer.Exit(2) from error


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def check_database(settings: DatabaseSettings) -> str | None:
    """Return the schema's revision. Exit when the database is unreachable or too new."""
    try:
        revision = read_schema_revision(settings)
    except OperationalError as error:
        exit_with_error(f"Cannot connect to DATABASE_URL: {error.orig}")
    if revision is not None and revision not in list_known_revisions():
        exit_with_error(f"The database has revision {revision}, from a newer Dustline release.")
    return revision


def require_current_schema(settings: DatabaseSettings) -> None:
    if check_database(settings) != list_known_revisions()[0]:
        exit_with_error("The database schema is not current. Run `dustline migrate` first.")


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database schema."""
    settings = load_settings(DatabaseSettings)
    check_database(settings)
    upgrade_schema(settings)
    typer.echo("The database schema is current.")


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP and Socket.IO API."""
    settings = load_settings(Settings)
    require_current_schema(settings)
    configure_logging(settings.log_level)
    typer.echo(f"Serving on {host}:{port}")
    typer.echo(f"File descriptor limit: {raise_file_descriptor_limit()}")
    run_server(create_app(create_context(settings)), host=host, port=port)


@cli.command("worker")
def start_worker(concurrency: Annotated[int, typer.Option(min=MIN_CONCURRENCY)] = 4) -> None:
    """Run background and periodic jobs."""
    settings = load_settings(Settings)
    require_current_schema(settings)
    run_worker(settings, concurrency=concurrency)


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    async def run_operation(engine: AsyncEngine) -> ResultT:
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
                return await operation(session)
        finally:
            await engine.dispose()

    settings = load_settings(DatabaseSettings)
    require_current_schema(settings)
    return asyncio.run(run_operation(create_engine(settings)))


@cli.command("grant-organizer")
def grant_organizer(email: str) -> None:
    """Give EMAIL the organizer role, creating the account if it has none."""
    try:
        address = TypeAdapter(EmailAddress).validate_python(email)
    except ValidationError as error:
        raise typer.BadParameter(f"email={email!r} is not an e-mail address") from error
    run_in_transaction(partial(grant_organizer_role, email=address))
    typer.echo(f"{address} is an organizer.")


@cli.command("import-basemap")
def import_basemap_file(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    attribution: Annotated[str | None, typer.Option(help="Replaces the file's credit.")] = None,
) -> None:
    """Import a raster MBTiles or PMTiles FILE, replacing an earlier one of the same name."""
    try:
        basemap = run_in_transaction(partial(import_basemap, path=file, attribution=attribution))
    except InvalidArchiveError as error:
        exit_with_error(f"Cannot import {file}: {error}.")
    zoom_range = f"zoom {basemap.min_zoom} to {basemap.max_zoom}"
    typer.echo(f"Imported {basemap.name}: {zoom_range}, tiles of {basemap.tile_size} px.")


@cli.command("remove-basemap")
def remove_basemap_file(name: str) -> None:
    """Remove the tiles that were imported from the file NAME."""
    if not run_in_transaction(partial(remove_basemap, name=name)):
        imported_names = [basemap.name for basemap in run_in_transaction(list_basemaps)]
        raise typer.BadParameter(f"name={name!r} is not one of {imported_names}")
    typer.echo(f"Removed {name}.")
