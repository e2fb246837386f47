import asyncio
from unittest.mock import patch

import pytest

from dustline.auth.models import Role
from dustline.core.errors import UnavailableError
from dustline.outbox.tasks import send_queued_mails


async def test_approval_creates_the_competitor(applicant, organizer_client):
    path = await applicant.create_paid_entry()

    await organizer_client.post(f"{path}/approve", json={"raceNumber": 7})

    [competitor] = await applicant.list_competitors()
    assert (competitor["raceNumber"], competitor["vehicle"]) == (7, "Toyota Hilux")
    assert (await applicant.get_entry(path))["competitorId"] == competitor["id"]


async def test_approval_reuses_a_competitor_added_by_hand(applicant, organizer_client, factory):
    path = await applicant.create_paid_entry()
    competitor = await factory.create_competitor(applicant.event, user_id=applicant.user.id)

    response = await organizer_client.post(f"{path}/approve")

    assert response.json()["competitorId"] == str(competitor.id)


async def test_unpaid_entry_cannot_be_approved(applicant, organizer_client):
    response = await organizer_client.post(f"{await applicant.create_entry()}/approve", json={})

    assert response.json()["code"] == "registration_is_submitted"


async def test_parallel_approvals_create_one_competitor(applicant, organizer_client):
    path = await applicant.create_paid_entry()

    responses = await asyncio.gather(
        *(organizer_client.post(f"{path}/approve", json={"raceNumber": n}) for n in (1, 2))
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(await applicant.list_competitors()) == 1


async def test_approval_with_a_taken_number_changes_nothing(applicant, organizer_client, factory):
    await factory.create_competitor(applicant.event, race_number=42)
    path = await applicant.create_paid_entry()

    response = await organizer_client.post(f"{path}/approve", json={"raceNumber": 42})

    assert response.json()["code"] == "race_number_taken"
    assert (await applicant.get_entry(path))["status"] == "paid"


async def test_decision_on_a_stale_version_is_refused(applicant, organizer_client):
    path = await applicant.create_entry()
    version = (await applicant.get_entry(path))["version"]
    await applicant.api.post(f"{path}/pay")

    body = {"reason": "Unpaid", "version": version}
    response = await organizer_client.post(f"{path}/reject", json=body)

    assert response.json()["code"] == "version_conflict"


async def test_suggestion_skips_assigned_and_wanted_numbers(applicant, create_applicant, factory):
    await factory.create_competitor(applicant.event, race_number=42)
    await (await create_applicant(rival=applicant)).create_entry(requestedNumber=43)

    assert (await applicant.submit(requestedNumber=42)).json()["suggestedNumber"] == 44


async def test_suggestion_without_a_request_follows_the_category(applicant, factory):
    await factory.create_competitor(applicant.event, applicant.category, race_number=204)

    assert (await applicant.submit(requestedNumber=None)).json()["suggestedNumber"] == 205


@pytest.mark.parametrize(
    ("role", "expected_role"), [(Role.PRESS, "participant"), (Role.ORGANIZER, "organizer")]
)
async def test_approval_removes_no_right(create_applicant, organizer_client, role, expected_role):
    applicant = await create_applicant(user_fields={"role": role, "press_approved": True})

    await organizer_client.post(f"{await applicant.create_paid_entry()}/approve", json={})

    user = (await applicant.api.get("/me")).json()
    assert (user["role"], user["pressApproved"]) == (expected_role, True)


async def test_rejection_mails_the_reason(applicant, organizer_client, context, job_queue, mailer):
    path = await applicant.create_entry()

    await organizer_client.post(f"{path}/reject", json={"reason": "Expired licence"})
    await job_queue.run_pending_jobs(context)

    [mail] = mailer.sent
    assert mail.to == applicant.user.email
    assert "Expired licence" in mail.text


async def test_mail_is_sent_once_after_an_smtp_outage(
    applicant, organizer_client, context, job_queue, mailer
):
    await organizer_client.post(f"{await applicant.create_paid_entry()}/approve", json={})
    with patch.object(mailer, "send_mail", side_effect=UnavailableError("mail_unavailable", "")):
        await job_queue.run_pending_jobs(context)

    await asyncio.gather(send_queued_mails(context), send_queued_mails(context))

    assert [mail.subject for mail in mailer.sent] == ["You're in: Test Rally"]


async def test_counts_are_per_status(applicant, create_applicant, organizer_client):
    await applicant.create_paid_entry()
    await (await create_applicant(rival=applicant)).create_entry()

    response = await organizer_client.get(f"/events/{applicant.event.id}/registration-counts")

    assert response.json() == {"draft": 0, "submitted": 1, "paid": 1, "approved": 0, "rejected": 0}
