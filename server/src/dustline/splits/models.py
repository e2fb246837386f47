from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Base


class RunPhase(StrEnum):
    NOT_STARTED = "not_started"
    ON_STAGE = "on_stage"
    FINISHED = "finished"


class StageRun(Base):
    """What a competitor's fixes say about one stage. Derived data: never an official time."""

    __tablename__ = "stage_runs"

    stage_id: Mapped[UUID] = mapped_column(
        ForeignKey("stages.id", ondelete="CASCADE"), primary_key=True
    )
    competitor_id: Mapped[UUID] = mapped_column(
        ForeignKey("competitors.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    # Deleting a route deletes its runs.
    route_id: Mapped[UUID] = mapped_column(ForeignKey("routes.id", ondelete="CASCADE"), index=True)
    route_revision: Mapped[int]
    window_start: Mapped[datetime]
    window_end: Mapped[datetime]
    # The number of fixes up to `last_fix_at` that were processed; more means a late arrival.
    fix_count: Mapped[int]
    last_fix_at: Mapped[datetime | None]
    # A `RunState`. The columns below repeat the parts that queries need.
    state: Mapped[dict[str, Any]] = mapped_column(JSONB, deferred=True)

    phase: Mapped[RunPhase]
    distance_km: Mapped[float]
    # Null on a route without a line.
    route_offset_m: Mapped[int | None]
    started_at: Mapped[datetime | None]
    moved_at: Mapped[datetime | None]
    advanced_at: Mapped[datetime | None]


class SplitsVersion(Base):
    __tablename__ = "splits_versions"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    # Of the routes, stage dates and start times with which the runs were last reconciled.
    schedule_digest: Mapped[str]
    # The key of cached split tables.
    version: Mapped[int]
