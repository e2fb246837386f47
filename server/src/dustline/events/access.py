"""A draft event, and everything under it, exists for organizers only."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import User, is_organizer
from dustline.core.database import get_entity
from dustline.core.errors import NotFoundError
from dustline.events.models import Event, EventChild, EventStatus

EventChildT = TypeVar("EventChildT", bound=EventChild)


async def get_visible_event(session: AsyncSession, viewer: User | None, event_id: UUID) -> Event:
    event = await get_entity(session, Event, event_id)
    if event.status == EventStatus.DRAFT and not is_organizer(viewer):
        raise NotFoundError("not_found", f"Event id={event_id} does not exist")
    return event


async def get_visible_child(
    session: AsyncSession, viewer: User | None, model: type[EventChildT], child_id: UUID
) -> EventChildT:
    child = await get_entity(session, model, child_id)
    await get_visible_event(session, viewer, child.event_id)
    return child
