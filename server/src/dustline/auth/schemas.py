from datetime import datetime
from typing import Annotated
from uuid import UUID

import email_validator
from pydantic import AfterValidator, EmailStr, StringConstraints

from dustline.auth.models import Role
from dustline.core.schemas import ApiModel, Name

# The operator's SMTP server decides what is deliverable: a bivouac's can serve `.local` and a
# staging one `.test`. Editing this list is how email-validator is configured.
email_validator.SPECIAL_USE_DOMAIN_NAMES.clear()

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{6}$")]


class RefreshRequest(ApiModel):
    refresh_token: Annotated[str, StringConstraints(max_length=1000)]


class UserRead(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: Role
    press_approved: bool
    deletion_requested_at: datetime | None


class UserUpdate(ApiModel):
    display_name: Name


class SessionRead(ApiModel):
    access_token: str
    refresh_token: str
    user: UserRead
