from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.database import compare_versions, get_entity
from dustline.events.models import Category, Event
from dustline.realtime.publishing import publish_change
from dustline.results.snapshot import get_snapshot
from dustline.stages.models import Stage
from dustline.start_lists.models import StartList, StartTime
from dustline.start_lists.ordering import order_starters, resolve_start_time
from dustline.start_lists.schemas import (
    StartListCreate,
    StartListRead,
    StartListRow,
    StartTimeWrite,
)
from dustline.timing.service import check_competitor_entered


async def load_start_list(session: AsyncSession, *, stage: Stage) -> StartListRead:
    event = await get_entity(session, Event, stage.event_id)
    version = await session.scalar(select(StartList.version).where(StartList.stage_id == stage.id))
    rows = await session.execute(
        select(
            StartTime.competitor_id,
            StartTime.start_at,
            Competitor.race_number,
            Competitor.name,
            Competitor.vehicle,
            Competitor.category_id,
            Category.colour,
        )
        .join_from(StartTime, Competitor)
        .join(Category)
        .where(StartTime.stage_id == stage.id)
        .order_by(StartTime.start_at, Competitor.race_number)
    )
    return StartListRead(
        version=version or 0,
        time_zone=event.time_zone,
        rows=[StartListRow.model_validate(row._asdict()) for row in rows],
    )


async def generate_start_list(
    session: AsyncSession, *, stage: Stage, plan: StartListCreate
) -> None:
    event = await get_entity(session, Event, stage.event_id)
    snapshot = await get_snapshot(session, event)
    await _begin_edit(session, stage, plan.version)
    local_start = datetime.combine(stage.date, plan.first_start_time, ZoneInfo(event.time_zone))
    await session.execute(delete(StartTime).where(StartTime.stage_id == stage.id))
    session.add_all(
        StartTime(
            stage_id=stage.id,
            competitor_id=snapshot.competitors[race_number].id,
            start_at=local_start.astimezone(UTC) + timedelta(seconds=index * plan.interval_s),
        )
        for index, race_number in enumerate(order_starters(snapshot, stage.number, plan))
    )


async def set_start_time(
    session: AsyncSession, *, stage: Stage, competitor_id: UUID, values: StartTimeWrite
) -> None:
    await check_competitor_entered(session, stage, competitor_id)
    await _begin_edit(session, stage, values.version)
    await session.execute(
        delete(StartTime).where(
            StartTime.stage_id == stage.id, StartTime.competitor_id == competitor_id
        )
    )
    if values.start_time is None:
        return
    zone = ZoneInfo((await get_entity(session, Event, stage.event_id)).time_zone)
    first_start_at = await session.scalar(
        select(func.min(StartTime.start_at)).where(StartTime.stage_id == stage.id)
    )
    near = first_start_at or datetime.combine(stage.date, values.start_time, zone)
    start_at = resolve_start_time(values.start_time, near=near, zone=zone)
    session.add(StartTime(stage_id=stage.id, competitor_id=competitor_id, start_at=start_at))


async def _begin_edit(session: AsyncSession, stage: Stage, expected_version: int | None) -> None:
    """Lock the list by incrementing its version, and announce the change on commit."""
    versions = await session.scalars(
        insert(StartList)
        .values(stage_id=stage.id, version=1)
        .on_conflict_do_update(index_elements=["stage_id"], set_={"version": StartList.version + 1})
        .returning(StartList.version)
    )
    compare_versions(versions.one() - 1, expected_version)
    await publish_change(session, stage.event_id, "start_lists")
