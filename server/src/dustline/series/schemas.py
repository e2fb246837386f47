from uuid import UUID

from dustline.core.schemas import ApiModel, Name
from dustline.events.editing import VersionedUpdate


class SeriesCreate(ApiModel):
    name: Name


class SeriesUpdate(VersionedUpdate):
    name: Name | None = None


class SeriesRead(ApiModel):
    """`round_count` counts the published events."""

    id: UUID
    name: str
    round_count: int
    version: int
