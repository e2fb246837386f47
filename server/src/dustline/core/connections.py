"""PostgreSQL connections that fail, and do not wait for ever, when the server stops answering."""

from typing import TypeVar

import psycopg
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus
from psycopg.rows import TupleRow

from dustline.core.settings import DatabaseSettings

CONNECT_TIMEOUT_S = 5
# PostgreSQL releases the locks of a vanished host after a minute, not after two hours.
SESSION_SETTINGS = {
    "timezone": "UTC",
    "tcp_keepalives_idle": 30,
    "tcp_keepalives_interval": 10,
    "tcp_keepalives_count": 3,
}

ResultT = TypeVar("ResultT")


class TimedConnection(psycopg.AsyncConnection[TupleRow]):
    """Limits each exchange with the server to `timeout_s`.

    libpq has no read timeout. `statement_timeout` needs a server that runs, and TCP keepalives
    are answered by the kernel of a frozen server or proxy.
    """

    timeout_s: float | None = None

    async def wait(
        self,
        gen: PQGen[ResultT],
        interval: float = 0.1,
        timeout: float | None = None,  # noqa: ASYNC109
    ) -> ResultT:
        try:
            return await super().wait(gen, interval, timeout or self.timeout_s)
        except psycopg.OperationalError:
            if self.info.transaction_status == TransactionStatus.ACTIVE:
                # The reply is still outstanding. A closed connection leaves the pool.
                await self.close()
            raise


async def open_connection(settings: DatabaseSettings, timeout_s: float | None) -> TimedConnection:
    # The server stops at the same time, so that it does not run a query that nobody waits for.
    session_settings = SESSION_SETTINGS | {"statement_timeout": round((timeout_s or 0) * 1000)}
    connection = await TimedConnection.connect(
        settings.libpq_url,
        connect_timeout=CONNECT_TIMEOUT_S,
        options=" ".join(f"-c {name}={value}" for name, value in session_settings.items()),
    )
    connection.timeout_s = timeout_s
    return connection
