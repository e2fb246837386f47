"""Lets concurrent callers share one computation without ever getting a stale value."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable
from contextlib import nullcontext
from typing import Generic, TypeVar
from weakref import WeakValueDictionary

Value = TypeVar("Value")

# A crowd keeps all its keys busy, and each computation holds a database connection.
MAX_CONTENDED_COMPUTATION_COUNT = 3


class Coalescer(Generic[Value]):
    """Runs one computation per key at a time.

    Callers that arrive while one runs share the next one. Every value is therefore computed
    after its caller arrived, so nothing needs to be invalidated.
    """

    def __init__(self) -> None:
        self._waiting_tasks: dict[Hashable, asyncio.Task[Value]] = {}
        self._locks: WeakValueDictionary[Hashable, asyncio.Lock] = WeakValueDictionary()
        self._contention_semaphore = asyncio.Semaphore(MAX_CONTENDED_COMPUTATION_COUNT)

    async def get_value(self, key: Hashable, compute: Callable[[], Awaitable[Value]]) -> Value:
        if key not in self._waiting_tasks:
            self._waiting_tasks[key] = asyncio.create_task(self._compute_in_turn(key, compute))
        # Cancelling one caller must not cancel the computation of the others.
        return await asyncio.shield(self._waiting_tasks[key])

    async def _compute_in_turn(
        self, key: Hashable, compute: Callable[[], Awaitable[Value]]
    ) -> Value:
        lock = self._locks.setdefault(key, asyncio.Lock())
        limit = self._contention_semaphore if lock.locked() else nullcontext()
        async with lock, limit:
            del self._waiting_tasks[key]
            return await compute()
