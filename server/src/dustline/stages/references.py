from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.errors import InvalidInputError
from dustline.stages.models import Stage


async def check_stage_reference(
    session: AsyncSession, event_id: UUID, stage_id: UUID | None
) -> None:
    """Refuse a request's optional `stageId` unless it names a stage of the event."""
    if stage_id is None:
        return
    stage = await session.get(Stage, stage_id)
    if stage is None or stage.event_id != event_id:
        raise InvalidInputError(
            "stage_not_in_event",
            f"stageId={stage_id} is not a stage of event_id={event_id}",
            fields={"stageId": "stage_not_in_event"},
        )
