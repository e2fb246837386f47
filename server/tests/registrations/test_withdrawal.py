import pytest

from dustline.outbox.tasks import send_queued_mails


async def test_withdrawal_returns_the_entry_to_draft(applicant):
    path = await applicant.create_entry()

    response = await applicant.api.post(f"{path}/withdraw")

    assert response.json()["status"] == "draft"


async def test_withdrawal_removes_the_competitor(applicant, organizer_client):
    path = await applicant.create_approved_entry(organizer_client)

    await applicant.api.post(f"{path}/withdraw")

    assert await applicant.list_competitors() == []


async def test_withdrawal_keeps_the_payment_record(applicant, organizer_client):
    path = await applicant.create_approved_entry(organizer_client)

    await applicant.api.post(f"{path}/withdraw")

    [payment] = (await organizer_client.get(f"{path}/payments")).json()
    assert (payment["status"], payment["amount"]) == ("succeeded", 450)


async def test_withdrawal_frees_the_requested_number(applicant, create_applicant):
    rival = await create_applicant(rival=applicant)

    await applicant.api.post(f"{await applicant.create_entry(requestedNumber=42)}/withdraw")

    response = await rival.api.get(f"/events/{applicant.event.id}/race-numbers/42")
    assert response.json() == {"isTaken": False}


async def test_payment_counts_when_a_withdrawn_entry_is_submitted_again(applicant):
    path = await applicant.create_paid_entry()
    await applicant.api.post(f"{path}/withdraw")

    response = await applicant.api.put(path, json=applicant.build_body())

    assert (response.json()["status"], response.json()["amountDue"]) == ("paid", 0)


async def test_withdrawn_entry_cannot_be_paid(applicant):
    path = await applicant.create_entry()
    await applicant.api.post(f"{path}/withdraw")

    response = await applicant.api.post(f"{path}/pay")

    assert response.json()["code"] == "registration_is_draft"


@pytest.mark.parametrize("status", ["live", "finished"])
async def test_approved_entry_cannot_be_withdrawn_after_the_start(
    applicant, organizer_client, status
):
    path = await applicant.create_approved_entry(organizer_client)
    await organizer_client.patch(f"/events/{applicant.event.id}", json={"status": status})

    response = await applicant.api.post(f"{path}/withdraw")

    assert response.json()["code"] == "withdrawal_closed"


async def test_organizers_are_mailed_the_amount_paid(applicant, organizer_client, context, mailer):
    organizer = (await organizer_client.get("/me")).json()

    await applicant.api.post(f"{await applicant.create_paid_entry()}/withdraw")
    await send_queued_mails(context)

    [mail] = mailer.sent
    assert mail.to == organizer["email"]
    assert "They paid 450.00 USD." in mail.text


@pytest.mark.usefixtures("organizer_client")
async def test_withdrawal_of_an_unpaid_entry_mails_nobody(applicant, context, mailer):
    await applicant.api.post(f"{await applicant.create_entry()}/withdraw")
    await send_queued_mails(context)

    assert mailer.sent == []
