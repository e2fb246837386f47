import csv
import io

import pytest
from pypdf import PdfReader


async def export_stage(rally, export_format):
    path = f"{rally.get_stage_path()}/results/export"
    return (await rally.api.get(path, params={"format": export_format})).raise_for_status().content


def read_pdf_text(content):
    return "".join(page.extract_text() for page in PdfReader(io.BytesIO(content)).pages)


async def enter_named_competitor(rally, factory, name):
    rally.competitors[9] = await factory.create_competitor(rally.event, race_number=9, name=name)
    await rally.enter_times({9: 60})


async def test_csv_keeps_a_name_that_starts_like_a_formula_as_text(rally, factory):
    await enter_named_competitor(rally, factory, "=1+1")

    content = (await export_stage(rally, "csv")).decode("utf-8-sig")

    assert next(csv.DictReader(io.StringIO(content)))["Name"] == "'=1+1"


async def test_exported_stage_imports_to_the_same_results(rally):
    await rally.put_time(1, timeMs=3_723_400, penaltyMs=-188_000)
    await rally.enter_times({2: 3188, 3: "dsq"})

    await rally.import_file((await export_stage(rally, "csv")).decode(), stage_number=2)

    assert await rally.get_stage_rows(2) == await rally.get_stage_rows(1)


@pytest.mark.parametrize("name", ["Łukasz Ğüneş", "Эдуард Николаев", "Νίκος", "<b>Bo</b> & Co"])
async def test_pdf_prints_the_name_as_written(rally, factory, name):
    await enter_named_competitor(rally, factory, name)

    assert name in read_pdf_text(await export_stage(rally, "pdf"))


async def test_overall_pdf_states_its_scope_and_status(rally, client):
    await rally.enter_times({1: 60})

    response = await client.get(f"/events/{rally.event.id}/results/export?format=pdf")

    expected = "Overall after Stage 1: Dunes · All categories · Provisional results"
    assert expected in read_pdf_text(response.content)
