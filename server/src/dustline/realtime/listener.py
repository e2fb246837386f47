"""Receives the messages that any process published."""

import asyncio

import psycopg
import structlog

from dustline.core.connections import CONNECT_TIMEOUT_S
from dustline.core.settings import DatabaseSettings
from dustline.realtime.broadcaster import Broadcaster
from dustline.realtime.publishing import CHANNEL, RoomMessage

RECONNECT_DELAY_S = 1

logger = structlog.get_logger()


async def listen_for_messages(
    settings: DatabaseSettings, broadcaster: Broadcaster, is_listening: asyncio.Event
) -> None:
    """Forward notifications to `broadcaster` until cancelled, reconnecting after an outage."""
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                settings.libpq_url,
                autocommit=True,
                connect_timeout=CONNECT_TIMEOUT_S,
                keepalives_idle=10,
                keepalives_interval=5,
                keepalives_count=3,
            ) as connection:
                await connection.execute(f"LISTEN {CHANNEL}")
                if is_listening.is_set():
                    await broadcaster.request_resynchronization()
                is_listening.set()
                async for notification in connection.notifies():
                    broadcaster.add_message(RoomMessage.model_validate_json(notification.payload))
        except psycopg.OperationalError:
            logger.warning("realtime_listener_disconnected")
            await asyncio.sleep(RECONNECT_DELAY_S)
