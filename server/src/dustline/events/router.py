from enum import Enum

from fastapi import APIRouter

from dustline.auth.dependencies import Organizer, Viewer
from dustline.auth.models import is_organizer
from dustline.core.database import check_version
from dustline.core.dependencies import Context, Session
from dustline.events import queries, service
from dustline.events.dependencies import ExpectedVersion, ManagedEvent, VisibleEvent
from dustline.events.models import Event
from dustline.events.repeats import find_created_row
from dustline.events.schemas import EventCreate, EventRead, EventSummary, EventUpdate
from dustline.media.service import delete_unused_media

# An event's summary counts these, so the app refetches it when one of them changes.
SUMMARY_TAGS: list[str | Enum] = ["series", "stages", "routes", "competitors"]

router = APIRouter(tags=["events"])


@router.get("/events", tags=SUMMARY_TAGS)
async def list_events(context: Context, session: Session, viewer: Viewer) -> list[EventSummary]:
    """Newest first. Drafts are listed for organizers only."""
    return await queries.list_events(context, session, include_drafts=is_organizer(viewer))


@router.post("/events", status_code=201)
async def create_event(
    context: Context, session: Session, _organizer: Organizer, body: EventCreate
) -> EventRead:
    if event := await find_created_row(session, Event, body):
        return await update_event(context, session, event, body.build_update(EventUpdate))
    event = await service.create_event(session, body=body, now=context.get_time())
    return await queries.describe_event(context, session, event)


@router.get("/events/{eventId}", tags=SUMMARY_TAGS)
async def get_event(context: Context, session: Session, event: VisibleEvent) -> EventRead:
    return await queries.describe_event(context, session, event)


@router.patch("/events/{eventId}")
async def update_event(
    context: Context, session: Session, event: ManagedEvent, body: EventUpdate
) -> EventRead:
    """Finishing an event also closes its registration."""
    previous_media_ids = [event.cover_media_id, event.rulebook_media_id]
    await service.update_event(session, event=event, body=body, now=context.get_time())
    await delete_unused_media(context, session, previous_media_ids)
    return await queries.describe_event(context, session, event)


@router.delete("/events/{eventId}", status_code=204)
async def delete_event(
    session: Session, event: ManagedEvent, version: ExpectedVersion = None
) -> None:
    """Refused while the event has times, fixes or registrations."""
    check_version(event, version)
    await service.delete_event(session, event=event)
