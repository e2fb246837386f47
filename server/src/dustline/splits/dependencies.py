from typing import Annotated

from fastapi import Depends
from sqlalchemy import select

from dustline.auth.dependencies import Viewer
from dustline.core.dependencies import Context, Session
from dustline.routes.access import get_readable_route
from dustline.routes.models import Route
from dustline.stages.dependencies import VisibleStage


async def load_stage_route(
    context: Context, session: Session, viewer: Viewer, stage: VisibleStage
) -> Route | None:
    route_id = await session.scalar(select(Route.id).where(Route.stage_id == stage.id))
    if route_id is None:
        return None
    return await get_readable_route(session, viewer, route_id, context.get_time())


# None for a stage without a route; refuses the request while the route is unreleased.
StageRoute = Annotated[Route | None, Depends(load_stage_route)]
