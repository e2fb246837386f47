import asyncio
from unittest.mock import AsyncMock

import pytest

from dustline.results.cache import VersionedCache


async def test_concurrent_misses_compute_once():
    cache, calls = VersionedCache(1), []

    async def compute():
        calls.append(await asyncio.sleep(0))
        return "table"

    values = await asyncio.gather(*(cache.get_value("key", 1, compute) for _ in range(50)))

    assert (set(values), len(calls)) == ({"table"}, 1)


async def test_failed_computation_is_not_cached():
    cache, compute = VersionedCache(1), AsyncMock(side_effect=[ConnectionError, "table"])
    with pytest.raises(ConnectionError):
        await cache.get_value("key", 1, compute)

    assert await cache.get_value("key", 1, compute) == "table"


async def test_correction_replaces_the_cached_table(rally):
    await rally.enter_times({1: 60, 2: 61})
    await rally.get_stage_rows()

    await rally.enter_times({2: 59})

    assert (await rally.get_stage_rows())[0]["raceNumber"] == 2


async def test_table_unaffected_by_a_change_answers_not_modified(rally, client):
    path = f"{rally.get_stage_path()}/results"
    await rally.enter_times({1: 60})
    etag = (await client.get(path)).headers["etag"]
    await rally.enter_times({1: 60}, stage_number=2)

    assert (await client.get(path, headers={"If-None-Match": etag})).status_code == 304


async def test_client_without_gzip_gets_plain_json(rally, client):
    response = await client.get(
        f"{rally.get_stage_path()}/results", headers={"Accept-Encoding": "identity"}
    )

    assert ("content-encoding" in response.headers, response.json()["rows"]) == (False, [])
