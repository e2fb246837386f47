"""Writes accepted fixes."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import orjson
from sqlalchemy import delete, text
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.realtime.publishing import CHANNEL, encode_message, get_position_room
from dustline.tracking.models import FixArrival
from dustline.tracking.schemas import FixInput, PositionFix

# One statement, so it is atomic without a transaction. An array per column is six times as fast
# as a VALUES list.
_INSERT_FIXES = text("""
    WITH new_fixes AS (
        INSERT INTO fixes (competitor_id, recorded_at, lat, lng, speed_kmh, heading, accuracy_m)
        SELECT :competitor_id, * FROM unnest(
            CAST(:recorded_at AS timestamptz[]), CAST(:lat AS float8[]), CAST(:lng AS float8[]),
            CAST(:speed_kmh AS float8[]), CAST(:heading AS float8[]), CAST(:accuracy_m AS float8[])
        )
        ON CONFLICT DO NOTHING
        RETURNING *
    ), arrival AS (
        INSERT INTO fix_arrivals (competitor_id, earliest_recorded_at)
        SELECT competitor_id, min(recorded_at) FROM new_fixes GROUP BY competitor_id
    ), new_position AS (
        INSERT INTO latest_positions AS latest (
            competitor_id, recorded_at, lat, lng, speed_kmh, heading, accuracy_m,
            event_id, reporting_interval_s, battery_percent
        )
        SELECT competitor_id, recorded_at, lat, lng, speed_kmh, heading, accuracy_m,
            :event_id, :reporting_interval_s, :battery_percent
        FROM new_fixes ORDER BY recorded_at DESC LIMIT 1
        ON CONFLICT (competitor_id) DO UPDATE SET
            recorded_at = excluded.recorded_at, lat = excluded.lat, lng = excluded.lng,
            speed_kmh = excluded.speed_kmh, heading = excluded.heading,
            accuracy_m = excluded.accuracy_m, reporting_interval_s = excluded.reporting_interval_s,
            battery_percent = excluded.battery_percent
        WHERE latest.recorded_at < excluded.recorded_at
        RETURNING competitor_id
    )
    SELECT pg_notify(:channel, :position_message) FROM new_position
""")


def _format_array(values: Sequence[float | datetime | None]) -> str:
    """Return a PostgreSQL array literal, which for these types is JSON in braces.

    psycopg would convert each element in Python, which makes a backlog a fifth more costly.
    """
    return "{" + orjson.dumps(values).decode()[1:-1] + "}"


async def insert_fixes(
    session: AsyncSession,
    *,
    competitor: Competitor,
    fixes: Sequence[FixInput],
    battery_percent: int | None = None,
    reporting_interval_s: int | None = None,
) -> None:
    """Store `fixes` unchecked, and publish the newest if it is newer than the live position."""
    # A common order keeps two overlapping batches from deadlocking on each other's rows.
    fixes = sorted(fixes, key=lambda fix: fix.recorded_at)
    position = PositionFix(
        competitor_id=competitor.id,
        event_id=competitor.event_id,
        reporting_interval_s=reporting_interval_s,
        **max(fixes, key=lambda fix: fix.recorded_at).model_dump(by_alias=False),
    )
    room = get_position_room(competitor.event_id)
    await session.execute(
        _INSERT_FIXES,
        {
            "competitor_id": competitor.id,
            "event_id": competitor.event_id,
            "battery_percent": battery_percent,
            "reporting_interval_s": reporting_interval_s,
            "recorded_at": _format_array([fix.recorded_at for fix in fixes]),
            "lat": _format_array([fix.lat for fix in fixes]),
            "lng": _format_array([fix.lng for fix in fixes]),
            "speed_kmh": _format_array([fix.speed_kmh for fix in fixes]),
            "heading": _format_array([fix.heading for fix in fixes]),
            "accuracy_m": _format_array([fix.accuracy_m for fix in fixes]),
            "channel": CHANNEL,
            "position_message": encode_message(room, "position", position),
        },
    )


async def consume_fix_arrivals(
    session: AsyncSession, *, competitor_ids: Sequence[UUID]
) -> dict[UUID, datetime]:
    """Return, for each competitor with fixes stored since the last call, the earliest one's time.

    The arrivals return if the transaction of `session` rolls back.
    """
    rows = await session.execute(
        delete(FixArrival)
        .where(FixArrival.competitor_id.in_(competitor_ids))
        .returning(FixArrival.competitor_id, FixArrival.earliest_recorded_at)
    )
    earliest_times: dict[UUID, datetime] = {}
    for competitor_id, recorded_at in rows:
        earliest_times[competitor_id] = min(
            recorded_at, earliest_times.get(competitor_id, recorded_at)
        )
    return earliest_times
