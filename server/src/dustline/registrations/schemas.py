from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from dustline.competitors.schemas import Nationality
from dustline.core.field_types import CalendarDate, PhoneNumber, RaceNumber
from dustline.core.schemas import Amount, ApiModel, LongText, Name, ShortText
from dustline.events.editing import VersionedUpdate
from dustline.logistics.service import MAX_OPTION_COUNT
from dustline.registrations.models import RegistrationStatus

# "?" lets an applicant say that they do not know, which is safer than a guess.
BloodType = Literal["O+", "O-", "A+", "A-", "B+", "B-", "AB+", "AB-", "?"]
# Make and model together fit `Competitor.vehicle`.
VehicleName = Annotated[Name, StringConstraints(max_length=59)]
Reason = Annotated[LongText, StringConstraints(min_length=1, max_length=1000)]


class RegistrationCreate(ApiModel):
    """Without `name`, the driver has the account's display name."""

    category_id: UUID
    name: Name | None = None
    birth_date: CalendarDate
    nationality: Nationality = ""
    licence_no: Name
    blood_type: BloodType
    emergency_name: Name
    emergency_phone: PhoneNumber
    co_driver_name: ShortText = ""
    team: ShortText = ""
    photo_media_id: UUID | None = None
    vehicle_make: VehicleName
    vehicle_model: VehicleName
    plate: ShortText = ""
    requested_number: RaceNumber | None = None
    logistics_options: list[UUID] = Field(default_factory=list, max_length=MAX_OPTION_COUNT)


class Approval(VersionedUpdate):
    """Without `race_number`, the competitor gets the suggested one."""

    race_number: RaceNumber | None = None


class Rejection(VersionedUpdate):
    reason: Reason


class LogisticsItem(ApiModel):
    """A chosen logistics option, with its name and price at the time of submission."""

    id: UUID
    name: str
    price: Amount


class RegistrationSummary(ApiModel):
    """Holds no medical or contact data, so the app may save it for offline use."""

    id: UUID
    event_id: UUID
    status: RegistrationStatus
    name: str
    vehicle: str
    category_id: UUID
    category_name: str
    category_colour: str
    requested_number: int | None
    race_number: int | None
    submitted_at: datetime


class RegistrationProgress(RegistrationSummary):
    """`amount_paid` exceeds `total` when a correction lowered the price."""

    event_name: str
    event_start_date: date
    event_end_date: date
    registration_open: bool
    payment_instructions: str
    competitor_id: UUID | None
    currency: str
    entry_fee: Amount
    logistics_items: list[LogisticsItem]
    total: Amount
    amount_paid: Amount
    amount_due: Amount
    payment_id: UUID | None
    paid_at: datetime | None
    decided_at: datetime | None
    reject_reason: str | None
    version: int


class RegistrationRead(RegistrationProgress):
    """For the applicant and organizers only."""

    user_id: UUID
    email: str
    birth_date: date
    nationality: str
    licence_no: str
    blood_type: str
    emergency_name: str
    emergency_phone: str
    co_driver_name: str
    team: str
    photo_media_id: UUID | None
    photo_url: str | None
    vehicle_make: str
    vehicle_model: str
    plate: str
    logistics_options: list[UUID]
    suggested_number: int


class RegistrationCounts(ApiModel):
    """`draft` counts the entries that were withdrawn."""

    draft: int = 0
    submitted: int = 0
    paid: int = 0
    approved: int = 0
    rejected: int = 0


class RaceNumberAvailability(ApiModel):
    is_taken: bool
