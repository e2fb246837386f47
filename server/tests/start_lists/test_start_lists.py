from tests.scoring import create_scored_event, select_fields


async def generate(rally, stage_number=2, **fields):
    plan = {"order": "previous_stage", "firstStartTime": "08:00", "intervalS": 120} | fields
    return await rally.api.put(f"{rally.get_stage_path(stage_number)}/start-list", json=plan)


async def set_start_time(rally, race_number, **body):
    path = f"{rally.get_stage_path(2)}/start-list/{rally.competitors[race_number].id}"
    return await rally.api.put(path, json=body)


def list_race_numbers(response):
    return [row["raceNumber"] for row in response.json()["rows"]]


async def test_previous_stage_order_puts_non_finishers_last(rally):
    await rally.enter_times({1: "dnf", 2: 61, 3: 60})

    assert list_race_numbers(await generate(rally)) == [3, 2, 1]


async def test_race_number_order_leaves_out_disqualified_competitors(rally):
    await rally.enter_times({1: 62, 2: "dsq", 3: 60})

    assert list_race_numbers(await generate(rally, order="race_number")) == [1, 3]


async def test_grouping_starts_categories_in_their_order(rally, factory):
    bikes = await factory.create_category(rally.event, sort_index=-1)
    await factory.create_competitor(rally.event, bikes, race_number=9)

    assert list_race_numbers(await generate(rally, isGroupedByCategory=True)) == [9, 1, 2, 3]


async def test_start_times_are_public_and_follow_the_event_time_zone(
    factory, organizer_client, client
):
    rally = await create_scored_event(factory, organizer_client, time_zone="Asia/Riyadh")
    await generate(rally)

    rows = (await client.get(f"{rally.get_stage_path(2)}/start-list")).json()["rows"]

    assert select_fields(rows[:2], "startAt") == [
        ("2027-03-09T05:00:00Z",),
        ("2027-03-09T05:02:00Z",),
    ]


async def test_start_time_moved_past_midnight_falls_on_the_next_day(rally):
    await generate(rally, firstStartTime="23:50")

    response = await set_start_time(rally, 1, startTime="00:10")

    assert response.json()["rows"][-1]["startAt"] == "2027-03-10T00:10:00Z"


async def test_null_start_time_removes_the_competitor(rally):
    await generate(rally)

    assert list_race_numbers(await set_start_time(rally, 2, startTime=None)) == [1, 3]


async def test_edit_from_a_stale_list_is_refused(rally):
    await generate(rally, version=0)

    assert (await set_start_time(rally, 1, startTime="09:00", version=0)).status_code == 409


async def test_start_time_with_a_utc_offset_is_refused(rally):
    plan = {"order": "race_number", "firstStartTime": "08:00:00+02:00", "intervalS": 60}

    response = await rally.api.put(f"{rally.get_stage_path()}/start-list", json=plan)

    assert response.json()["fields"] == {"firstStartTime": "timezone_naive"}
