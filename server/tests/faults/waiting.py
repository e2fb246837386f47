import asyncio

import httpx
from sqlalchemy import func, select, text

# Reached only by a failing test, so it can be long enough for a loaded machine.
WAIT_TIMEOUT_S = 180
POLL_INTERVAL_S = 0.1


async def wait_until(check):
    """Return the first truthy result of the coroutine function `check`."""
    async with asyncio.timeout(WAIT_TIMEOUT_S):
        while not (result := await check()):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_S)
    return result


async def wait_for_status(send_request, status_code):
    """Repeat a request until it gets `status_code`; None stands for a refused connection."""

    async def has_status():
        try:
            return (await send_request()).status_code == status_code
        except httpx.TransportError:
            return status_code is None

    await wait_until(has_status)


async def count_rows(context, model):
    async with context.open_transaction() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def wait_for_row_count(context, model, expected_count):
    async def has_count():
        return await count_rows(context, model) == expected_count

    await wait_until(has_count)


async def wait_for_blocked_statement(context, fragment):
    """Wait until a statement that contains `fragment` is waiting for a lock."""
    query = text(
        "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database()"
        " AND wait_event_type = 'Lock' AND strpos(query, :fragment) > 0"
    )

    async def count_blocked_statements():
        async with context.open_transaction() as session:
            return await session.scalar(query, {"fragment": fragment})

    await wait_until(count_blocked_statements)
