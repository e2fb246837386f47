"""How far the vehicles are on the current stage."""

from datetime import datetime

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import User
from dustline.competitors.models import Competitor
from dustline.core.database import get_entity
from dustline.events.models import Event, EventStatus
from dustline.routes.access import can_read_route
from dustline.routes.models import Route
from dustline.splits.models import RunPhase, StageRun
from dustline.splits.schemas import FieldProgress, StageDistance
from dustline.stages.current import find_current_stage
from dustline.stages.queries import list_stages
from dustline.stages.schemas import StageRead
from dustline.timing.models import StageTime


async def get_current_stage(session: AsyncSession, event: Event, now: datetime) -> StageRead | None:
    return find_current_stage(event, await list_stages(session, event_ids=[event.id]), now)


async def _find_running_stage(
    session: AsyncSession, event: Event, viewer: User | None, now: datetime
) -> StageRead | None:
    """Return the current stage of a live event, if `viewer` may see its route."""
    stage = await get_current_stage(session, event, now)
    if event.status != EventStatus.LIVE or stage is None or stage.route_id is None:
        return None
    route = await get_entity(session, Route, stage.route_id)
    return stage if can_read_route(route, viewer, now) else None


async def find_stage_distance(
    session: AsyncSession, competitor: Competitor, viewer: User | None, now: datetime
) -> StageDistance | None:
    event = await get_entity(session, Event, competitor.event_id)
    stage = await _find_running_stage(session, event, viewer, now)
    run = await session.get(StageRun, (stage.id, competitor.id)) if stage else None
    if stage is None or run is None or run.phase == RunPhase.NOT_STARTED:
        return None
    return StageDistance(
        stage_number=stage.number,
        phase=run.phase,
        distance_km=run.distance_km,
        length_km=stage.length_km or 0,
    )


async def count_field_progress(
    session: AsyncSession, event: Event, viewer: User | None, now: datetime
) -> FieldProgress:
    stage = await _find_running_stage(session, event, viewer, now)
    has_time = exists().where(
        StageTime.stage_id == StageRun.stage_id, StageTime.competitor_id == StageRun.competitor_id
    )
    on_stage_count = stage and await session.scalar(
        select(func.count()).where(
            StageRun.stage_id == stage.id, StageRun.phase == RunPhase.ON_STAGE, ~has_time
        )
    )
    competitor_count = await session.scalar(
        select(func.count()).where(Competitor.event_id == event.id)
    )
    return FieldProgress(on_stage_count=on_stage_count or 0, competitor_count=competitor_count or 0)
