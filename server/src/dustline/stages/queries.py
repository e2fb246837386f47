from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.routes.models import Route
from dustline.stages.models import Stage
from dustline.stages.schemas import StageRead


async def _select_stages(session: AsyncSession, condition: ColumnElement[bool]) -> list[StageRead]:
    query = (
        select(*Stage.__table__.c, Route.id.label("route_id"), Route.length_km)
        .outerjoin(Route, Route.stage_id == Stage.id)
        .where(condition)
        .order_by(Stage.number)
    )
    return [StageRead.model_validate(row) for row in await session.execute(query)]


async def list_stages(session: AsyncSession, *, event_ids: Collection[UUID]) -> list[StageRead]:
    return await _select_stages(session, Stage.event_id.in_(event_ids))


async def describe_stage(session: AsyncSession, stage: Stage) -> StageRead:
    [description] = await _select_stages(session, Stage.id == stage.id)
    return description
