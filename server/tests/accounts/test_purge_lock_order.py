"""A decision locks its own row, then the event, then the user. The purge must not invert that."""

import asyncio

import pytest

from dustline.accounts.deletion import DELETION_DELAY
from dustline.accounts.models import PressRequest, PressStatus
from dustline.accounts.tasks import purge_deleted_users
from dustline.auth.models import User
from dustline.core.database import get_entity
from tests.events.test_lock_order import wait_until_a_request_blocks


@pytest.mark.parametrize("row_name", ["registration", "press_request", "event"])
async def test_purge_leaves_the_user_unlocked_while_it_waits(context, factory, row_name):
    now = context.get_time()
    user = await factory.create_user(deletion_requested_at=now - DELETION_DELAY)
    event = await factory.create_event()
    category = await factory.create_category(event)
    await factory.create_competitor(event, category, user_id=user.id)
    press_request = PressRequest(
        user_id=user.id, status=PressStatus.PENDING, outlet="Blog", note="", requested_at=now
    )
    row = {
        "registration": await factory.create_registration(category, user_id=user.id),
        "press_request": await factory.save(press_request),
        "event": event,
    }[row_name]

    async with context.open_transaction() as session:
        await get_entity(session, type(row), row.id, for_update=True)
        purge = asyncio.create_task(purge_deleted_users(context))
        await wait_until_a_request_blocks(context)
        unlocked_user = await session.get(User, user.id, with_for_update={"skip_locked": True})
    await purge

    assert unlocked_user is not None
    async with context.open_transaction() as session:
        assert await session.get(User, user.id) is None
