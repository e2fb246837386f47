"""Turns a GPX file into what a route stores."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import accumulate

import numpy as np

from dustline.routes.geometry import COORDINATE_TYPE, GeoPoint, RouteLine, Segment
from dustline.routes.gpx import GpxDocument, GpxError, GpxLine, GpxProblem, parse_gpx
from dustline.routes.simplification import simplify_segments
from dustline.routes.waypoints import (
    MAX_NAME_LENGTH,
    Waypoint,
    measure_in_sequence,
    project_on_line,
)

MAX_TRACK_COUNT = 200
MAX_WAYPOINT_COUNT = 2_000
MAX_LENGTH_KM = 20_000
OVERVIEW_POINT_COUNT = 2_000
OUTLINE_POINT_COUNT = 120


@dataclass(frozen=True)
class RouteContent:
    # Bytes, because unpickling 250,000 tuples would hold the API's event loop.
    coordinates: bytes
    # Without a line there is one segment, which connects the waypoints.
    segment_start_indexes: list[int]
    has_line: bool
    length_km: float
    waypoints: list[Waypoint]
    overview: list[list[GeoPoint]]
    outline: list[list[GeoPoint]]


@dataclass(frozen=True)
class TrackSummary:
    index: int
    name: str
    length_km: float


@dataclass(frozen=True)
class GpxImport:
    tracks: list[TrackSummary]
    # None when the file has several tracks and none was chosen.
    content: RouteContent | None
    distant_waypoint_count: int = 0


def _normalize_name(name: str) -> str:
    return " ".join(name.replace("\x7f", "").split())[:MAX_NAME_LENGTH]


def build_route_content(segments: Sequence[Segment], waypoints: Sequence[Waypoint]) -> RouteContent:
    """Measure, order and simplify. Empty `segments` make a route of waypoints only."""
    if len(waypoints) > MAX_WAYPOINT_COUNT:
        message = f"waypoint_count={len(waypoints)} exceeds the maximum of {MAX_WAYPOINT_COUNT}"
        raise GpxError(GpxProblem.TOO_MANY_WAYPOINTS, message)
    has_line = bool(segments)
    if not has_line:
        if len({waypoint.point for waypoint in waypoints}) < 2:
            message = "The file has no track or route, and fewer than 2 distinct waypoints"
            raise GpxError(GpxProblem.NO_LINE, message)
        segments = [[waypoint.point for waypoint in waypoints]]

    line = RouteLine(segments)
    length_km = round(line.length_m / 1000, 3)
    if length_km > MAX_LENGTH_KM:
        message = f"length_km={length_km} exceeds the maximum of {MAX_LENGTH_KM}"
        raise GpxError(GpxProblem.TOO_LONG, message)

    ordered_waypoints = (
        project_on_line(waypoints, line) if has_line else measure_in_sequence(waypoints)
    )
    overview = simplify_segments(segments, OVERVIEW_POINT_COUNT)
    return RouteContent(
        coordinates=np.concatenate(segments).astype(COORDINATE_TYPE).tobytes(),
        segment_start_indexes=list(accumulate(map(len, segments[:-1]), initial=0)),
        has_line=has_line,
        length_km=length_km,
        waypoints=[
            replace(waypoint, name=_normalize_name(waypoint.name) or f"WP {number}")
            for number, waypoint in enumerate(ordered_waypoints, start=1)
        ],
        overview=overview,
        outline=simplify_segments(overview, OUTLINE_POINT_COUNT),
    )


def _choose_waypoints(document: GpxDocument, line: GpxLine) -> list[Waypoint]:
    # A converter that names every point of a dense `rte` has not made waypoints of them.
    if document.waypoints or len(line.named_points) > MAX_WAYPOINT_COUNT:
        return document.waypoints
    return line.named_points


def import_gpx(content: bytes, track_index: int | None = None) -> GpxImport:
    document = parse_gpx(content)
    if len(document.lines) > MAX_TRACK_COUNT:
        message = f"track_count={len(document.lines)} exceeds the maximum of {MAX_TRACK_COUNT}"
        raise GpxError(GpxProblem.TOO_MANY_TRACKS, message)
    if not document.lines:
        return GpxImport(tracks=[], content=build_route_content([], document.waypoints))

    tracks = [
        TrackSummary(index, _normalize_name(line.name), round(line.length_m / 1000, 3))
        for index, line in enumerate(document.lines)
    ]
    if track_index is None and len(tracks) > 1:
        return GpxImport(tracks=tracks, content=None)
    if track_index is not None and track_index >= len(tracks):
        message = f"track_index={track_index} is out of range for track_count={len(tracks)}"
        raise GpxError(GpxProblem.TRACK_NOT_FOUND, message)

    line = document.lines[track_index or 0]
    waypoints = _choose_waypoints(document, line)
    route_content = build_route_content(line.segments, waypoints)
    return GpxImport(tracks, route_content, len(waypoints) - len(route_content.waypoints))
