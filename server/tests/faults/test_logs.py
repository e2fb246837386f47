"""No token, sign-in code, tracker key or medical detail reaches the log of a real process."""

import json
import re
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text

MEDICAL_DETAILS = {
    "birthDate": "1987-06-05",
    "licenceNo": "LIC-XYZ",
    "bloodType": "AB-",
    "emergencyName": "Ottilie Brandt",
    "emergencyPhone": "+4915198765432",
}
REGISTRATION = MEDICAL_DETAILS | {
    "name": "Ines Roca",
    "nationality": "ES",
    "vehicleMake": "KTM",
    "vehicleModel": "450",
}


@asynccontextmanager
async def fail_statements(context, operation, table_name):
    """Make `operation` raise an unexpected error whose message and DETAIL quote every entry."""
    definition = f"""
        CREATE FUNCTION quote_rows() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE quoted text := (SELECT json_agg(registrations)::text FROM registrations);
        BEGIN RAISE EXCEPTION USING MESSAGE = quoted, DETAIL = quoted; END $$;
        CREATE TRIGGER quote_rows AFTER {operation} ON {table_name} EXECUTE FUNCTION quote_rows()
    """
    async with context.open_transaction() as session:
        await session.execute(text(definition))
    try:
        yield
    finally:
        async with context.open_transaction() as session:
            await session.execute(text("DROP FUNCTION quote_rows CASCADE"))


@pytest.fixture
async def submit_registration(factory, crew):
    event = await factory.create_event(status="upcoming", registration_open=True)
    body = REGISTRATION | {"categoryId": str((await factory.create_category(event)).id)}
    path = f"/events/{event.id}/registrations"
    return lambda client: client.post(path, json=body, headers=crew.headers)


def find_values(values, log):
    return [value for value in values if re.search(rf"(?<![\w.]){re.escape(value)}\b", log)]


async def test_credentials_are_not_logged(
    deployment, crew, organizer_client, list_mails, wait_for_log
):
    api = await deployment.start_api_process()
    email = {"email": "ines@example.com"}
    key_path = f"/competitors/{crew.competitor.id}/tracker-key"

    await api.client.post("/auth/request", json=email)
    code = re.search(r"\d{6}", (await list_mails())[0]["text"])[0]
    tokens = (await api.client.post("/auth/verify", json=email | {"code": code})).json()
    await api.client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})
    socket = await deployment.connect_socket(api, tokens["accessToken"])
    await socket.call("fix", tokens)
    key = (await api.client.post(key_path, headers=organizer_client.headers)).json()["key"]
    await api.client.get("/trackers/osmand", params={"id": key, "lat": 1, "lon": 2})
    await api.client.post("/trackers/owntracks", params={"u": key}, auth=("crew", key))

    log = await wait_for_log("/trackers/owntracks")
    assert find_values([code, key, tokens["accessToken"], tokens["refreshToken"]], log) == []


async def test_failed_request_is_logged_with_its_id_and_without_the_row(
    deployment, context, submit_registration, wait_for_log
):
    api = await deployment.start_api_process()

    async with fail_statements(context, "INSERT", "registrations"):
        response = await submit_registration(api.client)

    log = await wait_for_log("psycopg.errors.RaiseException")
    [entry] = [entry for entry in map(json.loads, log.splitlines()) if "exception" in entry]
    assert entry["request_id"] == response.headers["X-Request-ID"]
    assert find_values(MEDICAL_DETAILS.values(), log) == []


async def test_failed_job_is_logged_without_the_row(
    deployment, context, client, submit_registration, wait_for_log
):
    (await submit_registration(client)).raise_for_status()

    async with fail_statements(context, "DELETE", "sign_in_codes"):
        deployment.start_worker_process()
        log = await wait_for_log("psycopg.errors.RaiseException")

    assert find_values(MEDICAL_DETAILS.values(), log) == []
