from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from dustline.core.schemas import ApiModel, Name, Version
from dustline.routes.importer import MAX_TRACK_COUNT, MAX_WAYPOINT_COUNT
from dustline.routes.waypoints import (
    MAX_NAME_LENGTH,
    MAX_RADIUS_M,
    MIN_RADIUS_M,
    WaypointGuidance,
    WaypointType,
)

ReleaseTime = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]


class RoutePoint(ApiModel):
    lat: float
    lng: float


class WaypointRead(RoutePoint):
    number: int
    name: str
    radius_m: int
    open_radius_m: int | None
    type: WaypointType
    guidance: WaypointGuidance
    along_m: float


class RouteMetadata(ApiModel):
    id: UUID
    stage_id: UUID
    version: int
    revision: int
    updated_at: datetime
    release_at: datetime | None
    length_km: float
    has_line: bool
    waypoint_count: int


class RouteSummary(RouteMetadata):
    """`outline` is empty when the route is not released to the caller."""

    is_released: bool
    outline: list[list[RoutePoint]]


class RouteOverview(RouteMetadata):
    """A simplified line for maps. Only organizers get the waypoints that crews must search for."""

    segments: list[list[RoutePoint]]
    waypoints: list[WaypointRead]


class RouteRead(RouteMetadata):
    """No line connects the point at a `segmentStartIndexes` entry to the point before it."""

    points: list[RoutePoint]
    segment_start_indexes: list[int]
    waypoints: list[WaypointRead]


class TrackRead(ApiModel):
    index: int
    name: str
    length_km: float


class WaypointWarningsRead(ApiModel):
    """Waypoint numbers: a DZ without its FZ, an FZ without a DZ, a radius that meets the next."""

    unmatched_zone_starts: list[int]
    unmatched_zone_ends: list[int]
    overlapping_radii: list[int]


class ImportedRoute(ApiModel):
    length_km: float
    has_line: bool
    segments: list[list[RoutePoint]]
    waypoints: list[WaypointRead]
    distant_waypoint_count: int
    warnings: WaypointWarningsRead


class RoutePreview(ApiModel):
    """`route` is null until one of several tracks is chosen."""

    tracks: list[TrackRead]
    route: ImportedRoute | None


class RouteSource(ApiModel):
    media_id: UUID
    track_index: Annotated[int, Field(ge=0, lt=MAX_TRACK_COUNT)] | None = None


class WaypointUpdate(ApiModel):
    number: Annotated[int, Field(ge=1, le=MAX_WAYPOINT_COUNT)]
    name: Annotated[Name, StringConstraints(max_length=MAX_NAME_LENGTH)] | None = None
    radius_m: Annotated[int, Field(ge=MIN_RADIUS_M, le=MAX_RADIUS_M)] | None = None


class RouteUpdate(ApiModel):
    """A `releaseAt` of null releases the route now."""

    release_at: ReleaseTime | None = None
    waypoints: list[WaypointUpdate] = Field(default_factory=list, max_length=MAX_WAYPOINT_COUNT)
    version: Version | None = None


class RouteReplacement(RouteSource, RouteUpdate):
    """Without `releaseAt`, a replaced route keeps its release time."""
