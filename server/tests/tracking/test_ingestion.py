import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from dustline.events.models import Event, EventStatus
from dustline.tracking.checks import find_refusal_reason
from dustline.tracking.ingestion import ingest_fixes
from dustline.tracking.models import LatestPosition
from dustline.tracking.schemas import MAX_BATCH_FIX_COUNT, FixBatch, FixInput
from dustline.tracking.storage import consume_fix_arrivals
from tests.fakes import START_TIME
from tests.tracking.fixes import build_fix, format_time


def list_reasons(acknowledgement):
    return [refused["reason"] for refused in acknowledgement["refused"]]


async def finish_event(factory, event):
    event.status = EventStatus.FINISHED
    event.finished_at = START_TIME
    await factory.save(event)


async def test_acknowledgement_names_the_last_accepted_fix(upload):
    acknowledgement = await upload(build_fix(-20), build_fix(-10), build_fix(0, accuracyM=140))

    assert acknowledgement == {
        "lastAcceptedAt": format_time(-10),
        "refused": [{"index": 2, "recordedAt": format_time(0), "reason": "inaccurate"}],
        "isEventLive": True,
    }


@pytest.mark.parametrize(
    ("fix", "reason"),
    [
        (build_fix(accuracyM=100.1), "inaccurate"),
        (build_fix(accuracyM=-1), "inaccurate"),
        (build_fix(accuracyM=None), "inaccurate"),
        (build_fix(121), "in_future"),
        (build_fix(-3 * 86_400), "event_not_live"),
        (build_fix(lat=91), "malformed"),
        (build_fix(lng="NaN"), "malformed"),
        (build_fix(recordedAt="2027-03-10T12:00:00"), "malformed"),
        (build_fix(recordedAt="0001-01-01T00:00:00+23:00"), "malformed"),
        ("text", "malformed"),
        (None, "malformed"),
    ],
)
async def test_bad_fix_is_refused_and_its_batch_is_stored(upload, get_trail, fix, reason):
    acknowledgement = await upload(fix, build_fix(-10))

    assert list_reasons(acknowledgement) == [reason]
    assert [fix["recordedAt"] for fix in await get_trail()] == [format_time(-10)]


@pytest.mark.parametrize(
    "fields", [{"lat": 0, "lng": 0}, {"lng": 180}, {"lng": -180}, {"accuracyM": 100}]
)
async def test_boundary_values_are_stored(upload, get_trail, fields):
    await upload(build_fix(**fields))

    [fix] = await get_trail()
    assert fix.items() >= build_fix(**fields).items()


async def test_negative_speed_and_heading_are_stored_as_unknown(upload, get_trail):
    await upload(build_fix(speedKmh=-1, heading=-1))

    [fix] = await get_trail()
    assert (fix["speedKmh"], fix["heading"]) == (None, None)


async def test_fractional_timestamp_is_stored_in_whole_milliseconds(upload):
    acknowledgement = await upload(build_fix(recordedAt=START_TIME.timestamp() * 1000 + 479.906))

    assert acknowledgement["lastAcceptedAt"] == "2027-03-10T12:00:00.479000Z"


async def test_resent_fix_is_acknowledged_and_stored_once(upload, get_trail):
    acknowledgements = [await upload(build_fix(), build_fix()) for _ in range(2)]

    assert [each["lastAcceptedAt"] for each in acknowledgements] == [format_time(0)] * 2
    assert len(await get_trail()) == 1


async def test_concurrent_overlapping_batches_store_each_fix_once(upload, get_trail):
    fixes = [build_fix(-index) for index in range(200)]

    await asyncio.gather(*(upload(*batch) for batch in [fixes, fixes[::-1]] * 4))

    assert len(await get_trail()) == 200


@pytest.mark.parametrize("offsets_s", [(0, -60), (365 * 86_400, 0)])
async def test_older_or_future_fix_is_not_the_live_position(upload, client, event, offsets_s):
    for offset_s in offsets_s:
        await upload(build_fix(offset_s))

    positions = (await client.get(f"/events/{event.id}/positions")).json()

    assert [position["recordedAt"] for position in positions] == [format_time(0)]


