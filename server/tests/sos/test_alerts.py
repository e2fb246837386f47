import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from dustline.events.models import EventStatus
from dustline.sos.service import MAX_HOURLY_ALERT_COUNT, report_tracker_sos
from dustline.tracking.schemas import FixInput
from dustline.tracking.storage import insert_fixes
from tests.fakes import START_TIME
from tests.tracking.fixes import build_fix, format_time


async def store_fix(context, competitor, offset_s=0, **fields):
    async with context.open_transaction() as session:
        fix = FixInput.model_validate(build_fix(offset_s, **fields))
        await insert_fixes(session, competitor=competitor, fixes=[fix])


async def send_tracker_alarm(context, competitor, offset_s=0):
    async with context.open_transaction() as session:
        raised_at = START_TIME + timedelta(seconds=offset_s)
        return await report_tracker_sos(
            context, session, competitor=competitor, raised_at=raised_at, position=None
        )


async def test_organizer_sees_an_inaccurate_position_and_medical_details(report_sos, list_alerts):
    await report_sos()

    [alert] = await list_alerts()

    assert alert["position"]["accuracyM"] == 800
    assert alert["medical"] == {
        "bloodType": "AB-",
        "emergencyName": "Anna Weiss",
        "emergencyPhone": "+4915112345678",
    }


async def test_concurrent_retries_raise_one_alert(report_sos, list_alerts):
    responses = await asyncio.gather(*(report_sos() for _ in range(5)))

    assert [response.json() for response in responses] == [{"status": "open"}] * 5
    assert len(await list_alerts()) == 1


async def test_invalid_position_falls_back_to_the_last_fix(
    context, competitor, report_sos, list_alerts
):
    await store_fix(context, competitor, -60, lat=35.5)

    await report_sos(position={"lat": 999})

    assert (await list_alerts())[0]["position"]["lat"] == 35.5


async def test_later_report_moves_the_alert(clock, report_sos, list_alerts):
    await report_sos()
    clock.advance(seconds=10)

    await report_sos(position={"lat": 36.3, "lng": -116.8, "recordedAt": format_time(10)})

    assert (await list_alerts())[0]["position"]["lat"] == 36.3


async def test_nearest_vehicles_are_the_three_closest_with_a_recent_fix(
    context, factory, event, competitor, report_sos, list_alerts
):
    await store_fix(context, competitor)
    vehicles = [(1, 36.24, 0), (2, 36.21, 0), (3, 36.23, 0), (4, 36.22, 0), (5, 36.2, -3600)]
    for race_number, lat, offset_s in vehicles:
        other = await factory.create_competitor(event, race_number=race_number)
        await store_fix(context, other, offset_s, lat=lat)

    await report_sos()

    nearest = (await list_alerts())[0]["nearestVehicles"]
    assert [(each["raceNumber"], each["distanceM"]) for each in nearest] == [
        (2, 1112),
        (4, 2224),
        (3, 3336),
    ]


async def test_sos_is_accepted_after_the_event_has_finished(factory, event, report_sos):
    event.status = EventStatus.FINISHED
    await factory.save(event)

    assert (await report_sos()).json() == {"status": "open"}


@pytest.mark.parametrize(
    ("action", "status"), [("acknowledge", "acknowledged"), ("close", "closed")]
)
async def test_crew_reads_the_action_of_race_control(
    organizer_client, report_sos, list_alerts, action, status
):
    await report_sos()
    [alert] = await list_alerts()

    await organizer_client.post(f"/sos/{alert['id']}/{action}")

    assert (await report_sos()).json() == {"status": status}


async def test_cancelled_alert_moves_to_the_history(
    organizer_client, event, report_sos, list_alerts
):
    await report_sos()

    await report_sos(isCancelled=True)

    history = (await organizer_client.get(f"/events/{event.id}/sos")).json()
    assert await list_alerts() == []
    assert [alert["status"] for alert in history] == ["cancelled"]


async def test_delayed_report_does_not_reopen_a_cancelled_alert(report_sos):
    await report_sos(isCancelled=True)

    assert (await report_sos()).json() == {"status": "cancelled"}


async def test_new_alerts_are_rate_limited_but_updates_are_not(report_sos):
    for index in range(MAX_HOURLY_ALERT_COUNT):
        await report_sos(f"sos-number-{index}")

    assert (await report_sos("one-too-many")).status_code == 429
    assert (await report_sos("sos-number-0")).status_code == 200


async def test_only_a_competitor_can_raise_an_sos(organizer_client, event):
    response = await organizer_client.put(
        f"/events/{event.id}/sos/first-sos", json={"kind": "medical"}
    )

    assert response.json()["code"] == "not_competitor"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/sos"),
        ("GET", "/events/{id}/sos"),
        ("GET", "/sos/{id}"),
        ("POST", "/sos/{id}/acknowledge"),
        ("POST", "/sos/{id}/close"),
    ],
)
async def test_alerts_are_for_organizers_only(create_client, crew, method, path):
    client = await create_client(crew)

    response = await client.request(method, path.format(id=uuid4()))

    assert response.status_code == 403


async def test_new_alert_is_announced_to_organizers_only(
    connect_socket, context, event, organizer, competitor, report_sos
):
    race_control, spectator = await connect_socket(organizer), await connect_socket()
    await spectator.call("join", str(event.id))

    await report_sos()

    assert (await race_control.receive("changed"))["topic"] == "sos"
    await spectator.call("leave", str(event.id))
    assert spectator.received["changed"].empty()


async def test_acknowledgement_is_announced_to_the_crew(
    connect_socket, organizer_client, crew, report_sos, list_alerts
):
    phone = await connect_socket(crew)
    await report_sos()

    await organizer_client.post(f"/sos/{(await list_alerts())[0]['id']}/acknowledge")

    assert (await phone.receive("changed"))["topic"] == "sos"


async def test_repeated_tracker_alarms_share_one_alert(context, competitor, list_alerts):
    for offset_s in (-20, -10):
        await send_tracker_alarm(context, competitor, offset_s)

    assert [alert["kind"] for alert in await list_alerts()] == ["unspecified"]


async def test_new_tracker_alarm_after_a_close_raises_a_new_alert(
    context, organizer_client, competitor, list_alerts
):
    first_alert = await send_tracker_alarm(context, competitor, -20)
    await organizer_client.post(f"/sos/{first_alert.id}/close")

    await send_tracker_alarm(context, competitor, -10)

    assert len(await list_alerts()) == 1
