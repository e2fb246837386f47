"""A route, prepared for timing vehicles along it."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.routes.geometry import RouteLine, Segment
from dustline.routes.models import Route
from dustline.routes.service import load_route_columns
from dustline.routes.waypoints import Waypoint, WaypointType

OFF_ROUTE_THRESHOLD_M = 200
# Crews choose their own way between the waypoints of a route that has no line.
MAX_OFFSET_WITHOUT_LINE_M = 5_000
START_ZONE_M = 200
SUBSTITUTE_SPLIT_FRACTIONS = (0.25, 0.5, 0.75)


class Course:
    """`checkpoints` are the route's waypoints, then any substitute splits, then the finish."""

    def __init__(
        self, segments: Sequence[Segment], waypoints: Sequence[Waypoint], *, has_line: bool
    ) -> None:
        self.line = RouteLine(segments)
        self.has_line = has_line
        self.max_offset_m = OFF_ROUTE_THRESHOLD_M if has_line else MAX_OFFSET_WITHOUT_LINE_M
        self.waypoint_count = len(waypoints)
        starts_m = [each.along_m for each in waypoints if each.type == WaypointType.START]
        finishes_m = [each.along_m for each in waypoints if each.type == WaypointType.FINISH]
        self.start = self._create_checkpoint(min(starts_m, default=0))
        finish_m = max(finishes_m, default=0)
        self.finish = self._create_checkpoint(
            finish_m if finish_m > self.start.along_m else self.line.length_m
        )

        # A passage time and a public trail would together locate a hidden waypoint.
        public_indexes = [
            index
            for index, each in enumerate(waypoints)
            if not each.is_hidden
            and each.type != WaypointType.NOTE
            and self.start.along_m + START_ZONE_M
            < each.along_m
            < self.finish.along_m - START_ZONE_M
        ]
        timed_length_m = self.finish.along_m - self.start.along_m
        substitutes = [
            self._create_checkpoint(self.start.along_m + timed_length_m * fraction)
            for fraction in (() if public_indexes else SUBSTITUTE_SPLIT_FRACTIONS)
        ]
        self.checkpoints = [*waypoints, *substitutes, self.finish]
        self.finish_index = len(self.checkpoints) - 1
        self.split_indexes = [*public_indexes, *range(len(waypoints), len(self.checkpoints))]

    def _create_checkpoint(self, along_m: float) -> Waypoint:
        return Waypoint("", *self.line.get_point_at(along_m), along_m=along_m)


_courses: LRUCache[tuple[UUID, int], Course] = LRUCache(32)


def _build_course(route: Route) -> Course:
    return Course(route.decode_segments(), route.decode_waypoints(), has_line=route.has_line)


async def load_course(session: AsyncSession, route: Route) -> Course:
    key = (route.id, route.revision)
    course = _courses.get(key)
    if course is None:
        await load_route_columns(session, route)
        course = _courses[key] = await asyncio.to_thread(_build_course, route)
    return course
