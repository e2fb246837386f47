import asyncio

import pytest

from dustline.events.models import Event
from tests.media_files import upload_media
from tests.tracking.fixes import build_fix


async def test_competitors_are_listed_by_race_number(factory, client):
    event = await factory.create_event()
    for race_number in (204, 7):
        await factory.create_competitor(event, race_number=race_number)

    competitors = (await client.get(f"/events/{event.id}/competitors")).json()

    assert [competitor["raceNumber"] for competitor in competitors] == [7, 204]


async def test_simultaneous_requests_cannot_share_a_race_number(factory, organizer_client):
    event = await factory.create_event()
    category = await factory.create_category(event)
    body = {"raceNumber": 7, "name": "Ana Díaz", "categoryId": str(category.id)}

    responses = await asyncio.gather(
        *(organizer_client.post(f"/events/{event.id}/competitors", json=body) for _ in range(2))
    )

    assert {response.json().get("code") for response in responses} == {None, "race_number_taken"}


async def test_category_of_another_event_is_refused(factory, organizer_client):
    competitor = await factory.create_competitor(await factory.create_event())
    category = await factory.create_category(await factory.create_event())

    response = await organizer_client.patch(
        f"/competitors/{competitor.id}", json={"categoryId": str(category.id)}
    )

    assert response.json()["fields"] == {"categoryId": "unknown_category"}


async def test_edit_invalidates_cached_results(factory, organizer_client, context):
    event = await factory.create_event()
    competitor = await factory.create_competitor(event)

    await organizer_client.patch(f"/competitors/{competitor.id}", json={"name": "Renamed"})

    async with context.open_transaction() as session:
        assert (await session.get(Event, event.id)).results_version > event.results_version


async def test_removed_photo_is_no_longer_served(factory, organizer_client, client):
    photo = await upload_media(organizer_client)
    competitor = await factory.create_competitor(await factory.create_event())
    url = f"/competitors/{competitor.id}"
    edited = (await organizer_client.patch(url, json={"photoMediaId": photo["id"]})).json()
    assert (await client.get(edited["photoUrl"])).status_code == 200

    await organizer_client.patch(url, json={"photoMediaId": None})

    assert (await client.get(edited["photoUrl"])).status_code == 404


@pytest.fixture
async def add_competitor(factory, organizer_client):
    category = await factory.create_category(await factory.create_event())

    async def add(**fields):
        body = {"raceNumber": 7, "name": "Ana Díaz", "categoryId": str(category.id)} | fields
        return await organizer_client.post(f"/events/{category.event_id}/competitors", json=body)

    return add


async def test_competitor_added_with_an_account_can_send_fixes(
    factory, create_client, add_competitor
):
    user = await factory.create_user()
    event_id = (await add_competitor(userId=str(user.id))).json()["eventId"]
    phone = await create_client(user)

    response = await phone.post(f"/events/{event_id}/fixes", json=[build_fix()])

    assert response.json()["refused"] == []


async def test_account_cannot_be_entered_twice(factory, add_competitor):
    user_id = str((await factory.create_user()).id)
    await add_competitor(userId=user_id)

    response = await add_competitor(userId=user_id, raceNumber=8)

    assert (response.status_code, response.json()["code"]) == (409, "already_registered")


async def test_photo_may_be_hosted_elsewhere(add_competitor):
    response = await add_competitor(photoUrl="https://example.org/ana.jpg")

    assert response.json()["photoUrl"] == "https://example.org/ana.jpg"


async def test_photo_url_of_an_upload_refers_to_that_upload(organizer_client, add_competitor):
    photo = await upload_media(organizer_client)

    response = await add_competitor(photoUrl=photo["url"])

    assert response.json()["photoMediaId"] == photo["id"]
