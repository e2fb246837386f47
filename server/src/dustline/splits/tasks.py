"""Derives the runs from the stored fixes. Ingestion only leaves a `FixArrival` for this job."""

import hashlib
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import func, insert, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.context import AppContext
from dustline.core.database import get_entity
from dustline.core.jobs import Job
from dustline.events.models import Event, EventStatus
from dustline.realtime.publishing import publish_change
from dustline.routes.models import Route
from dustline.splits.models import SplitsVersion
from dustline.splits.updating import update_runs
from dustline.splits.windows import EventSchedule, load_schedule
from dustline.stages.models import Stage
from dustline.tracking.checks import MAX_FUTURE_OFFSET
from dustline.tracking.models import FixArrival, LatestPosition
from dustline.tracking.storage import consume_fix_arrivals

BATCH_COMPETITOR_COUNT = 50
# For this long after an event, a corrected route or start list is still applied to its runs.
CORRECTION_PERIOD = timedelta(days=7)
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


logger = structlog.get_logger()


async def _load_routes(session: AsyncSession, event_id: UUID) -> dict[UUID, Route]:
    routes = await session.scalars(select(Route).join(Stage).where(Stage.event_id == event_id))
    return {route.stage_id: route for route in routes}


async def _request_review_if_changed(
    session: AsyncSession, event_id: UUID, schedule: EventSchedule
) -> None:
    """After a change of route or schedule, mark every competitor that has fixes as pending."""
    routes = await _load_routes(session, event_id)
    inputs = (
        schedule.time_zone.key,
        [(stage.id, stage.date) for stage in schedule.stages],
        sorted((route.id, route.revision) for route in routes.values()),
        sorted((s.int, c.int, at.timestamp()) for (s, c), at in schedule.start_times.items()),
    )
    digest = hashlib.sha256(repr(inputs).encode()).hexdigest()
    stored = await session.get(SplitsVersion, event_id)
    stored = stored or SplitsVersion(event_id=event_id, version=0)
    if stored.schedule_digest == digest:
        return
    stored.schedule_digest = digest
    session.add(stored)
    arrivals = select(LatestPosition.competitor_id, literal(EPOCH))
    await session.execute(
        insert(FixArrival).from_select(
            ["competitor_id", "earliest_recorded_at"],
            arrivals.where(LatestPosition.event_id == event_id),
        )
    )


async def _update_batch(
    session: AsyncSession,
    event_id: UUID,
    schedule: EventSchedule,
    competitor_ids: Sequence[UUID],
    now: datetime,
) -> None:
    earliest_times = await consume_fix_arrivals(session, competitor_ids=competitor_ids)
    routes = await _load_routes(session, event_id)
    for stage in schedule.stages:
        windows = {
            competitor_id: window
            for competitor_id, earliest_at in earliest_times.items()
            if earliest_at < (window := schedule.get_window(stage, competitor_id)).end
            # A review also clears the runs of a stage that was moved to a later time.
            and (window.start <= now + MAX_FUTURE_OFFSET or earliest_at == EPOCH)
        }
        if windows and stage.id in routes:
            await update_runs(
                session, route=routes[stage.id], windows=windows, earliest_times=earliest_times
            )
    await session.execute(
        update(SplitsVersion)
        .where(SplitsVersion.event_id == event_id)
        .values(version=SplitsVersion.version + 1)
    )


async def _update_event(context: AppContext, event_id: UUID) -> None:
    # The outer transaction holds the lock; each batch commits on its own, so a crash loses one.
    async with context.open_transaction() as lock_session:
        lock_key = func.hashtextextended(f"splits:{event_id}", 0)
        if not await lock_session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
            return
        async with context.open_transaction() as session:
            schedule = await load_schedule(session, await get_entity(session, Event, event_id))
            await _request_review_if_changed(session, event_id, schedule)
            pending = select(FixArrival.competitor_id).distinct().join(Competitor)
            competitor_ids = list(
                await session.scalars(pending.where(Competitor.event_id == event_id))
            )
        for offset in range(0, len(competitor_ids), BATCH_COMPETITOR_COUNT):
            batch = competitor_ids[offset : offset + BATCH_COMPETITOR_COUNT]
            async with context.open_transaction() as session:
                await _update_batch(session, event_id, schedule, batch, context.get_time())
        if competitor_ids:
            await publish_change(lock_session, event_id, "splits")


async def update_splits(context: AppContext) -> None:
    async with context.open_transaction() as session:
        event_ids = await session.scalars(
            select(Event.id).where(
                or_(
                    Event.status == EventStatus.LIVE,
                    Event.finished_at > context.get_time() - CORRECTION_PERIOD,
                    Event.id.in_(select(Competitor.event_id).join(FixArrival)),
                )
            )
        )
    for event_id in event_ids:
        try:
            await _update_event(context, event_id)
        except Exception:
            # Its arrivals were rolled back for the next run. The other events must not wait.
            logger.exception("splits_update_failed", event_id=str(event_id))


JOBS = [Job(update_splits, interval=timedelta(seconds=10))]
