from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from dustline.core.pagination import PageInfo
from dustline.core.schemas import MULTILINE_PATTERN, ApiModel
from dustline.core.settings import Settings
from dustline.events.editing import VersionedUpdate
from dustline.gallery.models import Photo
from dustline.media.detection import FILE_TYPES_BY_CONTENT_TYPE
from dustline.media.storage import PublicFile, get_media_url

Caption = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=500, pattern=MULTILINE_PATTERN)
]


class PhotoCreate(ApiModel):
    media_id: UUID
    stage_id: UUID | None = None
    caption: Caption = ""


class PhotoUpdate(VersionedUpdate):
    stage_id: UUID | None = None
    caption: Caption | None = None


class PhotoRead(ApiModel):
    """`image_url` is the screen-size copy. `width` and `height` describe the original."""

    id: UUID
    event_id: UUID
    stage_id: UUID | None
    caption: str
    thumb_url: str
    image_url: str
    width: int
    height: int
    original_file_name: str
    original_size_bytes: int
    version: int


class PhotoPage(PageInfo):
    items: list[PhotoRead]


class PhotoAlbum(ApiModel):
    """The photos of one stage, or with a null `stage_id` those that belong to none."""

    stage_id: UUID | None
    photo_count: int


def get_original_file_name(photo: Photo) -> str:
    extension = FILE_TYPES_BY_CONTENT_TYPE[photo.media.content_type].extension
    return f"photo-{photo.id.hex[:8]}.{extension}"


def describe_photo(settings: Settings, photo: Photo) -> PhotoRead:
    return PhotoRead(
        id=photo.id,
        event_id=photo.event_id,
        stage_id=photo.stage_id,
        caption=photo.caption,
        thumb_url=get_media_url(settings, photo.media_id, PublicFile.THUMBNAIL),
        image_url=get_media_url(settings, photo.media_id, PublicFile.IMAGE),
        width=photo.media.width,
        height=photo.media.height,
        original_file_name=get_original_file_name(photo),
        original_size_bytes=photo.media.size_bytes,
        version=photo.version,
    )
