from datetime import datetime
from uuid import UUID

from dustline.core.pagination import PageInfo
from dustline.core.schemas import ApiModel, Name
from dustline.core.settings import Settings
from dustline.events.editing import VersionedUpdate
from dustline.media.html import SanitizedHtml
from dustline.media.storage import PublicFile, get_media_url
from dustline.news.models import NewsItem


class NewsItemCreate(ApiModel):
    title: Name
    body_html: SanitizedHtml = ""
    cover_media_id: UUID | None = None
    is_published: bool = True


class NewsItemUpdate(VersionedUpdate):
    title: Name | None = None
    body_html: SanitizedHtml | None = None
    cover_media_id: UUID | None = None
    is_published: bool | None = None


class NewsItemSummary(ApiModel):
    """`published_at` is null for a draft."""

    id: UUID
    event_id: UUID
    title: str
    excerpt: str
    cover_url: str | None
    cover_thumb_url: str | None
    published_at: datetime | None
    updated_at: datetime


class NewsItemRead(NewsItemSummary):
    body_html: str
    cover_media_id: UUID | None
    version: int


class NewsPage(PageInfo):
    items: list[NewsItemSummary]


def summarize_news_item(settings: Settings, item: NewsItem) -> NewsItemSummary:
    return NewsItemSummary(
        id=item.id,
        event_id=item.event_id,
        title=item.title,
        excerpt=item.excerpt,
        cover_url=get_media_url(settings, item.cover_media_id, PublicFile.IMAGE),
        cover_thumb_url=get_media_url(settings, item.cover_media_id, PublicFile.THUMBNAIL),
        published_at=item.published_at,
        updated_at=item.updated_at,
    )


def describe_news_item(settings: Settings, item: NewsItem) -> NewsItemRead:
    return NewsItemRead(
        **dict(summarize_news_item(settings, item)),
        body_html=item.body_html,
        cover_media_id=item.cover_media_id,
        version=item.version,
    )
