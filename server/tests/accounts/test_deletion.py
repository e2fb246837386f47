import pytest
from sqlalchemy import func, select

from dustline.accounts.tasks import purge_deleted_users
from dustline.core.columns import Base
from tests.media_files import upload_media
from tests.personal_data import CREW_NAME, POSITION, PRIVATE_VALUES, PROFILE_DETAILS, create_crew


@pytest.fixture
async def crew(factory, create_client):
    return await create_crew(factory, create_client)


@pytest.fixture
def delete_account(context, clock):
    async def delete(api):
        (await api.post("/me/deletion")).raise_for_status()
        clock.advance(hours=24)
        await purge_deleted_users(context)

    return delete


async def list_tables_containing(context, *values):
    """Return the names of the tables in which the text of any row contains one of `values`."""
    names = set()
    async with context.open_transaction() as session:
        for table in Base.metadata.sorted_tables:
            json_rows = await session.scalars(select(func.to_jsonb(table.table_valued())))
            text = str(json_rows.all())
            if any(str(value) in text for value in values):
                names.add(table.name)
    return names


async def test_request_is_recorded(crew):
    response = await crew.api.post("/me/deletion")

    assert response.status_code == 202
    assert (await crew.api.get("/me")).json()["deletionRequestedAt"] == "2027-03-10T12:00:00Z"


async def test_repeated_request_keeps_the_first_time(crew, clock):
    await crew.api.post("/me/deletion")
    clock.advance(minutes=5)

    response = await crew.api.post("/me/deletion")

    assert response.json()["deletionRequestedAt"] == "2027-03-10T12:00:00Z"


async def test_account_stays_for_24_hours(crew, context, clock):
    await crew.api.post("/me/deletion")
    clock.advance(hours=23)

    await purge_deleted_users(context)

    assert "users" in await list_tables_containing(context, crew.user.email)


async def test_cancelled_request_deletes_nothing(crew, context, clock):
    await crew.api.post("/me/deletion")
    await crew.api.delete("/me/deletion")
    clock.advance(days=2)

    await purge_deleted_users(context)

    assert "users" in await list_tables_containing(context, crew.user.email)


async def test_fixture_fills_every_reference_to_a_user_or_competitor(crew, context):
    """A failure means that `create_crew` needs a row in a new table."""
    ids = {
        "users": crew.user.id,
        "competitors": crew.competitor.id,
        "registrations": crew.registration.id,
    }
    async with context.open_transaction() as session:
        unfilled_columns = [
            str(key.parent)
            for table in Base.metadata.sorted_tables
            for key in table.foreign_keys
            if (target_id := ids.get(key.column.table.name))
            and not await session.scalar(select(func.count()).where(key.parent == target_id))
        ]

    assert unfilled_columns == []


async def test_purge_leaves_no_personal_data_in_the_database(crew, context, delete_account):
    personal_values = (
        *PRIVATE_VALUES,
        *PROFILE_DETAILS.values(),
        POSITION["lat"],
        crew.user.id,
        crew.registration.id,
        crew.photo_id,
    )

    await delete_account(crew.api)

    assert await list_tables_containing(context, *personal_values) == set()


async def test_purge_keeps_the_competitor_only_in_results(crew, context, delete_account):
    await delete_account(crew.api)

    assert await list_tables_containing(context, crew.competitor.id, CREW_NAME) == {
        "competitors",
        "penalties",
        "stage_times",
        "start_times",
        "timing_changes",
    }


async def test_purge_leaves_no_file_in_the_media_directory(crew, settings, delete_account):
    await upload_media(crew.api)

    await delete_account(crew.api)

    assert [path for path in settings.media_directory.rglob("*") if path.is_file()] == []


async def test_published_results_keep_the_name(crew, client, delete_account):
    await delete_account(crew.api)

    [row] = (await client.get(f"/stages/{crew.stage.id}/results")).json()["rows"]
    assert (row["rank"], row["name"]) == (1, CREW_NAME)


async def test_competitor_without_results_is_removed(crew, factory, client, delete_account):
    next_event = await factory.create_event(status="upcoming")
    await factory.create_competitor(next_event, user_id=crew.user.id)

    await delete_account(crew.api)

    assert (await client.get(f"/events/{next_event.id}/competitors")).json() == []


async def test_purge_leaves_other_users_alone(crew, context, organizer_client, delete_account):
    filled_tables = await list_tables_containing(context, crew.user.id, crew.competitor.id)

    await delete_account(organizer_client)

    assert await list_tables_containing(context, crew.user.id, crew.competitor.id) == filled_tables
