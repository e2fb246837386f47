from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Entity


class PackState(StrEnum):
    BUILDING = "building"
    READY = "ready"
    FAILED = "failed"


class Pack(Entity):
    """The archive of one revision of a route on one version of the basemap."""

    __tablename__ = "packs"
    __table_args__ = (UniqueConstraint("route_id", "route_revision", "basemap_version"),)

    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"))
    route_revision: Mapped[int]
    # Empty when the server has no basemap.
    basemap_version: Mapped[str]
    state: Mapped[PackState] = mapped_column(default=PackState.BUILDING)
    created_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    progress: Mapped[float] = mapped_column(default=0)

    size_bytes: Mapped[int | None]
    sha256: Mapped[str | None]
    # These stay null in a pack that holds the route alone.
    tile_count: Mapped[int | None]
    tile_size: Mapped[int | None]
    max_zoom: Mapped[int | None]
    attribution: Mapped[str | None]

    @property
    def url(self) -> str:
        return f"/packs/{self.id}/archive"
