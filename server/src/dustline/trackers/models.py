from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import VersionedEntity


class SpeedUnit(StrEnum):
    KNOTS = "knots"
    METRES_PER_SECOND = "mps"
    KILOMETRES_PER_HOUR = "kmh"
    MILES_PER_HOUR = "mph"


class Tracker(VersionedEntity):
    """A device other than the app that reports a competitor's position."""

    __tablename__ = "trackers"

    competitor_id: Mapped[UUID] = mapped_column(
        ForeignKey("competitors.id", ondelete="CASCADE"), unique=True
    )
    key_hash: Mapped[str] = mapped_column(unique=True)
    # Applies to OsmAnd's query and form only: the JSON protocols define their unit.
    speed_unit: Mapped[SpeedUnit]
    reporting_interval_s: Mapped[int]
    issued_at: Mapped[datetime]
    # Set by any message, so that a set-up can be checked before the event accepts fixes.
    last_contact_at: Mapped[datetime | None]
