"""What other features do with an upload: refer to it and delete it."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from anyio import to_thread
from sqlalchemy import ColumnElement, and_, delete, exists
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import User
from dustline.core.columns import Base
from dustline.core.context import AppContext
from dustline.core.database import run_after_commit
from dustline.core.errors import InvalidInputError
from dustline.media.models import Media, MediaKind
from dustline.media.storage import remove_media_files


async def get_media_of_kind(
    session: AsyncSession,
    media_id: UUID,
    kind: MediaKind,
    *,
    field: str = "mediaId",
    uploader: User | None = None,
) -> Media:
    """Return the upload that a request's `field` names; with `uploader`, only one of theirs."""
    media = await session.get(Media, media_id)
    if media is None or (uploader and media.uploader_id != uploader.id):
        code, message = "media_not_found", f"{field}={media_id} does not exist"
    elif media.kind != kind:
        code, message = f"{kind}_required", f"{field}={media_id} has kind={media.kind}"
    else:
        return media
    raise InvalidInputError(code, message, fields={field: code})


def build_unused_condition() -> ColumnElement[bool]:
    """True for a media row that no foreign key refers to, whichever feature declares it."""
    return and_(
        *(
            ~exists().where(foreign_key.parent == Media.id)
            for table in Base.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is Media.__table__
        )
    )


async def delete_unused_media(
    context: AppContext, session: AsyncSession, media_ids: Iterable[UUID | None]
) -> None:
    """Delete those of `media_ids` that nothing refers to. Their files go after the commit."""
    deleted_ids = await session.scalars(
        delete(Media)
        .where(Media.id.in_(filter(None, media_ids)), build_unused_condition())
        .returning(Media.id)
    )
    for media_id in deleted_ids:
        run_after_commit(
            session, partial(to_thread.run_sync, remove_media_files, context.settings, media_id)
        )
