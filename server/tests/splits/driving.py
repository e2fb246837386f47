"""Trails on a straight route that runs east from latitude 0, longitude 0."""

from datetime import timedelta

from dustline.routes.waypoints import Waypoint
from dustline.tracking.schemas import FixInput
from dustline.tracking.storage import insert_fixes
from tests.fakes import START_TIME
from tests.routes.builders import build_point

RACE_START = START_TIME - timedelta(hours=4)


def build_waypoint(name, east_m, north_m=0, **fields):
    return Waypoint(name, *build_point(east_m, north_m), **fields)


def build_trail(positions, *, interval_s=10, delay_s=0):
    """One fix per position, given as metres east or as (east, north). None is a lost fix."""
    return [
        FixInput(
            **build_point(*(position if isinstance(position, tuple) else [position]))._asdict(),
            recorded_at=RACE_START + timedelta(seconds=delay_s + index * interval_s),
            accuracy_m=5,
        )
        for index, position in enumerate(positions)
        if position is not None
    ]


def list_positions(to_m=5000, step_m=250):
    return list(range(0, to_m + 1, step_m))


async def store_fixes(context, competitor, fixes):
    async with context.open_transaction() as session:
        await insert_fixes(session, competitor=competitor, fixes=fixes)
