import pytest

from dustline.auth.models import Role
from tests.media_files import encode_image, upload_media


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
def create_photo(organizer_client, event, clock):
    async def create(stage=None, content=None, **fields):
        clock.advance(seconds=1)
        media = await upload_media(organizer_client, content)
        body = {"mediaId": media["id"], "stageId": stage and str(stage.id)} | fields
        response = await organizer_client.post(f"/events/{event.id}/photos", json=body)
        assert response.status_code == 201, response.text
        return response.json()

    return create


async def list_captions(client, event, **params):
    response = await client.get(f"/events/{event.id}/photos", params=params)
    return [photo["caption"] for photo in response.json()["items"]]


async def test_photos_are_ordered_by_latest_stage_then_newest(client, factory, event, create_photo):
    first, second = [await factory.create_stage(event, number=number) for number in (1, 2)]
    for stage, caption in [(second, "2 old"), (second, "2 new"), (None, "none"), (first, "1")]:
        await create_photo(stage, caption=caption)

    assert await list_captions(client, event) == ["2 new", "2 old", "1", "none"]


async def test_photos_are_filtered_by_stage(client, factory, event, create_photo):
    stage = await factory.create_stage(event)
    await create_photo(stage, caption="Dunes")
    await create_photo(caption="Bivouac")

    assert await list_captions(client, event, stageId=str(stage.id)) == ["Dunes"]


async def test_albums_count_the_photos_of_each_stage(client, factory, event, create_photo):
    stage = await factory.create_stage(event)
    for photo_stage in (None, stage, stage):
        await create_photo(photo_stage)

    assert (await client.get(f"/events/{event.id}/photo-albums")).json() == [
        {"stageId": str(stage.id), "photoCount": 2},
        {"stageId": None, "photoCount": 1},
    ]


async def test_repeated_request_creates_one_photo(organizer_client, event):
    body = {"mediaId": (await upload_media(organizer_client))["id"]}
    path = f"/events/{event.id}/photos"

    first, second = [(await organizer_client.post(path, json=body)).json() for _ in range(2)]

    assert first["id"] == second["id"]


async def test_stage_of_another_event_is_refused(organizer_client, factory, create_photo):
    photo = await create_photo()
    stage = await factory.create_stage(await factory.create_event())

    response = await organizer_client.patch(
        f"/photos/{photo['id']}", json={"stageId": str(stage.id)}
    )

    assert response.json()["fields"] == {"stageId": "stage_not_in_event"}


async def test_caption_is_editable(client, organizer_client, event, create_photo):
    photo = await create_photo(caption="Dnues")

    await organizer_client.patch(f"/photos/{photo['id']}", json={"caption": "Dunes"})

    assert await list_captions(client, event) == ["Dunes"]


async def test_photo_outlives_its_stage(client, organizer_client, factory, event, create_photo):
    stage = await factory.create_stage(event)
    photo = await create_photo(stage)

    await organizer_client.delete(f"/stages/{stage.id}")

    assert (await client.get(f"/photos/{photo['id']}")).json()["stageId"] is None


async def test_deleting_a_photo_deletes_its_files(client, organizer_client, create_photo):
    photo = await create_photo()

    await organizer_client.delete(f"/photos/{photo['id']}")

    assert (await client.get(photo["thumbUrl"])).status_code == 404


async def test_approved_press_downloads_the_uploaded_bytes(create_client, factory, create_photo):
    content = encode_image("PNG")
    photo = await create_photo(content=content)
    press = await create_client(await factory.create_user(role=Role.PRESS, press_approved=True))

    response = await press.get(f"/photos/{photo['id']}/original")

    assert (response.content, response.headers["content-type"]) == (content, "image/png")


@pytest.mark.parametrize("role", [None, *Role])
async def test_original_is_forbidden_without_press_approval(
    create_client, factory, create_photo, role
):
    photo = await create_photo()
    client = await create_client(role and await factory.create_user(role=role))

    assert (await client.get(f"/photos/{photo['id']}/original")).status_code == 403
