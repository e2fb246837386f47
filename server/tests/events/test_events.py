import asyncio
from datetime import date

import pytest

from dustline.events.models import EventStatus
from tests.media_files import upload_media

NEW_EVENT = {"name": "Amargosa Baja", "startDate": "2027-04-17", "endDate": "2027-04-18"}


async def test_published_event_is_listed_for_spectators(organizer_client, client):
    response = await organizer_client.post("/events", json=NEW_EVENT | {"status": "upcoming"})

    assert response.status_code == 201
    assert [event["id"] for event in (await client.get("/events")).json()] == [
        response.json()["id"]
    ]


async def test_draft_is_listed_for_organizers_only(organizer_client, client):
    await organizer_client.post("/events", json=NEW_EVENT)

    assert (await client.get("/events")).json() == []
    assert len((await organizer_client.get("/events")).json()) == 1


@pytest.mark.parametrize(
    "path", ["", "/categories", "/logistics-options", "/schedule-items", "/stages", "/competitors"]
)
async def test_draft_content_is_hidden_from_spectators(factory, client, path):
    event = await factory.create_event(status=EventStatus.DRAFT)

    assert (await client.get(f"/events/{event.id}{path}")).status_code == 404


async def test_spectator_cannot_create_an_event(factory, create_client):
    spectator_client = await create_client(await factory.create_user())

    assert (await spectator_client.post("/events", json=NEW_EVENT)).status_code == 403


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"endDate": "2027-03-08"}, {"endDate": "end_before_start"}),
        ({"timeZone": "Mars/Olympus"}, {"timeZone": "invalid_time_zone"}),
        ({"currency": "ZZZ"}, {"currency": "invalid_currency"}),
        ({"emergencyPhone": "555 0100"}, {"emergencyPhone": "invalid_phone"}),
        ({"seriesId": "00000000-0000-4000-8000-000000000000"}, {"seriesId": "unknown_series"}),
        ({"name": None}, {"name": "missing"}),
    ],
)
async def test_invalid_edit_names_the_field(factory, organizer_client, changes, expected_fields):
    event = await factory.create_event()

    response = await organizer_client.patch(f"/events/{event.id}", json=changes)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_edit_keeps_omitted_fields(factory, organizer_client):
    event = await factory.create_event(location="Nevada")

    edited = (await organizer_client.patch(f"/events/{event.id}", json={"name": "Renamed"})).json()

    assert (edited["name"], edited["location"], edited["version"]) == ("Renamed", "Nevada", 2)


async def test_emergency_phone_is_stored_in_e164(organizer_client):
    body = NEW_EVENT | {"emergencyPhone": "+212 524-88 12 34"}

    event = (await organizer_client.post("/events", json=body)).json()

    assert event["emergencyPhone"] == "+212524881234"


async def test_info_text_is_sanitized(organizer_client):
    body = NEW_EVENT | {"infoHtml": "<p>Welcome</p><script>alert(1)</script>"}

    event = (await organizer_client.post("/events", json=body)).json()

    assert event["infoHtml"] == "<p>Welcome</p>"


async def test_only_one_of_two_simultaneous_edits_succeeds(factory, organizer_client):
    event = await factory.create_event()

    responses = await asyncio.gather(
        *(
            organizer_client.patch(f"/events/{event.id}", json={"name": name, "version": 1})
            for name in ("First", "Second")
        )
    )

    assert {response.json().get("code") for response in responses} == {None, "version_conflict"}


async def test_live_at_records_the_first_change_to_live(factory, organizer_client):
    event = await factory.create_event(status=EventStatus.FINISHED)

    edited = (await organizer_client.patch(f"/events/{event.id}", json={"status": "live"})).json()

    assert edited["liveAt"] == event.live_at.isoformat().replace("+00:00", "Z")


async def test_going_live_sets_live_at(factory, organizer_client):
    event = await factory.create_event(status=EventStatus.UPCOMING)

    edited = (await organizer_client.patch(f"/events/{event.id}", json={"status": "live"})).json()

    assert edited["liveAt"] is not None


async def test_finishing_sets_finished_at_and_closes_registration(factory, organizer_client):
    event = await factory.create_event(registration_open=True)

    response = await organizer_client.patch(f"/events/{event.id}", json={"status": "finished"})

    assert response.json()["finishedAt"] is not None
    assert response.json()["registrationOpen"] is False


async def test_reopening_clears_finished_at(factory, organizer_client, clock):
    event = await factory.create_event(status=EventStatus.FINISHED, finished_at=clock())

    edited = (await organizer_client.patch(f"/events/{event.id}", json={"status": "live"})).json()

    assert edited["finishedAt"] is None


async def test_edit_is_announced_to_the_event_room(factory, organizer_client, connect_socket):
    event = await factory.create_event()
    socket = await connect_socket()
    await socket.call("join", str(event.id))

    await organizer_client.patch(f"/events/{event.id}", json={"endDate": str(date(2027, 3, 14))})

    assert await socket.receive("changed") == {"eventId": str(event.id), "topic": "events"}


async def test_crew_outside_the_room_learns_that_the_event_reopened(
    factory, organizer_client, connect_socket
):
    event, user = await factory.create_event(status="finished"), await factory.create_user()
    await factory.create_competitor(event, user_id=user.id)
    socket = await connect_socket(user)

    await organizer_client.patch(f"/events/{event.id}", json={"status": "live"})

    assert await socket.receive("changed") == {"eventId": str(event.id), "topic": "events"}


async def test_rulebook_must_be_a_pdf(factory, organizer_client):
    event = await factory.create_event()
    image = await upload_media(organizer_client)

    response = await organizer_client.patch(
        f"/events/{event.id}", json={"rulebookMediaId": image["id"]}
    )

    assert response.json()["fields"] == {"rulebookMediaId": "pdf_required"}
