import asyncio

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dustline.events.models import Event, EventStatus
from dustline.tracking import ingestion
from dustline.tracking.checks import find_refusal_reason
from dustline.tracking.schemas import FixBatch
from tests.fakes import START_TIME
from tests.tracking.fixes import build_fix, format_time


def build_message(event, *fixes):
    return {"eventId": str(event.id), "fixes": list(fixes)}


async def test_fix_is_stored_when_it_is_acknowledged(connect_socket, event, participant, get_trail):
    phone = await connect_socket(participant)

    acknowledgement = await phone.call("fix", build_message(event, build_fix()))

    assert acknowledgement["lastAcceptedAt"] == format_time(0)
    assert [fix["recordedAt"] for fix in await get_trail()] == [format_time(0)]


async def test_spectator_receives_the_newest_fix_as_a_list(
    connect_socket, event, participant, competitor
):
    phone, spectator = await connect_socket(participant), await connect_socket()
    await spectator.call("join", str(event.id))

    await phone.call("fix", build_message(event, build_fix(-10), build_fix(0)))

    assert await spectator.receive("position") == [
        build_fix(0, competitorId=str(competitor.id), eventId=str(event.id))
        | {"reportingIntervalS": None}
    ]


async def test_anonymous_socket_cannot_send_fixes(connect_socket, event):
    spectator = await connect_socket()

    acknowledgement = await spectator.call("fix", build_message(event, build_fix()))

    assert acknowledgement["code"] == "sign_in_required"


async def test_token_that_expired_after_the_handshake_is_refused(
    connect_socket, clock, event, participant, competitor
):
    phone = await connect_socket(participant)
    clock.advance(hours=1)

    acknowledgement = await phone.call("fix", build_message(event, build_fix()))

    assert acknowledgement["code"] == "token_expired"


async def test_malformed_message_is_acknowledged_with_an_error(connect_socket, participant):
    phone = await connect_socket(participant)

    acknowledgement = await phone.call("fix", "text")

    assert acknowledgement["code"] == "validation_failed"


@pytest.mark.parametrize("payload", [[build_fix()], {"fixes": [build_fix()]}])
async def test_batch_that_names_no_event_goes_to_the_senders_live_event(
    connect_socket, factory, participant, get_trail, payload
):
    for status in (EventStatus.UPCOMING, EventStatus.FINISHED):
        other_event = await factory.create_event(status=status)
        await factory.create_competitor(other_event, user_id=participant.id)
    phone = await connect_socket(participant)

    await phone.call("fix", payload)

    assert len(await get_trail()) == 1


async def test_event_id_inside_a_fix_names_the_event(
    connect_socket, factory, event, participant, get_trail
):
    later_event = await factory.create_event(live_at=START_TIME)
    await factory.create_competitor(later_event, user_id=participant.id)
    phone = await connect_socket(participant)

    await phone.call("fix", [build_fix(eventId=str(event.id))])

    assert len(await get_trail()) == 1


json_values = st.none() | st.booleans() | st.integers() | st.floats() | st.text() | st.just({})


@given(st.dictionaries(st.sampled_from(sorted(build_fix())), json_values))
def test_no_field_value_makes_a_fix_break_its_batch(fields):
    event = Event(status=EventStatus.LIVE, live_at=START_TIME)

    batch = FixBatch.model_validate({"fixes": [build_fix(**fields), build_fix()]})
    reasons = [fix and find_refusal_reason(event, fix, START_TIME) for fix in batch.fixes]

    assert batch.fixes[1].recorded_at == START_TIME
    assert reasons[1] is None


@pytest.mark.parametrize("is_joined_first", [True, False])
async def test_socket_gets_no_position_while_positions_are_off(
    connect_socket, event, participant, competitor, is_joined_first
):
    phone, spectator = await connect_socket(participant), await connect_socket()
    await spectator.call("join", str(event.id))
    calls = [("join", str(event.id)), ("positions", False)]
    for name, payload in calls if is_joined_first else reversed(calls):
        await phone.call(name, payload)

    # By the time the spectator's shard has had two turns, the phone's has had one.
    for offset_s in (-20, -10):
        await phone.call("fix", build_message(event, build_fix(offset_s)))
        await spectator.receive("position")
    await phone.call("positions", True)
    await phone.call("fix", build_message(event, build_fix(0)))

    [position] = await phone.receive("position")
    assert position["recordedAt"] != format_time(-20)


async def test_backlog_that_waits_too_long_is_refused_as_retryable(
    monkeypatch, connect_socket, event, participant
):
    monkeypatch.setattr(ingestion, "_backlog_semaphore", asyncio.Semaphore(0))
    monkeypatch.setattr(ingestion, "BACKLOG_WAIT_TIMEOUT_S", 0.01)
    phone = await connect_socket(participant)
    fixes = [build_fix(-index) for index in range(ingestion.MIN_BACKLOG_FIX_COUNT)]

    acknowledgement = await phone.call("fix", build_message(event, *fixes))

    assert acknowledgement["code"] == "service_unavailable"
