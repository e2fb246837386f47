"""Decides whether a fix is stored."""

from datetime import datetime, timedelta

from dustline.events.models import Event, EventStatus
from dustline.tracking.schemas import FixInput, RefusalReason

MAX_FIX_ACCURACY_M = 100
MAX_FUTURE_OFFSET = timedelta(minutes=2)
LATE_UPLOAD_PERIOD = timedelta(hours=24)
# Allows for a slow clock and for an event that was set live late, but not for last week's backlog.
EARLY_FIX_PERIOD = timedelta(hours=24)


def _is_within_event(event: Event, recorded_at: datetime, now: datetime) -> bool:
    if event.live_at and recorded_at < event.live_at - EARLY_FIX_PERIOD:
        return False
    if event.status == EventStatus.FINISHED and event.live_at and event.finished_at:
        return recorded_at <= event.finished_at and now <= event.finished_at + LATE_UPLOAD_PERIOD
    return event.status == EventStatus.LIVE


def find_refusal_reason(event: Event, fix: FixInput, now: datetime) -> RefusalReason | None:
    if fix.accuracy_m is None or not 0 <= fix.accuracy_m <= MAX_FIX_ACCURACY_M:
        return RefusalReason.INACCURATE
    if fix.recorded_at > now + MAX_FUTURE_OFFSET:
        return RefusalReason.IN_FUTURE
    if not _is_within_event(event, fix.recorded_at, now):
        return RefusalReason.EVENT_NOT_LIVE
    return None
