from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dustline.auth.dependencies import Organizer, Viewer
from dustline.core.database import check_version, get_entity
from dustline.core.dependencies import Context, Session
from dustline.core.pagination import RequestedPage
from dustline.events.dependencies import ExpectedVersion, ManagedEvent, VisibleEvent
from dustline.events.repeats import find_created_row
from dustline.news import service
from dustline.news.models import NewsItem
from dustline.news.schemas import (
    NewsItemCreate,
    NewsItemRead,
    NewsItemUpdate,
    NewsPage,
    describe_news_item,
    summarize_news_item,
)

NewsId = Annotated[UUID, Path(alias="newsId")]

router = APIRouter(tags=["news"])


async def _load_news_page(
    context: Context, session: Session, event_id: UUID, page: RequestedPage, *, is_published: bool
) -> NewsPage:
    items, page_info = await service.list_news_items(
        session, event_id=event_id, is_published=is_published, page=page
    )
    summaries = [summarize_news_item(context.settings, item) for item in items]
    return NewsPage(items=summaries, **dict(page_info))


@router.get("/events/{eventId}/news")
async def list_news(
    context: Context, session: Session, event: VisibleEvent, page: RequestedPage
) -> NewsPage:
    return await _load_news_page(context, session, event.id, page, is_published=True)


@router.get("/events/{eventId}/news-drafts")
async def list_news_drafts(
    context: Context, session: Session, event: ManagedEvent, page: RequestedPage
) -> NewsPage:
    return await _load_news_page(context, session, event.id, page, is_published=False)


@router.post("/events/{eventId}/news", status_code=201)
async def create_news_item(
    context: Context,
    session: Session,
    organizer: Organizer,
    event: ManagedEvent,
    body: NewsItemCreate,
) -> NewsItemRead:
    if item := await find_created_row(session, NewsItem, body, event.id):
        return await update_news_item(
            context, session, organizer, item.id, body.build_update(NewsItemUpdate)
        )
    item = await service.create_news_item(context, session, event_id=event.id, body=body)
    return describe_news_item(context.settings, item)


@router.get("/news/{newsId}")
async def get_news_item(
    context: Context, session: Session, viewer: Viewer, news_id: NewsId
) -> NewsItemRead:
    item = await service.get_visible_news_item(session, viewer=viewer, news_id=news_id)
    return describe_news_item(context.settings, item)


@router.patch("/news/{newsId}")
async def update_news_item(
    context: Context, session: Session, _organizer: Organizer, news_id: NewsId, body: NewsItemUpdate
) -> NewsItemRead:
    item = await get_entity(session, NewsItem, news_id)
    await service.update_news_item(context, session, item=item, body=body)
    return describe_news_item(context.settings, item)


@router.delete("/news/{newsId}", status_code=204)
async def delete_news_item(
    context: Context,
    session: Session,
    _organizer: Organizer,
    news_id: NewsId,
    version: ExpectedVersion = None,
) -> None:
    item = await get_entity(session, NewsItem, news_id)
    check_version(item, version)
    await service.delete_news_item(context, session, item=item)
