from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dustline.events.models import EventChild


class Competitor(EventChild):
    """An approved entry. `user_id` is null for one that an organizer added without an account."""

    __tablename__ = "competitors"
    __table_args__ = (
        UniqueConstraint("event_id", "race_number"),
        UniqueConstraint("user_id", "event_id"),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"), index=True)
    race_number: Mapped[int]
    name: Mapped[str]
    co_driver_name: Mapped[str] = mapped_column(default="")
    team: Mapped[str] = mapped_column(default="")
    vehicle: Mapped[str] = mapped_column(default="")
    nationality: Mapped[str] = mapped_column(default="")
    photo_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    # A photo hosted elsewhere; null when it is an upload.
    photo_url: Mapped[str | None]
