"""Pure ranking rules for one stage and for the sum of several stages."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Generic, NamedTuple, TypeVar

CompetitorId = TypeVar("CompetitorId")


class ResultStatus(StrEnum):
    """Members are in listing order. PENDING means that a required time is not entered yet."""

    FINISHED = "finished"
    PENDING = "pending"
    DNF = "dnf"
    DNS = "dns"
    DSQ = "dsq"


STATUS_ORDER = {status: index for index, status in enumerate(ResultStatus)}


class Score(NamedTuple):
    """`total_ms` includes `penalty_ms`, and is None unless `status` is FINISHED."""

    status: ResultStatus
    total_ms: int | None
    penalty_ms: int


PENDING_SCORE = Score(ResultStatus.PENDING, None, 0)


@dataclass(frozen=True, slots=True)
class RankedScore(Generic[CompetitorId]):
    competitor_id: CompetitorId
    score: Score
    rank: int | None = None
    gap_ms: int | None = None


def assign_ranks(sorted_keys: Iterable[object]) -> list[int]:
    """Return standard competition ranks (1, 2, 2, 4) for keys that are already sorted."""
    ranks: list[int] = []
    previous_key = None
    for index, key in enumerate(sorted_keys):
        ranks.append(ranks[-1] if ranks and key == previous_key else index + 1)
        previous_key = key
    return ranks


def rank_scores(
    scores: Mapping[CompetitorId, Score], race_numbers: Mapping[CompetitorId, int]
) -> list[RankedScore[CompetitorId]]:
    """Rank finishers by total, then list the others by status. Race numbers order equal rows."""
    finishers = sorted(
        ((score.total_ms, key) for key, score in scores.items() if score.total_ms is not None),
        key=lambda finisher: (finisher[0], race_numbers[finisher[1]]),
    )
    unranked_ids = sorted(
        (key for key, score in scores.items() if score.total_ms is None),
        key=lambda key: (STATUS_ORDER[scores[key].status], race_numbers[key]),
    )
    ranks = assign_ranks(total_ms for total_ms, _ in finishers)
    return [
        RankedScore(key, scores[key], rank, gap_ms=total_ms - finishers[0][0])
        for (total_ms, key), rank in zip(finishers, ranks, strict=True)
    ] + [RankedScore(key, scores[key]) for key in unranked_ids]


def add_stage_scores(
    overall: Mapping[CompetitorId, Score], stage: Mapping[CompetitorId, Score]
) -> dict[CompetitorId, Score]:
    """Return `overall` extended by one stage.

    A stage that none of these competitors has finished requires no time, so a DNS entered before
    the start, or a stage that a category did not run, unranks nobody else.
    """
    is_time_required = any(stage.get(key, PENDING_SCORE).total_ms is not None for key in overall)
    combined = dict(overall)
    for key, previous in overall.items():
        score = stage.get(key, PENDING_SCORE)
        if is_time_required or score.status is not ResultStatus.PENDING:
            combined[key] = _combine_scores(previous, score)
    return combined


def accumulate_scores(
    competitor_ids: Iterable[CompetitorId], stages: Sequence[Mapping[CompetitorId, Score]]
) -> list[dict[CompetitorId, Score]]:
    """Return the overall scores after each of `stages`."""
    overall = dict.fromkeys(competitor_ids, Score(ResultStatus.FINISHED, 0, 0))
    history = []
    for stage in stages:
        overall = add_stage_scores(overall, stage)
        history.append(
            {key: PENDING_SCORE if score.total_ms == 0 else score for key, score in overall.items()}
        )
    return history


def compute_rank_changes(
    current: Sequence[RankedScore[CompetitorId]], previous: Mapping[CompetitorId, Score]
) -> dict[CompetitorId, int]:
    """Return the ranks gained (positive) or lost since `previous`.

    Pending competitors are left out of the earlier ranking, or the first finishers of a running
    stage would all appear to gain.
    """
    previous_totals = sorted(
        (
            (total_ms, row)
            for row in current
            if row.score.status is not ResultStatus.PENDING
            and (total_ms := previous[row.competitor_id].total_ms) is not None
        ),
        key=lambda pair: pair[0],
    )
    previous_ranks = assign_ranks(total_ms for total_ms, _ in previous_totals)
    return {
        row.competitor_id: previous_rank - row.rank
        for (_, row), previous_rank in zip(previous_totals, previous_ranks, strict=True)
        if row.rank is not None
    }


def _combine_scores(overall: Score, stage: Score) -> Score:
    penalty_ms = overall.penalty_ms + stage.penalty_ms
    if overall.total_ms is not None and stage.total_ms is not None:
        return Score(ResultStatus.FINISHED, overall.total_ms + stage.total_ms, penalty_ms)
    # The first retirement stands (a DNF is followed by DNS on later stages); only DSQ replaces it.
    has_retired = overall.status not in (ResultStatus.FINISHED, ResultStatus.PENDING)
    keeps_status = stage.status is ResultStatus.FINISHED or (
        has_retired and stage.status is not ResultStatus.DSQ
    )
    return Score(overall.status if keeps_status else stage.status, None, penalty_ms)
