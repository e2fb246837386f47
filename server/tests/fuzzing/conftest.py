import shutil

import httpx
import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.payment_gateway import FakePaymentGateway
from dustline.api import create_api
from dustline.core.columns import Base
from dustline.core.context import AppContext
from dustline.core.database import create_engine
from dustline.core.settings import Settings
from tests.factory import Factory
from tests.fakes import FakeClock, RecordingJobQueue, RecordingMailer
from tests.fuzzing.sample_event import create_sample_event


class UnlimitedRateLimiter:
    """A 429 would keep the generated input from the code under test."""

    async def count_request(self, *_):
        pass

    count_critical_request = reset_counter = count_request


async def execute_statements(context, statements):
    async with context.open_transaction() as session:
        await session.execute(text("; ".join(statements)))


@pytest.fixture(scope="session")
async def seeded_sample(tmp_path_factory):
    """Seeded once, in a database of its own. The rows and files are copied for `sample`."""
    directory = tmp_path_factory.mktemp("sample")
    with create_temporary_database() as database_url:
        settings = Settings(
            database_url=database_url,
            secret_key="a-secret-key-that-only-the-tests-use",
            media_directory=directory / "media",
            tile_source_url=None,
        )
        context = AppContext(
            settings=settings,
            engine=create_engine(settings),
            get_time=FakeClock(),
            mailer=RecordingMailer(),
            job_queue=RecordingJobQueue(),
            rate_limiter=UnlimitedRateLimiter(),
        )
        api = create_api(payment_gateway=FakePaymentGateway())
        api.state.context = context
        client = httpx.AsyncClient(transport=httpx.ASGITransport(api), base_url="http://api.test")
        sample = await create_sample_event(Factory(context), client)
        await execute_statements(
            context,
            (f'CREATE TABLE "{name}_copy" AS TABLE "{name}"' for name in Base.metadata.tables),
        )
        shutil.copytree(settings.media_directory, directory / "media_copy")
        yield sample
        await context.engine.dispose()


@pytest.fixture
async def sample(seeded_sample):
    """The sample event as it was seeded."""
    names = [table.name for table in Base.metadata.sorted_tables]
    deletions = [f'DELETE FROM "{name}"' for name in reversed(names)]
    insertions = [f'INSERT INTO "{name}" TABLE "{name}_copy"' for name in names]
    await execute_statements(seeded_sample.context, deletions + insertions)
    media_directory = seeded_sample.context.settings.media_directory
    shutil.copytree(media_directory.with_name("media_copy"), media_directory, dirs_exist_ok=True)
    seeded_sample.context.job_queue.pending.clear()
    return seeded_sample
