import time
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import delete, select

from dustline.auth.models import User
from dustline.core.context import AppContext
from dustline.core.database import get_entity
from dustline.core.errors import UnavailableError
from dustline.core.jobs import Job
from dustline.outbox.models import QueuedMail

MAX_MAIL_AGE = timedelta(days=7)
# An unresponsive SMTP server must not occupy the worker that also sends SOS mails.
MAX_RUN_DURATION_S = 5


async def _send_queued_mail(context: AppContext, mail_id: int) -> None:
    async with context.open_transaction() as session:
        # The lock keeps the periodic run and the immediate one from both sending this mail.
        mail = await session.get(QueuedMail, mail_id, with_for_update={"skip_locked": True})
        if mail is None:
            return
        user = await get_entity(session, User, mail.user_id)
        await context.mailer.send_mail(to=user.email, subject=mail.subject, text=mail.text)
        await session.delete(mail)


async def send_queued_mails(context: AppContext) -> None:
    """A mail that fails is retried by every run until it is older than `MAX_MAIL_AGE`."""
    async with context.open_transaction() as session:
        is_expired = QueuedMail.queued_at < context.get_time() - MAX_MAIL_AGE
        await session.execute(delete(QueuedMail).where(is_expired))
        mail_ids = (await session.scalars(select(QueuedMail.id).order_by(QueuedMail.id))).all()
    deadline = time.monotonic() + MAX_RUN_DURATION_S
    for mail_id in mail_ids:
        if time.monotonic() > deadline:
            return
        with suppress(UnavailableError):
            await _send_queued_mail(context, mail_id)


JOBS = [Job(send_queued_mails, interval=timedelta(minutes=1))]
