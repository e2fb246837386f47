import pytest

from dustline.sos.tasks import send_sos_mails

pytestmark = pytest.mark.parametrize("outage", ["reset", "hang"])


@pytest.fixture
def interrupt_smtp(smtp_proxy, monkeypatch, outage):
    """Returns a function that awaits `operation` during the outage."""

    async def run_during_outage(operation):
        with monkeypatch.context() as patch, smtp_proxy.interrupt(outage):
            patch.setattr("dustline.core.mail.SMTP_TIMEOUT_S", 0.3)
            return await operation

    return run_during_outage


async def test_code_request_gets_503(deployment, interrupt_smtp):
    api = await deployment.start_api()

    response = await interrupt_smtp(
        api.client.post("/auth/request", json={"email": "ines@example.com"})
    )

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_sos_mail_arrives_once_afterwards(
    deployment, interrupt_smtp, client, crew, organizer, list_mails
):
    job_context = deployment.create_context()
    await crew.report_sos(client)

    await interrupt_smtp(send_sos_mails(job_context))
    await send_sos_mails(job_context)
    await send_sos_mails(job_context)

    assert [mail["to"] for mail in await list_mails()] == [organizer.email]
