import hashlib
import io
import json
from datetime import datetime, timedelta
from zipfile import ZipFile

import pytest
from sqlalchemy import func, select

from dustline.basemap.importer import import_basemap
from dustline.basemap.reader import TileReader
from dustline.core.errors import UnavailableError
from dustline.packs import archive, tasks
from dustline.packs.service import get_pack_directory
from tests.basemap.files import build_tile, write_mbtiles
from tests.routes.builders import create_route

TILE = build_tile()
ROUTE_TILES = [(3, 4, 4), (4, 8, 8)]
DISTANT_TILE = (4, 1, 1)


@pytest.fixture
async def route(context, factory):
    return await create_route(context, await factory.create_stage(await factory.create_event()))


@pytest.fixture
async def basemap(context, tmp_path):
    tiles = dict.fromkeys([*ROUTE_TILES, DISTANT_TILE], TILE)
    path = write_mbtiles(tmp_path / "desert.mbtiles", tiles, attribution="Survey Office")
    async with context.open_transaction() as session:
        await import_basemap(session, path)


@pytest.fixture
def build_pack(client, context, job_queue, route):
    async def build():
        pack_id = (await client.post(f"/routes/{route.id}/pack")).json()["id"]
        await job_queue.run_pending_jobs(context)
        return (await client.get(f"/packs/{pack_id}")).json()

    return build


@pytest.fixture
def rename_waypoint(organizer_client, route):
    body = {"waypoints": [{"number": 1, "name": "New name"}]}
    return lambda: organizer_client.patch(f"/routes/{route.id}", json=body)


async def download_archive(client, pack):
    return ZipFile(io.BytesIO((await client.get(pack["url"])).content))


def list_archives(context):
    return [path.stem for path in get_pack_directory(context.settings).glob("*.zip")]


async def test_a_pack_holds_the_route_and_the_tiles_along_it(basemap, build_pack, client, route):
    pack = await build_pack()

    zip_file = await download_archive(client, pack)

    assert zip_file.namelist() == ["route.json", "tiles/3/4/4", "tiles/4/8/8"]
    assert (
        json.loads(zip_file.read("route.json")) == (await client.get(f"/routes/{route.id}")).json()
    )
    assert (pack["maxZoom"], pack["attribution"]) == (4, "Survey Office")


async def test_the_size_and_checksum_describe_the_download(basemap, build_pack, client):
    pack = await build_pack()

    response = await client.get(pack["url"])

    assert pack["sizeBytes"] == int(response.headers["Content-Length"])
    assert pack["sha256"] == hashlib.sha256(response.content).hexdigest()


async def test_a_download_can_resume_from_a_byte_range(build_pack, client):
    pack = await build_pack()

    response = await client.get(pack["url"], headers={"Range": "bytes=100-"})

    assert len(response.content) == pack["sizeBytes"] - 100


async def test_without_a_basemap_the_pack_holds_the_route_alone(build_pack, client):
    pack = await build_pack()

    assert (await download_archive(client, pack)).namelist() == ["route.json"]
    assert (pack["tileCount"], pack["maxZoom"]) == (0, None)


async def test_the_size_cap_drops_the_deepest_zoom_level(basemap, build_pack, monkeypatch):
    monkeypatch.setattr(archive, "MAX_TILE_BYTES", len(TILE) + 1)

    assert (await build_pack())["maxZoom"] == 3


async def test_repeated_requests_share_one_build(client, route, job_queue):
    responses = [await client.post(f"/routes/{route.id}/pack") for _ in range(2)]

    assert [response.status_code for response in responses] == [202, 202]
    assert len(job_queue.pending) == 1


async def test_a_ready_pack_is_answered_at_once(build_pack, client, route):
    await build_pack()

    assert (await client.post(f"/routes/{route.id}/pack")).status_code == 200


async def test_an_edited_route_gets_a_new_pack(build_pack, rename_waypoint):
    await build_pack()
    await rename_waypoint()

    assert (await build_pack())["routeRevision"] == 2


