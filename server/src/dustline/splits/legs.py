"""The movement of a vehicle between two consecutive fixes."""

import math
from typing import NamedTuple

from dustline.routes.geometry import GeoPoint, find_closest_approach, measure_distance_m
from dustline.routes.waypoints import Waypoint

# Over a longer time, the straight line between two fixes says nothing about the way taken.
MAX_CONTINUOUS_INTERVAL_S = 60
MAX_SPEED_MPS = 60
DETOUR_FACTOR = 1.25


class TrackPoint(NamedTuple):
    # Seconds since the epoch.
    time_s: float
    lat: float
    lng: float
    speed_kmh: float | None = None

    @property
    def point(self) -> GeoPoint:
        return GeoPoint(self.lat, self.lng)


class Encounter(NamedTuple):
    """How a leg relates to one waypoint."""

    nearest_m: float
    nearest_s: float
    # When the vehicle entered the radius, if the fixes show that it did.
    entered_s: float | None
    # Whether it can have touched the radius between the fixes.
    is_reachable: bool


class Leg:
    def __init__(self, start: TrackPoint, end: TrackPoint) -> None:
        self.start = start
        self.end = end
        self.duration_s = end.time_s - start.time_s
        self.length_m = measure_distance_m(start.point, end.point)
        self.is_gap = self.duration_s > MAX_CONTINUOUS_INTERVAL_S
        if self.is_gap or start.speed_kmh is None or end.speed_kmh is None:
            speed_mps: float = MAX_SPEED_MPS
        else:
            speed_mps = max(start.speed_kmh, end.speed_kmh) / 3.6
        self.max_path_m = DETOUR_FACTOR * max(self.length_m, speed_mps * self.duration_s)

    def interpolate_time(self, fraction: float) -> float:
        return round(self.start.time_s + self.duration_s * min(max(fraction, 0), 1), 3)

    def _find_entry_fraction(self, start_m: float, end_m: float, radius_m: float) -> float:
        """Intersect the leg with a circle whose centre is `start_m` and `end_m` from its ends."""
        if start_m <= radius_m or self.length_m == 0:
            return 0
        foot_m = (start_m**2 - end_m**2 + self.length_m**2) / (2 * self.length_m)
        half_chord_m = math.sqrt(max(radius_m**2 - start_m**2 + foot_m**2, 0))
        return (foot_m - half_chord_m) / self.length_m

    def measure_encounter(self, waypoint: Waypoint) -> Encounter:
        approach = find_closest_approach(waypoint.point, self.start.point, self.end.point)
        start_m = measure_distance_m(waypoint.point, self.start.point)
        end_m = measure_distance_m(waypoint.point, self.end.point)
        entered_s = None
        if self.is_gap:
            entered_s = self.end.time_s if end_m <= waypoint.radius_m else None
        elif approach.distance_m <= waypoint.radius_m:
            fraction = self._find_entry_fraction(start_m, end_m, waypoint.radius_m)
            entered_s = self.interpolate_time(fraction)
        return Encounter(
            nearest_m=approach.distance_m,
            nearest_s=self.interpolate_time(approach.fraction),
            entered_s=entered_s,
            is_reachable=start_m + end_m - 2 * waypoint.radius_m <= self.max_path_m,
        )
