from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import VersionedEntity


class Route(VersionedEntity):
    __tablename__ = "routes"

    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id", ondelete="CASCADE"), unique=True)
    length_km: Mapped[float]
    release_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
