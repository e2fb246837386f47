from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Base, Entity


class Role(StrEnum):
    SPECTATOR = "spectator"
    PARTICIPANT = "participant"
    PRESS = "press"
    ORGANIZER = "organizer"


class User(Entity):
    """`role` is for display and the organizer check; `press_approved` grants press rights."""

    __tablename__ = "users"

    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    role: Mapped[Role] = mapped_column(default=Role.SPECTATOR)
    press_approved: Mapped[bool] = mapped_column(default=False)
    deletion_requested_at: Mapped[datetime | None]

    @property
    def is_organizer(self) -> bool:
        return self.role == Role.ORGANIZER

    def grant_participant_role(self) -> None:
        if not self.is_organizer:
            self.role = Role.PARTICIPANT

    def set_press_access(self, is_approved: bool) -> None:
        self.press_approved = is_approved
        if self.role in (Role.SPECTATOR, Role.PRESS):
            self.role = Role.PRESS if is_approved else Role.SPECTATOR


def is_organizer(viewer: User | None) -> bool:
    return viewer is not None and viewer.is_organizer


class SignInCode(Base):
    """The newest code sent to an address, which need not have an account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int]


class DeviceSession(Entity):
    """One sign-in on one phone. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "device_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
