from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dustline.auth.dependencies import Organizer, Viewer
from dustline.core.database import check_version, get_entity
from dustline.core.dependencies import Context, Session
from dustline.events.access import get_visible_child
from dustline.events.dependencies import ExpectedVersion, ManagedEvent, VisibleEvent
from dustline.events.repeats import find_created_row
from dustline.streams import service
from dustline.streams.models import Stream
from dustline.streams.schemas import StreamCreate, StreamRead, StreamUpdate, describe_stream

StreamId = Annotated[UUID, Path(alias="streamId")]

router = APIRouter(tags=["streams"])


@router.get("/events/{eventId}/streams", tags=["stages"])
async def list_streams(context: Context, session: Session, event: VisibleEvent) -> list[StreamRead]:
    streams = await service.list_streams(session, event_id=event.id)
    return [describe_stream(context.settings, stream) for stream in streams]


@router.post("/events/{eventId}/streams", status_code=201)
async def create_stream(
    context: Context,
    session: Session,
    organizer: Organizer,
    event: ManagedEvent,
    body: StreamCreate,
) -> StreamRead:
    if stream := await find_created_row(session, Stream, body, event.id):
        return await update_stream(
            context, session, organizer, stream.id, body.build_update(StreamUpdate)
        )
    stream = await service.create_stream(context, session, event_id=event.id, body=body)
    return describe_stream(context.settings, stream)


@router.get("/streams/{streamId}")
async def get_stream(
    context: Context, session: Session, viewer: Viewer, stream_id: StreamId
) -> StreamRead:
    stream = await get_visible_child(session, viewer, Stream, stream_id)
    return describe_stream(context.settings, stream)


@router.patch("/streams/{streamId}")
async def update_stream(
    context: Context,
    session: Session,
    _organizer: Organizer,
    stream_id: StreamId,
    body: StreamUpdate,
) -> StreamRead:
    stream = await get_entity(session, Stream, stream_id)
    await service.update_stream(context, session, stream=stream, body=body)
    return describe_stream(context.settings, stream)


@router.delete("/streams/{streamId}", status_code=204)
async def delete_stream(
    context: Context,
    session: Session,
    _organizer: Organizer,
    stream_id: StreamId,
    version: ExpectedVersion = None,
) -> None:
    stream = await get_entity(session, Stream, stream_id)
    check_version(stream, version)
    await service.delete_stream(context, session, stream=stream)
