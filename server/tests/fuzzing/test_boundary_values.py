"""Puts the values that random generation seldom finds into each field of a valid request."""

from copy import deepcopy

import pytest

from tests.fuzzing.effort import FUZZ_FACTOR
from tests.fuzzing.operations import OPERATIONS, iterate_fields

VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "1900-01-01", "9999-12-31", "2199-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "2027-03-10T12:00:00", "9999-12-31T23:59:59-23:59"],
    "time-local": ["00:00:00+23:59", "23:59:59.999999"],
    "uuid": ["00000000-0000-0000-0000-000000000000"],
}
# PostgreSQL refuses NUL, and UTF-8 has no encoding of a lone surrogate.
UNSTORABLE_TEXTS = ["a\x00", "a\ud800"]
MAX_GENERATED_TEXT_LENGTH = 5000
INPUT_OPERATIONS = [name for name, operation in OPERATIONS.items() if operation.has_input]


def list_boundary_values(schema):
    """The largest accepted value is last, so that it stays stored."""
    if schema.get("format") in VALUES_BY_FORMAT:
        return VALUES_BY_FORMAT[schema["format"]]
    if schema.get("type") == "integer":
        return [2**63, int(schema.get("minimum", -1)), int(schema.get("maximum", 0))]
    if schema.get("type") == "number":
        return [float("nan"), 1e308, 5e-324, schema.get("minimum", -1), schema.get("maximum", 0)]
    if schema.get("type") == "string" and "enum" not in schema:
        length = min(schema.get("maxLength", 1), MAX_GENERATED_TEXT_LENGTH)
        return [*UNSTORABLE_TEXTS, "🏁" * length]
    return [None]


def replace_value(container, location, value):
    """Return a copy of `container` with `value` at `location`, which is created if missing."""
    if not location:
        return value
    key, *rest = location
    if key == 0:
        return [replace_value(container[0] if container else None, rest, value)]
    fields = deepcopy(container or {})
    return fields | {key: replace_value(fields.get(key), rest, value)}


def iterate_requests(sample, operation):
    for parameter in operation.parameters:
        for _, schema in iterate_fields(parameter["schema"]):
            for value in list_boundary_values(schema):
                # A URL cannot carry a surrogate.
                if value != UNSTORABLE_TEXTS[1]:
                    yield {"parameters": {parameter["name"]: value}}
    if operation.body_schema:
        valid_body = sample.build_valid_body(operation)
        for location, schema in iterate_fields(operation.body_schema):
            for value in list_boundary_values(schema):
                yield {"body": replace_value(valid_body, location, value)}


async def send_boundary_values(sample, operation):
    for request in iterate_requests(sample, operation):
        response = await sample.send_request(operation, **request)
        assert not response.is_server_error, (request, response.text)


async def read_everything(sample):
    await sample.run_jobs()
    for operation in OPERATIONS.values():
        if operation.method == "GET":
            response = await sample.send_request(operation)
            assert not response.is_server_error, (operation.name, response.text)


@pytest.mark.parametrize("name", INPUT_OPERATIONS)
async def test_boundary_value_causes_no_server_error(sample, name):
    await send_boundary_values(sample, OPERATIONS[name])


@pytest.mark.skipif(FUZZ_FACTOR == 1, reason="takes a minute, so it needs FUZZ_FACTOR above 1")
@pytest.mark.parametrize("name", [n for n in INPUT_OPERATIONS if OPERATIONS[n].method != "GET"])
async def test_stored_boundary_value_breaks_no_read_or_job(sample, name):
    await send_boundary_values(sample, OPERATIONS[name])

    await read_everything(sample)
