"""Reads the lines and waypoints of a GPX file. CPU-bound: seconds for a large file."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from enum import StrEnum
from xml.etree import ElementTree

import gpxpy
from defusedxml import DefusedXmlException
from defusedxml.ElementTree import fromstring
from gpxpy.gpx import GPX, GPXException, GPXRoute, GPXRoutePoint, GPXWaypoint

from dustline.routes import openrally
from dustline.routes.geometry import GeoPoint, measure_length_m
from dustline.routes.waypoints import Waypoint

MAX_POINT_COUNT = 250_000
# One centimetre.
COORDINATE_DECIMALS = 7
GARMIN_SHAPING_POINT_PATH = ".//{*}rpt"
POINT_TAGS = {"wpt", "rtept", "trkpt", "rpt"}
# gpxpy refuses a whole file over one bad elevation or time, and a route needs neither.
USED_TAGS = {"metadata", "wpt", "rte", "rtept", "trk", "trkseg", "trkpt", "name", "extensions"}


class GpxProblem(StrEnum):
    """Why a file was refused. The values are the API's error codes."""

    NOT_GPX = "not_gpx"
    MALFORMED = "gpx_malformed"
    UNSUPPORTED_ENCODING = "gpx_unsupported_encoding"
    INVALID_COORDINATES = "gpx_invalid_coordinates"
    NO_LINE = "gpx_no_line"
    TOO_MANY_POINTS = "gpx_too_many_points"
    TOO_MANY_TRACKS = "gpx_too_many_tracks"
    TOO_MANY_WAYPOINTS = "gpx_too_many_waypoints"
    TOO_LONG = "gpx_too_long"
    TRACK_NOT_FOUND = "track_not_found"


class GpxError(Exception):
    def __init__(self, problem: GpxProblem, message: str) -> None:
        # Both go into `args`, from which the error is unpickled in the API's process.
        super().__init__(problem, message)
        self.problem = problem
        self.message = message


@dataclass(frozen=True)
class GpxLine:
    """A `trk` or an `rte`."""

    name: str
    segments: list[list[GeoPoint]]
    named_points: list[Waypoint]

    @property
    def length_m(self) -> float:
        return sum(measure_length_m(segment) for segment in self.segments)


@dataclass(frozen=True)
class GpxDocument:
    lines: list[GpxLine]
    waypoints: list[Waypoint]


def _get_local_name(element: ElementTree.Element) -> str:
    return element.tag.rpartition("}")[2]


def _parse_xml(content: bytes) -> ElementTree.Element:
    try:
        root: ElementTree.Element = fromstring(content.lstrip())
    except (ElementTree.ParseError, DefusedXmlException) as error:
        problem = GpxProblem.MALFORMED if b"<gpx" in content else GpxProblem.NOT_GPX
        raise GpxError(problem, f"The file is not well-formed XML: {error}") from error
    except (LookupError, ValueError) as error:
        raise GpxError(GpxProblem.UNSUPPORTED_ENCODING, str(error)) from error
    if _get_local_name(root) != "gpx":
        raise GpxError(GpxProblem.NOT_GPX, "The root element is not <gpx>")
    return root


def _validate_points(root: ElementTree.Element) -> None:
    points = [element for element in root.iter() if _get_local_name(element) in POINT_TAGS]
    if len(points) > MAX_POINT_COUNT:
        message = f"point_count={len(points)} exceeds the maximum of {MAX_POINT_COUNT}"
        raise GpxError(GpxProblem.TOO_MANY_POINTS, message)
    for number, point in enumerate(points, start=1):
        lat, lng = point.get("lat", ""), point.get("lon", "")
        try:
            is_valid = abs(float(lat)) <= 90 and abs(float(lng)) <= 180
        except ValueError:
            is_valid = False
        if not is_valid:
            message = f"Point {number} has impossible coordinates lat={lat[:30]!r} lon={lng[:30]!r}"
            raise GpxError(GpxProblem.INVALID_COORDINATES, message)


def _reduce_to_used_elements(element: ElementTree.Element) -> None:
    """Drop unused elements, and the namespace prefixes under which gpxpy finds nothing."""
    element.tag = _get_local_name(element)
    if element.tag != "extensions":
        element[:] = [child for child in element if _get_local_name(child) in USED_TAGS]
        for child in element:
            _reduce_to_used_elements(child)


def _parse_document(content: bytes) -> GPX:
    root = _parse_xml(content)
    _validate_points(root)
    # Version 1.1 has every element that remains, and gpxpy reads extensions only there.
    root.attrib = {"version": "1.1"}
    try:
        _reduce_to_used_elements(root)
        return gpxpy.parse(ElementTree.tostring(root, encoding="unicode"))
    except (GPXException, RecursionError, ValueError) as error:
        raise GpxError(GpxProblem.MALFORMED, f"The file is not valid GPX: {error}") from error


def _build_point(lat: float | str, lng: float | str) -> GeoPoint:
    return GeoPoint(round(float(lat), COORDINATE_DECIMALS), round(float(lng), COORDINATE_DECIMALS))


def _build_waypoint(point: GPXWaypoint | GPXRoutePoint, unit_m: float) -> Waypoint:
    name = (point.name or "").strip()
    waypoint = Waypoint(name, *_build_point(point.latitude, point.longitude))
    return openrally.apply_extensions(waypoint, point.extensions, unit_m)


def _iterate_route_points(route: GPXRoute) -> Iterator[GeoPoint]:
    for point in route.points:
        yield _build_point(point.latitude, point.longitude)
        # Garmin keeps the road from each route point to the next in these elements.
        for extension in point.extensions:
            for shaping_point in extension.iterfind(GARMIN_SHAPING_POINT_PATH):
                yield _build_point(shaping_point.attrib["lat"], shaping_point.attrib["lon"])


def _keep_usable_segments(segments: Iterable[list[GeoPoint]]) -> list[list[GeoPoint]]:
    return [segment for segment in segments if len(set(segment)) > 1]


def parse_gpx(content: bytes) -> GpxDocument:
    """Return the file's tracks, or its routes when it has no usable track, and its waypoints."""
    document = _parse_document(content)
    unit_m = openrally.get_radius_unit_m(document.metadata_extensions)
    tracks = [
        GpxLine(
            name=track.name or "",
            segments=_keep_usable_segments(
                [_build_point(point.latitude, point.longitude) for point in segment.points]
                for segment in track.segments
            ),
            named_points=[],
        )
        for track in document.tracks
    ]
    routes = [
        GpxLine(
            name=route.name or "",
            segments=_keep_usable_segments([list(_iterate_route_points(route))]),
            named_points=[_build_waypoint(point, unit_m) for point in route.points if point.name],
        )
        for route in document.routes
    ]
    return GpxDocument(
        lines=[line for line in tracks if line.segments]
        or [line for line in routes if line.segments],
        waypoints=[_build_waypoint(point, unit_m) for point in document.waypoints],
    )
