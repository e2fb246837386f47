from datetime import date, datetime
from decimal import Decimal
from typing import Self
from uuid import UUID

from pydantic import model_validator

from dustline.core.field_types import CalendarDate, CurrencyCode, PhoneNumber, TimeZoneName, WebUrl
from dustline.core.schemas import Amount, ApiModel, LongText, Name, Price, ShortText
from dustline.events.editing import VersionedUpdate
from dustline.events.models import EventStatus
from dustline.events.repeats import RepeatableCreate
from dustline.media.html import SanitizedHtml
from dustline.media.links import reconcile_file_fields
from dustline.stages.schemas import StageRead


class RulebookFields(ApiModel):
    rulebook_media_id: UUID | None = None
    rulebook_url: WebUrl | None = None

    @model_validator(mode="after")
    def reconcile_rulebook(self) -> Self:
        reconcile_file_fields(self, url_field="rulebook_url", media_id_field="rulebook_media_id")
        return self


class EventCreate(RulebookFields, RepeatableCreate):
    name: Name
    start_date: CalendarDate
    end_date: CalendarDate
    status: EventStatus = EventStatus.DRAFT
    series_id: UUID | None = None
    location: ShortText = ""
    time_zone: TimeZoneName = "UTC"
    registration_open: bool = False
    entry_fee: Price = Decimal("0.00")
    currency: CurrencyCode = "USD"
    payment_instructions: LongText = ""
    emergency_phone: PhoneNumber | None = None
    info_html: SanitizedHtml = ""
    cover_media_id: UUID | None = None


class EventUpdate(RulebookFields, VersionedUpdate):
    name: Name | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    status: EventStatus | None = None
    series_id: UUID | None = None
    location: ShortText | None = None
    time_zone: TimeZoneName | None = None
    registration_open: bool | None = None
    entry_fee: Price | None = None
    currency: CurrencyCode | None = None
    payment_instructions: LongText | None = None
    emergency_phone: PhoneNumber | None = None
    info_html: SanitizedHtml | None = None
    cover_media_id: UUID | None = None


class EventSeries(ApiModel):
    """Rounds are the series' published events in date order, so a draft has no `round`."""

    id: UUID
    name: str
    round: int | None
    round_count: int


class EventSummary(ApiModel):
    """`stage_count` excludes a prologue; `total_length_km` excludes cancelled stages."""

    id: UUID
    name: str
    location: str
    start_date: date
    end_date: date
    time_zone: str
    status: EventStatus
    registration_open: bool
    entry_fee: Amount
    currency: str
    info_html: str
    rulebook_url: str | None
    cover_url: str | None
    series_id: UUID | None
    series: EventSeries | None
    stage_count: int
    current_stage: StageRead | None
    total_length_km: float
    competitor_count: int
    version: int


class EventRead(EventSummary):
    live_at: datetime | None
    finished_at: datetime | None
    payment_instructions: str
    emergency_phone: str | None
    cover_media_id: UUID | None
    rulebook_media_id: UUID | None
