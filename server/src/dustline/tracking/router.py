from typing import Annotated

from fastapi import APIRouter, Query

from dustline.auth.dependencies import Credentials, SignedInUser
from dustline.competitors.dependencies import VisibleCompetitor
from dustline.core.dependencies import Context, Session
from dustline.events.dependencies import EventId, VisibleEvent
from dustline.tracking import service
from dustline.tracking.ingestion import ingest_own_fixes, queue_batch
from dustline.tracking.schemas import (
    FixAcknowledgement,
    FixBatch,
    PositionFix,
    Race,
    TrailFix,
    UtcInstant,
)

DEFAULT_TRAIL_FIX_COUNT = 2000
MAX_TRAIL_FIX_COUNT = 10_000

router = APIRouter()


@router.post("/events/{eventId}/fixes", tags=["positions"])
async def upload_fixes(
    context: Context, credentials: Credentials, event_id: EventId, batch: FixBatch
) -> FixAcknowledgement:
    """The same batch, checks and acknowledgement as the socket event `fix`."""
    access_token = credentials.credentials if credentials else None
    async with queue_batch(len(batch.fixes)):
        return await ingest_own_fixes(
            context, access_token=access_token, event_id=event_id, batch=batch
        )


@router.get("/events/{eventId}/positions", tags=["positions"])
async def list_positions(session: Session, event: VisibleEvent) -> list[PositionFix]:
    """The newest fix of each competitor."""
    return await service.list_positions(session, event_id=event.id)


@router.get("/competitors/{competitorId}/trail", tags=["positions"])
async def get_trail(
    session: Session,
    competitor: VisibleCompetitor,
    start: Annotated[UtcInstant | None, Query(alias="from")] = None,
    end: Annotated[UtcInstant | None, Query(alias="to")] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_TRAIL_FIX_COUNT)] = DEFAULT_TRAIL_FIX_COUNT,
) -> list[TrailFix]:
    """The newest `limit` fixes of the time range, in time order."""
    return await service.list_trail(
        session, competitor=competitor, start=start, end=end, limit=limit
    )


@router.get("/me/races", tags=["events", "competitors"])
async def list_my_races(session: Session, user: SignedInUser) -> list[Race]:
    """The events in which the user competes, the latest first."""
    return await service.list_own_races(session, user=user)
