"""Keeps rendered images between runs, keyed by the source code that rendered them."""

import hashlib
import uuid
from collections.abc import Callable
from pathlib import Path

from PIL import Image

_PACKAGE_DIRECTORY = Path(__file__).parent
_SOURCE_CODE = b"".join(path.read_bytes() for path in sorted(_PACKAGE_DIRECTORY.glob("*.py")))
_CACHE_DIRECTORY = _PACKAGE_DIRECTORY / ".cache" / hashlib.sha256(_SOURCE_CODE).hexdigest()[:12]


def read_or_render(key: str, render_image: Callable[[], Image.Image]) -> bytes:
    """Return the WebP image cached under key, calling render_image on a miss."""
    path = _CACHE_DIRECTORY / f"{key}.webp"
    if not path.exists():
        _CACHE_DIRECTORY.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_suffix(f".{uuid.uuid4().hex}")
        render_image().save(temporary_path, "WEBP", quality=88, method=2)
        temporary_path.replace(path)
    return path.read_bytes()
