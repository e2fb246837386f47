"""The Socket.IO server: its handshake and rooms."""

from functools import partial
from typing import Any
from uuid import UUID

import socketio
from pydantic import TypeAdapter

from dustline.auth.batching import BatchAuthenticator
from dustline.auth.models import User, is_organizer
from dustline.core.body_limit import MAX_BODY_BYTES
from dustline.core.coalescing import Coalescer
from dustline.core.context import AppContext
from dustline.core.error_handling import convert_exception, describe_error
from dustline.core.errors import InvalidInputError
from dustline.events.access import get_visible_event
from dustline.realtime.handlers import (
    SocketClient,
    SocketHandler,
    TolerantPacket,
    add_socket_handlers,
)
from dustline.realtime.publishing import (
    ORGANIZERS_ROOM,
    get_event_room,
    get_position_room,
    get_user_room,
)
from dustline.realtime.rooms import enter_room, leave_room
from dustline.realtime.schemas import JoinAcknowledgement
from dustline.realtime.state import SocketState

MAX_ROOM_COUNT = 32

_event_id_adapter = TypeAdapter(UUID)
_flag_adapter = TypeAdapter(bool)
# When a crowd reconnects, its handshakes and joins share a few queries.
_authenticator = BatchAuthenticator()
_visibility_checks: Coalescer[None] = Coalescer()


def _parse_event_id(payload: Any) -> UUID:
    """`payload` is the id, the room's name `event:{id}`, or `{eventId}`."""
    value = payload.get("eventId") if isinstance(payload, dict) else payload
    return _event_id_adapter.validate_python(str(value).removeprefix("event:"))


def _parse_access_token(auth: Any) -> str | None:
    """`auth` holds `token` or `accessToken`, with or without the scheme of the HTTP header."""
    token = (auth.get("token") or auth.get("accessToken")) if isinstance(auth, dict) else None
    return str(token).removeprefix("Bearer ") if token else None


async def _check_visibility(context: AppContext, viewer: User | None, event_id: UUID) -> None:
    async with context.open_read_transaction() as session:
        await get_visible_event(session, viewer, event_id)


async def join_event(client: SocketClient, payload: Any) -> JoinAcknowledgement:
    event_id = _parse_event_id(payload)
    # The token is checked again, since a socket outlives it.
    token = client.state.access_token
    viewer = await _authenticator.authenticate_user(client.context, token) if token else None
    await _visibility_checks.get_value(
        (event_id, is_organizer(viewer)),
        partial(_check_visibility, client.context, viewer, event_id),
    )
    if len(client.state.joined_event_ids | {event_id}) > MAX_ROOM_COUNT:
        raise InvalidInputError("too_many_rooms", f"room_count exceeds {MAX_ROOM_COUNT}")
    if client.is_connected:
        client.state.joined_event_ids.add(event_id)
        await enter_room(client.server, client.sid, get_event_room(event_id))
        if client.state.receives_positions:
            await enter_room(client.server, client.sid, get_position_room(event_id))
    return JoinAcknowledgement(server_time=client.context.get_time())


async def leave_event(client: SocketClient, payload: Any) -> None:
    event_id = _parse_event_id(payload)
    client.state.joined_event_ids.discard(event_id)
    await leave_room(client.server, client.sid, get_event_room(event_id))
    await leave_room(client.server, client.sid, get_position_room(event_id))


async def set_position_delivery(client: SocketClient, payload: Any) -> None:
    """`payload` is false for a phone that shows no map, which needs its signal for fixes."""
    client.state.receives_positions = _flag_adapter.validate_python(payload)
    update_room = enter_room if client.state.receives_positions else leave_room
    if client.is_connected:
        for event_id in list(client.state.joined_event_ids):
            await update_room(client.server, client.sid, get_position_room(event_id))


async def _enter_private_rooms(client: SocketClient, access_token: str) -> None:
    try:
        user = await _authenticator.authenticate_user(client.context, access_token)
    except Exception as error:
        domain_error = convert_exception(error)
        raise socketio.exceptions.ConnectionRefusedError(
            domain_error.code, describe_error(domain_error)
        ) from error
    await enter_room(client.server, client.sid, get_user_room(user.id))
    if user.is_organizer:
        await enter_room(client.server, client.sid, ORGANIZERS_ROOM)


def create_socket_server(
    context: AppContext, feature_handlers: dict[str, SocketHandler]
) -> socketio.AsyncServer:
    # Any origin is safe because no cookie authenticates a request.
    server = socketio.AsyncServer(
        async_mode="asgi",
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_BODY_BYTES,
        serializer=TolerantPacket,
    )

    async def accept_connection(sid: str, _environ: Any, auth: Any = None) -> None:
        # An event named "connect" also ends up here, and must not reset the socket's limits.
        if server.manager.is_connected(sid, "/"):
            return
        state = SocketState(_parse_access_token(auth), window_started_at=context.get_time())
        await server.save_session(sid, state)
        # Each disconnect visits every room, so a room per socket would make churn quadratic.
        # Consequently `emit(to=sid)` reaches nobody.
        await server.leave_room(sid, sid)
        if state.access_token:
            client = SocketClient(context, server, sid, state)
            await _enter_private_rooms(client, state.access_token)

    server.on("connect", accept_connection)
    handlers = {
        "join": join_event,
        "leave": leave_event,
        "positions": set_position_delivery,
        **feature_handlers,
    }
    add_socket_handlers(server, context, handlers)
    return server
