import asyncio
from unittest.mock import Mock

from sqlalchemy import event as sqlalchemy_event

from dustline.events.models import EventStatus
from dustline.features import SHARED_RESPONSE_PATHS


async def test_every_shared_path_is_a_json_get(shared_api):
    paths = shared_api.openapi()["paths"]

    for path in SHARED_RESPONSE_PATHS:
        assert list(paths[path]["get"]["responses"]["200"]["content"]) == ["application/json"]


async def test_simultaneous_requests_share_one_transaction(context, client):
    record_commit = Mock()
    engine = context.engine.sync_engine
    sqlalchemy_event.listen(engine, "commit", record_commit)

    responses = await asyncio.gather(*(client.get("/events") for _ in range(20)))

    sqlalchemy_event.remove(engine, "commit", record_commit)
    assert [response.json() for response in responses] == [[]] * 20
    assert record_commit.call_count == 1


async def test_organizer_and_spectator_never_share_a_response(factory, client, organizer_client):
    await factory.create_event(status=EventStatus.DRAFT)

    responses = await asyncio.gather(organizer_client.get("/events"), client.get("/events"))

    assert [len(response.json()) for response in responses] == [1, 0]


async def test_only_the_client_with_the_current_etag_gets_304(client):
    etag = (await client.get("/events")).headers["etag"]

    responses = await asyncio.gather(
        client.get("/events", headers={"If-None-Match": etag}), client.get("/events")
    )

    assert [response.status_code for response in responses] == [304, 200]


async def test_different_query_strings_are_answered_separately(factory, client):
    path = f"/events/{(await factory.create_event()).id}/news"

    responses = await asyncio.gather(client.get(f"{path}?limit=1"), client.get(f"{path}?limit=0"))

    assert [response.status_code for response in responses] == [200, 422]
