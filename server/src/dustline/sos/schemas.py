from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dustline.core.schemas import ApiModel
from dustline.sos.models import SosKind, SosStatus
from dustline.tracking.schemas import Latitude, Longitude, NoneIfInvalid, UtcInstant


class SosPosition(ApiModel):
    """Unlike a fix, it may have any accuracy."""

    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float | None, Field(ge=0), NoneIfInvalid] = None
    recorded_at: UtcInstant


class SosReport(ApiModel):
    """An invalid time or position is ignored, since it must not block the alarm."""

    kind: SosKind
    raised_at: Annotated[UtcInstant | None, NoneIfInvalid] = None
    position: Annotated[SosPosition | None, NoneIfInvalid] = None
    is_cancelled: bool = False


class SosReceipt(ApiModel):
    status: SosStatus


class NearbyVehicle(ApiModel):
    competitor_id: UUID
    race_number: int
    name: str
    category_colour: str
    lat: float
    lng: float
    distance_m: float
    recorded_at: datetime


class MedicalDetails(ApiModel):
    blood_type: str
    emergency_name: str
    emergency_phone: str


class SosAlertRead(ApiModel):
    """For organizers only. `medical` is null for a competitor without a registration."""

    id: UUID
    event_id: UUID
    event_name: str
    time_zone: str
    competitor_id: UUID
    race_number: int
    name: str
    vehicle: str
    category_colour: str
    kind: SosKind
    status: SosStatus
    raised_at: datetime
    received_at: datetime
    acknowledged_at: datetime | None
    ended_at: datetime | None
    position: SosPosition | None
    nearest_vehicles: list[NearbyVehicle]
    medical: MedicalDetails | None
