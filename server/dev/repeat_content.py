"""Multiplies an event's one photo and one story, for the browser tests of long lists."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import typer
from sqlalchemy import create_engine, select
from sqlalchemy.orm import Session

import dustline.features  # noqa: F401 (imports the tables that the foreign keys refer to)
from dev.databases import get_development_database_url, replace_database_name
from dev.serve import DEVELOPMENT_SECRET_KEY
from dustline.core.settings import Settings
from dustline.gallery.models import Photo
from dustline.media.models import Media
from dustline.media.storage import get_media_directory
from dustline.news.models import NewsItem


def _copy_photo(settings: Settings, photo: Photo, number: int) -> Photo:
    columns = {column.name: getattr(photo.media, column.name) for column in Media.__table__.c}
    media = Media(**columns | {"id": uuid4()})
    directory = get_media_directory(settings, media.id)
    directory.parent.mkdir(exist_ok=True)
    directory.symlink_to(get_media_directory(settings, photo.media_id))
    return Photo(
        event_id=photo.event_id,
        stage_id=photo.stage_id,
        media=media,
        caption=f"Photo {number}",
        created_at=photo.created_at - timedelta(seconds=number),
    )


def _copy_story(story: NewsItem, number: int) -> NewsItem:
    return NewsItem(
        event_id=story.event_id,
        title=f"Story {number}",
        body_html=story.body_html,
        excerpt=story.excerpt,
        published_at=story.updated_at - timedelta(minutes=number),
        updated_at=story.updated_at,
    )


def repeat_content(
    database_name: str, media_directory: Path, event_id: UUID, photo_count: int, story_count: int
) -> None:
    """Add older copies, numbered from 2, until the event has the given counts."""
    settings = Settings(
        database_url=replace_database_name(get_development_database_url(), database_name),
        secret_key=DEVELOPMENT_SECRET_KEY,
        media_directory=media_directory,
    )
    with Session(create_engine(settings.sqlalchemy_url)) as session, session.begin():
        photo = session.scalars(select(Photo).where(Photo.event_id == event_id)).one()
        story = session.scalars(select(NewsItem).where(NewsItem.event_id == event_id)).one()
        session.add_all([_copy_photo(settings, photo, n) for n in range(2, photo_count + 1)])
        session.add_all([_copy_story(story, n) for n in range(2, story_count + 1)])


if __name__ == "__main__":
    typer.run(repeat_content)
