"""Builds the responses that describe a route."""

from collections.abc import Sequence
from dataclasses import asdict
from typing import Any

import orjson

from dustline.routes.checks import check_waypoints
from dustline.routes.geometry import GeoPoint
from dustline.routes.importer import OUTLINE_POINT_COUNT, OVERVIEW_POINT_COUNT, GpxImport
from dustline.routes.models import Route
from dustline.routes.schemas import (
    ImportedRoute,
    RouteMetadata,
    RouteOverview,
    RoutePoint,
    RoutePreview,
    RouteRead,
    RouteSummary,
    TrackRead,
    WaypointRead,
    WaypointWarningsRead,
)
from dustline.routes.simplification import simplify_segments
from dustline.routes.waypoints import Waypoint, WaypointGuidance


def _build_metadata(route: Route) -> dict[str, Any]:
    return dict(RouteMetadata.model_validate(route))


def _build_segments(segments: Sequence[Sequence[Sequence[float]]]) -> list[list[RoutePoint]]:
    return [[RoutePoint(lat=lat, lng=lng) for lat, lng in segment] for segment in segments]


def _build_waypoints(waypoints: Sequence[Waypoint]) -> list[WaypointRead]:
    return [
        WaypointRead(number=number, guidance=waypoint.guidance, **asdict(waypoint))
        for number, waypoint in enumerate(waypoints, start=1)
    ]


def _connect_visible_waypoints(route: Route, max_point_count: int) -> list[list[GeoPoint]]:
    """The stored line of a route without a track has a vertex at each hidden waypoint."""
    points = [waypoint.point for waypoint in route.decode_waypoints() if not waypoint.is_hidden]
    return simplify_segments([points], max_point_count) if len(points) > 1 else []


def _build_outline(route: Route) -> list[list[RoutePoint]]:
    if route.has_line:
        return _build_segments(route.outline)
    return _build_segments(_connect_visible_waypoints(route, OUTLINE_POINT_COUNT))


def build_summary(route: Route, *, is_released: bool, has_access: bool) -> RouteSummary:
    outline = _build_outline(route) if has_access else []
    return RouteSummary(**_build_metadata(route), is_released=is_released, outline=outline)


def build_overview(route: Route, *, include_hidden_waypoints: bool) -> RouteOverview:
    waypoints = [
        waypoint
        for waypoint in _build_waypoints(route.decode_waypoints())
        if include_hidden_waypoints or waypoint.guidance == WaypointGuidance.ALWAYS
    ]
    if route.has_line or include_hidden_waypoints:
        segments = _build_segments(route.overview)
    else:
        segments = _build_segments(_connect_visible_waypoints(route, OVERVIEW_POINT_COUNT))
    return RouteOverview(**_build_metadata(route), segments=segments, waypoints=waypoints)


def serialize_route(route: Route) -> bytes:
    """Return a `RouteRead` as JSON. The points skip Pydantic, for speed."""
    document = RouteRead(
        **_build_metadata(route),
        points=[],
        segment_start_indexes=route.segment_start_indexes,
        waypoints=_build_waypoints(route.decode_waypoints()),
    ).model_dump(mode="json")
    document["points"] = [{"lat": lat, "lng": lng} for lat, lng in route.decode_points()]
    return orjson.dumps(document)


def build_preview(gpx_import: GpxImport) -> RoutePreview:
    tracks = [TrackRead.model_validate(track) for track in gpx_import.tracks]
    content = gpx_import.content
    if content is None:
        return RoutePreview(tracks=tracks, route=None)
    route = ImportedRoute(
        length_km=content.length_km,
        has_line=content.has_line,
        segments=_build_segments(content.overview),
        waypoints=_build_waypoints(content.waypoints),
        distant_waypoint_count=gpx_import.distant_waypoint_count,
        warnings=WaypointWarningsRead.model_validate(check_waypoints(content.waypoints)),
    )
    return RoutePreview(tracks=tracks, route=route)
