from dustline.outbox.tasks import send_queued_mails


async def reject_entry(organizer_client, path):
    (await organizer_client.post(f"{path}/reject", json={"reason": "No"})).raise_for_status()


async def test_undoing_an_approval_removes_the_competitor(applicant, organizer_client):
    path = await applicant.create_approved_entry(organizer_client)

    response = await organizer_client.post(f"{path}/reopen")

    assert response.json()["status"] == "paid"
    assert await applicant.list_competitors() == []


async def test_reopened_entry_can_be_approved_again(applicant, organizer_client):
    path = await applicant.create_approved_entry(organizer_client)
    await organizer_client.post(f"{path}/reopen")

    response = await organizer_client.post(f"{path}/approve")

    assert response.json()["raceNumber"] == 42


async def test_approval_of_a_competitor_with_a_time_stands(applicant, organizer_client, factory):
    path = await applicant.create_approved_entry(organizer_client)
    competitor_id = (await applicant.get_entry(path))["competitorId"]
    stage = await factory.create_stage(applicant.event)
    await organizer_client.put(f"/stages/{stage.id}/times/{competitor_id}", json={"timeMs": 60_000})

    response = await organizer_client.post(f"{path}/reopen")

    assert response.json()["code"] == "competitor_has_results"
    assert (await applicant.get_entry(path))["competitorId"] == competitor_id


async def test_approval_of_a_competitor_with_an_sos_stands(applicant, organizer_client):
    path = await applicant.create_approved_entry(organizer_client)
    await applicant.api.put(
        f"/events/{applicant.event.id}/sos/first-alert", json={"kind": "medical"}
    )

    response = await organizer_client.post(f"{path}/reopen")

    assert response.json()["code"] == "competitor_has_alerts"


async def test_undoing_the_rejection_of_a_paid_entry_makes_it_paid(applicant, organizer_client):
    path = await applicant.create_paid_entry()
    await reject_entry(organizer_client, path)

    entry = (await organizer_client.post(f"{path}/reopen")).json()

    assert (entry["status"], entry["rejectReason"]) == ("paid", None)


async def test_undoing_the_rejection_of_an_unpaid_entry_leaves_it_due(applicant, organizer_client):
    path = await applicant.create_entry()
    await reject_entry(organizer_client, path)

    entry = (await organizer_client.post(f"{path}/reopen")).json()

    assert (entry["status"], entry["amountDue"]) == ("submitted", 450)


async def test_withdrawal_cannot_be_undone_by_an_organizer(applicant, organizer_client):
    path = await applicant.create_paid_entry()
    await applicant.api.post(f"{path}/withdraw")

    response = await organizer_client.post(f"{path}/reopen")

    assert response.json()["code"] == "registration_is_draft"


async def test_applicant_is_mailed_that_the_decision_was_undone(
    applicant, organizer_client, context, mailer
):
    path = await applicant.create_approved_entry(organizer_client)
    await send_queued_mails(context)

    await organizer_client.post(f"{path}/reopen")
    await send_queued_mails(context)

    assert "took back their approval" in mailer.sent[-1].text
