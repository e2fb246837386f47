from uuid import UUID

from pydantic import Field

from dustline.core.schemas import ApiModel
from dustline.results.ranking import ResultStatus
from dustline.stages.models import StageStatus


class CompetitorSummary(ApiModel):
    competitor_id: UUID
    race_number: int
    name: str
    vehicle: str
    category_id: UUID
    colour: str


class ResultRow(CompetitorSummary):
    rank: int | None
    status: ResultStatus
    total_ms: int | None
    penalty_ms: int
    gap_ms: int | None
    rank_change: int | None = Field(description="Overall ranks gained since the previous stage.")


class ResultTable(ApiModel):
    stage_id: UUID | None = Field(description="The stage shown, or the last one in an overall.")
    status: StageStatus
    fraction_digits: int
    missing_count: int = Field(description="Competitors still in the event and without a time.")
    rows: list[ResultRow]


class StageProgress(ApiModel):
    stage_id: UUID
    number: int
    name: str
    status: StageStatus
    time_count: int
    missing_count: int


class EventProgress(ApiModel):
    stages: list[StageProgress]


class CompetitorScore(ApiModel):
    """Ranks and gaps are within the competitor's category."""

    rank: int | None
    status: ResultStatus
    total_ms: int | None
    penalty_ms: int
    gap_ms: int | None


class CompetitorStageResult(CompetitorScore):
    stage_id: UUID
    number: int
    name: str
    stage_status: StageStatus
    overall_rank: int | None


class CompetitorResults(ApiModel):
    overall: CompetitorScore = Field(description="Through the competitor's last stage with a time.")
    fraction_digits: int
    stages: list[CompetitorStageResult]


class EventLeader(CompetitorSummary):
    """The overall leader of a live event, or the winner of a finished one."""

    event_id: UUID
    lead_ms: int | None
