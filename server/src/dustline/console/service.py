from sqlalchemy import ColumnElement, ScalarSelect, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.console.schemas import (
    ChecklistItem,
    ChecklistKey,
    ConsoleSummary,
    EventCounts,
    WaitingCount,
)
from dustline.events.models import Category, Event, LogisticsOption, ScheduleItem
from dustline.registrations.models import Registration, RegistrationStatus
from dustline.routes.models import Route
from dustline.stages.models import Stage, StageStatus

WAITING_STATUSES = (RegistrationStatus.SUBMITTED, RegistrationStatus.PAID)


async def list_waiting_counts(session: AsyncSession) -> list[WaitingCount]:
    query = (
        select(Registration.event_id, func.count().label("registration_count"))
        .where(Registration.status.in_(WAITING_STATUSES))
        .group_by(Registration.event_id)
    )
    return [WaitingCount.model_validate(row) for row in await session.execute(query)]


def _select_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).scalar_subquery()


async def summarize_event(session: AsyncSession, *, event: Event) -> ConsoleSummary:
    is_held_stage = (Stage.event_id == event.id) & (Stage.status != StageStatus.CANCELLED)
    has_route = exists().where(Route.stage_id == Stage.id)
    query = select(
        _select_count(Category.event_id == event.id).label("category_count"),
        _select_count(LogisticsOption.event_id == event.id).label("logistics_option_count"),
        _select_count(ScheduleItem.event_id == event.id).label("schedule_item_count"),
        _select_count(is_held_stage).label("stage_count"),
        _select_count(is_held_stage & ~has_route).label("missing_route_count"),
    )
    counts = EventCounts.model_validate((await session.execute(query)).one())
    return ConsoleSummary(**dict(counts), checklist=_build_checklist(event, counts))


def _build_checklist(event: Event, counts: EventCounts) -> list[ChecklistItem]:
    completion = {
        ChecklistKey.CATEGORIES: counts.category_count > 0,
        ChecklistKey.STAGES: counts.stage_count > 0,
        ChecklistKey.ROUTES: counts.stage_count > 0 and counts.missing_route_count == 0,
        ChecklistKey.COVER: event.cover_media_id is not None,
        ChecklistKey.INFO: event.info_html != "",
        ChecklistKey.RULEBOOK: bool(event.rulebook_media_id or event.rulebook_url),
        ChecklistKey.SCHEDULE: counts.schedule_item_count > 0,
        ChecklistKey.EMERGENCY_PHONE: event.emergency_phone is not None,
        ChecklistKey.REGISTRATION: event.registration_open,
    }
    if event.entry_fee > 0:
        completion[ChecklistKey.PAYMENT_INSTRUCTIONS] = event.payment_instructions != ""
    return [ChecklistItem(key=key, is_done=is_done) for key, is_done in completion.items()]
