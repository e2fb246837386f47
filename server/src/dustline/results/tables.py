"""Builds result tables from a snapshot. Pure and CPU-bound."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from dustline.results.ranking import (
    PENDING_SCORE,
    RankedScore,
    ResultStatus,
    Score,
    accumulate_scores,
    compute_rank_changes,
    rank_scores,
)
from dustline.results.schemas import (
    CompetitorSummary,
    EventLeader,
    EventProgress,
    ResultRow,
    ResultTable,
    StageProgress,
)
from dustline.results.snapshot import EventSnapshot, StageEntry
from dustline.stages.models import StageStatus
from dustline.timing.durations import count_fraction_digits


def select_scores(stage: StageEntry, race_numbers: Iterable[int]) -> dict[int, Score]:
    return {number: stage.scores[number] for number in race_numbers if number in stage.scores}


def list_counted_stages(
    snapshot: EventSnapshot, race_numbers: Sequence[int], through_stage_id: UUID | None = None
) -> list[StageEntry]:
    """Return the stages that are not cancelled and hold an entry for one of `race_numbers`."""
    last_stage = snapshot.get_stage(through_stage_id) if through_stage_id else None
    return [
        stage
        for stage in snapshot.stages
        if stage.status != StageStatus.CANCELLED
        and (last_stage is None or stage.number <= last_stage.number)
        and not stage.scores.keys().isdisjoint(race_numbers)
    ]


def rank_overall(snapshot: EventSnapshot, category_id: UUID | None) -> list[RankedScore]:
    race_numbers = snapshot.list_race_numbers(category_id)
    stages = list_counted_stages(snapshot, race_numbers)
    history = accumulate_scores(race_numbers, [stage.scores for stage in stages])
    return rank_scores(history[-1]) if history else []


def build_stage_table(
    snapshot: EventSnapshot, *, stage_id: UUID, category_id: UUID | None
) -> ResultTable:
    stage = snapshot.get_stage(stage_id)
    race_numbers = snapshot.list_race_numbers(category_id)
    scores = {} if stage.status == StageStatus.CANCELLED else select_scores(stage, race_numbers)
    return ResultTable(
        stage_id=stage.id,
        status=stage.status,
        fraction_digits=count_score_digits(scores.values()),
        missing_count=count_missing_times(snapshot, race_numbers)[stage.id],
        rows=[_build_row(snapshot, row, None) for row in rank_scores(scores)],
    )


def build_overall_table(
    snapshot: EventSnapshot, *, through_stage_id: UUID | None, category_id: UUID | None
) -> ResultTable:
    race_numbers = snapshot.list_race_numbers(category_id)
    stages = list_counted_stages(snapshot, race_numbers, through_stage_id)
    history = accumulate_scores(race_numbers, [stage.scores for stage in stages])
    scores = history[-1] if history else dict.fromkeys(race_numbers, PENDING_SCORE)
    rows = rank_scores(scores)
    rank_changes = compute_rank_changes(rows, history[-2]) if len(history) > 1 else {}
    is_final = _is_overall_final(snapshot, through_stage_id) and bool(stages)
    return ResultTable(
        stage_id=stages[-1].id if stages else None,
        status=StageStatus.FINAL if is_final else StageStatus.PROVISIONAL,
        fraction_digits=count_score_digits(scores.values()),
        missing_count=sum(score.status is ResultStatus.PENDING for score in scores.values()),
        rows=[_build_row(snapshot, row, rank_changes.get(row.race_number)) for row in rows],
    )


def build_event_progress(snapshot: EventSnapshot) -> EventProgress:
    missing_counts = count_missing_times(snapshot, snapshot.competitors)
    return EventProgress(
        stages=[
            StageProgress(
                stage_id=stage.id,
                number=stage.number,
                name=stage.name,
                status=stage.status,
                time_count=len(stage.scores),
                missing_count=missing_counts[stage.id],
            )
            for stage in snapshot.stages
        ]
    )


def find_leader(snapshot: EventSnapshot, event_id: UUID) -> EventLeader | None:
    rows = rank_overall(snapshot, None)
    if not rows or rows[0].rank is None:
        return None
    return EventLeader(
        **dict(summarize_competitor(snapshot, rows[0].race_number)),
        event_id=event_id,
        lead_ms=rows[1].gap_ms if len(rows) > 1 else None,
    )


def count_missing_times(snapshot: EventSnapshot, race_numbers: Iterable[int]) -> dict[UUID, int]:
    """Return, by stage id, how many competitors who have not retired still lack a time."""
    running_numbers = set(race_numbers)
    counts = dict.fromkeys((stage.id for stage in snapshot.stages), 0)
    for stage in snapshot.stages:
        if stage.status != StageStatus.CANCELLED:
            counts[stage.id] = len(running_numbers - stage.scores.keys())
            running_numbers -= {n for n, score in stage.scores.items() if score.total_ms is None}
    return counts


def count_score_digits(scores: Iterable[Score]) -> int:
    return count_fraction_digits(
        [duration_ms for score in scores for duration_ms in (score.total_ms or 0, score.penalty_ms)]
    )


def summarize_competitor(snapshot: EventSnapshot, race_number: int) -> CompetitorSummary:
    competitor = snapshot.competitors[race_number]
    return CompetitorSummary(
        competitor_id=competitor.id,
        race_number=race_number,
        name=competitor.name,
        vehicle=competitor.vehicle,
        category_id=competitor.category_id,
        colour=snapshot.categories[competitor.category_id].colour,
    )


def _is_overall_final(snapshot: EventSnapshot, through_stage_id: UUID | None) -> bool:
    last_stage = snapshot.get_stage(through_stage_id) if through_stage_id else None
    return all(
        stage.status != StageStatus.PROVISIONAL
        for stage in snapshot.stages
        if last_stage is None or stage.number <= last_stage.number
    )


def _build_row(snapshot: EventSnapshot, row: RankedScore, rank_change: int | None) -> ResultRow:
    return ResultRow(
        **dict(summarize_competitor(snapshot, row.race_number)),
        **row.score._asdict(),
        rank=row.rank,
        gap_ms=row.gap_ms,
        rank_change=rank_change,
    )
