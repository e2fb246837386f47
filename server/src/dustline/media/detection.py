"""Recognizes an upload by its first bytes. Its name and declared type are never trusted."""

import re
from dataclasses import dataclass

from dustline.media.models import MediaKind

# Enough for the comments that some tools write before a GPX file's root element.
HEADER_LENGTH = 64 * 1024


@dataclass(frozen=True)
class FileType:
    kind: MediaKind
    content_type: str
    extension: str


JPEG = FileType(MediaKind.IMAGE, "image/jpeg", "jpg")
PNG = FileType(MediaKind.IMAGE, "image/png", "png")
WEBP = FileType(MediaKind.IMAGE, "image/webp", "webp")
HEIC = FileType(MediaKind.IMAGE, "image/heic", "heic")
PDF = FileType(MediaKind.PDF, "application/pdf", "pdf")
GPX = FileType(MediaKind.GPX, "application/gpx+xml", "gpx")

_SIGNATURES = {
    JPEG: rb"\xff\xd8\xff",
    PNG: rb"\x89PNG\r\n\x1a\n",
    WEBP: rb"RIFF.{4}WEBP",
    HEIC: rb".{4}ftyp(?:hei[cxms]|hev[cxms]|mif1|msf1)",
    PDF: rb"(?:\xef\xbb\xbf)?\s*%PDF-",
}

FILE_TYPES_BY_CONTENT_TYPE = {
    file_type.content_type: file_type for file_type in (*_SIGNATURES, GPX)
}


def _has_gpx_root(header: bytes) -> bool:
    # Without its NUL bytes, ASCII markup in UTF-16 or UTF-32 reads like any other encoding.
    markup = re.sub(rb"<!--.*?(?:-->|\Z)", b"", header.replace(b"\x00", b""), flags=re.DOTALL)
    root = re.search(rb"<([A-Za-z_][\w.:-]*)", markup)
    return root is not None and root[1].rpartition(b":")[2].lower() == b"gpx"


def detect_file_type(header: bytes) -> FileType | None:
    """`header` is the first `HEADER_LENGTH` bytes of the file."""
    for file_type, signature in _SIGNATURES.items():
        if re.match(signature, header, re.DOTALL):
            return file_type
    return GPX if _has_gpx_root(header) else None
