import asyncio
from collections import defaultdict

import socketio

MESSAGE_TIMEOUT_S = 10


class RecordingSocket(socketio.AsyncClient):
    """A client that queues the messages it receives, by name."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.received = defaultdict(asyncio.Queue)
        self.on("*", lambda name, payload=None: self.received[name].put_nowait(payload))

    async def receive(self, name):
        return await asyncio.wait_for(self.received[name].get(), MESSAGE_TIMEOUT_S)
