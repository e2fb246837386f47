from tests.scoring import MINUTE_MS, create_scored_event, select_fields


async def test_dry_run_lists_changes_and_stores_nothing(rally):
    await rally.enter_times({1: 60})

    report = (await rally.import_file("No,Time\n1,1:00:00\n2,1:01:00", dryRun=True)).json()

    assert (select_fields(report["changes"], "raceNumber"), report["unchangedCount"]) == ([(2,)], 1)
    assert len(await rally.get_stage_rows()) == 1


async def test_one_bad_row_imports_nothing(rally):
    response = await rally.import_file("No,Time\n1,1:00:00\n2,fast")

    assert response.json()["details"]["problems"] == [
        {"cause": "invalid_duration", "row": 3, "column": "Time", "value": "fast"}
    ]
    assert await rally.get_stage_rows() == []


async def test_import_is_refused_when_a_time_changed_after_the_preview(rally):
    content = "No,Time\n1,1:00:00"
    checksum = (await rally.import_file(content, dryRun=True)).json()["checksum"]
    await rally.enter_times({1: 59})

    response = await rally.import_file(content, checksum=checksum)

    assert response.json()["code"] == "import_outdated"


async def test_empty_penalty_cell_withdraws_only_an_imported_penalty(rally):
    await rally.import_file("No,Time,Pen\n1,1:00:00,5:00")
    await rally.add_penalty(1, MINUTE_MS)

    await rally.import_file("No,Time,Pen\n1,1:00:00,")

    assert (await rally.get_stage_rows())[0]["penaltyMs"] == MINUTE_MS


async def test_file_without_a_penalty_column_keeps_penalties(rally):
    await rally.put_time(1, timeMs=1000, penaltyMs=MINUTE_MS)

    await rally.import_file("No,Time\n1,1:00:00")

    assert (await rally.get_stage_rows())[0]["penaltyMs"] == MINUTE_MS


async def test_credit_larger_than_the_time_is_a_row_problem(rally):
    report = (await rally.import_file("No,Time,Pen\n1,1:00,-2:00", dryRun=True)).json()

    assert select_fields(report["problems"], "cause", "row") == [("credit_exceeds_time", 2)]


async def test_finish_times_are_read_in_the_event_time_zone(factory, organizer_client):
    rally = await create_scored_event(factory, organizer_client, time_zone="America/Santiago")
    plan = {"order": "race_number", "firstStartTime": "23:30", "intervalS": 120}
    await organizer_client.put(f"{rally.get_stage_path()}/start-list", json=plan)

    await rally.import_file("No,Finish\n2,00:32:00")

    assert (await rally.get_stage_rows())[0]["totalMs"] == 60 * MINUTE_MS
