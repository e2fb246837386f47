"""Schemathesis generates valid and invalid requests from openapi.json."""

from random import Random

import pytest
import schemathesis
from hypothesis import Phase, given
from schemathesis import GenerationMode

from tests.fuzzing.effort import create_fuzz_settings
from tests.fuzzing.operations import DOCUMENT, OPERATIONS

EXAMPLE_COUNT = 5
# The rest are generated, so that unknown and malformed ids are sent too.
REAL_ID_SHARE = 0.9
# These need a mailed code and a basemap.
UNREACHABLE_OPERATIONS = {"verify_code", "get_basemap_tile"}
INPUT_OPERATIONS = [name for name, operation in OPERATIONS.items() if operation.has_input]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(DOCUMENT)


def generate_cases(strategy):
    cases = []

    @create_fuzz_settings(EXAMPLE_COUNT, phases=[Phase.generate])
    @given(strategy)
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def insert_real_ids(fields, real_values, random):
    return {
        name: real_values[name]
        if name.endswith("Id") and name in real_values and random.random() < REAL_ID_SHARE
        else value
        for name, value in fields.items()
    }


def list_requests(case, sample, operation, random):
    """The generated request, and a valid one with a single generated field.

    A wholly generated body seldom has a real currency or phone number, so it seldom gets further.
    """
    parameters = {**(case.path_parameters or {}), **(case.query or {})}
    request = {"parameters": insert_real_ids(parameters, sample.values, random)}
    if operation.is_upload:
        return [request, request | {"file": random.randbytes(random.randrange(100))}]
    if operation.body_schema is None or not isinstance(case.body, dict | list | str | int | float):
        return [request]
    if not (isinstance(case.body, dict) and case.body):
        return [request | {"body": case.body}]
    valid_body = sample.build_valid_body(operation)
    body = insert_real_ids(case.body, sample.values | valid_body, random)
    name = random.choice(list(body))
    return [request | {"body": body}, {"body": valid_body | {name: body[name]}}]


@pytest.mark.parametrize("name", sorted(OPERATIONS.keys() - UNREACHABLE_OPERATIONS))
async def test_valid_request_reaches_its_route_and_matches_the_schema(sample, schema, name):
    operation = OPERATIONS[name]

    response = await sample.send_request(operation)

    assert response.is_success or response.status_code == 409, response.text
    # Schemathesis quotes the request, which httpx keeps as a stream for an upload.
    await response.request.aread()
    schema[operation.path][operation.method].validate_response(response)


@pytest.mark.parametrize("name", INPUT_OPERATIONS)
async def test_generated_request_causes_no_server_error(sample, schema, name):
    operation = OPERATIONS[name]
    definition = schema[operation.path][operation.method]
    strategies = [definition.as_strategy(generation_mode=mode) for mode in GenerationMode]
    random = Random(name)

    for case in (case for strategy in strategies for case in generate_cases(strategy)):
        for request in list_requests(case, sample, operation, random):
            response = await sample.send_request(operation, **request)

            assert not response.is_server_error, (request, response.text)
