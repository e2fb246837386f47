"""Chooses the Web Mercator tiles along a route."""

import math
from collections.abc import Sequence

import numpy as np
import shapely

from dustline.basemap.tiles import TileAddress
from dustline.routes.geometry import EARTH_RADIUS_M, Segment

CORRIDOR_HALF_WIDTH_M = 1_500
# At low zoom levels the corridor is narrower than a phone's screen, so this margin applies.
MIN_MARGIN_TILES = 1
MAX_LATITUDE = 85.0511
# The line is rasterized in cells smaller than a tile, so that the margin is nearly exact.
CELLS_PER_TILE = 4


def _project_segment(segment: Segment) -> shapely.LineString:
    """Project on the unit square. Past longitude 180, x continues beyond it."""
    lat, lng = np.asarray(segment).T
    x = (np.unwrap(lng, period=360) + 180) / 360
    y = (1 - np.arcsinh(np.tan(np.radians(np.clip(lat, -MAX_LATITUDE, MAX_LATITUDE)))) / np.pi) / 2
    return shapely.LineString(np.column_stack((x, y)))


class Corridor:
    def __init__(self, segments: Sequence[Segment]) -> None:
        self._line = shapely.MultiLineString([_project_segment(each) for each in segments])
        latitude = max(abs(point.lat) for segment in segments for point in segment)
        parallel_radius_m = EARTH_RADIUS_M * math.cos(math.radians(min(latitude, MAX_LATITUDE)))
        self._half_width = CORRIDOR_HALF_WIDTH_M / (2 * math.pi * parallel_radius_m)

    def list_tiles(self, zoom: int) -> list[TileAddress]:
        side = 2**zoom
        cell_size = 1 / (side * CELLS_PER_TILE)
        samples = shapely.get_coordinates(shapely.segmentize(self._line, cell_size))
        cells = np.unique(np.floor(samples / cell_size).astype(np.int64), axis=0)
        margin = max(math.ceil(self._half_width / cell_size), MIN_MARGIN_TILES * CELLS_PER_TILE)
        corners = np.hstack((cells - margin, cells + margin)) // CELLS_PER_TILE
        tiles = {
            TileAddress(zoom, x % side, y)
            for west, north, east, south in np.unique(corners, axis=0).tolist()
            for x in range(west, east + 1)
            for y in range(max(north, 0), min(south, side - 1) + 1)
        }
        return sorted(tiles)
