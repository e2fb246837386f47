"""Rate limits count by the address that the reverse proxy reports."""

import httpx
import pytest


@pytest.fixture
def request_codes(server_url, monkeypatch):
    """Returns a function that sends a request per X-Forwarded-For value and gives the statuses."""
    monkeypatch.setattr("dustline.auth.router.CLIENT_REQUEST_LIMIT", "1/hour")

    async def request(*forwarded_values):
        async with httpx.AsyncClient(base_url=server_url, timeout=60, trust_env=False) as client:
            responses = [
                await client.post(
                    "/auth/request",
                    json={"email": "ines@example.com"},
                    headers={"X-Forwarded-For": value},
                )
                for value in forwarded_values
            ]
        return [response.status_code for response in responses]

    return request


async def test_each_client_behind_the_proxy_has_its_own_limit(request_codes):
    assert await request_codes("192.0.2.1", "192.0.2.2", "192.0.2.1") == [204, 204, 429]


async def test_address_that_the_client_prepends_is_ignored(request_codes):
    assert await request_codes("192.0.2.7, 192.0.2.1", "192.0.2.8, 192.0.2.1") == [204, 429]
