import errno
import shutil
from uuid import UUID

import pytest
from sqlalchemy import func, select

from dustline.media.models import Media
from dustline.media.storage import get_original_path
from dustline.media.tasks import sweep_unused_media
from dustline.media.uploads import MAX_FILE_BYTES
from tests.media_files import GPX_CONTENT, PDF_CONTENT, encode_image, post_media, upload_media


@pytest.fixture
async def entrant_client(create_client, factory):
    return await create_client(await factory.create_user())


def list_stored_files(context):
    return [path for path in context.settings.media_directory.rglob("*") if path.is_file()]


async def count_media_rows(context):
    async with context.open_transaction() as session:
        return await session.scalar(select(func.count(Media.id)))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
async def test_image_gets_public_jpeg_copies(organizer_client, client, image_format):
    media = await upload_media(organizer_client, encode_image(image_format))

    for url in (media["url"], media["thumbUrl"]):
        assert (await client.get(url)).headers["content-type"] == "image/jpeg"


async def test_pdf_is_served_by_url(organizer_client, client):
    media = await upload_media(organizer_client, PDF_CONTENT)

    assert (await client.get(media["url"])).content == PDF_CONTENT


@pytest.mark.parametrize("content", [GPX_CONTENT, encode_image()], ids=["gpx", "image"])
async def test_original_has_no_public_url(organizer_client, client, content):
    media = await upload_media(organizer_client, content)

    for file_name in ("original", "document.pdf"):
        assert (await client.get(f"/media/{media['id']}/{file_name}")).is_client_error


async def test_file_name_and_declared_type_are_ignored(organizer_client):
    file = ("photo.jpg", b"<html></html>", "image/jpeg")

    response = await organizer_client.post("/media", files={"file": file})

    assert (response.status_code, response.json()["code"]) == (422, "unsupported_file_type")


async def test_content_of_another_kind_than_requested_is_refused(organizer_client):
    response = await post_media(organizer_client, PDF_CONTENT, kind="gpx")

    assert (response.status_code, response.json()["code"]) == (422, "gpx_required")


async def test_request_without_a_file_is_refused(organizer_client):
    response = await organizer_client.post("/media", data={"file": "text"})

    assert response.json()["fields"] == {"file": "missing"}


async def test_malformed_multipart_body_is_refused(organizer_client):
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = await organizer_client.post("/media", content=b"not multipart", headers=headers)

    assert response.status_code == 400


async def test_file_over_the_size_limit_is_refused(organizer_client):
    response = await post_media(organizer_client, PDF_CONTENT + bytes(MAX_FILE_BYTES))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


async def test_anonymous_upload_is_refused(client):
    assert (await post_media(client, encode_image())).status_code == 401


@pytest.mark.parametrize("content", [GPX_CONTENT, PDF_CONTENT])
async def test_entrant_cannot_upload_a_document(entrant_client, content):
    assert (await post_media(entrant_client, content)).status_code == 403


async def test_original_of_an_entrant_image_is_not_kept(entrant_client, context):
    media = await upload_media(entrant_client)

    assert not get_original_path(context.settings, UUID(media["id"])).exists()


async def test_entrant_is_limited_to_twenty_uploads_an_hour(entrant_client):
    statuses = [(await post_media(entrant_client, encode_image())).status_code for _ in range(21)]

    assert statuses == [201] * 20 + [429]


async def test_full_disk_is_reported_and_leaves_nothing(organizer_client, context, monkeypatch):
    def copy_until_full(source, destination):
        destination.write(source.read(10))
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(shutil, "copyfileobj", copy_until_full)

    response = await post_media(organizer_client, encode_image())

    assert (response.status_code, response.json()["code"]) == (503, "storage_full")
    assert list_stored_files(context) == []
    assert await count_media_rows(context) == 0


async def test_sweep_deletes_an_old_unused_upload(organizer_client, context, clock):
    await upload_media(organizer_client)
    clock.advance(days=8)

    await sweep_unused_media(context)

    assert list_stored_files(context) == []
    assert await count_media_rows(context) == 0


async def test_sweep_keeps_a_recent_upload(organizer_client, context, clock):
    await upload_media(organizer_client)
    clock.advance(days=6)

    await sweep_unused_media(context)

    assert await count_media_rows(context) == 1


async def test_sweep_keeps_a_referenced_upload(organizer_client, client, context, clock, factory):
    media = await upload_media(organizer_client)
    await factory.create_event(cover_media_id=media["id"])
    clock.advance(days=8)

    await sweep_unused_media(context)

    assert (await client.get(media["url"])).status_code == 200
