import pytest

from dustline.events.models import EventStatus
from dustline.packs.models import Pack
from dustline.routes.importer import build_route_content
from dustline.routes.service import save_route
from dustline.routes.waypoints import Waypoint, WaypointType
from dustline.stages.models import StageStatus
from tests.routes.builders import build_point, create_route

MASKED = Waypoint("Masked", 0.0123, 0.0234, type=WaypointType.MASKED)
WAYPOINTS = [Waypoint("Start", *build_point(0)), MASKED, Waypoint("Gate", *build_point(4000))]


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
async def route(context, factory, event):
    return await create_route(context, await factory.create_stage(event), waypoints=WAYPOINTS)


@pytest.fixture
async def route_without_line(context, factory, event):
    stage = await factory.create_stage(event)
    content = build_route_content([], WAYPOINTS)
    async with context.open_transaction() as session:
        return await save_route(session, stage=stage, content=content, now=context.get_time())


@pytest.fixture
def create_crew_client(factory, create_client):
    async def create(event):
        user = await factory.create_user()
        await factory.create_competitor(event, user_id=user.id)
        return await create_client(user)

    return create


def list_waypoint_names(response):
    return [waypoint["name"] for waypoint in response.json()["waypoints"]]


@pytest.mark.parametrize(
    "request_line",
    [
        "GET /routes/{route_id}",
        "POST /routes/{route_id}/pack",
        "GET /packs/{pack_id}",
        "GET /packs/{pack_id}/archive",
    ],
)
async def test_an_anonymous_caller_is_refused(context, factory, client, route, request_line):
    pack = await factory.save(
        Pack(route_id=route.id, route_revision=1, basemap_version="", created_at=context.get_time())
    )
    method, url = request_line.format(route_id=route.id, pack_id=pack.id).split()

    response = await client.request(method, url)

    assert (response.status_code, response.json().get("code")) == (403, "route_for_crews")


async def test_a_crew_of_another_event_is_refused(factory, create_crew_client, route):
    client = await create_crew_client(await factory.create_event())

    assert (await client.get(f"/routes/{route.id}")).status_code == 403


async def test_a_crew_of_the_event_gets_the_masked_waypoints(create_crew_client, event, route):
    client = await create_crew_client(event)

    assert "Masked" in list_waypoint_names(await client.get(f"/routes/{route.id}"))


async def test_a_crew_of_the_event_gets_the_pack(create_crew_client, event, route):
    client = await create_crew_client(event)

    assert (await client.post(f"/routes/{route.id}/pack")).status_code == 202


async def test_an_organizer_gets_the_masked_waypoints(organizer_client, route):
    assert "Masked" in list_waypoint_names(await organizer_client.get(f"/routes/{route.id}"))


@pytest.mark.parametrize(
    ("event_status", "stage_status"),
    [(EventStatus.LIVE, StageStatus.FINAL), (EventStatus.FINISHED, StageStatus.PROVISIONAL)],
)
async def test_anyone_gets_the_masked_waypoints_after_the_stage(
    context, factory, client, event_status, stage_status
):
    event = await factory.create_event(status=event_status)
    stage = await factory.create_stage(event, status=stage_status)
    route = await create_route(context, stage, waypoints=WAYPOINTS)

    assert "Masked" in list_waypoint_names(await client.get(f"/routes/{route.id}"))


async def test_the_overview_without_a_line_skips_masked_waypoints(client, route_without_line):
    response = await client.get(f"/routes/{route_without_line.id}/overview")

    assert [point["lat"] for point in response.json()["segments"][0]] == [0, 0]


async def test_the_outline_without_a_line_skips_masked_waypoints(client, event, route_without_line):
    [summary] = (await client.get(f"/events/{event.id}/routes")).json()

    assert [point["lat"] for point in summary["outline"][0]] == [0, 0]
