"""What every change of a registration's status shares."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.competitors.service import delete_competitor
from dustline.core.database import get_entity
from dustline.core.errors import ConflictError
from dustline.realtime.publishing import ORGANIZERS_ROOM, get_user_room, publish_change
from dustline.registrations.models import Registration, RegistrationStatus


def require_status(registration: Registration, *statuses: RegistrationStatus) -> None:
    if registration.status not in statuses:
        raise ConflictError(
            f"registration_is_{registration.status}",
            f"status={registration.status} is not one of {', '.join(statuses)}",
        )


def mark_paid_if_settled(registration: Registration, now: datetime) -> None:
    if registration.status == RegistrationStatus.SUBMITTED and registration.amount_due == 0:
        registration.status = RegistrationStatus.PAID
        registration.paid_at = now


async def remove_competitor(session: AsyncSession, registration: Registration) -> None:
    """Delete the competitor that the approval created, unless it has race data."""
    if registration.competitor_id is None:
        return
    competitor = await get_entity(session, Competitor, registration.competitor_id)
    registration.competitor_id = None
    await session.flush()
    await delete_competitor(session, competitor=competitor)


async def announce_registration(session: AsyncSession, registration: Registration) -> None:
    await session.flush()
    for room in (ORGANIZERS_ROOM, get_user_room(registration.user_id)):
        await publish_change(session, registration.event_id, "registrations", room=room)
