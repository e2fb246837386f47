from collections.abc import Sequence
from datetime import datetime
from zoneinfo import ZoneInfo

from dustline.events.models import Event, EventStatus
from dustline.stages.models import StageStatus
from dustline.stages.schemas import StageRead


def find_current_stage(
    event: Event, stages: Sequence[StageRead], now: datetime
) -> StageRead | None:
    """The stage that screens open on. `stages` is ordered by number.

    During a live event it is the first stage of the latest race day whose result is not final.
    """
    held_stages = [stage for stage in stages if stage.status != StageStatus.CANCELLED]
    if not held_stages:
        return None
    if event.status == EventStatus.FINISHED:
        return held_stages[-1]
    today = now.astimezone(ZoneInfo(event.time_zone)).date()
    race_day = max((stage.date for stage in held_stages if stage.date <= today), default=None)
    if event.status != EventStatus.LIVE or race_day is None:
        return held_stages[0]
    day_stages = [stage for stage in held_stages if stage.date == race_day]
    return next((s for s in day_stages if s.status != StageStatus.FINAL), day_stages[-1])
