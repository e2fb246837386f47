"""Tells which signed-in users see the same public data as a visitor."""

from functools import partial
from uuid import UUID

from fastapi import Request
from sqlalchemy import select

from dustline.auth.dependencies import read_credentials
from dustline.auth.models import DeviceSession, Role, User
from dustline.auth.tokens import decode_token
from dustline.core.coalescing import Coalescer
from dustline.core.context import AppContext
from dustline.core.dependencies import get_context


class PublicAudience:
    """Looks up the device sessions of all waiting requests in one query."""

    def __init__(self) -> None:
        self._waiting_ids: set[UUID] = set()
        self._lookups: Coalescer[set[UUID]] = Coalescer()

    async def includes_caller(self, request: Request) -> bool:
        """False for an organizer or a revoked token. Raises for a forged or expired one."""
        credentials = await read_credentials(request)
        if credentials is None:
            return True
        context = await get_context(request)
        session_id = decode_token(context, "access", credentials.credentials).sid
        self._waiting_ids.add(session_id)
        return session_id in await self._lookups.get_value(None, partial(self._load_ids, context))

    async def _load_ids(self, context: AppContext) -> set[UUID]:
        session_ids, self._waiting_ids = self._waiting_ids, set()
        query = (
            select(DeviceSession.id)
            .join(User)
            .where(DeviceSession.id.in_(session_ids), User.role != Role.ORGANIZER)
        )
        async with context.open_read_transaction() as session:
            return set(await session.scalars(query))
