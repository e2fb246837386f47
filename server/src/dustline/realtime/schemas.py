from datetime import datetime
from typing import Literal
from uuid import UUID

from dustline.core.schemas import ApiModel


class JoinAcknowledgement(ApiModel):
    """`server_time` lets the app age positions correctly when the phone's clock is wrong."""

    ok: Literal[True] = True
    server_time: datetime


class ChangedMessage(ApiModel):
    """Data under the OpenAPI tag `topic` changed, so the app refetches it."""

    event_id: UUID | None
    topic: str
