from datetime import timedelta
from unittest.mock import patch

import gpxpy
import numpy as np
import pytest
from sqlalchemy import func, select

from dustline.routes.geometry import GeoPoint, measure_distances_m
from dustline.routes.waypoints import DEFAULT_RADIUS_M, Waypoint
from dustline.splits import tasks
from dustline.splits.models import StageRun
from dustline.splits.run_state import RunState
from dustline.splits.tasks import update_splits
from dustline.tracking.models import FixArrival
from dustline.tracking.schemas import FixInput
from tests.routes.builders import create_route
from tests.splits.driving import RACE_START, build_trail, list_positions, store_fixes

WAYPOINT_POINT_INDEXES = range(100, 1000, 100)


@pytest.fixture
async def recorded_fixes(context, stage, reference_data_directory):
    """The Death Valley loop as fixes. It is also the stage's route, with nine waypoints."""
    content = (reference_data_directory / "gpx/death_valley_recorded_loop.gpx").read_text()
    points = gpxpy.parse(content).tracks[0].segments[0].points
    line = [GeoPoint(point.latitude, point.longitude) for point in points]
    waypoints = [Waypoint(f"WP {index}", *line[index]) for index in WAYPOINT_POINT_INDEXES]
    await create_route(context, stage, segments=[line], waypoints=waypoints)
    shift = RACE_START - timedelta(hours=7) - points[0].time
    return [
        FixInput(lat=p.latitude, lng=p.longitude, recorded_at=p.time + shift, accuracy_m=5)
        for p in points
    ]


@pytest.fixture
def time_batches(context, factory, event):
    """Uploads batches for a new competitor, updating the splits after each, and gives the times."""

    async def upload_batches(batches):
        competitor = await factory.create_competitor(event)
        for batch in batches:
            await store_fixes(context, competitor, batch)
            await update_splits(context)
        async with context.open_transaction() as session:
            state = await session.scalar(
                select(StageRun.state).where(StageRun.competitor_id == competitor.id)
            )
        passages = RunState.model_validate(state).passages
        return {index: passage.entered_s for index, passage in passages.items()}

    return upload_batches


async def test_recorded_loop_times_each_waypoint_as_the_trail_first_enters_its_radius(
    recorded_fixes, time_batches
):
    points = [GeoPoint(fix.lat, fix.lng) for fix in recorded_fixes]
    fix_times_s = [fix.recorded_at.timestamp() for fix in recorded_fixes]

    times_s = await time_batches([recorded_fixes])

    for index, point_index in enumerate(WAYPOINT_POINT_INDEXES):
        distances_m = measure_distances_m(points[point_index], points)
        inside_index = np.flatnonzero(distances_m <= DEFAULT_RADIUS_M)[0]
        assert fix_times_s[inside_index - 1] < times_s[index] <= fix_times_s[inside_index]


async def test_recorded_loop_finishes_with_no_waypoint_in_question(
    client, organizer_client, stage, recorded_fixes, time_batches
):
    await time_batches([recorded_fixes])

    splits = (await client.get(f"/stages/{stage.id}/splits")).json()
    report = (await organizer_client.get(f"/stages/{stage.id}/unvalidated-waypoints")).json()
    assert (splits["rows"][0]["splitIndex"], report["rows"]) == (len(splits["points"]) - 1, [])


@pytest.mark.parametrize(
    "split_fixes",
    [
        pytest.param(lambda f: [f[i : i + 33] for i in range(0, len(f), 33)], id="live"),
        pytest.param(lambda f: [f[:250], f[650:], f[250:650]], id="late backlog"),
        pytest.param(lambda f: [f[:600], f[:600], f, f], id="twice"),
    ],
)
async def test_recorded_loop_has_the_same_passage_times_however_it_arrives(
    recorded_fixes, time_batches, split_fixes
):
    expected_times_s = await time_batches([recorded_fixes])

    assert await time_batches(split_fixes(recorded_fixes)) == expected_times_s


async def test_single_fixes_give_the_same_times_as_one_batch(context, stage, time_batches):
    await create_route(context, stage)
    fixes = build_trail(list_positions(2500))

    assert await time_batches([[fix] for fix in fixes]) == await time_batches([fixes])


async def test_storing_fixes_derives_no_run(context, stage, competitor):
    await create_route(context, stage)

    await store_fixes(context, competitor, build_trail(list_positions()))

    async with context.open_transaction() as session:
        assert await session.get(StageRun, (stage.id, competitor.id)) is None


async def test_job_consumes_arrivals_of_an_event_without_routes(context, competitor, drive):
    await drive(competitor, list_positions())

    async with context.open_transaction() as session:
        assert await session.scalar(select(func.count(FixArrival.id))) == 0


async def test_failure_in_one_event_does_not_stop_the_others(context, factory):
    for _ in range(2):
        competitor = await factory.create_competitor(await factory.create_event())
        await store_fixes(context, competitor, build_trail(list_positions()))

    with patch.object(tasks, "_request_review_if_changed", side_effect=[RuntimeError, None]):
        await tasks.update_splits(context)

    async with context.open_transaction() as session:
        assert await session.scalar(select(func.count(FixArrival.id))) == 1
