import pytest

from tests.faults.waiting import wait_for_status, wait_until

OUTAGES = ["reset", "hang"]


@pytest.fixture
async def api(database_proxy, deployment, monkeypatch):
    # The shortest connection timeout that libpq accepts.
    monkeypatch.setattr("dustline.core.connections.CONNECT_TIMEOUT_S", 2)
    return await deployment.start_api(database_url=database_proxy.url, database_timeout_s=1)


@pytest.mark.parametrize("outage", OUTAGES)
async def test_upload_gets_503_and_its_retry_loses_no_fix(api, database_proxy, crew, outage):
    await wait_for_status(lambda: crew.post_fixes(api.client, range(10)), 200)

    with database_proxy.interrupt(outage):
        response = await crew.post_fixes(api.client, range(10, 20))
    await wait_for_status(lambda: crew.post_fixes(api.client, range(10, 20)), 200)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert await crew.list_stored_indexes() == list(range(20))


@pytest.mark.parametrize("outage", OUTAGES)
async def test_socket_event_is_acknowledged_with_an_error(
    api, database_proxy, deployment, event, outage
):
    socket = await deployment.connect_socket(api)

    with database_proxy.interrupt(outage):
        acknowledgement = await socket.call("join", str(event.id))

    assert (acknowledgement["ok"], acknowledgement["code"]) == (False, "service_unavailable")


async def test_process_is_healthy_but_not_ready(api, database_proxy):
    with database_proxy.interrupt("reset"):
        health, readiness = await api.client.get("/health"), await api.client.get("/ready")

    assert (health.status_code, readiness.status_code) == (204, 503)


async def test_spectator_gets_positions_again_afterwards(
    api, database_proxy, deployment, client, event, crew
):
    spectator = await deployment.connect_socket(api)

    async def join_event():
        return (await spectator.call("join", str(event.id)))["ok"]

    await wait_until(join_event)

    database_proxy.reset_connections()
    await spectator.receive("resync")
    await crew.post_fixes(client, [0])

    [position] = await spectator.receive("position")
    assert position["competitorId"] == str(crew.competitor.id)
