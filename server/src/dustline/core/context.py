"""What a request, socket event or job needs from its process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

import structlog
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from dustline.core.clock import Clock, get_system_time
from dustline.core.database import create_engine, get_commit_callbacks, run_after_commit
from dustline.core.job_queue import CeleryJobQueue, JobQueue
from dustline.core.mail import Mailer, SmtpMailer
from dustline.core.rate_limits import RateLimiter
from dustline.core.settings import Settings
from dustline.core.slots import acquire_slot

# Well below the pool's size, so that fixes and other writes never queue behind a crowd's reads.
MAX_READ_TRANSACTION_COUNT = 5
# The app has abandoned its request by then.
READ_QUEUE_TIMEOUT_S = 15

logger = structlog.get_logger()


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    engine: AsyncEngine
    get_time: Clock
    mailer: Mailer
    job_queue: JobQueue
    rate_limiter: RateLimiter
    _read_semaphore: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_READ_TRANSACTION_COUNT), init=False
    )

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit on success, then run the commit callbacks; roll back on an exception."""
        async with AsyncSession(self.engine, expire_on_commit=False) as session, session.begin():
            yield session
        for callback in get_commit_callbacks(session):
            try:
                await callback()
            except Exception:
                # The data is committed, so the caller must still see success.
                logger.exception("commit_callback_failed")

    def open_autocommit_session(self) -> AsyncSession:
        """Each statement commits by itself, which saves the round trips of BEGIN and COMMIT."""
        return AsyncSession(self.engine.execution_options(isolation_level="AUTOCOMMIT"))

    @asynccontextmanager
    async def open_read_transaction(self) -> AsyncIterator[AsyncSession]:
        """Queue behind earlier reads, then open a transaction. Nesting two can deadlock."""
        async with (
            acquire_slot(self._read_semaphore, READ_QUEUE_TIMEOUT_S),
            self.open_transaction() as session,
        ):
            yield session

    def enqueue_job(self, session: AsyncSession, name: str, *ids: object) -> None:
        """Send the job after the commit.

        Delivery can fail, so the job's state belongs in a table that a periodic job checks.
        """
        run_after_commit(session, lambda: self.job_queue.send_job(name, list(map(str, ids))))


def create_context(settings: Settings, *, clock: Clock = get_system_time) -> AppContext:
    return AppContext(
        settings=settings,
        engine=create_engine(settings, timeout_s=settings.database_timeout_s),
        get_time=clock,
        mailer=SmtpMailer(settings),
        job_queue=CeleryJobQueue(settings),
        rate_limiter=RateLimiter(settings.redis_url, settings.redis_key_prefix),
    )
