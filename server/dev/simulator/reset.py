"""Returns the demo's live stage to its start, so that it can be raced again."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.plan import LIVE_EVENT, TIME_ZONE
from dustline.competitors.models import Competitor
from dustline.events.models import Event
from dustline.events.results_version import mark_results_changed
from dustline.splits.models import StageRun
from dustline.stages.models import Stage, StageStatus
from dustline.start_lists.models import StartTime
from dustline.timing.models import Penalty, StageTime, TimingChange
from dustline.tracking.models import Fix, LatestPosition


async def _move_remaining_stages(
    session: AsyncSession, event_id: UUID, first_start_at: datetime
) -> None:
    race_day = first_start_at.astimezone(TIME_ZONE).date()
    for plan in LIVE_EVENT.stages:
        if plan.day_offset >= 0:
            await session.execute(
                update(Stage)
                .where(Stage.event_id == event_id, Stage.number == plan.number)
                .values(date=race_day + timedelta(days=plan.day_offset))
            )
    end_date = race_day + timedelta(days=LIVE_EVENT.stages[-1].day_offset)
    await session.execute(update(Event).where(Event.id == event_id).values(end_date=end_date))


async def reset_stage(session: AsyncSession, *, stage: Stage, first_start_at: datetime) -> None:
    previous_start_at = await session.scalar(
        select(func.min(StartTime.start_at)).where(StartTime.stage_id == stage.id)
    )
    competitor_ids = select(Competitor.id).where(Competitor.event_id == stage.event_id)
    earliest_fix_at = (previous_start_at or first_start_at) - timedelta(minutes=5)
    await session.execute(
        delete(Fix).where(Fix.competitor_id.in_(competitor_ids), Fix.recorded_at >= earliest_fix_at)
    )
    await session.execute(delete(LatestPosition).where(LatestPosition.event_id == stage.event_id))
    for model in (StageTime, Penalty, TimingChange, StageRun):
        await session.execute(delete(model).where(model.stage_id == stage.id))
    stage.status = StageStatus.PROVISIONAL
    await _move_remaining_stages(session, stage.event_id, first_start_at)
    await mark_results_changed(session, stage.event_id)
