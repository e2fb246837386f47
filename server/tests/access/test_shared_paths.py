"""Guards the assumption under which signed-in users share the anonymous response."""

import pytest

from dustline import api
from dustline.events.models import EventStatus
from dustline.features import SHARED_RESPONSE_PATHS
from tests.access.walk import walk_routes


@pytest.fixture
def shared_api(monkeypatch):
    """An API that shares no response."""
    monkeypatch.setattr(api, "SHARED_RESPONSE_PATHS", [])
    return api.create_api()


async def test_shared_paths_answer_everybody_but_organizers_alike(
    factory, create_client, organizer_client
):
    calls = await walk_routes(
        factory, create_client, organizer_client, event_status=EventStatus.LIVE
    )

    for path in SHARED_RESPONSE_PATHS:
        bodies = {
            call.response.text
            for call in calls
            if call.route == f"GET {path}" and call.caller != "organizer"
        }
        assert len(bodies) == 1, path
