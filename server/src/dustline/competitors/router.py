from typing import Annotated

from fastapi import APIRouter, Query, Response, UploadFile

from dustline.categories.service import list_categories
from dustline.competitors import service
from dustline.competitors.dependencies import ManagedCompetitor, VisibleCompetitor
from dustline.competitors.export import write_entry_list
from dustline.competitors.importing import import_entry_list
from dustline.competitors.models import Competitor
from dustline.competitors.schemas import (
    CompetitorCreate,
    CompetitorRead,
    CompetitorUpdate,
    EntryImportReport,
)
from dustline.core.database import check_version
from dustline.core.dependencies import EXPORT_QUEUE, Context, Session
from dustline.events.dependencies import ExpectedVersion, ManagedEvent, VisibleEvent
from dustline.events.repeats import find_created_row
from dustline.media.service import delete_unused_media
from dustline.spreadsheets.limits import MAX_FILE_BYTES

router = APIRouter(tags=["competitors"])


@router.get("/events/{eventId}/competitors")
async def list_competitors(
    context: Context, session: Session, event: VisibleEvent
) -> list[CompetitorRead]:
    """Ordered by race number."""
    competitors = await service.list_competitors(session, event_id=event.id)
    return [service.describe_competitor(context.settings, c) for c in competitors]


@router.post("/events/{eventId}/competitors", status_code=201)
async def create_competitor(
    context: Context, session: Session, event: ManagedEvent, body: CompetitorCreate
) -> CompetitorRead:
    """Add a competitor without a registration."""
    if competitor := await find_created_row(session, Competitor, body, event.id):
        return await update_competitor(
            context, session, competitor, body.build_update(CompetitorUpdate)
        )
    competitor = await service.create_competitor(session, event_id=event.id, body=body)
    return service.describe_competitor(context.settings, competitor)


@router.get("/competitors/{competitorId}")
async def get_competitor(context: Context, competitor: VisibleCompetitor) -> CompetitorRead:
    return service.describe_competitor(context.settings, competitor)


@router.patch("/competitors/{competitorId}")
async def update_competitor(
    context: Context, session: Session, competitor: ManagedCompetitor, body: CompetitorUpdate
) -> CompetitorRead:
    previous_photo_id = competitor.photo_media_id
    await service.update_competitor(session, competitor=competitor, body=body)
    await delete_unused_media(context, session, [previous_photo_id])
    return service.describe_competitor(context.settings, competitor)


@router.delete("/competitors/{competitorId}", status_code=204)
async def delete_competitor(
    context: Context,
    session: Session,
    competitor: ManagedCompetitor,
    version: ExpectedVersion = None,
) -> None:
    """Refused while the competitor has times, fixes or a registration."""
    check_version(competitor, version)
    await service.delete_competitor(session, competitor=competitor)
    await delete_unused_media(context, session, [competitor.photo_media_id])


@router.post("/events/{eventId}/competitors/import", tags=["categories"])
async def import_competitors(
    session: Session,
    event: ManagedEvent,
    file: UploadFile,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> EntryImportReport:
    """A dry run reports problems with status 200; a real import refuses them with 422."""
    content = await file.read(MAX_FILE_BYTES + 1)
    return await import_entry_list(
        session, event_id=event.id, content=content, is_dry_run=is_dry_run
    )


@router.get(
    "/events/{eventId}/competitors/export",
    dependencies=[EXPORT_QUEUE],
    response_class=Response,
    responses={200: {"content": {"text/csv": {}}}},
)
async def export_competitors(session: Session, event: ManagedEvent) -> Response:
    """The entry list as a CSV file that the import accepts."""
    competitors = await service.list_competitors(session, event_id=event.id)
    categories = await list_categories(session, event_id=event.id)
    return Response(
        write_entry_list(competitors, {category.id: category.name for category in categories}),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="entry-list.csv"'},
    )
