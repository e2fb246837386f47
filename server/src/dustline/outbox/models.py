from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from dustline.core.columns import Base


class QueuedMail(Base):
    """A mail to one user. The row is deleted once SMTP accepts it."""

    __tablename__ = "queued_mails"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    subject: Mapped[str]
    text: Mapped[str]
    queued_at: Mapped[datetime]
