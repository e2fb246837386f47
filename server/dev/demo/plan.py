"""The demo series. Dates are relative to the day on which it is seeded."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from dev.terrain.routes import DemoRoute, generate_stage_route

TIME_ZONE = ZoneInfo("America/Los_Angeles")


@dataclass(frozen=True)
class StagePlan:
    number: int
    name: str
    day_offset: int
    length_km: int
    route_seed: int

    def generate_route(self) -> DemoRoute:
        waypoint_count = min(14, 3 + self.length_km // 10)
        return generate_stage_route(
            seed=self.route_seed, length_km=self.length_km, waypoint_count=waypoint_count
        )


@dataclass(frozen=True)
class EventPlan:
    name: str
    location: str
    entry_fee: int
    stages: tuple[StagePlan, ...]


LIVE_STAGE = StagePlan(3, "Funeral Peak", 0, 84, 3)

FINISHED_EVENT = EventPlan(
    "Salt Creek Sprint",
    "Salt Creek, California",
    650,
    (StagePlan(1, "Mustard Canyon", -47, 118, 11), StagePlan(2, "Devil's Cornfield", -46, 96, 12)),
)
LIVE_EVENT = EventPlan(
    "Badwater 500",
    "Badwater Basin, California",
    1450,
    (
        StagePlan(0, "Zabriskie", -2, 12, 5),
        StagePlan(1, "Salt Pan", -2, 104, 1),
        StagePlan(2, "Dante's Loop", -1, 118, 2),
        LIVE_STAGE,
        StagePlan(4, "Racetrack Playa", 1, 112, 4),
        StagePlan(5, "Titus Canyon", 2, 70, 6),
    ),
)
OPEN_EVENT = EventPlan(
    "Amargosa Baja",
    "Amargosa Valley, Nevada",
    890,
    (StagePlan(1, "Big Dune", 38, 142, 21), StagePlan(2, "Ash Meadows", 39, 126, 22)),
)
ANNOUNCED_EVENT = EventPlan(
    "Greenwater Raid",
    "Greenwater Valley, California",
    1900,
    (
        StagePlan(1, "Gold Valley", 86, 188, 31),
        StagePlan(2, "Deadman Pass", 87, 212, 32),
        StagePlan(3, "Ibex Dunes", 88, 164, 33),
    ),
)
