"""Builds small tile files."""

import io
import sqlite3
from contextlib import closing

from PIL import Image
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write


def build_tile(colour="red", size=256):
    output = io.BytesIO()
    Image.new("RGB", (size, size), colour).save(output, "PNG")
    return output.getvalue()


def write_mbtiles(path, tiles, **metadata):
    """`tiles` maps XYZ addresses to their content."""
    path.unlink(missing_ok=True)
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.execute("CREATE TABLE metadata (name, value)")
        connection.execute("CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)")
        connection.executemany("INSERT INTO metadata VALUES (?, ?)", metadata.items())
        rows = [(z, x, 2**z - 1 - y, content) for (z, x, y), content in tiles.items()]
        connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?)", rows)
    return path


def write_pmtiles(path, tiles, tile_type=TileType.PNG, **metadata):
    with write(path) as writer:
        for address, content in tiles.items():
            writer.write_tile(zxy_to_tileid(*address), content)
        writer.finalize({"tile_type": tile_type, "tile_compression": Compression.NONE}, metadata)
    return path
