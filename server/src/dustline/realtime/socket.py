"""The Socket.IO server: its handshake and rooms."""

from typing import Any
from uuid import UUID

import socketio
from pydantic import TypeAdapter

from dustline.auth.service import authenticate_user
from dustline.core.body_limit import MAX_BODY_BYTES
from dustline.core.context import AppContext
from dustline.core.error_handling import convert_exception, describe_error
from dustline.core.errors import InvalidInputError
from dustline.events.access import get_visible_event
from dustline.realtime.handlers import SocketClient, SocketHandler, add_socket_handler
from dustline.realtime.publishing import ORGANIZERS_ROOM, get_event_room, get_user_room
from dustline.realtime.schemas import JoinAcknowledgement

MAX_ROOM_COUNT = 32

_event_id_adapter = TypeAdapter(UUID)


async def join_event(client: SocketClient, payload: Any) -> JoinAcknowledgement:
    event_id = _event_id_adapter.validate_python(payload)
    async with client.context.open_transaction() as session:
        await get_visible_event(session, await client.get_viewer(session), event_id)
    if len(client.server.rooms(client.sid)) >= MAX_ROOM_COUNT:
        raise InvalidInputError("too_many_rooms", f"room_count exceeds {MAX_ROOM_COUNT}")
    await client.server.enter_room(client.sid, get_event_room(event_id))
    return JoinAcknowledgement(server_time=client.context.get_time())


async def leave_event(client: SocketClient, payload: Any) -> None:
    event_id = _event_id_adapter.validate_python(payload)
    await client.server.leave_room(client.sid, get_event_room(event_id))


async def _authenticate_client(client: SocketClient, access_token: str) -> None:
    try:
        async with client.context.open_transaction() as session:
            user = await authenticate_user(client.context, session, access_token)
    except Exception as error:
        domain_error = convert_exception(error)
        raise socketio.exceptions.ConnectionRefusedError(
            domain_error.code, describe_error(domain_error)
        ) from error
    await client.server.save_session(client.sid, {"access_token": access_token})
    await client.server.enter_room(client.sid, get_user_room(user.id))
    if user.is_organizer:
        await client.server.enter_room(client.sid, ORGANIZERS_ROOM)


def create_socket_server(
    context: AppContext, feature_handlers: dict[str, SocketHandler]
) -> socketio.AsyncServer:
    # Any origin is safe because no cookie authenticates a request.
    server = socketio.AsyncServer(
        async_mode="asgi", cors_allowed_origins="*", max_http_buffer_size=MAX_BODY_BYTES
    )

    async def accept_connection(sid: str, _environ: Any, auth: Any = None) -> None:
        access_token = auth.get("token") if isinstance(auth, dict) else None
        if access_token:
            await _authenticate_client(SocketClient(context, server, sid), str(access_token))

    server.on("connect", accept_connection)
    for name, handler in {"join": join_event, "leave": leave_event, **feature_handlers}.items():
        add_socket_handler(server, context, name, handler)
    return server
