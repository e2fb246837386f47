"""The ASGI application of one API process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import socketio
from fastapi import FastAPI
from starlette.types import ASGIApp

from dustline.api import create_api
from dustline.core.context import AppContext
from dustline.features import SOCKET_HANDLERS
from dustline.payments.gateway import PaymentGateway
from dustline.realtime.broadcaster import Broadcaster
from dustline.realtime.listener import listen_for_messages
from dustline.realtime.socket import create_socket_server


def create_app(context: AppContext, *, payment_gateway: PaymentGateway | None = None) -> ASGIApp:
    """Without `payment_gateway`, entry fees are paid outside the app."""
    socket_server = create_socket_server(context, SOCKET_HANDLERS)

    @asynccontextmanager
    async def run_realtime(_api: FastAPI) -> AsyncIterator[None]:
        broadcaster = Broadcaster(socket_server)
        is_listening = asyncio.Event()
        async with asyncio.TaskGroup() as group:
            tasks = [
                group.create_task(listen_for_messages(context.settings, broadcaster, is_listening)),
                group.create_task(broadcaster.emit_messages()),
                group.create_task(broadcaster.emit_positions()),
            ]
            await is_listening.wait()
            yield
            for task in tasks:
                task.cancel()
        await socket_server.shutdown()
        await context.engine.dispose()

    api = create_api(payment_gateway=payment_gateway)
    api.state.context = context
    api.router.lifespan_context = run_realtime
    app: ASGIApp = socketio.ASGIApp(socket_server, other_asgi_app=api)
    return app
