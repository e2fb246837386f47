from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Entity


class StartTime(Entity):
    __tablename__ = "start_times"
    __table_args__ = (UniqueConstraint("stage_id", "competitor_id"),)

    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id", ondelete="CASCADE"))
    competitor_id: Mapped[UUID] = mapped_column(
        ForeignKey("competitors.id", ondelete="CASCADE"), index=True
    )
    start_at: Mapped[datetime]


class StartList(Entity):
    """Holds the version that all the start times of a stage share."""

    __tablename__ = "start_lists"

    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id", ondelete="CASCADE"), unique=True)
    version: Mapped[int]
