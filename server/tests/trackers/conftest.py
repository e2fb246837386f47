import pytest

from tests.fakes import START_TIME

NOW_S = int(START_TIME.timestamp())


@pytest.fixture
async def competitor(factory):
    """Added by an organizer, without an account."""
    return await factory.create_competitor(await factory.create_event())


@pytest.fixture
async def key(organizer_client, competitor):
    return (await organizer_client.post(f"/competitors/{competitor.id}/tracker-key")).json()["key"]


@pytest.fixture
def send_query(client, key):
    async def send(**fields):
        fields = {"id": key, "lat": 31.1, "lon": -4.0, "timestamp": NOW_S} | fields
        params = {name: value for name, value in fields.items() if value is not None}
        return await client.get("/trackers/osmand", params=params)

    return send


@pytest.fixture
def send_json(client, key):
    async def send(location=None, **coords):
        coords = {"latitude": 31.1, "longitude": -4.0, "accuracy": 5} | coords
        location = {"timestamp": START_TIME.isoformat(), "coords": coords} | (location or {})
        return await client.post("/trackers/osmand", json={"device_id": key, "location": location})

    return send


@pytest.fixture
def send_owntracks(client, key):
    async def send(**fields):
        document = {"_type": "location", "lat": 31.1, "lon": -4.0, "tst": NOW_S} | fields
        return await client.post("/trackers/owntracks", json=document, auth=("42", key))

    return send


@pytest.fixture
def get_trail(client, competitor):
    async def request_trail():
        return (await client.get(f"/competitors/{competitor.id}/trail")).json()

    return request_trail
