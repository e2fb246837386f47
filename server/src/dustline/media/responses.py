from pathlib import Path

import anyio
from fastapi.responses import FileResponse

from dustline.core.errors import NotFoundError


async def create_file_response(
    path: Path, *, cache_control: str, content_type: str | None = None, file_name: str | None = None
) -> FileResponse:
    """`file_name` makes the response an attachment."""
    try:
        stat_result = await anyio.Path(path).stat()
    except FileNotFoundError as error:
        raise NotFoundError("not_found", f"file={path.name} does not exist") from error
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    return FileResponse(
        path, headers=headers, media_type=content_type, filename=file_name, stat_result=stat_result
    )
