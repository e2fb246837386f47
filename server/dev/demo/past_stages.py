"""Seeds the start lists, times and penalties of the stages that are over, and one set of trails."""

from datetime import datetime, timedelta
from uuid import UUID

from dev.demo.drive import Drive, choose_duration
from dev.demo.model import Demo, DemoEvent, JsonObject
from dev.demo.plan import LIVE_STAGE, StagePlan
from dev.demo.roster import ROSTER, ROSTER_BY_NUMBER
from dustline.competitors.models import Competitor
from dustline.core.database import get_entity
from dustline.tracking.storage import insert_fixes

TRAIL_INTERVAL = timedelta(seconds=30)
# Stage number to race numbers.
RETIREMENTS = {1: (47,), 2: (215, 437)}
PENALTIES = (
    (2, 201, timedelta(minutes=2), "Speeding in the village zone"),
    (2, 226, timedelta(minutes=15), "Missed waypoint 6"),
    (1, 18, timedelta(minutes=1), "Late at the start control"),
    (1, 12, timedelta(minutes=-3), "Stopped to help rider 47"),
)


def _write_timing_file(stage: StagePlan) -> bytes:
    retired_numbers = RETIREMENTS.get(stage.number, ())
    rows = [
        f"{entry.race_number},"
        f"{'DNF' if entry.race_number in retired_numbers else choose_duration(entry, stage)}"
        for entry in ROSTER
    ]
    return "\n".join(["No,Time", *rows]).encode()


async def _seed_trails(demo: Demo, stage: StagePlan, start_rows: list[JsonObject]) -> None:
    route = stage.generate_route()
    async with demo.context.open_transaction() as session:
        for row in start_rows:
            entry = ROSTER_BY_NUMBER[row["raceNumber"]]
            drive = Drive(entry, stage, route, datetime.fromisoformat(row["startAt"]))
            is_retired = entry.race_number in RETIREMENTS.get(stage.number, ())
            until = drive.start_at + drive.duration * (0.6 if is_retired else 2)
            competitor = await get_entity(session, Competitor, UUID(row["competitorId"]))
            fixes = drive.create_trail(until, TRAIL_INTERVAL)
            await insert_fixes(session, competitor=competitor, fixes=fixes)


async def _seed_stage_results(demo: Demo, event: DemoEvent, stage: StagePlan) -> None:
    path = f"/stages/{event.stages_by_number[stage.number]['id']}"
    start_list = await demo.api.call(
        "PUT",
        f"{path}/start-list",
        {"order": "race_number", "firstStartTime": "08:00", "intervalS": 60},
    )
    if event is demo.live_event and stage.number == LIVE_STAGE.number - 1:
        await _seed_trails(demo, stage, start_list["rows"])
    timing_file = ("times.csv", _write_timing_file(stage))
    await demo.api.call("POST", f"{path}/times/import", files={"file": timing_file})
    for stage_number, race_number, duration, reason in PENALTIES:
        if stage_number == stage.number:
            penalty = {
                "competitorId": event.competitors_by_number[race_number]["id"],
                "durationMs": duration // timedelta(milliseconds=1),
                "reason": reason,
            }
            await demo.api.call("POST", f"{path}/penalties", penalty)
    await demo.api.call("PUT", f"{path}/status", {"status": "final"})


async def seed_past_stages(demo: Demo) -> None:
    for event in (demo.finished_event, demo.live_event):
        for stage in event.plan.stages:
            if stage.day_offset < 0:
                await _seed_stage_results(demo, event, stage)
