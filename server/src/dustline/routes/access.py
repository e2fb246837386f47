"""Before its release time, a route's points, waypoints and pack exist for organizers only.

After it, hidden waypoints are for the event's crews too, and for everyone once the stage is over.
"""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.dependencies import Organizer, Viewer
from dustline.auth.models import User, is_organizer
from dustline.competitors.models import Competitor
from dustline.core.database import get_entity
from dustline.core.dependencies import Context, Session
from dustline.core.errors import ForbiddenError
from dustline.events.access import get_visible_child
from dustline.events.models import Event, EventStatus
from dustline.routes.models import Route
from dustline.routes.service import load_route_columns
from dustline.stages.models import Stage, StageStatus

RouteId = Annotated[UUID, Path(alias="routeId")]


def can_read_route(route: Route, viewer: User | None, now: datetime) -> bool:
    return route.is_released(now) or is_organizer(viewer)


async def get_readable_route(
    session: AsyncSession, viewer: User | None, route_id: UUID, now: datetime
) -> Route:
    route = await get_entity(session, Route, route_id)
    await get_visible_child(session, viewer, Stage, route.stage_id)
    if not can_read_route(route, viewer, now):
        raise ForbiddenError(
            "route_not_released", f"release_at={route.release_at} is in the future"
        )
    return route


async def load_readable_route(
    context: Context, session: Session, viewer: Viewer, route_id: RouteId
) -> Route:
    return await get_readable_route(session, viewer, route_id, context.get_time())


async def _can_read_hidden_waypoints(
    session: AsyncSession, viewer: User | None, route: Route
) -> bool:
    stage = await get_entity(session, Stage, route.stage_id)
    event = await get_entity(session, Event, stage.event_id)
    if stage.status == StageStatus.FINAL or event.status == EventStatus.FINISHED:
        return True
    if viewer is None:
        return False
    is_crew = exists().where(Competitor.event_id == event.id, Competitor.user_id == viewer.id)
    return viewer.is_organizer or bool(await session.scalar(select(is_crew)))


async def _check_guidance_access(session: AsyncSession, viewer: User | None, route: Route) -> None:
    """Refuse the whole route, because guidance without some waypoints would mislead a crew."""
    if await _can_read_hidden_waypoints(session, viewer, route):
        return
    await load_route_columns(session, route, ["waypoint_rows"])
    if any(waypoint.is_hidden for waypoint in route.decode_waypoints()):
        raise ForbiddenError(
            "route_for_crews", f"Route id={route.id} has hidden waypoints and its stage is not over"
        )


async def load_guidance_route(
    context: Context, session: Session, viewer: Viewer, route_id: RouteId
) -> Route:
    route = await get_readable_route(session, viewer, route_id, context.get_time())
    await _check_guidance_access(session, viewer, route)
    return route


async def lock_managed_route(session: Session, _organizer: Organizer, route_id: RouteId) -> Route:
    return await get_entity(session, Route, route_id, for_update=True)


ReadableRoute = Annotated[Route, Depends(load_readable_route)]
GuidanceRoute = Annotated[Route, Depends(load_guidance_route)]
ManagedRoute = Annotated[Route, Depends(lock_managed_route)]
