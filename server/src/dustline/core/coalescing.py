"""Lets concurrent callers share one computation without ever getting a stale value."""

import asyncio
from collections.abc import Awaitable, Callable, Hashable
from typing import Generic, TypeVar
from weakref import WeakValueDictionary

Value = TypeVar("Value")


class Coalescer(Generic[Value]):
    """Runs one computation per key at a time.

    Callers that arrive while one runs share the next one. Every value is therefore computed
    after its caller arrived, so nothing needs to be invalidated.
    """

    def __init__(self) -> None:
        self._waiting_tasks: dict[Hashable, asyncio.Task[Value]] = {}
        self._locks: WeakValueDictionary[Hashable, asyncio.Lock] = WeakValueDictionary()

    async def get_value(self, key: Hashable, compute: Callable[[], Awaitable[Value]]) -> Value:
        if key not in self._waiting_tasks:
            self._waiting_tasks[key] = asyncio.create_task(self._compute_in_turn(key, compute))
        # Cancelling one caller must not cancel the computation of the others.
        return await asyncio.shield(self._waiting_tasks[key])

    async def _compute_in_turn(
        self, key: Hashable, compute: Callable[[], Awaitable[Value]]
    ) -> Value:
        async with self._locks.setdefault(key, asyncio.Lock()):
            del self._waiting_tasks[key]
            return await compute()
