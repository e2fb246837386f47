from datetime import date
from uuid import uuid4

import pytest
from bs4 import BeautifulSoup

from dustline.events.models import EventStatus
from dustline.share_links.page import format_date_range
from tests.media_files import upload_media


async def get_page(client, event):
    response = await client.get(f"/share/events/{event.id}")
    return BeautifulSoup(response.raise_for_status().text, "html.parser")


def get_open_graph_value(page, name):
    return page.find("meta", property=f"og:{name}")["content"]


async def test_button_opens_the_event_in_the_app(factory, client):
    event = await factory.create_event()

    page = await get_page(client, event)

    assert page.find("a", string="Open in Dustline")["href"] == f"dustline://events/{event.id}"


async def test_preview_has_the_name_dates_and_location(factory, client):
    dates = {"start_date": date(2027, 4, 17), "end_date": date(2027, 4, 19)}
    event = await factory.create_event(name="Baja 500", location="Ensenada", **dates)

    page = await get_page(client, event)

    assert get_open_graph_value(page, "title") == "Baja 500"
    assert get_open_graph_value(page, "description") == "17–19 April 2027 · Ensenada"


async def test_preview_image_is_the_public_cover(factory, client, organizer_client):
    event = await factory.create_event(cover_media_id=(await upload_media(organizer_client))["id"])

    image_url = get_open_graph_value(await get_page(client, event), "image")

    assert (await client.get(image_url)).headers["content-type"] == "image/jpeg"


@pytest.mark.parametrize("field", ["name", "location"])
async def test_markup_in_the_organizers_text_is_shown_as_text(factory, client, field):
    text = '"><script>alert(1)</script> & $title'
    event = await factory.create_event(**{field: text})

    page = await get_page(client, event)

    assert page.find("script") is None
    assert text in page.find("main").get_text()


async def test_draft_looks_like_a_missing_event_even_to_an_organizer(factory, organizer_client):
    draft = await factory.create_event(status=EventStatus.DRAFT)

    draft_response = await organizer_client.get(f"/share/events/{draft.id}")
    missing_response = await organizer_client.get(f"/share/events/{uuid4()}")

    assert (draft_response.status_code, draft_response.text) == (404, missing_response.text)


async def test_truncated_link_gets_a_page(client):
    response = await client.get("/share/events/3f2a")

    assert response.status_code == 404
    assert response.headers["content-type"].startswith("text/html")


async def test_page_links_only_the_configured_store(factory, client, settings):
    settings.play_store_url = "https://play.example.org/details?id=app&hl=en"

    page = await get_page(client, await factory.create_event())

    assert [link["href"] for link in page.select("footer a")] == [settings.play_store_url]


@pytest.mark.parametrize(
    ("start", "end", "expected_text"),
    [
        (date(2027, 4, 7), date(2027, 4, 7), "7 April 2027"),
        (date(2027, 4, 30), date(2027, 5, 2), "30 April – 2 May 2027"),
        (date(2026, 12, 31), date(2027, 1, 9), "31 December 2026 – 9 January 2027"),
    ],
)
def test_date_range_repeats_only_what_differs(start, end, expected_text):
    assert format_date_range(start, end) == expected_text
