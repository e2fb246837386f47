"""Serves views of an event's snapshot, each computed once per change."""

import asyncio
from collections.abc import Callable, Hashable
from functools import partial

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.events.models import Event, EventStatus
from dustline.results.cache import EncodedBody, VersionedCache, get_cached_body
from dustline.results.schemas import EventLeader
from dustline.results.snapshot import EventSnapshot, get_snapshot
from dustline.results.tables import find_leader

MAX_LEADER_COUNT = 30

_leaders: VersionedCache[EventLeader | None] = VersionedCache(10 * MAX_LEADER_COUNT)


async def get_rendered_view(
    session: AsyncSession, event: Event, key: Hashable, render: Callable[[EventSnapshot], bytes]
) -> EncodedBody:
    """`key` must identify `render` and its arguments within the event."""

    async def compute_content() -> bytes:
        return await asyncio.to_thread(render, await get_snapshot(session, event))

    version = (event.version, event.results_version)
    return await get_cached_body((event.id, key), version, compute_content)


async def get_json_view(
    session: AsyncSession, event: Event, key: Hashable, build: Callable[[EventSnapshot], BaseModel]
) -> EncodedBody:
    return await get_rendered_view(
        session, event, key, lambda snapshot: build(snapshot).model_dump_json().encode()
    )


async def list_event_leaders(session: AsyncSession) -> list[EventLeader]:
    """Return the leaders of the newest live and finished events; one query once cached."""
    events = await session.scalars(
        select(Event)
        .where(Event.status.in_([EventStatus.LIVE, EventStatus.FINISHED]))
        .order_by(Event.start_date.desc())
        .limit(MAX_LEADER_COUNT)
    )
    leaders = [
        await _leaders.get_value(
            event.id, event.results_version, partial(_compute_leader, session, event)
        )
        for event in events.all()
    ]
    return [leader for leader in leaders if leader]


async def _compute_leader(session: AsyncSession, event: Event) -> EventLeader | None:
    return await asyncio.to_thread(find_leader, await get_snapshot(session, event), event.id)
