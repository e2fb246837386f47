from decimal import Decimal

from dustline.events.models import EventStatus
from tests.entries import Applicant, create_open_event
from tests.personal_data import CREW_EMAIL, PRIVATE_VALUES

PRIVATE_TOPICS = {"me", "press", "registrations", "sos"}


async def test_spectator_receives_nothing_private(
    factory, create_client, organizer_client, connect_socket, clock
):
    user = await factory.create_user(email=CREW_EMAIL)
    event_rows = await create_open_event(factory, status=EventStatus.LIVE, entry_fee=Decimal(0))
    applicant = Applicant(user, await create_client(user), *event_rows)
    event_path = f"/events/{applicant.event.id}"
    spectator = await connect_socket()
    await spectator.call("join", str(applicant.event.id))
    fix = {"lat": 1, "lng": 2, "accuracyM": 5, "recordedAt": clock().isoformat()}

    await organizer_client.post(f"{await applicant.create_entry()}/approve", json={})
    sos = await applicant.api.put(f"{event_path}/sos/first-alert", json={"kind": "medical"})
    await applicant.api.post(f"{event_path}/fixes", json={"fixes": [fix], "batteryPercent": 9})
    # Messages keep their order, so every other one has arrived before the position.
    messages = [*await spectator.receive("position")]
    for queue in spectator.received.values():
        messages += [queue.get_nowait() for _ in range(queue.qsize())]

    topics = {message.get("topic") for message in messages}
    assert sos.is_success
    assert "competitors" in topics
    assert topics & PRIVATE_TOPICS == set()
    assert [value for value in (*PRIVATE_VALUES, "battery") if value in str(messages)] == []


async def test_spectator_gets_no_time_after_the_event_returns_to_draft(
    rally, organizer_client, connect_socket
):
    spectator = await connect_socket()
    await spectator.call("join", str(rally.event.id))
    await organizer_client.patch(f"/events/{rally.event.id}", json={"status": "draft"})

    await rally.put_time(1, timeMs=1000)

    assert (await spectator.receive("result")).keys() == {"eventId", "stageId"}
