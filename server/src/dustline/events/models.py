from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import VersionedEntity


class EventStatus(StrEnum):
    DRAFT = "draft"
    UPCOMING = "upcoming"
    LIVE = "live"
    FINISHED = "finished"


class Series(VersionedEntity):
    __tablename__ = "series"

    name: Mapped[str]


class Event(VersionedEntity):
    __tablename__ = "events"

    series_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("series.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    location: Mapped[str] = mapped_column(default="")
    start_date: Mapped[date]
    end_date: Mapped[date]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.DRAFT)
    # The first change to live and the latest change to finished bound the acceptable fixes.
    live_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    registration_open: Mapped[bool] = mapped_column(default=False)
    entry_fee: Mapped[Decimal] = mapped_column(default=Decimal(0))
    currency: Mapped[str] = mapped_column(default="USD")
    payment_instructions: Mapped[str] = mapped_column(default="")
    emergency_phone: Mapped[str | None]
    info_html: Mapped[str] = mapped_column(default="")
    cover_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    rulebook_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    # A rulebook hosted elsewhere; null when it is an upload.
    rulebook_url: Mapped[str | None]
    # The key of cached results; see `mark_results_changed`.
    results_version: Mapped[int] = mapped_column(default=0)


class EventChild(VersionedEntity):
    """A row that belongs to one event and is deleted with it."""

    __abstract__ = True

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)


class Category(EventChild):
    __tablename__ = "categories"
    __table_args__ = (UniqueConstraint("event_id", "name"),)

    name: Mapped[str]
    colour: Mapped[str]
    sort_index: Mapped[int] = mapped_column(default=0)


class LogisticsOption(EventChild):
    __tablename__ = "logistics_options"

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    price: Mapped[Decimal] = mapped_column(default=Decimal(0))
    sort_index: Mapped[int] = mapped_column(default=0)


class ScheduleItem(EventChild):
    """`day` and `start_time` are local to the event's time zone."""

    __tablename__ = "schedule_items"

    day: Mapped[date]
    start_time: Mapped[time]
    title: Mapped[str]
    location: Mapped[str] = mapped_column(default="")
