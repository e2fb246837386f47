from datetime import date, time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from dustline.core.field_types import CalendarDate
from dustline.core.schemas import ApiModel, Name, ShortText
from dustline.events.editing import VersionedUpdate


def _refuse_offset(value: time) -> time:
    if value.tzinfo is not None:
        raise PydanticCustomError("timezone_naive", "the time is local and takes no UTC offset")
    return value


LocalTime = Annotated[time, AfterValidator(_refuse_offset)]


class ScheduleItemCreate(ApiModel):
    day: CalendarDate
    start_time: LocalTime
    title: Name
    location: ShortText = ""


class ScheduleItemUpdate(VersionedUpdate):
    day: CalendarDate | None = None
    start_time: LocalTime | None = None
    title: Name | None = None
    location: ShortText | None = None


class ScheduleItemRead(ApiModel):
    """`day` and `start_time` are local to the event's time zone."""

    id: UUID
    event_id: UUID
    day: date
    start_time: time
    title: str
    location: str
    version: int
