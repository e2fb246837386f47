"""Issues, finds and revokes tracker keys."""

import hashlib
import secrets
from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.database import check_version, get_entity
from dustline.core.errors import NotFoundError
from dustline.realtime.publishing import ORGANIZERS_ROOM, publish_change
from dustline.trackers.models import Tracker
from dustline.trackers.schemas import TrackerSettings, TrackerUpdate

KEY_BYTE_COUNT = 12


def _hash_key(key: str) -> str:
    """96 random bits need no salt or slow hash. Keyboards add capitals and spaces."""
    return hashlib.sha256(key.strip().lower().encode(errors="replace")).hexdigest()


async def _announce_change(session: AsyncSession, competitor: Competitor) -> None:
    await publish_change(session, competitor.event_id, "trackers", room=ORGANIZERS_ROOM)


async def find_tracker_by_key(session: AsyncSession, keys: Iterable[object]) -> Tracker | None:
    """`keys` are the values of all the fields in which a protocol can carry the key."""
    hashes = [_hash_key(key) for key in keys if isinstance(key, str)]
    return await session.scalar(select(Tracker).where(Tracker.key_hash.in_(hashes)))


async def find_tracker(session: AsyncSession, competitor: Competitor) -> Tracker | None:
    return await session.scalar(select(Tracker).where(Tracker.competitor_id == competitor.id))


async def revoke_key(session: AsyncSession, competitor: Competitor) -> None:
    await session.execute(delete(Tracker).where(Tracker.competitor_id == competitor.id))
    await _announce_change(session, competitor)


async def issue_key(
    session: AsyncSession, competitor: Competitor, settings: TrackerSettings | None, now: datetime
) -> str:
    """Replace any earlier key. Without `settings`, those of the earlier key are kept."""
    await get_entity(session, Competitor, competitor.id, for_update=True)
    settings = settings or TrackerSettings.model_validate(
        await find_tracker(session, competitor) or {}
    )
    await revoke_key(session, competitor)
    key = secrets.token_hex(KEY_BYTE_COUNT)
    session.add(
        Tracker(
            competitor_id=competitor.id, key_hash=_hash_key(key), issued_at=now, **dict(settings)
        )
    )
    return key


async def update_tracker(
    session: AsyncSession, competitor: Competitor, changes: TrackerUpdate
) -> Tracker:
    tracker = await find_tracker(session, competitor)
    if tracker is None:
        raise NotFoundError("not_found", f"competitor_id={competitor.id} has no tracker key")
    check_version(tracker, changes.version)
    tracker.speed_unit = changes.speed_unit or tracker.speed_unit
    tracker.reporting_interval_s = changes.reporting_interval_s or tracker.reporting_interval_s
    await session.flush()
    await _announce_change(session, competitor)
    return tracker
