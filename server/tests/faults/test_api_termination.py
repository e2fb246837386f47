import asyncio
from itertools import count

import httpx
from sqlalchemy import text

from tests.faults.crews import create_crew
from tests.faults.waiting import wait_for_blocked_statement, wait_for_status, wait_until

BATCH_FIX_COUNT = 50


async def upload_until_disconnected(crew, client, acknowledged_indexes):
    for start in count(step=BATCH_FIX_COUNT):
        indexes = range(start, start + BATCH_FIX_COUNT)
        try:
            response = await crew.post_fixes(client, indexes)
        except httpx.TransportError:
            return
        assert response.json()["refused"] == []
        acknowledged_indexes.update(indexes)


async def test_sigkill_during_uploads_loses_no_acknowledged_fix(deployment, factory, event):
    api = await deployment.start_api_process()
    uploads = [(await create_crew(factory, event), set()) for _ in range(6)]

    async def is_every_crew_uploading():
        return all(len(indexes) >= 3 * BATCH_FIX_COUNT for _, indexes in uploads)

    async with asyncio.TaskGroup() as group:
        for crew, indexes in uploads:
            group.create_task(upload_until_disconnected(crew, api.client, indexes))
        await wait_until(is_every_crew_uploading)
        api.process.kill()

    lost_counts = [len(acked - set(await crew.list_stored_indexes())) for crew, acked in uploads]
    assert lost_counts == [0] * len(uploads)


async def test_sigterm_finishes_the_upload_in_flight_and_exits(deployment, context, crew):
    api = await deployment.start_api_process()

    async with context.open_transaction() as session:
        await session.execute(text("LOCK TABLE fixes"))
        upload = asyncio.create_task(crew.post_fixes(api.client, range(10)))
        await wait_for_blocked_statement(context, "fixes")
        api.process.terminate()
        await wait_for_status(lambda: api.client.get("/health"), None)

    assert (await upload).status_code == 200
    assert await crew.list_stored_indexes() == list(range(10))
    await asyncio.to_thread(api.process.wait, timeout=120)
