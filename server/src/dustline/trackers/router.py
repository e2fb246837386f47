from typing import Annotated
from urllib.parse import parse_qsl

from fastapi import APIRouter, Depends, Request, Response
from fastapi.security import HTTPBasic, HTTPBasicCredentials

from dustline.competitors.dependencies import ManagedCompetitor
from dustline.core.dependencies import NO_STORE, Context, Session, WriteSession
from dustline.core.errors import DomainError, NotFoundError, TooLargeError, UnauthorizedError
from dustline.events.dependencies import ManagedEvent
from dustline.trackers import health, keys, protocols
from dustline.trackers.ingestion import ingest_message
from dustline.trackers.schemas import (
    TrackerKey,
    TrackerRead,
    TrackerSettings,
    TrackerState,
    TrackerUpdate,
    VehicleHealth,
)

OSMAND_PATH = "/trackers/osmand"
OWNTRACKS_PATH = "/trackers/owntracks"
MAX_FORM_BYTES = 16_384
UNKNOWN_KEY = ("tracker_key_invalid", "the key is missing, unknown or revoked")

BasicCredentials = Annotated[HTTPBasicCredentials | None, Depends(HTTPBasic(auto_error=False))]

router = APIRouter(tags=["trackers"])


class UnknownDeviceError(DomainError):
    """The status with which the OsmAnd protocol refuses a query or form."""

    status_code = 400


@router.get("/events/{eventId}/trackers", tags=["splits", "results", "competitors"])
async def list_vehicle_health(
    context: Context, session: Session, event: ManagedEvent
) -> list[VehicleHealth]:
    """Every competitor's state on the current stage, the most urgent first."""
    return await health.list_vehicle_health(session, event, context.get_time())


@router.get("/competitors/{competitorId}/tracker")
async def get_tracker(session: Session, competitor: ManagedCompetitor) -> TrackerState:
    return TrackerState.model_validate({"tracker": await keys.find_tracker(session, competitor)})


@router.patch("/competitors/{competitorId}/tracker")
async def update_tracker(
    session: Session, competitor: ManagedCompetitor, changes: TrackerUpdate
) -> TrackerRead:
    return TrackerRead.model_validate(await keys.update_tracker(session, competitor, changes))


@router.post("/competitors/{competitorId}/tracker-key", status_code=201, dependencies=[NO_STORE])
async def issue_tracker_key(
    context: Context,
    session: Session,
    competitor: ManagedCompetitor,
    settings: TrackerSettings | None = None,
) -> TrackerKey:
    """Revokes the previous key. Only a hash is stored, so the key is returned this once."""
    key = await keys.issue_key(session, competitor, settings, context.get_time())
    base_url = context.settings.public_url
    return TrackerKey(
        key=key, osmand_url=base_url + OSMAND_PATH, owntracks_url=base_url + OWNTRACKS_PATH
    )


@router.delete("/competitors/{competitorId}/tracker-key", status_code=204)
async def revoke_tracker_key(session: Session, competitor: ManagedCompetitor) -> None:
    await keys.revoke_key(session, competitor)


@router.api_route(OSMAND_PATH, methods=["GET", "POST"], include_in_schema=False)
async def receive_osmand_message(
    context: Context, session: WriteSession, request: Request
) -> Response:
    """Answers 200 for a discarded fix too, since the sender retries any other status for ever."""
    body = await request.body()
    fields = dict(parse_qsl(request.url.query))
    if body and request.headers.get("content-type", "").lower().startswith("application/json"):
        document = protocols.parse_json_object(body)
        candidates = [document.get("device_id"), fields.get("id")]
        tracker = await keys.find_tracker_by_key(session, candidates)
        if tracker is None:
            raise NotFoundError(*UNKNOWN_KEY)
        message = protocols.decode_osmand_json(document, now=context.get_time())
    else:
        if len(body) > MAX_FORM_BYTES:
            raise TooLargeError("too_large", f"the form exceeds {MAX_FORM_BYTES} bytes")
        fields = dict(parse_qsl(body.decode(errors="replace"))) | fields
        tracker = await keys.find_tracker_by_key(session, map(fields.get, ("id", "deviceid")))
        if tracker is None:
            raise UnknownDeviceError(*UNKNOWN_KEY)
        message = protocols.decode_osmand_form(
            fields, speed_unit=tracker.speed_unit, now=context.get_time()
        )
    await ingest_message(context, session, tracker, message)
    return Response()


@router.post(OWNTRACKS_PATH, include_in_schema=False)
async def receive_owntracks_message(
    context: Context, session: Session, request: Request, credentials: BasicCredentials
) -> list[str]:
    """The key is the Basic password, or the user or device name."""
    document = protocols.parse_json_object(await request.body())
    candidates = [
        *([credentials.password, credentials.username] if credentials else []),
        *map(request.headers.get, ("x-limit-u", "x-limit-d")),
        *map(request.query_params.get, ("u", "d")),
    ]
    tracker = await keys.find_tracker_by_key(session, candidates)
    if tracker is None:
        raise UnauthorizedError(*UNKNOWN_KEY)
    message = protocols.decode_owntracks(document, now=context.get_time())
    await ingest_message(context, session, tracker, message)
    return []
