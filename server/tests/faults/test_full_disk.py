"""Every write to /dev/full fails with ENOSPC, as on a full disk."""

import shutil
from pathlib import Path

import pytest

from dustline.media.models import Media
from dustline.packs.service import get_archive_path
from tests.faults.waiting import count_rows
from tests.media_files import PDF_CONTENT, post_media
from tests.routes.builders import create_route

FULL_DEVICE = Path("/dev/full")

pytestmark = pytest.mark.skipif(not FULL_DEVICE.exists(), reason="/dev/full does not exist")


def list_files(directory):
    return [path for path in directory.rglob("*") if not path.is_dir()]


async def test_upload_gets_503_and_leaves_no_row_or_file(context, organizer_client, monkeypatch):
    def copy_to_full_device(source, _destination):
        FULL_DEVICE.write_bytes(source.read())

    monkeypatch.setattr(shutil, "copyfileobj", copy_to_full_device)

    response = await post_media(organizer_client, PDF_CONTENT)

    assert (response.status_code, response.json()["code"]) == (503, "storage_full")
    assert await count_rows(context, Media) == 0
    assert list_files(context.settings.media_directory) == []


async def test_pack_build_fails_and_leaves_no_partial_archive(
    context, factory, event, client, job_queue
):
    route = await create_route(context, await factory.create_stage(event))
    pack_id = (await client.post(f"/routes/{route.id}/pack")).json()["id"]
    archive_path = get_archive_path(context.settings, pack_id)
    archive_path.parent.mkdir(parents=True)
    archive_path.symlink_to(FULL_DEVICE)

    await job_queue.run_pending_jobs(context)

    assert (await client.get(f"/packs/{pack_id}")).json()["state"] == "failed"
    assert list_files(context.settings.media_directory) == []
