from dataclasses import replace

from sqlalchemy import text

from dustline.core.database import create_engine


async def test_connection_is_transactional_again_after_an_autocommit_session(context, settings):
    # A new pool has only the connection that the autocommit session returns to it.
    context = replace(context, engine=create_engine(settings))
    async with context.open_autocommit_session() as session:
        await session.execute(text("SELECT 1"))

    async with context.open_transaction() as session:
        transaction_ids = {await session.scalar(text("SELECT txid_current()")) for _ in range(2)}
    await context.engine.dispose()

    assert len(transaction_ids) == 1
