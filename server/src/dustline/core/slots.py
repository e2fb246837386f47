"""Limits how many callers do one kind of work at a time."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from dustline.core.errors import UnavailableError


@asynccontextmanager
async def acquire_slot(semaphore: asyncio.Semaphore, timeout_s: float) -> AsyncIterator[None]:
    """Hold `semaphore`, or raise `UnavailableError` after queueing for `timeout_s`."""
    try:
        async with asyncio.timeout(timeout_s):
            await semaphore.acquire()
    except TimeoutError:
        message = f"no slot became free within timeout_s={timeout_s}"
        raise UnavailableError("service_unavailable", message) from None
    try:
        yield
    finally:
        semaphore.release()
