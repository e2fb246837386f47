import asyncio
from decimal import Decimal

import pytest

from dustline.payments.models import Payment, PaymentMethod, PaymentStatus

DECLINED_USER = {"email": "crew+decline@example.com"}
TIMED_OUT_USER = {"email": "crew+timeout@example.com"}


def list_amounts(gateway):
    return [str(charge.amount) for charge in gateway.charges_by_key.values()]


async def test_payment_makes_the_entry_paid(applicant):
    path = await applicant.create_entry()

    result = (await applicant.api.post(f"{path}/pay")).json()

    entry = await applicant.get_entry(path)
    assert result["paymentId"] is not None
    assert (entry["status"], entry["paymentId"]) == ("paid", result["paymentId"])


async def test_zero_total_is_paid_on_submission(create_applicant):
    applicant = await create_applicant(entry_fee=Decimal(0))

    assert (await applicant.submit()).json()["status"] == "paid"


async def test_decline_leaves_the_entry_submitted(create_applicant):
    applicant = await create_applicant(user_fields=DECLINED_USER)
    path = await applicant.create_entry()

    response = await applicant.api.post(f"{path}/pay")

    assert (response.status_code, response.json()["code"]) == (402, "payment_declined")
    assert (await applicant.get_entry(path))["status"] == "submitted"


@pytest.mark.parametrize("user_fields", [DECLINED_USER, TIMED_OUT_USER], ids=["decline", "timeout"])
async def test_retry_after_a_failure_charges_once(create_applicant, gateway, user_fields):
    applicant = await create_applicant(user_fields=user_fields)
    path = await applicant.create_entry()
    assert (await applicant.api.post(f"{path}/pay")).is_error

    response = await applicant.api.post(f"{path}/pay")

    assert response.json()["status"] == "paid"
    assert list_amounts(gateway) == ["450.00"]


async def test_parallel_payments_charge_once(applicant, gateway):
    path = await applicant.create_entry()

    responses = await asyncio.gather(*(applicant.api.post(f"{path}/pay") for _ in range(20)))

    assert len({response.json()["paymentId"] for response in responses}) == 1
    assert list_amounts(gateway) == ["450.00"]
    assert (await applicant.get_entry(path))["amountPaid"] == 450


async def test_server_without_a_gateway_returns_the_instructions(create_applicant, shared_api):
    shared_api.state.payment_gateway = None
    applicant = await create_applicant(payment_instructions="Pay at the office.")

    error = (await applicant.api.post(f"{await applicant.create_entry()}/pay")).json()

    assert error["code"] == "payment_unavailable"
    assert error["details"] == {"paymentInstructions": "Pay at the office."}


async def test_corrected_entry_with_the_same_total_is_paid(applicant, organizer_client, gateway):
    path = await applicant.create_paid_entry()
    await organizer_client.post(f"{path}/reject", json={"reason": "Expired licence"})

    entry = (await applicant.api.put(path, json=applicant.build_body(licenceNo="MA-2"))).json()

    assert (entry["status"], entry["rejectReason"]) == ("paid", None)
    assert list_amounts(gateway) == ["450.00"]


async def test_corrected_entry_pays_only_the_difference(applicant, organizer_client, gateway):
    path = await applicant.create_paid_entry()
    await organizer_client.post(f"{path}/reject", json={"reason": "Catering is mandatory"})
    body = applicant.build_body(logisticsOptions=[str(applicant.catering.id)])
    await applicant.api.put(path, json=body)

    await applicant.api.post(f"{path}/pay")

    assert list_amounts(gateway) == ["450.00", "80.10"]


async def test_rejected_entry_is_not_charged(applicant, organizer_client):
    path = await applicant.create_entry()
    await organizer_client.post(f"{path}/reject", json={"reason": "The category is full"})

    assert (await applicant.api.post(f"{path}/pay")).json()["code"] == "registration_is_rejected"


async def test_external_payment_makes_the_entry_paid(applicant, organizer_client):
    path = await applicant.create_entry()

    await organizer_client.post(f"{path}/external-payment", json={"reference": "Receipt 7"})

    [payment] = (await organizer_client.get(f"{path}/payments")).json()
    assert (payment["amount"], payment["reference"]) == (450, "Receipt 7")
    assert (await applicant.get_entry(path))["status"] == "paid"


async def test_external_payment_yields_to_a_timed_out_charge(create_applicant, organizer_client):
    applicant = await create_applicant(user_fields=TIMED_OUT_USER)
    path = await applicant.create_entry()
    await applicant.api.post(f"{path}/pay")

    await organizer_client.post(f"{path}/external-payment", json={})

    payments = (await organizer_client.get(f"{path}/payments")).json()
    assert [(item["method"], item["status"]) for item in payments] == [("gateway", "succeeded")]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status_code"), [(4, 409), (6, 200)])
async def test_unconfirmed_charge_blocks_a_correction_for_five_minutes(
    applicant, factory, clock, elapsed_minutes, expected_status_code
):
    entry = (await applicant.submit()).json()
    await factory.save(
        Payment(
            registration_id=entry["id"],
            method=PaymentMethod.GATEWAY,
            status=PaymentStatus.PENDING,
            amount=Decimal(450),
            currency="USD",
            attempted_at=clock(),
        )
    )
    clock.advance(minutes=elapsed_minutes)

    response = await applicant.api.put(f"/registrations/{entry['id']}", json=applicant.build_body())

    assert response.status_code == expected_status_code
