from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dustline.auth.models import User
from dustline.core.context import AppContext
from dustline.core.database import get_entity
from dustline.core.errors import UnavailableError
from dustline.core.jobs import Job
from dustline.sos.details import describe_alerts
from dustline.sos.mail import format_subject, format_text
from dustline.sos.models import ACTIVE_STATUSES, PendingSosMail, SosAlert


async def _send_sos_mail(context: AppContext, alert_id: UUID, user_id: UUID) -> None:
    async with context.open_transaction() as session:
        # The lock keeps the periodic run and the immediate one from both sending this mail.
        pending_mail = await session.get(
            PendingSosMail, (alert_id, user_id), with_for_update={"skip_locked": True}
        )
        if pending_mail is None:
            return
        [alert] = await describe_alerts(session, SosAlert.id == alert_id, now=context.get_time())
        if alert.status in ACTIVE_STATUSES:
            organizer = await get_entity(session, User, user_id)
            await context.mailer.send_mail(
                to=organizer.email, subject=format_subject(alert), text=format_text(alert)
            )
        await session.delete(pending_mail)


async def send_sos_mails(context: AppContext) -> None:
    """A mail that fails stays pending for the next run, until its alert ends."""
    async with context.open_transaction() as session:
        result = await session.execute(select(PendingSosMail.alert_id, PendingSosMail.user_id))
        pending_keys = result.all()
    for alert_id, user_id in pending_keys:
        with suppress(UnavailableError):
            await _send_sos_mail(context, alert_id, user_id)


JOBS = [Job(send_sos_mails, interval=timedelta(seconds=30))]
