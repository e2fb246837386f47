"""Races the demo's live stage in real time, again and again."""

import asyncio
import random
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select

from dev.demo.api import ApiClient
from dev.demo.drive import Drive
from dev.demo.plan import LIVE_EVENT, LIVE_STAGE, TIME_ZONE
from dev.demo.roster import CREW_RACE_NUMBER, ROSTER_BY_NUMBER
from dev.simulator.phone import SimulatedPhone
from dev.simulator.reset import reset_stage
from dustline.core.context import AppContext
from dustline.events.models import Event, EventStatus
from dustline.stages.models import Stage

# A run begins when the leaders have just finished and everyone else is on stage.
INITIAL_RACE_TIME = timedelta(minutes=52)
START_INTERVAL_S = 45
TRAIL_INTERVAL = timedelta(seconds=20)
# More often than a real phone, so that the map is seen to move.
FIX_INTERVAL_S = 4
NO_SIGNAL_RACE_NUMBER = 31


@dataclass(frozen=True)
class Run:
    context: AppContext
    api: ApiClient
    api_url: str
    stage: Stage
    started_at: datetime

    def has_signal(self, drive: Drive, instant: datetime) -> bool:
        """One bike is out of coverage for 7 minutes in every 10, starting 3 before the run."""
        if drive.entry.race_number != NO_SIGNAL_RACE_NUMBER:
            return True
        elapsed = instant - self.started_at + timedelta(minutes=3)
        return elapsed < timedelta(0) or elapsed % timedelta(minutes=10) >= timedelta(minutes=7)


async def _post_time(run: Run, drive: Drive, competitor_id: str) -> None:
    await asyncio.sleep((drive.finish_at - run.context.get_time()).total_seconds())
    stage_time = {"timeMs": drive.duration // timedelta(milliseconds=1), "status": "finished"}
    await run.api.call("PUT", f"/stages/{run.stage.id}/times/{competitor_id}", stage_time)


async def _share_positions(run: Run, drive: Drive) -> None:
    phone = SimulatedPhone(
        run.context, api_url=run.api_url, event_id=str(run.stage.event_id), email=drive.entry.email
    )
    battery_percent = 15 + drive.entry.race_number * 37 % 85
    trail = drive.create_trail(run.started_at, TRAIL_INTERVAL)
    try:
        phone.queued_fixes += [fix for fix in trail if run.has_signal(drive, fix.recorded_at)]
        await phone.upload_fixes(battery_percent=battery_percent)
        phone.queued_fixes += [fix for fix in trail if not run.has_signal(drive, fix.recorded_at)]
        while True:
            await asyncio.sleep(FIX_INTERVAL_S * random.uniform(0.75, 1.25))
            now = run.context.get_time()
            phone.queued_fixes.append(drive.create_fix(now))
            if run.has_signal(drive, now):
                await phone.upload_fixes(battery_percent=battery_percent)
    finally:
        await phone.disconnect()


async def _race_stage(run: Run) -> None:
    first_start_at = run.started_at - INITIAL_RACE_TIME
    start_list = await run.api.call(
        "PUT",
        f"/stages/{run.stage.id}/start-list",
        {
            "order": "previous_stage",
            "firstStartTime": f"{first_start_at.astimezone(TIME_ZONE):%H:%M:%S}",
            "intervalS": START_INTERVAL_S,
        },
    )
    route = LIVE_STAGE.generate_route()
    drives_by_competitor_id = {
        row["competitorId"]: Drive(entry, LIVE_STAGE, route, datetime.fromisoformat(row["startAt"]))
        for row in start_list["rows"]
        # The crew's test login shares its own position.
        if (entry := ROSTER_BY_NUMBER.get(row["raceNumber"]))
        and entry.race_number != CREW_RACE_NUMBER
    }
    async with asyncio.TaskGroup() as group:
        phone_tasks = [
            group.create_task(_share_positions(run, drive))
            for drive in drives_by_competitor_id.values()
        ]
        await asyncio.gather(
            *(
                group.create_task(_post_time(run, drive, competitor_id))
                for competitor_id, drive in drives_by_competitor_id.items()
            )
        )
        for task in phone_tasks:
            task.cancel()


async def simulate_race(context: AppContext, api: ApiClient, api_url: str) -> None:
    """Return only when the demo's event is no longer live."""
    while True:
        now = context.get_time()
        async with context.open_transaction() as session:
            stage = await session.scalar(
                select(Stage)
                .join(Event)
                .where(Event.name == LIVE_EVENT.name, Event.status == EventStatus.LIVE)
                .where(Stage.number == LIVE_STAGE.number)
            )
            if stage is None:
                return
            await reset_stage(session, stage=stage, first_start_at=now - INITIAL_RACE_TIME)
        await _race_stage(Run(context, api, api_url, stage, started_at=now))
