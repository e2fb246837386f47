from datetime import datetime
from uuid import UUID

from dustline.core.schemas import Amount, ApiModel, ShortText
from dustline.events.editing import VersionedUpdate
from dustline.payments.models import PaymentMethod, PaymentStatus
from dustline.registrations.models import RegistrationStatus


class PaymentResult(ApiModel):
    """`payment_id` is null for an entry whose total is zero."""

    payment_id: UUID | None
    status: RegistrationStatus


class ExternalPayment(VersionedUpdate):
    reference: ShortText = ""


class PaymentRead(ApiModel):
    id: UUID
    method: PaymentMethod
    status: PaymentStatus
    amount: Amount
    currency: str
    reference: str
    attempted_at: datetime


class PaymentOptions(ApiModel):
    can_pay_in_app: bool
