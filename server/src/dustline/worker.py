"""The Celery worker and its periodic schedule."""

import asyncio
from collections.abc import Callable

import structlog
from celery.beat import ScheduleEntry, Scheduler
from celery.signals import setup_logging

from dustline.core.context import create_context
from dustline.core.job_queue import create_celery, publish_job
from dustline.core.jobs import Job
from dustline.core.logs import configure_logging
from dustline.core.settings import Settings
from dustline.features import JOBS

# Only one pack is built at a time, so a second process is always left for SOS mails and splits.
MIN_CONCURRENCY = 2
# No client waits for a job, and a purge deletes many rows in one statement.
JOB_DATABASE_TIMEOUT_S = 120

logger = structlog.get_logger()


class ReconnectingScheduler(Scheduler):
    """Celery's own scheduler keeps one producer, which an outage of PostgreSQL closes for good."""

    def apply_entry(self, entry: ScheduleEntry, producer: object = None) -> None:
        try:
            publish_job(self.app, str(entry.name), **(entry.options or {}))
        except Exception as error:
            logger.warning("job_not_sent", job=entry.name, error_type=type(error).__name__)


async def _run_job(settings: Settings, job: Job, ids: tuple[str, ...]) -> None:
    # Connections belong to one event loop, and each task has its own.
    context = create_context(
        settings.model_copy(update={"database_timeout_s": JOB_DATABASE_TIMEOUT_S})
    )
    try:
        await job.run(context, *ids)
    finally:
        await context.engine.dispose()


def _create_task_function(settings: Settings, job: Job) -> Callable[..., None]:
    def run_task(*ids: str) -> None:
        with structlog.contextvars.bound_contextvars(job=job.name):
            try:
                asyncio.run(_run_job(settings, job, ids))
            except Exception:
                # Celery's own entry would quote the exception's message.
                logger.exception("job_failed")

    return run_task


def run_worker(settings: Settings, *, concurrency: int) -> None:
    # A receiver of this signal keeps Celery from installing its own log format.
    setup_logging.connect(lambda **_: configure_logging(settings.log_level), weak=False)
    celery = create_celery(settings)
    for job in JOBS:
        celery.task(name=job.name)(_create_task_function(settings, job))
    celery.conf.beat_schedule = {
        job.name: {
            "task": job.name,
            "schedule": job.interval,
            "options": {"expires": job.interval.total_seconds()},
        }
        for job in JOBS
        if job.interval
    }
    # The schedule restarts with the worker, so each periodic job also runs once now.
    for name in celery.conf.beat_schedule:
        publish_job(celery, name)
    celery.worker_main(
        [
            "--quiet",
            "worker",
            "--beat",
            f"--scheduler={__name__}:{ReconnectingScheduler.__name__}",
            "--without-gossip",
            "--without-heartbeat",
            "--without-mingle",
            f"--concurrency={concurrency}",
        ]
    )
