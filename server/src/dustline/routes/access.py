"""Before its release time, a route's points, waypoints and pack exist for organizers only."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.dependencies import Organizer, Viewer
from dustline.auth.models import User, is_organizer
from dustline.core.database import get_entity
from dustline.core.dependencies import Context, Session
from dustline.core.errors import ForbiddenError
from dustline.events.access import get_visible_child
from dustline.routes.models import Route
from dustline.stages.models import Stage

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


async def lock_managed_route(session: Session, _organizer: Organizer, route_id: RouteId) -> Route:
    return await get_entity(session, Route, route_id, for_update=True)


ReadableRoute = Annotated[Route, Depends(load_readable_route)]
ManagedRoute = Annotated[Route, Depends(lock_managed_route)]
