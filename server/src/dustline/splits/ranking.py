"""Ranks vehicles by their split times. `Elapsed` maps a split index to milliseconds."""

from collections.abc import Mapping
from typing import NamedTuple

from dustline.results.ranking import assign_ranks

Elapsed = Mapping[int, int]


class SplitRank(NamedTuple):
    race_number: int
    rank: int
    split_index: int
    gap_ms: int


def _rank_at_indexes(
    times: Mapping[int, Elapsed], split_indexes: Mapping[int, int]
) -> list[SplitRank]:
    """Rank each race number of `split_indexes` at its split: the furthest first, then by time."""
    best_ms = {
        index: min(elapsed[index] for elapsed in times.values() if index in elapsed)
        for index in set(split_indexes.values())
    }
    sort_keys = {number: (-index, times[number][index]) for number, index in split_indexes.items()}
    race_numbers = sorted(sort_keys, key=lambda number: (sort_keys[number], number))
    ranks = assign_ranks(sort_keys[number] for number in race_numbers)
    indexes = [split_indexes[number] for number in race_numbers]
    return [
        SplitRank(number, rank, index, gap_ms=times[number][index] - best_ms[index])
        for number, rank, index in zip(race_numbers, ranks, indexes, strict=True)
    ]


def rank_at_split(times: Mapping[int, Elapsed], split_index: int) -> list[SplitRank]:
    return _rank_at_indexes(
        times, {number: split_index for number, elapsed in times.items() if split_index in elapsed}
    )


def rank_by_progress(times: Mapping[int, Elapsed]) -> list[SplitRank]:
    """Rank each vehicle at its latest split. `gap_ms` is to the best time at that split."""
    return _rank_at_indexes(
        times, {number: max(elapsed) for number, elapsed in times.items() if elapsed}
    )
