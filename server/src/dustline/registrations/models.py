from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dustline.events.models import EventChild


class RegistrationStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    PAID = "paid"
    APPROVED = "approved"
    REJECTED = "rejected"


class Registration(EventChild):
    __tablename__ = "registrations"
    __table_args__ = (UniqueConstraint("user_id", "event_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"), index=True)
    competitor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("competitors.id", ondelete="SET NULL"), unique=True
    )
    status: Mapped[RegistrationStatus]
    name: Mapped[str]
    birth_date: Mapped[date]
    nationality: Mapped[str]
    licence_no: Mapped[str]
    blood_type: Mapped[str]
    emergency_name: Mapped[str]
    emergency_phone: Mapped[str]
    vehicle_make: Mapped[str]
    vehicle_model: Mapped[str]
    plate: Mapped[str]
    requested_number: Mapped[int | None]
    reject_reason: Mapped[str | None]
