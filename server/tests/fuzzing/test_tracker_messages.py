"""A tracker retries any status but 200 for ever, so no message with a valid key may fail."""

import json
from urllib.parse import urlencode

from hypothesis import given
from hypothesis import strategies as st

from tests.fakes import START_TIME
from tests.fuzzing.effort import create_fuzz_settings
from tests.fuzzing.strategies import recent_times, vary_fields

JSON_HEADERS = {"Content-Type": "application/json"}

latitudes, longitudes, accuracies = st.floats(-90, 90), st.floats(-180, 180), st.floats(0, 100)
numbers = st.floats(allow_nan=False, allow_infinity=False)
timestamps = recent_times | st.integers(0, 999).map(lambda age_s: START_TIME.timestamp() - age_s)
alarms = st.sampled_from(["", "sos"])
form_fields = vary_fields(
    lat=latitudes,
    lon=longitudes,
    timestamp=timestamps,
    accuracy=accuracies,
    speed=numbers,
    bearing=numbers,
    batt=numbers,
    alarm=alarms,
)
json_locations = vary_fields(
    timestamp=timestamps,
    coords=vary_fields(
        latitude=latitudes, longitude=longitudes, accuracy=accuracies, speed=numbers
    ),
    battery=vary_fields(level=numbers),
    alarm=alarms,
)
owntracks_messages = vary_fields(
    _type=st.just("location"),
    lat=latitudes,
    lon=longitudes,
    tst=timestamps,
    vel=numbers,
    cog=numbers,
)


async def post_message(sample, protocol, key_name, **options):
    parameters = {key_name: sample.values["trackerKey"]}
    return await sample.client.post(f"/trackers/{protocol}", params=parameters, **options)


def is_handled(response):
    """New SOS alerts have a limit of their own."""
    return response.status_code in (200, 429)


@create_fuzz_settings(30)
@given(fields=form_fields)
async def test_osmand_form_is_handled(sample, fields):
    content = urlencode(fields, errors="surrogatepass")

    assert is_handled(await post_message(sample, "osmand", "id", content=content))


@create_fuzz_settings(30)
@given(location=json_locations)
async def test_osmand_json_is_handled(sample, location):
    content = json.dumps({"location": location})

    response = await post_message(sample, "osmand", "id", content=content, headers=JSON_HEADERS)

    assert is_handled(response)


@create_fuzz_settings(30)
@given(message=owntracks_messages)
async def test_owntracks_message_is_handled(sample, message):
    assert is_handled(await post_message(sample, "owntracks", "u", content=json.dumps(message)))
