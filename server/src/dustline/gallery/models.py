from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dustline.events.models import EventChild
from dustline.media.models import Media


class Photo(EventChild):
    __tablename__ = "photos"

    stage_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stages.id", ondelete="SET NULL"), index=True
    )
    media_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"), unique=True)
    caption: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]

    media: Mapped[Media] = relationship(lazy="selectin")
