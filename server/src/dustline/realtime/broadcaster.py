"""Sends published messages to the sockets of this process."""

import asyncio
from collections import defaultdict
from functools import partial
from typing import Any

import socketio

from dustline.realtime.publishing import RoomMessage
from dustline.realtime.rooms import SHARD_COUNT, emit_to_shard, visit_shards

POSITION_INTERVAL_S = 1.0
MAX_PENDING_MESSAGE_COUNT = 100

# Each room's newest position per competitor id.
PositionsByRoom = defaultdict[str, dict[str, Any]]


class Broadcaster:
    """Emits most messages at once, and positions as one list per socket and second."""

    def __init__(self, server: socketio.AsyncServer) -> None:
        self._server = server
        self._messages_by_room: dict[str, list[RoomMessage]] = {}
        self._rooms_to_drain: asyncio.Queue[str] = asyncio.Queue()
        self._positions_by_shard: list[PositionsByRoom] = [
            defaultdict(dict) for _ in range(SHARD_COUNT)
        ]

    def add_message(self, message: RoomMessage) -> None:
        if message.name == "position":
            for positions_by_room in self._positions_by_shard:
                positions_by_room[message.room][message.payload["competitorId"]] = message.payload
        else:
            self._enqueue_message(message)

    async def emit_messages(self) -> None:
        """Drain each room in a task of its own, so that an SOS never waits for a crowded room."""
        async with asyncio.TaskGroup() as group:
            while True:
                group.create_task(self._drain_room(await self._rooms_to_drain.get()))

    async def emit_positions(self) -> None:
        """Serve the shards in turn, which spreads the work evenly over each second.

        A shard gets what arrived up to its own turn, so a large crowd adds no latency until the
        process is saturated.
        """
        while True:
            await visit_shards(self._emit_shard_positions, duration_s=POSITION_INTERVAL_S)

    async def request_resynchronization(self) -> None:
        """Tell every client to refetch, because messages were missed."""
        await self._server.emit("resync")

    async def _emit_shard_positions(self, shard_index: int) -> int:
        positions_by_room = self._positions_by_shard[shard_index]
        socket_count = 0
        for room in list(positions_by_room):
            positions = list(positions_by_room.pop(room).values())
            socket_count += await emit_to_shard(
                self._server, room, "position", positions, shard_index
            )
        return socket_count

    def _enqueue_message(self, message: RoomMessage) -> None:
        if message.room not in self._messages_by_room:
            self._messages_by_room[message.room] = []
            self._rooms_to_drain.put_nowait(message.room)
        messages = self._messages_by_room[message.room]
        # The later copy is kept, so that the last message about a subject is its current state.
        if message in messages:
            messages.remove(message)
        messages.append(message)
        if len(messages) > MAX_PENDING_MESSAGE_COUNT:
            messages[:] = [RoomMessage(room=message.room, name="resync", payload={})]

    async def _drain_room(self, room: str) -> None:
        messages = self._messages_by_room[room]
        while messages:
            message = messages.pop(0)
            emit = partial(emit_to_shard, self._server, room, message.name, message.payload)
            await visit_shards(emit)
            await asyncio.sleep(0)
        del self._messages_by_room[room]
