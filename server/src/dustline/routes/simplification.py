"""Reduces a route's line to a bounded number of points for drawing."""

from collections.abc import Sequence

import numpy as np
import shapely

from dustline.routes.geometry import GeoPoint, Segment

# About one metre.
INITIAL_TOLERANCE_DEGREES = 1e-5
TOLERANCE_GROWTH = 1.5
COORDINATE_DECIMALS = 5


def _to_line_string(segment: Segment) -> shapely.LineString:
    lat, lng = np.asarray(segment).T
    return shapely.LineString(np.column_stack((np.unwrap(lng, period=360), lat)))


def _to_segment(line: shapely.Geometry) -> list[GeoPoint]:
    return [
        GeoPoint(
            round(lat, COORDINATE_DECIMALS), round((lng + 180) % 360 - 180, COORDINATE_DECIMALS)
        )
        for lng, lat in shapely.get_coordinates(line).tolist()
    ]


def simplify_segments(segments: Sequence[Segment], max_point_count: int) -> list[list[GeoPoint]]:
    """Return the most detailed Douglas-Peucker simplification within `max_point_count`.

    A closed segment cannot shrink below four points, so the shortest segments are left out
    when there are more than `max_point_count / 4`.
    """
    lines = [_to_line_string(segment) for segment in segments]
    longest = np.argsort(shapely.length(lines))[::-1][: max_point_count // 4]
    simplified = np.array(lines)[np.sort(longest)]
    tolerance = INITIAL_TOLERANCE_DEGREES
    while shapely.get_num_coordinates(simplified).sum() > max_point_count:
        simplified = shapely.simplify(simplified, tolerance, preserve_topology=False)
        tolerance *= TOLERANCE_GROWTH
    return [_to_segment(line) for line in simplified]
