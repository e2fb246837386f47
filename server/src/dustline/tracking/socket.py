from typing import Any

from dustline.realtime.handlers import SocketClient
from dustline.tracking.ingestion import ingest_own_fixes
from dustline.tracking.schemas import FixAcknowledgement, FixMessage


async def receive_fixes(client: SocketClient, payload: Any) -> FixAcknowledgement:
    message = FixMessage.model_validate(payload)
    return await ingest_own_fixes(
        client.context,
        access_token=client.state.access_token,
        event_id=message.event_id,
        batch=message,
    )
