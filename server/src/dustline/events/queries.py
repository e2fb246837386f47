"""Builds event responses in the same number of queries for one event or many."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.context import AppContext
from dustline.events.models import Event, EventStatus, Series
from dustline.events.schemas import EventRead, EventSeries, EventSummary
from dustline.media.storage import PublicFile, get_media_url
from dustline.stages.current import find_current_stage
from dustline.stages.models import StageStatus
from dustline.stages.queries import list_stages

MAX_LISTED_EVENT_COUNT = 500


async def list_events(
    context: AppContext, session: AsyncSession, *, include_drafts: bool
) -> list[EventSummary]:
    """The latest events, newest first."""
    query = select(Event).order_by(Event.start_date.desc(), Event.id).limit(MAX_LISTED_EVENT_COUNT)
    if not include_drafts:
        query = query.where(Event.status != EventStatus.DRAFT)
    return await _summarize_events(context, session, (await session.scalars(query)).all())


async def describe_event(context: AppContext, session: AsyncSession, event: Event) -> EventRead:
    [summary] = await _summarize_events(context, session, [event])
    return EventRead(
        **dict(summary),
        live_at=event.live_at,
        finished_at=event.finished_at,
        payment_instructions=event.payment_instructions,
        emergency_phone=event.emergency_phone,
        cover_media_id=event.cover_media_id,
        rulebook_media_id=event.rulebook_media_id,
    )


async def _summarize_events(
    context: AppContext, session: AsyncSession, events: Sequence[Event]
) -> list[EventSummary]:
    event_ids = [event.id for event in events]
    series_by_event = await _load_series(session, events)
    competitor_counts = await _count_competitors(session, event_ids)
    stages_by_event = defaultdict(list)
    for stage in await list_stages(session, event_ids=event_ids):
        stages_by_event[stage.event_id].append(stage)

    def summarize_event(event: Event) -> EventSummary:
        stages = stages_by_event[event.id]
        lengths_km = [s.length_km or 0 for s in stages if s.status != StageStatus.CANCELLED]
        upload_url = get_media_url(context.settings, event.rulebook_media_id, PublicFile.DOCUMENT)
        return EventSummary(
            id=event.id,
            name=event.name,
            location=event.location,
            start_date=event.start_date,
            end_date=event.end_date,
            time_zone=event.time_zone,
            status=event.status,
            registration_open=event.registration_open,
            entry_fee=event.entry_fee,
            currency=event.currency,
            info_html=event.info_html,
            rulebook_url=upload_url or event.rulebook_url,
            cover_url=get_media_url(context.settings, event.cover_media_id, PublicFile.IMAGE),
            series_id=event.series_id,
            series=series_by_event.get(event.id),
            stage_count=sum(stage.number > 0 for stage in stages),
            current_stage=find_current_stage(event, stages, context.get_time()),
            total_length_km=sum(lengths_km),
            competitor_count=competitor_counts.get(event.id, 0),
            version=event.version,
        )

    return [summarize_event(event) for event in events]


async def _load_series(session: AsyncSession, events: Sequence[Event]) -> dict[UUID, EventSeries]:
    """Maps the id of each event that belongs to a series to its round in that series."""
    is_published = Event.status != EventStatus.DRAFT
    published_count = func.count().filter(is_published)
    query = (
        select(
            Event.id,
            is_published,
            Series,
            published_count.over(partition_by=Series.id, order_by=(Event.start_date, Event.id)),
            published_count.over(partition_by=Series.id),
        )
        .join(Series, Series.id == Event.series_id)
        .where(Series.id.in_({event.series_id for event in events if event.series_id}))
    )
    return {
        event_id: EventSeries(
            id=series.id, name=series.name, round=number if is_round else None, round_count=count
        )
        for event_id, is_round, series, number, count in await session.execute(query)
    }


async def _count_competitors(session: AsyncSession, event_ids: list[UUID]) -> dict[UUID, int]:
    query = (
        select(Competitor.event_id, func.count())
        .where(Competitor.event_id.in_(event_ids))
        .group_by(Competitor.event_id)
    )
    return {event_id: count for event_id, count in await session.execute(query)}  # noqa: C416
