from datetime import timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from dustline.accounts.deletion import DELETION_DELAY, lock_related_rows, purge_user
from dustline.auth.models import User
from dustline.core.context import AppContext
from dustline.core.jobs import Job

logger = structlog.get_logger()


async def purge_deleted_users(context: AppContext) -> None:
    """Each user has a transaction of their own. One that fails is retried by the next run."""
    is_due = User.deletion_requested_at <= context.get_time() - DELETION_DELAY
    async with context.open_transaction() as session:
        user_ids = (await session.scalars(select(User.id).where(is_due))).all()
    for user_id in user_ids:
        try:
            async with context.open_transaction() as session:
                await lock_related_rows(session, user_id)
                # The user may have taken the request back since the first query.
                query = select(User).where(User.id == user_id, is_due).with_for_update()
                if user := await session.scalar(query):
                    await purge_user(context, session, user=user)
        except SQLAlchemyError:
            logger.exception("purge_failed", user_id=str(user_id))


JOBS = [Job(purge_deleted_users, interval=timedelta(minutes=15))]
