from datetime import date

import pytest

from dustline.events.models import EventStatus, Series
from tests.scoring import create_scored_event, select_fields


@pytest.fixture
async def create_round(factory, organizer_client):
    series = await factory.save(Series(name="Desert Series"))

    async def create(month, results, status=EventStatus.FINISHED):
        day = date(2027, month, 1)
        round_ = await create_scored_event(
            factory, organizer_client, series_id=series.id, status=status, start_date=day
        )
        await round_.enter_times(results)
        return round_

    return create


async def get_rows(round_):
    standings = await round_.get_json(f"/series/{round_.event.series_id}/standings")
    return standings["categories"][0]["rows"]


async def save_points(round_, points, **fields):
    path = f"/events/{round_.event.id}/points-table"
    return await round_.api.put(path, json={"points": points} | fields)


async def add_finisher(factory, round_, race_number, minutes, **fields):
    round_.competitors[race_number] = await factory.create_competitor(
        round_.event, round_.category, race_number=race_number, **fields
    )
    await round_.enter_times({race_number: minutes})


async def test_points_add_up_over_finished_rounds_only(create_round):
    await create_round(1, {1: 60, 2: 61, 3: "dnf"})
    await create_round(2, {1: 60, 2: 62, 3: 61})
    live_round = await create_round(3, {3: 60}, EventStatus.LIVE)

    rows = await get_rows(live_round)

    assert select_fields(rows, "position", "raceNumber", "points") == [
        (1, 1, 60),
        (2, 2, 45),
        (3, 3, 25),
    ]


async def test_each_round_uses_its_own_points_table(create_round):
    await create_round(1, {1: 60})
    second_round = await create_round(2, {1: 60})

    await save_points(second_round, [50, 40])

    assert select_fields((await get_rows(second_round))[0]["rounds"], "points") == [(30,), (50,)]


async def test_round_with_an_empty_points_table_does_not_count(create_round):
    await create_round(1, {1: 60})
    exhibition = await create_round(2, {1: 60})

    await save_points(exhibition, [])

    assert len((await get_rows(exhibition))[0]["rounds"]) == 1


async def test_correction_updates_the_standings(create_round):
    round_ = await create_round(1, {1: 60, 2: 61})
    await get_rows(round_)

    await round_.add_penalty(1, 120_000)

    assert (await get_rows(round_))[0]["raceNumber"] == 2


async def test_correction_reaches_the_rooms_of_the_other_rounds(create_round, connect_socket):
    finished_round = await create_round(1, {})
    live_round = await create_round(2, {}, EventStatus.LIVE)
    socket = await connect_socket()
    await socket.call("join", str(live_round.event.id))

    await finished_round.enter_times({1: 60})

    assert (await socket.receive("changed"))["topic"] == "championship"


async def test_account_keeps_its_points_under_a_new_name(create_round, factory):
    user = await factory.create_user()
    for month, name in enumerate(["Maja Berg", "Maja Lindqvist"], start=1):
        round_ = await create_round(month, {})
        await add_finisher(factory, round_, 9, 60, name=name, user_id=user.id)

    rows = await get_rows(round_)

    assert select_fields(rows, "competitorName", "points")[0] == ("Maja Lindqvist", 60)


async def test_entry_without_an_account_joins_the_account_of_that_name(create_round, factory):
    user = await factory.create_user()
    await add_finisher(factory, await create_round(1, {}), 8, 60, name="INES RUIZ")
    second_round = await create_round(2, {})
    await add_finisher(factory, second_round, 9, 60, name="Inés Ruiz", user_id=user.id)

    assert (await get_rows(second_round))[0]["points"] == 60


async def test_namesakes_in_one_round_stay_separate(create_round, factory):
    round_ = await create_round(1, {1: 60})
    await add_finisher(factory, round_, 9, 61, name="Driver 1")

    assert select_fields(await get_rows(round_), "points")[:2] == [(30,), (25,)]


async def test_event_outside_a_series_has_its_own_standings(factory, organizer_client):
    rally = await create_scored_event(factory, organizer_client, status=EventStatus.FINISHED)
    await rally.enter_times({2: 60})

    standings = await rally.get_json(f"/events/{rally.event.id}/standings")

    assert select_fields(standings["categories"][0]["rows"], "raceNumber", "points")[0] == (2, 30)


async def test_standings_export_lists_points_per_round(create_round, client):
    round_ = await create_round(1, {1: 60})

    response = await client.get(f"/events/{round_.event.id}/standings/export?format=csv")

    assert '"Cars","1","Driver 1","30","1","30"' in response.text


async def test_points_that_increase_with_the_rank_are_refused(rally):
    assert (await save_points(rally, [10, 20])).status_code == 422


async def test_points_table_from_a_stale_version_is_refused(rally):
    await save_points(rally, [10], version=0)

    assert (await save_points(rally, [20], version=0)).status_code == 409
