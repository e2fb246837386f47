"""Time entry locks the event and then other rows, so an edit in the other order can deadlock."""

import asyncio

import pytest
from sqlalchemy import text

from dustline.events.editing import lock_event

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_a_request_blocks(context):
    async with asyncio.timeout(10):
        while True:
            async with context.open_transaction() as session:
                if await session.scalar(COUNT_LOCK_WAITS):
                    return
            await asyncio.sleep(0.01)


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"name": "New"}), ("DELETE", None)])
@pytest.mark.parametrize("collection", ["stages", "categories", "competitors"])
async def test_edit_locks_no_row_while_it_waits_for_the_event(
    context, factory, organizer_client, collection, method, body
):
    event = await factory.create_event()
    row = await {
        "stages": factory.create_stage,
        "categories": factory.create_category,
        "competitors": factory.create_competitor,
    }[collection](event)

    async with context.open_transaction() as session:
        await lock_event(session, event.id)
        edit = asyncio.create_task(
            organizer_client.request(method, f"/{collection}/{row.id}", json=body)
        )
        await wait_until_a_request_blocks(context)
        unlocked_row = await session.get(type(row), row.id, with_for_update={"skip_locked": True})

    assert (await edit).is_success
    assert unlocked_row is not None
