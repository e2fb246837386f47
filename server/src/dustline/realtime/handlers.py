"""Runs socket event handlers so that every event gets an acknowledgement."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

import socketio
import structlog
from pydantic import BaseModel, ValidationError

from dustline.core.context import AppContext
from dustline.core.error_handling import (
    convert_exception,
    convert_validation_error,
    describe_error,
)
from dustline.core.errors import InternalError, InvalidInputError
from dustline.realtime.state import SocketState

logger = structlog.get_logger()


@dataclass(frozen=True)
class SocketClient:
    context: AppContext
    server: socketio.AsyncServer
    sid: str
    state: SocketState

    @property
    def is_connected(self) -> bool:
        return bool(self.server.manager.is_connected(self.sid, "/"))


SocketHandler = Callable[[SocketClient, Any], Awaitable[BaseModel | None]]


class TolerantPacket(socketio.packet.Packet):  # type: ignore[misc]
    """Turns an event whose JSON cannot be parsed into an unknown one, which is acknowledged."""

    # No payload holds bytes, and searching a list for them costs more than encoding it.
    uses_binary_events = False

    def decode(self, encoded_packet: str) -> Any:
        try:
            return super().decode(encoded_packet)
        except (ValueError, RecursionError):
            if self.packet_type != socketio.packet.EVENT:
                raise
            self.data = [""]
            return 0


async def _refuse_unknown_event(_client: SocketClient, _payload: Any) -> None:
    raise InvalidInputError("unknown_event", "the event has an unknown name or invalid JSON")


def add_socket_handlers(
    server: socketio.AsyncServer, context: AppContext, handlers: dict[str, SocketHandler]
) -> None:
    """Acknowledge with `{ok: true, ...result}` or `{ok: false, code, message}`."""

    async def acknowledge_event(
        name: str, sid: str, payload: Any = None, *_: Any
    ) -> dict[str, object]:
        # The session of a socket that closed straight after its event is gone.
        if not server.manager.is_connected(sid, "/"):
            return {"ok": False}
        try:
            state: SocketState = await server.get_session(sid)
            state.count_event(context.get_time())
            handler = handlers.get(name, _refuse_unknown_event)
            result = await handler(SocketClient(context, server, sid, state), payload)
        except ValidationError as error:
            return {"ok": False, **describe_error(convert_validation_error(error))}
        except Exception as error:
            domain_error = convert_exception(error)
            if isinstance(domain_error, InternalError):
                logger.exception("socket_event_failed", name=name)
            return {"ok": False, **describe_error(domain_error)}
        return {"ok": True, **(result.model_dump(mode="json") if result else {})}

    server.on("*", acknowledge_event)
