from dataclasses import replace
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, UploadFile

from dustline.auth.dependencies import Organizer
from dustline.competitors.dependencies import CompetitorId, VisibleCompetitor
from dustline.core.dependencies import Context, Session
from dustline.core.schemas import MAX_INTEGER
from dustline.spreadsheets.limits import MAX_FILE_BYTES
from dustline.stages.dependencies import ManagedStage
from dustline.timing import importing, queries, service
from dustline.timing.ledger import ChangeOrigin
from dustline.timing.schemas import (
    PenaltyCreate,
    PenaltyRead,
    StageStatusWrite,
    StageTimeRead,
    StageTimeWrite,
    TimeImportReport,
    TimingChangePage,
    TimingSheet,
)

router = APIRouter(tags=["timing"])


async def get_change_origin(context: Context, organizer: Organizer) -> ChangeOrigin:
    return ChangeOrigin(author_id=organizer.id, created_at=context.get_time())


Origin = Annotated[ChangeOrigin, Depends(get_change_origin)]


@router.get("/stages/{stageId}/times", tags=["competitors", "start_lists"])
async def get_timing_sheet(session: Session, stage: ManagedStage) -> TimingSheet:
    return await queries.load_timing_sheet(session, stage=stage)


@router.put("/stages/{stageId}/times/{competitorId}", tags=["results", "championship"])
async def save_stage_time(
    session: Session,
    stage: ManagedStage,
    competitor_id: CompetitorId,
    values: StageTimeWrite,
    origin: Origin,
) -> StageTimeRead:
    return await service.save_stage_time(
        session, stage=stage, competitor_id=competitor_id, values=values, origin=origin
    )


@router.delete(
    "/stages/{stageId}/times/{competitorId}", status_code=204, tags=["results", "championship"]
)
async def delete_stage_time(
    session: Session,
    stage: ManagedStage,
    competitor_id: CompetitorId,
    origin: Origin,
    version: Annotated[int | None, Query(ge=0, le=MAX_INTEGER)] = None,
) -> None:
    await service.delete_stage_time(
        session, stage=stage, competitor_id=competitor_id, version=version, origin=origin
    )


@router.post("/stages/{stageId}/times/import", tags=["results", "championship"])
async def import_stage_times(
    session: Session,
    stage: ManagedStage,
    file: UploadFile,
    origin: Origin,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
    checksum: Annotated[str | None, Query(max_length=64)] = None,
) -> TimeImportReport:
    """A dry run reports problems with status 200; a real import refuses them with 422."""
    content = await file.read(MAX_FILE_BYTES + 1)
    origin = replace(origin, is_imported=True)
    if dry_run:
        return await importing.preview_time_import(
            session, stage=stage, content=content, origin=origin
        )
    return await importing.apply_time_import(
        session, stage=stage, content=content, expected_checksum=checksum, origin=origin
    )


@router.get("/competitors/{competitorId}/penalties")
async def list_penalties(session: Session, competitor: VisibleCompetitor) -> list[PenaltyRead]:
    penalties = await service.list_penalties(session, competitor_id=competitor.id)
    return [PenaltyRead.model_validate(penalty) for penalty in penalties]


@router.post("/stages/{stageId}/penalties", status_code=201, tags=["results", "championship"])
async def create_penalty(
    session: Session, stage: ManagedStage, values: PenaltyCreate, origin: Origin
) -> PenaltyRead:
    penalty = await service.create_penalty(session, stage=stage, values=values, origin=origin)
    return PenaltyRead.model_validate(penalty)


@router.delete(
    "/stages/{stageId}/penalties/{penaltyId}", status_code=204, tags=["results", "championship"]
)
async def delete_penalty(
    session: Session,
    stage: ManagedStage,
    penalty_id: Annotated[UUID, Path(alias="penaltyId")],
    origin: Origin,
) -> None:
    await service.delete_penalty(session, stage=stage, penalty_id=penalty_id, origin=origin)


@router.put("/stages/{stageId}/status", status_code=204, tags=["results", "championship", "stages"])
async def set_stage_status(
    session: Session, stage: ManagedStage, values: StageStatusWrite, origin: Origin
) -> None:
    await service.set_stage_status(session, stage=stage, values=values, origin=origin)


@router.get("/stages/{stageId}/changes")
async def list_timing_changes(
    session: Session,
    stage: ManagedStage,
    before_id: Annotated[int | None, Query(alias="beforeId", ge=0, le=2**53)] = None,
) -> TimingChangePage:
    return await queries.load_change_page(session, stage=stage, before_id=before_id)
