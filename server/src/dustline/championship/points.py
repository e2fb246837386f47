"""Pure rules for championship points and standings."""

import unicodedata
from collections.abc import Sequence
from enum import StrEnum
from math import inf
from typing import NamedTuple

from dustline.results.ranking import assign_ranks


class PointsPreset(StrEnum):
    RALLY = "rally"
    MARATHON = "marathon"


POINTS_PRESETS = {
    PointsPreset.RALLY: [30, 25, 20, 17, 15, 13, 10, 9, 8, 7, 6, 5, 4, 3, 2],
    PointsPreset.MARATHON: [50, 40, 30, 25, 20, 15, 10, 9, 8, 7, 6, 5, 4, 3, 2],
}
DEFAULT_POINTS = POINTS_PRESETS[PointsPreset.RALLY]


class RoundScore(NamedTuple):
    """`rank` is None for a competitor who entered the round and was not classified."""

    rank: int | None
    points: int


def score_round(rank: int | None, points_table: Sequence[int]) -> RoundScore:
    is_in_points = rank is not None and rank <= len(points_table)
    return RoundScore(rank, points_table[rank - 1] if rank and is_in_points else 0)


def normalize_name(name: str) -> str:
    """Return a key that ignores case, accents on Latin letters, punctuation and spacing."""
    decomposed = unicodedata.normalize("NFKD", name.casefold())
    characters = (
        " " if unicodedata.category(character).startswith("P") else character
        for character in decomposed
        if not "\u0300" <= character <= "\u036f"
    )
    return " ".join("".join(characters).split())


def rank_standings(seasons: Sequence[Sequence[RoundScore]]) -> list[tuple[int, int]]:
    """Return `(index in seasons, position)` in standings order.

    Equal points are split by wins, then second places, and so on. Seasons that remain equal share
    a position and keep their input order.
    """
    keys = [_build_countback_key(season) for season in seasons]
    indexes = sorted(range(len(seasons)), key=keys.__getitem__)
    return list(zip(indexes, assign_ranks(keys[index] for index in indexes), strict=True))


def _build_countback_key(season: Sequence[RoundScore]) -> tuple[float, ...]:
    # Ascending ranks compare like counts of wins, second places and so on. The final infinity
    # puts a season with one more classified finish first.
    ranks = sorted(score.rank for score in season if score.rank is not None)
    return (-sum(score.points for score in season), *ranks, inf)
