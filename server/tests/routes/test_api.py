from datetime import timedelta

import pytest

from dustline.events.models import EventStatus
from dustline.routes.schemas import RouteUpdate
from dustline.routes.tasks import announce_released_routes
from dustline.routes.waypoints import Waypoint, WaypointType
from tests.routes.builders import (
    STRAIGHT_TRK,
    build_gpx,
    build_point,
    build_trk,
    build_wpt,
    create_route,
)

SINGLE_TRACK_GPX = build_gpx(build_wpt("Well", 1000), STRAIGHT_TRK)
TWO_TRACK_GPX = build_gpx(STRAIGHT_TRK, build_trk([(0, 0), (0, 700)], name="SS 2"))


@pytest.fixture
async def stage(factory):
    return await factory.create_stage(await factory.create_event())


@pytest.fixture
async def route(context, stage):
    return await create_route(context, stage)


@pytest.fixture
async def unreleased_route(context, stage, clock):
    changes = RouteUpdate(release_at=clock() + timedelta(hours=1))
    return await create_route(context, stage, changes=changes)


@pytest.fixture
def upload_gpx(organizer_client):
    async def upload(content):
        response = await organizer_client.post("/media", files={"file": ("stage.gpx", content)})
        return response.json()["id"]

    return upload


@pytest.fixture
def put_gpx(organizer_client, upload_gpx, stage):
    async def put(content, **fields):
        body = {"mediaId": await upload_gpx(content), **fields}
        return await organizer_client.put(f"/stages/{stage.id}/route", json=body)

    return put


async def test_an_uploaded_route_is_public(put_gpx, client):
    route_id = (await put_gpx(SINGLE_TRACK_GPX)).json()["id"]

    route = (await client.get(f"/routes/{route_id}")).json()

    assert route["lengthKm"] == 5
    assert route["points"] == [{"lat": 0, "lng": 0}, {"lat": 0, "lng": 0.044966}]
    assert [(each["name"], each["radiusM"]) for each in route["waypoints"]] == [("Well", 90)]


async def test_several_tracks_need_a_track_index(put_gpx):
    response = await put_gpx(TWO_TRACK_GPX)

    assert (response.status_code, response.json()["code"]) == (422, "multiple_tracks")
    assert response.json()["details"]["tracks"][1] == {"index": 1, "name": "SS 2", "lengthKm": 0.7}


async def test_a_replacement_keeps_the_id_and_raises_the_revision(put_gpx, route):
    replaced = (await put_gpx(TWO_TRACK_GPX, trackIndex=1)).json()

    assert (replaced["id"], replaced["revision"], replaced["lengthKm"]) == (str(route.id), 2, 0.7)


async def test_a_replacement_keeps_the_release_time(put_gpx, unreleased_route):
    assert (await put_gpx(SINGLE_TRACK_GPX)).json()["releaseAt"] == "2027-03-10T13:00:00Z"


async def test_a_replacement_from_a_stale_version_is_refused(put_gpx, route):
    response = await put_gpx(SINGLE_TRACK_GPX, version=route.version - 1)

    assert response.json()["code"] == "version_conflict"


async def test_a_refused_file_leaves_the_old_route(put_gpx, route, client):
    response = await put_gpx(build_gpx('<wpt lat="999" lon="0"/>'))

    assert (response.status_code, response.json()["code"]) == (422, "gpx_invalid_coordinates")
    assert (await client.get(f"/routes/{route.id}")).json()["revision"] == 1


async def test_a_preview_saves_nothing(organizer_client, upload_gpx, stage):
    body = {"mediaId": await upload_gpx(SINGLE_TRACK_GPX)}

    preview = (await organizer_client.post("/routes/preview", json=body)).json()

    assert preview["route"]["lengthKm"] == 5
    assert (await organizer_client.get(f"/events/{stage.event_id}/routes")).json() == []


