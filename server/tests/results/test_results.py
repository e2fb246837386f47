from dustline.events.models import EventStatus
from tests.scoring import MINUTE_MS, create_scored_event, select_fields


async def test_penalty_counts_towards_the_stage_rank_and_gap(rally):
    await rally.put_time(1, timeMs=60 * MINUTE_MS, penaltyMs=5 * MINUTE_MS, status="finished")
    await rally.put_time(2, timeMs=63 * MINUTE_MS, penaltyMs=0, status="finished")

    rows = await rally.get_stage_rows()

    assert select_fields(rows, "rank", "raceNumber", "gapMs") == [(1, 2, 0), (2, 1, 2 * MINUTE_MS)]


async def test_category_filter_ranks_within_the_category(rally, factory):
    bikes = await factory.create_category(rally.event)
    rally.competitors[9] = await factory.create_competitor(rally.event, bikes, race_number=9)
    await rally.enter_times({1: 60, 9: 70})

    rows = await rally.get_stage_rows(categoryId=str(bikes.id))

    assert select_fields(rows, "rank", "raceNumber", "gapMs") == [(1, 9, 0)]


async def test_category_of_another_event_is_not_found(rally, factory, client):
    category = await factory.create_category(await factory.create_event())

    response = await client.get(f"{rally.get_stage_path()}/results?categoryId={category.id}")

    assert response.status_code == 404


async def test_overall_defaults_to_the_latest_stage_with_a_time(rally):
    await rally.enter_times({1: 60, 2: 61, 3: "dnf"})
    await rally.enter_times({2: 60}, stage_number=2)

    rows = (await rally.get_overall())["rows"]

    assert select_fields(rows, "rank", "raceNumber", "status") == [
        (1, 2, "finished"),
        (None, 1, "pending"),
        (None, 3, "dnf"),
    ]


async def test_overall_stops_at_the_chosen_stage(rally):
    await rally.enter_times({1: 60})
    await rally.enter_times({1: 60}, stage_number=2)

    table = await rally.get_overall(throughStageId=str(rally.stages[1].id))

    assert table["rows"][0]["totalMs"] == 60 * MINUTE_MS


async def test_overall_reports_ranks_gained_and_lost(rally):
    await rally.enter_times({1: 60, 2: 61, 3: 62})
    await rally.enter_times({1: 60, 2: 60, 3: 50}, stage_number=2)

    rows = (await rally.get_overall())["rows"]

    assert select_fields(rows, "raceNumber", "rankChange") == [(3, 2), (1, -1), (2, -1)]


async def test_cancelled_stage_is_left_out_of_the_overall(rally):
    await rally.enter_times({1: 60, 2: 61, 3: 62})
    await rally.enter_times({1: "dnf", 2: 60}, stage_number=2)

    await rally.set_stage_status("cancelled", stage_number=2)

    rows = (await rally.get_overall())["rows"]
    assert select_fields(rows, "rank", "raceNumber") == [(1, 1), (2, 2), (3, 3)]


async def test_overall_is_final_only_when_no_stage_is_provisional(rally):
    await rally.enter_times({1: 60})
    await rally.set_stage_status("final")
    status_after_first_stage = (await rally.get_overall())["status"]

    await rally.set_stage_status("cancelled", stage_number=2)

    assert (status_after_first_stage, (await rally.get_overall())["status"]) == (
        "provisional",
        "final",
    )


async def test_fraction_digits_follow_the_stage_times(rally):
    await rally.put_time(1, timeMs=62_450)

    assert (await rally.get_json(f"{rally.get_stage_path()}/results"))["fractionDigits"] == 2


async def test_progress_does_not_count_retired_competitors_as_missing(rally):
    await rally.enter_times({1: 60, 2: "dnf"})

    progress = await rally.get_json(f"/events/{rally.event.id}/progress")

    assert select_fields(progress["stages"], "timeCount", "missingCount") == [(2, 1), (0, 2)]


async def test_results_of_a_draft_event_are_hidden(factory, organizer_client, client):
    draft = await create_scored_event(factory, organizer_client, status=EventStatus.DRAFT)
    await draft.get_stage_rows()

    assert (await client.get(f"{draft.get_stage_path()}/results")).status_code == 404


async def test_competitor_results_give_stage_and_overall_ranks(rally):
    await rally.enter_times({1: 60, 2: 61, 3: 70})
    await rally.enter_times({1: 60, 2: 58, 3: 57}, stage_number=2)

    results = await rally.get_json(f"/competitors/{rally.competitors[2].id}/results")

    assert select_fields(results["stages"], "rank", "overallRank") == [(2, 2), (2, 1)]


async def test_competitor_still_on_a_stage_keeps_the_previous_overall(rally):
    await rally.enter_times({1: 60, 2: 61})
    await rally.enter_times({1: 60}, stage_number=2)

    results = await rally.get_json(f"/competitors/{rally.competitors[2].id}/results")

    assert select_fields([results["overall"]], "rank", "totalMs") == [(2, 61 * MINUTE_MS)]


async def test_leaders_give_the_lead_over_second_place(rally):
    await rally.enter_times({1: 63, 2: 60})

    leaders = await rally.get_json("/leaders")

    assert select_fields(leaders, "raceNumber", "leadMs") == [(2, 3 * MINUTE_MS)]
