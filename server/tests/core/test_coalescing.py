import asyncio

import pytest

from dustline.core.coalescing import Coalescer


class CountingComputation:
    """Returns its call number once `can_finish` is set."""

    def __init__(self):
        self.call_count = 0
        self.has_started = asyncio.Event()
        self.can_finish = asyncio.Event()

    async def __call__(self):
        self.call_count += 1
        call_number = self.call_count
        self.has_started.set()
        await self.can_finish.wait()
        return call_number


@pytest.fixture
def compute():
    return CountingComputation()


async def test_callers_during_a_computation_share_the_next_one(compute):
    coalescer = Coalescer()
    first = asyncio.create_task(coalescer.get_value("key", compute))
    await compute.has_started.wait()

    later = [asyncio.create_task(coalescer.get_value("key", compute)) for _ in range(3)]
    compute.can_finish.set()

    assert await asyncio.gather(first, *later) == [1, 2, 2, 2]


async def test_different_keys_are_computed_separately(compute):
    coalescer = Coalescer()
    compute.can_finish.set()

    values = await asyncio.gather(*(coalescer.get_value(key, compute) for key in "ab"))

    assert values == [1, 2]


async def test_cancelled_caller_leaves_the_computation_to_the_others(compute):
    coalescer = Coalescer()
    cancelled, other = (asyncio.create_task(coalescer.get_value("key", compute)) for _ in range(2))
    await compute.has_started.wait()

    cancelled.cancel()
    compute.can_finish.set()

    assert await other == 1


async def test_failure_is_not_reused(compute):
    async def raise_error():
        raise TimeoutError

    coalescer = Coalescer()
    compute.can_finish.set()
    with pytest.raises(TimeoutError):
        await coalescer.get_value("key", raise_error)

    assert await coalescer.get_value("key", compute) == 1
