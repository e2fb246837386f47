import asyncio
import socket
from uuid import uuid4

import pytest

from dustline.realtime import socket as socket_module
from dustline.realtime import state, transport
from dustline.serving import create_server

UPGRADE_REQUEST = (
    b"GET / HTTP/1.1\r\nHost: localhost\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n"
    b"Sec-WebSocket-Version: 13\r\nSec-WebSocket-Key: dGhlIHNhbXBsZSBub25jZQ==\r\n\r\n"
)


class FloodingApp:
    """Sends to a WebSocket until it is disconnected."""

    def __init__(self):
        self.is_disconnected = asyncio.Event()

    async def __call__(self, scope, _receive, send):
        if scope["type"] != "websocket":
            return
        await send({"type": "websocket.accept"})
        try:
            while True:
                await send({"type": "websocket.send", "bytes": bytes(2**16)})
        except OSError:
            self.is_disconnected.set()


@pytest.fixture
async def flooded_client(monkeypatch):
    """The app, and a raw WebSocket connection to it that reads only when the test does."""
    monkeypatch.setattr(transport, "WRITE_TIMEOUT_S", 1)
    app = FloodingApp()
    with socket.create_server(("127.0.0.1", 0)) as listener:
        host, port = listener.getsockname()
        server = create_server(app, host=host, port=port)
        serving = asyncio.create_task(server.serve([listener]))
        reader, writer = await asyncio.open_connection(host, port)
        writer.write(UPGRADE_REQUEST)
        yield app, reader
        writer.close()
        server.should_exit = True
        await serving


async def test_client_that_stops_reading_is_disconnected(flooded_client):
    app, _reader = flooded_client

    assert await asyncio.wait_for(app.is_disconnected.wait(), 10)


async def test_client_that_keeps_reading_outlasts_the_write_timeout(flooded_client):
    app, reader = flooded_client

    for _ in range(15):
        await asyncio.sleep(0.1)
        await reader.readexactly(2**23)

    assert not app.is_disconnected.is_set()


async def test_event_past_the_rate_limit_is_refused(monkeypatch, connect_socket):
    monkeypatch.setattr(state, "MAX_EVENT_COUNT", 1)
    spectator = await connect_socket()
    await spectator.call("leave", str(uuid4()))

    acknowledgement = await spectator.call("leave", str(uuid4()))

    assert acknowledgement["code"] == "rate_limited"


async def test_rate_limit_resets_in_the_next_window(monkeypatch, clock, connect_socket):
    monkeypatch.setattr(state, "MAX_EVENT_COUNT", 1)
    spectator = await connect_socket()
    await spectator.call("leave", str(uuid4()))

    clock.advance(minutes=1)

    assert await spectator.call("leave", str(uuid4())) == {"ok": True}


async def test_join_past_the_room_limit_is_refused(monkeypatch, factory, connect_socket):
    monkeypatch.setattr(socket_module, "MAX_ROOM_COUNT", 1)
    spectator = await connect_socket()
    await spectator.call("join", str((await factory.create_event()).id))

    acknowledgement = await spectator.call("join", str((await factory.create_event()).id))

    assert acknowledgement["code"] == "too_many_rooms"


async def test_unknown_event_is_acknowledged_with_an_error(connect_socket):
    spectator = await connect_socket()

    acknowledgement = await spectator.call("unexpected", 1)

    assert acknowledgement["code"] == "unknown_event"


async def test_event_with_unparsable_json_is_acknowledged_with_an_error(connect_socket):
    spectator = await connect_socket()

    acknowledgement = await spectator.call("join", 10**200)

    assert acknowledgement["code"] == "unknown_event"
