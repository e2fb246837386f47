"""The tags name what each response is computed from, so that the app refetches it."""

from fastapi import APIRouter

from dustline.auth.dependencies import Organizer
from dustline.console import service
from dustline.console.schemas import ConsoleSummary, WaitingCount
from dustline.core.dependencies import Session
from dustline.events.dependencies import ManagedEvent

router = APIRouter()


@router.get("/console/waiting", tags=["registrations"])
async def list_waiting_counts(session: Session, _organizer: Organizer) -> list[WaitingCount]:
    """One item for each event that has something waiting."""
    return await service.list_waiting_counts(session)


@router.get(
    "/events/{eventId}/console",
    tags=["events", "categories", "logistics", "schedule", "stages", "routes"],
)
async def get_console_summary(session: Session, event: ManagedEvent) -> ConsoleSummary:
    return await service.summarize_event(session, event=event)
