"""The development server: API, worker, mail sink, terrain tiles, demo data and simulator."""

import asyncio
import json
import os
import signal
import socket
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import httpx
import psycopg
import typer

from dev.databases import (
    create_temporary_database,
    get_database_name,
    get_development_database_url,
    prepare_database,
    replace_database_name,
)
from dev.demo.api import ApiClient
from dev.demo.clip.server import add_demo_clip
from dev.demo.seed import seed_demo
from dev.logins import ORGANIZER_EMAIL
from dev.mail_sink import start_mail_sink
from dev.payment_gateway import FakePaymentGateway
from dev.processes import SERVER_DIRECTORY, find_free_port, run_module
from dev.simulator.race import simulate_race
from dev.terrain.tile_server import get_tile_source_environment
from dustline.app import create_app
from dustline.auth.service import grant_organizer_role
from dustline.core.context import AppContext, create_context
from dustline.core.logs import configure_logging
from dustline.core.settings import Settings
from dustline.serving import create_server

DEVELOPMENT_SECRET_KEY = "a-secret-key-for-development-only"


def open_storage(stack: ExitStack, *, is_temporary: bool, has_demo: bool) -> tuple[str, Path]:
    """Return the URL of a migrated database, and the directory for its media and mail."""
    if is_temporary:
        database_url = stack.enter_context(create_temporary_database())
        return database_url, Path(stack.enter_context(TemporaryDirectory()))
    database_url = get_development_database_url()
    if not has_demo:
        empty_name = f"{get_database_name(database_url)}_empty"
        database_url = replace_database_name(database_url, empty_name)
    prepare_database(database_url)
    return database_url, SERVER_DIRECTORY / ".data" / get_database_name(database_url)


async def run_demo(
    context: AppContext, api_url: str, mail_directory: Path, *, demo: bool, simulate: bool
) -> None:
    async with httpx.AsyncClient(base_url=api_url, timeout=120, trust_env=False) as http:
        api = ApiClient(context, http, ORGANIZER_EMAIL)
        has_events = bool(await api.call("GET", "/events"))
        if demo and not has_events:
            print("Seeding the demo series...", flush=True)
            await seed_demo(context, api)
        addresses = {
            "apiUrl": api_url,
            "mailDirectory": str(mail_directory),
            "mediaDirectory": str(context.settings.media_directory),
            "databaseName": get_database_name(context.settings.database_url),
        }
        # One argument, because unbuffered output would split the marker that readers look for.
        print(f"READY {json.dumps(addresses)}", flush=True)
        if simulate:
            try:
                await simulate_race(context, api, api_url)
            except ExceptionGroup as errors:
                # An organizer may have made the stage final or deleted a competitor.
                print(f"The simulator stopped: {errors.exceptions[0]}", flush=True)


async def run_services(
    stack: ExitStack, listener: socket.socket, data_directory: Path, *, demo: bool, simulate: bool
) -> None:
    host, port = listener.getsockname()
    mail_directory = data_directory / "mail"
    tile_port = find_free_port()
    os.environ["SMTP_URL"] = f"smtp://127.0.0.1:{await start_mail_sink(mail_directory)}"
    os.environ.update(get_tile_source_environment(tile_port))
    stack.enter_context(run_module("dev.terrain.tile_server", f"--port={tile_port}"))
    stack.enter_context(run_module("dustline", "worker", "--concurrency=2"))

    context = create_context(Settings())
    async with context.open_transaction() as session:
        await grant_organizer_role(session, email=ORGANIZER_EMAIL)
    app = create_app(context, payment_gateway=FakePaymentGateway())
    server = create_server(add_demo_clip(app), host=host, port=port)
    # After its shutdown uvicorn raises the signal again, which must not skip the cleanup.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.SIG_IGN)
    # Closing the terminal sends SIGHUP, on which the worker restarts instead of exiting.
    signal.signal(signal.SIGHUP, lambda *_: signal.raise_signal(signal.SIGTERM))
    api_url = f"http://127.0.0.1:{port}"
    async with asyncio.TaskGroup() as group:
        demo_task = group.create_task(
            run_demo(context, api_url, mail_directory, demo=demo, simulate=simulate)
        )
        await server.serve([listener])
        demo_task.cancel()


def serve_development(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(help="0 picks a free port.")] = 8000,
    temporary: Annotated[bool, typer.Option(help="Remove all data on exit.")] = False,
    demo: Annotated[bool, typer.Option(help="Seed the demo series once.")] = False,
    simulate: Annotated[bool, typer.Option(help="Drive the demo's live stage.")] = False,
) -> None:
    with ExitStack() as stack:
        try:
            listener = stack.enter_context(socket.create_server((host, port)))
        except OSError as error:
            sys.exit(f"Cannot listen on port {port}: {error.strerror}")
        try:
            database_url, data_directory = open_storage(
                stack, is_temporary=temporary, has_demo=demo
            )
        except psycopg.Error as error:
            sys.exit(
                f"Cannot use PostgreSQL: {error}\nStart it, or set DATABASE_URL to "
                "postgresql://USER:PASSWORD@HOST/dustline_dev for a role that may create databases."
            )
        # The worker inherits these. Sharing a Redis would mix the jobs of separate databases.
        os.environ.pop("REDIS_URL", None)
        os.environ["DATABASE_URL"] = database_url
        os.environ["MEDIA_DIRECTORY"] = str(data_directory / "media")
        os.environ.setdefault("SECRET_KEY", DEVELOPMENT_SECRET_KEY)
        os.environ.setdefault("PUBLIC_URL", f"http://127.0.0.1:{listener.getsockname()[1]}")
        configure_logging(os.environ.setdefault("LOG_LEVEL", "WARNING"))
        asyncio.run(run_services(stack, listener, data_directory, demo=demo, simulate=simulate))


if __name__ == "__main__":
    typer.run(serve_development)
