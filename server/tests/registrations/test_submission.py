import asyncio
from datetime import date
from uuid import uuid4

import pytest

from dustline.registrations.age import compute_age
from tests.media_files import upload_media


@pytest.mark.parametrize(
    ("birth_date", "on_date", "expected_age"),
    [
        (date(2009, 4, 17), date(2027, 4, 17), 18),
        (date(2009, 4, 18), date(2027, 4, 17), 17),
        (date(2008, 2, 29), date(2026, 2, 28), 17),
        (date(2008, 2, 29), date(2026, 3, 1), 18),
        (date(2010, 2, 28), date(2028, 2, 29), 18),
    ],
)
def test_age_counts_completed_years(birth_date, on_date, expected_age):
    assert compute_age(birth_date, on_date) == expected_age


async def test_total_adds_the_chosen_options_to_the_fee(applicant):
    entry = (await applicant.submit(logisticsOptions=[str(applicant.catering.id)])).json()

    assert (entry["status"], entry["total"], entry["amountDue"]) == (
        "submitted",
        530.1,
        530.1,
    )


@pytest.mark.parametrize("time_zone", ["Pacific/Kiritimati", "Pacific/Pago_Pago"])
async def test_eighteenth_birthday_on_the_start_date_is_accepted(create_applicant, time_zone):
    applicant = await create_applicant(time_zone=time_zone)

    assert (await applicant.submit(birthDate="2009-04-17")).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("birthDate", "2009-04-18", "under_age"),
        ("licenceNo", "  ", "too_short"),
        ("emergencyPhone", "0612 345 678", "invalid_phone"),
        ("bloodType", "C+", "literal_error"),
        ("categoryId", str(uuid4()), "unknown_category"),
        ("logisticsOptions", [str(uuid4())], "unknown_option"),
    ],
    ids=["age", "licence", "phone", "blood_type", "category", "option"],
)
async def test_invalid_field_is_named(applicant, field, value, expected_code):
    response = await applicant.submit(**{field: value})

    assert response.status_code == 422
    assert response.json()["fields"][field].endswith(expected_code)


async def test_phone_number_may_have_spaces_and_dashes(applicant):
    response = await applicant.submit(emergencyPhone="+34 612-345 678")

    assert response.json()["emergencyPhone"] == "+34612345678"


async def test_closed_registration_refuses_an_entry(create_applicant):
    applicant = await create_applicant(registration_open=False)

    assert (await applicant.submit()).json()["code"] == "registration_closed"


async def test_parallel_submissions_create_one_entry(applicant):
    responses = await asyncio.gather(applicant.submit(), applicant.submit())

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_photo_of_another_user_is_refused(applicant, organizer_client):
    photo = await upload_media(organizer_client)

    assert (await applicant.submit(photoMediaId=photo["id"])).json()["code"] == "media_not_found"


async def test_number_that_another_entry_requests_is_taken(applicant, create_applicant):
    await (await create_applicant(rival=applicant)).create_entry(requestedNumber=42)

    response = await applicant.api.get(f"/events/{applicant.event.id}/race-numbers/42")

    assert response.json() == {"isTaken": True}


async def test_taken_number_may_still_be_requested(applicant, factory):
    await factory.create_competitor(applicant.event, race_number=42)

    assert (await applicant.submit(requestedNumber=42)).status_code == 201


async def test_later_price_change_leaves_the_total(applicant, organizer_client):
    path = await applicant.create_entry()

    await organizer_client.patch(f"/events/{applicant.event.id}", json={"entryFee": 999})

    assert (await applicant.get_entry(path))["total"] == 450


async def test_chosen_option_cannot_be_deleted(applicant, organizer_client):
    await applicant.create_entry(logisticsOptions=[str(applicant.catering.id)])

    response = await organizer_client.delete(f"/logistics-options/{applicant.catering.id}")

    assert response.json()["code"] == "logistics_option_has_registrations"


async def test_paid_entry_cannot_be_changed(applicant):
    path = await applicant.create_paid_entry()

    response = await applicant.api.put(path, json=applicant.build_body())

    assert response.json()["code"] == "registration_is_paid"
