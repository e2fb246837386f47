from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from dustline.competitors.dependencies import VisibleCompetitor
from dustline.core.database import get_entity
from dustline.core.dependencies import EXPORT_QUEUE, Session
from dustline.core.schemas import OptionalId
from dustline.events.dependencies import VisibleEvent
from dustline.events.models import Event
from dustline.results import service
from dustline.results.cache import create_response
from dustline.results.export import (
    EXPORT_RESPONSES,
    ExportFormatQuery,
    build_result_sheet,
    create_export_response,
    render_sheet,
)
from dustline.results.profile import build_competitor_results
from dustline.results.schemas import CompetitorResults, EventLeader, EventProgress, ResultTable
from dustline.results.snapshot import EventSnapshot
from dustline.results.tables import build_event_progress, build_overall_table, build_stage_table
from dustline.stages.dependencies import VisibleStage

router = APIRouter(tags=["results", "competitors", "stages"])

CategoryFilter = Annotated[OptionalId, Query(alias="categoryId")]
LastStageFilter = Annotated[OptionalId, Query(alias="throughStageId")]


@router.get("/stages/{stageId}/results", response_model=ResultTable)
async def get_stage_results(
    request: Request, session: Session, stage: VisibleStage, category_id: CategoryFilter = None
) -> Response:
    event = await get_entity(session, Event, stage.event_id)
    build = partial(build_stage_table, stage_id=stage.id, category_id=category_id)
    body = await service.get_json_view(session, event, ("stage", stage.id, category_id), build)
    return create_response(request, body)


@router.get("/events/{eventId}/results", response_model=ResultTable)
async def get_overall_results(
    request: Request,
    session: Session,
    event: VisibleEvent,
    category_id: CategoryFilter = None,
    through_stage_id: LastStageFilter = None,
) -> Response:
    build = partial(build_overall_table, through_stage_id=through_stage_id, category_id=category_id)
    key = ("overall", through_stage_id, category_id)
    return create_response(request, await service.get_json_view(session, event, key, build))


@router.get("/events/{eventId}/progress", response_model=EventProgress)
async def get_event_progress(request: Request, session: Session, event: VisibleEvent) -> Response:
    body = await service.get_json_view(session, event, "progress", build_event_progress)
    return create_response(request, body)


@router.get("/competitors/{competitorId}/results", response_model=CompetitorResults)
async def get_competitor_results(
    request: Request, session: Session, competitor: VisibleCompetitor
) -> Response:
    event = await get_entity(session, Event, competitor.event_id)
    build = partial(
        build_competitor_results,
        race_number=competitor.race_number,
        category_id=competitor.category_id,
    )
    key = ("competitor", competitor.race_number, competitor.category_id)
    body = await service.get_json_view(session, event, key, build)
    return create_response(request, body)


@router.get("/leaders", tags=["events"])
async def list_event_leaders(session: Session) -> list[EventLeader]:
    return await service.list_event_leaders(session)


@router.get(
    "/stages/{stageId}/results/export",
    dependencies=[EXPORT_QUEUE],
    response_class=Response,
    responses=EXPORT_RESPONSES,
)
async def export_stage_results(
    request: Request,
    session: Session,
    stage: VisibleStage,
    export_format: ExportFormatQuery,
    category_id: CategoryFilter = None,
) -> Response:
    event = await get_entity(session, Event, stage.event_id)

    def render(snapshot: EventSnapshot) -> bytes:
        table = build_stage_table(snapshot, stage_id=stage.id, category_id=category_id)
        sheet = build_result_sheet(
            snapshot, table, event_name=event.name, category_id=category_id, is_overall=False
        )
        return render_sheet(sheet, export_format)

    key = ("stage", stage.id, category_id, export_format)
    body = await service.get_rendered_view(session, event, key, render)
    return create_export_response(request, body, export_format, file_stem=f"stage-{stage.number}")


@router.get(
    "/events/{eventId}/results/export",
    dependencies=[EXPORT_QUEUE],
    response_class=Response,
    responses=EXPORT_RESPONSES,
)
async def export_overall_results(
    request: Request,
    session: Session,
    event: VisibleEvent,
    export_format: ExportFormatQuery,
    category_id: CategoryFilter = None,
    through_stage_id: LastStageFilter = None,
) -> Response:
    def render(snapshot: EventSnapshot) -> bytes:
        table = build_overall_table(
            snapshot, through_stage_id=through_stage_id, category_id=category_id
        )
        sheet = build_result_sheet(
            snapshot, table, event_name=event.name, category_id=category_id, is_overall=True
        )
        return render_sheet(sheet, export_format)

    key = ("overall", through_stage_id, category_id, export_format)
    body = await service.get_rendered_view(session, event, key, render)
    return create_export_response(request, body, export_format, file_stem="overall")
