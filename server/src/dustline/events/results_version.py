from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.events.models import Event


async def mark_results_changed(session: AsyncSession, event_id: UUID) -> None:
    """Invalidate the event's cached results in every process when the transaction commits.

    Call it for any change that a result table shows: a time, stage, category or competitor.
    """
    await session.execute(
        update(Event).where(Event.id == event_id).values(results_version=Event.results_version + 1)
    )
