"""Copies tile files into the database, where every API process and worker can read them."""

from itertools import islice
from pathlib import Path

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.basemap.archives import InvalidArchiveError, TileArchive, open_tile_archive
from dustline.basemap.models import Basemap, BasemapTile
from dustline.basemap.tiles import MAX_ZOOM, InvalidTileError, TileAddress, open_tile_image

_BATCH_SIZE = 200


def _measure_tile(address: TileAddress, content: bytes) -> int:
    if not address.is_valid():
        raise InvalidArchiveError(f"{address} is outside the Web Mercator tile grid")
    try:
        return open_tile_image(content).width
    except InvalidTileError as error:
        raise InvalidArchiveError(f"{address} is not a usable raster tile: {error}") from error


async def _copy_tiles(session: AsyncSession, archive: TileArchive, basemap: Basemap) -> None:
    while batch := list(islice(archive.tiles, _BATCH_SIZE)):
        for address, content in batch:
            basemap.tile_size = max(basemap.tile_size, _measure_tile(address, content))
            basemap.min_zoom = min(basemap.min_zoom, address.zoom)
            basemap.max_zoom = max(basemap.max_zoom, address.zoom)
        rows = [
            {**address._asdict(), "basemap_id": basemap.id, "content": content}
            for address, content in batch
        ]
        await session.execute(insert(BasemapTile).on_conflict_do_nothing(), rows)


async def import_basemap(
    session: AsyncSession, path: Path, *, attribution: str | None = None
) -> Basemap:
    """Import `path`, replacing an earlier import of the same file name.

    Raises `InvalidArchiveError`; the caller's rollback then leaves the earlier import in place.
    """
    with open_tile_archive(path) as archive:
        await remove_basemap(session, path.name)
        basemap = Basemap(
            name=path.name,
            attribution=archive.attribution if attribution is None else attribution,
            tile_size=0,
            min_zoom=MAX_ZOOM,
            max_zoom=0,
        )
        session.add(basemap)
        await session.flush()
        await _copy_tiles(session, archive, basemap)
    if basemap.tile_size == 0:
        raise InvalidArchiveError("the file holds no tiles")
    await session.flush()
    return basemap


async def remove_basemap(session: AsyncSession, name: str) -> bool:
    """Return whether a basemap with that file name existed."""
    statement = delete(Basemap).where(Basemap.name == name).returning(Basemap.id)
    return await session.scalar(statement) is not None


async def list_basemaps(session: AsyncSession) -> list[Basemap]:
    """Return the imported files, latest first."""
    return list(await session.scalars(select(Basemap).order_by(Basemap.imported_at.desc())))
