from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Entity


class PaymentMethod(StrEnum):
    GATEWAY = "gateway"
    EXTERNAL = "external"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Payment(Entity):
    """`id` is the idempotency key. Payments change only while their registration is locked."""

    __tablename__ = "payments"

    registration_id: Mapped[UUID] = mapped_column(
        ForeignKey("registrations.id", ondelete="CASCADE"), index=True
    )
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    amount: Mapped[Decimal]
    currency: Mapped[str]
    # The processor's reference, or the organizer's note on an external payment.
    reference: Mapped[str] = mapped_column(default="")
    attempted_at: Mapped[datetime]
