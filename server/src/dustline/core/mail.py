"""Sends plain-text mail by SMTP."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
import structlog

from dustline.core.errors import UnavailableError
from dustline.core.settings import Settings

SMTP_TIMEOUT_S = 10
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}

logger = structlog.get_logger()


class Mailer(Protocol):
    async def send_mail(self, *, to: str, subject: str, text: str) -> None:
        """Raise `UnavailableError` with the code `mail_unavailable` when delivery fails."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._url = settings.smtp_url
        self._sender = settings.mail_from

    async def send_mail(self, *, to: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = to
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(text)

        url = self._url
        uses_implicit_tls = url.scheme == "smtps"
        try:
            await aiosmtplib.send(
                message,
                hostname=(url.host or "").strip("[]"),
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=uses_implicit_tls,
                start_tls=not uses_implicit_tls and url.host not in LOOPBACK_HOSTS,
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("mail_not_sent", error_type=type(error).__name__)
            raise UnavailableError("mail_unavailable", "SMTP delivery failed") from error
