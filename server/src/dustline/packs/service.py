from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.context import AppContext
from dustline.core.settings import Settings
from dustline.packs.models import Pack, PackState
from dustline.routes.models import Route


def get_pack_directory(settings: Settings) -> Path:
    return settings.media_directory / "packs"


def get_archive_path(settings: Settings, pack_id: UUID) -> Path:
    return get_pack_directory(settings) / f"{pack_id}.zip"


async def request_pack(
    context: AppContext, session: AsyncSession, *, route: Route, basemap_version: str
) -> Pack:
    """Return the route's current pack, and start its build if it is new, failed or lost."""
    key = {
        "route_id": route.id,
        "route_revision": route.revision,
        "basemap_version": basemap_version,
    }
    insertion = insert(Pack).values(**key, created_at=context.get_time()).on_conflict_do_nothing()
    is_new = await session.scalar(insertion.returning(Pack.id)) is not None
    pack = (await session.scalars(select(Pack).filter_by(**key).with_for_update())).one()

    is_lost = (
        pack.state == PackState.READY and not get_archive_path(context.settings, pack.id).exists()
    )
    if is_new or is_lost or pack.state == PackState.FAILED:
        pack.state = PackState.BUILDING
        pack.attempt_count = 0
        pack.progress = 0
        context.enqueue_job(session, "build_pack", pack.id)
    return pack
