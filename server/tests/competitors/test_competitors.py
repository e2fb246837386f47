import asyncio

from dustline.events.models import Event
from tests.media_files import upload_media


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
