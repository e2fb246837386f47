"""Accounts and their device sessions."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import DeviceSession, Role, User
from dustline.auth.schemas import SessionRead, UserRead
from dustline.auth.tokens import REFRESH_TOKEN_LIFETIME, decode_token, encode_token
from dustline.core.context import AppContext
from dustline.core.database import get_entity
from dustline.core.errors import UnauthorizedError

REVOKED_TOKEN = ("token_invalid", "the access token was revoked")


async def get_or_create_user(session: AsyncSession, *, email: str) -> User:
    await session.execute(insert(User).values(email=email).on_conflict_do_nothing())
    return (await session.scalars(select(User).where(User.email == email))).one()


async def grant_organizer_role(session: AsyncSession, *, email: str) -> User:
    user = await get_or_create_user(session, email=email)
    user.role = Role.ORGANIZER
    return user


def _issue_tokens(context: AppContext, device_session: DeviceSession, user: User) -> SessionRead:
    return SessionRead(
        access_token=encode_token(context, "access", device_session),
        refresh_token=encode_token(context, "refresh", device_session),
        user=UserRead.model_validate(user),
    )


async def start_session(context: AppContext, session: AsyncSession, *, user: User) -> SessionRead:
    device_session = DeviceSession(
        user_id=user.id, expires_at=context.get_time() + REFRESH_TOKEN_LIFETIME
    )
    session.add(device_session)
    await session.flush()
    return _issue_tokens(context, device_session, user)


async def refresh_session(
    context: AppContext, session: AsyncSession, *, refresh_token: str
) -> SessionRead:
    """Rotate the tokens.

    A refresh token stays valid until its successor is used, because on a weak signal the
    response that carries the successor can be lost.
    """
    claims = decode_token(context, "refresh", refresh_token)
    device_session = await session.get(DeviceSession, claims.sid, with_for_update=True)
    if device_session is None or claims.generation < device_session.refresh_generation - 1:
        raise UnauthorizedError("token_invalid", "the refresh token was revoked or replaced")
    device_session.refresh_generation = claims.generation + 1
    device_session.expires_at = context.get_time() + REFRESH_TOKEN_LIFETIME
    user = await get_entity(session, User, device_session.user_id)
    return _issue_tokens(context, device_session, user)


async def end_session(context: AppContext, session: AsyncSession, *, refresh_token: str) -> None:
    claims = decode_token(context, "refresh", refresh_token)
    await session.execute(delete(DeviceSession).where(DeviceSession.id == claims.sid))


async def authenticate_user(context: AppContext, session: AsyncSession, access_token: str) -> User:
    claims = decode_token(context, "access", access_token)
    user = await session.scalar(
        select(User).join(DeviceSession).where(DeviceSession.id == claims.sid)
    )
    if user is None:
        raise UnauthorizedError(*REVOKED_TOKEN)
    return user
