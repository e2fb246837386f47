from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.errors import ConflictError
from dustline.events.editing import (
    announce_change,
    apply_update,
    count_rows,
    delete_unless_referenced,
    lock_event,
)
from dustline.stages.models import Stage
from dustline.stages.schemas import StageCreate, StageUpdate
from dustline.timing.models import Penalty, StageTime


async def _check_number_is_free(session: AsyncSession, event_id: UUID, number: int) -> None:
    if await count_rows(session, Stage.event_id == event_id, Stage.number == number):
        raise ConflictError(
            "stage_number_taken",
            f"number={number} is used by another stage of the event",
            fields={"number": "stage_number_taken"},
        )


async def create_stage(session: AsyncSession, *, event_id: UUID, body: StageCreate) -> Stage:
    await lock_event(session, event_id)
    await _check_number_is_free(session, event_id, body.number)
    stage = Stage(event_id=event_id, **dict(body))
    session.add(stage)
    await announce_change(session, event_id, "stages", affects_results=True)
    return stage


async def update_stage(session: AsyncSession, *, stage: Stage, body: StageUpdate) -> None:
    await lock_event(session, stage.event_id)
    if body.number is not None and body.number != stage.number:
        await _check_number_is_free(session, stage.event_id, body.number)
    apply_update(stage, body)
    await announce_change(session, stage.event_id, "stages", affects_results=True)


async def delete_stage(session: AsyncSession, *, stage: Stage) -> None:
    await lock_event(session, stage.event_id)
    dependents = {
        "stage_has_results": StageTime.stage_id == stage.id,
        "stage_has_penalties": Penalty.stage_id == stage.id,
    }
    await delete_unless_referenced(session, stage, dependents)
    await announce_change(session, stage.event_id, "stages", affects_results=True)
