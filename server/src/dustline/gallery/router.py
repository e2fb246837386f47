from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import FileResponse

from dustline.auth.dependencies import Organizer, Viewer
from dustline.core.database import check_version, get_entity
from dustline.core.dependencies import Context, Session
from dustline.core.errors import ForbiddenError
from dustline.core.pagination import RequestedPage
from dustline.events.access import get_visible_child
from dustline.events.dependencies import ExpectedVersion, ManagedEvent, VisibleEvent
from dustline.gallery import service
from dustline.gallery.models import Photo
from dustline.gallery.schemas import (
    PhotoAlbum,
    PhotoCreate,
    PhotoPage,
    PhotoRead,
    PhotoUpdate,
    describe_photo,
    get_original_file_name,
)
from dustline.media.responses import create_file_response
from dustline.media.storage import get_original_path

PhotoId = Annotated[UUID, Path(alias="photoId")]

router = APIRouter(tags=["gallery"])


@router.get("/events/{eventId}/photo-albums", tags=["stages"])
async def list_photo_albums(session: Session, event: VisibleEvent) -> list[PhotoAlbum]:
    return await service.list_albums(session, event_id=event.id)


@router.get("/events/{eventId}/photos", tags=["stages"])
async def list_photos(
    context: Context,
    session: Session,
    event: VisibleEvent,
    page: RequestedPage,
    stage_id: Annotated[UUID | None, Query(alias="stageId")] = None,
) -> PhotoPage:
    """Ordered by stage, latest first, then by upload time, newest first."""
    photos, page_info = await service.list_photos(
        session, event_id=event.id, stage_id=stage_id, page=page
    )
    items = [describe_photo(context.settings, photo) for photo in photos]
    return PhotoPage(items=items, **dict(page_info))


@router.post("/events/{eventId}/photos", status_code=201)
async def create_photo(
    context: Context, session: Session, event: ManagedEvent, body: PhotoCreate
) -> PhotoRead:
    photo = await service.create_photo(context, session, event_id=event.id, body=body)
    return describe_photo(context.settings, photo)


@router.get("/photos/{photoId}")
async def get_photo(
    context: Context, session: Session, viewer: Viewer, photo_id: PhotoId
) -> PhotoRead:
    photo = await get_visible_child(session, viewer, Photo, photo_id)
    return describe_photo(context.settings, photo)


@router.patch("/photos/{photoId}")
async def update_photo(
    context: Context, session: Session, _organizer: Organizer, photo_id: PhotoId, body: PhotoUpdate
) -> PhotoRead:
    photo = await get_entity(session, Photo, photo_id)
    await service.update_photo(session, photo=photo, body=body)
    return describe_photo(context.settings, photo)


@router.delete("/photos/{photoId}", status_code=204)
async def delete_photo(
    context: Context,
    session: Session,
    _organizer: Organizer,
    photo_id: PhotoId,
    version: ExpectedVersion = None,
) -> None:
    photo = await get_entity(session, Photo, photo_id)
    check_version(photo, version)
    await service.delete_photo(context, session, photo=photo)


@router.get("/photos/{photoId}/original", response_class=FileResponse)
async def download_photo_original(
    context: Context, session: Session, viewer: Viewer, photo_id: PhotoId
) -> FileResponse:
    """The uploaded bytes with their metadata, for approved press only."""
    if viewer is None or not viewer.press_approved:
        raise ForbiddenError("press_approval_required", "the caller is not approved press")
    photo = await get_visible_child(session, viewer, Photo, photo_id)
    return await create_file_response(
        get_original_path(context.settings, photo.media_id),
        cache_control="no-store",
        content_type=photo.media.content_type,
        file_name=get_original_file_name(photo),
    )
