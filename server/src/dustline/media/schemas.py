from uuid import UUID

from dustline.core.schemas import ApiModel
from dustline.core.settings import Settings
from dustline.media.models import Media, MediaKind
from dustline.media.storage import PublicFile, get_media_url


class MediaRead(ApiModel):
    """`url` is an image's screen-size copy or the PDF itself. A GPX file has no URL."""

    id: UUID
    kind: MediaKind
    content_type: str
    size_bytes: int
    width: int | None
    height: int | None
    url: str | None
    thumb_url: str | None


def describe_media(settings: Settings, media: Media) -> MediaRead:
    is_image = media.kind == MediaKind.IMAGE
    main_file = PublicFile.IMAGE if is_image else PublicFile.DOCUMENT
    return MediaRead(
        id=media.id,
        kind=media.kind,
        content_type=media.content_type,
        size_bytes=media.size_bytes,
        width=media.width,
        height=media.height,
        url=None if media.kind == MediaKind.GPX else get_media_url(settings, media.id, main_file),
        thumb_url=get_media_url(settings, media.id, PublicFile.THUMBNAIL) if is_image else None,
    )
