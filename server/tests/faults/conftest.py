import asyncio
import json
import os
import secrets
from contextlib import AsyncExitStack
from functools import partial

import psycopg
import pytest
from redis.asyncio import Redis
from sqlalchemy import make_url

from dev.mail_sink import start_mail_sink
from dustline.core.clock import get_system_time
from tests.faults.crews import create_crew
from tests.faults.deployment import Deployment
from tests.faults.proxy import run_proxy
from tests.faults.waiting import wait_until


def replace_address(url, port):
    proxied_url = make_url(url).difference_update_query(["host", "port"])
    return proxied_url.set(host="127.0.0.1", port=port).render_as_string(hide_password=False)


@pytest.fixture
def clock():
    """Other processes check the tokens and fixes of these tests against the system time."""
    return get_system_time


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
async def crew(factory, event):
    return await create_crew(factory, event)


@pytest.fixture
async def smtp_proxy(tmp_path):
    port = await start_mail_sink(tmp_path / "mail")
    async with run_proxy(partial(asyncio.open_connection, "127.0.0.1", port)) as proxy:
        yield proxy


@pytest.fixture
def list_mails(tmp_path):
    async def read_mails():
        return [json.loads(path.read_text()) for path in sorted(tmp_path.glob("mail/*.json"))]

    return read_mails


@pytest.fixture
def wait_for_log(capfd):
    """Returns a function that gives the processes' whole log once it contains `fragment`."""
    chunks = []

    async def wait(fragment):
        async def read_log():
            chunks.append(capfd.readouterr().err)
            log = "".join(chunks)
            return fragment in log and log

        return await wait_until(read_log)

    return wait


@pytest.fixture
async def database_proxy(settings):
    with psycopg.connect(settings.libpq_url) as connection:
        host, port = connection.info.host, connection.info.port
    open_upstream = (
        partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
        if host.startswith("/")
        else partial(asyncio.open_connection, host, port)
    )
    async with run_proxy(open_upstream) as proxy:
        proxy.url = replace_address(settings.database_url, proxy.port)
        yield proxy


@pytest.fixture
def redis_url():
    return os.environ.get("REDIS_URL") or pytest.skip("REDIS_URL is not set")


@pytest.fixture
async def redis_proxy(redis_url):
    url = make_url(redis_url)
    async with run_proxy(partial(asyncio.open_connection, url.host, url.port or 6379)) as proxy:
        proxy.url = replace_address(redis_url, proxy.port)
        yield proxy


@pytest.fixture
async def redis_key_prefix():
    """Keeps the test's counters and queue apart from whatever else uses that Redis."""
    prefix = f"dustline_test_{secrets.token_hex(6)}"
    yield prefix
    if redis_url := os.environ.get("REDIS_URL"):
        async with Redis.from_url(redis_url) as redis:
            async for key in redis.scan_iter(f"{prefix}:*"):
                await redis.delete(key)


@pytest.fixture
async def deployment(context, settings, smtp_proxy, redis_key_prefix):
    values = {
        "database_url": settings.database_url,
        # No statement may time out only because the machine is loaded.
        "database_timeout_s": 120,
        "secret_key": settings.secret_key.get_secret_value(),
        "smtp_url": f"smtp://127.0.0.1:{smtp_proxy.port}",
        "media_directory": settings.media_directory,
        "log_level": "INFO",
        "redis_url": None,
        "redis_key_prefix": redis_key_prefix,
        "tile_source_url": None,
    }
    async with AsyncExitStack() as stack:
        yield Deployment(stack, values)
