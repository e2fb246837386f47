from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dustline.auth.dependencies import Organizer
from dustline.categories import service
from dustline.categories.schemas import CategoryCreate, CategoryRead, CategoryUpdate
from dustline.core.database import check_version, get_entity
from dustline.core.dependencies import Session
from dustline.events.dependencies import ExpectedVersion, ManagedEvent, VisibleEvent
from dustline.events.models import Category
from dustline.events.repeats import find_created_row

CategoryId = Annotated[UUID, Path(alias="categoryId")]

router = APIRouter(tags=["categories"])


@router.get("/events/{eventId}/categories")
async def list_categories(session: Session, event: VisibleEvent) -> list[CategoryRead]:
    categories = await service.list_categories(session, event_id=event.id)
    return [CategoryRead.model_validate(category) for category in categories]


@router.post("/events/{eventId}/categories", status_code=201)
async def create_category(
    session: Session, organizer: Organizer, event: ManagedEvent, body: CategoryCreate
) -> CategoryRead:
    if category := await find_created_row(session, Category, body, event.id):
        return await update_category(
            session, organizer, category.id, body.build_update(CategoryUpdate)
        )
    category = await service.create_category(session, event_id=event.id, body=body)
    return CategoryRead.model_validate(category)


@router.patch("/categories/{categoryId}")
async def update_category(
    session: Session, _organizer: Organizer, category_id: CategoryId, body: CategoryUpdate
) -> CategoryRead:
    category = await service.update_category(session, category_id=category_id, body=body)
    return CategoryRead.model_validate(category)


@router.delete("/categories/{categoryId}", status_code=204)
async def delete_category(
    session: Session,
    _organizer: Organizer,
    category_id: CategoryId,
    version: ExpectedVersion = None,
) -> None:
    check_version(await get_entity(session, Category, category_id), version)
    await service.delete_category(session, category_id=category_id)
