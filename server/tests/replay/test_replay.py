from datetime import timedelta

import gpxpy
import pytest

from dustline.replay import service
from dustline.replay.schemas import ReplayWindow
from dustline.routes.schemas import RouteUpdate
from dustline.splits.tasks import update_splits
from tests.fakes import START_TIME
from tests.routes.builders import create_route
from tests.splits.driving import build_trail, list_positions, store_fixes


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
async def stage(factory, event):
    return await factory.create_stage(event, date=START_TIME.date())


@pytest.fixture
async def user(factory):
    return await factory.create_user()


@pytest.fixture
async def competitors(context, factory, event, user):
    """Each drives for 200 s. The second starts 60 s after the first, who is `user`."""
    first = await factory.create_competitor(event, user_id=user.id, race_number=7, name="A <b> & C")
    second = await factory.create_competitor(event)
    await store_fixes(context, first, build_trail(list_positions()))
    await store_fixes(context, second, build_trail(list_positions(), delay_s=60))
    return first, second


@pytest.fixture(params=["scan", "lookup"])
def list_times(request, monkeypatch, client, stage):
    if request.param == "lookup":
        monkeypatch.setattr(service, "MAX_SCANNED_STEP_S", 0)

    async def request_times(competitor, **params):
        window = (await client.get(f"/stages/{stage.id}/replay/window", params=params)).json()
        return {t["competitorId"]: t["timesS"] for t in window["tracks"]}[str(competitor.id)]

    return request_times


async def test_replay_lasts_from_the_first_start_to_the_last_fix(client, stage, competitors):
    assert (await client.get(f"/stages/{stage.id}/replay")).json()["durationS"] == 260


async def test_a_stage_without_trails_has_an_empty_replay(client, stage):
    assert (await client.get(f"/stages/{stage.id}/replay")).json()["runs"] == []


async def test_replay_leaves_out_the_liaison_after_the_finish(context, client, stage, competitors):
    await create_route(context, stage)
    await store_fixes(context, competitors[0], build_trail([9000], delay_s=3600))
    await update_splits(context)

    assert (await client.get(f"/stages/{stage.id}/replay")).json()["durationS"] == 260


async def test_a_retired_crew_does_not_prolong_the_replay(context, client, factory, event, stage):
    await create_route(context, stage)
    retired_crew = await factory.create_competitor(event)
    await store_fixes(context, retired_crew, build_trail(list_positions(2500)))
    await store_fixes(context, retired_crew, build_trail([2500], delay_s=8 * 3600))
    await update_splits(context)

    assert (await client.get(f"/stages/{stage.id}/replay")).json()["durationS"] == 100


async def test_a_window_has_one_fix_on_either_side(competitors, list_times):
    assert await list_times(competitors[1], fromS=75, spanS=20) == [70, 80, 90, 100]


async def test_a_window_before_the_start_has_the_first_fix(competitors, list_times):
    assert await list_times(competitors[1], fromS=0, spanS=20) == [60]


async def test_a_window_after_the_finish_has_the_last_fix(competitors, list_times):
    assert await list_times(competitors[0], fromS=230, spanS=20) == [200]


async def test_a_window_matches_its_schema(client, stage, competitors):
    response = await client.get(f"/stages/{stage.id}/replay/window?fromS=0&spanS=300")

    assert (
        ReplayWindow.model_validate_json(response.text).model_dump(mode="json") == response.json()
    )


async def test_a_stage_without_trails_has_an_empty_window(client, stage):
    response = await client.get(f"/stages/{stage.id}/replay/window?fromS=0&spanS=300")

    assert response.json() == {"stepS": 5, "tracks": []}


async def test_aligned_competitors_all_start_at_zero(competitors, list_times):
    aligned_ids = ",".join(str(competitor.id) for competitor in competitors)

    assert await list_times(competitors[1], fromS=0, spanS=10, alignedIds=aligned_ids) == [0, 10]


async def test_a_window_is_thinned_to_the_sample_limit(monkeypatch, competitors, list_times):
    monkeypatch.setattr(service, "MAX_WINDOW_SAMPLE_COUNT", 8)

    assert await list_times(competitors[0], fromS=0, spanS=200) == [0, 50, 100, 150, 200]


async def test_replay_of_an_unreleased_route_is_refused(context, client, stage):
    changes = RouteUpdate(release_at=START_TIME + timedelta(hours=1))
    await create_route(context, stage, changes=changes)

    assert (await client.get(f"/stages/{stage.id}/replay")).status_code == 403


async def test_a_competitor_exports_their_trail_as_gpx(create_client, user, competitors):
    client = await create_client(user)

    response = await client.get(f"/competitors/{competitors[0].id}/trail/export")

    [track] = gpxpy.parse(response.text).tracks
    assert (track.name, track.get_points_no(), track.get_duration()) == ("#7 A <b> & C", 21, 200)


async def test_an_exported_trail_is_cut_at_a_long_gap(context, organizer_client, competitors):
    await store_fixes(context, competitors[0], build_trail([0, 250], delay_s=7200))

    response = await organizer_client.get(f"/competitors/{competitors[0].id}/trail/export")

    assert len(gpxpy.parse(response.text).tracks[0].segments) == 2


async def test_another_competitors_trail_is_not_exported(create_client, user, competitors):
    client = await create_client(user)

    assert (await client.get(f"/competitors/{competitors[1].id}/trail/export")).status_code == 403
