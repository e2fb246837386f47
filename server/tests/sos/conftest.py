from datetime import date

import pytest

from dustline.registrations.models import Registration, RegistrationStatus
from tests.tracking.fixes import format_time


@pytest.fixture
async def event(factory):
    return await factory.create_event(time_zone="America/Los_Angeles")


@pytest.fixture
async def crew(factory):
    return await factory.create_user()


@pytest.fixture
async def competitor(factory, event, crew):
    competitor = await factory.create_competitor(
        event, user_id=crew.id, race_number=31, name="Jonas Weiss"
    )
    await factory.save(
        Registration(
            event_id=event.id,
            user_id=crew.id,
            category_id=competitor.category_id,
            competitor_id=competitor.id,
            status=RegistrationStatus.APPROVED,
            name=competitor.name,
            birth_date=date(1990, 5, 2),
            nationality="DE",
            licence_no="DE-1",
            blood_type="AB-",
            emergency_name="Anna Weiss",
            emergency_phone="+4915112345678",
            vehicle_make="KTM",
            vehicle_model="450 Rally",
            plate="M-JW 31",
        )
    )
    return competitor


@pytest.fixture
async def report_sos(create_client, event, crew, competitor):
    """Returns a function that sends the crew's report and gives the response."""
    client = await create_client(crew)
    position = {"lat": 36.2, "lng": -116.8, "accuracyM": 800, "recordedAt": format_time(0)}

    async def report(client_id="first-sos", **fields):
        body = {"kind": "medical", "raisedAt": format_time(0), "position": position} | fields
        return await client.put(f"/events/{event.id}/sos/{client_id}", json=body)

    return report


@pytest.fixture
def list_alerts(organizer_client):
    async def list_active_alerts():
        return (await organizer_client.get("/sos")).json()

    return list_active_alerts
