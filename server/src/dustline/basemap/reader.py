"""Reads tiles from the imported files first, then from `TILE_SOURCE_URL`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import cache
from http import HTTPStatus

import httpx
from sqlalchemy import or_, select, tuple_

from dustline.basemap.models import Basemap, BasemapTile
from dustline.basemap.schemas import BasemapSource
from dustline.basemap.source import get_basemap_source
from dustline.basemap.tiles import MAX_TILE_BYTES, InvalidTileError, TileAddress, resample_tile
from dustline.core.context import AppContext
from dustline.core.errors import UnavailableError

UPSTREAM_TIMEOUT_S = 20
MAX_ENLARGED_LEVELS = 4

# Loading the certificate store takes tens of milliseconds.
_get_ssl_context = cache(httpx.create_ssl_context)


@dataclass(frozen=True)
class TileReader:
    source: BasemapSource
    _context: AppContext
    _client: httpx.AsyncClient

    async def read_tile(self, zoom: int, x: int, y: int) -> bytes | None:
        """Return an image of `source.tile_size` pixels, or None where the basemap has no tile.

        Raises `UnavailableError` when the tile server fails. Concurrent calls are safe.
        """
        address = TileAddress(zoom, x, y)
        if not (address.is_valid() and self.source.min_zoom <= zoom <= self.source.max_zoom):
            return None
        try:
            tile = await self._read_imported_tile(address)
            if tile is None or tile[0] < zoom:
                tile = await self._fetch_upstream_tile(address) or tile
            if tile is None:
                return None
            source_zoom, content = tile
            return await asyncio.to_thread(
                resample_tile,
                content,
                source_zoom=source_zoom,
                address=address,
                size=self.source.tile_size,
            )
        except (httpx.HTTPError, InvalidTileError, OSError) as error:
            # The exception's text is left out because it may hold the URL and its API key.
            message = f"reading {address} failed with {type(error).__name__}"
            raise UnavailableError("basemap_unavailable", message) from None

    async def _read_imported_tile(self, address: TileAddress) -> tuple[int, bytes] | None:
        """Return the tile or, from a file that ends at a lower zoom, its ancestor."""
        zooms = range(max(0, address.zoom - MAX_ENLARGED_LEVELS), address.zoom + 1)
        candidates = [address.get_ancestor(zoom) for zoom in zooms]
        statement = (
            select(BasemapTile.zoom, BasemapTile.content)
            .join(Basemap)
            .where(
                tuple_(BasemapTile.zoom, BasemapTile.x, BasemapTile.y).in_(candidates),
                or_(BasemapTile.zoom == address.zoom, BasemapTile.zoom == Basemap.max_zoom),
            )
            .order_by(BasemapTile.zoom.desc(), Basemap.imported_at.desc())
            .limit(1)
        )
        # A transaction of its own, so that no connection is held while the tile server answers.
        async with self._context.open_read_transaction() as session:
            row = (await session.execute(statement)).first()
        return (row.zoom, row.content) if row else None

    async def _fetch_upstream_tile(self, address: TileAddress) -> tuple[int, bytes] | None:
        settings = self._context.settings
        if not settings.tile_source_url or address.zoom > settings.tile_source_max_zoom:
            return None
        url = settings.tile_source_url
        for placeholder, value in zip(("{z}", "{x}", "{y}"), address, strict=True):
            url = url.replace(placeholder, str(value))
        content = bytearray()
        async with asyncio.timeout(UPSTREAM_TIMEOUT_S), self._client.stream("GET", url) as response:
            if response.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.NO_CONTENT):
                return None
            response.raise_for_status()
            async for chunk in response.aiter_bytes():
                content += chunk
                if len(content) > MAX_TILE_BYTES:
                    raise InvalidTileError(f"size exceeds the maximum of {MAX_TILE_BYTES} bytes")
        return address.zoom, bytes(content)


@asynccontextmanager
async def open_tile_reader(context: AppContext) -> AsyncIterator[TileReader | None]:
    """Yield a reader, or None when the server has no basemap."""
    source = await get_basemap_source(context)
    async with httpx.AsyncClient(verify=_get_ssl_context(), timeout=UPSTREAM_TIMEOUT_S) as client:
        yield TileReader(source, context, client) if source else None
