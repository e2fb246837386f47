from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Base, Entity


class Basemap(Entity):
    """One imported tile file. Where files overlap, the latest import is drawn."""

    __tablename__ = "basemaps"

    name: Mapped[str] = mapped_column(unique=True)
    attribution: Mapped[str]
    tile_size: Mapped[int]
    min_zoom: Mapped[int]
    max_zoom: Mapped[int]
    imported_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())


class BasemapTile(Base):
    __tablename__ = "basemap_tiles"

    zoom: Mapped[int] = mapped_column(primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    basemap_id: Mapped[UUID] = mapped_column(
        ForeignKey("basemaps.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    content: Mapped[bytes]
