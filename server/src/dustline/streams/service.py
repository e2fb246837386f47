from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.context import AppContext
from dustline.core.errors import InvalidInputError
from dustline.core.settings import Settings
from dustline.events.editing import announce_change, apply_update, check_capacity
from dustline.media.models import MediaKind
from dustline.media.service import delete_unused_media, get_media_of_kind
from dustline.realtime.publishing import get_event_room, publish_message
from dustline.stages.models import Stage
from dustline.stages.references import check_stage_reference
from dustline.streams.models import Stream
from dustline.streams.schemas import StreamCreate, StreamMessage, StreamUpdate

MAX_STREAM_COUNT = 100


async def list_streams(session: AsyncSession, *, event_id: UUID) -> Sequence[Stream]:
    streams = await session.scalars(
        select(Stream)
        .outerjoin(Stage, Stage.id == Stream.stage_id)
        .where(Stream.event_id == event_id)
        .order_by(Stage.number.desc().nulls_last(), Stream.title, Stream.id)
    )
    return streams.all()


def _check_url_scheme(settings: Settings, hls_url: str) -> None:
    # Release builds refuse cleartext HTTP. A server without TLS has only development builds.
    if settings.public_url.startswith("https:") and not hls_url.startswith("https:"):
        raise InvalidInputError(
            "https_required", "hlsUrl must use https", fields={"hlsUrl": "https_required"}
        )


async def _check_fields(
    context: AppContext, session: AsyncSession, event_id: UUID, body: StreamCreate | StreamUpdate
) -> None:
    if body.hls_url:
        _check_url_scheme(context.settings, body.hls_url)
    if body.poster_media_id:
        await get_media_of_kind(
            session, body.poster_media_id, MediaKind.IMAGE, field="posterMediaId"
        )
    await check_stage_reference(session, event_id, body.stage_id)


async def _announce_stream(session: AsyncSession, stream: Stream, *, was_live: bool) -> None:
    await announce_change(session, stream.event_id, "streams")
    if stream.is_live != was_live:
        message = StreamMessage.model_validate(stream)
        await publish_message(session, get_event_room(stream.event_id), "stream", message)


async def create_stream(
    context: AppContext, session: AsyncSession, *, event_id: UUID, body: StreamCreate
) -> Stream:
    await check_capacity(session, Stream, event_id, max_count=MAX_STREAM_COUNT)
    await _check_fields(context, session, event_id, body)
    stream = Stream(event_id=event_id, **dict(body))
    session.add(stream)
    await _announce_stream(session, stream, was_live=False)
    return stream


async def update_stream(
    context: AppContext, session: AsyncSession, *, stream: Stream, body: StreamUpdate
) -> None:
    await _check_fields(context, session, stream.event_id, body)
    was_live, previous_poster_id = stream.is_live, stream.poster_media_id
    apply_update(stream, body)
    await _announce_stream(session, stream, was_live=was_live)
    await delete_unused_media(context, session, [previous_poster_id])


async def delete_stream(context: AppContext, session: AsyncSession, *, stream: Stream) -> None:
    await session.delete(stream)
    await announce_change(session, stream.event_id, "streams")
    await delete_unused_media(context, session, [stream.poster_media_id])
