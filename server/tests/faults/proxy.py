"""A loopback TCP proxy that makes an outage of a server without touching that server."""

import asyncio
from contextlib import asynccontextmanager, contextmanager, suppress

CHUNK_BYTES = 65_536


class TcpProxy:
    def __init__(self, open_upstream):
        self.port = None
        self._open_upstream = open_upstream
        self._writers = set()
        self._is_refusing = False
        self._is_forwarding = asyncio.Event()
        self._is_forwarding.set()

    @contextmanager
    def interrupt(self, outage):
        """`outage` is "reset", as after a crash, or "hang": connections stay open and silent."""
        if outage == "reset":
            self._is_refusing = True
            self.reset_connections()
        else:
            self._is_forwarding.clear()
        try:
            yield
        finally:
            self._is_refusing = False
            self._is_forwarding.set()

    def reset_connections(self):
        for writer in self._writers:
            writer.transport.abort()

    async def relay_connection(self, client_reader, client_writer):
        server_reader, server_writer = await self._open_upstream()
        writers = {client_writer, server_writer}
        self._writers |= writers
        if self._is_refusing:
            self.reset_connections()
        await asyncio.gather(
            self._copy(client_reader, server_writer), self._copy(server_reader, client_writer)
        )
        self._writers -= writers

    async def _copy(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                await self._is_forwarding.wait()
                writer.write(chunk)
                await writer.drain()
        writer.close()


@asynccontextmanager
async def run_proxy(open_upstream):
    """`open_upstream` returns the reader and writer of a new connection to the real server."""
    proxy = TcpProxy(open_upstream)
    server = await asyncio.start_server(proxy.relay_connection, "127.0.0.1", 0)
    proxy.port = server.sockets[0].getsockname()[1]
    try:
        yield proxy
    finally:
        server.close()
        proxy.reset_connections()
