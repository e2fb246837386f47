"""Distances and projections on a sphere.

Calculations use unit vectors, so longitude 180 and the poles need no special case.
"""

import math
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

EARTH_RADIUS_M = 6_371_008.8
# Passes of the line whose distances from a point differ by less than this are equally plausible.
PASS_TOLERANCE_M = 100.0
# The binary form of a latitude or longitude in the database.
COORDINATE_TYPE = np.dtype("<f8")

Vectors = NDArray[np.float64]


class GeoPoint(NamedTuple):
    lat: float
    lng: float


# The points of one continuous part of a route. Consecutive segments are never connected.
Segment = Sequence[GeoPoint]


class Approach(NamedTuple):
    distance_m: float
    # 0 at the start of the path, 1 at its end.
    fraction: float


class LinePosition(NamedTuple):
    # Distance from the start of the route, excluding the gaps between segments.
    along_m: float
    # Distance from the projected point to the line.
    offset_m: float


def _to_vectors(points: Sequence[GeoPoint] | Vectors) -> Vectors:
    lat, lng = np.radians(np.asarray(points, dtype=np.float64)).T
    return np.column_stack((np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat)))


def _measure_arcs_m(starts: Vectors, ends: Vectors) -> Vectors:
    half_chords = np.minimum(np.linalg.norm(ends - starts, axis=-1) / 2, 1)
    arcs_m: Vectors = 2 * EARTH_RADIUS_M * np.arcsin(half_chords)
    return arcs_m


def _project_on_edges(target: Vectors, starts: Vectors, ends: Vectors) -> tuple[Vectors, Vectors]:
    """Return the distance in metres to each edge, and the fraction where it is smallest."""
    directions = ends - starts
    squared_lengths = np.maximum((directions**2).sum(axis=1), np.finfo(np.float64).tiny)
    fractions = np.clip(((target - starts) * directions).sum(axis=1) / squared_lengths, 0, 1)
    nearest = starts + directions * fractions[:, np.newaxis]
    # A chord runs below the surface, by 200 m in the middle of a 100 km edge.
    nearest /= np.linalg.norm(nearest, axis=1, keepdims=True)
    return _measure_arcs_m(nearest, target), fractions


def measure_length_m(points: Sequence[GeoPoint]) -> float:
    vectors = _to_vectors(points)
    return float(_measure_arcs_m(vectors[:-1], vectors[1:]).sum())


def measure_distance_m(start: GeoPoint, end: GeoPoint) -> float:
    return measure_length_m([start, end])


def measure_distances_m(start: GeoPoint, ends: Sequence[GeoPoint] | Vectors) -> Vectors:
    return _measure_arcs_m(_to_vectors([start]), _to_vectors(ends))


def find_closest_approach(target: GeoPoint, start: GeoPoint, end: GeoPoint) -> Approach:
    """Return where the straight path from `start` to `end` is closest to `target`."""
    vectors = _to_vectors([target, start, end])
    distances_m, fractions = _project_on_edges(vectors[0], vectors[1:2], vectors[2:])
    return Approach(float(distances_m[0]), float(fractions[0]))


class RouteLine:
    """A route's line, prepared for repeated projections. Each segment has two points or more."""

    def __init__(self, segments: Sequence[Segment]) -> None:
        vectors = [_to_vectors(segment) for segment in segments]
        self._starts = np.concatenate([segment[:-1] for segment in vectors])
        self._ends = np.concatenate([segment[1:] for segment in vectors])
        self._edge_lengths_m = _measure_arcs_m(self._starts, self._ends)
        self._start_alongs_m = np.cumsum(self._edge_lengths_m) - self._edge_lengths_m
        self.length_m = float(self._edge_lengths_m.sum())

    def find_passes(self, point: GeoPoint) -> list[LinePosition]:
        """Return each pass of the line by `point`, in route order: two at a crossing."""
        target = _to_vectors([point])[0]
        chords_m = EARTH_RADIUS_M * np.sqrt(np.maximum(2 - 2 * (self._starts @ target), 0))
        # By the triangle inequality, no other edge can be within the tolerance of the nearest.
        edges = np.flatnonzero(chords_m - self._edge_lengths_m <= chords_m.min() + PASS_TOLERANCE_M)
        offsets_m, fractions = _project_on_edges(target, self._starts[edges], self._ends[edges])
        alongs_m = self._start_alongs_m[edges] + fractions * self._edge_lengths_m[edges]

        near = np.flatnonzero(offsets_m <= offsets_m.min() + PASS_TOLERANCE_M)
        # A pass ends at a vertex that is out of range, which also separates the two
        # edges of an out-and-back.
        is_start_out_of_range = chords_m[edges[near]] > offsets_m.min() + PASS_TOLERANCE_M
        is_new_pass = is_start_out_of_range[1:] | (np.diff(edges[near]) > 1)
        passes = np.split(near, np.flatnonzero(is_new_pass) + 1)
        nearest = (indexes[offsets_m[indexes].argmin()] for indexes in passes)
        return [LinePosition(float(alongs_m[index]), float(offsets_m[index])) for index in nearest]

    def locate(self, point: GeoPoint, expected_along_m: float = 0) -> LinePosition:
        """Project `point` on the line, on the pass that is closest to `expected_along_m`."""
        return min(self.find_passes(point), key=lambda each: abs(each.along_m - expected_along_m))

    def get_point_at(self, along_m: float) -> GeoPoint:
        along_m = min(max(along_m, 0), self.length_m)
        edge = int(np.searchsorted(self._start_alongs_m, along_m, side="right")) - 1
        edge_length_m = self._edge_lengths_m[edge]
        fraction = (along_m - self._start_alongs_m[edge]) / edge_length_m if edge_length_m else 0
        x, y, z = self._starts[edge] + (self._ends[edge] - self._starts[edge]) * fraction
        return GeoPoint(
            math.degrees(math.atan2(z, math.hypot(x, y))), math.degrees(math.atan2(y, x))
        )
