from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dustline.auth.dependencies import Organizer, Viewer
from dustline.auth.models import is_organizer
from dustline.core.database import check_version, get_entity
from dustline.core.dependencies import Session
from dustline.events.dependencies import ExpectedVersion
from dustline.events.models import Series
from dustline.events.repeats import find_created_row
from dustline.series import service
from dustline.series.schemas import SeriesCreate, SeriesRead, SeriesUpdate

SeriesId = Annotated[UUID, Path(alias="seriesId")]

router = APIRouter(tags=["series"])


@router.get("/series", tags=["events"])
async def list_series(session: Session, viewer: Viewer) -> list[SeriesRead]:
    return await service.list_series(session, include_unpublished=is_organizer(viewer))


@router.post("/series", status_code=201)
async def create_series(session: Session, organizer: Organizer, body: SeriesCreate) -> SeriesRead:
    if series := await find_created_row(session, Series, body):
        return await update_series(session, organizer, series.id, body.build_update(SeriesUpdate))
    return await service.create_series(session, body=body)


@router.patch("/series/{seriesId}")
async def update_series(
    session: Session, _organizer: Organizer, series_id: SeriesId, body: SeriesUpdate
) -> SeriesRead:
    return await service.update_series(session, series_id=series_id, body=body)


@router.delete("/series/{seriesId}", status_code=204)
async def delete_series(
    session: Session, _organizer: Organizer, series_id: SeriesId, version: ExpectedVersion = None
) -> None:
    check_version(await get_entity(session, Series, series_id), version)
    await service.delete_series(session, series_id=series_id)
