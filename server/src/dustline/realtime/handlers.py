"""Runs socket event handlers so that every event gets an acknowledgement."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

import socketio
import structlog
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import User
from dustline.auth.service import authenticate_user
from dustline.core.context import AppContext
from dustline.core.error_handling import (
    convert_exception,
    convert_validation_error,
    describe_error,
)
from dustline.core.errors import InternalError

logger = structlog.get_logger()


@dataclass(frozen=True)
class SocketClient:
    context: AppContext
    server: socketio.AsyncServer
    sid: str

    async def get_viewer(self, session: AsyncSession) -> User | None:
        """Check the handshake's token again, since a socket outlives it."""
        access_token = (await self.server.get_session(self.sid)).get("access_token")
        if access_token is None:
            return None
        return await authenticate_user(self.context, session, access_token)


SocketHandler = Callable[[SocketClient, Any], Awaitable[BaseModel | None]]


def add_socket_handler(
    server: socketio.AsyncServer, context: AppContext, name: str, handler: SocketHandler
) -> None:
    """Acknowledge with `{ok: true, ...result}` or `{ok: false, code, message}`."""

    async def acknowledge_event(sid: str, payload: Any = None, *_: Any) -> dict[str, object]:
        try:
            result = await handler(SocketClient(context, server, sid), payload)
        except ValidationError as error:
            return {"ok": False, **describe_error(convert_validation_error(error))}
        except Exception as error:
            domain_error = convert_exception(error)
            if isinstance(domain_error, InternalError):
                logger.exception("socket_event_failed", name=name)
            return {"ok": False, **describe_error(domain_error)}
        return {"ok": True, **(result.model_dump(mode="json") if result else {})}

    server.on(name, acknowledge_event)
