"""Request counters: in Redis when `REDIS_URL` is set, otherwise in this process."""

import time
from contextlib import suppress

import limits
import structlog
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from dustline.core.errors import RateLimitError, UnavailableError

REDIS_TIMEOUT_S = 2
# Longer than the timeout, so that at most one request at a time waits for a failed Redis.
REDIS_RETRY_INTERVAL_S = 3

logger = structlog.get_logger()


def _create_redis_limiter(redis_url: str, key_prefix: str) -> FixedWindowRateLimiter:
    storage = RedisStorage(
        f"async+{redis_url}",
        implementation="redispy",
        key_prefix=f"{key_prefix}:limits",
        wrap_exceptions=True,
        socket_timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
    )
    return FixedWindowRateLimiter(storage)


def _raise_unless_allowed(is_allowed: bool, limit: str) -> None:
    if not is_allowed:
        raise RateLimitError("rate_limited", f"the rate exceeds the limit of {limit}")


class RateLimiter:
    def __init__(self, redis_url: str | None, key_prefix: str = "") -> None:
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())
        self._shared_limiter = (
            _create_redis_limiter(redis_url, key_prefix) if redis_url else self._local_limiter
        )
        # Set while Redis is failing.
        self._retry_time: float | None = None

    async def count_request(self, limit: str, *key: str) -> None:
        """Raise `RateLimitError` once `key` exceeds `limit`, such as "5/10 minutes"."""
        is_allowed = await self._hit_shared_counter(limit, *key)
        if is_allowed is None:
            raise UnavailableError("service_unavailable", "Redis is unavailable")
        _raise_unless_allowed(is_allowed, limit)

    async def count_critical_request(self, limit: str, *key: str) -> None:
        """For positions and SOS, which must outlive Redis: an outage is counted in this process."""
        is_allowed = await self._hit_shared_counter(limit, *key)
        if is_allowed is None:
            is_allowed = await self._local_limiter.hit(limits.parse(limit), *key)
        _raise_unless_allowed(is_allowed, limit)

    async def reset_counter(self, limit: str, *key: str) -> None:
        """While Redis is unavailable, the counter stays and expires by itself."""
        with suppress(StorageError):
            await self._shared_limiter.clear(limits.parse(limit), *key)

    async def _hit_shared_counter(self, limit: str, *key: str) -> bool | None:
        """Return whether the request is within `limit`, or None when Redis is unavailable."""
        if self._retry_time is not None:
            if time.monotonic() < self._retry_time:
                return None
            self._postpone_retry()
        try:
            is_allowed = await self._shared_limiter.hit(limits.parse(limit), *key)
        except StorageError:
            logger.warning("redis_unavailable")
            self._postpone_retry()
            return None
        self._retry_time = None
        return is_allowed

    def _postpone_retry(self) -> None:
        self._retry_time = time.monotonic() + REDIS_RETRY_INTERVAL_S
