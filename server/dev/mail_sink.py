"""A local SMTP server that prints each mail and stores it as JSON for the browser tests."""

import asyncio
import email
import email.policy
import json
import time
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session


class MailSink:
    def __init__(self, directory: Path) -> None:
        self._directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(
            envelope.original_content or b"", policy=email.policy.default
        )
        mail = {"to": message["To"], "subject": message["Subject"], "text": message.get_content()}
        # The rename keeps a reader from seeing a partial file.
        partial_path = self._directory / f"{time.time_ns()}.partial"
        partial_path.write_text(json.dumps(mail))
        partial_path.rename(partial_path.with_suffix(".json"))
        print(f"Mail to {mail['to']}: {mail['text'].splitlines()[0]}", flush=True)
        return "250 OK"


async def start_mail_sink(directory: Path) -> int:
    """Listen on a free loopback port, and return it."""
    sink = MailSink(directory)
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(sink, hostname="localhost"), "127.0.0.1", 0
    )
    port: int = server.sockets[0].getsockname()[1]
    return port
