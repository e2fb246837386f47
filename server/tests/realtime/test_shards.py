import asyncio

from dustline.realtime.rooms import BATCH_SOCKET_COUNT, SHARD_COUNT, visit_shards


async def count_shards_visited_in_first_iteration(socket_count):
    visited_indexes = []

    async def emit(index):
        visited_indexes.append(index)
        return socket_count

    visit = asyncio.create_task(visit_shards(emit))
    await asyncio.sleep(0)
    visited_count = len(visited_indexes)
    await visit
    return visited_count


async def test_full_shard_gets_an_iteration_of_its_own():
    assert await count_shards_visited_in_first_iteration(BATCH_SOCKET_COUNT) == 1


async def test_empty_shards_share_an_iteration():
    assert await count_shards_visited_in_first_iteration(0) == SHARD_COUNT
