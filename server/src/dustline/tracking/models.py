from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey, Identity, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Base


class FixColumns(Base):
    __abstract__ = True

    competitor_id: Mapped[UUID] = mapped_column(
        ForeignKey("competitors.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    speed_kmh: Mapped[float | None] = mapped_column(Double)
    heading: Mapped[float | None] = mapped_column(Double)
    accuracy_m: Mapped[float] = mapped_column(Double)


class Fix(FixColumns):
    """The primary key makes a resend harmless and is the only index that a trail needs."""

    __tablename__ = "fixes"
    # Rows lie in arrival order, so without the position in the index each fix costs a page.
    __table_args__ = (
        PrimaryKeyConstraint("competitor_id", "recorded_at", postgresql_include=["lat", "lng"]),
    )

    recorded_at: Mapped[datetime] = mapped_column(primary_key=True)


class LatestPosition(FixColumns):
    """The newest fix of a competitor, so that the live map never reads `fixes`."""

    __tablename__ = "latest_positions"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    recorded_at: Mapped[datetime]
    # Null for the app, whose cadence the clients know.
    reporting_interval_s: Mapped[int | None]
    # For organizers only.
    battery_percent: Mapped[int | None]


class FixArrival(Base):
    """A batch added fixes from `earliest_recorded_at` on.

    Ingestion only appends, so it never waits for the job that consumes these rows.
    """

    __tablename__ = "fix_arrivals"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    competitor_id: Mapped[UUID] = mapped_column(
        ForeignKey("competitors.id", ondelete="CASCADE"), index=True
    )
    earliest_recorded_at: Mapped[datetime]
