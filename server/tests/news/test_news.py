import pytest

from dustline.events.models import EventStatus
from tests.media_files import PDF_CONTENT, upload_media


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
def create_item(organizer_client, event, clock):
    async def create(**fields):
        clock.advance(seconds=1)
        body = {"title": "Stage report"} | fields
        response = await organizer_client.post(f"/events/{event.id}/news", json=body)
        assert response.status_code == 201, response.text
        return response.json()

    return create


async def list_titles(client, path):
    return [item["title"] for item in (await client.get(path)).json()["items"]]


async def test_pages_run_from_newest_to_oldest(client, event, create_item):
    for title in ("First", "Second", "Third"):
        await create_item(title=title)

    pages = [
        (await client.get(f"/events/{event.id}/news?limit=2&offset={offset}")).json()
        for offset in (0, 2)
    ]

    assert [[item["title"] for item in page["items"]] for page in pages] == [
        ["Third", "Second"],
        ["First"],
    ]
    assert [(page["totalCount"], page["nextOffset"]) for page in pages] == [(3, 2), (3, None)]


@pytest.mark.parametrize("query", ["limit=101", "limit=0", "offset=-1", f"offset={2**63}"])
async def test_page_range_is_bounded(client, event, query):
    assert (await client.get(f"/events/{event.id}/news?{query}")).status_code == 422


async def test_body_is_sanitized(create_item):
    item = await create_item(bodyHtml='<p onclick="x()">Dust<script>x()</script></p>')

    assert item["bodyHtml"] == "<p>Dust</p>"


async def test_excerpt_is_the_start_of_the_text(create_item):
    item = await create_item(bodyHtml=f"<h2>Day 1</h2><p>{'a' * 300}</p>")

    assert item["excerpt"] == f"Day 1 {'a' * 194}…"


async def test_draft_is_hidden_from_spectators(client, event, create_item):
    draft = await create_item(isPublished=False)

    assert await list_titles(client, f"/events/{event.id}/news") == []
    assert (await client.get(f"/news/{draft['id']}")).status_code == 404
    assert (await client.get(f"/events/{event.id}/news-drafts")).status_code == 401


async def test_organizer_lists_drafts_separately(organizer_client, event, create_item):
    await create_item(title="Published")
    await create_item(title="Draft", isPublished=False)

    assert await list_titles(organizer_client, f"/events/{event.id}/news-drafts") == ["Draft"]


async def test_published_item_of_a_draft_event_is_hidden(client, organizer_client, factory):
    event = await factory.create_event(status=EventStatus.DRAFT)
    response = await organizer_client.post(f"/events/{event.id}/news", json={"title": "Preview"})

    assert (await client.get(f"/news/{response.json()['id']}")).status_code == 404


async def test_publishing_a_draft_dates_it(client, organizer_client, create_item, clock):
    draft = await create_item(isPublished=False)
    clock.advance(minutes=5)

    await organizer_client.patch(f"/news/{draft['id']}", json={"isPublished": True})

    assert (await client.get(f"/news/{draft['id']}")).json()["publishedAt"] > draft["updatedAt"]


async def test_correction_keeps_the_publication_time(organizer_client, create_item, clock):
    item = await create_item()
    clock.advance(minutes=5)

    response = await organizer_client.patch(
        f"/news/{item['id']}", json={"title": "Corrected", "isPublished": True}
    )

    assert response.json()["publishedAt"] == item["publishedAt"]


async def test_edit_from_a_stale_version_is_refused(organizer_client, create_item):
    item = await create_item()
    path = f"/news/{item['id']}"
    await organizer_client.patch(path, json={"title": "A", "version": item["version"]})

    response = await organizer_client.patch(path, json={"title": "B", "version": item["version"]})

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


async def test_cover_must_be_an_image(organizer_client, create_item):
    item = await create_item()
    pdf = await upload_media(organizer_client, PDF_CONTENT)

    response = await organizer_client.patch(f"/news/{item['id']}", json={"coverMediaId": pdf["id"]})

    assert response.json()["fields"] == {"coverMediaId": "image_required"}


async def test_removed_cover_is_deleted(client, organizer_client, create_item):
    item = await create_item(coverMediaId=(await upload_media(organizer_client))["id"])

    await organizer_client.patch(f"/news/{item['id']}", json={"coverMediaId": None})

    assert (await client.get(item["coverUrl"])).status_code == 404


async def test_deleting_an_item_keeps_a_cover_that_another_uses(
    client, organizer_client, create_item
):
    cover_id = (await upload_media(organizer_client))["id"]
    deleted, kept = [await create_item(coverMediaId=cover_id) for _ in range(2)]

    await organizer_client.delete(f"/news/{deleted['id']}")

    assert (await client.get(f"/news/{deleted['id']}")).status_code == 404
    assert (await client.get(kept["coverUrl"])).status_code == 200