async def test_a_waypoint_edit_reaches_readers_of_the_cached_route(organizer_client, client, route):
    await client.get(f"/routes/{route.id}")

    body = {"waypoints": [{"number": 1, "name": "Dry Lake", "radiusM": 200}]}
    await organizer_client.patch(f"/routes/{route.id}", json=body)

    [waypoint] = (await client.get(f"/routes/{route.id}")).json()["waypoints"]
    assert (waypoint["name"], waypoint["radiusM"]) == ("Dry Lake", 200)


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ({"waypoints": [{"number": 2, "name": "None"}]}, "waypoint_not_found"),
        ({"waypoints": [{"number": 1, "radiusM": 0}]}, "validation_failed"),
        ({"waypoints": [{"number": 1, "name": "x" * 81}]}, "validation_failed"),
        ({"releaseAt": "0001-01-01T00:00:00+14:00"}, "validation_failed"),
        ({"version": 7}, "version_conflict"),
    ],
)
async def test_a_bad_edit_is_refused(organizer_client, route, body, code):
    assert (await organizer_client.patch(f"/routes/{route.id}", json=body)).json()["code"] == code


async def test_a_new_release_time_keeps_the_revision(organizer_client, unreleased_route):
    path = f"/routes/{unreleased_route.id}"

    route = (await organizer_client.patch(path, json={"releaseAt": None})).json()

    assert (route["releaseAt"], route["version"], route["revision"]) == (None, 2, 1)


async def test_a_deleted_route_is_gone(organizer_client, route):
    await organizer_client.delete(f"/routes/{route.id}")

    assert (await organizer_client.get(f"/routes/{route.id}")).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/stages/{route.stage_id}/route"),
        ("POST", "/routes/preview"),
        ("PATCH", "/routes/{route.id}"),
        ("DELETE", "/routes/{route.id}"),
    ],
)
async def test_only_organizers_write(create_client, factory, route, method, path):
    client = await create_client(await factory.create_user())

    assert (await client.request(method, path.format(route=route), json={})).status_code == 403


@pytest.mark.parametrize("suffix", ["", "/overview"])
async def test_an_unreleased_route_is_for_organizers(
    client, organizer_client, unreleased_route, suffix
):
    path = f"/routes/{unreleased_route.id}{suffix}"

    assert (await organizer_client.get(path)).status_code == 200
    assert (await client.get(path)).json()["code"] == "route_not_released"


async def test_an_unreleased_route_is_listed_without_its_outline(client, stage, unreleased_route):
    [summary] = (await client.get(f"/events/{stage.event_id}/routes")).json()

    assert (summary["isReleased"], summary["outline"]) == (False, [])


async def test_a_route_is_public_from_its_release_time(client, clock, unreleased_route):
    clock.advance(hours=1)

    assert (await client.get(f"/routes/{unreleased_route.id}")).status_code == 200


async def test_a_release_is_announced(context, clock, stage, unreleased_route, connect_socket):
    # The server starts after the route is stored, so it never sees the upload's own messages.
    socket = await connect_socket()
    await socket.call("join", str(stage.event_id))
    clock.advance(hours=1)

    await announce_released_routes(context)

    assert (await socket.receive("changed"))["topic"] == "routes"


async def test_the_route_of_a_draft_event_does_not_exist_for_spectators(context, factory, client):
    stage = await factory.create_stage(await factory.create_event(status=EventStatus.DRAFT))
    route = await create_route(context, stage)

    assert (await client.get(f"/routes/{route.id}")).status_code == 404


async def test_the_public_overview_leaves_out_masked_waypoints(context, stage, client):
    masked = Waypoint("Masked", *build_point(1000), type=WaypointType.MASKED)
    route = await create_route(
        context, stage, waypoints=[masked, Waypoint("Gate", *build_point(2000))]
    )

    overview = (await client.get(f"/routes/{route.id}/overview")).json()

    assert [(each["number"], each["name"]) for each in overview["waypoints"]] == [(2, "Gate")]
