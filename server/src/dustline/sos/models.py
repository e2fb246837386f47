from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Double, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Base, Entity


class SosKind(StrEnum):
    MEDICAL = "medical"
    MECHANICAL = "mechanical"
    # A tracker's alarm button states no reason.
    UNSPECIFIED = "unspecified"


class SosStatus(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    CLOSED = "closed"
    CANCELLED = "cancelled"


ACTIVE_STATUSES = (SosStatus.OPEN, SosStatus.ACKNOWLEDGED)


class SosAlert(Entity):
    __tablename__ = "sos_alerts"
    __table_args__ = (UniqueConstraint("competitor_id", "client_id"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    competitor_id: Mapped[UUID] = mapped_column(ForeignKey("competitors.id", ondelete="CASCADE"))
    # Chosen by the sender, so that a retry raises no second alarm.
    client_id: Mapped[str]
    kind: Mapped[SosKind]
    status: Mapped[SosStatus] = mapped_column(index=True)
    raised_at: Mapped[datetime]
    received_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    lat: Mapped[float | None] = mapped_column(Double)
    lng: Mapped[float | None] = mapped_column(Double)
    accuracy_m: Mapped[float | None] = mapped_column(Double)
    position_recorded_at: Mapped[datetime | None]

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_STATUSES


class PendingSosMail(Base):
    """A mail that one organizer has yet to be sent. The row is deleted once SMTP accepts it."""

    __tablename__ = "pending_sos_mails"

    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey("sos_alerts.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