async def test_an_unfinished_pack_cannot_be_downloaded(client, route):
    pack = (await client.post(f"/routes/{route.id}/pack")).json()

    assert (await client.get(pack["url"])).json()["code"] == "pack_not_ready"


async def test_a_failed_build_runs_again_on_the_next_request(basemap, build_pack, monkeypatch):
    async def fail(*_arguments):
        raise UnavailableError("basemap_unavailable", "the tile server is down")

    with monkeypatch.context() as patch:
        patch.setattr(TileReader, "read_tile", fail)
        failed_pack = await build_pack()

    assert (failed_pack["state"], (await build_pack())["state"]) == ("failed", "ready")


async def test_a_lost_job_is_resumed(client, context, job_queue, route):
    pack_id = (await client.post(f"/routes/{route.id}/pack")).json()["id"]
    job_queue.pending.clear()

    await tasks.resume_pack_builds(context)
    await job_queue.run_pending_jobs(context)

    assert (await client.get(f"/packs/{pack_id}")).json()["state"] == "ready"


async def test_a_build_waits_while_another_holds_the_lock(build_pack, context):
    async with context.open_transaction() as session:
        await session.execute(select(func.pg_advisory_xact_lock(tasks.BUILD_LOCK_KEY)))

        assert (await build_pack())["state"] == "building"


async def test_a_finished_build_starts_the_next(build_pack, client, context, factory, job_queue):
    other = await create_route(context, await factory.create_stage(await factory.create_event()))
    waiting_pack_id = (await client.post(f"/routes/{other.id}/pack")).json()["id"]
    job_queue.pending.clear()

    await build_pack()

    assert (await client.get(f"/packs/{waiting_pack_id}")).json()["state"] == "ready"


async def test_a_build_that_keeps_crashing_fails(client, context, route, monkeypatch):
    pack_id = (await client.post(f"/routes/{route.id}/pack")).json()["id"]
    monkeypatch.setattr(tasks, "serialize_route", lambda _route: 1 / 0)
    for _ in range(tasks.MAX_ATTEMPT_COUNT):
        with pytest.raises(ZeroDivisionError):
            await tasks.build_pack(context, pack_id)

    await tasks.build_pack(context, pack_id)

    assert (await client.get(f"/packs/{pack_id}")).json()["state"] == "failed"


async def test_a_lost_archive_is_built_again(build_pack, client, context):
    pack = await build_pack()
    (get_pack_directory(context.settings) / f"{pack['id']}.zip").unlink()

    await build_pack()

    assert (await client.get(pack["url"])).status_code == 200


async def test_a_superseded_archive_is_deleted(build_pack, rename_waypoint, context, clock):
    await build_pack()
    await rename_waypoint()
    clock.advance(minutes=1)
    current_pack = await build_pack()
    clock.advance(hours=7)

    await tasks.delete_superseded_packs(context)

    assert list_archives(context) == [current_pack["id"]]


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "/routes/{routeId}/pack"), ("GET", "/packs/{id}"), ("GET", "{url}")],
)
async def test_an_unreleased_pack_is_for_organizers(
    build_pack, client, organizer_client, clock, method, path
):
    pack = await build_pack()
    body = {"releaseAt": (clock() + timedelta(hours=1)).isoformat()}
    await organizer_client.patch(f"/routes/{pack['routeId']}", json=body)

    assert (await client.request(method, path.format(**pack))).json()[
        "code"
    ] == "route_not_released"
    assert (await organizer_client.request(method, path.format(**pack))).status_code == 200


async def test_a_pack_is_restricted_until_its_route_is_released(
    build_pack, organizer_client, clock
):
    pack = await build_pack()
    release_at = clock() + timedelta(minutes=5)
    body = {"releaseAt": release_at.isoformat()}
    await organizer_client.patch(f"/routes/{pack['routeId']}", json=body)

    restricted_pack = (await organizer_client.get(f"/packs/{pack['id']}")).json()
    clock.advance(minutes=5)
    released_pack = (await organizer_client.get(f"/packs/{pack['id']}")).json()

    assert datetime.fromisoformat(restricted_pack["restrictedUntil"]) == release_at
    assert released_pack["restrictedUntil"] is None
