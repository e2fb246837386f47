from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from dustline.auth.dependencies import Organizer, Viewer
from dustline.competitors.models import Competitor
from dustline.core.database import get_entity
from dustline.core.dependencies import Session
from dustline.events.access import get_visible_child

CompetitorId = Annotated[UUID, Path(alias="competitorId")]


async def load_visible_competitor(
    session: Session, viewer: Viewer, competitor_id: CompetitorId
) -> Competitor:
    return await get_visible_child(session, viewer, Competitor, competitor_id)


async def load_managed_competitor(
    session: Session, _organizer: Organizer, competitor_id: CompetitorId
) -> Competitor:
    return await get_entity(session, Competitor, competitor_id)


VisibleCompetitor = Annotated[Competitor, Depends(load_visible_competitor)]
ManagedCompetitor = Annotated[Competitor, Depends(load_managed_competitor)]
