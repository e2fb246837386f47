from datetime import datetime
from enum import StrEnum

from pydantic import Field

from dustline.core.field_types import LocalTime
from dustline.core.schemas import ApiModel, Version
from dustline.results.schemas import CompetitorSummary

MAX_START_INTERVAL_S = 3_600


class StartOrder(StrEnum):
    PREVIOUS_STAGE = "previous_stage"
    RACE_NUMBER = "race_number"


class StartListCreate(ApiModel):
    order: StartOrder
    first_start_time: LocalTime = Field(
        description="On the stage's date, in the event's time zone."
    )
    interval_s: int = Field(ge=0, le=MAX_START_INTERVAL_S, description="0 is a mass start.")
    is_grouped_by_category: bool = False
    version: Version | None = None


class StartTimeWrite(ApiModel):
    start_time: LocalTime | None = Field(description="Local time; null removes the competitor.")
    version: Version | None = Field(default=None, description="The version of the start list.")


class StartListRow(CompetitorSummary):
    start_at: datetime


class StartListRead(ApiModel):
    version: int
    time_zone: str
    rows: list[StartListRow]
