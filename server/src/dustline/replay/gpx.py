"""Writes a competitor's trail as GPX 1.1."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from xml.sax.saxutils import escape

import orjson
from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.errors import NotFoundError
from dustline.tracking.models import Fix

# Three weeks of driving round the clock at the app's fastest cadence.
MAX_EXPORT_FIX_COUNT = 200_000
MAX_SEGMENT_GAP = timedelta(minutes=30)


def _write_gpx(name: str, fixes: Sequence[Row[datetime, float, float]]) -> bytes:
    """Formats the text directly, since gpxpy is several times slower."""
    lines = [
        b'<?xml version="1.0" encoding="UTF-8"?>',
        b'<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Dustline">',
        b"<trk><name>%b</name><trkseg>" % escape(name).encode(),
    ]
    previous_at = fixes[0][0]
    for recorded_at, lat, lng in fixes:
        if recorded_at - previous_at > MAX_SEGMENT_GAP:
            lines.append(b"</trkseg><trkseg>")
        # Several times as fast as `isoformat`.
        time = orjson.dumps(recorded_at, option=orjson.OPT_UTC_Z).strip(b'"')
        lines.append(b'<trkpt lat="%.7f" lon="%.7f"><time>%b</time></trkpt>' % (lat, lng, time))
        previous_at = recorded_at
    lines.append(b"</trkseg></trk></gpx>\n")
    return b"\n".join(lines)


async def export_trail(session: AsyncSession, competitor: Competitor) -> bytes:
    rows = await (await session.connection()).execute(
        select(Fix.recorded_at, Fix.lat, Fix.lng)
        .where(Fix.competitor_id == competitor.id)
        .order_by(Fix.recorded_at)
        .limit(MAX_EXPORT_FIX_COUNT)
    )
    fixes = rows.all()
    if not fixes:
        raise NotFoundError("trail_empty", f"competitor_id={competitor.id} has no fixes")
    name = f"#{competitor.race_number} {competitor.name}"
    return await asyncio.to_thread(_write_gpx, name, fixes)
