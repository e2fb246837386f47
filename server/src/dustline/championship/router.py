from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response

from dustline.championship import service
from dustline.championship.export import build_standings_sheet
from dustline.championship.schemas import PointsTableRead, PointsTableWrite, Standings
from dustline.core.database import get_entity
from dustline.core.dependencies import EXPORT_QUEUE, Session
from dustline.events.dependencies import ManagedEvent, VisibleEvent
from dustline.events.models import Series
from dustline.results.cache import create_response
from dustline.results.export import (
    EXPORT_RESPONSES,
    ExportFormatQuery,
    create_export_response,
    render_sheet,
)

router = APIRouter(tags=["championship"])


def _serialize_standings(standings: Standings) -> bytes:
    return standings.model_dump_json().encode()


@router.get("/events/{eventId}/points-table")
async def get_points_table(session: Session, event: VisibleEvent) -> PointsTableRead:
    return await service.load_points_table(session, event=event)


@router.put("/events/{eventId}/points-table")
async def save_points_table(
    session: Session, event: ManagedEvent, values: PointsTableWrite
) -> PointsTableRead:
    await service.save_points_table(session, event=event, values=values)
    return await service.load_points_table(session, event=event)


@router.get("/series/{seriesId}/standings", response_model=Standings, tags=["events"])
async def get_series_standings(
    request: Request, session: Session, series_id: Annotated[UUID, Path(alias="seriesId")]
) -> Response:
    series = await get_entity(session, Series, series_id)
    body = await service.get_standings_view(session, series, "json", _serialize_standings)
    return create_response(request, body)


@router.get("/events/{eventId}/standings", response_model=Standings, tags=["events"])
async def get_event_standings(request: Request, session: Session, event: VisibleEvent) -> Response:
    """The standings of the event's series, or of the event alone if it has none."""
    championship = await service.get_championship(session, event)
    body = await service.get_standings_view(session, championship, "json", _serialize_standings)
    return create_response(request, body)


@router.get(
    "/events/{eventId}/standings/export",
    dependencies=[EXPORT_QUEUE],
    response_class=Response,
    responses=EXPORT_RESPONSES,
)
async def export_standings(
    request: Request, session: Session, event: VisibleEvent, export_format: ExportFormatQuery
) -> Response:
    body = await service.get_standings_view(
        session,
        await service.get_championship(session, event),
        export_format,
        lambda standings: render_sheet(build_standings_sheet(standings), export_format),
    )
    return create_export_response(request, body, export_format, file_stem="standings")
