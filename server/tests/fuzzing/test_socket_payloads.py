"""Whatever a client sends, it gets an acknowledgement, and never that of a server fault."""

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.fuzzing.effort import create_fuzz_settings
from tests.fuzzing.strategies import json_values, recent_times, vary_fields

SERVER_FAULT_CODES = {"internal_error", "service_unavailable"}

fixes = vary_fields(
    lat=st.floats(-90, 90),
    lng=st.floats(-180, 180),
    recordedAt=recent_times,
    accuracyM=st.floats(0, 100),
    speedKmh=st.floats(),
    heading=st.floats(),
)


@pytest.fixture
async def event(factory):
    return await factory.create_event()


@pytest.fixture
async def phone(factory, event, connect_socket):
    user = await factory.create_user()
    await factory.create_competitor(event, user_id=user.id)
    return await connect_socket(user)


@pytest.mark.parametrize("name", ["join", "leave", "fix"])
@create_fuzz_settings(40)
@given(arguments=st.lists(json_values | st.binary() | st.uuids().map(str), max_size=2))
async def test_any_arguments_are_acknowledged(phone, name, arguments):
    acknowledgement = await phone.call(name, tuple(arguments))

    assert acknowledgement.get("code") not in SERVER_FAULT_CODES


@create_fuzz_settings(60)
@given(batch=st.lists(fixes | json_values, max_size=5), battery_percent=json_values)
async def test_batch_with_any_fixes_is_accepted(phone, event, batch, battery_percent):
    payload = {"eventId": str(event.id), "fixes": batch, "batteryPercent": battery_percent}

    acknowledgement = await phone.call("fix", payload)

    assert acknowledgement["ok"] or acknowledgement["code"] == "rate_limited", acknowledgement
