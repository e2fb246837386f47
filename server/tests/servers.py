import asyncio
import socket
from contextlib import asynccontextmanager

from dustline.serving import create_server


@asynccontextmanager
async def run_server(app):
    """Serve `app` on a loopback port, and yield its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        server = create_server(app, host="127.0.0.1", port=port)
        serving = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{port}"
        finally:
            server.should_exit = True
            await serving
