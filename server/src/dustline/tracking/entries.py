"""Finds a user's entry. A competitor row that names the user is the approved registration."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from dustline.auth.dependencies import MISSING_TOKEN
from dustline.auth.models import DeviceSession, User
from dustline.auth.service import authenticate_user
from dustline.auth.tokens import decode_token
from dustline.competitors.models import Competitor
from dustline.core.context import AppContext
from dustline.core.errors import ForbiddenError, UnauthorizedError
from dustline.events.models import Event, EventStatus

# Every fix runs this query, so it is built once and checks the device session too.
_SELECT_ENTRY = (
    select(Event, Competitor)
    .join(Competitor)
    .join(DeviceSession, DeviceSession.user_id == Competitor.user_id)
    .where(DeviceSession.id == bindparam("device_session_id"))
    .where(Event.id == func.coalesce(bindparam("event_id", type_=Event.id.type), Event.id))
    .order_by(Event.status != EventStatus.LIVE, Event.live_at.desc().nulls_last())
    .options(load_only(Event.status, Event.live_at, Event.finished_at))
)


def _create_refusal(user: User, event_id: UUID | None) -> ForbiddenError:
    return ForbiddenError(
        "not_competitor", f"user_id={user.id} is not a competitor of event_id={event_id}"
    )


async def get_own_competitor(session: AsyncSession, *, user: User, event_id: UUID) -> Competitor:
    competitor = await session.scalar(
        select(Competitor).where(Competitor.user_id == user.id, Competitor.event_id == event_id)
    )
    if competitor is None:
        raise _create_refusal(user, event_id)
    return competitor


async def authenticate_competitor(
    context: AppContext, session: AsyncSession, access_token: str | None, event_id: UUID | None
) -> tuple[Event, Competitor]:
    """Return the entry of the token's user. Of the event, only the status and its times load.

    Without `event_id`, the entry is that of the user's live event, or else of their last one.
    """
    if access_token is None:
        raise UnauthorizedError(*MISSING_TOKEN)
    claims = decode_token(context, "access", access_token)
    parameters = {"device_session_id": claims.sid, "event_id": event_id}
    row = (await session.execute(_SELECT_ENTRY, parameters)).first()
    if row is None:
        # Raises if the cause is a revoked token.
        user = await authenticate_user(context, session, access_token)
        raise _create_refusal(user, event_id)
    event, competitor = row
    return event, competitor
