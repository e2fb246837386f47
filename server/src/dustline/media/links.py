"""Lets a request name a file by its URL, as an alternative to the id of an upload."""

import re
from uuid import UUID

from pydantic import BaseModel

_UPLOAD_URL = re.compile(r"/media/(?P<id>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/[\w.]+$")


def reconcile_file_fields(request: BaseModel, *, url_field: str, media_id_field: str) -> None:
    """Leave a value in at most one of the two fields, and mark both as set.

    The URL of an upload becomes its id, because only a foreign key keeps an upload from the sweep.
    """
    url, media_id = getattr(request, url_field), getattr(request, media_id_field)
    if media_id is None and url_field not in request.model_fields_set:
        return
    if media_id is None and (match := _UPLOAD_URL.search(url or "")):
        media_id = UUID(match["id"])
    setattr(request, media_id_field, media_id)
    setattr(request, url_field, None if media_id else url)
