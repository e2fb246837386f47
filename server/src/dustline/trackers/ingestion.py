"""Passes a tracker's message to the fix ingestion and the SOS service."""

from contextlib import suppress
from dataclasses import asdict
from datetime import datetime

from pydantic import ValidationError
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.context import AppContext
from dustline.core.database import get_entity
from dustline.core.errors import RateLimitError
from dustline.events.models import Event
from dustline.sos.schemas import SosPosition
from dustline.sos.service import report_tracker_sos
from dustline.trackers.models import Tracker
from dustline.trackers.protocols import TrackerMessage
from dustline.tracking.ingestion import ingest_fixes
from dustline.tracking.models import LatestPosition
from dustline.tracking.schemas import FixBatch

# A tracker uploads its backlog one fix per request.
MESSAGE_RATE_LIMIT = "3000/minute"


def _build_sos_position(message: TrackerMessage, raised_at: datetime) -> SosPosition | None:
    try:
        return SosPosition.model_validate(asdict(message) | {"recorded_at": raised_at})
    except ValidationError:
        return None


async def ingest_message(
    context: AppContext, session: AsyncSession, tracker: Tracker, message: TrackerMessage
) -> None:
    await context.rate_limiter.count_critical_request(
        MESSAGE_RATE_LIMIT, "tracker", str(tracker.id)
    )
    now = context.get_time()
    competitor = await get_entity(session, Competitor, tracker.competitor_id)
    if message.is_sos:
        raised_at = message.recorded_at or now
        # A refusal would block the sender's queue behind the excess alarm.
        with suppress(RateLimitError):
            await report_tracker_sos(
                context,
                session,
                competitor=competitor,
                raised_at=raised_at,
                position=_build_sos_position(message, raised_at),
            )

    # A bulk update leaves `version` alone, which belongs to the organizers' edits.
    await session.execute(
        update(Tracker).where(Tracker.id == tracker.id).values(last_contact_at=now)
    )
    if message.is_valid and message.lat is not None:
        await ingest_fixes(
            session,
            event=await get_entity(session, Event, competitor.event_id),
            competitor=competitor,
            batch=FixBatch.model_validate(
                {"fixes": [asdict(message)], "battery_percent": message.battery_percent}
            ),
            now=now,
            reporting_interval_s=tracker.reporting_interval_s,
        )
    elif message.battery_percent is not None:
        await session.execute(
            update(LatestPosition)
            .where(LatestPosition.competitor_id == competitor.id)
            .values(battery_percent=message.battery_percent)
        )
