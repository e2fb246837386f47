from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.errors import InvalidFieldError
from dustline.events.models import Category


async def check_category_reference(
    session: AsyncSession, event_id: UUID, category_id: UUID
) -> None:
    """Refuse a request's `categoryId` unless it names a category of the event."""
    category = await session.get(Category, category_id)
    if category is None or category.event_id != event_id:
        message = f"category_id={category_id} is not a category of event_id={event_id}"
        raise InvalidFieldError("categoryId", "unknown_category", message)
