"""Reproduces the published classification of the 2020 Dakar's motorcycle category."""

import csv
from itertools import groupby

import pytest

from dustline.timing.durations import parse_duration
from tests.scoring import create_scored_event

CREDITS_MS = {39: -188_000, 130: -1_899_000}
RETIRED_NUMBERS = (83, 90, 116, 126)
LAST_STAGE_NUMBER = 12


@pytest.fixture
def published_stages(reference_data_directory):
    with (reference_data_directory / "results/dakar_2020_moto.csv").open() as file:
        rows = list(csv.DictReader(file))
    return {int(n): list(group) for n, group in groupby(rows, key=lambda row: row["stage"])}


@pytest.fixture
async def dakar(factory, organizer_client, published_stages):
    dakar = await create_scored_event(
        factory,
        organizer_client,
        race_numbers={int(r["race_number"]) for rows in published_stages.values() for r in rows},
        stage_numbers=range(1, LAST_STAGE_NUMBER + 1),
    )
    for number, rows in published_stages.items():
        lines = [rows[0].keys(), *(row.values() for row in rows)]
        content = "\n".join(",".join(line) for line in lines)
        (await dakar.import_file(content, number)).raise_for_status()
    return dakar


def rank_published_rows(rows, scope):
    """The organizer splits ties by an unpublished rule, so tied rows take their best rank."""
    time, rank, gap = (f"published_{scope}_{column}" for column in ("time", "rank", "gap"))
    return {
        int(row["race_number"]): (
            min(int(other[rank]) for other in rows if other[time] == row[time]),
            parse_duration(row[time]),
            parse_duration(row[gap]),
        )
        for row in rows
        if row[rank]
    }


def index_ranked_rows(rows):
    return {r["raceNumber"]: (r["rank"], r["totalMs"], r["gapMs"]) for r in rows if r["rank"]}


async def test_imported_stages_reproduce_the_published_ranks_and_gaps(dakar, published_stages):
    for number, rows in published_stages.items():
        actual = index_ranked_rows(await dakar.get_stage_rows(number))

        assert actual == rank_published_rows(rows, "stage"), f"stage {number}"


async def test_overall_reproduces_all_96_published_times(dakar, published_stages):
    for race_number, credit_ms in CREDITS_MS.items():
        await dakar.add_penalty(race_number, credit_ms, LAST_STAGE_NUMBER, reason="Time credit")
    await dakar.enter_times(dict.fromkeys(RETIRED_NUMBERS, "dnf"), stage_number=3)

    actual = index_ranked_rows((await dakar.get_overall())["rows"])

    assert len(actual) == 96
    assert actual == rank_published_rows(published_stages[LAST_STAGE_NUMBER], "overall")
