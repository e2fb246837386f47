"""Tile addresses and tile images."""

import io
from typing import NamedTuple

from PIL import Image

MAX_ZOOM = 22
MAX_TILE_BYTES = 4 * 1024 * 1024
TILE_SIZES = (256, 512, 1024)

_FORMATS = ("PNG", "JPEG", "WEBP")


class InvalidTileError(ValueError):
    pass


class TileAddress(NamedTuple):
    """An XYZ address: y grows southwards."""

    zoom: int
    x: int
    y: int

    def is_valid(self) -> bool:
        if not 0 <= self.zoom <= MAX_ZOOM:
            return False
        return 0 <= self.x < 1 << self.zoom and 0 <= self.y < 1 << self.zoom

    def get_ancestor(self, zoom: int) -> "TileAddress":
        return TileAddress(zoom, self.x >> (self.zoom - zoom), self.y >> (self.zoom - zoom))


def open_tile_image(content: bytes) -> Image.Image:
    """Parse the image header, or raise `InvalidTileError`. Pixels are decoded on first use."""
    if len(content) > MAX_TILE_BYTES:
        raise InvalidTileError(f"size={len(content)} exceeds the maximum of {MAX_TILE_BYTES} bytes")
    try:
        image = Image.open(io.BytesIO(content), formats=_FORMATS)
    except (OSError, Image.DecompressionBombError) as error:
        raise InvalidTileError("not a PNG, JPEG or WebP image") from error
    if image.width != image.height or image.width not in TILE_SIZES:
        raise InvalidTileError(f"size={image.size} is not a square with a side in {TILE_SIZES}")
    return image


def resample_tile(content: bytes, *, source_zoom: int, address: TileAddress, size: int) -> bytes:
    """Cut `address` out of its ancestor at `source_zoom`, with a side of `size` pixels."""
    image = open_tile_image(content)
    scale = 1 << (address.zoom - source_zoom)
    if scale == 1 and image.width == size:
        return content
    side = image.width / scale
    left, top = address.x % scale * side, address.y % scale * side
    output = io.BytesIO()
    resized = image.convert("RGBA").resize((size, size), box=(left, top, left + side, top + side))
    resized.save(output, "WEBP", quality=85, method=2)
    return output.getvalue()
