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


def _rank_differences(differences: list[tuple[int, int, int]]) -> list[SplitRank]:
    """Each item is a time difference, a race number and a split index."""
    differences = sorted(differences)
    ranks = assign_ranks(difference_ms for difference_ms, _, _ in differences)
    return [
        SplitRank(race_number, rank, split_index, difference_ms - differences[0][0])
        for (difference_ms, race_number, split_index), rank in zip(differences, ranks, strict=True)
    ]


def rank_at_split(times: Mapping[int, Elapsed], split_index: int) -> list[SplitRank]:
    return _rank_differences(
        [
            (elapsed[split_index], race_number, split_index)
            for race_number, elapsed in times.items()
            if split_index in elapsed
        ]
    )


def rank_virtually(times: Mapping[int, Elapsed]) -> list[SplitRank]:
    """Compare each vehicle, at its latest split, with the fastest of those furthest along.

    A later starter therefore leads as soon as it beats that vehicle's time at a split. Where the
    reference has no time, the best time at the split stands in.
    """
    latest_indexes = {number: max(elapsed) for number, elapsed in times.items() if elapsed}
    if not latest_indexes:
        return []
    reference = times[rank_at_split(times, max(latest_indexes.values()))[0].race_number]
    reference_ms = {
        index: reference.get(index) or min(each[index] for each in times.values() if index in each)
        for index in set(latest_indexes.values())
    }
    return _rank_differences(
        [
            (times[number][index] - reference_ms[index], number, index)
            for number, index in latest_indexes.items()
        ]
    )
