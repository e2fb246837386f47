from uuid import UUID

from dustline.core.schemas import ApiModel, Name
from dustline.events.editing import VersionedUpdate
from dustline.events.repeats import RepeatableCreate


class SeriesCreate(RepeatableCreate):
    name: Name


class SeriesUpdate(VersionedUpdate):
    name: Name | None = None


class SeriesRead(ApiModel):
    """`round_count` counts the published events."""

    id: UUID
    name: str
    round_count: int
    version: int
