from datetime import timedelta

import pytest

from dustline.splits.tasks import update_splits
from dustline.tracking.storage import insert_fixes
from tests.routes.builders import create_route
from tests.splits.driving import RACE_START, build_trail, list_positions

# Each trail ends 200 s after the start.
TRAILS_BY_STATUS = {
    "stopped": [*list_positions(2500), *[2500] * 10],
    "no_signal": list_positions(1000),
    "off_route": [*list_positions(1900, 100), (2000, 250)],
    "moving": list_positions(2000, 100),
    "not_started": [0] * 21,
    "finished": list_positions(),
}


@pytest.fixture
async def list_vehicles(context, clock, organizer_client, event, stage):
    await create_route(context, stage)

    async def request_vehicles(elapsed_s):
        clock.now = RACE_START + timedelta(seconds=elapsed_s)
        await update_splits(context)
        return (await organizer_client.get(f"/events/{event.id}/trackers")).json()

    return request_vehicles


async def test_vehicles_are_listed_with_the_worst_first(factory, event, drive, list_vehicles):
    for positions in reversed(TRAILS_BY_STATUS.values()):
        await drive(await factory.create_competitor(event), positions)

    assert [vehicle["status"] for vehicle in await list_vehicles(200)] == list(TRAILS_BY_STATUS)


@pytest.mark.parametrize(("age_s", "expected_status"), [(540, "moving"), (660, "no_signal")])
async def test_a_five_minute_tracker_loses_signal_after_two_reports(
    context, competitor, list_vehicles, age_s, expected_status
):
    async with context.open_transaction() as session:
        fixes = build_trail([0, 3000], interval_s=300)
        await insert_fixes(session, competitor=competitor, fixes=fixes, reporting_interval_s=300)

    assert [vehicle["status"] for vehicle in await list_vehicles(300 + age_s)] == [expected_status]


async def test_a_crew_with_a_dnf_is_retired_and_not_stopped(
    organizer_client, stage, competitor, drive, list_vehicles
):
    await drive(competitor, TRAILS_BY_STATUS["stopped"])

    await organizer_client.put(f"/stages/{stage.id}/times/{competitor.id}", json={"status": "dnf"})

    assert [vehicle["status"] for vehicle in await list_vehicles(200)] == ["retired"]


async def test_the_list_is_for_organizers(create_client, factory, event):
    client = await create_client(await factory.create_user())

    assert (await client.get(f"/events/{event.id}/trackers")).status_code == 403
