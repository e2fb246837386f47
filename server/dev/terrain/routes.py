"""Seeded stage routes that keep to the demo terrain's valleys and cross its ranges at passes."""

import math
import random
from dataclasses import dataclass
from functools import cache

import gpxpy.gpx
import numpy as np

from dev.terrain.noise import Field
from dev.terrain.projection import convert_to_lat_lng
from dev.terrain.relief import FEATURE_SCALE, sample_uplift

_STEP_KM = 0.1
_STEPS_PER_DECISION = 8
_GRID_RADIUS_KM = 260
_LOOK_AHEAD_KM = np.array([[1.0], [2.5], [4.0]])
_TURN_CHOICES = np.linspace(-1.1, 1.1, 15)
_WAYPOINT_RADIUS_M = 200
_WAYPOINT_NAMES = (
    "Dry Lake Gate", "Borax Wells", "Coyote Wash", "Mesquite Flat", "Old Mine Road",
    "Furnace Gap", "Alkali Crossing", "Raven Pass", "Twin Buttes", "Sidewinder Bend",
    "Lost Burro Tank", "Shale Steps", "Cinder Cone", "Greasewood Fan", "Ash Spring",
    "Windmill Junction", "Jackrabbit Ridge", "Long Dune", "Copper Narrows", "Stovepipe Fork",
)  # fmt: skip


@dataclass(frozen=True)
class DemoWaypoint:
    name: str
    lat: float
    lng: float
    radius_m: int = _WAYPOINT_RADIUS_M


@dataclass(frozen=True)
class DemoRoute:
    points: list[tuple[float, float]]
    waypoints: list[DemoWaypoint]

    def to_gpx(self, name: str) -> bytes:
        track = gpxpy.gpx.GPXTrack(name)
        points = [gpxpy.gpx.GPXTrackPoint(lat, lng) for lat, lng in self.points]
        track.segments.append(gpxpy.gpx.GPXTrackSegment(points))
        document = gpxpy.gpx.GPX()
        document.tracks.append(track)
        document.waypoints = [
            gpxpy.gpx.GPXWaypoint(waypoint.lat, waypoint.lng, name=waypoint.name)
            for waypoint in self.waypoints
        ]
        return document.to_xml(prettyprint=False).encode()


@cache
def _get_cost_grid() -> Field:
    """Return the cost of driving through each square kilometre."""
    axis = np.arange(-_GRID_RADIUS_KM, _GRID_RADIUS_KM + 1, dtype=np.float32) * FEATURE_SCALE
    costs: Field = np.abs(sample_uplift(*np.meshgrid(axis, axis)) + np.float32(0.15))
    return costs


def _choose_heading(x: float, y: float, heading: float, target_heading: float) -> float:
    headings = heading + _TURN_CHOICES
    columns = (x + _LOOK_AHEAD_KM * np.cos(headings) + _GRID_RADIUS_KM).astype(int)
    rows = (y + _LOOK_AHEAD_KM * np.sin(headings) + _GRID_RADIUS_KM).astype(int)
    limit = 2 * _GRID_RADIUS_KM
    terrain_cost = _get_cost_grid()[rows.clip(0, limit), columns.clip(0, limit)].mean(axis=0)
    return float(headings[np.argmin(terrain_cost + 0.22 * (headings - target_heading) ** 2)])


def _trace_line(generator: random.Random, length_km: float) -> list[tuple[float, float]]:
    # Stages run roughly north-south, which suits a phone held upright.
    course = generator.choice((-1, 1)) * math.pi / 2 + generator.uniform(-0.45, 0.1)
    x = generator.uniform(-70, 70) - math.cos(course) * length_km * 0.35
    y = generator.uniform(-40, 40) - math.sin(course) * length_km * 0.35
    sweep_phase, sweep_count = generator.uniform(0, math.tau), generator.uniform(1.7, 2.6)
    step_count = round(length_km / _STEP_KM)
    heading = chosen_heading = course
    turn_rate = 0.0
    line = [(x, y)]
    for step in range(step_count):
        if step % _STEPS_PER_DECISION == 0:
            sweep = 1.25 * math.sin(sweep_phase + math.tau * sweep_count * step / step_count)
            chosen_heading = _choose_heading(x, y, heading, course + sweep)
            chosen_heading += generator.gauss(0, 0.3)
        turn_rate += ((chosen_heading - heading) * 0.12 - turn_rate) * 0.4
        heading += turn_rate
        x, y = x + math.cos(heading) * _STEP_KM, y + math.sin(heading) * _STEP_KM
        line.append((x, y))
    return line


def generate_stage_route(*, seed: int, length_km: float, waypoint_count: int = 10) -> DemoRoute:
    """Return a route within 2% of length_km; waypoint_count (2 to 22) includes start and finish."""
    generator = random.Random(seed)
    points = [convert_to_lat_lng(x, y) for x, y in _trace_line(generator, length_km)]
    names = ["Start", *generator.sample(_WAYPOINT_NAMES, waypoint_count - 2), "Finish"]
    spacing = (len(points) - 1) / (waypoint_count - 1)
    waypoints = [
        DemoWaypoint(name, *points[round(index * spacing)]) for index, name in enumerate(names)
    ]
    return DemoRoute(points, waypoints)
