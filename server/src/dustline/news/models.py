from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dustline.events.models import EventChild


class NewsItem(EventChild):
    """A draft has no `published_at`."""

    __tablename__ = "news_items"

    title: Mapped[str]
    body_html: Mapped[str]
    # The start of the body as plain text, stored so that a list loads and parses no bodies.
    excerpt: Mapped[str]
    cover_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"), index=True)
    # A cover hosted elsewhere; null when it is an upload.
    cover_url: Mapped[str | None]
    published_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
