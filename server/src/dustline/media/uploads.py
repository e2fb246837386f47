"""Checks an uploaded file and stores it with its public copies."""

import os
from io import BytesIO
from typing import BinaryIO

import anyio
from anyio import to_thread

from dustline.auth.models import User
from dustline.core.context import AppContext
from dustline.core.errors import ForbiddenError, InvalidInputError, TooLargeError
from dustline.media.detection import HEADER_LENGTH, FileType, detect_file_type
from dustline.media.images import create_image_copies
from dustline.media.models import Media, MediaKind
from dustline.media.service import delete_unused_media
from dustline.media.storage import ORIGINAL_FILE_NAME, PublicFile, write_media_files

MAX_FILE_BYTES = 50 * 2**20

# Decoding the largest accepted PNG takes about 1 GB, so only two images are decoded at a time.
_decoding_limiter = anyio.CapacityLimiter(2)


def _inspect_file(file: BinaryIO, expected_kind: MediaKind | None) -> tuple[FileType, int]:
    """Return the type and the size in bytes, or refuse the file."""
    size_bytes = file.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise TooLargeError(
            "file_too_large", f"size_bytes={size_bytes} exceeds the maximum of {MAX_FILE_BYTES}"
        )
    file.seek(0)
    file_type = detect_file_type(file.read(HEADER_LENGTH))
    if expected_kind and (file_type is None or file_type.kind != expected_kind):
        raise InvalidInputError(
            f"{expected_kind}_required", f"the file's content is not of kind={expected_kind}"
        )
    if file_type is None:
        raise InvalidInputError(
            "unsupported_file_type", "the file is not JPEG, PNG, WebP, HEIC, GPX or PDF"
        )
    return file_type, size_bytes


async def _add_image_copies(media: Media, file: BinaryIO) -> dict[str, BinaryIO]:
    copies = await to_thread.run_sync(create_image_copies, file, limiter=_decoding_limiter)
    media.width, media.height = copies.width, copies.height
    return {
        PublicFile.IMAGE: BytesIO(copies.screen_jpeg),
        PublicFile.THUMBNAIL: BytesIO(copies.thumbnail_jpeg),
    }


async def _save_media(context: AppContext, media: Media, files: dict[str, BinaryIO]) -> None:
    # The row is committed first, so that the sweep finds the files of an interrupted write.
    async with context.open_transaction() as session:
        session.add(media)
    try:
        await to_thread.run_sync(write_media_files, context.settings, media.id, files)
    except OSError:
        async with context.open_transaction() as session:
            await delete_unused_media(context, session, [media.id])
        raise


async def store_upload(
    context: AppContext, *, uploader: User, file: BinaryIO, expected_kind: MediaKind | None = None
) -> Media:
    """Opens its own transactions, so that no connection is held while an image is decoded."""
    file_type, size_bytes = await to_thread.run_sync(_inspect_file, file, expected_kind)
    if file_type.kind != MediaKind.IMAGE and not uploader.is_organizer:
        raise ForbiddenError("organizer_required", f"kind={file_type.kind} needs an organizer")
    media = Media(
        uploader_id=uploader.id,
        kind=file_type.kind,
        content_type=file_type.content_type,
        size_bytes=size_bytes,
        created_at=context.get_time(),
    )
    files = await _add_image_copies(media, file) if media.kind == MediaKind.IMAGE else {}
    # The original of an entrant's photo is never downloaded, and its EXIF can locate their home.
    if uploader.is_organizer:
        files[PublicFile.DOCUMENT if media.kind == MediaKind.PDF else ORIGINAL_FILE_NAME] = file
    await _save_media(context, media, files)
    return media
