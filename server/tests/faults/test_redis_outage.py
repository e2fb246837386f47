from itertools import count

import pytest

from dustline.sos.models import PendingSosMail
from tests.faults.waiting import count_rows, wait_for_status

pytestmark = pytest.mark.parametrize("outage", ["reset", "hang"])


@pytest.fixture
async def api(redis_proxy, deployment, monkeypatch):
    monkeypatch.setattr("dustline.core.rate_limits.REDIS_TIMEOUT_S", 0.5)
    monkeypatch.setattr("dustline.core.rate_limits.REDIS_RETRY_INTERVAL_S", 0.6)
    monkeypatch.setattr("dustline.core.job_queue.SEND_TIMEOUT_S", 0.5)
    return await deployment.start_api(redis_url=redis_proxy.url)


async def test_sign_in_gets_503_and_works_again_afterwards(api, redis_proxy, outage):
    addresses = (f"crew{number}@example.com" for number in count())

    def request_code():
        return api.client.post("/auth/request", json={"email": next(addresses)})

    await wait_for_status(request_code, 204)

    with redis_proxy.interrupt(outage):
        response = await request_code()

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    await wait_for_status(request_code, 204)


async def test_tracking_loses_no_fix(api, redis_proxy, crew, outage):
    await crew.post_fixes(api.client, [0])

    with redis_proxy.interrupt(outage):
        for index in range(1, 10):
            await crew.post_fixes(api.client, [index])

    assert await crew.list_stored_indexes() == list(range(10))


async def test_sos_is_accepted_and_its_mail_stays_pending(
    api, redis_proxy, context, crew, organizer, outage
):
    with redis_proxy.interrupt(outage):
        response = await crew.report_sos(api.client)

    assert response.status_code == 200
    assert await count_rows(context, PendingSosMail) == 1
