from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dustline.auth.dependencies import Organizer
from dustline.core.database import check_version, get_entity
from dustline.core.dependencies import Session
from dustline.events.dependencies import ExpectedVersion, ManagedEvent, VisibleEvent
from dustline.events.models import LogisticsOption
from dustline.events.repeats import find_created_row
from dustline.logistics import service
from dustline.logistics.schemas import (
    LogisticsOptionCreate,
    LogisticsOptionRead,
    LogisticsOptionUpdate,
)

LogisticsOptionId = Annotated[UUID, Path(alias="optionId")]

router = APIRouter(tags=["logistics"])


@router.get("/events/{eventId}/logistics-options")
async def list_logistics_options(
    session: Session, event: VisibleEvent
) -> list[LogisticsOptionRead]:
    options = await service.list_logistics_options(session, event_id=event.id)
    return [LogisticsOptionRead.model_validate(option) for option in options]


@router.post("/events/{eventId}/logistics-options", status_code=201)
async def create_logistics_option(
    session: Session, organizer: Organizer, event: ManagedEvent, body: LogisticsOptionCreate
) -> LogisticsOptionRead:
    if option := await find_created_row(session, LogisticsOption, body, event.id):
        return await update_logistics_option(
            session, organizer, option.id, body.build_update(LogisticsOptionUpdate)
        )
    option = await service.create_logistics_option(session, event_id=event.id, body=body)
    return LogisticsOptionRead.model_validate(option)


@router.patch("/logistics-options/{optionId}")
async def update_logistics_option(
    session: Session,
    _organizer: Organizer,
    option_id: LogisticsOptionId,
    body: LogisticsOptionUpdate,
) -> LogisticsOptionRead:
    option = await service.update_logistics_option(session, option_id=option_id, body=body)
    return LogisticsOptionRead.model_validate(option)


@router.delete("/logistics-options/{optionId}", status_code=204)
async def delete_logistics_option(
    session: Session,
    _organizer: Organizer,
    option_id: LogisticsOptionId,
    version: ExpectedVersion = None,
) -> None:
    check_version(await get_entity(session, LogisticsOption, option_id), version)
    await service.delete_logistics_option(session, option_id=option_id)
