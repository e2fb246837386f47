from datetime import timedelta

import pytest

from dustline.routes.schemas import RouteUpdate
from dustline.routes.waypoints import WaypointType
from dustline.splits.tasks import update_splits
from dustline.start_lists.models import StartTime
from tests.fakes import START_TIME
from tests.routes.builders import create_route
from tests.splits.driving import RACE_START, build_waypoint, list_positions

UNRELEASED = RouteUpdate(release_at=START_TIME + timedelta(hours=1))


@pytest.fixture
def get_splits(client, stage):
    async def request_splits(**params):
        return (await client.get(f"/stages/{stage.id}/splits", params=params)).json()

    return request_splits


async def test_progress_gives_the_stage_kilometre(context, client, stage, competitor, drive):
    await create_route(context, stage)
    await drive(competitor, list_positions(3000))

    response = await client.get(f"/competitors/{competitor.id}/stage-progress")

    expected = {"stageNumber": 1, "phase": "on_stage", "distanceKm": 3, "lengthKm": 5}
    assert response.json() == {"progress": expected}


async def test_field_progress_counts_neither_finishers_nor_waiting_crews(
    context, client, factory, event, stage, drive
):
    await create_route(context, stage)
    for distance_m in (0, 3000, 5000):
        await drive(await factory.create_competitor(event), list_positions(distance_m))

    response = await client.get(f"/events/{event.id}/stage-progress")

    assert response.json() == {"onStageCount": 1, "competitorCount": 3}


async def test_gaps_count_from_each_start_time(
    context, factory, event, stage, competitor, drive, get_splits
):
    await create_route(context, stage)
    late_crew = await factory.create_competitor(event, race_number=8)
    for each, delay_s in ((competitor, 0), (late_crew, 60)):
        start_at = RACE_START + timedelta(seconds=delay_s)
        await factory.save(StartTime(stage_id=stage.id, competitor_id=each.id, start_at=start_at))
    await drive(competitor, list_positions(3000))
    await drive(late_crew, list_positions(3000), delay_s=90)

    rows = (await get_splits(splitIndex=0))["rows"]

    assert [(r["raceNumber"], r["elapsedMs"], r["gapMs"]) for r in rows] == [
        (7, 76_000, 0),
        (8, 106_000, 30_000),
    ]


async def test_a_route_uploaded_after_the_fixes_is_applied(
    context, stage, competitor, drive, get_splits
):
    await drive(competitor, list_positions(3000))

    await create_route(context, stage)
    await update_splits(context)

    assert [row["elapsedMs"] for row in (await get_splits())["rows"]] == [76_000]


async def test_next_days_fixes_do_not_extend_a_run(
    context, factory, event, stage, competitor, drive, get_splits
):
    await create_route(context, stage)
    await factory.create_stage(event, number=2, date=stage.date + timedelta(days=1))
    await drive(competitor, list_positions(1000))

    await drive(competitor, list_positions(), delay_s=86_400)

    assert (await get_splits())["rows"] == []


async def test_a_hidden_waypoint_is_not_a_split(context, stage, get_splits):
    masked = build_waypoint("Secret", 1000, type=WaypointType.MASKED)
    await create_route(context, stage, waypoints=[masked, build_waypoint("Gate", 2000)])

    assert (await get_splits())["points"] == [
        {"name": "Gate", "distanceKm": 2},
        {"name": "", "distanceKm": 5},
    ]


async def test_splits_of_an_unreleased_route_are_refused(context, stage, get_splits):
    await create_route(context, stage, changes=UNRELEASED)

    assert (await get_splits())["code"] == "route_not_released"


async def test_progress_on_an_unreleased_route_is_withheld(
    context, client, stage, competitor, drive
):
    await create_route(context, stage, changes=UNRELEASED)
    await drive(competitor, list_positions(3000))

    response = await client.get(f"/competitors/{competitor.id}/stage-progress")

    assert response.json() == {"progress": None}


async def test_a_finished_run_enters_no_official_time(context, client, stage, competitor, drive):
    await create_route(context, stage)

    await drive(competitor, list_positions())

    rows = (await client.get(f"/stages/{stage.id}/results")).json()["rows"]
    assert not any(row["totalMs"] for row in rows)
