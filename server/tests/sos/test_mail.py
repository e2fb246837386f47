from dustline.auth.models import Role
from dustline.core.errors import UnavailableError
from dustline.sos.tasks import send_sos_mails


async def test_organizer_is_mailed_the_position_and_medical_details(
    context, organizer, job_queue, mailer, report_sos
):
    await report_sos()

    await job_queue.run_pending_jobs(context)

    [mail] = mailer.sent
    assert (mail.to, mail.subject) == (organizer.email, "Medical SOS: #31 Jonas Weiss (Test Rally)")
    assert "Position: 36.20000, -116.80000 (within 800 m) at 10 Mar 04:00:00 PST" in mail.text
    assert "Blood type: AB-\nEmergency contact: Anna Weiss, +4915112345678" in mail.text


async def test_retried_report_is_mailed_once(context, organizer, mailer, report_sos):
    for _ in range(2):
        await report_sos()
        await send_sos_mails(context)

    assert len(mailer.sent) == 1


async def test_sos_that_arrives_cancelled_is_not_mailed(context, organizer, mailer, report_sos):
    await report_sos(isCancelled=True)

    await send_sos_mails(context)

    assert mailer.sent == []


async def test_failed_mail_is_retried_without_repeating_the_others(
    context, factory, organizer, mailer, report_sos, monkeypatch
):
    other_organizer = await factory.create_user(role=Role.ORGANIZER)
    await report_sos()
    send_mail = mailer.send_mail

    async def fail_for_organizer(*, to, **content):
        if to == organizer.email:
            raise UnavailableError("mail_unavailable", "SMTP delivery failed")
        await send_mail(to=to, **content)

    with monkeypatch.context() as patch:
        patch.setattr(mailer, "send_mail", fail_for_organizer)
        await send_sos_mails(context)
    await send_sos_mails(context)

    assert [mail.to for mail in mailer.sent] == [other_organizer.email, organizer.email]
