"""Samples the trails of a stage by time window."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.database import get_entity
from dustline.events.models import Event
from dustline.replay.schemas import Replay, ReplayRun, ReplayTrack, ReplayWindow
from dustline.splits.models import RunPhase, StageRun
from dustline.splits.windows import load_schedule
from dustline.stages.models import Stage

# A sample is at most 28 bytes of JSON, which keeps a window of 500 vehicles under 800 KB.
MAX_WINDOW_SAMPLE_COUNT = 24_000
MIN_STEP_S = 5
# Keeps the fix before an interpolated start time.
START_MARGIN = timedelta(minutes=1)
# A crew that retires may share its position until the next day.
RETIREMENT_MARGIN = timedelta(minutes=30)

_SELECT_TRAIL_BOUNDS = text("""
    SELECT run.competitor_id, trail.first_at, trail.last_at
    FROM unnest(
        CAST(:competitor_ids AS uuid[]),
        CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[])
    ) AS run (competitor_id, start_at, end_at)
    CROSS JOIN LATERAL (
        SELECT min(recorded_at) AS first_at, max(recorded_at) AS last_at FROM fixes
        WHERE competitor_id = run.competitor_id AND recorded_at BETWEEN run.start_at AND run.end_at
    ) AS trail
    WHERE trail.first_at < trail.last_at
""")

# One index lookup per sample, so the cost depends on neither the span nor the fix rate.
_SELECT_TRACKS = text("""
    SELECT run.competitor_id,
        array_agg(CAST(extract(epoch FROM recorded_at - run.origin) AS int) ORDER BY recorded_at)
            AS times_s,
        array_agg(round(lat * 1e5) / 1e5 ORDER BY recorded_at) AS lats,
        array_agg(round(lng * 1e5) / 1e5 ORDER BY recorded_at) AS lngs
    FROM unnest(
        CAST(:competitor_ids AS uuid[]), CAST(:origins AS timestamptz[]),
        CAST(:firsts AS timestamptz[]), CAST(:lasts AS timestamptz[])
    ) AS run (competitor_id, origin, first_at, last_at)
    CROSS JOIN LATERAL (
        SELECT fix.* FROM unnest(CAST(:offsets AS interval[])) AS sample (time_offset)
        CROSS JOIN LATERAL (
            SELECT recorded_at, lat, lng FROM fixes
            WHERE competitor_id = run.competitor_id AND recorded_at
                BETWEEN run.first_at AND least(run.origin + time_offset, run.last_at)
            ORDER BY recorded_at DESC LIMIT 1
        ) AS fix
        UNION (
            SELECT recorded_at, lat, lng FROM fixes
            WHERE competitor_id = run.competitor_id AND recorded_at
                BETWEEN greatest(run.origin + :end_offset, run.first_at) AND run.last_at
            ORDER BY recorded_at LIMIT 1
        )
    ) AS samples
    GROUP BY run.competitor_id
""")


class Trail(NamedTuple):
    competitor_id: UUID
    start_at: datetime
    first_fix_at: datetime
    last_fix_at: datetime


def _find_end_time(run: StageRun) -> datetime | None:
    if run.phase == RunPhase.FINISHED:
        return run.last_fix_at
    return min(run.advanced_at + RETIREMENT_MARGIN, run.window_end) if run.advanced_at else None


async def list_trails(session: AsyncSession, stage: Stage) -> list[Trail]:
    """Return each competitor's time on the stage, without the liaisons where the run is known."""
    schedule = await load_schedule(session, await get_entity(session, Event, stage.event_id))
    rows = await session.execute(
        select(Competitor.id, StageRun)
        .outerjoin(
            StageRun, and_(StageRun.competitor_id == Competitor.id, StageRun.stage_id == stage.id)
        )
        .where(Competitor.event_id == stage.event_id)
    )
    ranges: dict[UUID, tuple[datetime, datetime]] = {}
    start_times: dict[UUID, datetime | None] = {}
    for competitor_id, run in rows:
        if run and run.phase == RunPhase.NOT_STARTED:
            continue
        start, end = schedule.get_window(stage, competitor_id)
        started_at = run.started_at if run else None
        ended_at = _find_end_time(run) if run else None
        ranges[competitor_id] = (
            started_at - START_MARGIN if started_at else start,
            ended_at or end,
        )
        start_times[competitor_id] = schedule.start_times.get((stage.id, competitor_id), started_at)
    bounds = await session.execute(
        _SELECT_TRAIL_BOUNDS,
        {
            "competitor_ids": list(ranges),
            "starts": [start for start, _ in ranges.values()],
            "ends": [end for _, end in ranges.values()],
        },
    )
    return [Trail(key, start_times[key] or first, first, last) for key, first, last in bounds]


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


async def load_window(
    session: AsyncSession, trails: Sequence[Trail], *, from_s: int, span_s: int, is_aligned: bool
) -> ReplayWindow:
    """Times count from the first start, or with `is_aligned` from each competitor's own."""
    step_s = max(MIN_STEP_S, math.ceil(span_s * len(trails) / MAX_WINDOW_SAMPLE_COUNT))
    first_start_at = min((trail.start_at for trail in trails), default=None)
    offsets_s = [*range(from_s, from_s + span_s, step_s), from_s + span_s]
    rows = await session.execute(
        _SELECT_TRACKS,
        {
            "competitor_ids": [trail.competitor_id for trail in trails],
            "origins": [trail.start_at if is_aligned else first_start_at for trail in trails],
            "firsts": [trail.first_fix_at for trail in trails],
            "lasts": [trail.last_fix_at for trail in trails],
            "offsets": [timedelta(seconds=offset_s) for offset_s in offsets_s],
            "end_offset": timedelta(seconds=from_s + span_s),
        },
    )
    return ReplayWindow(step_s=step_s, tracks=[ReplayTrack.model_validate(row) for row in rows])
