import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, Response

from dustline.auth.dependencies import DetachedOrganizer, Viewer
from dustline.auth.models import is_organizer
from dustline.core.database import get_entity
from dustline.core.dependencies import Context, Session
from dustline.core.schemas import Version
from dustline.events.dependencies import VisibleEvent
from dustline.routes import presentation, service, uploads
from dustline.routes.access import GuidanceRoute, ManagedRoute, ReadableRoute, can_read_route
from dustline.routes.schemas import (
    RouteOverview,
    RoutePreview,
    RouteRead,
    RouteReplacement,
    RouteSource,
    RouteSummary,
    RouteUpdate,
)
from dustline.stages.dependencies import StageId
from dustline.stages.models import Stage

router = APIRouter()


def _respond_with_json(content: bytes) -> Response:
    return Response(content, media_type="application/json")


@router.get("/events/{eventId}/routes", tags=["routes"])
async def list_routes(
    event: VisibleEvent, viewer: Viewer, context: Context, session: Session
) -> list[RouteSummary]:
    now = context.get_time()
    return [
        presentation.build_summary(
            route, is_released=route.is_released(now), has_access=can_read_route(route, viewer, now)
        )
        for route in await service.list_event_routes(session, event.id)
    ]


@router.get("/routes/{routeId}", response_model=RouteRead, tags=["routes"])
async def get_route(route: GuidanceRoute, session: Session) -> Response:
    """Every point of the route, which can be several megabytes. Maps use the overview.

    With hidden waypoints, only crews and organizers get it until the stage is over.
    """
    return _respond_with_json(await service.get_route_json(session, route))


@router.get("/routes/{routeId}/overview", response_model=RouteOverview, tags=["routes"])
async def get_route_overview(route: ReadableRoute, viewer: Viewer, session: Session) -> Response:
    return _respond_with_json(
        await service.get_overview_json(
            session, route, include_hidden_waypoints=is_organizer(viewer)
        )
    )


@router.post("/routes/preview", tags=["route-previews"])
async def preview_route(
    body: RouteSource, _organizer: DetachedOrganizer, context: Context
) -> RoutePreview:
    """Read an uploaded GPX file without saving anything."""
    return presentation.build_preview(await uploads.import_upload(context, body))


@router.put(
    "/stages/{stageId}/route", response_model=RouteRead, tags=["routes", "stages", "console"]
)
async def replace_route(
    body: RouteReplacement, _organizer: DetachedOrganizer, stage_id: StageId, context: Context
) -> Response:
    """A file with several tracks and no `trackIndex` gets 422 with `details.tracks`."""
    content = uploads.require_content(await uploads.import_upload(context, body))
    async with context.open_transaction() as session:
        stage = await get_entity(session, Stage, stage_id)
        route = await service.save_route(
            session, stage=stage, content=content, now=context.get_time(), changes=body
        )
    # Not through the cache, which must hold committed versions only.
    return _respond_with_json(await asyncio.to_thread(presentation.serialize_route, route))


@router.patch("/routes/{routeId}", tags=["routes", "stages"])
async def update_route(
    body: RouteUpdate, route: ManagedRoute, context: Context, session: Session
) -> RouteOverview:
    await service.update_route(session, route=route, changes=body, now=context.get_time())
    await service.load_route_columns(session, route, ["overview"])
    return presentation.build_overview(route, include_hidden_waypoints=True)


@router.delete("/routes/{routeId}", status_code=204, tags=["routes", "stages", "console"])
async def delete_route(
    route: ManagedRoute, session: Session, version: Annotated[Version | None, Query()] = None
) -> None:
    await service.delete_route(session, route=route, version=version)
