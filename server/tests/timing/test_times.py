import asyncio

import pytest

from tests.scoring import MINUTE_MS, select_fields


async def list_changes(rally):
    return (await rally.get_json(f"{rally.get_stage_path()}/changes"))["items"]


async def list_penalties(rally, race_number):
    return await rally.get_json(f"/competitors/{rally.competitors[race_number].id}/penalties")


async def test_spectator_cannot_save_a_time(rally, factory, create_client):
    rally.api = await create_client(await factory.create_user())

    assert (await rally.put_time(1, timeMs=1000)).status_code == 403


@pytest.mark.parametrize(
    "body",
    [{}, {"timeMs": 0}, {"timeMs": -1}, {"timeMs": 2**31}, {"timeMs": 1000, "penaltyMs": -1000}],
)
async def test_impossible_finish_is_refused(rally, body):
    assert (await rally.put_time(1, status="finished", **body)).status_code == 422


async def test_competitor_of_another_event_is_not_found(rally, factory):
    rally.competitors[9] = await factory.create_competitor(await factory.create_event())

    assert (await rally.put_time(9, timeMs=1000)).status_code == 404


async def test_non_finisher_keeps_no_time(rally):
    assert (await rally.put_time(1, status="dnf", timeMs=1000)).json()["timeMs"] is None


async def test_one_of_two_simultaneous_first_entries_conflicts(rally):
    responses = await asyncio.gather(
        rally.put_time(1, timeMs=1000, version=0), rally.put_time(1, timeMs=2000, version=0)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_edit_of_a_deleted_time_conflicts_with_its_replacement(rally):
    version = (await rally.put_time(1, timeMs=1000)).json()["version"]
    await rally.api.delete(f"{rally.get_stage_path()}/times/{rally.competitors[1].id}")
    await rally.put_time(1, timeMs=2000)

    assert (await rally.put_time(1, timeMs=3000, version=version)).status_code == 409


async def test_edit_from_the_current_version_is_saved(rally):
    version = (await rally.put_time(1, timeMs=1000)).json()["version"]

    assert (await rally.put_time(1, timeMs=2000, version=version)).json()["timeMs"] == 2000


async def test_resent_entry_succeeds_and_is_logged_once(rally):
    await rally.put_time(1, timeMs=1000, version=0)

    response = await rally.put_time(1, timeMs=1000, version=0)

    assert (response.status_code, len(await list_changes(rally))) == (200, 1)


async def test_correction_is_logged_with_its_author_and_old_value(rally):
    await rally.put_time(1, timeMs=1000)

    await rally.put_time(1, timeMs=2000)

    assert select_fields(await list_changes(rally), "oldMs", "newMs", "authorName") == [
        (1000, 2000, "Race Director"),
        (None, 1000, "Race Director"),
    ]


async def test_change_log_continues_on_the_next_page(rally, monkeypatch):
    monkeypatch.setattr("dustline.timing.queries.CHANGE_PAGE_SIZE", 2)
    await rally.enter_times({1: 60, 2: 61, 3: 62})
    path = f"{rally.get_stage_path()}/changes"

    page = await rally.get_json(path, beforeId=(await rally.get_json(path))["nextBeforeId"])

    assert (select_fields(page["items"], "raceNumber"), page["nextBeforeId"]) == ([(1,)], None)


async def test_deleted_time_leaves_the_results(rally):
    await rally.enter_times({1: 60})

    await rally.api.delete(f"{rally.get_stage_path()}/times/{rally.competitors[1].id}")

    assert await rally.get_stage_rows() == []


@pytest.mark.parametrize("status", ["final", "cancelled"])
async def test_stage_that_is_not_provisional_refuses_times(rally, status):
    await rally.set_stage_status(status)

    assert (await rally.put_time(1, timeMs=1000)).json()["code"] == f"stage_{status}"


async def test_penalty_is_the_sum_of_items_including_those_before_the_time(rally):
    await rally.add_penalty(1, 5 * MINUTE_MS)
    await rally.enter_times({1: 60})
    await rally.add_penalty(1, -2 * MINUTE_MS)

    rows = await rally.get_stage_rows()

    assert select_fields(rows, "penaltyMs", "totalMs") == [(3 * MINUTE_MS, 63 * MINUTE_MS)]


async def test_penalty_total_adjusts_one_item_and_keeps_those_with_a_reason(rally):
    await rally.add_penalty(1, 2000)
    await rally.put_time(1, timeMs=1000, penaltyMs=9000)

    await rally.put_time(1, timeMs=1000, penaltyMs=5000)

    items = select_fields(await list_penalties(rally, 1), "reason", "durationMs")
    assert sorted(items) == [("", 3000), ("Speeding", 2000)]


async def test_resent_penalty_is_stored_once(rally):
    penalty_id = (await rally.add_penalty(1, 2000)).json()["id"]

    await rally.add_penalty(1, 2000, id=penalty_id)

    assert len(await list_penalties(rally, 1)) == 1


async def test_credit_larger_than_the_time_is_refused(rally):
    await rally.put_time(1, timeMs=1000)

    assert (await rally.add_penalty(1, -1000)).json()["code"] == "credit_exceeds_time"


async def test_withdrawn_penalty_is_logged_with_its_old_value(rally):
    penalty_id = (await rally.add_penalty(1, 2000)).json()["id"]

    await rally.api.delete(f"{rally.get_stage_path()}/penalties/{penalty_id}")

    changes = select_fields(await list_changes(rally), "oldMs", "newMs", "reason")
    assert changes[0] == (2000, None, "Speeding")


async def test_timing_sheet_marks_competitors_who_retired_earlier(rally):
    await rally.enter_times({1: 60, 2: "dnf"})

    sheet = await rally.get_json(f"{rally.get_stage_path(2)}/times")

    assert [row["hasRetired"] for row in sheet["rows"]] == [False, True, False]
