import json
from dataclasses import replace

import pytest
from pydantic import AnyUrl

from dev.mail_sink import start_mail_sink
from dev.processes import find_free_port
from dustline.core.errors import UnavailableError
from dustline.core.mail import SmtpMailer


def create_mailer(settings, smtp_url):
    return SmtpMailer(settings.model_copy(update={"smtp_url": AnyUrl(smtp_url)}))


def read_mails(directory):
    return [json.loads(path.read_text()) for path in directory.glob("*.json")]


@pytest.fixture
async def smtp_port(tmp_path):
    return await start_mail_sink(tmp_path)


async def test_mail_arrives_by_smtp(settings, smtp_port, tmp_path):
    mailer = create_mailer(settings, f"smtp://127.0.0.1:{smtp_port}")

    await mailer.send_mail(to="ines@example.com", subject="Aragón", text="Hola")

    assert read_mails(tmp_path) == [
        {"to": "ines@example.com", "subject": "Aragón", "text": "Hola\r\n"}
    ]


async def test_line_break_in_a_subject_stays_text(settings, smtp_port, tmp_path):
    mailer = create_mailer(settings, f"smtp://127.0.0.1:{smtp_port}")

    await mailer.send_mail(to="ines@example.com", subject="Entry\r\nBcc: a@example.com", text="Hi")

    assert read_mails(tmp_path)[0]["subject"] == "Entry Bcc: a@example.com"


async def test_server_without_starttls_is_refused_unless_loopback(settings, smtp_port, monkeypatch):
    monkeypatch.setattr("dustline.core.mail.LOOPBACK_HOSTS", set())
    mailer = create_mailer(settings, f"smtp://127.0.0.1:{smtp_port}")

    with pytest.raises(UnavailableError):
        await mailer.send_mail(to="ines@example.com", subject="Code", text="123456")


async def test_code_request_reports_an_smtp_outage(settings, context, shared_api, client):
    mailer = create_mailer(settings, f"smtp://127.0.0.1:{find_free_port()}")
    shared_api.state.context = replace(context, mailer=mailer)

    response = await client.post("/auth/request", json={"email": "ines@example.com"})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
