from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import delete, exists, func, select, update
from sqlalchemy.orm import aliased

from dustline.basemap.reader import open_tile_reader
from dustline.core.context import AppContext
from dustline.core.errors import UnavailableError
from dustline.core.jobs import Job
from dustline.packs.archive import write_archive
from dustline.packs.models import Pack, PackState
from dustline.packs.service import get_archive_path, get_pack_directory
from dustline.routes.models import Route
from dustline.routes.presentation import serialize_route
from dustline.routes.service import load_route_columns

MAX_ATTEMPT_COUNT = 3
BUILD_LOCK_KEY = func.hashtext("build_pack")
# Downloads of a superseded pack get this long to finish.
SUPERSEDED_RETENTION = timedelta(hours=6)

logger = structlog.get_logger()


async def _update_pack(context: AppContext, pack_id: UUID, **values: object) -> None:
    async with context.open_transaction() as session:
        await session.execute(update(Pack).where(Pack.id == pack_id).values(values))


async def _start_attempt(context: AppContext, pack_id: UUID) -> Route | None:
    """Count an attempt and return the route, or None when there is nothing to build."""
    async with context.open_transaction() as session:
        pack = await session.get(Pack, pack_id, with_for_update=True)
        if pack is None or pack.state != PackState.BUILDING:
            return None
        route = await session.get_one(Route, pack.route_id)
        await load_route_columns(session, route)
        if pack.attempt_count >= MAX_ATTEMPT_COUNT or route.revision != pack.route_revision:
            pack.state = PackState.FAILED
            return None
        pack.attempt_count += 1
        return route


async def _write_pack(context: AppContext, pack_id: UUID, route: Route) -> None:
    async with open_tile_reader(context) as reader:
        metadata = await write_archive(
            get_archive_path(context.settings, pack_id),
            route_json=serialize_route(route),
            segments=route.decode_segments(),
            reader=reader,
            report_progress=lambda progress: _update_pack(context, pack_id, progress=progress),
        )
    source = reader.source if reader and metadata.tile_count else None
    await _update_pack(
        context,
        pack_id,
        state=PackState.READY,
        progress=1,
        size_bytes=metadata.size_bytes,
        sha256=metadata.sha256,
        tile_count=metadata.tile_count,
        max_zoom=metadata.max_zoom,
        tile_size=source and source.tile_size,
        attribution=source and source.attribution,
    )


async def _attempt_build(context: AppContext, pack_id: UUID) -> None:
    route = await _start_attempt(context, pack_id)
    if route is None:
        return
    try:
        await _write_pack(context, pack_id, route)
    except (UnavailableError, OSError):
        logger.exception("pack_build_failed", pack_id=str(pack_id))
        get_archive_path(context.settings, pack_id).unlink(missing_ok=True)
        await _update_pack(context, pack_id, state=PackState.FAILED)


async def build_pack(context: AppContext, pack_id: str) -> None:
    """One build runs at a time, so that builds never occupy every worker and delay urgent jobs.

    The lock ends with a killed worker's connection. Its holder enqueues the next build.
    """
    async with context.open_transaction() as lock_session:
        if not await lock_session.scalar(select(func.pg_try_advisory_xact_lock(BUILD_LOCK_KEY))):
            return
        await _attempt_build(context, UUID(pack_id))
    await resume_pack_builds(context)


async def resume_pack_builds(context: AppContext) -> None:
    """Enqueue the oldest unfinished build, whose job was lost or found the lock taken."""
    query = select(Pack.id).filter_by(state=PackState.BUILDING).order_by(Pack.created_at).limit(1)
    async with context.open_transaction() as session:
        if pack_id := await session.scalar(query):
            context.enqueue_job(session, "build_pack", pack_id)


async def delete_superseded_packs(context: AppContext) -> None:
    """Also delete the archives of routes that no longer exist."""
    successor = aliased(Pack)
    is_superseded = exists().where(
        successor.route_id == Pack.route_id,
        successor.created_at > Pack.created_at,
        successor.created_at < context.get_time() - SUPERSEDED_RETENTION,
    )
    # Listed before the query, so that a pack created in between keeps its archive.
    paths = list(get_pack_directory(context.settings).glob("*.zip"))
    async with context.open_transaction() as session:
        await session.execute(delete(Pack).where(is_superseded))
        pack_ids = {str(pack_id) for pack_id in await session.scalars(select(Pack.id))}
    for path in paths:
        if path.stem not in pack_ids:
            path.unlink(missing_ok=True)


JOBS = [
    Job(build_pack),
    Job(resume_pack_builds, interval=timedelta(minutes=1)),
    Job(delete_superseded_packs, interval=timedelta(hours=1)),
]
