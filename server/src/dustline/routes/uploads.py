"""Imports an uploaded GPX file in a child process, so that the API keeps answering."""

import anyio
from anyio import to_process
from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.context import AppContext
from dustline.core.errors import InvalidInputError
from dustline.media.models import MediaKind
from dustline.media.service import get_media_of_kind
from dustline.media.storage import get_original_path
from dustline.routes.gpx import GpxError
from dustline.routes.importer import GpxImport, RouteContent, import_gpx_file
from dustline.routes.schemas import RouteSource, TrackRead

IMPORT_TIMEOUT_S = 90
# The largest file needs about 500 MB while it is parsed.
_process_limiter = anyio.CapacityLimiter(2)


async def import_upload(
    context: AppContext, session: AsyncSession, source: RouteSource
) -> GpxImport:
    media = await get_media_of_kind(session, source.media_id, MediaKind.GPX)
    path = get_original_path(context.settings, media.id)
    try:
        with anyio.fail_after(IMPORT_TIMEOUT_S):
            return await to_process.run_sync(
                import_gpx_file,
                path,
                source.track_index,
                cancellable=True,
                limiter=_process_limiter,
            )
    except GpxError as error:
        raise InvalidInputError(error.problem.value, error.message) from error
    except TimeoutError as error:
        message = f"the import exceeded timeout_s={IMPORT_TIMEOUT_S}"
        raise InvalidInputError("gpx_timeout", message) from error


def require_content(gpx_import: GpxImport) -> RouteContent:
    if gpx_import.content is None:
        tracks = [TrackRead.model_validate(track).model_dump() for track in gpx_import.tracks]
        names = ", ".join(f"{track.name} ({track.length_km} km)" for track in gpx_import.tracks)
        raise InvalidInputError(
            "multiple_tracks", f"trackIndex must choose one of: {names}", details={"tracks": tracks}
        )
    return gpx_import.content
