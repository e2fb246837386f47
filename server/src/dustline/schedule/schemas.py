from datetime import date
from uuid import UUID

from dustline.core.field_types import CalendarDate, LocalTime
from dustline.core.schemas import ApiModel, Name, ShortText
from dustline.events.editing import VersionedUpdate
from dustline.events.repeats import RepeatableCreate


class ScheduleItemCreate(RepeatableCreate):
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
    start_time: LocalTime
    title: str
    location: str
    version: int
