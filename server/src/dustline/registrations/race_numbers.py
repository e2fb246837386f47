"""A requested number is a wish: only approval assigns one."""

from collections.abc import Set
from itertools import chain
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.competitors.models import Competitor
from dustline.core.field_types import MAX_RACE_NUMBER
from dustline.registrations.models import Registration, RegistrationStatus


async def list_taken_numbers(session: AsyncSession, *, event_id: UUID, user_id: UUID) -> set[int]:
    """Return the numbers that a competitor has, or that another user's open entry requests."""
    assigned = select(Competitor.race_number).where(Competitor.event_id == event_id)
    requested = select(Registration.requested_number).where(
        Registration.event_id == event_id,
        Registration.user_id != user_id,
        Registration.status.in_((RegistrationStatus.SUBMITTED, RegistrationStatus.PAID)),
        Registration.requested_number.is_not(None),
    )
    return set(await session.scalars(union(assigned, requested)))


def find_free_number(taken_numbers: Set[int], *, start: int) -> int:
    """Search upwards from `start`, then from 1. Return `start` when every number is taken."""
    candidates = chain(range(start, MAX_RACE_NUMBER + 1), range(1, start))
    return next((number for number in candidates if number not in taken_numbers), start)


async def suggest_race_number(session: AsyncSession, registration: Registration) -> int:
    """The requested number unless a competitor has it, else the next that nobody has or wants.

    Without a request, the search starts at the category's highest number.
    """
    query = select(Competitor.race_number, Competitor.category_id).where(
        Competitor.event_id == registration.event_id
    )
    category_ids = dict((await session.execute(query)).all())
    start = registration.requested_number
    if start is None:
        start = max(
            (number for number, id_ in category_ids.items() if id_ == registration.category_id),
            default=1,
        )
    elif start not in category_ids:
        return start
    taken_numbers = await list_taken_numbers(
        session, event_id=registration.event_id, user_id=registration.user_id
    )
    return find_free_number(taken_numbers, start=start)
