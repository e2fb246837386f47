import pytest

from dustline.auth.models import Role


@pytest.fixture
def create_request(factory, create_client):
    """Returns a function that gives a new user's client and the path of their press request."""

    async def create(**user_fields):
        api = await create_client(await factory.create_user(**user_fields))
        response = await api.post("/me/press-request", json={"outlet": "Dirt Line"})
        return api, f"/press-requests/{response.raise_for_status().json()['id']}"

    return create


async def get_rights(api):
    user = (await api.get("/me")).json()
    return user["role"], user["pressApproved"]


async def test_request_alone_grants_nothing(create_request):
    api, _ = await create_request()

    assert await get_rights(api) == ("spectator", False)


@pytest.mark.parametrize(
    ("role", "expected_role"),
    [(Role.SPECTATOR, "press"), (Role.PARTICIPANT, "participant"), (Role.ORGANIZER, "organizer")],
)
async def test_approval_adds_press_rights(create_request, organizer_client, role, expected_role):
    api, path = await create_request(role=role)

    await organizer_client.post(f"{path}/approve", json={})

    assert await get_rights(api) == (expected_role, True)


async def test_revocation_removes_press_rights(create_request, organizer_client):
    api, path = await create_request()
    await organizer_client.post(f"{path}/approve", json={})

    await organizer_client.post(f"{path}/revoke", json={})

    assert await get_rights(api) == ("spectator", False)


async def test_applicant_sees_the_reason_of_a_rejection(create_request, organizer_client):
    api, path = await create_request()

    await organizer_client.post(f"{path}/reject", json={"reason": "No press card"})

    request = (await api.get("/me/press-request")).json()["request"]
    assert (request["status"], request["reason"]) == ("rejected", "No press card")


async def test_rejected_applicant_may_ask_again(create_request, organizer_client):
    api, path = await create_request()
    await organizer_client.post(f"{path}/reject", json={})

    await api.post("/me/press-request", json={"outlet": "Sports Wire"})

    [request] = (await organizer_client.get("/press-requests")).json()
    assert (request["status"], request["outlet"]) == ("pending", "Sports Wire")


async def test_approved_request_cannot_be_rejected(create_request, organizer_client):
    _, path = await create_request()
    await organizer_client.post(f"{path}/approve", json={})

    response = await organizer_client.post(f"{path}/reject", json={})

    assert response.json()["code"] == "press_request_decided"
