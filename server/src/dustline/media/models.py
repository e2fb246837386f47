from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Entity


class MediaKind(StrEnum):
    IMAGE = "image"
    GPX = "gpx"
    PDF = "pdf"


class Media(Entity):
    """An upload. It is kept for as long as a foreign key in any table refers to it."""

    __tablename__ = "media"

    uploader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[MediaKind]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    # The pixel size of an image's upright original.
    width: Mapped[int | None]
    height: Mapped[int | None]
    created_at: Mapped[datetime]
