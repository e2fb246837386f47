import pytest


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
async def participant(factory):
    return await factory.create_user()


@pytest.fixture
async def competitor(factory, event, participant):
    return await factory.create_competitor(event, user_id=participant.id)


@pytest.fixture
async def participant_client(create_client, participant, competitor):
    return await create_client(participant)


@pytest.fixture
def upload(participant_client, event):
    """Returns a function that posts fixes and gives the acknowledgement."""

    async def upload_fixes(*fixes, **fields):
        response = await participant_client.post(
            f"/events/{event.id}/fixes", json={"fixes": fixes, **fields}
        )
        assert response.status_code == 200, response.text
        return response.json()

    return upload_fixes


@pytest.fixture
def get_trail(client, competitor):
    async def get(**params):
        return (await client.get(f"/competitors/{competitor.id}/trail", params=params)).json()

    return get
