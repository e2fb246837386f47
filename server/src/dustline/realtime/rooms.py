"""Splits each room into shards, so that no single emit occupies the event loop for long."""

import socketio

SHARD_COUNT = 50


def _get_shard_name(room: str, shard_index: int) -> str:
    return f"{room}/{shard_index}"


async def enter_room(server: socketio.AsyncServer, sid: str, room: str) -> None:
    await server.enter_room(sid, _get_shard_name(room, hash(sid) % SHARD_COUNT))


async def leave_room(server: socketio.AsyncServer, sid: str, room: str) -> None:
    await server.leave_room(sid, _get_shard_name(room, hash(sid) % SHARD_COUNT))


async def emit_to_shard(
    server: socketio.AsyncServer, room: str, shard_index: int, name: str, payload: object
) -> None:
    shard_name = _get_shard_name(room, shard_index)
    # `emit` encodes the payload even for a shard without sockets.
    if any(server.manager.get_participants("/", shard_name)):
        await server.emit(name, payload, to=shard_name)
