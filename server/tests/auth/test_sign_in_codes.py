import asyncio
import re

import pytest

EMAIL = "noor@example.com"


@pytest.fixture
def request_code(client, mailer):
    async def request(email=EMAIL):
        await client.post("/auth/request", json={"email": email})
        return re.search(r"\d{6}", mailer.sent[-1].text).group()

    return request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def test_first_sign_in_creates_a_spectator(client, request_code):
    response = await verify_code(client, await request_code())

    user = response.json()["user"]
    assert (user["email"], user["role"]) == (EMAIL, "spectator")


async def test_address_is_compared_without_case_or_spaces(client, factory, request_code):
    user = await factory.create_user(email=EMAIL)
    code = await request_code(" Noor@Example.COM ")

    response = await verify_code(client, code, email="NOOR@example.com")

    assert response.json()["user"]["id"] == str(user.id)


async def test_request_gives_no_hint_whether_an_account_exists(client, factory):
    await factory.create_user(email=EMAIL)

    known = await client.post("/auth/request", json={"email": EMAIL})
    unknown = await client.post("/auth/request", json={"email": "unknown@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_expires_after_ten_minutes(client, clock, request_code):
    code = await request_code()
    clock.advance(minutes=10)

    response = await verify_code(client, code)

    assert response.json()["code"] == "code_expired"


async def test_fifth_attempt_can_succeed(client, request_code):
    code = await request_code()
    for _ in range(4):
        await verify_code(client, get_wrong_code(code))

    response = await verify_code(client, code)

    assert response.status_code == 200


async def test_sixth_attempt_is_refused_even_with_the_right_code(client, request_code):
    code = await request_code()
    for _ in range(5):
        await verify_code(client, get_wrong_code(code))

    response = await verify_code(client, code)

    assert response.json()["code"] == "code_attempts_exceeded"


async def test_parallel_requests_share_five_attempts(client, request_code):
    wrong_code = get_wrong_code(await request_code())

    responses = await asyncio.gather(*(verify_code(client, wrong_code) for _ in range(20)))

    assert [response.json()["code"] for response in responses].count("code_invalid") == 5


async def test_code_signs_in_once_under_parallel_requests(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_sixth_request_for_one_address_is_rate_limited(client, request_code):
    for _ in range(5):
        await request_code()

    response = await client.post("/auth/request", json={"email": EMAIL})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_codes_that_were_used_do_not_count_towards_the_limit(client, request_code):
    for _ in range(5):
        await verify_code(client, await request_code())

    response = await client.post("/auth/request", json={"email": EMAIL})

    assert response.status_code == 204


async def test_300_addresses_behind_one_ip_address_all_get_a_code(client, mailer):
    await asyncio.gather(
        *(
            client.post("/auth/request", json={"email": f"crew{index}@example.com"})
            for index in range(300)
        )
    )

    assert len(mailer.sent) == 300


async def test_malformed_address_is_reported_by_field(client):
    response = await client.post("/auth/request", json={"email": "noor"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["email"])
