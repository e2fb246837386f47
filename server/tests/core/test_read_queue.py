import asyncio
from contextlib import AsyncExitStack

import pytest

from dustline.core import context as context_module
from dustline.core import dependencies
from dustline.core.context import MAX_READ_TRANSACTION_COUNT


@pytest.fixture
async def open_reads(context):
    """Occupies every read transaction until it is closed."""
    async with AsyncExitStack() as stack:
        for _ in range(MAX_READ_TRANSACTION_COUNT):
            await stack.enter_async_context(context.open_read_transaction())
        yield stack


@pytest.fixture
def no_queueing(monkeypatch):
    monkeypatch.setattr(context_module, "READ_QUEUE_TIMEOUT_S", 0)


async def test_queued_read_runs_when_the_earlier_ones_end(organizer_client, open_reads):
    request = asyncio.create_task(organizer_client.get("/me"))
    await asyncio.sleep(0)

    await open_reads.aclose()

    assert (await request).status_code == 200


@pytest.mark.parametrize("path", ["/me", "/events"])
async def test_read_that_is_queued_too_long_gets_503(
    organizer_client, open_reads, no_queueing, path
):
    response = await organizer_client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_write_does_not_queue_behind_reads(organizer_client, open_reads, no_queueing):
    response = await organizer_client.patch("/me", json={"displayName": "Clerk of the Course"})

    assert response.status_code == 200


async def test_tracker_get_does_not_queue_behind_reads(client, open_reads, no_queueing):
    response = await client.get("/trackers/osmand", params={"id": "unknown"})

    assert response.status_code == 400


async def test_queued_exports_leave_the_read_transactions_free(monkeypatch, client, rally):
    monkeypatch.setattr(dependencies, "_export_semaphore", asyncio.Semaphore(0))
    url = f"/events/{rally.event.id}/results/export?format=pdf"
    exports = [asyncio.create_task(client.get(url)) for _ in range(MAX_READ_TRANSACTION_COUNT)]

    response = await client.get("/events")

    assert response.status_code == 200
    assert all(export.cancel() for export in exports)
