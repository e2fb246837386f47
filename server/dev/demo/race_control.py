"""Gives yesterday's trails a detour and a dropout, and one crew a satellite tracker."""

from uuid import UUID

from sqlalchemy import delete, func, update

from dev.demo.model import Demo
from dev.demo.plan import LIVE_EVENT, LIVE_STAGE
from dustline.splits.models import StageRun
from dustline.splits.tasks import EPOCH
from dustline.tracking.models import Fix, FixArrival

DETOUR_RACE_NUMBER = 226
DROPOUT_RACE_NUMBER = 18
SATELLITE_RACE_NUMBER = 522
WAYPOINT_NUMBER = 6
AFFECTED_RADIUS_DEGREES = 0.025
DETOUR_DEGREES = 0.009


async def seed_race_control(demo: Demo) -> None:
    ids = {number: UUID(row["id"]) for number, row in demo.live_event.competitors_by_number.items()}
    stage = next(plan for plan in LIVE_EVENT.stages if plan.number == LIVE_STAGE.number - 1)
    route = stage.generate_route()
    waypoint = route.waypoints[WAYPOINT_NUMBER - 1]
    distance = func.sqrt(func.pow(Fix.lat - waypoint.lat, 2) + func.pow(Fix.lng - waypoint.lng, 2))
    is_near = distance < AFFECTED_RADIUS_DEGREES

    # The detour bulges at a right angle to the route.
    index = min(
        range(len(route.points)),
        key=lambda i: (
            abs(route.points[i][0] - waypoint.lat) + abs(route.points[i][1] - waypoint.lng)
        ),
    )
    direction = complex(*route.points[index + 10]) - complex(*route.points[index - 10])
    normal = direction / abs(direction) * 1j
    offset = DETOUR_DEGREES * (1 - func.pow(distance / AFFECTED_RADIUS_DEGREES, 2))

    async with demo.context.open_transaction() as session:
        await session.execute(
            update(Fix)
            .where(Fix.competitor_id == ids[DETOUR_RACE_NUMBER], is_near)
            .values(lat=Fix.lat + offset * normal.real, lng=Fix.lng + offset * normal.imag)
        )
        await session.execute(
            delete(Fix).where(Fix.competitor_id == ids[DROPOUT_RACE_NUMBER], is_near)
        )
        # The worker may have timed the unedited trails already.
        for competitor_id in (ids[DETOUR_RACE_NUMBER], ids[DROPOUT_RACE_NUMBER]):
            await session.execute(delete(StageRun).where(StageRun.competitor_id == competitor_id))
            session.add(FixArrival(competitor_id=competitor_id, earliest_recorded_at=EPOCH))

    path = f"/competitors/{ids[SATELLITE_RACE_NUMBER]}/tracker-key"
    await demo.api.call("POST", path, {"speedUnit": "kmh", "reportingIntervalS": 300})
