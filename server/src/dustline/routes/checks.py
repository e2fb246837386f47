"""Finds what is probably a mistake in a route but does not prevent its import."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from dustline.routes.geometry import measure_distance_m
from dustline.routes.waypoints import Waypoint, WaypointType


@dataclass(frozen=True)
class WaypointWarnings:
    """Waypoint numbers, which start at 1."""

    unmatched_zone_starts: list[int]
    unmatched_zone_ends: list[int]
    overlapping_radii: list[int]


def _find_unmatched_zone_limits(waypoints: Sequence[Waypoint]) -> tuple[list[int], list[int]]:
    """Return each DZ that has no FZ before the next DZ or the finish, and each FZ without a DZ."""
    starts: list[int] = []
    ends: list[int] = []
    is_in_zone = False
    for number, waypoint in enumerate(waypoints, start=1):
        # One waypoint can end a zone and start the next.
        if waypoint.ends_speed_zone:
            if is_in_zone:
                starts.pop()
            else:
                ends.append(number)
            is_in_zone = False
        if waypoint.starts_speed_zone:
            starts.append(number)
            is_in_zone = True
    return starts, ends


def _find_overlapping_radii(waypoints: Sequence[Waypoint]) -> list[int]:
    """Return each waypoint whose radius overlaps that of the next one that crews must validate."""
    validated = [
        (number, waypoint)
        for number, waypoint in enumerate(waypoints, start=1)
        if waypoint.type != WaypointType.NOTE
    ]
    return [
        number
        for (number, first), (_, second) in pairwise(validated)
        if measure_distance_m(first.point, second.point) < first.radius_m + second.radius_m
    ]


def check_waypoints(waypoints: Sequence[Waypoint]) -> WaypointWarnings:
    """`waypoints` must be in driving order."""
    starts, ends = _find_unmatched_zone_limits(waypoints)
    return WaypointWarnings(starts, ends, _find_overlapping_radii(waypoints))
