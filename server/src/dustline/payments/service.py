"""Takes each amount once.

A payment is committed as PENDING before the gateway is called, and every retry sends that row's id
as the idempotency key. Only a definite failure lets the next attempt use a new key.
"""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.context import AppContext
from dustline.core.database import check_version, get_entity
from dustline.core.errors import ConflictError, PaymentRequiredError, UnavailableError
from dustline.events.models import Event
from dustline.payments.gateway import Charge, ChargeDeclinedError, PaymentGateway
from dustline.payments.models import Payment, PaymentMethod, PaymentStatus
from dustline.payments.schemas import ExternalPayment
from dustline.registrations.models import Registration, RegistrationStatus
from dustline.registrations.status import (
    announce_registration,
    mark_paid_if_settled,
    require_status,
)

# Below the app's request timeout of 15 s, so that the app gets a definite answer.
GATEWAY_TIMEOUT_S = 12
# The processor may still complete a charge for this long after the last attempt.
PENDING_PAYMENT_LIFETIME = timedelta(minutes=5)


@asynccontextmanager
async def _limit_gateway_call() -> AsyncIterator[None]:
    try:
        async with asyncio.timeout(GATEWAY_TIMEOUT_S):
            yield
    except OSError as error:
        raise UnavailableError("payment_timeout", "the gateway did not answer") from error


async def _find_pending_payment(
    session: AsyncSession, registration: Registration
) -> Payment | None:
    return await session.scalar(
        select(Payment).filter_by(registration_id=registration.id, status=PaymentStatus.PENDING)
    )


async def _add_payment(
    context: AppContext, session: AsyncSession, registration: Registration, method: PaymentMethod
) -> Payment:
    payment = Payment(
        registration_id=registration.id,
        method=method,
        status=PaymentStatus.PENDING,
        amount=registration.amount_due,
        currency=registration.currency,
        attempted_at=context.get_time(),
    )
    session.add(payment)
    await session.flush()
    return payment


async def _credit_payment(
    context: AppContext,
    session: AsyncSession,
    registration: Registration,
    payment: Payment,
    reference: str,
) -> None:
    payment.status = PaymentStatus.SUCCEEDED
    payment.reference = reference
    registration.amount_paid += payment.amount
    registration.payment_id = payment.id
    mark_paid_if_settled(registration, context.get_time())
    await announce_registration(session, registration)


async def require_gateway(
    session: AsyncSession, gateway: PaymentGateway | None, registration: Registration
) -> PaymentGateway:
    if gateway is None:
        event = await get_entity(session, Event, registration.event_id)
        raise UnavailableError(
            "payment_unavailable",
            "the server has no payment gateway",
            details={"paymentInstructions": event.payment_instructions},
        )
    return gateway


async def start_payment(
    context: AppContext, session: AsyncSession, registration: Registration
) -> Payment:
    """Return the pending payment of a locked registration, which is created if there is none."""
    require_status(registration, RegistrationStatus.SUBMITTED)
    payment = await _find_pending_payment(session, registration) or await _add_payment(
        context, session, registration, PaymentMethod.GATEWAY
    )
    payment.attempted_at = context.get_time()
    return payment


async def _record_outcome(
    context: AppContext, started_payment: Payment, reference: str | None
) -> Registration:
    async with context.open_transaction() as session:
        registration = await get_entity(
            session, Registration, started_payment.registration_id, for_update=True
        )
        payment = await get_entity(session, Payment, started_payment.id)
        # A parallel request with the same key may have credited it.
        if payment.status == PaymentStatus.SUCCEEDED:
            return registration
        if reference is None:
            payment.status = PaymentStatus.FAILED
        else:
            await _credit_payment(context, session, registration, payment, reference)
        return registration


async def charge_payment(
    context: AppContext, gateway: PaymentGateway, payment: Payment, *, payer_email: str
) -> Registration:
    """Charge a committed payment. No transaction is open while the gateway answers."""
    charge = Charge(str(payment.id), payment.amount, payment.currency, payer_email)
    try:
        async with _limit_gateway_call():
            reference = await gateway.create_charge(charge)
    except ChargeDeclinedError as error:
        await _record_outcome(context, payment, None)
        raise PaymentRequiredError("payment_declined", "the gateway declined the charge") from error
    return await _record_outcome(context, payment, reference)


async def resolve_pending_payment(
    context: AppContext,
    session: AsyncSession,
    gateway: PaymentGateway | None,
    registration: Registration,
) -> None:
    """Ask the gateway about a charge that timed out, before the amount due changes."""
    payment = await _find_pending_payment(session, registration)
    if payment is None:
        return
    async with _limit_gateway_call():
        reference = await gateway.find_charge(str(payment.id)) if gateway else None
    if reference is not None:
        await _credit_payment(context, session, registration, payment, reference)
    elif context.get_time() - payment.attempted_at > PENDING_PAYMENT_LIFETIME:
        payment.status = PaymentStatus.FAILED
    else:
        raise ConflictError("payment_pending", f"payment_id={payment.id} has no outcome yet")


async def record_external_payment(
    context: AppContext,
    session: AsyncSession,
    gateway: PaymentGateway | None,
    *,
    registration: Registration,
    body: ExternalPayment,
) -> None:
    """Credit the amount due, unless a charge that timed out turns out to have covered it."""
    require_status(registration, RegistrationStatus.SUBMITTED)
    check_version(registration, body.version)
    await resolve_pending_payment(context, session, gateway, registration)
    if registration.amount_due > 0:
        payment = await _add_payment(context, session, registration, PaymentMethod.EXTERNAL)
        await _credit_payment(context, session, registration, payment, body.reference)


async def list_payments(session: AsyncSession, *, registration_id: UUID) -> Sequence[Payment]:
    query = select(Payment).where(
        Payment.registration_id == registration_id, Payment.status != PaymentStatus.FAILED
    )
    return (await session.scalars(query.order_by(Payment.attempted_at))).all()
