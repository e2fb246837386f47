import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dustline.core.field_types import CalendarDate
from dustline.core.schemas import ApiModel, Name
from dustline.events.editing import VersionedUpdate
from dustline.events.repeats import RepeatableCreate
from dustline.stages.models import StageStatus

# Numbers are unique per event, so this also bounds the stage count.
StageNumber = Annotated[int, Field(ge=0, le=99)]


class StageCreate(RepeatableCreate):
    number: StageNumber
    name: Name
    date: CalendarDate


class StageUpdate(VersionedUpdate):
    number: StageNumber | None = None
    name: Name | None = None
    date: CalendarDate | None = None


class StageRead(ApiModel):
    """Number 0 is a prologue. `route_id` and `length_km` are null until a route is uploaded."""

    id: UUID
    event_id: UUID
    number: int
    name: str
    date: datetime.date
    status: StageStatus
    route_id: UUID | None
    length_km: float | None
    version: int
