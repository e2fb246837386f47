from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.categories.schemas import CategoryCreate, CategoryUpdate
from dustline.competitors.models import Competitor
from dustline.core.database import get_entity
from dustline.core.errors import ConflictError
from dustline.events.editing import (
    announce_change,
    apply_update,
    check_capacity,
    delete_unless_referenced,
    lock_event,
)
from dustline.events.models import Category
from dustline.registrations.models import Registration

MAX_CATEGORY_COUNT = 50


async def list_categories(session: AsyncSession, *, event_id: UUID) -> Sequence[Category]:
    query = select(Category).where(Category.event_id == event_id)
    return (await session.scalars(query.order_by(Category.sort_index, Category.name))).all()


def _check_name_is_free(name: str, other_categories: Sequence[Category]) -> None:
    if any(category.name.casefold() == name.casefold() for category in other_categories):
        raise ConflictError(
            "category_name_taken",
            f"name={name!r} is used by another category of the event",
            fields={"name": "category_name_taken"},
        )


async def create_category(
    session: AsyncSession, *, event_id: UUID, body: CategoryCreate
) -> Category:
    await check_capacity(session, Category, event_id, max_count=MAX_CATEGORY_COUNT)
    categories = await list_categories(session, event_id=event_id)
    _check_name_is_free(body.name, categories)
    sort_index = categories[-1].sort_index + 1 if categories else 0
    category = Category(event_id=event_id, sort_index=sort_index, **dict(body))
    session.add(category)
    await announce_change(session, event_id, "categories", affects_results=True)
    return category


async def update_category(
    session: AsyncSession, *, category_id: UUID, body: CategoryUpdate
) -> Category:
    category = await get_entity(session, Category, category_id)
    await lock_event(session, category.event_id)
    categories = await list_categories(session, event_id=category.event_id)
    apply_update(category, body)
    _check_name_is_free(category.name, [other for other in categories if other is not category])
    await announce_change(session, category.event_id, "categories", affects_results=True)
    return category


async def delete_category(session: AsyncSession, *, category_id: UUID) -> None:
    category = await get_entity(session, Category, category_id)
    await lock_event(session, category.event_id)
    dependents = {
        "category_has_competitors": Competitor.category_id == category.id,
        "category_has_registrations": Registration.category_id == category.id,
    }
    await delete_unless_referenced(session, category, dependents)
    await announce_change(session, category.event_id, "categories", affects_results=True)
