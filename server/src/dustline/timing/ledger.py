"""The only writer of stage times and penalties, so that no change escapes the log."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.errors import InvalidInputError
from dustline.events.models import Event
from dustline.stages.models import Stage, StageStatus
from dustline.timing.limits import MAX_DURATION_MS, MAX_PENALTY_COUNT
from dustline.timing.models import ChangeKind, Penalty, StageTime, TimingChange
from dustline.timing.status import TimeStatus


@dataclass(frozen=True)
class ChangeOrigin:
    author_id: UUID | None
    created_at: datetime
    is_imported: bool = False


class StageLedger:
    """The times and penalties of some competitors on one stage, by competitor id."""

    def __init__(self, session: AsyncSession, stage: Stage, origin: ChangeOrigin) -> None:
        self._session = session
        self._stage = stage
        self._origin = origin
        self._results_version = 0
        self.times: dict[UUID, StageTime] = {}
        self.penalties: defaultdict[UUID, list[Penalty]] = defaultdict(list)

    async def load_competitors(self, competitor_ids: Collection[UUID]) -> None:
        versions = await self._session.scalars(
            select(Event.results_version).where(Event.id == self._stage.event_id)
        )
        self._results_version = versions.one()
        times = await self._session.scalars(
            select(StageTime).where(
                StageTime.stage_id == self._stage.id, StageTime.competitor_id.in_(competitor_ids)
            )
        )
        self.times = {time.competitor_id: time for time in times}
        penalties = await self._session.scalars(
            select(Penalty).where(
                Penalty.stage_id == self._stage.id, Penalty.competitor_id.in_(competitor_ids)
            )
        )
        for penalty in penalties:
            self.penalties[penalty.competitor_id].append(penalty)

    def sum_penalties(self, competitor_id: UUID) -> int:
        return sum(item.duration_ms for item in self.penalties[competitor_id])

    def sum_explained_penalties(self, competitor_id: UUID) -> int:
        return sum(item.duration_ms for item in self.penalties[competitor_id] if item.reason)

    def set_time(self, competitor_id: UUID, status: TimeStatus, time_ms: int | None) -> StageTime:
        time = self.times.get(competitor_id)
        if time is None:
            time = StageTime(stage_id=self._stage.id, competitor_id=competitor_id)
            self.times[competitor_id] = time
            self._session.add(time)
        if (time.status, time.time_ms) != (status, time_ms):
            self._log_time(time, status, time_ms)
            time.status, time.time_ms, time.author_id = status, time_ms, self._origin.author_id
            time.version = self._results_version
        return time

    async def remove_time(self, competitor_id: UUID) -> None:
        time = self.times.pop(competitor_id)
        self._log_time(time, None, None)
        await self._session.delete(time)

    def add_penalty(
        self, competitor_id: UUID, duration_ms: int, reason: str, *, penalty_id: UUID | None = None
    ) -> Penalty:
        if len(self.penalties[competitor_id]) >= MAX_PENALTY_COUNT:
            raise InvalidInputError(
                "too_many_penalties", f"a stage time holds at most {MAX_PENALTY_COUNT} penalties"
            )
        penalty = Penalty(
            id=penalty_id or uuid4(),
            stage_id=self._stage.id,
            competitor_id=competitor_id,
            duration_ms=duration_ms,
            reason=reason,
            created_at=self._origin.created_at,
        )
        self.penalties[competitor_id].append(penalty)
        self._session.add(penalty)
        self._log_penalty(penalty, None, duration_ms)
        return penalty

    def correct_penalty(self, penalty: Penalty, duration_ms: int, reason: str) -> None:
        penalty.reason = reason
        self._log_penalty(penalty, penalty.duration_ms, duration_ms)
        penalty.duration_ms = duration_ms

    async def remove_penalty(self, penalty: Penalty) -> None:
        self.penalties[penalty.competitor_id].remove(penalty)
        self._log_penalty(penalty, penalty.duration_ms, None)
        await self._session.delete(penalty)

    async def set_penalty_total(self, competitor_id: UUID, total_ms: int) -> None:
        """Reach `total_ms` by adjusting the item without a reason; the others stay."""
        remainder_ms = total_ms - self.sum_explained_penalties(competitor_id)
        item = next((item for item in self.penalties[competitor_id] if not item.reason), None)
        if item is None:
            if remainder_ms:
                self.add_penalty(competitor_id, remainder_ms, reason="")
        elif remainder_ms == 0:
            await self.remove_penalty(item)
        elif remainder_ms != item.duration_ms:
            self.correct_penalty(item, remainder_ms, reason="")

    def set_stage_status(self, status: StageStatus) -> None:
        if status != self._stage.status:
            self._log_change(
                TimingChange(
                    kind=ChangeKind.STAGE_STATUS,
                    old_stage_status=self._stage.status,
                    new_stage_status=status,
                )
            )
            self._stage.status = status

    def check_total(self, competitor_id: UUID) -> None:
        penalty_ms = self.sum_penalties(competitor_id)
        if abs(penalty_ms) > MAX_DURATION_MS:
            raise InvalidInputError(
                "penalty_too_large", f"penalty_ms={penalty_ms} exceeds {MAX_DURATION_MS}"
            )
        time = self.times.get(competitor_id)
        if time and time.time_ms is not None and time.time_ms + penalty_ms <= 0:
            raise InvalidInputError(
                "credit_exceeds_time", f"penalty_ms={penalty_ms} cancels time_ms={time.time_ms}"
            )

    def _log_time(self, time: StageTime, status: TimeStatus | None, time_ms: int | None) -> None:
        self._log_change(
            TimingChange(
                kind=ChangeKind.TIME,
                competitor_id=time.competitor_id,
                old_status=time.status,
                old_ms=time.time_ms,
                new_status=status,
                new_ms=time_ms,
            )
        )

    def _log_penalty(self, penalty: Penalty, old_ms: int | None, new_ms: int | None) -> None:
        self._log_change(
            TimingChange(
                kind=ChangeKind.PENALTY,
                competitor_id=penalty.competitor_id,
                reason=penalty.reason,
                old_ms=old_ms,
                new_ms=new_ms,
            )
        )

    def _log_change(self, change: TimingChange) -> None:
        change.stage_id = self._stage.id
        change.author_id = self._origin.author_id
        change.created_at = self._origin.created_at
        change.is_imported = self._origin.is_imported
        self._session.add(change)
