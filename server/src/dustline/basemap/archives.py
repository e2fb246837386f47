"""Reads MBTiles and PMTiles files."""

import sqlite3
import zlib
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from pathlib import Path

from pmtiles.reader import MmapSource, Reader, all_tiles
from pmtiles.tile import SpecVersionUnsupported, TileType

from dustline.basemap.tiles import MAX_ZOOM, TileAddress
from dustline.media.html import extract_text

MAX_ATTRIBUTION_LENGTH = 200

_VECTOR_MESSAGE = (
    "the file holds vector tiles; only raster tiles (PNG, JPEG or WebP) can be imported"
)


class InvalidArchiveError(Exception):
    pass


@dataclass(frozen=True)
class TileArchive:
    attribution: str
    tiles: Iterator[tuple[TileAddress, bytes]]


def _convert_to_text(attribution_html: object) -> str:
    return extract_text(str(attribution_html or ""))[:MAX_ATTRIBUTION_LENGTH]


def _read_mbtiles_rows(connection: sqlite3.Connection) -> Iterator[tuple[TileAddress, bytes]]:
    query = "SELECT zoom_level, tile_column, tile_row, tile_data FROM tiles"
    for row in connection.execute(query):
        match row:
            case (int(zoom), int(column), int(tms_row), bytes(content)) if 0 <= zoom <= MAX_ZOOM:
                # MBTiles counts rows from the south.
                yield TileAddress(zoom, column, (1 << zoom) - 1 - tms_row), content
            case _:
                raise InvalidArchiveError(f"the row of tile {row[:3]} is not a valid MBTiles row")


@contextmanager
def _open_mbtiles(path: Path) -> Iterator[TileArchive]:
    try:
        with closing(sqlite3.connect(f"{path.resolve().as_uri()}?mode=ro", uri=True)) as connection:
            metadata = dict(connection.execute("SELECT name, value FROM metadata"))
            if metadata.get("format") in ("pbf", "mvt"):
                raise InvalidArchiveError(_VECTOR_MESSAGE)
            attribution = _convert_to_text(metadata.get("attribution"))
            yield TileArchive(attribution, _read_mbtiles_rows(connection))
    except sqlite3.Error as error:
        raise InvalidArchiveError(f"the file is damaged or is not MBTiles ({error})") from error


@contextmanager
def _open_pmtiles(path: Path) -> Iterator[TileArchive]:
    try:
        with path.open("rb") as file:
            get_bytes = MmapSource(file)
            reader = Reader(get_bytes)
            header = reader.header()
            if header["tile_type"] in (TileType.MVT, TileType.MLT):
                raise InvalidArchiveError(_VECTOR_MESSAGE)
            if header["tile_data_offset"] + header["tile_data_length"] > path.stat().st_size:
                raise InvalidArchiveError("the PMTiles file is truncated")
            tiles = ((TileAddress(*address), content) for address, content in all_tiles(get_bytes))
            yield TileArchive(_convert_to_text(reader.metadata().get("attribution")), tiles)
    except SpecVersionUnsupported as error:
        raise InvalidArchiveError("only PMTiles version 3 can be imported") from error
    except (OSError, EOFError, IndexError, ValueError, zlib.error) as error:
        raise InvalidArchiveError(f"the PMTiles file is damaged ({error})") from error


@contextmanager
def open_tile_archive(path: Path) -> Iterator[TileArchive]:
    """Open `path` by its signature. Opening it or iterating raises `InvalidArchiveError`."""
    with path.open("rb") as file:
        signature = file.read(16)
    if signature.startswith(b"SQLite format 3"):
        open_archive = _open_mbtiles
    elif signature.startswith(b"PM"):
        open_archive = _open_pmtiles
    else:
        raise InvalidArchiveError("the file is neither MBTiles nor PMTiles")
    with open_archive(path) as archive:
        yield archive
