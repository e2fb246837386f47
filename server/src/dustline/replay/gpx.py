"""Writes a competitor's trail as GPX 1.1."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta

from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint, GPXTrackSegment
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.errors import NotFoundError
from dustline.tracking.models import Fix

# Three weeks of driving round the clock at the app's fastest cadence.
MAX_EXPORT_FIX_COUNT = 200_000
MAX_SEGMENT_GAP = timedelta(minutes=30)


def _write_gpx(name: str, fixes: Sequence[tuple[datetime, float, float]]) -> bytes:
    track = GPXTrack(name=name)
    previous_at = None
    for recorded_at, lat, lng in fixes:
        if previous_at is None or recorded_at - previous_at > MAX_SEGMENT_GAP:
            track.segments.append(GPXTrackSegment())
        track.segments[-1].points.append(GPXTrackPoint(lat, lng, time=recorded_at))
        previous_at = recorded_at
    document = GPX()
    document.creator = "Dustline"
    document.tracks.append(track)
    return document.to_xml(version="1.1").encode()


async def export_trail(session: AsyncSession, competitor: Competitor) -> bytes:
    rows = await session.execute(
        select(Fix.recorded_at, Fix.lat, Fix.lng)
        .where(Fix.competitor_id == competitor.id)
        .order_by(Fix.recorded_at)
        .limit(MAX_EXPORT_FIX_COUNT)
    )
    fixes = [(recorded_at, lat, lng) for recorded_at, lat, lng in rows]
    if not fixes:
        raise NotFoundError("trail_empty", f"competitor_id={competitor.id} has no fixes")
    name = f"#{competitor.race_number} {competitor.name}"
    return await asyncio.to_thread(_write_gpx, name, fixes)
