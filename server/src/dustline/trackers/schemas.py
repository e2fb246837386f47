from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dustline.core.schemas import ApiModel, Version
from dustline.trackers.models import SpeedUnit
from dustline.tracking.schemas import PositionFix

ReportingInterval = Annotated[int, Field(ge=1, le=3600)]


class TrackerSettings(ApiModel):
    speed_unit: SpeedUnit = SpeedUnit.KNOTS
    reporting_interval_s: ReportingInterval = 30


class TrackerUpdate(ApiModel):
    speed_unit: SpeedUnit | None = None
    reporting_interval_s: ReportingInterval | None = None
    version: Version | None = None


class TrackerRead(ApiModel):
    speed_unit: SpeedUnit
    reporting_interval_s: int
    issued_at: datetime
    last_contact_at: datetime | None
    version: int


class TrackerState(ApiModel):
    """`tracker` is null while the competitor has no key."""

    tracker: TrackerRead | None


class TrackerKey(ApiModel):
    key: str
    osmand_url: str
    owntracks_url: str


class VehicleStatus(StrEnum):
    """The most urgent first."""

    STOPPED = "stopped"
    NO_SIGNAL = "no_signal"
    OFF_ROUTE = "off_route"
    MOVING = "moving"
    NOT_STARTED = "not_started"
    RETIRED = "retired"
    FINISHED = "finished"


class VehicleHealth(ApiModel):
    competitor_id: UUID
    status: VehicleStatus
    position: PositionFix | None
    battery_percent: int | None
    distance_km: float | None
    stopped_at: datetime | None
    route_offset_m: int | None
    has_tracker_key: bool
