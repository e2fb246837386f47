from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dustline.auth.dependencies import Organizer
from dustline.core.database import check_version, get_entity
from dustline.core.dependencies import Session
from dustline.events.dependencies import ExpectedVersion, ManagedEvent, VisibleEvent
from dustline.events.models import ScheduleItem
from dustline.events.repeats import find_created_row
from dustline.schedule import service
from dustline.schedule.schemas import ScheduleItemCreate, ScheduleItemRead, ScheduleItemUpdate

ScheduleItemId = Annotated[UUID, Path(alias="itemId")]

router = APIRouter(tags=["schedule"])


@router.get("/events/{eventId}/schedule-items")
async def list_schedule_items(session: Session, event: VisibleEvent) -> list[ScheduleItemRead]:
    items = await service.list_schedule_items(session, event_id=event.id)
    return [ScheduleItemRead.model_validate(item) for item in items]


@router.post("/events/{eventId}/schedule-items", status_code=201)
async def create_schedule_item(
    session: Session, organizer: Organizer, event: ManagedEvent, body: ScheduleItemCreate
) -> ScheduleItemRead:
    if item := await find_created_row(session, ScheduleItem, body, event.id):
        return await update_schedule_item(
            session, organizer, item.id, body.build_update(ScheduleItemUpdate)
        )
    item = await service.create_schedule_item(session, event_id=event.id, body=body)
    return ScheduleItemRead.model_validate(item)


@router.patch("/schedule-items/{itemId}")
async def update_schedule_item(
    session: Session, _organizer: Organizer, item_id: ScheduleItemId, body: ScheduleItemUpdate
) -> ScheduleItemRead:
    item = await service.update_schedule_item(session, item_id=item_id, body=body)
    return ScheduleItemRead.model_validate(item)


@router.delete("/schedule-items/{itemId}", status_code=204)
async def delete_schedule_item(
    session: Session,
    _organizer: Organizer,
    item_id: ScheduleItemId,
    version: ExpectedVersion = None,
) -> None:
    check_version(await get_entity(session, ScheduleItem, item_id), version)
    await service.delete_schedule_item(session, item_id=item_id)
