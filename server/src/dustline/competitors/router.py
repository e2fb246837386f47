from fastapi import APIRouter

from dustline.competitors import service
from dustline.competitors.dependencies import ManagedCompetitor, VisibleCompetitor
from dustline.competitors.schemas import CompetitorCreate, CompetitorRead, CompetitorUpdate
from dustline.core.dependencies import Context, Session
from dustline.events.dependencies import ManagedEvent, VisibleEvent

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
    """Add a competitor who has no account."""
    competitor = await service.create_competitor(session, event_id=event.id, body=body)
    return service.describe_competitor(context.settings, competitor)


@router.get("/competitors/{competitorId}")
async def get_competitor(context: Context, competitor: VisibleCompetitor) -> CompetitorRead:
    return service.describe_competitor(context.settings, competitor)


@router.patch("/competitors/{competitorId}")
async def update_competitor(
    context: Context, session: Session, competitor: ManagedCompetitor, body: CompetitorUpdate
) -> CompetitorRead:
    await service.update_competitor(session, competitor=competitor, body=body)
    return service.describe_competitor(context.settings, competitor)


@router.delete("/competitors/{competitorId}", status_code=204)
async def delete_competitor(session: Session, competitor: ManagedCompetitor) -> None:
    """Refused while the competitor has times, fixes or a registration."""
    await service.delete_competitor(session, competitor=competitor)
