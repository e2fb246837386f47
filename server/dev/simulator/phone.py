"""A crew's phone: it queues fixes and sends them through the public socket API."""

import socketio

from dev.demo.api import create_access_token
from dustline.core.context import AppContext
from dustline.tracking.schemas import MAX_BATCH_FIX_COUNT, FixInput


class SimulatedPhone:
    def __init__(self, context: AppContext, *, api_url: str, event_id: str, email: str) -> None:
        self._context = context
        self._api_url = api_url
        self._event_id = event_id
        self._email = email
        self._socket = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.queued_fixes: list[FixInput] = []

    async def upload_fixes(self, *, battery_percent: int) -> None:
        """After a failure the fixes stay queued, and the next call signs in again."""
        fixes = self.queued_fixes[:MAX_BATCH_FIX_COUNT]
        message = {
            "eventId": self._event_id,
            "fixes": [fix.model_dump(mode="json") for fix in fixes],
            "batteryPercent": battery_percent,
        }
        try:
            if not self._socket.connected:
                await self._connect()
            is_stored = (await self._socket.call("fix", message))["ok"]
        except socketio.exceptions.SocketIOError:
            is_stored = False
        if is_stored:
            del self.queued_fixes[: len(fixes)]
        else:
            await self.disconnect()

    async def disconnect(self) -> None:
        await self._socket.disconnect()

    async def _connect(self) -> None:
        auth = {"token": await create_access_token(self._context, self._email)}
        await self._socket.connect(
            self._api_url, auth=auth, transports=["websocket"], wait_timeout=30
        )
