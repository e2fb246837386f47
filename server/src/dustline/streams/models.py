from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dustline.events.models import EventChild


class Stream(EventChild):
    """A link to an HLS playlist. Phones play it directly; the server never requests it."""

    __tablename__ = "streams"

    stage_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stages.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    hls_url: Mapped[str]
    is_live: Mapped[bool] = mapped_column(default=False)
    poster_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
