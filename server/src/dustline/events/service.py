from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.errors import InvalidFieldError
from dustline.events.editing import announce_change, apply_update, delete_unless_referenced
from dustline.events.models import Event, EventStatus, Series
from dustline.events.schemas import EventCreate, EventUpdate
from dustline.media.models import MediaKind
from dustline.media.service import get_media_of_kind
from dustline.realtime.publishing import ORGANIZERS_ROOM, get_user_room, publish_change
from dustline.registrations.models import Registration
from dustline.stages.models import Stage
from dustline.timing.models import StageTime
from dustline.timing.publishing import announce_series_standings, publish_result
from dustline.tracking.models import LatestPosition


async def create_event(session: AsyncSession, *, body: EventCreate, now: datetime) -> Event:
    await _check_references(session, body)
    event = Event(**dict(body))
    _check_date_order(event)
    _record_status_change(event, now)
    session.add(event)
    await session.flush()
    await publish_change(session, event.id, "events", room=ORGANIZERS_ROOM)
    return event


async def update_event(
    session: AsyncSession, *, event: Event, body: EventUpdate, now: datetime
) -> None:
    await _check_references(session, body)
    previous_status = event.status
    apply_update(event, body)
    _check_date_order(event)
    if event.status != previous_status:
        _record_status_change(event, now)
    # Standings depend on the event's name, dates, series and status.
    await announce_change(session, event.id, "events", affects_results=True)
    if EventStatus.FINISHED in (previous_status, event.status):
        await publish_result(session, event)
        await announce_series_standings(session, event)
    if event.status != previous_status:
        await _announce_status_to_crews(session, event)
    await publish_change(session, event.id, "events", room=ORGANIZERS_ROOM)


async def _announce_status_to_crews(session: AsyncSession, event: Event) -> None:
    """A crew's phone leaves the event's room at the start, to save its signal."""
    query = select(Competitor.user_id).where(Competitor.event_id == event.id)
    for user_id in await session.scalars(query):
        if user_id:
            await publish_change(session, event.id, "events", room=get_user_room(user_id))


async def delete_event(session: AsyncSession, *, event: Event) -> None:
    stage_ids = select(Stage.id).where(Stage.event_id == event.id)
    dependents = {
        "event_has_results": StageTime.stage_id.in_(stage_ids),
        "event_has_fixes": LatestPosition.event_id == event.id,
        "event_has_registrations": Registration.event_id == event.id,
    }
    await delete_unless_referenced(session, event, dependents)
    await announce_change(session, event.id, "events")
    await publish_change(session, event.id, "events", room=ORGANIZERS_ROOM)


def _record_status_change(event: Event, now: datetime) -> None:
    if event.status == EventStatus.LIVE and event.live_at is None:
        event.live_at = now
    event.finished_at = now if event.status == EventStatus.FINISHED else None
    if event.status == EventStatus.FINISHED:
        event.registration_open = False


def _check_date_order(event: Event) -> None:
    if event.end_date < event.start_date:
        message = f"end_date={event.end_date} is before start_date={event.start_date}"
        raise InvalidFieldError("endDate", "end_before_start", message)


async def _check_references(session: AsyncSession, body: EventCreate | EventUpdate) -> None:
    if body.series_id and await session.get(Series, body.series_id) is None:
        message = f"series_id={body.series_id} does not exist"
        raise InvalidFieldError("seriesId", "unknown_series", message)
    if body.cover_media_id:
        await get_media_of_kind(session, body.cover_media_id, MediaKind.IMAGE, field="coverMediaId")
    if body.rulebook_media_id:
        await get_media_of_kind(
            session, body.rulebook_media_id, MediaKind.PDF, field="rulebookMediaId"
        )
