from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from dustline.events.models import EventChild


class RegistrationStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    PAID = "paid"
    APPROVED = "approved"
    REJECTED = "rejected"


class Registration(EventChild):
    """An unsent entry stays on the applicant's phone, so a row starts as SUBMITTED or PAID.

    A row is DRAFT only after its applicant withdrew it, and `decided_at` is then the time of that.
    """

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
    co_driver_name: Mapped[str] = mapped_column(default="")
    team: Mapped[str] = mapped_column(default="")
    photo_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    # Prices are copied on submission, so that a later change does not alter what is owed.
    currency: Mapped[str] = mapped_column(default="USD")
    entry_fee: Mapped[Decimal] = mapped_column(default=Decimal(0))
    logistics_items: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    amount_paid: Mapped[Decimal] = mapped_column(default=Decimal(0))
    # The latest successful payment.
    payment_id: Mapped[UUID | None]
    submitted_at: Mapped[datetime] = mapped_column(server_default=func.now())
    paid_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]

    @property
    def total(self) -> Decimal:
        return self.entry_fee + sum(Decimal(item["price"]) for item in self.logistics_items)

    @property
    def amount_due(self) -> Decimal:
        return max(self.total - self.amount_paid, Decimal("0.00"))

    @hybrid_property
    def vehicle(self) -> str:
        """Uses `+`, which is also valid as a SQL expression."""
        return self.vehicle_make + " " + self.vehicle_model
