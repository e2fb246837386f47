"""Adds up a series per category name and person. Pure and CPU-bound."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from dustline.championship.points import RoundScore, normalize_name, rank_standings, score_round
from dustline.championship.schemas import (
    CategoryStandings,
    ChampionshipStanding,
    RoundResult,
    Standings,
    StandingsRound,
)
from dustline.events.models import EventStatus
from dustline.results.snapshot import CategoryEntry, CompetitorEntry, EventSnapshot
from dustline.results.tables import rank_overall

PersonKey = UUID | str


@dataclass(frozen=True)
class Round:
    event: StandingsRound
    snapshot: EventSnapshot
    points_table: Sequence[int]


@dataclass
class _Season:
    """One person's entries in one category. `scores` is keyed by round index."""

    entry_ids: list[UUID] = field(default_factory=list)
    scores: dict[int, tuple[CompetitorEntry, RoundScore]] = field(default_factory=dict)


def build_standings(name: str, rounds: Sequence[Round]) -> Standings:
    account_ids = _index_accounts_by_name(rounds)
    categories: dict[str, CategoryEntry] = {}
    seasons: dict[str, dict[PersonKey, _Season]] = defaultdict(lambda: defaultdict(_Season))
    for index, round_ in enumerate(rounds):
        for category in round_.snapshot.categories.values():
            category_key = normalize_name(category.name)
            categories[category_key] = category
            for competitor, score in _score_category(round_, category):
                name_key = normalize_name(competitor.name)
                person_key: PersonKey = competitor.user_id or account_ids.get(name_key) or name_key
                if index in seasons[category_key][person_key].scores:
                    # Two entries of one round are namesakes, never one person.
                    person_key = f"{name_key}#{competitor.race_number}"
                season = seasons[category_key][person_key]
                season.entry_ids.append(competitor.id)
                if score:
                    season.scores[index] = (competitor, score)
    return Standings(
        name=name,
        rounds=[round_.event for round_ in rounds],
        categories=[
            CategoryStandings(name=category.name, colour=category.colour, rows=rows)
            for key, category in categories.items()
            if (rows := _build_rows([s for s in seasons[key].values() if s.scores], len(rounds)))
        ],
    )


def _index_accounts_by_name(rounds: Sequence[Round]) -> dict[str, UUID]:
    """Lets an entry typed by an organizer join the only account that races under that name."""
    user_ids = defaultdict(set)
    for round_ in rounds:
        for competitor in round_.snapshot.competitors.values():
            if competitor.user_id:
                user_ids[normalize_name(competitor.name)].add(competitor.user_id)
    return {name: ids.pop() for name, ids in user_ids.items() if len(ids) == 1}


def _score_category(
    round_: Round, category: CategoryEntry
) -> list[tuple[CompetitorEntry, RoundScore | None]]:
    competitors = round_.snapshot.competitors
    if round_.event.status != EventStatus.FINISHED:
        return [(competitors[n], None) for n in round_.snapshot.list_race_numbers(category.id)]
    return [
        (competitors[row.race_number], score_round(row.rank, round_.points_table))
        for row in rank_overall(round_.snapshot, category.id)
    ]


def _build_rows(seasons: list[_Season], round_count: int) -> list[ChampionshipStanding]:
    order = rank_standings([[score for _, score in s.scores.values()] for s in seasons])
    return [_build_row(seasons[index], position, round_count) for index, position in order]


def _build_row(season: _Season, position: int, round_count: int) -> ChampionshipStanding:
    results = {
        index: RoundResult(competitor_id=competitor.id, rank=score.rank, points=score.points)
        for index, (competitor, score) in season.scores.items()
    }
    latest_entry, _ = season.scores[max(season.scores)]
    return ChampionshipStanding(
        position=position,
        competitor_name=latest_entry.name,
        competitor_id=latest_entry.id,
        category_id=latest_entry.category_id,
        race_number=latest_entry.race_number,
        points=sum(result.points for result in results.values()),
        win_count=sum(result.rank == 1 for result in results.values()),
        rounds=[results.get(index) for index in range(round_count)],
        entry_ids=season.entry_ids,
    )
