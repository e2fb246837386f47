"""The applicant's side: submitting an entry, correcting it and withdrawing it."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import Role, User
from dustline.categories.references import check_category_reference
from dustline.core.context import AppContext
from dustline.core.database import get_entity
from dustline.core.errors import ConflictError, InvalidFieldError
from dustline.events.editing import check_capacity
from dustline.events.models import Event, EventStatus
from dustline.logistics.service import list_logistics_options
from dustline.media.models import MediaKind
from dustline.media.service import delete_unused_media, get_media_of_kind
from dustline.outbox.service import queue_mail
from dustline.registrations.age import MIN_DRIVER_AGE, compute_age
from dustline.registrations.models import Registration, RegistrationStatus
from dustline.registrations.schemas import RegistrationCreate
from dustline.registrations.status import (
    announce_registration,
    mark_paid_if_settled,
    remove_competitor,
    require_status,
)

MAX_REGISTRATION_COUNT = 5_000
# Never the e-mail address, because an approved driver's name is public.
DEFAULT_DRIVER_NAME = "Unnamed driver"


async def _check_entry(
    session: AsyncSession, event: Event, user: User, body: RegistrationCreate
) -> None:
    if not event.registration_open:
        raise ConflictError("registration_closed", f"event_id={event.id} takes no registrations")
    if user.deletion_requested_at:
        raise ConflictError("deletion_pending", f"user_id={user.id} is about to be deleted")
    if compute_age(body.birth_date, event.start_date) < MIN_DRIVER_AGE:
        message = f"birth_date gives an age below {MIN_DRIVER_AGE} on {event.start_date}"
        raise InvalidFieldError("birthDate", "under_age", message)
    await check_category_reference(session, event.id, body.category_id)
    if body.photo_media_id:
        await get_media_of_kind(
            session, body.photo_media_id, MediaKind.IMAGE, field="photoMediaId", uploader=user
        )


async def _price_logistics(
    session: AsyncSession, event: Event, body: RegistrationCreate
) -> list[dict[str, str]]:
    options = await list_logistics_options(session, event_id=event.id)
    chosen_options = [option for option in options if option.id in body.logistics_options]
    if len(chosen_options) != len(set(body.logistics_options)):
        message = f"logistics_options has an id that is not an option of event_id={event.id}"
        raise InvalidFieldError("logisticsOptions", "unknown_option", message)
    # Strings, because a JSON number would be read back as a float.
    return [
        {"id": str(option.id), "name": option.name, "price": str(option.price)}
        for option in chosen_options
    ]


async def _submit_entry(
    context: AppContext,
    session: AsyncSession,
    registration: Registration,
    event: Event,
    user: User,
    body: RegistrationCreate,
) -> None:
    registration.logistics_items = await _price_logistics(session, event, body)
    for name, value in body.model_dump(by_alias=False, exclude={"logistics_options"}).items():
        setattr(registration, name, value)
    registration.name = body.name or user.display_name or DEFAULT_DRIVER_NAME
    registration.currency = event.currency
    registration.entry_fee = event.entry_fee
    registration.status = RegistrationStatus.SUBMITTED
    registration.submitted_at = context.get_time()
    registration.paid_at = registration.decided_at = registration.reject_reason = None
    mark_paid_if_settled(registration, context.get_time())
    session.add(registration)
    await announce_registration(session, registration)


async def create_registration(
    context: AppContext,
    session: AsyncSession,
    *,
    event: Event,
    user: User,
    body: RegistrationCreate,
) -> Registration:
    await check_capacity(session, Registration, event.id, max_count=MAX_REGISTRATION_COUNT)
    existing_id = await session.scalar(
        select(Registration.id).filter_by(event_id=event.id, user_id=user.id)
    )
    if existing_id:
        raise ConflictError(
            "already_registered",
            f"user_id={user.id} has a registration for event_id={event.id}",
            details={"registrationId": existing_id},
        )
    await _check_entry(session, event, user, body)
    registration = Registration(event_id=event.id, user_id=user.id, amount_paid=0)
    await _submit_entry(context, session, registration, event, user, body)
    user.display_name = user.display_name or body.name or ""
    await session.refresh(registration)
    return registration


async def correct_registration(
    context: AppContext,
    session: AsyncSession,
    *,
    registration: Registration,
    user: User,
    body: RegistrationCreate,
) -> None:
    """Resubmit at the current prices. What was paid counts towards the new total."""
    require_status(
        registration,
        RegistrationStatus.DRAFT,
        RegistrationStatus.SUBMITTED,
        RegistrationStatus.REJECTED,
    )
    event = await get_entity(session, Event, registration.event_id)
    await _check_entry(session, event, user, body)
    if registration.amount_paid and registration.currency != event.currency:
        raise ConflictError(
            "currency_changed",
            f"the payment is in {registration.currency} and the event is in {event.currency}",
        )
    previous_photo_id = registration.photo_media_id
    await _submit_entry(context, session, registration, event, user, body)
    await delete_unused_media(context, session, [previous_photo_id])


async def _notify_organizers_of_withdrawal(
    context: AppContext, session: AsyncSession, registration: Registration, event: Event
) -> None:
    text = f"{registration.name} withdrew from {event.name} and is not on its competitor list.\n"
    if registration.amount_paid:
        text += (
            f"\nThey paid {registration.amount_paid} {registration.currency}. "
            "Any refund is made outside the app.\n"
        )
    organizer_ids = await session.scalars(select(User.id).where(User.role == Role.ORGANIZER))
    for organizer_id in organizer_ids:
        subject = f"{registration.name} withdrew from {event.name}"
        queue_mail(context, session, user_id=organizer_id, subject=subject, text=text)


async def withdraw_registration(
    context: AppContext, session: AsyncSession, *, registration: Registration
) -> None:
    """Return the entry to DRAFT. Its payments stay, and count if it is submitted again."""
    require_status(
        registration,
        RegistrationStatus.SUBMITTED,
        RegistrationStatus.PAID,
        RegistrationStatus.APPROVED,
    )
    # The lock keeps the event from starting between the check and the commit.
    event = await get_entity(session, Event, registration.event_id, for_update=True)
    is_approved = registration.status == RegistrationStatus.APPROVED
    if is_approved and event.status != EventStatus.UPCOMING:
        raise ConflictError("withdrawal_closed", f"event_id={event.id} is {event.status}")
    await remove_competitor(session, registration)
    registration.status = RegistrationStatus.DRAFT
    registration.decided_at = context.get_time()
    if is_approved or registration.amount_paid:
        await _notify_organizers_of_withdrawal(context, session, registration, event)
    await announce_registration(session, registration)
