"""The routes that the OpenAPI document, and so the walk, leaves out. Only a key admits a caller."""

import pytest
from sqlalchemy import func, select

from dustline.tracking.models import Fix
from tests.fakes import START_TIME
from tests.personal_data import CREW_NAME, PRIVATE_VALUES, create_crew

POSITION = {"lat": 31.1, "lon": -4.0}
OWNTRACKS_MESSAGE = POSITION | {"_type": "location", "tst": int(START_TIME.timestamp()) - 60}
OSMAND_MESSAGE = POSITION | {"timestamp": int(START_TIME.timestamp()) - 60}
REQUEST_BUILDERS = {
    "GET /trackers/osmand": lambda key: {"params": OSMAND_MESSAGE | {"id": key}},
    "POST /trackers/osmand": lambda key: {"data": OSMAND_MESSAGE | {"id": key}},
    "POST /trackers/owntracks": lambda key: {"params": {"u": key}, "json": OWNTRACKS_MESSAGE},
}

pytestmark = pytest.mark.parametrize("route", REQUEST_BUILDERS)


@pytest.fixture
async def crew(factory, create_client):
    return await create_crew(factory, create_client)


async def count_fixes(context):
    async with context.open_transaction() as session:
        return await session.scalar(select(func.count()).select_from(Fix))


async def test_no_token_replaces_the_key(context, client, organizer_client, crew, route):
    fix_count = await count_fixes(context)
    request = REQUEST_BUILDERS[route](str(crew.competitor.id))

    for caller in (client, crew.api, organizer_client):
        assert (await caller.request(*route.split(), **request)).is_client_error

    assert await count_fixes(context) == fix_count


async def test_the_key_stores_a_fix_and_reads_nothing(
    context, client, organizer_client, crew, route
):
    fix_count = await count_fixes(context)
    issued = await organizer_client.post(f"/competitors/{crew.competitor.id}/tracker-key")

    response = await client.request(*route.split(), **REQUEST_BUILDERS[route](issued.json()["key"]))

    assert await count_fixes(context) == fix_count + 1
    assert [value for value in (CREW_NAME, *PRIVATE_VALUES) if value in response.text] == []
