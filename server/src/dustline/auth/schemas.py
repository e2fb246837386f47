from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from dustline.auth.models import Role
from dustline.core.schemas import ApiModel, Name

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
