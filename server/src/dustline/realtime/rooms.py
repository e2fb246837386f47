"""Splits each room into shards, so that no single emit occupies the event loop for long."""

import engineio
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
    """Queue the event for each socket. `server.emit` would start a task per socket to do that."""
    participants = list(server.manager.get_participants("/", _get_shard_name(room, shard_index)))
    if not participants:
        return
    event = server.packet_class(socketio.packet.EVENT, data=[name, payload])
    packet = engineio.packet.Packet(engineio.packet.MESSAGE, event.encode())
    for _sid, engineio_sid in participants:
        await server.eio.send_packet(engineio_sid, packet)
