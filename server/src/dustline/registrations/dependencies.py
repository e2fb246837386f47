"""Another user's registration answers 404, which does not reveal that it exists."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from dustline.auth.dependencies import Organizer, SignedInUser
from dustline.core.database import get_entity
from dustline.core.dependencies import Session
from dustline.core.errors import NotFoundError
from dustline.events.access import get_visible_event
from dustline.registrations.models import Registration

RegistrationId = Annotated[UUID, Path(alias="registrationId")]


async def lock_own_registration(
    session: Session, user: SignedInUser, registration_id: RegistrationId
) -> Registration:
    registration = await get_entity(session, Registration, registration_id, for_update=True)
    if registration.user_id != user.id:
        raise NotFoundError("not_found", f"Registration id={registration_id} does not exist")
    await get_visible_event(session, user, registration.event_id)
    return registration


async def lock_managed_registration(
    session: Session, _organizer: Organizer, registration_id: RegistrationId
) -> Registration:
    return await get_entity(session, Registration, registration_id, for_update=True)


async def load_readable_registration(
    session: Session, user: SignedInUser, registration_id: RegistrationId
) -> Registration:
    if user.is_organizer:
        return await get_entity(session, Registration, registration_id)
    return await lock_own_registration(session, user, registration_id)


OwnRegistration = Annotated[Registration, Depends(lock_own_registration)]
ManagedRegistration = Annotated[Registration, Depends(lock_managed_registration)]
ReadableRegistration = Annotated[Registration, Depends(load_readable_registration)]
