from decimal import Decimal
from uuid import UUID

from dustline.core.schemas import Amount, ApiModel, LongText, Name, Price
from dustline.events.editing import VersionedUpdate
from dustline.events.repeats import RepeatableCreate


class LogisticsOptionCreate(RepeatableCreate):
    name: Name
    description: LongText = ""
    price: Price = Decimal("0.00")


class LogisticsOptionUpdate(VersionedUpdate):
    name: Name | None = None
    description: LongText | None = None
    price: Price | None = None


class LogisticsOptionRead(ApiModel):
    """`price` is in the event's currency."""

    id: UUID
    event_id: UUID
    name: str
    description: str
    price: Amount
    version: int
