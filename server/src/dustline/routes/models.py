from datetime import datetime
from typing import Any
from uuid import UUID

import numpy as np
from pydantic import TypeAdapter
from sqlalchemy import ARRAY, ForeignKey, Integer
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import VersionedEntity
from dustline.routes.geometry import COORDINATE_TYPE, GeoPoint
from dustline.routes.waypoints import Waypoint

WAYPOINT_LIST = TypeAdapter(list[Waypoint])

# Segments, each a list of [lat, lng].
StoredSegments = list[list[list[float]]]


class Route(VersionedEntity):
    """The large columns are deferred: load them with `service.load_route_columns`."""

    __tablename__ = "routes"

    stage_id: Mapped[UUID] = mapped_column(ForeignKey("stages.id", ondelete="CASCADE"), unique=True)
    length_km: Mapped[float]
    has_line: Mapped[bool]
    waypoint_count: Mapped[int]
    release_at: Mapped[datetime | None]
    # These two follow the line and the waypoints. A new release time changes only `version`,
    # so it does not outdate the packs that crews have downloaded.
    revision: Mapped[int]
    updated_at: Mapped[datetime]

    # Pairs of latitude and longitude as `COORDINATE_TYPE`.
    coordinates: Mapped[bytes] = mapped_column(deferred=True)
    segment_start_indexes: Mapped[list[int]] = mapped_column(ARRAY(Integer), deferred=True)
    waypoint_rows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, deferred=True)
    overview: Mapped[StoredSegments] = mapped_column(JSONB, deferred=True)
    outline: Mapped[StoredSegments] = mapped_column(JSONB, deferred=True)

    def is_released(self, now: datetime) -> bool:
        return self.release_at is None or self.release_at <= now

    def decode_points(self) -> list[GeoPoint]:
        pairs = np.frombuffer(self.coordinates, COORDINATE_TYPE).reshape(-1, 2)
        return [GeoPoint(lat, lng) for lat, lng in pairs.tolist()]

    def decode_segments(self) -> list[list[GeoPoint]]:
        points = self.decode_points()
        starts = self.segment_start_indexes
        return [points[start:end] for start, end in zip(starts, [*starts[1:], None], strict=True)]

    def decode_waypoints(self) -> list[Waypoint]:
        return WAYPOINT_LIST.validate_python(self.waypoint_rows)

    def store_waypoints(self, waypoints: list[Waypoint]) -> None:
        self.waypoint_rows = WAYPOINT_LIST.dump_python(waypoints, mode="json")
        self.waypoint_count = len(waypoints)
