import uvicorn
from starlette.types import ASGIApp

from dustline.core.body_limit import MAX_BODY_BYTES


def create_server(app: ASGIApp, *, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        # `configure_logging` and `RequestLogMiddleware` replace uvicorn's logs.
        log_config=None,
        access_log=False,
        # Compression doubles the CPU and the memory that a connection costs.
        ws_per_message_deflate=False,
        ws_max_size=MAX_BODY_BYTES,
        timeout_graceful_shutdown=10,
    )
    return uvicorn.Server(config)
