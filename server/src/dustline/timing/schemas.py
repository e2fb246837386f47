from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from dustline.core.schemas import ApiModel, Name, Version
from dustline.spreadsheets.schemas import ImportProblem
from dustline.stages.models import StageStatus
from dustline.timing.limits import MAX_DURATION_MS
from dustline.timing.models import ChangeKind
from dustline.timing.status import TimeStatus

SignedDurationMs = Annotated[int, Field(ge=-MAX_DURATION_MS, le=MAX_DURATION_MS)]


class StageTimeWrite(ApiModel):
    status: TimeStatus = TimeStatus.FINISHED
    time_ms: int | None = Field(default=None, ge=0, le=MAX_DURATION_MS)
    penalty_ms: SignedDurationMs | None = Field(
        default=None, description="The total of all penalty items. Omit it to keep them."
    )
    version: Version | None = Field(
        default=None, description="The version that the author saw; 0 if there was no time."
    )

    @model_validator(mode="after")
    def check_time(self) -> Self:
        if self.status is not TimeStatus.FINISHED:
            self.time_ms = None
        elif not self.time_ms:
            raise ValueError("timeMs must be positive when status=finished")
        return self


class StageTimeRead(ApiModel):
    id: UUID
    stage_id: UUID
    competitor_id: UUID
    status: TimeStatus
    time_ms: int | None
    penalty_ms: int
    version: int


class ResultMessage(ApiModel):
    """The socket's `result` when several times, or with a null `stage_id` the standings, change."""

    event_id: UUID
    stage_id: UUID | None


class StageTimeMessage(StageTimeRead):
    """The socket's `result` when one stage time is saved."""

    event_id: UUID


class PenaltyCreate(ApiModel):
    id: UUID | None = Field(default=None, description="Chosen by the client to make a retry safe.")
    competitor_id: UUID
    duration_ms: SignedDurationMs = Field(description="Negative for a time credit.")
    reason: Name


class PenaltyRead(ApiModel):
    id: UUID
    stage_id: UUID
    competitor_id: UUID
    duration_ms: int
    reason: str
    created_at: datetime


class StageStatusWrite(ApiModel):
    status: StageStatus
    version: Version | None = None


class TimingSheetRow(ApiModel):
    """`status` is null and `version` is 0 until a time is entered."""

    competitor_id: UUID
    race_number: int
    name: str
    category_id: UUID
    colour: str
    start_at: datetime | None
    has_retired: bool = Field(description="Out of the overall result since an earlier stage.")
    status: TimeStatus | None
    time_ms: int | None
    penalty_ms: int
    version: int
    author_name: str | None


class TimingSheet(ApiModel):
    """All that time entry needs, so that one saved response lets it work offline."""

    stage_id: UUID
    event_id: UUID
    number: int
    name: str
    status: StageStatus
    version: int
    time_zone: str
    rows: list[TimingSheetRow]


class TimingChangeRead(ApiModel):
    id: int
    kind: ChangeKind
    race_number: int | None
    competitor_name: str | None
    colour: str | None
    old_ms: int | None
    new_ms: int | None
    old_status: TimeStatus | None
    new_status: TimeStatus | None
    old_stage_status: StageStatus | None
    new_stage_status: StageStatus | None
    reason: str
    is_imported: bool
    author_name: str | None
    created_at: datetime


class TimingChangePage(ApiModel):
    items: list[TimingChangeRead]
    next_before_id: int | None


class TimeValue(ApiModel):
    status: TimeStatus
    time_ms: int | None
    penalty_ms: int


class TimeImportChange(ApiModel):
    row: int
    competitor_id: UUID
    race_number: int
    name: str
    old: TimeValue | None
    new: TimeValue


class TimeImportReport(ApiModel):
    changes: list[TimeImportChange]
    problems: list[ImportProblem]
    unchanged_count: int
    skipped_count: int
    ignored_headers: list[str]
    checksum: str = Field(description="Identifies `changes`; send it with the real import.")
