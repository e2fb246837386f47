"""Everything that an event's results are computed from, loaded once per change."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.errors import NotFoundError
from dustline.events.models import Category, Event
from dustline.results.cache import VersionedCache
from dustline.results.ranking import ResultStatus, Score
from dustline.stages.models import Stage, StageStatus
from dustline.timing.models import Penalty, StageTime

MAX_CACHED_EVENTS = 32


class CompetitorEntry(NamedTuple):
    id: UUID
    user_id: UUID | None
    category_id: UUID
    race_number: int
    name: str
    nationality: str
    vehicle: str


class CategoryEntry(NamedTuple):
    id: UUID
    name: str
    colour: str


class StageEntry(NamedTuple):
    id: UUID
    number: int
    name: str
    status: StageStatus
    scores: dict[int, Score]


@dataclass(frozen=True)
class EventSnapshot:
    """Shared between requests, so never mutated. Competitors are keyed by race number."""

    competitors: dict[int, CompetitorEntry]
    categories: dict[UUID, CategoryEntry]
    stages: list[StageEntry]

    def get_stage(self, stage_id: UUID) -> StageEntry:
        for stage in self.stages:
            if stage.id == stage_id:
                return stage
        raise NotFoundError("not_found", f"Stage id={stage_id} is not in this event")

    def list_race_numbers(self, category_id: UUID | None) -> list[int]:
        if category_id is not None and category_id not in self.categories:
            raise NotFoundError("not_found", f"Category id={category_id} is not in this event")
        return [
            race_number
            for race_number, competitor in self.competitors.items()
            if category_id is None or competitor.category_id == category_id
        ]


_snapshots: VersionedCache[EventSnapshot] = VersionedCache(MAX_CACHED_EVENTS)


async def get_snapshot(session: AsyncSession, event: Event) -> EventSnapshot:
    """Not for a transaction that changes results: a rollback would leave its data cached."""
    return await _snapshots.get_value(
        event.id, event.results_version, lambda: load_snapshot(session, event.id)
    )


async def load_snapshot(session: AsyncSession, event_id: UUID) -> EventSnapshot:
    competitors = await session.execute(
        select(*(getattr(Competitor, field) for field in CompetitorEntry._fields))
        .where(Competitor.event_id == event_id)
        .order_by(Competitor.race_number)
    )
    categories = await session.execute(
        select(Category.id, Category.name, Category.colour)
        .where(Category.event_id == event_id)
        .order_by(Category.sort_index, Category.name)
    )
    stages = await session.execute(
        select(Stage.id, Stage.number, Stage.name, Stage.status)
        .where(Stage.event_id == event_id)
        .order_by(Stage.number)
    )
    scores = await _load_scores(session, event_id)
    return EventSnapshot(
        competitors={row.race_number: CompetitorEntry(*row) for row in competitors},
        categories={row.id: CategoryEntry(*row) for row in categories},
        stages=[StageEntry(*row, scores.get(row.id, {})) for row in stages],
    )


async def _load_scores(session: AsyncSession, event_id: UUID) -> dict[UUID, dict[int, Score]]:
    penalties = (
        select(Penalty.stage_id, Penalty.competitor_id, func.sum(Penalty.duration_ms).label("ms"))
        .join(Stage)
        .where(Stage.event_id == event_id)
        .group_by(Penalty.stage_id, Penalty.competitor_id)
        .subquery()
    )
    penalty_ms = func.coalesce(penalties.c.ms, 0)
    # One row of arrays per stage and status decodes several times faster than a row per time.
    groups = await session.execute(
        select(
            StageTime.stage_id,
            StageTime.status,
            func.array_agg(Competitor.race_number),
            func.array_agg(StageTime.time_ms + penalty_ms),
            func.array_agg(penalty_ms),
        )
        .join_from(StageTime, Competitor)
        .outerjoin(
            penalties,
            (penalties.c.stage_id == StageTime.stage_id)
            & (penalties.c.competitor_id == StageTime.competitor_id),
        )
        .where(Competitor.event_id == event_id)
        .group_by(StageTime.stage_id, StageTime.status)
    )
    scores: dict[UUID, dict[int, Score]] = {}
    for stage_id, time_status, *columns in groups:
        status = ResultStatus(time_status)
        scores.setdefault(stage_id, {}).update(
            (race_number, Score(status, total_ms, penalty_ms))
            for race_number, total_ms, penalty_ms in zip(*columns, strict=True)
        )
    return scores
