from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.context import AppContext
from dustline.core.pagination import PageInfo, PageRange, load_page
from dustline.events.editing import announce_change, apply_update, check_capacity
from dustline.gallery.models import Photo
from dustline.gallery.schemas import PhotoAlbum, PhotoCreate, PhotoUpdate
from dustline.media.models import MediaKind
from dustline.media.service import delete_unused_media, get_media_of_kind
from dustline.stages.models import Stage
from dustline.stages.references import check_stage_reference

MAX_PHOTO_COUNT = 20_000

# The latest stage comes first, and photos without a stage come last.
ALBUM_ORDER = Stage.number.desc().nulls_last()


async def list_albums(session: AsyncSession, *, event_id: UUID) -> list[PhotoAlbum]:
    rows = await session.execute(
        select(Photo.stage_id, func.count())
        .outerjoin(Stage, Stage.id == Photo.stage_id)
        .where(Photo.event_id == event_id)
        .group_by(Photo.stage_id, Stage.number)
        .order_by(ALBUM_ORDER)
    )
    return [PhotoAlbum(stage_id=stage_id, photo_count=count) for stage_id, count in rows]


async def list_photos(
    session: AsyncSession, *, event_id: UUID, stage_id: UUID | None, page: PageRange
) -> tuple[Sequence[Photo], PageInfo]:
    query = (
        select(Photo)
        .outerjoin(Stage, Stage.id == Photo.stage_id)
        .where(Photo.event_id == event_id)
        .order_by(ALBUM_ORDER, Photo.created_at.desc(), Photo.id)
    )
    if stage_id:
        query = query.where(Photo.stage_id == stage_id)
    return await load_page(session, query, page)


async def create_photo(
    context: AppContext, session: AsyncSession, *, event_id: UUID, body: PhotoCreate
) -> Photo:
    """Repeating a request returns the same photo, so a retry after a lost response is safe."""
    await check_capacity(session, Photo, event_id, max_count=MAX_PHOTO_COUNT)
    existing_photo = await session.scalar(
        select(Photo).where(Photo.event_id == event_id, Photo.media_id == body.media_id)
    )
    if existing_photo:
        return existing_photo
    await check_stage_reference(session, event_id, body.stage_id)
    photo = Photo(
        event_id=event_id,
        stage_id=body.stage_id,
        media=await get_media_of_kind(session, body.media_id, MediaKind.IMAGE),
        caption=body.caption,
        created_at=context.get_time(),
    )
    session.add(photo)
    await announce_change(session, event_id, "gallery")
    return photo


async def update_photo(session: AsyncSession, *, photo: Photo, body: PhotoUpdate) -> None:
    await check_stage_reference(session, photo.event_id, body.stage_id)
    apply_update(photo, body)
    await announce_change(session, photo.event_id, "gallery")


async def delete_photo(context: AppContext, session: AsyncSession, *, photo: Photo) -> None:
    await session.delete(photo)
    await announce_change(session, photo.event_id, "gallery")
    await delete_unused_media(context, session, [photo.media_id])
