"""Pure rules for start order and start instants."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dustline.results.ranking import PENDING_SCORE, ResultStatus, rank_scores
from dustline.results.snapshot import EventSnapshot
from dustline.results.tables import list_counted_stages
from dustline.start_lists.schemas import StartListCreate, StartOrder


def order_starters(snapshot: EventSnapshot, stage_number: int, plan: StartListCreate) -> list[int]:
    """Return race numbers in start order. Disqualified competitors do not start."""
    category_ids = list(snapshot.categories) if plan.is_grouped_by_category else [None]
    return [
        race_number
        for category_id in category_ids
        for race_number in _order_group(
            snapshot, snapshot.list_race_numbers(category_id), stage_number, plan.order
        )
    ]


def resolve_start_time(start_time: time, *, near: datetime, zone: ZoneInfo) -> datetime:
    """Return the local `start_time` on the day closest to `near`, as lists can cross midnight."""
    day = near.astimezone(zone).date()
    candidates = (
        datetime.combine(day + timedelta(days=offset), start_time, zone).astimezone(UTC)
        for offset in (0, 1, -1)
    )
    return min(candidates, key=lambda candidate: abs(candidate - near))


def _order_group(
    snapshot: EventSnapshot, race_numbers: list[int], stage_number: int, order: StartOrder
) -> list[int]:
    stages = [s for s in list_counted_stages(snapshot, race_numbers) if s.number < stage_number]
    starters = [
        number
        for number in race_numbers
        if all(s.scores.get(number, PENDING_SCORE).status is not ResultStatus.DSQ for s in stages)
    ]
    if order is StartOrder.RACE_NUMBER or not stages:
        return starters
    rows = rank_scores({n: stages[-1].scores.get(n, PENDING_SCORE) for n in starters})
    return [row.race_number for row in rows]
