from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.database import get_entity
from dustline.events.editing import apply_update, delete_unless_referenced
from dustline.events.models import Event, EventStatus, Series
from dustline.realtime.publishing import publish_change
from dustline.series.schemas import SeriesCreate, SeriesRead, SeriesUpdate


def _select_series() -> Select[UUID, str, int, int]:
    is_round = (Event.series_id == Series.id) & (Event.status != EventStatus.DRAFT)
    return (
        select(Series.id, Series.name, Series.version, func.count(Event.id).label("round_count"))
        .outerjoin(Event, is_round)
        .group_by(Series.id)
    )


async def list_series(session: AsyncSession, *, include_unpublished: bool) -> list[SeriesRead]:
    """The series with the latest round comes first. An unpublished one has no round yet."""
    query = _select_series().order_by(func.max(Event.start_date).desc().nulls_last(), Series.name)
    if not include_unpublished:
        query = query.having(func.count(Event.id) > 0)
    return [SeriesRead.model_validate(row) for row in await session.execute(query)]


async def _announce_series(session: AsyncSession, series: Series) -> SeriesRead:
    await session.flush()
    await publish_change(session, None, "series")
    rows = await session.execute(_select_series().where(Series.id == series.id))
    return SeriesRead.model_validate(rows.one())


async def create_series(session: AsyncSession, *, body: SeriesCreate) -> SeriesRead:
    series = Series(id=body.id, name=body.name)
    session.add(series)
    return await _announce_series(session, series)


async def update_series(
    session: AsyncSession, *, series_id: UUID, body: SeriesUpdate
) -> SeriesRead:
    series = await get_entity(session, Series, series_id)
    apply_update(series, body)
    return await _announce_series(session, series)


async def delete_series(session: AsyncSession, *, series_id: UUID) -> None:
    """The series' events remain. Finished rounds have awarded points, so they prevent it."""
    series = await get_entity(session, Series, series_id)
    is_finished_round = (Event.series_id == series.id) & (Event.status == EventStatus.FINISHED)
    await delete_unless_referenced(session, series, {"series_has_standings": is_finished_round})
    await publish_change(session, None, "series")
