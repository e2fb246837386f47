from uuid import UUID

from pydantic import computed_field

from dustline.core.schemas import ApiModel
from dustline.packs.models import PackState


class PackRead(ApiModel):
    """Size and checksum are null until the state is `ready`; tile fields, without a basemap."""

    id: UUID
    route_id: UUID
    route_revision: int
    state: PackState
    progress: float
    size_bytes: int | None
    sha256: str | None
    tile_count: int | None
    tile_size: int | None
    max_zoom: int | None
    attribution: str | None

    @computed_field(description="The archive's URL, relative to the API.")  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        return f"/packs/{self.id}/archive"
