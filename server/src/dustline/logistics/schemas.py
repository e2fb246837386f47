from decimal import Decimal
from uuid import UUID

from dustline.core.schemas import ApiModel, LongText, Money, Name
from dustline.events.editing import VersionedUpdate


class LogisticsOptionCreate(ApiModel):
    name: Name
    description: LongText = ""
    price: Money = Decimal("0.00")


class LogisticsOptionUpdate(VersionedUpdate):
    name: Name | None = None
    description: LongText | None = None
    price: Money | None = None


class LogisticsOptionRead(ApiModel):
    """`price` is in the event's currency."""

    id: UUID
    event_id: UUID
    name: str
    description: str
    price: Decimal
    version: int
