"""Starts the parts of a deployment, and stops them when the test ends."""

import asyncio
from dataclasses import dataclass

import httpx

from dev.processes import find_free_port, run_module
from dustline.app import create_app
from dustline.core.context import create_context
from dustline.core.job_queue import create_celery, publish_job
from dustline.core.settings import Settings
from tests.faults.waiting import WAIT_TIMEOUT_S, wait_for_status
from tests.servers import run_server
from tests.sockets import RecordingSocket


@dataclass
class RunningApi:
    url: str
    client: httpx.AsyncClient
    process: object = None


class Deployment:
    """`values` are settings by field name. Each method takes overrides of them."""

    def __init__(self, stack, values):
        self._stack = stack
        self._values = values

    def create_context(self, **overrides):
        context = create_context(Settings(**self._values | overrides))
        self._stack.push_async_callback(context.engine.dispose)
        return context

    async def start_api(self, **overrides):
        """Run the API in the test's process, with its real mailer, broker and rate limiter."""
        app = create_app(self.create_context(**overrides))
        return await self._connect(await self._stack.enter_async_context(run_server(app)))

    async def start_api_process(self, **overrides):
        port = find_free_port()
        process = self._run_command("serve", f"--port={port}", **overrides)
        return await self._connect(f"http://127.0.0.1:{port}", process)

    def start_worker_process(self, **overrides):
        return self._run_command("worker", "--concurrency=2", **overrides)

    async def send_job(self, name, *arguments, **overrides):
        """Unlike the API, this waits for the broker however loaded the machine is."""
        celery = create_celery(Settings(**self._values | overrides))
        await asyncio.to_thread(publish_job, celery, name, arguments)

    async def connect_socket(self, api, access_token=None):
        socket = RecordingSocket()
        await socket.connect(
            api.url,
            auth={"token": access_token},
            transports=["websocket"],
            wait_timeout=WAIT_TIMEOUT_S,
        )
        self._stack.push_async_callback(socket.disconnect)
        return socket

    def _run_command(self, *arguments, **overrides):
        values = self._values | overrides
        environment = {name.upper(): str(value or "") for name, value in values.items()}
        return self._stack.enter_context(
            run_module("dustline", *arguments, environment=environment)
        )

    async def _connect(self, url, process=None):
        # Without keep-alive, no request can race with the server's closing of an idle connection.
        limits = httpx.Limits(max_keepalive_connections=0)
        client = await self._stack.enter_async_context(
            httpx.AsyncClient(base_url=url, limits=limits, timeout=WAIT_TIMEOUT_S, trust_env=False)
        )
        await wait_for_status(lambda: client.get("/ready"), 204)
        return RunningApi(url, client, process)
