"""Reads registrations in the three levels of detail that the API returns."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, inspect, select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.auth.models import User
from dustline.competitors.models import Competitor
from dustline.core.database import fetch_dicts, get_entity
from dustline.core.settings import Settings
from dustline.events.models import Category, Event, EventStatus
from dustline.media.storage import PublicFile, get_media_url
from dustline.registrations.models import Registration
from dustline.registrations.race_numbers import suggest_race_number
from dustline.registrations.schemas import (
    RegistrationCounts,
    RegistrationProgress,
    RegistrationRead,
    RegistrationSummary,
)

_ATTRIBUTE_NAMES = (*inspect(Registration).columns.keys(), "total", "amount_due", "vehicle")


def _select_registrations(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Select `columns`, the category and the race number of each registration, oldest first."""
    return (
        select(
            *columns,
            Category.name.label("category_name"),
            Category.colour.label("category_colour"),
            Competitor.race_number,
        )
        .select_from(Registration)
        .join(Category, Category.id == Registration.category_id)
        .outerjoin(Competitor, Competitor.id == Registration.competitor_id)
        .order_by(Registration.submitted_at, Registration.id)
    )


async def _load_values(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[dict[str, Any]]:
    """Return every value of each registration. A schema picks those it exposes."""
    result = await session.execute(
        _select_registrations(
            Registration,
            Event.name.label("event_name"),
            Event.start_date.label("event_start_date"),
            Event.end_date.label("event_end_date"),
            Event.registration_open,
            Event.payment_instructions,
        )
        .join(Event, Event.id == Registration.event_id)
        .where(*conditions)
    )
    return [
        row._asdict() | {name: getattr(row.Registration, name) for name in _ATTRIBUTE_NAMES}
        for row in result
    ]


async def list_event_registrations(
    session: AsyncSession, *, event_id: UUID
) -> list[RegistrationSummary]:
    query = _select_registrations(
        Registration.id,
        Registration.event_id,
        Registration.status,
        Registration.name,
        Registration.vehicle.label("vehicle"),
        Registration.category_id,
        Registration.requested_number,
        Registration.submitted_at,
    )
    rows = await fetch_dicts(session, query.where(Registration.event_id == event_id))
    return [RegistrationSummary(**values) for values in rows]


async def list_user_registrations(
    session: AsyncSession, *, user: User
) -> list[RegistrationProgress]:
    rows = await _load_values(
        session, Registration.user_id == user.id, Event.status != EventStatus.DRAFT
    )
    return [RegistrationProgress(**values) for values in reversed(rows)]


async def count_registrations(session: AsyncSession, *, event_id: UUID) -> RegistrationCounts:
    result = await session.execute(
        select(Registration.status, func.count())
        .where(Registration.event_id == event_id)
        .group_by(Registration.status)
    )
    return RegistrationCounts(**{status.value: count for status, count in result})


async def describe_registration(
    settings: Settings, session: AsyncSession, registration: Registration
) -> RegistrationRead:
    [values] = await _load_values(session, Registration.id == registration.id)
    return RegistrationRead(
        **values,
        email=(await get_entity(session, User, registration.user_id)).email,
        photo_url=get_media_url(settings, registration.photo_media_id, PublicFile.THUMBNAIL),
        logistics_options=[UUID(item["id"]) for item in registration.logistics_items],
        suggested_number=await suggest_race_number(session, registration),
    )
