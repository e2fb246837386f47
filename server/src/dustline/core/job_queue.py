"""Hands jobs to Celery."""

import asyncio
from typing import Protocol

from celery import Celery

from dustline.core.settings import Settings

BROKER_TIMEOUT_S = 2


class JobQueue(Protocol):
    async def send_job(self, name: str, arguments: list[str]) -> None: ...


def create_celery(settings: Settings) -> Celery:
    database_broker_url = f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}"
    celery = Celery("dustline", broker=settings.redis_url or database_broker_url)
    celery.conf.update(task_ignore_result=True, worker_prefetch_multiplier=1)
    if settings.redis_url:
        celery.conf.broker_transport_options = {"socket_connect_timeout": BROKER_TIMEOUT_S}
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)

    async def send_job(self, name: str, arguments: list[str]) -> None:
        await asyncio.to_thread(self._celery.send_task, name, arguments, retry=False)
