import asyncio
from collections.abc import Callable, Hashable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.championship.models import PointsTable
from dustline.championship.points import DEFAULT_POINTS, POINTS_PRESETS
from dustline.championship.schemas import (
    PointsPresetRead,
    PointsTableRead,
    PointsTableWrite,
    Standings,
    StandingsRound,
)
from dustline.championship.standings import Round, build_standings
from dustline.core.database import check_version, get_entity
from dustline.events.models import Event, EventStatus, Series
from dustline.events.results_version import mark_results_changed
from dustline.results.cache import EncodedBody, get_cached_body
from dustline.results.snapshot import get_snapshot
from dustline.timing.publishing import publish_result


async def load_points_table(session: AsyncSession, *, event: Event) -> PointsTableRead:
    table = await _find_points_table(session, event)
    return PointsTableRead(
        points=table.points if table else DEFAULT_POINTS,
        version=table.version if table else 0,
        presets=[
            PointsPresetRead(key=key, points=points) for key, points in POINTS_PRESETS.items()
        ],
    )


async def save_points_table(
    session: AsyncSession, *, event: Event, values: PointsTableWrite
) -> None:
    await mark_results_changed(session, event.id)
    if table := await _find_points_table(session, event):
        check_version(table, values.version)
        table.points = values.points
    else:
        session.add(PointsTable(event_id=event.id, points=values.points))
    await publish_result(session, event)


async def get_championship(session: AsyncSession, event: Event) -> Series | Event:
    """An event outside any series is a championship of one round."""
    return await get_entity(session, Series, event.series_id) if event.series_id else event


async def get_standings_view(
    session: AsyncSession,
    championship: Series | Event,
    key: Hashable,
    render: Callable[[Standings], bytes],
) -> EncodedBody:
    """`key` must identify `render`."""
    column = Event.series_id if isinstance(championship, Series) else Event.id
    rows = await session.execute(
        select(Event, PointsTable.points)
        .outerjoin(PointsTable)
        .where(column == championship.id, Event.status != EventStatus.DRAFT)
        .order_by(Event.start_date, Event.id)
    )
    scoring_events = [(event, points or DEFAULT_POINTS) for event, points in rows if points != []]

    async def compute_content() -> bytes:
        rounds = [
            Round(
                StandingsRound(event_id=event.id, name=event.name, status=event.status),
                await get_snapshot(session, event),
                points,
            )
            for event, points in scoring_events
        ]
        return await asyncio.to_thread(lambda: render(build_standings(championship.name, rounds)))

    version = (
        championship.version,
        *((event.id, event.version, event.results_version) for event, _ in scoring_events),
    )
    return await get_cached_body((championship.id, "standings", key), version, compute_content)


async def _find_points_table(session: AsyncSession, event: Event) -> PointsTable | None:
    tables = await session.scalars(select(PointsTable).where(PointsTable.event_id == event.id))
    return tables.one_or_none()
