from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query

from dustline.auth.dependencies import Organizer, Viewer
from dustline.core.database import get_entity
from dustline.core.dependencies import Session
from dustline.core.schemas import Version
from dustline.events.access import get_visible_event
from dustline.events.models import Event

EventId = Annotated[UUID, Path(alias="eventId")]
ExpectedVersion = Annotated[Version | None, Query(description="Refused with 409 when stale.")]


async def load_visible_event(session: Session, viewer: Viewer, event_id: EventId) -> Event:
    return await get_visible_event(session, viewer, event_id)


async def load_managed_event(session: Session, _organizer: Organizer, event_id: EventId) -> Event:
    return await get_entity(session, Event, event_id)


VisibleEvent = Annotated[Event, Depends(load_visible_event)]
ManagedEvent = Annotated[Event, Depends(load_managed_event)]
