from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from dustline.auth.models import User, is_organizer
from dustline.core.context import AppContext
from dustline.core.errors import NotFoundError
from dustline.core.pagination import PageInfo, PageRange, load_page
from dustline.events.access import get_visible_child
from dustline.events.editing import announce_change, apply_update, check_capacity
from dustline.media.html import extract_text
from dustline.media.models import MediaKind
from dustline.media.service import delete_unused_media, get_media_of_kind
from dustline.news.models import NewsItem
from dustline.news.schemas import NewsItemCreate, NewsItemUpdate

MAX_NEWS_ITEM_COUNT = 5_000
MAX_EXCERPT_LENGTH = 200


async def list_news_items(
    session: AsyncSession, *, event_id: UUID, is_published: bool, page: PageRange
) -> tuple[Sequence[NewsItem], PageInfo]:
    """Published items are ordered by publication and drafts by their last edit, newest first."""
    query = (
        select(NewsItem)
        .options(defer(NewsItem.body_html))
        .where(NewsItem.event_id == event_id, NewsItem.published_at.is_not(None) == is_published)
        .order_by(NewsItem.published_at.desc(), NewsItem.updated_at.desc(), NewsItem.id)
    )
    return await load_page(session, query, page)


async def get_visible_news_item(
    session: AsyncSession, *, viewer: User | None, news_id: UUID
) -> NewsItem:
    item = await get_visible_child(session, viewer, NewsItem, news_id)
    if item.published_at is None and not is_organizer(viewer):
        raise NotFoundError("not_found", f"NewsItem id={news_id} does not exist")
    return item


async def _check_cover(session: AsyncSession, cover_media_id: UUID | None) -> None:
    if cover_media_id:
        await get_media_of_kind(session, cover_media_id, MediaKind.IMAGE, field="coverMediaId")


def _update_derived_fields(item: NewsItem, is_published: bool | None, now: datetime) -> None:
    text = extract_text(item.body_html)
    is_cut = len(text) > MAX_EXCERPT_LENGTH
    item.excerpt = f"{text[:MAX_EXCERPT_LENGTH].rstrip()}…" if is_cut else text
    if is_published is not None:
        # A correction keeps the item's date and its position in the list.
        item.published_at = (item.published_at or now) if is_published else None


async def create_news_item(
    context: AppContext, session: AsyncSession, *, event_id: UUID, body: NewsItemCreate
) -> NewsItem:
    await check_capacity(session, NewsItem, event_id, max_count=MAX_NEWS_ITEM_COUNT)
    await _check_cover(session, body.cover_media_id)
    item = NewsItem(
        id=body.id,
        event_id=event_id,
        title=body.title,
        body_html=body.body_html,
        cover_media_id=body.cover_media_id,
        cover_url=body.cover_url,
        updated_at=context.get_time(),
    )
    _update_derived_fields(item, body.is_published, item.updated_at)
    session.add(item)
    await announce_change(session, event_id, "news")
    return item


async def update_news_item(
    context: AppContext, session: AsyncSession, *, item: NewsItem, body: NewsItemUpdate
) -> None:
    await _check_cover(session, body.cover_media_id)
    previous_cover_id = item.cover_media_id
    apply_update(item, body, excluded_fields={"is_published"})
    now = context.get_time()
    _update_derived_fields(item, body.is_published, now)
    # An edit that changes nothing keeps the version, so that a create can be repeated again.
    if session.is_modified(item):
        item.updated_at = now
    await announce_change(session, item.event_id, "news")
    await delete_unused_media(context, session, [previous_cover_id])


async def delete_news_item(context: AppContext, session: AsyncSession, *, item: NewsItem) -> None:
    await session.delete(item)
    await announce_change(session, item.event_id, "news")
    await delete_unused_media(context, session, [item.cover_media_id])
