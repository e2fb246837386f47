from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from dustline.auth.dependencies import Organizer, Viewer
from dustline.competitors.dependencies import VisibleCompetitor
from dustline.core.database import get_entity
from dustline.core.dependencies import Context, Session
from dustline.events.dependencies import VisibleEvent
from dustline.events.models import Event
from dustline.results.cache import create_response, get_cached_body
from dustline.routes.importer import MAX_WAYPOINT_COUNT
from dustline.splits import progress, tables
from dustline.splits.dependencies import StageRoute
from dustline.splits.models import SplitsVersion
from dustline.splits.schemas import CompetitorProgress, FieldProgress, SplitTable, WaypointReport
from dustline.stages.dependencies import VisibleStage

router = APIRouter(tags=["splits"])


@router.get("/stages/{stageId}/splits", response_model=SplitTable, tags=["routes"])
async def get_splits(
    request: Request,
    session: Session,
    stage: VisibleStage,
    route: StageRoute,
    category_id: Annotated[UUID | None, Query(alias="categoryId")] = None,
    split_index: Annotated[
        int | None, Query(alias="splitIndex", ge=0, le=MAX_WAYPOINT_COUNT)
    ] = None,
) -> Response | SplitTable:
    """The order at one split, or without `splitIndex` each vehicle's latest, furthest first."""
    if route is None:
        return SplitTable(points=[], rows=[])

    async def serialize_table() -> bytes:
        table = await tables.load_split_table(
            session, route, category_id=category_id, split_index=split_index
        )
        return table.model_dump_json().encode()

    event = await get_entity(session, Event, stage.event_id)
    splits = await session.get(SplitsVersion, event.id)
    version = (splits and splits.version, event.results_version, route.revision)
    key = ("splits", route.id, category_id, split_index)
    return create_response(request, await get_cached_body(key, version, serialize_table))


@router.get("/stages/{stageId}/unvalidated-waypoints", tags=["timing", "routes"])
async def get_waypoint_report(
    session: Session, _organizer: Organizer, route: StageRoute
) -> WaypointReport:
    """The waypoints that a vehicle has left behind without a recorded passage."""
    if route is None:
        return WaypointReport(missed_count=0, no_data_count=0, rows=[])
    return await tables.load_waypoint_report(session, route)


@router.get("/competitors/{competitorId}/stage-progress")
async def get_competitor_progress(
    context: Context, session: Session, viewer: Viewer, competitor: VisibleCompetitor
) -> CompetitorProgress:
    distance = await progress.find_stage_distance(session, competitor, viewer, context.get_time())
    return CompetitorProgress(progress=distance)


@router.get("/events/{eventId}/stage-progress")
async def get_field_progress(
    context: Context, session: Session, viewer: Viewer, event: VisibleEvent
) -> FieldProgress:
    return await progress.count_field_progress(session, event, viewer, context.get_time())
