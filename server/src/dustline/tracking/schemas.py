from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    AfterValidator,
    AliasChoices,
    AliasPath,
    AwareDatetime,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)

from dustline.core.schemas import ApiModel
from dustline.events.models import EventStatus

# The whole queue of a phone.
MAX_BATCH_FIX_COUNT = 2000
MAX_SPEED_KMH = 1000

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


def _replace_invalid_with_none(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return None


def _convert_to_utc_milliseconds(instant: datetime) -> datetime:
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


NoneIfInvalid = WrapValidator(_replace_invalid_with_none)
# The bounds keep the conversion to UTC from overflowing.
UtcInstant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    AfterValidator(_convert_to_utc_milliseconds),
]


class FixInput(ApiModel):
    """A speed or heading out of range, such as CoreLocation's -1, is stored as unknown."""

    lat: Latitude
    lng: Longitude
    recorded_at: UtcInstant
    accuracy_m: float | None = None
    speed_kmh: Annotated[float | None, Field(ge=0, le=MAX_SPEED_KMH), NoneIfInvalid] = None
    heading: Annotated[float | None, Field(ge=0, le=360), NoneIfInvalid] = None


class FixBatch(ApiModel):
    """A bare list of fixes is a batch too. A malformed fix is refused alone."""

    fixes: list[Annotated[FixInput | None, NoneIfInvalid]] = Field(max_length=MAX_BATCH_FIX_COUNT)
    battery_percent: Annotated[int | None, Field(ge=0, le=100), NoneIfInvalid] = None

    @model_validator(mode="before")
    @classmethod
    def wrap_bare_list(cls, payload: Any) -> Any:
        return {"fixes": payload} if isinstance(payload, list) else payload


class FixMessage(FixBatch):
    """The payload of the socket event `fix`.

    The event is named beside the fixes or in them, as in a `PositionFix`. Without either, it is
    the sender's live event.
    """

    event_id: UUID | None = Field(
        default=None,
        validation_alias=AliasChoices("eventId", AliasPath("fixes", 0, "eventId")),
    )


class RefusalReason(StrEnum):
    MALFORMED = "malformed"
    INACCURATE = "inaccurate"
    IN_FUTURE = "in_future"
    EVENT_NOT_LIVE = "event_not_live"


class RefusedFix(ApiModel):
    index: int
    recorded_at: datetime | None
    reason: RefusalReason


class FixAcknowledgement(ApiModel):
    """Every fix of the batch that is not in `refused` is stored."""

    last_accepted_at: datetime | None
    refused: list[RefusedFix]
    is_event_live: bool


class TrailFix(ApiModel):
    competitor_id: UUID
    event_id: UUID
    lat: float
    lng: float
    speed_kmh: float | None
    heading: float | None
    recorded_at: datetime
    accuracy_m: float


class PositionFix(TrailFix):
    reporting_interval_s: int | None


class Race(ApiModel):
    """An event in which the signed-in user competes."""

    event_id: UUID
    event_name: str
    event_status: EventStatus
    start_date: date
    end_date: date
    emergency_phone: str | None
    competitor_id: UUID
    race_number: int
    competitor_name: str
    category_id: UUID
    category_name: str
    category_colour: str
