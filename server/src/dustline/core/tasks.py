from datetime import timedelta

from sqlalchemy import text

from dustline.core.context import AppContext
from dustline.core.jobs import Job


async def delete_consumed_messages(context: AppContext) -> None:
    """With PostgreSQL as its broker, Celery only hides a message that it has delivered."""
    if context.settings.redis_url is None:
        async with context.open_transaction() as session:
            await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


JOBS = [Job(delete_consumed_messages, interval=timedelta(minutes=10))]
