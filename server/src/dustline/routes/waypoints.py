"""Waypoint types, and the order of waypoints along a line."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from itertools import accumulate, pairwise

from dustline.routes.geometry import GeoPoint, LinePosition, RouteLine, measure_distance_m

DEFAULT_RADIUS_M = 90
MIN_RADIUS_M = 5
MAX_RADIUS_M = 10_000
MAX_NAME_LENGTH = 80
# A waypoint further from the line belongs to another stage, or is a point of interest.
MAX_OFFSET_M = 2_000
# Waypoints at one junction can project on the line in either order.
ORDER_TOLERANCE_M = 100


class WaypointType(StrEnum):
    STANDARD = "standard"
    START = "start"
    FINISH = "finish"
    VISIBLE = "visible"
    PRECISE = "precise"
    MASKED = "masked"
    SAFETY = "safety"
    NAVIGATION = "navigation"
    ECLIPSE = "eclipse"
    CONTROL = "control"
    # A roadbook instruction, which crews do not have to validate.
    NOTE = "note"


class WaypointGuidance(StrEnum):
    """When a crew's instruments may point at a waypoint."""

    ALWAYS = "always"
    WITHIN_OPEN_RADIUS = "within_open_radius"
    AFTER_PREVIOUS = "after_previous"
    NEVER = "never"


RESTRICTED_GUIDANCE = {
    WaypointType.MASKED: WaypointGuidance.WITHIN_OPEN_RADIUS,
    WaypointType.SAFETY: WaypointGuidance.WITHIN_OPEN_RADIUS,
    WaypointType.NAVIGATION: WaypointGuidance.WITHIN_OPEN_RADIUS,
    WaypointType.ECLIPSE: WaypointGuidance.AFTER_PREVIOUS,
    WaypointType.CONTROL: WaypointGuidance.NEVER,
}


@dataclass(frozen=True)
class Waypoint:
    name: str
    lat: float
    lng: float
    radius_m: int = DEFAULT_RADIUS_M
    open_radius_m: int | None = None
    type: WaypointType = WaypointType.STANDARD
    # OpenRally's DZ and FZ.
    starts_speed_zone: bool = False
    ends_speed_zone: bool = False
    # Distance from the start of the route; set by the functions below.
    along_m: float = 0

    @property
    def point(self) -> GeoPoint:
        return GeoPoint(self.lat, self.lng)

    @property
    def guidance(self) -> WaypointGuidance:
        return RESTRICTED_GUIDANCE.get(self.type, WaypointGuidance.ALWAYS)

    @property
    def is_hidden(self) -> bool:
        """Whether crews must search for it, so that spectators must not see it."""
        return self.guidance != WaypointGuidance.ALWAYS


def _match_file_order(passes_by_waypoint: Sequence[Sequence[LinePosition]]) -> list[float] | None:
    """Choose one pass per waypoint so that distances ascend, or return None if none do."""
    alongs_m: list[float] = []
    previous_m = 0.0
    for passes in passes_by_waypoint:
        ahead = [each.along_m for each in passes if each.along_m >= previous_m - ORDER_TOLERANCE_M]
        if not ahead:
            return None
        previous_m = max(previous_m, ahead[0])
        alongs_m.append(previous_m)
    return alongs_m


def project_on_line(waypoints: Sequence[Waypoint], line: RouteLine) -> list[Waypoint]:
    """Return the waypoints within `MAX_OFFSET_M` of `line`, in driving order.

    The file's order decides between the passes of a loop or a crossing. When it cannot be
    the driving order (Garmin sorts by name), each waypoint takes its first pass.
    """
    nearby = [
        (waypoint, passes)
        for waypoint in waypoints
        if (passes := line.find_passes(waypoint.point))[0].offset_m <= MAX_OFFSET_M
    ]
    alongs_m = _match_file_order([passes for _, passes in nearby]) or [
        passes[0].along_m for _, passes in nearby
    ]
    projected = [
        replace(waypoint, along_m=round(along_m, 1))
        for (waypoint, _), along_m in zip(nearby, alongs_m, strict=True)
    ]
    return sorted(projected, key=lambda waypoint: waypoint.along_m)


def measure_in_sequence(waypoints: Sequence[Waypoint]) -> list[Waypoint]:
    """Return the waypoints of a route that has no line, measured from one to the next."""
    legs_m = (measure_distance_m(start.point, end.point) for start, end in pairwise(waypoints))
    return [
        replace(waypoint, along_m=round(along_m, 1))
        for waypoint, along_m in zip(waypoints, accumulate(legs_m, initial=0.0), strict=True)
    ]
