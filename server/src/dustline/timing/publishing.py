from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.events.models import Event, EventStatus
from dustline.realtime.publishing import get_event_room, publish_change, publish_message
from dustline.timing.schemas import ResultMessage, StageTimeRead


async def publish_result(
    session: AsyncSession,
    event: Event,
    *,
    stage_id: UUID | None = None,
    time: StageTimeRead | None = None,
) -> None:
    message = ResultMessage(event_id=event.id, stage_id=stage_id, time=time)
    await publish_message(session, get_event_room(event.id), "result", message)
    if event.status == EventStatus.FINISHED and event.series_id:
        # The standings that this round feeds are also open in the other rounds' rooms.
        other_round_ids = await session.scalars(
            select(Event.id).where(Event.series_id == event.series_id, Event.id != event.id)
        )
        for round_id in other_round_ids.all():
            await publish_change(session, round_id, "championship")
