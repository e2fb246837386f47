"""Calls every route of the OpenAPI document as every kind of caller."""

import json
import re
from dataclasses import dataclass
from datetime import time
from pathlib import Path

import httpx

from dustline.auth.models import Role
from dustline.events.models import LogisticsOption, ScheduleItem, Series
from dustline.gallery.models import Photo
from dustline.news.models import NewsItem
from dustline.packs.models import Pack
from dustline.streams.models import Stream
from tests.media_files import upload_media
from tests.personal_data import create_crew

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
EVENT_NAME = "Walked Rally"
# Path parameters that name nothing under an event.
GLOBAL_PARAMETERS = {"seriesId", "requestId", "mediaId", "fileName", "z", "x", "y"}
QUERY_VALUES = {"format": "csv", "fromS": 0, "spanS": 60}
# These routes check the caller after the body. The others get `{}`, valid or not.
BODIES = {
    "POST /events/{eventId}/fixes": {
        "fixes": [{"lat": 1, "lng": 2, "accuracyM": 5, "recordedAt": "2027-03-10T11:59:00Z"}]
    },
    "PUT /events/{eventId}/sos/{clientId}": {"kind": "medical"},
}


@dataclass
class Call:
    route: str
    caller: str
    response: httpx.Response


def is_under_event(route):
    return bool(set(re.findall(r"{(\w+)}", route)) - GLOBAL_PARAMETERS)


async def _create_path_values(factory, crew, series, organizer_client):
    now = factory.context.get_time()
    event = {"event_id": crew.event.id}
    media_id = (await upload_media(organizer_client))["id"]
    rows = {
        "optionId": LogisticsOption(**event, name="Catering"),
        "itemId": ScheduleItem(**event, day=now.date(), start_time=time(8), title="Start"),
        "photoId": Photo(**event, media_id=media_id, created_at=now),
        "streamId": Stream(**event, title="Finish", hls_url="https://example.com/a.m3u8"),
        "newsId": NewsItem(
            **event, title="Dust", body_html="", excerpt="", published_at=now, updated_at=now
        ),
        "packId": Pack(
            route_id=crew.route.id, route_revision=1, basemap_version="", created_at=now
        ),
    }
    return {name: (await factory.save(row)).id for name, row in rows.items()} | {
        "alertId": crew.alert.id,
        "categoryId": crew.competitor.category_id,
        "clientId": "second-alert",
        "competitorId": crew.competitor.id,
        "eventId": crew.event.id,
        "fileName": "thumbnail.jpg",
        "mediaId": media_id,
        "penaltyId": crew.penalty.id,
        "raceNumber": 42,
        "registrationId": crew.registration.id,
        "requestId": crew.press_request.id,
        "routeId": crew.route.id,
        "seriesId": series.id,
        "stageId": crew.stage.id,
        "z": 0,
        "x": 0,
        "y": 0,
    }


def _get_call_order(route):
    """Reads first, deletions last. A parent is refused deletion while its children exist."""
    method, path = route.split()
    return {"GET": 0, "DELETE": 2}.get(method, 1), path.count("/")


async def walk_routes(factory, create_client, organizer_client, *, event_status):
    series = await factory.save(Series(name="Series"))
    crew = await create_crew(
        factory, create_client, name=EVENT_NAME, status=event_status, series_id=series.id
    )
    path_values = await _create_path_values(factory, crew, series, organizer_client)
    participant = await factory.create_user(role=Role.PARTICIPANT)
    await factory.create_competitor(await factory.create_event(), user_id=participant.id)
    reporter = await factory.create_user(role=Role.PRESS, press_approved=True)
    # The organizer is last, because their deletions succeed.
    clients = {
        "anonymous": await create_client(),
        "spectator": await create_client(await factory.create_user()),
        "participant": await create_client(participant),
        "press": await create_client(reporter),
        "owner": crew.api,
        "organizer": organizer_client,
    }

    calls = []
    for route in sorted(OPERATIONS, key=_get_call_order):
        method, path = route.split()
        operation = OPERATIONS[route]
        query = {
            parameter["name"]: QUERY_VALUES[parameter["name"]]
            for parameter in operation.get("parameters", [])
            if parameter["in"] == "query" and parameter["required"]
        }
        body = BODIES.get(route, {}) if "requestBody" in operation else None
        for caller, client in clients.items():
            url = path.format_map(path_values)
            response = await client.request(method, url, params=query, json=body)
            calls.append(Call(route, caller, response))
    return calls
