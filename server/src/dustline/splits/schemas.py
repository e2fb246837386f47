from datetime import datetime
from enum import StrEnum
from uuid import UUID

from dustline.core.schemas import ApiModel
from dustline.results.schemas import CompetitorSummary
from dustline.splits.models import RunPhase


class StageDistance(ApiModel):
    stage_number: int
    phase: RunPhase
    distance_km: float
    length_km: float


class CompetitorProgress(ApiModel):
    """`progress` is null before the competitor starts, and for an unreleased route."""

    progress: StageDistance | None


class FieldProgress(ApiModel):
    on_stage_count: int
    competitor_count: int


class SplitPoint(ApiModel):
    """The last point is the finish. `name` is empty for a point that is not a waypoint."""

    name: str
    distance_km: float


class SplitRow(CompetitorSummary):
    rank: int
    split_index: int
    elapsed_ms: int
    gap_ms: int


class SplitTable(ApiModel):
    """Unofficial. A row's `gapMs` is to the best time at the row's split."""

    points: list[SplitPoint]
    rows: list[SplitRow]


class WaypointOutcome(StrEnum):
    MISSED = "missed"
    NO_DATA = "no_data"


class UnvalidatedWaypoint(ApiModel):
    # Stable for a competitor and waypoint. A penalty created with this id is linked to the row.
    id: UUID
    outcome: WaypointOutcome
    competitor_id: UUID
    race_number: int
    competitor_name: str
    colour: str
    waypoint_number: int
    waypoint_name: str
    lat: float
    lng: float
    radius_m: int
    distance_km: float
    nearest_m: float | None
    nearest_at: datetime | None
    penalty_ms: int | None


class WaypointReport(ApiModel):
    """`rows` has the first 1,000 of each outcome."""

    missed_count: int
    no_data_count: int
    rows: list[UnvalidatedWaypoint]
