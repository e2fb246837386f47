from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.events.models import Event, EventStatus
from dustline.realtime.publishing import get_event_room, publish_change, publish_message
from dustline.timing.schemas import ResultMessage, StageTimeMessage, StageTimeRead


async def publish_result(
    session: AsyncSession,
    event: Event,
    *,
    stage_id: UUID | None = None,
    time: StageTimeRead | None = None,
) -> None:
    # Spectators stay in the room of an event that is taken back to draft.
    is_public = event.status != EventStatus.DRAFT
    message = (
        StageTimeMessage(event_id=event.id, **dict(time))
        if time and is_public
        else ResultMessage(event_id=event.id, stage_id=stage_id)
    )
    await publish_message(session, get_event_room(event.id), "result", message)
    if event.status == EventStatus.FINISHED:
        await announce_series_standings(session, event)


async def announce_series_standings(session: AsyncSession, event: Event) -> None:
    """The standings that `event` feeds are also open in the rooms of the other rounds."""
    if event.series_id:
        other_round_ids = await session.scalars(
            select(Event.id).where(Event.series_id == event.series_id, Event.id != event.id)
        )
        for round_id in other_round_ids.all():
            await publish_change(session, round_id, "championship")
