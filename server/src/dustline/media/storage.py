"""Where the files of an upload are stored, and the URLs of the public ones.

Each upload has a directory of its own. Paths and URLs follow from the id alone, so a row that
refers to an upload needs no join to describe it.
"""

import shutil
from collections.abc import Mapping
from enum import StrEnum
from pathlib import Path
from typing import BinaryIO, overload
from uuid import UUID

from dustline.core.settings import Settings

ORIGINAL_FILE_NAME = "original"


class PublicFile(StrEnum):
    """The only names that `GET /media` serves, which keeps originals and GPX files private."""

    THUMBNAIL = "thumbnail.jpg"
    IMAGE = "image.jpg"
    DOCUMENT = "document.pdf"


def get_media_directory(settings: Settings, media_id: UUID) -> Path:
    return settings.media_directory / "uploads" / media_id.hex[:2] / str(media_id)


def get_original_path(settings: Settings, media_id: UUID) -> Path:
    """The uploaded bytes of a GPX file or of an organizer's image."""
    return get_media_directory(settings, media_id) / ORIGINAL_FILE_NAME


@overload
def get_media_url(settings: Settings, media_id: UUID, file: PublicFile) -> str: ...
@overload
def get_media_url(settings: Settings, media_id: UUID | None, file: PublicFile) -> str | None: ...
def get_media_url(settings: Settings, media_id: UUID | None, file: PublicFile) -> str | None:
    return f"{settings.public_url}/media/{media_id}/{file}" if media_id else None


def write_media_files(settings: Settings, media_id: UUID, files: Mapping[str, BinaryIO]) -> None:
    directory = get_media_directory(settings, media_id)
    directory.mkdir(parents=True)
    for file_name, source in files.items():
        source.seek(0)
        with (directory / file_name).open("wb") as destination:
            shutil.copyfileobj(source, destination)


def remove_media_files(settings: Settings, media_id: UUID) -> None:
    directory = get_media_directory(settings, media_id)
    if directory.is_dir():
        shutil.rmtree(directory)
