"""Decides which of a competitor's fixes belong to which stage."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.events.models import Event
from dustline.stages.models import Stage, StageStatus
from dustline.start_lists.models import StartTime

EARLY_START_MARGIN = timedelta(minutes=5)
MAX_WINDOW_DURATION = timedelta(hours=36)


class TimeWindow(NamedTuple):
    start: datetime
    # Exclusive.
    end: datetime


@dataclass(frozen=True)
class EventSchedule:
    time_zone: ZoneInfo
    # In running order, without cancelled stages.
    stages: Sequence[Stage]
    # By stage id and competitor id.
    start_times: Mapping[tuple[UUID, UUID], datetime]

    def _get_window_start(self, stage: Stage, competitor_id: UUID) -> datetime:
        start_at = self.start_times.get((stage.id, competitor_id))
        if start_at:
            return start_at - EARLY_START_MARGIN
        return datetime.combine(stage.date, time.min, self.time_zone).astimezone(UTC)

    def get_window(self, stage: Stage, competitor_id: UUID) -> TimeWindow:
        """From the competitor's start time, or else local midnight, until their next stage."""
        start = self._get_window_start(stage, competitor_id)
        later_starts = (
            self._get_window_start(other, competitor_id)
            for other in self.stages
            if other.number > stage.number
        )
        limit = start + MAX_WINDOW_DURATION
        return TimeWindow(start, min(limit, next((s for s in later_starts if s > start), limit)))


async def load_schedule(
    session: AsyncSession, event: Event, *conditions: ColumnElement[bool]
) -> EventSchedule:
    """`conditions` restrict the start times to those that the caller needs."""
    stages = await session.scalars(
        select(Stage)
        .where(Stage.event_id == event.id, Stage.status != StageStatus.CANCELLED)
        .order_by(Stage.number)
    )
    rows = await session.execute(
        select(StartTime.stage_id, StartTime.competitor_id, StartTime.start_at)
        .join(Stage)
        .where(Stage.event_id == event.id, *conditions)
    )
    start_times = {(stage_id, competitor_id): at for stage_id, competitor_id, at in rows}
    return EventSchedule(ZoneInfo(event.time_zone), stages.all(), start_times)
