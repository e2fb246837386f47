import datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dustline.events.models import EventChild


class StageStatus(StrEnum):
    PROVISIONAL = "provisional"
    FINAL = "final"
    CANCELLED = "cancelled"


class Stage(EventChild):
    """Number 0 is a prologue."""

    __tablename__ = "stages"
    __table_args__ = (UniqueConstraint("event_id", "number"),)

    number: Mapped[int]
    name: Mapped[str]
    date: Mapped[datetime.date]
    status: Mapped[StageStatus] = mapped_column(default=StageStatus.PROVISIONAL)
