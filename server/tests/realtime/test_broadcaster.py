import asyncio

import pytest
from socketio.packet import Packet

from dustline.realtime.broadcaster import MAX_PENDING_MESSAGE_COUNT, Broadcaster
from dustline.realtime.publishing import RoomMessage
from dustline.realtime.rooms import SHARD_COUNT


class RecordingServer:
    """Has one socket in every shard, and queues what the last shard of each room is sent."""

    packet_class = Packet

    def __init__(self):
        self.manager = self.eio = self
        self.emitted = asyncio.Queue()

    def get_participants(self, _namespace, shard_name):
        return [("sid", shard_name)]

    async def send_packet(self, shard_name, packet):
        if shard_name.endswith(f"/{SHARD_COUNT - 1}"):
            self.emitted.put_nowait(tuple(Packet(encoded_packet=packet.data).data))

    async def receive(self, count):
        return [await asyncio.wait_for(self.emitted.get(), 10) for _ in range(count)]


@pytest.fixture
def server():
    return RecordingServer()


@pytest.fixture
async def broadcaster(server):
    broadcaster = Broadcaster(server)
    tasks = asyncio.gather(broadcaster.emit_messages(), broadcaster.emit_positions())
    yield broadcaster
    tasks.cancel()
    await asyncio.gather(tasks, return_exceptions=True)


def add_messages(broadcaster, name, payloads, room="event"):
    for payload in payloads:
        broadcaster.add_message(RoomMessage(room=room, name=name, payload=payload))


async def test_list_holds_the_newest_position_of_each_competitor(server, broadcaster):
    older, newer = {"competitorId": "a", "lat": 1}, {"competitorId": "a", "lat": 2}
    other = {"competitorId": "b", "lat": 3}

    add_messages(broadcaster, "position", [older, other, newer])

    assert await server.receive(1) == [("position", [newer, other])]


async def test_waiting_duplicate_is_emitted_once_at_its_later_index(server, broadcaster):
    live, offline = {"isLive": True}, {"isLive": False}

    add_messages(broadcaster, "stream", [live, offline, live])

    assert await server.receive(2) == [("stream", offline), ("stream", live)]


async def test_overflowing_messages_are_replaced_by_resync(server, broadcaster):
    payloads = [{"index": index} for index in range(MAX_PENDING_MESSAGE_COUNT + 2)]

    add_messages(broadcaster, "result", payloads)

    assert await server.receive(2) == [("resync", {}), ("result", payloads[-1])]


async def test_room_does_not_wait_for_the_backlog_of_another(server, broadcaster):
    add_messages(broadcaster, "result", [{"index": index} for index in range(10)])

    add_messages(broadcaster, "changed", [{"topic": "sos"}], room="organizers")

    assert ("changed", {"topic": "sos"}) in await server.receive(2)
