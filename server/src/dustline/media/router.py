from typing import Annotated
from uuid import UUID

import structlog
from fastapi import APIRouter, Depends, Path, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from dustline.auth.dependencies import DetachedUser
from dustline.auth.models import User
from dustline.core.dependencies import Context
from dustline.core.errors import InvalidFieldError, InvalidInputError, UnavailableError
from dustline.media.models import MediaKind
from dustline.media.responses import create_file_response
from dustline.media.schemas import MediaRead, describe_media
from dustline.media.storage import PublicFile, get_media_directory
from dustline.media.uploads import store_upload

ORGANIZER_UPLOAD_LIMIT = "600/minute"
ENTRANT_UPLOAD_LIMIT = "20/hour"

_FORM_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}
_REQUEST_BODY = {"required": True, "content": {"multipart/form-data": {"schema": _FORM_SCHEMA}}}

logger = structlog.get_logger()
router = APIRouter(tags=["media"])


async def authorize_upload(context: Context, user: DetachedUser) -> User:
    limit = ORGANIZER_UPLOAD_LIMIT if user.is_organizer else ENTRANT_UPLOAD_LIMIT
    await context.rate_limiter.count_request(limit, "upload", str(user.id))
    return user


@router.post("/media", status_code=201, openapi_extra={"requestBody": _REQUEST_BODY})
async def upload_media(
    context: Context,
    request: Request,
    uploader: Annotated[User, Depends(authorize_upload)],
    kind: MediaKind | None = None,
) -> MediaRead:
    """Store an image, a GPX file or a PDF. With `kind`, any other content is refused."""
    # FastAPI would receive a declared file parameter in full before it checks the token.
    try:
        async with request.form(max_files=1, max_fields=10) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidFieldError("file", "missing", "file: a file is required")
            media = await store_upload(
                context, uploader=uploader, file=upload.file, expected_kind=kind
            )
    except OSError as error:
        logger.error("media_write_failed", reason=error.strerror)
        raise UnavailableError("storage_full", f"write failed: {error.strerror}") from error
    except ClientDisconnect as error:
        raise InvalidInputError("upload_interrupted", "the client disconnected") from error
    return describe_media(context.settings, media)


@router.get("/media/{mediaId}/{fileName}", response_class=FileResponse)
async def get_media_file(
    context: Context,
    media_id: Annotated[UUID, Path(alias="mediaId")],
    file_name: Annotated[PublicFile, Path(alias="fileName")],
) -> FileResponse:
    """Anyone who has the URL may read the file: its random id cannot be guessed."""
    path = get_media_directory(context.settings, media_id) / file_name
    return await create_file_response(path, cache_control="public, max-age=31536000, immutable")
