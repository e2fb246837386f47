"""In-process caches whose entries are valid for one version of their source rows."""

import asyncio
import gzip
from collections.abc import Awaitable, Callable, Hashable
from dataclasses import dataclass
from typing import Generic, TypeVar
from weakref import WeakValueDictionary

from cachetools import LRUCache
from fastapi import Request, Response

from dustline.core.etags import compute_etag

Value = TypeVar("Value")

MAX_CACHED_BODY_BYTES = 64 * 2**20


class VersionedCache(Generic[Value]):
    """Keeps one value per key. Concurrent misses of a key and version compute it once."""

    def __init__(self, max_size: int, get_size: Callable[[Value], int] = lambda _: 1) -> None:
        self._entries: LRUCache[Hashable, tuple[Hashable, Value]] = LRUCache(
            max_size, getsizeof=lambda entry: get_size(entry[1])
        )
        self._locks: WeakValueDictionary[Hashable, asyncio.Lock] = WeakValueDictionary()

    async def get_value(
        self, key: Hashable, version: Hashable, compute: Callable[[], Awaitable[Value]]
    ) -> Value:
        async with self._locks.setdefault(key, asyncio.Lock()):
            entry = self._entries.get(key)
            if entry is None or entry[0] != version:
                entry = self._entries[key] = (version, await compute())
            return entry[1]


@dataclass(frozen=True)
class EncodedBody:
    content: bytes
    compressed_content: bytes
    etag: str


_bodies: VersionedCache[EncodedBody] = VersionedCache(
    MAX_CACHED_BODY_BYTES, lambda body: len(body.content) + len(body.compressed_content)
)


async def get_cached_body(
    key: Hashable, version: Hashable, compute: Callable[[], Awaitable[bytes]]
) -> EncodedBody:
    async def encode_body() -> EncodedBody:
        content = await compute()
        compressed_content = await asyncio.to_thread(gzip.compress, content, compresslevel=5)
        return EncodedBody(content, compressed_content, compute_etag(content))

    return await _bodies.get_value(key, version, encode_body)


def create_response(
    request: Request, body: EncodedBody, media_type: str = "application/json"
) -> Response:
    headers = {"ETag": body.etag, "Vary": "Accept-Encoding"}
    if "gzip" not in request.headers.get("accept-encoding", ""):
        return Response(body.content, media_type=media_type, headers=headers)
    headers["Content-Encoding"] = "gzip"
    return Response(body.compressed_content, media_type=media_type, headers=headers)
