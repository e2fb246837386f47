"""Authenticates a crowd that arrives at once, without a query per caller."""

from functools import partial
from uuid import UUID

from fastapi import Request
from sqlalchemy import ARRAY, Uuid, any_, literal, select

from dustline.auth.dependencies import read_credentials
from dustline.auth.models import DeviceSession, User
from dustline.auth.service import REVOKED_TOKEN
from dustline.auth.tokens import decode_token
from dustline.core.coalescing import Coalescer
from dustline.core.context import AppContext
from dustline.core.dependencies import get_context
from dustline.core.errors import UnauthorizedError


class BatchAuthenticator:
    """Looks up the device sessions of all waiting callers in one query."""

    def __init__(self) -> None:
        self._waiting_ids: set[UUID] = set()
        self._lookups: Coalescer[dict[UUID, User]] = Coalescer()

    async def authenticate_user(self, context: AppContext, access_token: str) -> User:
        """The user is detached and shared with other callers, so it must not be changed."""
        session_id = decode_token(context, "access", access_token).sid
        self._waiting_ids.add(session_id)
        users = await self._lookups.get_value(None, partial(self._load_users, context))
        if session_id not in users:
            raise UnauthorizedError(*REVOKED_TOKEN)
        return users[session_id]

    async def is_public_caller(self, request: Request) -> bool:
        """Return whether the caller sees the same public data as a visitor."""
        credentials = await read_credentials(request)
        if credentials is None:
            return True
        user = await self.authenticate_user(await get_context(request), credentials.credentials)
        return not user.is_organizer

    async def _load_users(self, context: AppContext) -> dict[UUID, User]:
        session_ids, self._waiting_ids = list(self._waiting_ids), set()
        query = (
            select(DeviceSession.id, User)
            .join(User)
            .where(DeviceSession.id == any_(literal(session_ids, ARRAY(Uuid))))
        )
        async with context.open_transaction() as session:
            return dict((await session.execute(query)).all())
