from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Integer
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import VersionedEntity


class PointsTable(VersionedEntity):
    """`points[0]` goes to each category's winner. An empty list makes the event non-scoring."""

    __tablename__ = "points_tables"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), unique=True)
    points: Mapped[list[int]] = mapped_column(ARRAY(Integer))
