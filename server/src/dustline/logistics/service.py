from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.database import get_entity
from dustline.events.editing import (
    announce_change,
    apply_update,
    check_capacity,
    delete_unless_referenced,
)
from dustline.events.models import LogisticsOption
from dustline.logistics.schemas import LogisticsOptionCreate, LogisticsOptionUpdate
from dustline.registrations.models import Registration

MAX_OPTION_COUNT = 50


async def list_logistics_options(
    session: AsyncSession, *, event_id: UUID
) -> Sequence[LogisticsOption]:
    query = (
        select(LogisticsOption)
        .where(LogisticsOption.event_id == event_id)
        .order_by(LogisticsOption.sort_index, LogisticsOption.name)
    )
    return (await session.scalars(query)).all()


async def create_logistics_option(
    session: AsyncSession, *, event_id: UUID, body: LogisticsOptionCreate
) -> LogisticsOption:
    await check_capacity(session, LogisticsOption, event_id, max_count=MAX_OPTION_COUNT)
    options = await list_logistics_options(session, event_id=event_id)
    sort_index = options[-1].sort_index + 1 if options else 0
    option = LogisticsOption(event_id=event_id, sort_index=sort_index, **dict(body))
    session.add(option)
    await announce_change(session, event_id, "logistics")
    return option


async def update_logistics_option(
    session: AsyncSession, *, option_id: UUID, body: LogisticsOptionUpdate
) -> LogisticsOption:
    option = await get_entity(session, LogisticsOption, option_id)
    apply_update(option, body)
    await announce_change(session, option.event_id, "logistics")
    return option


async def delete_logistics_option(session: AsyncSession, *, option_id: UUID) -> None:
    option = await get_entity(session, LogisticsOption, option_id)
    is_chosen = Registration.logistics_items.contains([{"id": str(option.id)}])
    dependents = {"logistics_option_has_registrations": is_chosen}
    await delete_unless_referenced(session, option, dependents)
    await announce_change(session, option.event_id, "logistics")
