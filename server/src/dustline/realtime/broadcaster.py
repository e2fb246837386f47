"""Sends published messages to the sockets of this process."""

import asyncio
from collections import defaultdict
from typing import Any

import socketio

from dustline.realtime.publishing import RoomMessage

POSITION_INTERVAL_S = 1.0
# Emitting in chunks lets acknowledgements and requests run during a large fan-out.
EMIT_CHUNK_SIZE = 200


class Broadcaster:
    """Emits most messages at once, and positions as one list per room and second."""

    def __init__(self, server: socketio.AsyncServer) -> None:
        self._server = server
        self._messages: asyncio.Queue[RoomMessage] = asyncio.Queue()
        self._positions_by_room: defaultdict[str, dict[str, Any]] = defaultdict(dict)

    def add_message(self, message: RoomMessage) -> None:
        if message.name == "position":
            competitor_id = message.payload["competitorId"]
            self._positions_by_room[message.room][competitor_id] = message.payload
        else:
            self._messages.put_nowait(message)

    async def emit_messages(self) -> None:
        while True:
            message = await self._messages.get()
            await self._emit(message.room, message.name, message.payload)

    async def emit_positions(self) -> None:
        while True:
            interval = asyncio.create_task(asyncio.sleep(POSITION_INTERVAL_S))
            positions_by_room, self._positions_by_room = self._positions_by_room, defaultdict(dict)
            for room, positions in positions_by_room.items():
                await self._emit(room, "position", list(positions.values()))
            await interval

    async def request_resynchronization(self) -> None:
        """Tell every client to refetch, because messages were missed."""
        await self._server.emit("resync")

    async def _emit(self, room: str, name: str, payload: object) -> None:
        sids = [sid for sid, _ in self._server.manager.get_participants("/", room)]
        for start in range(0, len(sids), EMIT_CHUNK_SIZE):
            await self._server.emit(name, payload, to=sids[start : start + EMIT_CHUNK_SIZE])
