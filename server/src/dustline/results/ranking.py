"""Pure ranking rules for one stage and for the sum of several stages.

Every mapping is keyed by race number, which is unique in an event.
"""

from collections.abc import Iterable, Mapping, Sequence
from enum import StrEnum
from typing import NamedTuple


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


class RankedScore(NamedTuple):
    race_number: int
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


def rank_scores(scores: Mapping[int, Score]) -> list[RankedScore]:
    """Rank finishers by total, then list the others by status. Race numbers order equal rows."""
    finishers = sorted(
        (score.total_ms, number) for number, score in scores.items() if score.total_ms is not None
    )
    others = sorted(
        (STATUS_ORDER[score.status], number)
        for number, score in scores.items()
        if score.total_ms is None
    )
    ranks = assign_ranks(total_ms for total_ms, _ in finishers)
    return [
        RankedScore(number, scores[number], rank, gap_ms=total_ms - finishers[0][0])
        for (total_ms, number), rank in zip(finishers, ranks, strict=True)
    ] + [RankedScore(number, scores[number]) for _, number in others]


def _add_stage_scores(overall: Mapping[int, Score], stage: Mapping[int, Score]) -> dict[int, Score]:
    """Return `overall` extended by one stage.

    A stage that none of these competitors has finished requires no time, so a DNS entered before
    the start, or a stage that a category did not run, unranks nobody else.
    """
    is_time_required = any(
        stage.get(number, PENDING_SCORE).total_ms is not None for number in overall
    )
    combined = dict(overall)
    for number, previous in overall.items():
        score = stage.get(number, PENDING_SCORE)
        if is_time_required or score.status is not ResultStatus.PENDING:
            combined[number] = _combine_scores(previous, score)
    return combined


def accumulate_scores(
    race_numbers: Iterable[int], stages: Sequence[Mapping[int, Score]]
) -> list[dict[int, Score]]:
    """Return the overall scores after each of `stages`."""
    overall = dict.fromkeys(race_numbers, Score(ResultStatus.FINISHED, 0, 0))
    history = []
    for stage in stages:
        overall = _add_stage_scores(overall, stage)
        history.append(
            {
                number: PENDING_SCORE if score.total_ms == 0 else score
                for number, score in overall.items()
            }
        )
    return history


def compute_rank_changes(
    current: Sequence[RankedScore], previous: Mapping[int, Score]
) -> dict[int, int]:
    """Return the ranks gained (positive) or lost since `previous`.

    Pending competitors are left out of the earlier ranking, or the first finishers of a running
    stage would all appear to gain.
    """
    previous_totals = sorted(
        (
            (total_ms, row)
            for row in current
            if row.score.status is not ResultStatus.PENDING
            and (total_ms := previous[row.race_number].total_ms) is not None
        ),
        key=lambda pair: pair[0],
    )
    previous_ranks = assign_ranks(total_ms for total_ms, _ in previous_totals)
    return {
        row.race_number: previous_rank - row.rank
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
