from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from dustline.auth.dependencies import Organizer, Viewer
from dustline.core.database import get_entity
from dustline.core.dependencies import Session
from dustline.events.access import get_visible_child
from dustline.stages.models import Stage

StageId = Annotated[UUID, Path(alias="stageId")]


async def load_visible_stage(session: Session, viewer: Viewer, stage_id: StageId) -> Stage:
    return await get_visible_child(session, viewer, Stage, stage_id)


async def load_managed_stage(session: Session, _organizer: Organizer, stage_id: StageId) -> Stage:
    return await get_entity(session, Stage, stage_id)


VisibleStage = Annotated[Stage, Depends(load_visible_stage)]
ManagedStage = Annotated[Stage, Depends(load_managed_stage)]
