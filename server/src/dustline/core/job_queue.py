"""Hands jobs to Celery."""

import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from typing import Protocol

from celery import Celery
from sqlalchemy import NullPool

from dustline.core.connections import CONNECT_TIMEOUT_S
from dustline.core.settings import Settings

SEND_TIMEOUT_S = 3
SENDER_THREAD_COUNT = 4
BROKER_SOCKET_TIMEOUT_S = 10


class JobQueue(Protocol):
    async def send_job(self, name: str, arguments: list[str]) -> None: ...


def create_celery(settings: Settings) -> Celery:
    transport_options: dict[str, object]
    if settings.redis_url:
        broker_url = settings.redis_url
        transport_options = {
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": CONNECT_TIMEOUT_S,
            "socket_timeout": BROKER_SOCKET_TIMEOUT_S,
            "socket_keepalive": True,
        }
    else:
        broker_url = f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}"
        transport_options = {
            # Kombu shares one engine between forked workers, which must not share its connections.
            "poolclass": NullPool,
            "connect_args": {
                "connect_timeout": CONNECT_TIMEOUT_S,
                "keepalives_idle": BROKER_SOCKET_TIMEOUT_S,
                "tcp_user_timeout": BROKER_SOCKET_TIMEOUT_S * 1000,
            },
        }
    celery = Celery("dustline", broker=broker_url)
    celery.conf.update(
        broker_transport_options=transport_options,
        # By default a worker exits after 100 attempts.
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return celery


def publish_job(
    celery: Celery, name: str, arguments: Sequence[str] = (), *, expires: float | None = None
) -> None:
    # Jobs are rare, and a connection of its own cannot be stale after an outage.
    with celery.connection_for_write() as connection:
        celery.send_task(name, arguments, connection=connection, expires=expires, retry=False)


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self._celery = create_celery(settings)
        # A broker that hangs must not take the threads that hash codes and compress responses.
        self._executor = ThreadPoolExecutor(SENDER_THREAD_COUNT)

    async def send_job(self, name: str, arguments: list[str]) -> None:
        """Raise `TimeoutError` after `SEND_TIMEOUT_S`, since a response is waiting."""
        sending = self._executor.submit(publish_job, self._celery, name, arguments)
        await asyncio.wait_for(asyncio.wrap_future(sending), SEND_TIMEOUT_S)
