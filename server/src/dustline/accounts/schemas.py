from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from dustline.accounts.models import PressStatus
from dustline.core.schemas import ApiModel, LongText, Name
from dustline.events.editing import VersionedUpdate

Note = Annotated[LongText, StringConstraints(max_length=1000)]


class PressRequestCreate(ApiModel):
    outlet: Name
    note: Note = ""


class PressDecision(VersionedUpdate):
    """`reason` is shown to the applicant of a rejected or revoked request."""

    reason: Note = ""


class PressRequestRead(ApiModel):
    id: UUID
    status: PressStatus
    outlet: str
    note: str
    reason: str
    requested_at: datetime
    version: int


class OwnPressRequest(ApiModel):
    request: PressRequestRead | None


class PressApplicant(PressRequestRead):
    email: str
    display_name: str


class PressCounts(ApiModel):
    pending: int = 0
    approved: int = 0
