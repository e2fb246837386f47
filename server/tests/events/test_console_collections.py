"""What all console collections share: a create can be repeated, and a delete takes a version."""

import asyncio
from dataclasses import dataclass
from uuid import uuid4

import pytest

DAY = "2027-03-10"
# By collection: the name of a text field, and the other required fields.
FIELDS_BY_COLLECTION = {
    "series": ("name", {}),
    "events": ("name", {"startDate": DAY, "endDate": DAY}),
    "categories": ("name", {"colour": "#c2410c"}),
    "competitors": ("name", {"raceNumber": 7}),
    "logistics-options": ("name", {}),
    "news": ("title", {}),
    "schedule-items": ("title", {"day": DAY, "startTime": "08:00"}),
    "stages": ("name", {"number": 1, "date": DAY}),
    "streams": ("title", {"hlsUrl": "https://example.com/a.m3u8"}),
}


@dataclass
class Create:
    collection: str
    url: str
    text_field: str
    body: dict


@pytest.fixture(params=FIELDS_BY_COLLECTION)
async def create(request, factory):
    collection = request.param
    text_field, fields = FIELDS_BY_COLLECTION[collection]
    event = await factory.create_event()
    body = fields | {"id": str(uuid4()), text_field: "First"}
    if collection == "competitors":
        body["categoryId"] = str((await factory.create_category(event)).id)
    parent_url = "" if collection in {"series", "events"} else f"/events/{event.id}"
    return Create(collection, f"{parent_url}/{collection}", text_field, body)


async def test_every_repeat_returns_the_first_row(organizer_client, clock, create):
    outcomes = []
    for _ in range(3):
        response = await organizer_client.post(create.url, json=create.body)
        outcomes.append((response.status_code, response.json().get("id")))
        clock.advance(seconds=20)

    assert outcomes == [(201, create.body["id"])] * 3


async def test_simultaneous_repeats_return_one_row(organizer_client, create):
    responses = await asyncio.gather(
        *(organizer_client.post(create.url, json=create.body) for _ in range(2))
    )

    assert [response.json().get("id") for response in responses] == [create.body["id"]] * 2


async def test_a_repeat_saves_values_corrected_in_between(organizer_client, create):
    await organizer_client.post(create.url, json=create.body)

    body = create.body | {create.text_field: "Corrected"}
    row = (await organizer_client.post(create.url, json=body)).json()

    assert (row.get("id"), row.get(create.text_field)) == (create.body["id"], "Corrected")


async def test_a_repeat_does_not_overwrite_a_later_edit(organizer_client, create):
    await organizer_client.post(create.url, json=create.body)
    row_url = f"/{create.collection}/{create.body['id']}"
    await organizer_client.patch(row_url, json={create.text_field: "Edited"})

    response = await organizer_client.post(create.url, json=create.body)

    assert response.json().get("code") == "version_conflict"


@pytest.mark.parametrize(("version", "expected_status_code"), [(1, 409), (2, 204)])
async def test_a_delete_checks_the_version(organizer_client, create, version, expected_status_code):
    await organizer_client.post(create.url, json=create.body)
    row_url = f"/{create.collection}/{create.body['id']}"
    await organizer_client.patch(row_url, json={create.text_field: "Edited"})

    response = await organizer_client.delete(row_url, params={"version": version})

    assert response.status_code == expected_status_code


async def test_an_id_from_another_event_is_refused(factory, organizer_client):
    stage = await factory.create_stage(await factory.create_event())
    event = await factory.create_event()
    body = {"id": str(stage.id), "number": 1, "name": "Dunes", "date": DAY}

    response = await organizer_client.post(f"/events/{event.id}/stages", json=body)

    assert response.json().get("fields") == {"id": "invalid"}


async def test_a_repeated_penalty_saves_values_corrected_in_between(factory, organizer_client):
    event = await factory.create_event()
    url = f"/stages/{(await factory.create_stage(event)).id}/penalties"
    competitor = await factory.create_competitor(event)
    body = {"id": str(uuid4()), "competitorId": str(competitor.id), "reason": "Speed"}
    await organizer_client.post(url, json=body | {"durationMs": 60_000})

    await organizer_client.post(url, json=body | {"durationMs": 120_000})

    penalties = (await organizer_client.get(f"/competitors/{competitor.id}/penalties")).json()
    assert [penalty["durationMs"] for penalty in penalties] == [120_000]
