import pytest

from dustline.routes.importer import import_gpx
from dustline.routes.service import save_route
from dustline.routes.waypoints import WaypointType
from tests.routes.builders import STRAIGHT_TRK, build_gpx, build_wpt, create_route
from tests.splits.driving import build_waypoint, list_positions

DETOUR = [(east_m, max(0, 600 - abs(east_m - 2000) * 0.5)) for east_m in list_positions()]
WITH_GAP = [None if 1000 < east_m < 3000 else east_m for east_m in list_positions()]


@pytest.fixture
def list_rows(organizer_client, stage):
    async def request_rows():
        response = await organizer_client.get(f"/stages/{stage.id}/unvalidated-waypoints")
        return response.json()["rows"]

    return request_rows


async def test_a_detour_is_a_missed_waypoint(context, stage, competitor, drive, list_rows):
    await create_route(context, stage)

    await drive(competitor, DETOUR)

    [row] = await list_rows()
    assert (row["outcome"], row["waypointName"]) == ("missed", "Gate")
    assert row["nearestM"] == pytest.approx(537, abs=2)


async def test_a_gap_in_the_fixes_is_no_data(context, stage, competitor, drive, list_rows):
    await create_route(context, stage)

    await drive(competitor, WITH_GAP)

    assert [row["outcome"] for row in await list_rows()] == ["no_data"]


async def test_a_gap_during_a_detour_is_no_data(context, stage, competitor, drive, list_rows):
    await create_route(context, stage)

    await drive(competitor, [*DETOUR[:8], *[None] * 12, *DETOUR[8:]])

    assert [row["outcome"] for row in await list_rows()] == ["no_data"]


async def test_a_backlog_clears_no_data(context, stage, competitor, drive, list_rows):
    await create_route(context, stage)
    await drive(competitor, WITH_GAP)

    await drive(competitor, list_positions())

    assert await list_rows() == []


async def test_a_waypoint_ahead_is_not_listed(context, stage, competitor, drive, list_rows):
    await create_route(context, stage)

    await drive(competitor, list_positions(1500))

    assert await list_rows() == []


async def test_a_roadbook_note_needs_no_validation(context, stage, competitor, drive, list_rows):
    note = build_waypoint("Ditch", 2000, type=WaypointType.NOTE)
    await create_route(context, stage, waypoints=[note])

    await drive(competitor, DETOUR)

    assert await list_rows() == []


@pytest.mark.parametrize(("radius_m", "expected_outcomes"), [(90, ["missed"]), (600, [])])
async def test_the_clear_radius_of_an_openrally_file_decides(
    context, stage, competitor, drive, list_rows, radius_m, expected_outcomes
):
    waypoint = build_wpt("WPM", 2000, extensions=f'<or:wpm open="800" clear="{radius_m}"/>')
    content = import_gpx(build_gpx(waypoint, STRAIGHT_TRK), None).content
    async with context.open_transaction() as session:
        await save_route(session, stage=stage, content=content, now=context.get_time())

    await drive(competitor, DETOUR)

    assert [row["outcome"] for row in await list_rows()] == expected_outcomes


async def test_a_penalty_with_the_rows_id_is_shown_on_the_row(
    context, organizer_client, stage, competitor, drive, list_rows
):
    await create_route(context, stage)
    await drive(competitor, DETOUR)
    [row] = await list_rows()
    penalty = {"id": row["id"], "competitorId": row["competitorId"], "durationMs": 900_000}

    await organizer_client.post(f"/stages/{stage.id}/penalties", json=penalty | {"reason": "WP 1"})

    assert [row["penaltyMs"] for row in await list_rows()] == [900_000]


async def test_the_report_is_for_organizers(create_client, factory, stage):
    client = await create_client(await factory.create_user())

    assert (await client.get(f"/stages/{stage.id}/unvalidated-waypoints")).status_code == 403
