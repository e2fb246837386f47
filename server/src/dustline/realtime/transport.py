"""Disconnects a WebSocket client that has stopped reading."""

import asyncio

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol

WRITE_TIMEOUT_S = 15


class WriteTimeoutProtocol(WebSocketsSansIOProtocol):
    """Aborts a connection whose send buffer stays full for `WRITE_TIMEOUT_S`.

    A heartbeat timeout cannot do this: closing a transport waits for its buffer to drain, and ASGI
    has no way to abort one. Only the flow control callbacks of `asyncio.Protocol` are extended.
    """

    _abort_timer: asyncio.TimerHandle | None = None

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        super().connection_made(transport)
        # Any byte that the kernel does not take pauses writing.
        self.transport.set_write_buffer_limits(high=0)

    def pause_writing(self) -> None:
        super().pause_writing()
        loop = asyncio.get_running_loop()
        self._abort_timer = loop.call_later(WRITE_TIMEOUT_S, self.transport.abort)

    def resume_writing(self) -> None:
        super().resume_writing()
        if self._abort_timer:
            self._abort_timer.cancel()
