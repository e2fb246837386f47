"""Requests as a client writes them from the documented fields and paths alone."""

import pytest

from dustline.events.models import Series
from tests.entries import ENTRY_FIELDS, create_open_event
from tests.scoring import MINUTE_MS

EVENT_FIELDS = {
    "name": "Desert 500",
    "startDate": "2027-04-17",
    "endDate": "2027-04-19",
    "status": "upcoming",
    "registrationOpen": True,
    "entryFee": 1450.1,
    "currency": "EUR",
    "infoHtml": "<p>Three days</p>",
    "rulebookUrl": "https://example.org/rules.pdf",
}


async def test_listed_event_has_the_fields_it_was_created_with(organizer_client, client):
    await organizer_client.post("/events", json=EVENT_FIELDS)

    [event] = (await client.get("/events")).json()

    assert event.items() >= EVENT_FIELDS.items()


@pytest.mark.parametrize("entry_fee", [-1, 0.001, 1e10, "NaN"])
async def test_entry_fee_that_is_not_an_amount_of_money_is_refused(organizer_client, entry_fee):
    response = await organizer_client.post("/events", json=EVENT_FIELDS | {"entryFee": entry_fee})

    assert list(response.json()["fields"]) == ["entryFee"]


@pytest.mark.parametrize("colour", ["red", "#f00", "#ff0000"])
async def test_category_colour_is_any_css_colour(factory, organizer_client, colour):
    event = await factory.create_event()

    response = await organizer_client.post(
        f"/events/{event.id}/categories", json={"name": "Cars", "colour": colour}
    )

    assert response.json()["colour"] == "#ff0000"


async def test_news_item_has_the_fields_it_was_created_with(factory, organizer_client):
    event = await factory.create_event()
    fields = {"title": "Day 1", "bodyHtml": "<p>Dust</p>", "coverUrl": "https://example.org/1.jpg"}

    response = await organizer_client.post(f"/events/{event.id}/news", json=fields)

    assert response.json().items() >= fields.items()


async def test_edit_that_omits_the_rulebook_keeps_it(organizer_client):
    event_id = (await organizer_client.post("/events", json=EVENT_FIELDS)).json()["id"]

    response = await organizer_client.patch(f"/events/{event_id}", json={"name": "Desert 600"})

    assert response.json()["rulebookUrl"] == EVENT_FIELDS["rulebookUrl"]


async def test_empty_result_filters_select_everything(rally):
    table = await rally.get_overall(categoryId="", throughStageId="")

    assert len(table["rows"]) == 3


async def test_id_that_is_not_a_uuid_is_not_found(client):
    response = await client.get("/events/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize("email", ["crew@rally.test", "crew@bivouac.local"])
async def test_code_is_sent_to_a_special_use_domain(client, email):
    assert (await client.post("/auth/request", json={"email": email})).status_code == 204


async def test_registration_with_the_data_models_fields_becomes_a_competitor(
    factory, create_client, organizer_client, client
):
    event, category, _ = await create_open_event(factory)
    applicant_client = await create_client(await factory.create_user())
    body = {key: ENTRY_FIELDS[key] for key in ENTRY_FIELDS.keys() - {"name", "nationality"}}

    response = await applicant_client.post(
        f"/events/{event.id}/registrations", json=body | {"categoryId": str(category.id)}
    )
    for action in ("external-payment", "approve"):
        await organizer_client.post(f"/registrations/{response.json()['id']}/{action}")

    [competitor] = (await client.get(f"/events/{event.id}/competitors")).json()
    assert (competitor["raceNumber"], competitor["name"]) == (42, "Unnamed driver")


async def test_result_message_is_the_saved_stage_time(rally, connect_socket):
    spectator = await connect_socket()
    await spectator.call("join", str(rally.event.id))

    stage_time = (await rally.put_time(1, timeMs=40 * MINUTE_MS, penaltyMs=0)).json()

    assert await spectator.receive("result") == stage_time | {"eventId": str(rally.event.id)}


async def test_finishing_an_event_announces_its_standings(rally, organizer_client, connect_socket):
    spectator = await connect_socket()
    await spectator.call("join", str(rally.event.id))

    await organizer_client.patch(f"/events/{rally.event.id}", json={"status": "finished"})

    assert await spectator.receive("result") == {"eventId": str(rally.event.id), "stageId": None}


@pytest.mark.parametrize(("status", "new_status"), [("live", "finished"), ("finished", "live")])
async def test_other_rounds_learn_that_a_round_finished_or_reopened(
    factory, organizer_client, connect_socket, status, new_status
):
    series = await factory.save(Series(name="Desert Cup"))
    event = await factory.create_event(series_id=series.id, status=status)
    other_round = await factory.create_event(series_id=series.id)
    spectator = await connect_socket()
    await spectator.call("join", str(other_round.id))

    await organizer_client.patch(f"/events/{event.id}", json={"status": new_status})

    assert (await spectator.receive("changed"))["topic"] == "championship"
