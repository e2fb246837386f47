"""The organizer's side. Each function takes a locked registration."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.competitors.schemas import CompetitorCreate
from dustline.competitors.service import create_competitor
from dustline.core.context import AppContext
from dustline.core.database import check_version, get_entity
from dustline.events.editing import VersionedUpdate, lock_event
from dustline.events.models import Event
from dustline.outbox.service import queue_mail
from dustline.registrations.models import Registration, RegistrationStatus
from dustline.registrations.race_numbers import suggest_race_number
from dustline.registrations.schemas import Approval, Rejection
from dustline.registrations.status import (
    announce_registration,
    mark_paid_if_settled,
    remove_competitor,
    require_status,
)


async def _create_competitor(
    session: AsyncSession, registration: Registration, race_number: int | None
) -> Competitor:
    if race_number is None:
        race_number = await suggest_race_number(session, registration)
    return await create_competitor(
        session,
        event_id=registration.event_id,
        body=CompetitorCreate(
            user_id=registration.user_id,
            race_number=race_number,
            name=registration.name,
            category_id=registration.category_id,
            co_driver_name=registration.co_driver_name,
            team=registration.team,
            vehicle=registration.vehicle,
            nationality=registration.nationality,
            photo_media_id=registration.photo_media_id,
        ),
    )


async def approve_registration(
    context: AppContext, session: AsyncSession, *, registration: Registration, body: Approval
) -> None:
    require_status(registration, RegistrationStatus.PAID)
    check_version(registration, body.version)
    await lock_event(session, registration.event_id)
    # An organizer may have added the applicant by hand in the meantime.
    competitor = await session.scalar(
        select(Competitor).filter_by(event_id=registration.event_id, user_id=registration.user_id)
    ) or await _create_competitor(session, registration, body.race_number)
    registration.competitor_id = competitor.id
    registration.status = RegistrationStatus.APPROVED
    registration.decided_at = context.get_time()

    event = await get_entity(session, Event, registration.event_id)
    queue_mail(
        context,
        session,
        user_id=registration.user_id,
        subject=f"You're in: {event.name}",
        text=(
            f"Hello {registration.name},\n\n"
            f"Your entry for {event.name} is approved. "
            f"Your race number is {competitor.race_number}.\n\n"
            "Open the event in Dustline to download the stage maps before you travel.\n"
        ),
    )
    await announce_registration(session, registration)


async def reject_registration(
    context: AppContext, session: AsyncSession, *, registration: Registration, body: Rejection
) -> None:
    require_status(registration, RegistrationStatus.SUBMITTED, RegistrationStatus.PAID)
    check_version(registration, body.version)
    registration.status = RegistrationStatus.REJECTED
    registration.reject_reason = body.reason
    registration.decided_at = context.get_time()

    event = await get_entity(session, Event, registration.event_id)
    queue_mail(
        context,
        session,
        user_id=registration.user_id,
        subject=f"Your entry for {event.name} was not accepted",
        text=(
            f"Hello {registration.name},\n\n"
            f"The organizers could not accept your entry for {event.name}:\n\n{body.reason}\n\n"
            "While entries are open, you can correct it under Entries in Dustline. "
            "Anything you have paid still counts.\n"
        ),
    )
    await announce_registration(session, registration)


async def reopen_registration(
    context: AppContext, session: AsyncSession, *, registration: Registration, body: VersionedUpdate
) -> None:
    """Undo an approval or a rejection."""
    require_status(registration, RegistrationStatus.APPROVED, RegistrationStatus.REJECTED)
    check_version(registration, body.version)
    was_approved = registration.status == RegistrationStatus.APPROVED
    await remove_competitor(session, registration)
    registration.status = (
        RegistrationStatus.PAID if registration.paid_at else RegistrationStatus.SUBMITTED
    )
    # A charge that was pending at the rejection may have succeeded since.
    mark_paid_if_settled(registration, context.get_time())
    registration.decided_at = registration.reject_reason = None

    event = await get_entity(session, Event, registration.event_id)
    queue_mail(
        context,
        session,
        user_id=registration.user_id,
        subject=f"Your entry for {event.name} is being reviewed again",
        text=(
            f"Hello {registration.name},\n\n"
            f"The organizers took back their {'approval' if was_approved else 'rejection'} of "
            f"your entry for {event.name}. Anything you have paid still counts.\n\n"
            "We will e-mail you their new decision.\n"
        ),
    )
    await announce_registration(session, registration)
