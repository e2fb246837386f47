from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import User
from dustline.competitors.models import Competitor
from dustline.core.database import fetch_dicts
from dustline.events.models import Category, Event, EventStatus
from dustline.tracking.models import Fix, LatestPosition
from dustline.tracking.schemas import PositionFix, Race, TrailFix

MAX_RACE_COUNT = 100

_positions_adapter = TypeAdapter(list[PositionFix])
_trail_adapter = TypeAdapter(list[TrailFix])


async def list_own_races(session: AsyncSession, *, user: User) -> list[Race]:
    rows = await session.execute(
        select(
            Event.id.label("event_id"),
            Event.name.label("event_name"),
            Event.status.label("event_status"),
            Event.start_date,
            Event.end_date,
            Event.emergency_phone,
            Competitor.id.label("competitor_id"),
            Competitor.race_number,
            Competitor.name.label("competitor_name"),
            Competitor.category_id,
            Category.name.label("category_name"),
            Category.colour.label("category_colour"),
        )
        .select_from(Competitor)
        .join(Event, Event.id == Competitor.event_id)
        .join(Category, Category.id == Competitor.category_id)
        .where(Competitor.user_id == user.id, Event.status != EventStatus.DRAFT)
        .order_by(Event.start_date.desc(), Event.id)
        .limit(MAX_RACE_COUNT)
    )
    return [Race.model_validate(row) for row in rows]


async def list_positions(session: AsyncSession, *, event_id: UUID) -> list[PositionFix]:
    rows = await fetch_dicts(
        session,
        select(LatestPosition.__table__)
        .where(LatestPosition.event_id == event_id)
        .order_by(LatestPosition.competitor_id),
    )
    return _positions_adapter.validate_python(rows)


async def list_trail(
    session: AsyncSession,
    *,
    competitor: Competitor,
    start: datetime | None,
    end: datetime | None,
    limit: int,
) -> list[TrailFix]:
    """Return the newest `limit` fixes from `start` to `end` inclusive, in time order."""
    query = select(
        Fix.lat, Fix.lng, Fix.speed_kmh, Fix.heading, Fix.recorded_at, Fix.accuracy_m
    ).where(Fix.competitor_id == competitor.id)
    if start:
        query = query.where(Fix.recorded_at >= start)
    if end:
        query = query.where(Fix.recorded_at <= end)
    rows = await fetch_dicts(session, query.order_by(Fix.recorded_at.desc()).limit(limit))
    ids = {"competitor_id": competitor.id, "event_id": competitor.event_id}
    return _trail_adapter.validate_python([row | ids for row in reversed(rows)])
