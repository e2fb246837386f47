"""Checks, stores and publishes fixes."""

import asyncio
from contextlib import AbstractAsyncContextManager, nullcontext
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.context import AppContext
from dustline.core.slots import acquire_slot
from dustline.events.models import Event, EventStatus
from dustline.tracking.checks import find_refusal_reason
from dustline.tracking.entries import authenticate_competitor
from dustline.tracking.schemas import (
    FixAcknowledgement,
    FixBatch,
    FixInput,
    RefusalReason,
    RefusedFix,
)
from dustline.tracking.storage import insert_fixes

BATCH_RATE_LIMIT = "1200/minute"
MIN_BACKLOG_FIX_COUNT = 20
# The app resends a batch after 10 s, so storing it later than that would be wasted work.
BACKLOG_WAIT_TIMEOUT_S = 7

# When a whole field regains signal, its backlogs wait here and not for a database connection,
# which leaves the pool to live fixes and to spectators.
_backlog_semaphore = asyncio.Semaphore(4)


def queue_batch(fix_count: int) -> AbstractAsyncContextManager[None]:
    """Make a backlog wait behind other backlogs. Live fixes pass at once."""
    if fix_count < MIN_BACKLOG_FIX_COUNT:
        return nullcontext()
    return acquire_slot(_backlog_semaphore, BACKLOG_WAIT_TIMEOUT_S)


async def ingest_fixes(
    session: AsyncSession,
    *,
    event: Event,
    competitor: Competitor,
    batch: FixBatch,
    now: datetime,
    reporting_interval_s: int | None = None,
) -> FixAcknowledgement:
    """Store the acceptable fixes. The caller sends the acknowledgement after the commit."""
    accepted: list[FixInput] = []
    refused: list[RefusedFix] = []
    for index, fix in enumerate(batch.fixes):
        if fix is None:
            refused.append(
                RefusedFix(index=index, recorded_at=None, reason=RefusalReason.MALFORMED)
            )
        elif reason := find_refusal_reason(event, fix, now):
            refused.append(RefusedFix(index=index, recorded_at=fix.recorded_at, reason=reason))
        else:
            accepted.append(fix)

    if accepted:
        await insert_fixes(
            session,
            competitor=competitor,
            fixes=accepted,
            battery_percent=batch.battery_percent,
            reporting_interval_s=reporting_interval_s,
        )
    return FixAcknowledgement(
        last_accepted_at=max((fix.recorded_at for fix in accepted), default=None),
        refused=refused,
        is_event_live=event.status == EventStatus.LIVE,
    )


async def ingest_own_fixes(
    context: AppContext, *, access_token: str | None, event_id: UUID | None, batch: FixBatch
) -> FixAcknowledgement:
    """Commit a batch from the app. The competitor comes from the token, never from the batch."""
    async with context.open_autocommit_session() as session:
        event, competitor = await authenticate_competitor(context, session, access_token, event_id)
        await context.rate_limiter.count_critical_request(
            BATCH_RATE_LIMIT, "fixes", str(competitor.user_id)
        )
        return await ingest_fixes(
            session, event=event, competitor=competitor, batch=batch, now=context.get_time()
        )
