"""Request counters: in Redis when `REDIS_URL` is set, otherwise in this process."""

import limits
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from dustline.core.errors import RateLimitError, UnavailableError

REDIS_TIMEOUT_S = 2


def _create_storage(redis_url: str | None) -> Storage:
    if redis_url is None:
        return MemoryStorage()
    return RedisStorage(
        f"async+{redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
    )


class RateLimiter:
    def __init__(self, redis_url: str | None) -> None:
        self._limiter = FixedWindowRateLimiter(_create_storage(redis_url))

    async def count_request(self, limit: str, *key: str) -> None:
        """Raise `RateLimitError` once `key` exceeds `limit`, such as "5/10 minutes"."""
        try:
            is_allowed = await self._limiter.hit(limits.parse(limit), *key)
        except StorageError as error:
            raise UnavailableError("service_unavailable", "Redis is unavailable") from error
        if not is_allowed:
            raise RateLimitError("rate_limited", f"the rate exceeds the limit of {limit}")
