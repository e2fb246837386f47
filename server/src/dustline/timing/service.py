"""Edits of stage times, penalties and the stage status."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.database import check_version, compare_versions, get_entity
from dustline.core.errors import ConflictError, InvalidFieldError, NotFoundError
from dustline.events.models import Event
from dustline.events.results_version import mark_results_changed
from dustline.realtime.publishing import publish_change
from dustline.stages.models import Stage, StageStatus
from dustline.timing.ledger import ChangeOrigin, StageLedger
from dustline.timing.models import Penalty, StageTime
from dustline.timing.publishing import publish_result
from dustline.timing.schemas import PenaltyCreate, StageStatusWrite, StageTimeRead, StageTimeWrite


async def begin_timing_edit(session: AsyncSession, stage: Stage) -> Event:
    """Lock the event by incrementing its results version, then lock and reload `stage`."""
    await mark_results_changed(session, stage.event_id)
    await get_entity(session, Stage, stage.id, for_update=True)
    return await get_entity(session, Event, stage.event_id)


def check_stage_editable(stage: Stage) -> None:
    if stage.status != StageStatus.PROVISIONAL:
        raise ConflictError(
            f"stage_{stage.status}", f"status={stage.status} must be provisional to edit times"
        )


async def check_competitor_entered(
    session: AsyncSession, stage: Stage, competitor_id: UUID
) -> None:
    competitor = await get_entity(session, Competitor, competitor_id)
    if competitor.event_id != stage.event_id:
        raise NotFoundError("not_found", f"Competitor id={competitor_id} is in another event")


async def open_ledger(
    session: AsyncSession, stage: Stage, competitor_ids: Collection[UUID], origin: ChangeOrigin
) -> StageLedger:
    ledger = StageLedger(session, stage, origin)
    await ledger.load_competitors(competitor_ids)
    return ledger


async def save_stage_time(
    session: AsyncSession,
    *,
    stage: Stage,
    competitor_id: UUID,
    values: StageTimeWrite,
    origin: ChangeOrigin,
) -> StageTimeRead:
    event = await begin_timing_edit(session, stage)
    await check_competitor_entered(session, stage, competitor_id)
    ledger = await open_ledger(session, stage, [competitor_id], origin)
    time = ledger.times.get(competitor_id)
    is_same_penalty = values.penalty_ms in (None, ledger.sum_penalties(competitor_id))
    if time and (time.status, time.time_ms) == (values.status, values.time_ms) and is_same_penalty:
        # A resend after a lost response, or a second official who agrees, is no conflict.
        return _describe_time(ledger, time)
    check_stage_editable(stage)
    compare_versions(time.version if time else 0, values.version)
    time = ledger.set_time(competitor_id, values.status, values.time_ms)
    if values.penalty_ms is not None:
        await ledger.set_penalty_total(competitor_id, values.penalty_ms)
    ledger.check_total(competitor_id)
    await session.flush()
    saved_time = _describe_time(ledger, time)
    await publish_result(session, event, stage_id=stage.id, time=saved_time)
    return saved_time


async def delete_stage_time(
    session: AsyncSession,
    *,
    stage: Stage,
    competitor_id: UUID,
    version: int | None,
    origin: ChangeOrigin,
) -> None:
    event = await begin_timing_edit(session, stage)
    check_stage_editable(stage)
    ledger = await open_ledger(session, stage, [competitor_id], origin)
    if competitor_id in ledger.times:
        compare_versions(ledger.times[competitor_id].version, version)
        await ledger.remove_time(competitor_id)
        await publish_result(session, event, stage_id=stage.id)


async def create_penalty(
    session: AsyncSession, *, stage: Stage, values: PenaltyCreate, origin: ChangeOrigin
) -> Penalty:
    if values.duration_ms == 0:
        raise InvalidFieldError("durationMs", "invalid", "durationMs must not be 0")
    event = await begin_timing_edit(session, stage)
    await check_competitor_entered(session, stage, values.competitor_id)
    penalty = await session.get(Penalty, values.id) if values.id else None
    if penalty and (penalty.stage_id, penalty.competitor_id) != (stage.id, values.competitor_id):
        raise InvalidFieldError("id", "invalid", f"id={values.id} belongs to another stage time")
    if penalty and (penalty.duration_ms, penalty.reason) == (values.duration_ms, values.reason):
        return penalty
    check_stage_editable(stage)
    ledger = await open_ledger(session, stage, [values.competitor_id], origin)
    if penalty:
        ledger.correct_penalty(penalty, values.duration_ms, values.reason)
    else:
        penalty = ledger.add_penalty(
            values.competitor_id, values.duration_ms, values.reason, penalty_id=values.id
        )
    ledger.check_total(values.competitor_id)
    await publish_result(session, event, stage_id=stage.id)
    return penalty


async def delete_penalty(
    session: AsyncSession, *, stage: Stage, penalty_id: UUID, origin: ChangeOrigin
) -> None:
    event = await begin_timing_edit(session, stage)
    check_stage_editable(stage)
    penalty = await get_entity(session, Penalty, penalty_id)
    if penalty.stage_id != stage.id:
        raise NotFoundError("not_found", f"Penalty id={penalty_id} is on another stage")
    ledger = await open_ledger(session, stage, [penalty.competitor_id], origin)
    await ledger.remove_penalty(penalty)
    ledger.check_total(penalty.competitor_id)
    await publish_result(session, event, stage_id=stage.id)


async def list_penalties(session: AsyncSession, *, competitor_id: UUID) -> list[Penalty]:
    penalties = await session.scalars(
        select(Penalty)
        .join(Stage)
        .where(Penalty.competitor_id == competitor_id)
        .order_by(Stage.number, Penalty.created_at, Penalty.id)
    )
    return list(penalties)


async def set_stage_status(
    session: AsyncSession, *, stage: Stage, values: StageStatusWrite, origin: ChangeOrigin
) -> None:
    event = await begin_timing_edit(session, stage)
    check_version(stage, values.version)
    StageLedger(session, stage, origin).set_stage_status(values.status)
    await publish_result(session, event, stage_id=stage.id)
    await publish_change(session, event.id, "stages")


def _describe_time(ledger: StageLedger, time: StageTime) -> StageTimeRead:
    return StageTimeRead(
        id=time.id,
        stage_id=time.stage_id,
        competitor_id=time.competitor_id,
        status=time.status,
        time_ms=time.time_ms,
        penalty_ms=ledger.sum_penalties(time.competitor_id),
        version=time.version,
    )
