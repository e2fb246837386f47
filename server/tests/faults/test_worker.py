import asyncio
import io
from contextlib import suppress
from datetime import timedelta
from zipfile import ZipFile

import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer
from sqlalchemy import text, update

from dev.processes import kill_process_tree
from dustline.auth.models import User
from dustline.core.tasks import delete_consumed_messages
from dustline.tracking.models import Fix, FixArrival
from tests.basemap.files import build_tile
from tests.faults.waiting import (
    count_rows,
    wait_for_blocked_statement,
    wait_for_row_count,
    wait_until,
)
from tests.routes.builders import create_route

# Below the reader's timeout. A pack takes some twenty rounds, so it outlasts every test.
SLOW_TILE_DELAY_S = 12


class SlowTileServer:
    def __init__(self):
        self.url = None
        self.request_count = 0
        self.is_fast = asyncio.Event()

    async def serve_tile(self, _request):
        self.request_count += 1
        with suppress(TimeoutError):
            await asyncio.wait_for(self.is_fast.wait(), SLOW_TILE_DELAY_S)
        return web.Response(body=build_tile(), content_type="image/png")

    async def get_request_count(self):
        return self.request_count


@pytest.fixture
async def tiles():
    tiles = SlowTileServer()
    application = web.Application()
    application.router.add_get("/{z}/{x}/{y}", tiles.serve_tile)
    async with TestServer(application) as server:
        tiles.url = f"http://127.0.0.1:{server.port}/{{z}}/{{x}}/{{y}}"
        yield tiles
        tiles.is_fast.set()


@pytest.fixture
def request_pack(context, factory, event, client):
    """Returns a function that requests the pack of a new stage, and gives the pack's path."""

    async def request():
        route = await create_route(context, await factory.create_stage(event))
        return f"/packs/{(await client.post(f'/routes/{route.id}/pack')).json()['id']}"

    return request


async def test_pack_build_completes_after_sigkill(deployment, tiles, request_pack, client):
    pack_path = await request_pack()
    worker = deployment.start_worker_process(tile_source_url=tiles.url)
    await wait_until(tiles.get_request_count)

    async def get_finished_pack():
        pack = (await client.get(pack_path)).json()
        return pack["state"] != "building" and pack

    kill_process_tree(worker)
    tiles.is_fast.set()
    deployment.start_worker_process(tile_source_url=tiles.url)
    pack = await wait_until(get_finished_pack)

    archive = ZipFile(io.BytesIO((await client.get(pack["url"])).content))
    assert archive.testzip() is None
    assert {int(name.split("/")[1]) for name in archive.namelist()[1:]} == set(range(16))


async def test_purge_completes_after_sigkill(deployment, context, client, crew):
    await crew.post_fixes(client, range(100))
    async with context.open_transaction() as session:
        requested_at = context.get_time() - timedelta(days=2)
        await session.execute(update(User).values(deletion_requested_at=requested_at))

    async with context.open_transaction() as session:
        # The purge reaches this table after it has deleted the fixes.
        await session.execute(text("LOCK TABLE sign_in_codes"))
        worker = deployment.start_worker_process()
        await wait_for_blocked_statement(context, "sign_in_codes.email")
        kill_process_tree(worker)
    deployment.start_worker_process()

    await wait_for_row_count(context, User, 0)
    assert await count_rows(context, Fix) == 0


async def test_slow_pack_builds_delay_neither_sos_mail_nor_splits(
    deployment, context, tiles, request_pack, client, crew, organizer, list_mails
):
    pack_paths = [await request_pack() for _ in range(3)]
    deployment.start_worker_process(tile_source_url=tiles.url)
    await wait_until(tiles.get_request_count)
    await crew.report_sos(client)
    await crew.post_fixes(client, range(10))

    for path in pack_paths:
        await deployment.send_job("build_pack", path.removeprefix("/packs/"))
    await deployment.send_job("send_sos_mails")
    await deployment.send_job("update_splits")
    await wait_until(list_mails)
    await wait_for_row_count(context, FixArrival, 0)

    assert [(await client.get(path)).json()["state"] for path in pack_paths] == ["building"] * 3


async def test_periodic_job_runs_again_after_a_database_outage(
    database_proxy, deployment, context, client, crew, wait_for_log
):
    await crew.post_fixes(client, [0])
    deployment.start_worker_process(database_url=database_proxy.url)
    await wait_for_row_count(context, FixArrival, 0)

    with database_proxy.interrupt("reset"):
        await wait_for_log("job_not_sent")
    await crew.post_fixes(client, [1])

    await wait_for_row_count(context, FixArrival, 0)


async def test_job_runs_after_a_redis_outage(
    redis_proxy, deployment, context, client, crew, organizer, list_mails, wait_for_log
):
    await crew.post_fixes(client, [0])
    deployment.start_worker_process(redis_url=redis_proxy.url)
    await wait_for_row_count(context, FixArrival, 0)

    with redis_proxy.interrupt("reset"):
        await wait_for_log("Connection to broker lost")
        await crew.report_sos(client)
    await deployment.send_job("send_sos_mails", redis_url=redis_proxy.url)

    assert [mail["to"] for mail in await wait_until(list_mails)] == [organizer.email]


async def test_consumed_broker_messages_are_deleted_and_waiting_ones_kept(deployment, context):
    await deployment.send_job("update_splits")
    async with context.open_transaction() as session:
        await session.execute(text("UPDATE kombu_message SET visible = false"))
    await deployment.send_job("update_splits")

    await delete_consumed_messages(context)

    async with context.open_transaction() as session:
        assert list(await session.scalars(text("SELECT visible FROM kombu_message"))) == [True]
