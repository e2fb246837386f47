from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.database import get_entity
from dustline.events.editing import announce_change, apply_update, check_capacity
from dustline.events.models import ScheduleItem
from dustline.schedule.schemas import ScheduleItemCreate, ScheduleItemUpdate

MAX_ITEM_COUNT = 300


async def list_schedule_items(session: AsyncSession, *, event_id: UUID) -> Sequence[ScheduleItem]:
    query = (
        select(ScheduleItem)
        .where(ScheduleItem.event_id == event_id)
        .order_by(ScheduleItem.day, ScheduleItem.start_time, ScheduleItem.title)
    )
    return (await session.scalars(query)).all()


async def create_schedule_item(
    session: AsyncSession, *, event_id: UUID, body: ScheduleItemCreate
) -> ScheduleItem:
    await check_capacity(session, ScheduleItem, event_id, max_count=MAX_ITEM_COUNT)
    item = ScheduleItem(event_id=event_id, **dict(body))
    session.add(item)
    await announce_change(session, event_id, "schedule")
    return item


async def update_schedule_item(
    session: AsyncSession, *, item_id: UUID, body: ScheduleItemUpdate
) -> ScheduleItem:
    item = await get_entity(session, ScheduleItem, item_id)
    apply_update(item, body)
    await announce_change(session, item.event_id, "schedule")
    return item


async def delete_schedule_item(session: AsyncSession, *, item_id: UUID) -> None:
    item = await get_entity(session, ScheduleItem, item_id)
    await session.delete(item)
    await announce_change(session, item.event_id, "schedule")
