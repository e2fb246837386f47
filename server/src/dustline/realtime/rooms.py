"""Splits each room into shards, so that no single emit occupies the event loop for long."""

import asyncio
import time
from collections.abc import Awaitable, Callable

import engineio
import socketio

SHARD_COUNT = 50
# The sockets served in one iteration of the event loop. A fix waits for dozens of iterations.
BATCH_SOCKET_COUNT = 50


def _get_shard_name(room: str, shard_index: int) -> str:
    return f"{room}/{shard_index}"


async def enter_room(server: socketio.AsyncServer, sid: str, room: str) -> None:
    await server.enter_room(sid, _get_shard_name(room, hash(sid) % SHARD_COUNT))


async def leave_room(server: socketio.AsyncServer, sid: str, room: str) -> None:
    await server.leave_room(sid, _get_shard_name(room, hash(sid) % SHARD_COUNT))


async def emit_to_shard(
    server: socketio.AsyncServer, room: str, name: str, payload: object, shard_index: int
) -> int:
    """Return the number of sockets. `server.emit` would start a task for each of them."""
    participants = list(server.manager.get_participants("/", _get_shard_name(room, shard_index)))
    if not participants:
        return 0
    event = server.packet_class(socketio.packet.EVENT, data=[name, payload])
    packet = engineio.packet.Packet(engineio.packet.MESSAGE, event.encode())
    for index, (_sid, engineio_sid) in enumerate(participants):
        if index and index % BATCH_SOCKET_COUNT == 0:
            await asyncio.sleep(0)
        await server.eio.send_packet(engineio_sid, packet)
    return len(participants)


async def visit_shards(emit: Callable[[int], Awaitable[int]], *, duration_s: float = 0) -> None:
    """Call `emit`, which returns a socket count, with each shard index, spread over `duration_s`.

    Turns follow the clock. Late ones are caught up in batches, each in an iteration of its own.
    """
    started_at, socket_count = time.monotonic(), 0
    for index in range(SHARD_COUNT):
        delay_s = started_at + duration_s * (index + 1) / SHARD_COUNT - time.monotonic()
        if delay_s > 0 or socket_count >= BATCH_SOCKET_COUNT:
            await asyncio.sleep(max(delay_s, 0))
            socket_count = 0
        socket_count += await emit(index)
