"""Imports an uploaded GPX file in a child process, so that the API keeps answering."""

import pickle
import sys
from pathlib import Path
from subprocess import CalledProcessError

import anyio

from dustline.core.context import AppContext
from dustline.core.errors import InvalidInputError, UnavailableError
from dustline.media.models import MediaKind
from dustline.media.service import get_media_of_kind
from dustline.media.storage import get_original_path
from dustline.routes.gpx import GpxError
from dustline.routes.importer import GpxImport, RouteContent
from dustline.routes.schemas import RouteSource, TrackRead

IMPORT_COMMAND = (sys.executable, "-m", "dustline.routes.import_process")
IMPORT_TIMEOUT_S = 90
# The largest file needs about 500 MB while it is parsed.
_process_limiter = anyio.CapacityLimiter(2)


async def _run_import_process(path: Path, track_index: int | None) -> GpxImport | GpxError:
    async with _process_limiter:
        process = await anyio.run_process(IMPORT_COMMAND, input=pickle.dumps((path, track_index)))
    result: GpxImport | GpxError = pickle.loads(process.stdout)
    return result


async def import_upload(context: AppContext, source: RouteSource) -> GpxImport:
    """Call it outside a transaction: it can take `IMPORT_TIMEOUT_S`."""
    async with context.open_transaction() as session:
        media = await get_media_of_kind(session, source.media_id, MediaKind.GPX)
    path = get_original_path(context.settings, media.id)
    try:
        with anyio.fail_after(IMPORT_TIMEOUT_S):
            result = await _run_import_process(path, source.track_index)
    except TimeoutError as error:
        message = f"the import exceeded timeout_s={IMPORT_TIMEOUT_S}"
        raise InvalidInputError("gpx_timeout", message) from error
    except CalledProcessError as error:
        message = f"the import process ended with returncode={error.returncode}"
        raise UnavailableError("service_unavailable", message) from error
    if isinstance(result, GpxError):
        raise InvalidInputError(result.problem.value, result.message)
    return result


def require_content(gpx_import: GpxImport) -> RouteContent:
    if gpx_import.content is None:
        tracks = [TrackRead.model_validate(track).model_dump() for track in gpx_import.tracks]
        names = ", ".join(f"{track.name} ({track.length_km} km)" for track in gpx_import.tracks)
        raise InvalidInputError(
            "multiple_tracks", f"trackIndex must choose one of: {names}", details={"tracks": tracks}
        )
    return gpx_import.content
