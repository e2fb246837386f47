import gc
import resource

import uvicorn
from starlette.types import ASGIApp

from dustline.core.body_limit import MAX_BODY_BYTES
from dustline.realtime.transport import WriteTimeoutProtocol

MAX_FILE_DESCRIPTOR_COUNT = 65_536
# The most connections accepted in one iteration of the event loop.
LISTENER_COUNT = 32
# With the default of 700 for the young generation, the collector spends its time on objects that
# live for one broadcast. The older ones follow closely, since a closed socket is cyclic garbage.
GC_THRESHOLDS = (50_000, 0, 0)


def create_server(app: ASGIApp, *, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        # `configure_logging` and `RequestLogMiddleware` replace uvicorn's logs.
        log_config=None,
        access_log=False,
        ws=WriteTimeoutProtocol,
        # Compression doubles the CPU and the memory that a connection costs.
        ws_per_message_deflate=False,
        ws_max_size=MAX_BODY_BYTES,
        # Socket.IO has a heartbeat of its own.
        ws_ping_interval=None,
        # Holds a crowd that reconnects at once.
        backlog=4096,
        timeout_graceful_shutdown=10,
    )
    return uvicorn.Server(config)


def raise_file_descriptor_limit() -> int:
    """Return the new limit. Each socket needs a descriptor, and the usual soft limit is 1,024."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    soft_limit = max(soft_limit, min(hard_limit, MAX_FILE_DESCRIPTOR_COUNT))
    resource.setrlimit(resource.RLIMIT_NOFILE, (soft_limit, hard_limit))
    return soft_limit


def _tune_garbage_collector() -> None:
    """Keep the objects of start-up out of every later collection."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)


def run_server(app: ASGIApp, *, host: str, port: int) -> None:
    """Serve until a signal arrives."""
    server = create_server(app, host=host, port=port)
    _tune_garbage_collector()
    # uvloop accepts one connection per listener and iteration, which is too few on a busy loop.
    with server.config.bind_socket() as listener:
        listeners = [listener.dup() for _ in range(LISTENER_COUNT)]
    server.run(listeners)
