import asyncio
from contextlib import contextmanager
from unittest.mock import Mock

from sqlalchemy import event as sqlalchemy_event

from dustline.events.models import EventStatus
from dustline.features import SHARED_RESPONSE_PATHS


async def test_no_shared_path_returns_a_file(shared_api):
    paths = shared_api.openapi()["paths"]

    for path in SHARED_RESPONSE_PATHS:
        response = paths[path]["get"]["responses"].get("200")
        assert response is None or list(response["content"]) == ["application/json"]


@contextmanager
def record_commits(context):
    record_commit = Mock()
    sqlalchemy_event.listen(context.engine.sync_engine, "commit", record_commit)
    yield record_commit
    sqlalchemy_event.remove(context.engine.sync_engine, "commit", record_commit)


async def test_simultaneous_requests_share_one_transaction(context, client):
    with record_commits(context) as record_commit:
        responses = await asyncio.gather(*(client.get("/events") for _ in range(20)))

    assert [response.json() for response in responses] == [[]] * 20
    assert record_commit.call_count == 1


async def test_signed_in_spectators_share_a_lookup_and_a_response(context, factory, create_client):
    clients = [await create_client(await factory.create_user()) for _ in range(20)]

    with record_commits(context) as record_commit:
        responses = await asyncio.gather(*(client.get("/events") for client in clients))

    assert [response.json() for response in responses] == [[]] * 20
    assert record_commit.call_count == 2


async def test_organizer_in_a_signed_in_crowd_gets_a_response_of_their_own(
    factory, create_client, organizer_client
):
    await factory.create_event(status=EventStatus.DRAFT)
    clients = [organizer_client, await create_client(await factory.create_user())]

    responses = await asyncio.gather(*(client.get("/events") for client in clients))

    assert [len(response.json()) for response in responses] == [1, 0]


async def test_revoked_token_gets_no_shared_response(factory, client):
    tokens = await factory.sign_in(await factory.create_user())
    await client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    response = await client.get(
        "/events", headers={"Authorization": f"Bearer {tokens.access_token}"}
    )

    assert (response.status_code, response.json()["code"]) == (401, "token_invalid")


async def test_expired_token_gets_no_shared_response(factory, clock, create_client):
    client = await create_client(await factory.create_user())
    clock.advance(hours=1)

    response = await client.get("/events")

    assert (response.status_code, response.json()["code"]) == (401, "token_expired")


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
