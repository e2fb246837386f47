"""Each test writes through one API process and observes through the other."""

import asyncio

import pytest

from tests.scoring import select_fields


@pytest.fixture
async def apis(redis_url, deployment):
    starts = (deployment.start_api_process(redis_url=redis_url) for _ in range(2))
    return await asyncio.gather(*starts)


async def test_fix_reaches_the_spectators_of_both_processes(apis, deployment, event, crew):
    spectators = [await deployment.connect_socket(api) for api in apis]
    for spectator in spectators:
        await spectator.call("join", str(event.id))
    phone = await deployment.connect_socket(apis[0], crew.access_token)

    await phone.call("fix", crew.build_batch([0]))

    for spectator in spectators:
        [position] = await spectator.receive("position")
        assert position["competitorId"] == str(crew.competitor.id)


async def test_result_event_announces_results_that_replace_the_cached_ones(apis, deployment, rally):
    writer, reader = apis
    writer.client.headers = rally.api.headers
    rally.api = writer.client
    results_path = f"{rally.get_stage_path()}/results"
    await rally.enter_times({1: 60})
    await reader.client.get(results_path)
    spectator = await deployment.connect_socket(reader)
    await spectator.call("join", str(rally.event.id))

    await rally.enter_times({2: 50})
    await spectator.receive("result")

    rows = (await reader.client.get(results_path)).json()["rows"]
    assert select_fields(rows[:2], "rank", "raceNumber") == [(1, 2), (2, 1)]


async def test_rate_limit_counts_the_requests_to_both_processes(apis):
    responses = [
        await api.client.post("/auth/request", json={"email": "ines@example.com"})
        for api in apis * 3
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
