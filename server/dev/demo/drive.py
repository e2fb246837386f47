"""One vehicle's run through one stage, as a function of time."""

import math
import random
from dataclasses import dataclass
from datetime import datetime, timedelta

from pyproj import Geod

from dev.demo.plan import StagePlan
from dev.demo.roster import RosterEntry
from dev.terrain.routes import DemoRoute
from dustline.tracking.schemas import FixInput

SPEED_VARIATION = 0.35

_geod = Geod(ellps="WGS84")


def choose_duration(entry: RosterEntry, stage: StagePlan) -> timedelta:
    """The same for every call, so that a trail and its stage time agree."""
    generator = random.Random(f"{entry.race_number}/{stage.route_seed}")
    speed_kmh = entry.average_speed_kmh * generator.uniform(0.975, 1.025)
    return timedelta(seconds=round(stage.length_km / speed_kmh * 3600))


@dataclass(frozen=True)
class Drive:
    entry: RosterEntry
    stage: StagePlan
    route: DemoRoute
    start_at: datetime

    @property
    def duration(self) -> timedelta:
        return choose_duration(self.entry, self.stage)

    @property
    def finish_at(self) -> datetime:
        return self.start_at + self.duration

    def create_fix(self, instant: datetime) -> FixInput:
        """The vehicle stands at the start before `start_at` and at the finish afterwards."""
        duration = self.duration
        time_fraction = min(1, max(0, (instant - self.start_at) / duration))
        frequency = math.tau * (7 + self.entry.race_number % 5)
        phase = frequency * time_fraction
        route_fraction = time_fraction + SPEED_VARIATION * math.sin(phase) / frequency
        average_speed_kmh = self.stage.length_km / (duration / timedelta(hours=1))
        speed_kmh = average_speed_kmh * (1 + SPEED_VARIATION * math.cos(phase))

        position = route_fraction * (len(self.route.points) - 1)
        index = min(int(position), len(self.route.points) - 2)
        (lat, lng), (next_lat, next_lng) = self.route.points[index : index + 2]
        return FixInput(
            lat=round(lat + (next_lat - lat) * (position - index), 6),
            lng=round(lng + (next_lng - lng) * (position - index), 6),
            recorded_at=instant,
            accuracy_m=6,
            speed_kmh=round(speed_kmh, 1) if 0 < time_fraction < 1 else 0,
            heading=round(_geod.inv(lng, lat, next_lng, next_lat)[0] % 360),
        )

    def create_trail(self, until: datetime, interval: timedelta) -> list[FixInput]:
        """Fixes from just before the start to just after the finish, or to `until`."""
        first_at = self.start_at - interval
        fix_count = (min(until, self.finish_at + interval) - first_at) // interval + 1
        return [self.create_fix(first_at + index * interval) for index in range(fix_count)]
