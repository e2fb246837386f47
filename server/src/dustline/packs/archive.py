"""Writes a pack's ZIP archive: `route.json`, and tiles as `tiles/{z}/{x}/{y}`.

Tile names have no extension because react-native-maps reads its tile cache that way.
"""

import asyncio
import hashlib
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from dustline.basemap.reader import TileReader
from dustline.basemap.tiles import TileAddress
from dustline.packs.corridor import Corridor
from dustline.routes.geometry import Segment

# About 4 m a pixel. The map enlarges these tiles beyond it.
MAX_ZOOM = 15
MAX_TILE_COUNT = 12_000
MAX_TILE_BYTES = 150 * 2**20
CONCURRENT_READ_COUNT = 8

ProgressCallback = Callable[[float], Awaitable[None]]


@dataclass(frozen=True)
class ArchiveMetadata:
    size_bytes: int
    sha256: str
    tile_count: int
    max_zoom: int | None


def _plan_levels(segments: Sequence[Segment], zooms: range) -> list[list[TileAddress]]:
    """Return the tiles of each zoom level, up to the last that fits in `MAX_TILE_COUNT`."""
    corridor = Corridor(segments)
    levels: list[list[TileAddress]] = []
    for zoom in zooms:
        level = corridor.list_tiles(zoom)
        if sum(map(len, levels)) + len(level) > MAX_TILE_COUNT:
            break
        levels.append(level)
    return levels


async def _read_level(
    reader: TileReader,
    level: list[TileAddress],
    max_bytes: int,
    count_tiles: Callable[[int], Awaitable[None]],
) -> dict[TileAddress, bytes] | None:
    """Return the level's tiles, or None as soon as they exceed `max_bytes`."""
    tiles: dict[TileAddress, bytes] = {}
    for start in range(0, len(level), CONCURRENT_READ_COUNT):
        batch = level[start : start + CONCURRENT_READ_COUNT]
        contents = await asyncio.gather(*(reader.read_tile(*address) for address in batch))
        tiles |= {address: each for address, each in zip(batch, contents, strict=True) if each}
        max_bytes -= sum(len(each) for each in contents if each)
        if max_bytes < 0:
            return None
        await count_tiles(len(batch))
    return tiles


async def _add_tiles(
    archive: ZipFile, segments: Sequence[Segment], reader: TileReader, report: ProgressCallback
) -> list[TileAddress]:
    """Add whole zoom levels within the size cap, so that no level ends partway along the route."""
    zooms = range(reader.source.min_zoom, min(reader.source.max_zoom, MAX_ZOOM) + 1)
    levels = _plan_levels(segments, zooms)
    planned_count = sum(map(len, levels))
    read_count = 0

    async def count_tiles(count: int) -> None:
        nonlocal read_count
        read_count += count
        await report(read_count / planned_count)

    added: list[TileAddress] = []
    remaining_bytes = MAX_TILE_BYTES
    for level in levels:
        tiles = await _read_level(reader, level, remaining_bytes, count_tiles)
        if tiles is None:
            break
        for (zoom, x, y), content in tiles.items():
            archive.writestr(f"tiles/{zoom}/{x}/{y}", content)
        added += tiles
        remaining_bytes -= sum(map(len, tiles.values()))
    return added


def _describe_archive(path: Path, tiles: list[TileAddress]) -> ArchiveMetadata:
    with path.open("rb") as file:
        sha256 = hashlib.file_digest(file, "sha256").hexdigest()
    max_zoom = max((tile.zoom for tile in tiles), default=None)
    return ArchiveMetadata(path.stat().st_size, sha256, len(tiles), max_zoom)


async def write_archive(
    path: Path,
    *,
    route_json: bytes,
    segments: Sequence[Segment],
    reader: TileReader | None,
    report_progress: ProgressCallback,
) -> ArchiveMetadata:
    path.parent.mkdir(parents=True, exist_ok=True)
    with ZipFile(path, "w") as archive:
        archive.writestr("route.json", route_json, compress_type=ZIP_DEFLATED)
        tiles = await _add_tiles(archive, segments, reader, report_progress) if reader else []
    return _describe_archive(path, tiles)
