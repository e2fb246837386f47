from typing import Any

from dustline.realtime.handlers import SocketClient
from dustline.tracking.ingestion import ingest_own_fixes, queue_batch
from dustline.tracking.schemas import FixAcknowledgement, FixMessage


def _count_fixes(payload: Any) -> int:
    fixes = payload.get("fixes") if isinstance(payload, dict) else payload
    return len(fixes) if isinstance(fixes, list) else 0


async def receive_fixes(client: SocketClient, payload: Any) -> FixAcknowledgement:
    # Validating the batches that are then refused would use up an overloaded process.
    async with queue_batch(_count_fixes(payload)):
        message = FixMessage.model_validate(payload)
        return await ingest_own_fixes(
            client.context,
            access_token=client.state.access_token,
            event_id=message.event_id,
            batch=message,
        )
