from datetime import datetime
from uuid import UUID

from pydantic import Field

from dustline.core.schemas import ApiModel
from dustline.packs.models import PackState


class PackRead(ApiModel):
    """Size and checksum are null until the state is `ready`; tile fields, without a basemap."""

    id: UUID
    route_id: UUID
    route_revision: int
    basemap_version: str = Field(description="Empty when the server had no basemap.")
    state: PackState
    progress: float
    url: str = Field(description="The archive's URL, relative to the API.")
    size_bytes: int | None
    sha256: str | None
    tile_count: int | None
    tile_size: int | None
    max_zoom: int | None
    attribution: str | None
    restricted_until: datetime | None = Field(
        default=None,
        description="The route's release time while it is in the future. Until then the pack "
        "must stay on organizers' phones only.",
    )
