from typing import Annotated

from fastapi import APIRouter, Body, Path

from dustline.auth.dependencies import SignedInUser
from dustline.core.dependencies import NO_STORE, Context, Session
from dustline.core.field_types import RaceNumber
from dustline.events.dependencies import ManagedEvent, VisibleEvent
from dustline.events.editing import VersionedUpdate
from dustline.payments.dependencies import Gateway
from dustline.payments.service import resolve_pending_payment
from dustline.registrations import queries, review, submission
from dustline.registrations.dependencies import (
    ManagedRegistration,
    OwnRegistration,
    ReadableRegistration,
)
from dustline.registrations.race_numbers import list_taken_numbers
from dustline.registrations.schemas import (
    Approval,
    RaceNumberAvailability,
    RegistrationCounts,
    RegistrationCreate,
    RegistrationProgress,
    RegistrationRead,
    RegistrationSummary,
    Rejection,
)

SUBMISSION_LIMIT = "60/hour"

router = APIRouter(tags=["registrations"])


@router.post("/events/{eventId}/registrations", status_code=201, dependencies=[NO_STORE])
async def create_registration(
    user: SignedInUser,
    event: VisibleEvent,
    body: RegistrationCreate,
    context: Context,
    session: Session,
) -> RegistrationRead:
    """Submit an entry. One whose total is zero is paid at once."""
    await context.rate_limiter.count_request(SUBMISSION_LIMIT, "registration", str(user.id))
    registration = await submission.create_registration(
        context, session, event=event, user=user, body=body
    )
    return await queries.describe_registration(context.settings, session, registration)


@router.get("/events/{eventId}/registrations")
async def list_registrations(event: ManagedEvent, session: Session) -> list[RegistrationSummary]:
    return await queries.list_event_registrations(session, event_id=event.id)


@router.get("/events/{eventId}/registration-counts")
async def get_registration_counts(event: ManagedEvent, session: Session) -> RegistrationCounts:
    return await queries.count_registrations(session, event_id=event.id)


@router.get("/events/{eventId}/race-numbers/{raceNumber}")
async def get_race_number_availability(
    user: SignedInUser,
    event: VisibleEvent,
    race_number: Annotated[RaceNumber, Path(alias="raceNumber")],
    session: Session,
) -> RaceNumberAvailability:
    taken_numbers = await list_taken_numbers(session, event_id=event.id, user_id=user.id)
    return RaceNumberAvailability(is_taken=race_number in taken_numbers)


@router.get("/me/registrations")
async def list_my_registrations(user: SignedInUser, session: Session) -> list[RegistrationProgress]:
    """Newest first."""
    return await queries.list_user_registrations(session, user=user)


@router.get("/registrations/{registrationId}", dependencies=[NO_STORE])
async def get_registration(
    registration: ReadableRegistration, context: Context, session: Session
) -> RegistrationRead:
    return await queries.describe_registration(context.settings, session, registration)


@router.put("/registrations/{registrationId}", dependencies=[NO_STORE])
async def correct_registration(
    registration: OwnRegistration,
    user: SignedInUser,
    body: RegistrationCreate,
    gateway: Gateway,
    context: Context,
    session: Session,
) -> RegistrationRead:
    """Replace and resubmit an entry that is unpaid, rejected or withdrawn."""
    await context.rate_limiter.count_request(SUBMISSION_LIMIT, "registration", str(user.id))
    await resolve_pending_payment(context, session, gateway, registration)
    await submission.correct_registration(
        context, session, registration=registration, user=user, body=body
    )
    return await queries.describe_registration(context.settings, session, registration)


@router.post(
    "/registrations/{registrationId}/withdraw", tags=["competitors"], dependencies=[NO_STORE]
)
async def withdraw_registration(
    registration: OwnRegistration, gateway: Gateway, context: Context, session: Session
) -> RegistrationRead:
    """Return an entry to `draft`. An approved one can be withdrawn until the event starts."""
    await resolve_pending_payment(context, session, gateway, registration)
    await submission.withdraw_registration(context, session, registration=registration)
    return await queries.describe_registration(context.settings, session, registration)


@router.post("/registrations/{registrationId}/approve", dependencies=[NO_STORE])
async def approve_registration(
    registration: ManagedRegistration,
    body: Annotated[Approval, Body(default_factory=Approval)],
    context: Context,
    session: Session,
) -> RegistrationRead:
    """Create the competitor of a paid entry, and mail the applicant."""
    await review.approve_registration(context, session, registration=registration, body=body)
    return await queries.describe_registration(context.settings, session, registration)


@router.post("/registrations/{registrationId}/reject", dependencies=[NO_STORE])
async def reject_registration(
    registration: ManagedRegistration, body: Rejection, context: Context, session: Session
) -> RegistrationRead:
    await review.reject_registration(context, session, registration=registration, body=body)
    return await queries.describe_registration(context.settings, session, registration)


@router.post(
    "/registrations/{registrationId}/reopen", tags=["competitors"], dependencies=[NO_STORE]
)
async def reopen_registration(
    registration: ManagedRegistration,
    body: Annotated[VersionedUpdate, Body(default_factory=VersionedUpdate)],
    context: Context,
    session: Session,
) -> RegistrationRead:
    """Undo a rejection, or the approval of a competitor who has no race data yet."""
    await review.reopen_registration(context, session, registration=registration, body=body)
    return await queries.describe_registration(context.settings, session, registration)