async def test_upcoming_event_refuses_fixes(factory, event, upload):
    event.status = EventStatus.UPCOMING
    await factory.save(event)

    acknowledgement = await upload(build_fix())

    assert list_reasons(acknowledgement) == ["event_not_live"]
    assert acknowledgement["isEventLive"] is False


async def test_finished_event_accepts_only_fixes_from_before_its_end(factory, event, upload):
    await finish_event(factory, event)

    acknowledgement = await upload(build_fix(-10), build_fix(10))

    assert acknowledgement["lastAcceptedAt"] == format_time(-10)
    assert list_reasons(acknowledgement) == ["event_not_live"]


async def test_finished_event_refuses_a_backlog_after_24_hours(factory, event, upload):
    event.status = EventStatus.FINISHED
    event.live_at = START_TIME - timedelta(days=3)
    event.finished_at = START_TIME - timedelta(hours=24, seconds=1)
    await factory.save(event)

    acknowledgement = await upload(build_fix(-2 * 86_400))

    assert list_reasons(acknowledgement) == ["event_not_live"]


async def test_competitor_id_in_the_payload_is_ignored(upload, client, event, competitor):
    await upload(build_fix(competitorId=str(uuid4())))

    positions = (await client.get(f"/events/{event.id}/positions")).json()

    assert positions[0]["competitorId"] == str(competitor.id)


async def test_user_without_an_approved_entry_is_forbidden(organizer_client, event):
    response = await organizer_client.post(f"/events/{event.id}/fixes", json={"fixes": []})

    assert (response.status_code, response.json()["code"]) == (403, "not_competitor")


async def test_anonymous_upload_is_unauthorized(client, event):
    response = await client.post(f"/events/{event.id}/fixes", json={"fixes": [build_fix()]})

    assert response.status_code == 401


async def test_oversized_batch_is_refused(participant_client, event):
    fixes = [build_fix()] * (MAX_BATCH_FIX_COUNT + 1)

    response = await participant_client.post(f"/events/{event.id}/fixes", json={"fixes": fixes})

    assert response.status_code == 422


async def test_battery_level_is_stored_but_not_public(context, upload, client, event):
    await upload(build_fix(), batteryPercent=42)

    async with context.open_transaction() as session:
        assert await session.scalar(select(LatestPosition.battery_percent)) == 42
    assert "battery" not in (await client.get(f"/events/{event.id}/positions")).text


async def test_position_carries_the_reporting_interval(context, client, event, competitor):
    async with context.open_transaction() as session:
        await ingest_fixes(
            session,
            event=event,
            competitor=competitor,
            batch=FixBatch(fixes=[build_fix()]),
            now=START_TIME,
            reporting_interval_s=300,
        )

    positions = (await client.get(f"/events/{event.id}/positions")).json()

    assert positions[0]["reportingIntervalS"] == 300


async def test_arrivals_report_the_earliest_new_fix_once(context, upload, competitor):
    await upload(build_fix(0))
    await upload(build_fix(-60), build_fix(-30))

    async with context.open_transaction() as session:
        times = [
            await consume_fix_arrivals(session, competitor_ids=[competitor.id]) for _ in range(2)
        ]

    assert times == [{competitor.id: START_TIME - timedelta(seconds=60)}, {}]


async def test_bare_list_is_a_batch(participant_client, event):
    response = await participant_client.post(f"/events/{event.id}/fixes", json=[build_fix()])

    assert response.json()["lastAcceptedAt"] == format_time(0)


def test_finished_event_that_was_never_live_accepts_no_fix():
    event = Event(status=EventStatus.FINISHED, finished_at=START_TIME)
    fix = FixInput.model_validate(build_fix(-60))

    assert find_refusal_reason(event, fix, START_TIME) == "event_not_live"
