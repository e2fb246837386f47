import pytest
import socketio

from dustline.events.models import EventStatus
from dustline.realtime.publishing import ORGANIZERS_ROOM, publish_change
from tests.sockets import RecordingSocket


async def publish(context, event, topic, **options):
    async with context.open_transaction() as session:
        await publish_change(session, event.id, topic, **options)


async def test_join_acknowledges_with_the_server_time(factory, connect_socket):
    event = await factory.create_event()
    spectator = await connect_socket()

    acknowledgement = await spectator.call("join", str(event.id))

    assert acknowledgement == {"ok": True, "serverTime": "2027-03-10T12:00:00Z"}


async def test_committed_change_reaches_the_event_room(context, factory, connect_socket):
    event = await factory.create_event()
    spectator = await connect_socket()
    await spectator.call("join", str(event.id))

    await publish(context, event, "news")

    assert await spectator.receive("changed") == {"eventId": str(event.id), "topic": "news"}


async def test_rolled_back_change_is_not_emitted(context, factory, connect_socket):
    event = await factory.create_event()
    spectator = await connect_socket()
    await spectator.call("join", str(event.id))

    async with context.open_transaction() as session:
        await publish_change(session, event.id, "rolled-back")
        await session.rollback()
    await publish(context, event, "committed")

    assert (await spectator.receive("changed"))["topic"] == "committed"


async def test_leave_stops_the_messages_of_that_event(context, factory, connect_socket):
    left_event, joined_event = await factory.create_event(), await factory.create_event()
    spectator = await connect_socket()
    await spectator.call("join", str(left_event.id))
    await spectator.call("join", str(joined_event.id))

    await spectator.call("leave", str(left_event.id))
    await publish(context, left_event, "news")
    await publish(context, joined_event, "news")

    assert (await spectator.receive("changed"))["eventId"] == str(joined_event.id)


async def test_organizers_room_excludes_other_users(context, factory, organizer, connect_socket):
    event = await factory.create_event()
    organizer_socket = await connect_socket(organizer)
    user_socket = await connect_socket(await factory.create_user())
    await user_socket.call("join", str(event.id))

    await publish(context, event, "private", room=ORGANIZERS_ROOM)
    await publish(context, event, "public")

    assert (await organizer_socket.receive("changed"))["topic"] == "private"
    assert (await user_socket.receive("changed"))["topic"] == "public"


async def test_spectator_cannot_join_a_draft_event(factory, connect_socket):
    event = await factory.create_event(status=EventStatus.DRAFT)
    spectator = await connect_socket()

    acknowledgement = await spectator.call("join", str(event.id))

    assert (acknowledgement["ok"], acknowledgement["code"]) == (False, "not_found")


async def test_malformed_event_id_is_acknowledged_with_an_error(connect_socket):
    spectator = await connect_socket()

    acknowledgement = await spectator.call("join", {"unexpected": 1})

    assert acknowledgement["code"] == "validation_failed"


async def test_handshake_with_an_invalid_token_is_refused(server_url):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await RecordingSocket().connect(server_url, auth={"token": "invalid"})


@pytest.mark.parametrize("build_payload", ["event:{}".format, lambda value: {"eventId": value}])
async def test_join_accepts_a_room_name_or_an_object(factory, connect_socket, build_payload):
    event = await factory.create_event()
    spectator = await connect_socket()

    acknowledgement = await spectator.call("join", build_payload(str(event.id)))

    assert acknowledgement["ok"]


@pytest.mark.parametrize(("key", "prefix"), [("accessToken", ""), ("token", "Bearer ")])
async def test_handshake_accepts_other_token_forms(factory, organizer, server_url, key, prefix):
    draft = await factory.create_event(status=EventStatus.DRAFT)
    auth = {key: prefix + (await factory.sign_in(organizer)).access_token}
    organizer_socket = RecordingSocket()
    await organizer_socket.connect(server_url, auth=auth, transports=["websocket"], wait_timeout=10)

    acknowledgement = await organizer_socket.call("join", str(draft.id))

    await organizer_socket.disconnect()
    assert acknowledgement["ok"]
