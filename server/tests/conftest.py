import os
from contextlib import AsyncExitStack
from pathlib import Path

import httpx
import hypothesis
import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from dustline.api import create_api
from dustline.app import create_app
from dustline.auth.models import Role
from dustline.core.columns import Base
from dustline.core.context import AppContext
from dustline.core.database import create_engine
from dustline.core.rate_limits import RateLimiter
from dustline.core.settings import DatabaseSettings, Settings
from tests.factory import Factory
from tests.fakes import FakeClock, RecordingJobQueue, RecordingMailer
from tests.scoring import create_scored_event
from tests.servers import run_server
from tests.sockets import RecordingSocket

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(DatabaseSettings(database_url=database_url))
    yield engine
    await engine.dispose()


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key="a-secret-key-that-only-the-tests-use",
        media_directory=tmp_path / "media",
        public_url="http://dustline.test",
        redis_url=None,
        tile_source_url=None,
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def job_queue():
    return RecordingJobQueue()


@pytest.fixture
async def context(settings, engine, clock, mailer, job_queue):
    """The application context, on an empty database."""
    tables = reversed(Base.metadata.sorted_tables)
    async with engine.begin() as connection:
        await connection.execute(text("; ".join(f'DELETE FROM "{t.name}"' for t in tables)))
    return AppContext(
        settings=settings,
        engine=engine,
        get_time=clock,
        mailer=mailer,
        job_queue=job_queue,
        rate_limiter=RateLimiter(None),
    )


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture(scope="session")
def shared_api():
    return create_api()


@pytest.fixture
async def create_client(shared_api, context, factory):
    """Returns a function that gives an HTTP client signed in as `user`, or an anonymous one."""
    shared_api.state.context = context

    async def create(user=None):
        return httpx.AsyncClient(
            transport=httpx.ASGITransport(shared_api),
            base_url="http://dustline.test",
            headers=await factory.create_headers(user) if user else None,
        )

    return create


@pytest.fixture
async def client(create_client):
    return await create_client()


@pytest.fixture
async def organizer(factory):
    return await factory.create_user(role=Role.ORGANIZER, display_name="Race Director")


@pytest.fixture
async def organizer_client(create_client, organizer):
    return await create_client(organizer)


@pytest.fixture
async def rally(factory, organizer_client):
    """A live event with stages 1 and 2 and race numbers 1 to 3, and no times."""
    return await create_scored_event(factory, organizer_client)


@pytest.fixture
async def server_url(context):
    """Runs the whole application on a loopback port."""
    async with run_server(create_app(context)) as url:
        yield url


@pytest.fixture
async def connect_socket(context, factory):
    """Returns a function that connects a `RecordingSocket` as `user`, or as a spectator.

    The first call starts the server, which therefore never emits what the set-up published.
    """
    url = None
    async with AsyncExitStack() as stack:

        async def connect(user=None):
            nonlocal url
            url = url or await stack.enter_async_context(run_server(create_app(context)))
            auth = {"token": (await factory.sign_in(user)).access_token} if user else None
            socket = RecordingSocket()
            await socket.connect(url, auth=auth, transports=["websocket"], wait_timeout=10)
            stack.push_async_callback(socket.disconnect)
            return socket

        yield connect


@pytest.fixture(scope="session")
def reference_data_directory():
    directory = os.environ.get("REFERENCE_DATA_DIRECTORY")
    if not directory:
        pytest.skip("REFERENCE_DATA_DIRECTORY is not set")
    return Path(directory)
