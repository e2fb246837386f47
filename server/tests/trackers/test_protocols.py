from datetime import UTC, datetime

import pytest

from dustline.trackers.models import SpeedUnit
from dustline.trackers.protocols import decode_osmand_form
from tests.fakes import START_TIME

NOW_S = int(START_TIME.timestamp())


async def test_form_speed_is_in_knots(client, key, get_trail):
    await client.post("/trackers/osmand", data={"id": key, "lat": 1, "lon": 2, "speed": 54})

    assert [round(fix["speedKmh"], 1) for fix in await get_trail()] == [100]


async def test_json_speed_is_in_metres_per_second(send_json, get_trail):
    await send_json(speed=27.78)

    assert [round(fix["speedKmh"], 1) for fix in await get_trail()] == [100]


async def test_owntracks_speed_is_in_kilometres_per_hour(send_owntracks, get_trail):
    await send_owntracks(vel=100)

    assert [fix["speedKmh"] for fix in await get_trail()] == [100]


async def test_latitude_and_longitude_zero_are_stored(
    send_query, send_json, send_owntracks, get_trail
):
    await send_query(lat=0, lon=0, timestamp=NOW_S - 2)
    await send_owntracks(lat=0, lon=0, tst=NOW_S - 1)
    await send_json(latitude=0, longitude=0)

    assert [(fix["lat"], fix["lng"]) for fix in await get_trail()] == [(0, 0)] * 3


async def test_deviceid_and_location_are_alternative_fields(send_query, key, get_trail):
    await send_query(id=None, lat=None, lon=None, deviceid=key, location="-16.8,-179.99")

    assert [(fix["lat"], fix["lng"]) for fix in await get_trail()] == [(-16.8, -179.99)]


@pytest.mark.parametrize(
    ("timestamp", "microsecond"),
    [
        ("1530694263479.906", 479_000),
        ("1530694263", 0),
        ("2018-07-04T10:51:03.479+02:00", 479_000),
        ("2018-07-04 08:51:03", 0),
    ],
)
def test_timestamp_formats(timestamp, microsecond):
    fields = {"timestamp": timestamp}

    message = decode_osmand_form(fields, speed_unit=SpeedUnit.KNOTS, now=START_TIME)

    assert message.recorded_at == datetime(2018, 7, 4, 8, 51, 3, microsecond, UTC)


async def test_speed_and_heading_of_minus_one_are_unknown(send_json, get_trail):
    await send_json(speed=-1, heading=-1)

    assert [(fix["speedKmh"], fix["heading"]) for fix in await get_trail()] == [(None, None)]


async def test_a_fix_dated_next_year_does_not_block_the_marker(client, competitor, send_query):
    await send_query(lat=10, timestamp=NOW_S + 365 * 86_400)
    await send_query(lat=20)

    positions = (await client.get(f"/events/{competitor.event_id}/positions")).json()
    assert [position["lat"] for position in positions] == [20]


async def test_a_fix_sent_twice_is_stored_once_and_acknowledged_twice(send_query, get_trail):
    statuses = [(await send_query()).status_code for _ in range(2)]

    assert (statuses, len(await get_trail())) == ([200, 200], 1)


@pytest.mark.parametrize(
    "fields",
    [
        {"accuracy": -1},
        {"accuracy": 500},
        {"valid": "false"},
        {"lat": None, "lon": None},
        {"lat": 91},
        {"lon": "NaN"},
        {"timestamp": "yesterday"},
        {"timestamp": "1e300"},
    ],
)
async def test_an_unusable_osmand_fix_is_acknowledged_and_dropped(send_query, get_trail, fields):
    response = await send_query(**fields)

    assert (response.status_code, await get_trail()) == (200, [])


@pytest.mark.parametrize("fields", [{"_type": "dump"}, {"acc": 500}, {"lat": [1]}, {"tst": {}}])
async def test_an_unusable_owntracks_message_is_acknowledged_and_dropped(
    send_owntracks, get_trail, fields
):
    response = await send_owntracks(**fields)

    assert (response.status_code, response.json(), await get_trail()) == (200, [], [])


@pytest.mark.parametrize("body", [b"", b"[1]", b"\xff{"])
async def test_an_owntracks_body_that_is_no_object_is_acknowledged(client, key, body):
    response = await client.post("/trackers/owntracks", content=body, params={"u": key})

    assert (response.status_code, response.json()) == (200, [])


async def test_a_heartbeat_updates_the_battery(organizer_client, competitor, send_json):
    await send_json({"battery": {"level": 0.79}})

    await send_json({"coords": None, "battery": {"level": 0.12}})

    [vehicle] = (await organizer_client.get(f"/events/{competitor.event_id}/trackers")).json()
    assert vehicle["batteryPercent"] == 12
