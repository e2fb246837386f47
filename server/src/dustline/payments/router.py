from typing import Annotated

from fastapi import APIRouter, Body

from dustline.auth.dependencies import DetachedUser
from dustline.core.dependencies import NO_STORE, Context, Session
from dustline.payments import service
from dustline.payments.dependencies import Gateway
from dustline.payments.schemas import ExternalPayment, PaymentOptions, PaymentRead, PaymentResult
from dustline.registrations.dependencies import (
    ManagedRegistration,
    ReadableRegistration,
    RegistrationId,
    lock_own_registration,
)
from dustline.registrations.models import RegistrationStatus

PAYMENT_ATTEMPT_LIMIT = "30/hour"

router = APIRouter()


@router.get("/payment-options", tags=["payments"])
async def get_payment_options(gateway: Gateway) -> PaymentOptions:
    return PaymentOptions(can_pay_in_app=gateway is not None)


@router.post("/registrations/{registrationId}/pay", tags=["registrations"])
async def pay_registration(
    registration_id: RegistrationId, context: Context, user: DetachedUser, gateway: Gateway
) -> PaymentResult:
    """Charge the amount due. Repeating the request never charges again."""
    # The pending payment must be committed before the charge, so this has its own transaction.
    async with context.open_transaction() as session:
        registration = await lock_own_registration(session, user, registration_id)
        if registration.status in (RegistrationStatus.PAID, RegistrationStatus.APPROVED):
            return PaymentResult.model_validate(registration)
        gateway = await service.require_gateway(session, gateway, registration)
        await context.rate_limiter.count_request(PAYMENT_ATTEMPT_LIMIT, "payment", str(user.id))
        payment = await service.start_payment(context, session, registration)
    registration = await service.charge_payment(context, gateway, payment, payer_email=user.email)
    return PaymentResult.model_validate(registration)


@router.post("/registrations/{registrationId}/external-payment", tags=["registrations"])
async def record_external_payment(
    registration: ManagedRegistration,
    body: Annotated[ExternalPayment, Body(default_factory=ExternalPayment)],
    gateway: Gateway,
    context: Context,
    session: Session,
) -> PaymentResult:
    """Record that the amount due was paid outside the app."""
    await service.record_external_payment(
        context, session, gateway, registration=registration, body=body
    )
    return PaymentResult.model_validate(registration)


@router.get(
    "/registrations/{registrationId}/payments", tags=["registrations"], dependencies=[NO_STORE]
)
async def list_payments(registration: ReadableRegistration, session: Session) -> list[PaymentRead]:
    """The successful payments, and one whose outcome is not known yet."""
    payments = await service.list_payments(session, registration_id=registration.id)
    return [PaymentRead.model_validate(payment) for payment in payments]
