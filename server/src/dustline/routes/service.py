import asyncio
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from dustline.core.database import check_version, get_entity
from dustline.core.errors import InvalidInputError
from dustline.realtime.publishing import publish_change
from dustline.routes.importer import RouteContent
from dustline.routes.models import Route
from dustline.routes.presentation import build_overview, serialize_route
from dustline.routes.schemas import RouteUpdate, WaypointUpdate
from dustline.routes.waypoints import Waypoint
from dustline.stages.models import Stage

MAX_CACHED_BYTES = 64 * 2**20
GEOMETRY_COLUMNS = ("coordinates", "segment_start_indexes", "waypoint_rows")

_json_cache: LRUCache[tuple[object, ...], bytes] = LRUCache(MAX_CACHED_BYTES, getsizeof=len)


async def load_route_columns(
    session: AsyncSession, route: Route, columns: Sequence[str] = GEOMETRY_COLUMNS
) -> None:
    """Load deferred columns. The default ones are those that the `decode_*` methods read."""
    await session.refresh(route, columns)


async def list_event_routes(session: AsyncSession, event_id: UUID) -> Sequence[Route]:
    query = select(Route).join(Stage).where(Stage.event_id == event_id).order_by(Stage.number)
    routes = (await session.scalars(query.options(undefer(Route.outline)))).all()
    for route in routes:
        if not route.has_line:
            await load_route_columns(session, route, ["waypoint_rows"])
    return routes


async def get_route_json(session: AsyncSession, route: Route) -> bytes:
    key = (route.id, route.version, "full")
    content = _json_cache.get(key)
    if content is None:
        await load_route_columns(session, route)
        content = _json_cache[key] = await asyncio.to_thread(serialize_route, route)
    return content


async def get_overview_json(
    session: AsyncSession, route: Route, *, include_hidden_waypoints: bool
) -> bytes:
    key = (route.id, route.version, "overview", include_hidden_waypoints)
    content = _json_cache.get(key)
    if content is None:
        await load_route_columns(session, route, ["overview", "waypoint_rows"])
        overview = build_overview(route, include_hidden_waypoints=include_hidden_waypoints)
        content = _json_cache[key] = overview.model_dump_json().encode()
    return content


async def publish_route_change(session: AsyncSession, route: Route) -> None:
    stage = await get_entity(session, Stage, route.stage_id)
    # A stage repeats its route's id and length.
    for topic in ("routes", "stages"):
        await publish_change(session, stage.event_id, topic)


async def save_route(
    session: AsyncSession,
    *,
    stage: Stage,
    content: RouteContent,
    now: datetime,
    changes: RouteUpdate | None = None,
) -> Route:
    """Create the stage's route, or replace its line and waypoints and keep its id."""
    changes = changes or RouteUpdate()
    # The lock makes the second of two simultaneous first uploads a replacement.
    await get_entity(session, Stage, stage.id, for_update=True)
    route = await session.scalar(select(Route).where(Route.stage_id == stage.id).with_for_update())
    if route is None:
        route = Route(stage_id=stage.id, revision=0, release_at=None)
        session.add(route)
    else:
        check_version(route, changes.version)

    route.coordinates = content.coordinates
    route.segment_start_indexes = content.segment_start_indexes
    route.has_line = content.has_line
    route.length_km = content.length_km
    route.overview = [[list(point) for point in segment] for segment in content.overview]
    route.outline = [[list(point) for point in segment] for segment in content.outline]
    _revise_waypoints(route, _edit_waypoints(content.waypoints, changes.waypoints), now)
    await _finish_edit(session, route, changes)
    return route


async def update_route(
    session: AsyncSession, *, route: Route, changes: RouteUpdate, now: datetime
) -> None:
    check_version(route, changes.version)
    await load_route_columns(session, route, ["waypoint_rows"])
    waypoints = route.decode_waypoints()
    edited_waypoints = _edit_waypoints(waypoints, changes.waypoints)
    if edited_waypoints != waypoints:
        _revise_waypoints(route, edited_waypoints, now)
    await _finish_edit(session, route, changes)


async def delete_route(session: AsyncSession, *, route: Route, version: int | None) -> None:
    check_version(route, version)
    await publish_route_change(session, route)
    await session.delete(route)


def _edit_waypoints(waypoints: list[Waypoint], updates: list[WaypointUpdate]) -> list[Waypoint]:
    edited = list(waypoints)
    for update in updates:
        if update.number > len(edited):
            message = f"number={update.number} exceeds waypoint_count={len(edited)}"
            raise InvalidInputError("waypoint_not_found", message)
        fields = update.model_dump(exclude={"number"}, exclude_none=True, by_alias=False)
        edited[update.number - 1] = replace(edited[update.number - 1], **fields)
    return edited


def _revise_waypoints(route: Route, waypoints: list[Waypoint], now: datetime) -> None:
    route.store_waypoints(waypoints)
    route.revision += 1
    route.updated_at = now


async def _finish_edit(session: AsyncSession, route: Route, changes: RouteUpdate) -> None:
    if "release_at" in changes.model_fields_set:
        route.release_at = changes.release_at
    await session.flush()
    await publish_route_change(session, route)
