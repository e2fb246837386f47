import pytest


@pytest.fixture
async def tokens(factory):
    return await factory.sign_in(await factory.create_user())


def get_me(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def test_access_token_expires_after_30_minutes(client, clock, tokens):
    clock.advance(minutes=30)

    response = await get_me(client, tokens.access_token)

    assert (response.status_code, response.json()["code"]) == (401, "token_expired")


async def test_refresh_gives_a_working_access_token(client, clock, tokens):
    clock.advance(days=30)

    refreshed = (await refresh(client, tokens.refresh_token)).json()

    assert (await get_me(client, refreshed["accessToken"])).status_code == 200


async def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    await refresh(client, tokens.refresh_token)

    repeated = (await refresh(client, tokens.refresh_token)).json()

    assert (await refresh(client, repeated["refreshToken"])).status_code == 200


async def test_refresh_token_ends_when_its_successor_is_used(client, tokens):
    successor = (await refresh(client, tokens.refresh_token)).json()["refreshToken"]
    await refresh(client, successor)

    response = await refresh(client, tokens.refresh_token)

    assert response.status_code == 401


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert (await get_me(client, tokens.refresh_token)).status_code == 401


async def test_sign_out_revokes_both_tokens(client, tokens):
    await client.post("/auth/sign-out", json={"refreshToken": tokens.refresh_token})

    assert (await refresh(client, tokens.refresh_token)).status_code == 401
    assert (await get_me(client, tokens.access_token)).status_code == 401


async def test_display_name_change_is_stored(factory, create_client):
    client = await create_client(await factory.create_user())

    await client.patch("/me", json={"displayName": " Noor Rahimi "})

    assert (await client.get("/me")).json()["displayName"] == "Noor Rahimi"
