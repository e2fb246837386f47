"""Builds the spectators' split table and the organizers' waypoint report from the runs."""

import asyncio
from collections.abc import Iterator, Mapping, Sequence
from datetime import UTC, datetime
from typing import Any, NamedTuple
from uuid import UUID, uuid5

import orjson
from sqlalchemy import RowMapping, Text, and_, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.events.models import Category
from dustline.routes.models import Route
from dustline.routes.waypoints import WaypointType
from dustline.splits.course import START_ZONE_M, Course, load_course
from dustline.splits.models import RunPhase, StageRun
from dustline.splits.ranking import Elapsed, rank_at_split, rank_by_progress
from dustline.splits.run_state import Passage, RunState
from dustline.splits.schemas import (
    SplitPoint,
    SplitRow,
    SplitTable,
    UnvalidatedWaypoint,
    WaypointOutcome,
    WaypointReport,
)
from dustline.start_lists.models import StartTime
from dustline.timing.models import Penalty, StageTime
from dustline.timing.status import TimeStatus

MAX_REPORT_ROW_COUNT = 1000
NO_PASSAGE = Passage()


async def _list_runs(session: AsyncSession, route: Route) -> Sequence[RowMapping]:
    def match_run(model: Any) -> Any:
        return and_(model.stage_id == route.stage_id, model.competitor_id == Competitor.id)

    rows = await session.execute(
        select(
            StageRun.competitor_id,
            # As text, so that it is parsed off the event loop.
            cast(StageRun.state, Text).label("state"),
            Competitor.race_number,
            Competitor.name,
            Competitor.vehicle,
            Competitor.category_id,
            Category.colour,
            StartTime.start_at,
            StageTime.status.label("time_status"),
        )
        .select_from(StageRun)
        .join(Competitor)
        .join(Category, Category.id == Competitor.category_id)
        .outerjoin(StartTime, match_run(StartTime))
        .outerjoin(StageTime, match_run(StageTime))
        .where(StageRun.stage_id == route.stage_id, StageRun.route_revision == route.revision)
        .where(StageRun.phase != RunPhase.NOT_STARTED)
        .order_by(Competitor.race_number)
    )
    return rows.mappings().all()


def _compute_elapsed(course: Course, run: RowMapping) -> Elapsed:
    """In whole seconds, from the start list's time or else from the observed start."""
    state = RunState.model_validate_json(run["state"])
    start_s = run["start_at"].timestamp() if run["start_at"] else state.started_s
    times_s = [state.passages.get(index, NO_PASSAGE).time_s for index in course.split_indexes]
    return {
        split_index: round(time_s - start_s) * 1000
        for split_index, time_s in enumerate(times_s)
        if time_s is not None and start_s is not None and time_s > start_s
    }


def _build_table(course: Course, runs: Sequence[RowMapping], split_index: int | None) -> SplitTable:
    runs_by_number = {run["race_number"]: run for run in runs}
    if split_index is None:
        in_race = (None, TimeStatus.FINISHED)
        runs = [run for run in runs if run["time_status"] in in_race]
    times = {run["race_number"]: _compute_elapsed(course, run) for run in runs}
    ranks = rank_by_progress(times) if split_index is None else rank_at_split(times, split_index)
    return SplitTable(
        points=[
            SplitPoint(name=point.name, distance_km=round(point.along_m / 1000, 1))
            for point in (course.checkpoints[index] for index in course.split_indexes)
        ],
        rows=[
            SplitRow.model_validate(
                dict(runs_by_number[rank.race_number])
                | rank._asdict()
                | {"elapsed_ms": times[rank.race_number][rank.split_index]}
            )
            for rank in ranks
        ],
    )


async def load_split_table(
    session: AsyncSession, route: Route, *, category_id: UUID | None, split_index: int | None
) -> SplitTable:
    course = await load_course(session, route)
    runs = [r for r in await _list_runs(session, route) if category_id in (None, r["category_id"])]
    return await asyncio.to_thread(_build_table, course, runs, split_index)


class Finding(NamedTuple):
    run: RowMapping
    waypoint_index: int
    # The fields of a `Passage` that differ from their defaults.
    passage_fields: Mapping[str, Any]

    @property
    def is_missed(self) -> bool:
        return "nearest_s" in self.passage_fields and "is_reachable" not in self.passage_fields


def _find_unvalidated_waypoints(course: Course, run: RowMapping) -> Iterator[Finding]:
    """Reads the state without `RunState`, whose validation costs more than the whole search."""
    state = orjson.loads(run["state"])
    passages, along_m = state.get("passages", {}), state.get("along_m", 0)
    for index, waypoint in enumerate(course.checkpoints[: course.waypoint_count]):
        passage_fields = passages.get(str(index), {})
        clear_of_waypoint_m = waypoint.along_m + waypoint.radius_m + START_ZONE_M
        is_due = course.start.along_m < waypoint.along_m and clear_of_waypoint_m < along_m
        if is_due and "entered_s" not in passage_fields and waypoint.type != WaypointType.NOTE:
            yield Finding(run, index, passage_fields)


def _describe_finding(
    course: Course, finding: Finding, stage_id: UUID, penalties_ms: Mapping[UUID, int]
) -> UnvalidatedWaypoint:
    run, index, passage_fields = finding
    waypoint, passage = course.checkpoints[index], Passage(**passage_fields)
    row_id = uuid5(stage_id, f"{run['competitor_id']}/{index}/{waypoint.lat}/{waypoint.lng}")
    return UnvalidatedWaypoint(
        id=row_id,
        outcome=WaypointOutcome.MISSED if finding.is_missed else WaypointOutcome.NO_DATA,
        competitor_id=run["competitor_id"],
        race_number=run["race_number"],
        competitor_name=run["name"],
        colour=run["colour"],
        waypoint_number=index + 1,
        waypoint_name=waypoint.name,
        lat=waypoint.lat,
        lng=waypoint.lng,
        radius_m=waypoint.radius_m,
        distance_km=round(waypoint.along_m / 1000, 1),
        nearest_m=passage.nearest_m if finding.is_missed else None,
        nearest_at=datetime.fromtimestamp(passage.nearest_s, UTC) if passage.nearest_s else None,
        penalty_ms=penalties_ms.get(row_id),
    )


def _build_report(
    course: Course, runs: Sequence[RowMapping], stage_id: UUID, penalties_ms: Mapping[UUID, int]
) -> WaypointReport:
    findings = [finding for run in runs for finding in _find_unvalidated_waypoints(course, run)]
    missed = [finding for finding in findings if finding.is_missed]
    no_data = [finding for finding in findings if not finding.is_missed]
    return WaypointReport(
        missed_count=len(missed),
        no_data_count=len(no_data),
        rows=[
            _describe_finding(course, finding, stage_id, penalties_ms)
            for finding in missed[:MAX_REPORT_ROW_COUNT] + no_data[:MAX_REPORT_ROW_COUNT]
        ],
    )


async def load_waypoint_report(session: AsyncSession, route: Route) -> WaypointReport:
    course = await load_course(session, route)
    runs = await _list_runs(session, route)
    penalties = await session.scalars(select(Penalty).where(Penalty.stage_id == route.stage_id))
    penalties_ms = {penalty.id: penalty.duration_ms for penalty in penalties}
    return await asyncio.to_thread(_build_report, course, runs, route.stage_id, penalties_ms)
