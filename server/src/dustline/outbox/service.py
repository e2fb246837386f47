from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dustline.core.context import AppContext
from dustline.outbox.models import QueuedMail


def queue_mail(
    context: AppContext, session: AsyncSession, *, user_id: UUID, subject: str, text: str
) -> None:
    """Store the mail with the change that it announces, so that an SMTP outage loses neither."""
    session.add(
        QueuedMail(user_id=user_id, subject=subject, text=text, queued_at=context.get_time())
    )
    context.enqueue_job(session, "send_queued_mails")
