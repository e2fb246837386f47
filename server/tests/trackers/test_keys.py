from sqlalchemy import select

from dustline.trackers.models import Tracker


async def test_the_key_is_not_stored(context, key):
    async with context.open_transaction() as session:
        row = (await session.execute(select(Tracker.__table__))).one()

    assert key not in repr(row)


async def test_the_key_is_not_logged(capsys, caplog, key, send_query):
    await send_query()

    assert key not in "".join(capsys.readouterr()) + caplog.text


async def test_a_revoked_key_gets_each_protocols_refusal(
    organizer_client, competitor, send_query, send_json, send_owntracks
):
    await organizer_client.delete(f"/competitors/{competitor.id}/tracker-key")

    statuses = [(await send()).status_code for send in (send_query, send_json, send_owntracks)]
    assert statuses == [400, 404, 401]


async def test_a_new_key_revokes_the_previous_one(organizer_client, competitor, send_query):
    await organizer_client.post(f"/competitors/{competitor.id}/tracker-key")

    assert (await send_query()).status_code == 400


async def test_only_organizers_issue_keys(create_client, factory, competitor):
    client = await create_client(await factory.create_user())

    assert (await client.post(f"/competitors/{competitor.id}/tracker-key")).status_code == 403


async def test_settings_apply_to_the_next_fix(client, organizer_client, competitor, send_query):
    settings = {"speedUnit": "mps", "reportingIntervalS": 300}
    await organizer_client.patch(f"/competitors/{competitor.id}/tracker", json=settings)

    await send_query(speed=10)

    [position] = (await client.get(f"/events/{competitor.event_id}/positions")).json()
    assert (position["speedKmh"], position["reportingIntervalS"]) == (36, 300)


async def test_a_message_sets_the_contact_time_but_not_the_version(
    organizer_client, competitor, send_query
):
    await send_query()

    tracker = (await organizer_client.get(f"/competitors/{competitor.id}/tracker")).json()[
        "tracker"
    ]
    assert (tracker["lastContactAt"], tracker["version"]) == ("2027-03-10T12:00:00Z", 1)
