"""What the timing console reads."""

from sqlalchemy import and_, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dustline.auth.models import User
from dustline.competitors.models import Competitor
from dustline.core.database import get_entity
from dustline.events.models import Category, Event
from dustline.stages.models import Stage, StageStatus
from dustline.start_lists.models import StartTime
from dustline.timing.models import Penalty, StageTime, TimingChange
from dustline.timing.schemas import TimingChangePage, TimingChangeRead, TimingSheet, TimingSheetRow
from dustline.timing.status import TimeStatus

CHANGE_PAGE_SIZE = 100
AUTHOR_NAME = func.coalesce(func.nullif(User.display_name, ""), User.email).label("author_name")


async def load_timing_sheet(session: AsyncSession, *, stage: Stage) -> TimingSheet:
    event = await get_entity(session, Event, stage.event_id)
    earlier_time = aliased(StageTime)
    has_retired = exists().where(
        earlier_time.competitor_id == Competitor.id,
        earlier_time.status != TimeStatus.FINISHED,
        earlier_time.stage_id == Stage.id,
        Stage.number < stage.number,
        Stage.status != StageStatus.CANCELLED,
    )
    penalty_ms = select(func.coalesce(func.sum(Penalty.duration_ms), 0)).where(
        Penalty.stage_id == stage.id, Penalty.competitor_id == Competitor.id
    )
    rows = await session.execute(
        select(
            Competitor.id.label("competitor_id"),
            Competitor.race_number,
            Competitor.name,
            Competitor.category_id,
            Category.colour,
            StartTime.start_at,
            has_retired.label("has_retired"),
            StageTime.status,
            StageTime.time_ms,
            penalty_ms.label("penalty_ms"),
            func.coalesce(StageTime.version, 0).label("version"),
            AUTHOR_NAME,
        )
        .join_from(Competitor, Category)
        .outerjoin(
            StartTime,
            and_(StartTime.competitor_id == Competitor.id, StartTime.stage_id == stage.id),
        )
        .outerjoin(
            StageTime,
            and_(StageTime.competitor_id == Competitor.id, StageTime.stage_id == stage.id),
        )
        .outerjoin(User, User.id == StageTime.author_id)
        .where(Competitor.event_id == event.id)
        .order_by(Competitor.race_number)
    )
    return TimingSheet(
        stage_id=stage.id,
        event_id=event.id,
        number=stage.number,
        name=stage.name,
        status=stage.status,
        version=stage.version,
        time_zone=event.time_zone,
        rows=[TimingSheetRow.model_validate(row._asdict()) for row in rows],
    )


async def load_change_page(
    session: AsyncSession, *, stage: Stage, before_id: int | None
) -> TimingChangePage:
    query = (
        select(
            *TimingChange.__table__.columns,
            Competitor.race_number,
            Competitor.name.label("competitor_name"),
            Category.colour,
            AUTHOR_NAME,
        )
        .select_from(TimingChange)
        .outerjoin(Competitor, Competitor.id == TimingChange.competitor_id)
        .outerjoin(Category, Category.id == Competitor.category_id)
        .outerjoin(User, User.id == TimingChange.author_id)
        .where(TimingChange.stage_id == stage.id)
        .order_by(TimingChange.id.desc())
        .limit(CHANGE_PAGE_SIZE + 1)
    )
    if before_id is not None:
        query = query.where(TimingChange.id < before_id)
    changes = [TimingChangeRead.model_validate(row) for row in await session.execute(query)]
    items = changes[:CHANGE_PAGE_SIZE]
    return TimingChangePage(
        items=items, next_before_id=items[-1].id if len(changes) > len(items) else None
    )
