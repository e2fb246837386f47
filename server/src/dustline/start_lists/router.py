from fastapi import APIRouter

from dustline.competitors.dependencies import CompetitorId
from dustline.core.dependencies import Session
from dustline.stages.dependencies import ManagedStage, VisibleStage
from dustline.start_lists import service
from dustline.start_lists.schemas import StartListCreate, StartListRead, StartTimeWrite

router = APIRouter(prefix="/stages/{stageId}/start-list", tags=["start_lists"])


@router.get("", tags=["competitors"])
async def get_start_list(session: Session, stage: VisibleStage) -> StartListRead:
    return await service.load_start_list(session, stage=stage)


@router.put("")
async def generate_start_list(
    session: Session, stage: ManagedStage, plan: StartListCreate
) -> StartListRead:
    await service.generate_start_list(session, stage=stage, plan=plan)
    return await service.load_start_list(session, stage=stage)


@router.put("/{competitorId}")
async def set_start_time(
    session: Session, stage: ManagedStage, competitor_id: CompetitorId, values: StartTimeWrite
) -> StartListRead:
    await service.set_start_time(session, stage=stage, competitor_id=competitor_id, values=values)
    return await service.load_start_list(session, stage=stage)
