from fastapi import APIRouter

from dustline.core.database import check_version
from dustline.core.dependencies import Session
from dustline.events.dependencies import ExpectedVersion, ManagedEvent, VisibleEvent
from dustline.events.repeats import find_created_row
from dustline.stages import queries, service
from dustline.stages.dependencies import ManagedStage, VisibleStage
from dustline.stages.models import Stage
from dustline.stages.schemas import StageCreate, StageRead, StageUpdate

router = APIRouter(tags=["stages"])


@router.get("/events/{eventId}/stages", tags=["routes"])
async def list_stages(session: Session, event: VisibleEvent) -> list[StageRead]:
    return await queries.list_stages(session, event_ids=[event.id])


@router.post("/events/{eventId}/stages", status_code=201)
async def create_stage(session: Session, event: ManagedEvent, body: StageCreate) -> StageRead:
    if stage := await find_created_row(session, Stage, body, event.id):
        return await update_stage(session, stage, body.build_update(StageUpdate))
    stage = await service.create_stage(session, event_id=event.id, body=body)
    return await queries.describe_stage(session, stage)


@router.get("/stages/{stageId}", tags=["routes"])
async def get_stage(session: Session, stage: VisibleStage) -> StageRead:
    return await queries.describe_stage(session, stage)


@router.patch("/stages/{stageId}")
async def update_stage(session: Session, stage: ManagedStage, body: StageUpdate) -> StageRead:
    await service.update_stage(session, stage=stage, body=body)
    return await queries.describe_stage(session, stage)


@router.delete("/stages/{stageId}", status_code=204)
async def delete_stage(
    session: Session, stage: ManagedStage, version: ExpectedVersion = None
) -> None:
    check_version(stage, version)
    await service.delete_stage(session, stage=stage)
