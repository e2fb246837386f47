from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from dustline.core.field_types import WebUrl
from dustline.core.pagination import PageInfo
from dustline.core.schemas import ApiModel, Name
from dustline.core.settings import Settings
from dustline.events.editing import VersionedUpdate
from dustline.events.repeats import RepeatableCreate
from dustline.media.html import SanitizedHtml
from dustline.media.links import reconcile_file_fields
from dustline.media.storage import PublicFile, get_media_url
from dustline.news.models import NewsItem


class CoverFields(ApiModel):
    cover_media_id: UUID | None = None
    cover_url: WebUrl | None = None

    @model_validator(mode="after")
    def reconcile_cover(self) -> Self:
        reconcile_file_fields(self, url_field="cover_url", media_id_field="cover_media_id")
        return self


class NewsItemCreate(CoverFields, RepeatableCreate):
    title: Name
    body_html: SanitizedHtml = ""
    is_published: bool = True


class NewsItemUpdate(CoverFields, VersionedUpdate):
    title: Name | None = None
    body_html: SanitizedHtml | None = None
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
    thumbnail_url = get_media_url(settings, item.cover_media_id, PublicFile.THUMBNAIL)
    return NewsItemSummary(
        id=item.id,
        event_id=item.event_id,
        title=item.title,
        excerpt=item.excerpt,
        cover_url=get_media_url(settings, item.cover_media_id, PublicFile.IMAGE) or item.cover_url,
        cover_thumb_url=thumbnail_url or item.cover_url,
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
