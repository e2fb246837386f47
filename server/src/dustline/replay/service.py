"""Samples the trails of a stage by time window."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.database import get_entity
from dustline.events.models import Event
from dustline.replay import queries
from dustline.replay.schemas import Replay, ReplayRun
from dustline.splits.models import StageRun
from dustline.splits.windows import load_schedule
from dustline.stages.models import Stage
from dustline.start_lists.models import StartTime

# A sample is at most 28 bytes of JSON, which keeps a window of 500 vehicles under 800 KB.
MAX_WINDOW_SAMPLE_COUNT = 24_000
MIN_STEP_S = 5
# Beyond this, an index lookup per step costs less than reading every fix.
MAX_SCANNED_STEP_S = 60
# Keeps the fix before an interpolated start time.
START_MARGIN = timedelta(minutes=1)
# A crew that retires may share its position until the next day.
RETIREMENT_MARGIN = timedelta(minutes=30)


class Trail(NamedTuple):
    competitor_id: UUID
    start_at: datetime
    first_fix_at: datetime
    last_fix_at: datetime


async def _list_windows_without_runs(session: AsyncSession, stage: Stage) -> list[dict[str, Any]]:
    has_run = exists().where(StageRun.stage_id == stage.id, StageRun.competitor_id == Competitor.id)
    select_ids = select(Competitor.id).where(Competitor.event_id == stage.event_id, ~has_run)
    schedule = await load_schedule(
        session,
        await get_entity(session, Event, stage.event_id),
        Stage.number >= stage.number,
        StartTime.competitor_id.in_(select_ids),
    )
    return [
        {"competitor_id": competitor_id, **schedule.get_window(stage, competitor_id)._asdict()}
        for competitor_id in await session.scalars(select_ids)
    ]


async def list_trails(session: AsyncSession, stage: Stage) -> list[Trail]:
    """Return each competitor's time on the stage, without the liaisons where the run is known."""
    rows = await session.execute(
        queries.SELECT_TRAILS,
        {
            "stage_id": stage.id,
            "windows": orjson.dumps(await _list_windows_without_runs(session, stage)).decode(),
            "start_margin": START_MARGIN,
            "retirement_margin": RETIREMENT_MARGIN,
        },
    )
    return [Trail(*row) for row in rows.all()]


def _measure_duration_s(start: datetime, end: datetime) -> int:
    return max(math.ceil((end - start).total_seconds()), 0)


def describe_replay(trails: Sequence[Trail]) -> Replay:
    if not trails:
        return Replay(start_at=None, duration_s=0, runs=[])
    start_at = min(trail.start_at for trail in trails)
    return Replay(
        start_at=start_at,
        duration_s=_measure_duration_s(start_at, max(trail.last_fix_at for trail in trails)),
        runs=[
            ReplayRun(
                competitor_id=trail.competitor_id,
                duration_s=_measure_duration_s(trail.start_at, trail.last_fix_at),
            )
            for trail in trails
        ],
    )


async def load_window_json(
    session: AsyncSession, trails: Sequence[Trail], *, from_s: int, span_s: int, is_aligned: bool
) -> str:
    """Times count from the first start, or with `is_aligned` from each competitor's own."""
    step_s = max(MIN_STEP_S, math.ceil(span_s * len(trails) / MAX_WINDOW_SAMPLE_COUNT))
    first_start_at = min((trail.start_at for trail in trails), default=None)
    common_start = {} if is_aligned else {"start_at": first_start_at}
    is_dense = step_s <= MAX_SCANNED_STEP_S
    result = await session.execute(
        queries.SELECT_WINDOW_BY_SCAN if is_dense else queries.SELECT_WINDOW_BY_LOOKUP,
        {
            "trails": orjson.dumps([trail._asdict() | common_start for trail in trails]).decode(),
            "from_s": from_s,
            "to_s": from_s + span_s,
            "step_s": step_s,
        },
    )
    return str(result.scalar_one())
