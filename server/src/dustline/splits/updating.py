"""Brings the stored runs of a batch of competitors up to date with their fixes."""

from collections.abc import Mapping
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from dustline.routes.models import Route
from dustline.splits.course import Course, load_course
from dustline.splits.legs import TrackPoint
from dustline.splits.models import RunPhase, StageRun
from dustline.splits.run_state import RunState, advance_run
from dustline.splits.windows import TimeWindow
from dustline.tracking.models import Fix

_SELECT_NEW_FIXES = text("""
    SELECT run.competitor_id, fix.recorded_at, fix.lat, fix.lng, fix.speed_kmh
    FROM unnest(
        CAST(:competitor_ids AS uuid[]),
        CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[])
    ) AS run (competitor_id, start_at, end_at)
    CROSS JOIN LATERAL (
        SELECT * FROM fixes
        WHERE competitor_id = run.competitor_id
            AND recorded_at > run.start_at AND recorded_at < run.end_at
        ORDER BY recorded_at
    ) AS fix
    ORDER BY fix.recorded_at
""")


def _convert_to_instant(time_s: float | None) -> datetime | None:
    return None if time_s is None else datetime.fromtimestamp(time_s, UTC)


async def _can_resume(
    session: AsyncSession, run: StageRun, route: Route, window: TimeWindow, earliest_at: datetime
) -> bool:
    if run.route_revision != route.revision or (run.window_start, run.window_end) != window:
        return False
    if run.last_fix_at is None or earliest_at > run.last_fix_at:
        return True
    # The late fixes may all belong to an earlier stage.
    fix_count = await session.scalar(
        select(func.count()).where(
            Fix.competitor_id == run.competitor_id,
            Fix.recorded_at > window.start,
            Fix.recorded_at <= run.last_fix_at,
        )
    )
    return fix_count == run.fix_count


def _store_state(run: StageRun, state: RunState, course: Course) -> None:
    run.state = state.model_dump(mode="json", exclude_defaults=True)
    run.phase = state.phase
    run.distance_km = round((state.along_m or 0) / 1000, 1)
    run.route_offset_m = round(state.offset_m) if course.has_line else None
    run.started_at = _convert_to_instant(state.started_s)
    run.advanced_at = _convert_to_instant(state.advanced_s)
    run.moved_at = _convert_to_instant(state.moved_fix.time_s if state.moved_fix else None)


async def update_runs(
    session: AsyncSession,
    *,
    route: Route,
    windows: Mapping[UUID, TimeWindow],
    earliest_times: Mapping[UUID, datetime],
) -> None:
    """Continue each run from its last fix, or repeat it if an earlier fix has arrived.

    Both mappings are by competitor id; `earliest_times` has the time of the earliest new fix.
    """
    course = await load_course(session, route)
    stored_runs = await session.scalars(
        select(StageRun)
        .where(StageRun.stage_id == route.stage_id, StageRun.competitor_id.in_(windows))
        .options(undefer(StageRun.state))
    )
    runs = {run.competitor_id: run for run in stored_runs}
    states: dict[UUID, RunState] = {}
    for competitor_id, window in windows.items():
        run = runs.get(competitor_id)
        if run and await _can_resume(session, run, route, window, earliest_times[competitor_id]):
            if run.phase != RunPhase.FINISHED:
                states[competitor_id] = RunState.model_validate(run.state)
            continue
        run = runs[competitor_id] = run or StageRun(
            stage_id=route.stage_id, competitor_id=competitor_id, route_id=route.id
        )
        run.route_revision, run.fix_count, run.last_fix_at = route.revision, 0, None
        run.window_start, run.window_end = window
        states[competitor_id] = RunState()

    fixes = await session.execute(
        _SELECT_NEW_FIXES,
        {
            "competitor_ids": list(states),
            "starts": [runs[key].last_fix_at or windows[key].start for key in states],
            "ends": [windows[key].end for key in states],
        },
    )
    for competitor_id, recorded_at, lat, lng, speed_kmh in fixes:
        run, state = runs[competitor_id], states[competitor_id]
        if state.phase != RunPhase.FINISHED:
            advance_run(course, state, TrackPoint(recorded_at.timestamp(), lat, lng, speed_kmh))
            run.fix_count += 1
            run.last_fix_at = recorded_at
    for competitor_id, state in states.items():
        _store_state(runs[competitor_id], state, course)
        session.add(runs[competitor_id])
