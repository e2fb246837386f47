"""What race control needs to know about each vehicle on the current stage."""

from datetime import datetime, timedelta

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.events.models import Event
from dustline.splits.course import OFF_ROUTE_THRESHOLD_M
from dustline.splits.models import RunPhase, StageRun
from dustline.splits.progress import get_current_stage
from dustline.timing.models import StageTime
from dustline.timing.status import TimeStatus
from dustline.trackers.models import Tracker
from dustline.trackers.schemas import VehicleHealth, VehicleStatus
from dustline.tracking.models import LatestPosition
from dustline.tracking.schemas import PositionFix

MIN_STALE_AGE = timedelta(minutes=2)
MIN_STOP_DURATION = timedelta(minutes=1)
MAX_STANDING_SPEED_KMH = 5


def _is_stale(position: LatestPosition, now: datetime) -> bool:
    two_reports = timedelta(seconds=2 * (position.reporting_interval_s or 0))
    return now - position.recorded_at > max(MIN_STALE_AGE, two_reports)


def _classify_vehicle(
    position: LatestPosition | None,
    run: StageRun | None,
    time_status: TimeStatus | None,
    now: datetime,
) -> VehicleStatus:
    if time_status is not None:
        is_finisher = time_status == TimeStatus.FINISHED
        return VehicleStatus.FINISHED if is_finisher else VehicleStatus.RETIRED
    if run and run.phase == RunPhase.FINISHED:
        return VehicleStatus.FINISHED
    if position is None or _is_stale(position, now):
        return VehicleStatus.NO_SIGNAL
    if run is None:
        # Without a route, only the reported speed is known.
        is_standing = (
            position.speed_kmh is not None and position.speed_kmh <= MAX_STANDING_SPEED_KMH
        )
        return VehicleStatus.STOPPED if is_standing else VehicleStatus.MOVING
    if run.phase == RunPhase.NOT_STARTED:
        return VehicleStatus.NOT_STARTED
    if run.last_fix_at and run.moved_at and run.last_fix_at - run.moved_at >= MIN_STOP_DURATION:
        return VehicleStatus.STOPPED
    if (run.route_offset_m or 0) > OFF_ROUTE_THRESHOLD_M:
        return VehicleStatus.OFF_ROUTE
    return VehicleStatus.MOVING


def _get_urgency_key(vehicle: VehicleHealth) -> tuple[bool, int, float]:
    """Within a status the longest stop or silence leads. One that never reported comes last."""
    status_index = list(VehicleStatus).index(vehicle.status)
    if vehicle.position is None:
        return True, status_index, 0
    if vehicle.status == VehicleStatus.NO_SIGNAL:
        return False, status_index, vehicle.position.recorded_at.timestamp()
    return False, status_index, vehicle.stopped_at.timestamp() if vehicle.stopped_at else 0


async def list_vehicle_health(
    session: AsyncSession, event: Event, now: datetime
) -> list[VehicleHealth]:
    stage = await get_current_stage(session, event, now)
    stage_id = stage.id if stage else None
    rows = await session.execute(
        select(Competitor.id, LatestPosition, StageRun, StageTime.status, Tracker.id)
        .select_from(Competitor)
        .outerjoin(LatestPosition, LatestPosition.competitor_id == Competitor.id)
        .outerjoin(Tracker, Tracker.competitor_id == Competitor.id)
        .outerjoin(
            StageRun, and_(StageRun.competitor_id == Competitor.id, StageRun.stage_id == stage_id)
        )
        .outerjoin(
            StageTime,
            and_(StageTime.competitor_id == Competitor.id, StageTime.stage_id == stage_id),
        )
        .where(Competitor.event_id == event.id)
        .order_by(Competitor.race_number)
    )
    vehicles = []
    for competitor_id, position, run, time_status, tracker_id in rows:
        status = _classify_vehicle(position, run, time_status, now)
        is_on_stage = run and run.phase == RunPhase.ON_STAGE
        vehicles.append(
            VehicleHealth(
                competitor_id=competitor_id,
                status=status,
                position=PositionFix.model_validate(position) if position else None,
                battery_percent=position.battery_percent if position else None,
                distance_km=run.distance_km if is_on_stage else None,
                stopped_at=run.moved_at if run and status == VehicleStatus.STOPPED else None,
                route_offset_m=run.route_offset_m if is_on_stage else None,
                has_tracker_key=tracker_id is not None,
            )
        )
    return sorted(vehicles, key=_get_urgency_key)
