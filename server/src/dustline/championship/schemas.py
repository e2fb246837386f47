from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from dustline.championship.points import PointsPreset
from dustline.core.schemas import ApiModel, Version
from dustline.events.models import EventStatus

MAX_POINTS = 10_000
MAX_SCORING_RANKS = 100


class PointsTableWrite(ApiModel):
    points: list[Annotated[int, Field(ge=0, le=MAX_POINTS)]] = Field(max_length=MAX_SCORING_RANKS)
    version: Version | None = None

    @field_validator("points")
    @classmethod
    def check_order(cls, points: list[int]) -> list[int]:
        if points != sorted(points, reverse=True):
            raise ValueError("points must not increase with the rank")
        return points


class PointsPresetRead(ApiModel):
    key: PointsPreset
    points: list[int]


class PointsTableRead(ApiModel):
    points: list[int]
    version: int = Field(description="0 while the event uses the default table.")
    presets: list[PointsPresetRead]


class StandingsRound(ApiModel):
    event_id: UUID
    name: str
    status: EventStatus


class RoundResult(ApiModel):
    competitor_id: UUID
    rank: int | None
    points: int


class ChampionshipStanding(ApiModel):
    """The competitor fields come from the person's latest scored round."""

    position: int
    competitor_name: str
    competitor_id: UUID
    category_id: UUID
    race_number: int
    points: int
    win_count: int
    rounds: list[RoundResult | None] = Field(description="Parallel to `Standings.rounds`.")
    entry_ids: list[UUID] = Field(description="The person's competitor ids in every round.")


class CategoryStandings(ApiModel):
    name: str
    colour: str
    rows: list[ChampionshipStanding]


class Standings(ApiModel):
    name: str
    rounds: list[StandingsRound]
    categories: list[CategoryStandings]
