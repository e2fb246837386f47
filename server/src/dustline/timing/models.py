from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Base, Entity
from dustline.stages.models import StageStatus
from dustline.timing.status import TimeStatus


class StageTime(Entity):
    """`time_ms` excludes penalties, and is null unless `status` is FINISHED.

    `version` is the event's results version at the last edit. A counter of its own would restart
    when a time is deleted and entered again, and a stale edit could then match it.
    """

    __tablename__ = "stage_times"
    __table_args__ = (UniqueConstraint("stage_id", "competitor_id"),)

    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id", ondelete="CASCADE"))
    competitor_id: Mapped[UUID] = mapped_column(
        ForeignKey("competitors.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[TimeStatus]
    time_ms: Mapped[int | None]
    version: Mapped[int] = mapped_column(server_default="1")
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))


class Penalty(Entity):
    """A negative `duration_ms` is a time credit. A penalty may precede the stage time.

    The item with an empty `reason` holds the part of a submitted total that no other item explains.
    """

    __tablename__ = "penalties"

    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id", ondelete="CASCADE"), index=True)
    competitor_id: Mapped[UUID] = mapped_column(
        ForeignKey("competitors.id", ondelete="CASCADE"), index=True
    )
    duration_ms: Mapped[int]
    reason: Mapped[str]
    created_at: Mapped[datetime]


class ChangeKind(StrEnum):
    TIME = "time"
    PENALTY = "penalty"
    STAGE_STATUS = "stage_status"


class TimingChange(Base):
    """One entry of the append-only change log. A null old or new value means that none existed."""

    __tablename__ = "timing_changes"
    __table_args__ = (Index(None, "stage_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id", ondelete="CASCADE"))
    competitor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("competitors.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[ChangeKind]
    old_ms: Mapped[int | None]
    new_ms: Mapped[int | None]
    old_status: Mapped[TimeStatus | None]
    new_status: Mapped[TimeStatus | None]
    old_stage_status: Mapped[StageStatus | None]
    new_stage_status: Mapped[StageStatus | None]
    reason: Mapped[str] = mapped_column(default="")
    is_imported: Mapped[bool]
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    created_at: Mapped[datetime]
