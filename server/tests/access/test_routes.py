import json
import re

import pytest

from dustline.events.models import EventStatus
from dustline.features import SOCKET_SCHEMAS
from tests.access.rules import DRAFT_EXEMPT_ROUTES, EVERYONE, ORGANIZER, OWNER_OR_ORGANIZER, RULES
from tests.access.walk import DOCUMENT, EVENT_NAME, OPERATIONS, is_under_event, walk_routes
from tests.personal_data import CREW_NAME, PRIVATE_VALUES

REFUSAL_STATUS_CODES = {401, 403, 404}
# Answers 404 to everyone, because the tests import no basemap.
TILE_ROUTE = "GET /basemap/tiles/{z}/{x}/{y}"
# These return the account of whoever presents the code or the refresh token.
TOKEN_ROUTES = {"POST /auth/verify", "POST /auth/refresh"}
PRIVATE_FIELDS = {
    "birthDate",
    "bloodType",
    "email",
    "emergencyName",
    "licenceNo",
    "medical",
    "paymentId",
    "plate",
    "rejectReason",
}


@pytest.fixture
def walk(factory, create_client, organizer_client):
    return lambda status: walk_routes(factory, create_client, organizer_client, event_status=status)


def get_draft_callers(route):
    is_restricted = is_under_event(route) and route not in DRAFT_EXEMPT_ROUTES
    return RULES[route] & ORGANIZER if is_restricted else RULES[route]


def list_violations(call, *, allowed_callers, hidden_values=()):
    status_code, text = call.response.status_code, call.response.text
    is_refused = status_code in REFUSAL_STATUS_CODES and call.route != TILE_ROUTE
    has_private_value = any(value in text for value in PRIVATE_VALUES)
    checks = {
        "refuses an allowed caller": is_refused and call.caller in allowed_callers,
        "admits a forbidden caller": not is_refused and call.caller not in allowed_callers,
        "fails": status_code >= 500,
        "leaks private data": has_private_value and call.caller not in OWNER_OR_ORGANIZER,
        "lets private data be cached": has_private_value
        and call.response.headers.get("cache-control") != "no-store",
        "leaks a draft": any(value in text for value in hidden_values),
    }
    return [
        f"{call.route} as {call.caller} ({status_code}) {problem}"
        for problem, is_violated in checks.items()
        if is_violated
    ]


def list_field_names(schema):
    """Return the property names of `schema` and of every component that it refers to."""
    components = DOCUMENT["components"]["schemas"]
    visited_names, field_names, pending = set(), set(), [schema]
    while pending:
        current = pending.pop()
        field_names |= current.get("properties", {}).keys()
        names = set(re.findall(r'"#/components/schemas/([^"]+)"', json.dumps(current)))
        pending += [components[name] for name in names - visited_names]
        visited_names |= names
    return field_names


def test_every_route_has_a_rule():
    assert OPERATIONS.keys() ^ RULES.keys() == set()


async def test_every_route_follows_its_rule(walk):
    violations = [
        violation
        for call in await walk(EventStatus.LIVE)
        for violation in list_violations(call, allowed_callers=RULES[call.route])
    ]

    assert violations == []


async def test_draft_event_is_for_organizers_only(walk):
    violations = [
        violation
        for call in await walk(EventStatus.DRAFT)
        for violation in list_violations(
            call,
            allowed_callers=get_draft_callers(call.route),
            hidden_values={"organizer": (), "owner": (EVENT_NAME,)}.get(
                call.caller, (EVENT_NAME, CREW_NAME)
            ),
        )
    ]

    assert violations == []


def test_no_public_response_schema_has_a_private_field():
    leaks = {
        route: private_fields
        for route, callers in RULES.items()
        if callers == EVERYONE and route not in TOKEN_ROUTES
        if (private_fields := list_field_names(OPERATIONS[route]["responses"]) & PRIVATE_FIELDS)
    }

    assert leaks == {}


@pytest.mark.parametrize("schema", SOCKET_SCHEMAS)
def test_no_socket_schema_has_a_private_field(schema):
    component = DOCUMENT["components"]["schemas"][schema.__name__]

    assert list_field_names(component) & PRIVATE_FIELDS == set()
