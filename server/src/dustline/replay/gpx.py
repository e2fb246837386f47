"""Writes a competitor's trail as GPX 1.1."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from xml.sax.saxutils import escape

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.errors import NotFoundError
from dustline.tracking.models import Fix

# Three weeks of driving round the clock at the app's fastest cadence.
MAX_EXPORT_FIX_COUNT = 200_000
MAX_SEGMENT_GAP = timedelta(minutes=30)


def _write_gpx(name: str, fixes: Sequence[Row[datetime, float, float]]) -> bytes:
    """Formats the text directly, since gpxpy takes ten times as long."""
    lines = [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Dustline">',
        f"<trk><name>{escape(name)}</name><trkseg>",
    ]
    previous_at = fixes[0][0]
    for recorded_at, lat, lng in fixes:
        if recorded_at - previous_at > MAX_SEGMENT_GAP:
            lines.append("</trkseg><trkseg>")
        time = recorded_at.isoformat().replace("+00:00", "Z")
        lines.append(f'<trkpt lat="{lat:.7f}" lon="{lng:.7f}"><time>{time}</time></trkpt>')
        previous_at = recorded_at
    lines.append("</trkseg></trk></gpx>\n")
    return "\n".join(lines).encode()


async def export_trail(session: AsyncSession, competitor: Competitor) -> bytes:
    rows = await session.execute(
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
