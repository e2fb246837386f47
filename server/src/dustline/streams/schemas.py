from uuid import UUID

from dustline.core.field_types import WebUrl
from dustline.core.schemas import ApiModel, Name
from dustline.core.settings import Settings
from dustline.events.editing import VersionedUpdate
from dustline.events.repeats import RepeatableCreate
from dustline.media.storage import PublicFile, get_media_url
from dustline.streams.models import Stream


class StreamCreate(RepeatableCreate):
    title: Name
    hls_url: WebUrl
    stage_id: UUID | None = None
    is_live: bool = False
    poster_media_id: UUID | None = None


class StreamUpdate(VersionedUpdate):
    title: Name | None = None
    hls_url: WebUrl | None = None
    stage_id: UUID | None = None
    is_live: bool | None = None
    poster_media_id: UUID | None = None


class StreamRead(ApiModel):
    id: UUID
    event_id: UUID
    stage_id: UUID | None
    title: str
    hls_url: str
    is_live: bool
    poster_media_id: UUID | None
    poster_url: str | None
    version: int


class StreamMessage(ApiModel):
    """The payload of the socket event `stream`: a stream went live or offline."""

    id: UUID
    event_id: UUID
    is_live: bool


def describe_stream(settings: Settings, stream: Stream) -> StreamRead:
    return StreamRead(
        id=stream.id,
        event_id=stream.event_id,
        stage_id=stream.stage_id,
        title=stream.title,
        hls_url=stream.hls_url,
        is_live=stream.is_live,
        poster_media_id=stream.poster_media_id,
        poster_url=get_media_url(settings, stream.poster_media_id, PublicFile.IMAGE),
        version=stream.version,
    )
