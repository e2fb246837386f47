import pytest

from dustline.splits.tasks import update_splits
from tests.fakes import START_TIME
from tests.splits.driving import build_trail, store_fixes


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
async def stage(factory, event):
    return await factory.create_stage(event, number=1, date=START_TIME.date())


@pytest.fixture
async def competitor(factory, event):
    return await factory.create_competitor(event, race_number=7)


@pytest.fixture
def drive(context):
    """Stores a trail and runs the splits job."""

    async def store_and_update(competitor, positions, **options):
        await store_fixes(context, competitor, build_trail(positions, **options))
        await update_splits(context)

    return store_and_update
