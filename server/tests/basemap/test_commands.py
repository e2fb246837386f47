import asyncio

import pytest
from typer.testing import CliRunner

from dustline.cli import cli
from tests.basemap.files import build_tile, write_mbtiles


@pytest.fixture
def run_command(context):
    async def invoke_cli(*arguments):
        environment = {"DATABASE_URL": context.settings.database_url}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return invoke_cli


async def test_import_basemap_stores_the_given_attribution(run_command, client, tmp_path):
    path = write_mbtiles(tmp_path / "desert.mbtiles", {(2, 1, 1): build_tile()})

    await run_command("import-basemap", str(path), "--attribution", "Survey")

    assert (await client.get("/basemap")).json()["source"]["attribution"] == "Survey"


async def test_import_basemap_explains_a_vector_file(run_command, tmp_path):
    path = write_mbtiles(tmp_path / "roads.mbtiles", {(0, 0, 0): b"x"}, format="pbf")

    result = await run_command("import-basemap", str(path))

    assert result.exit_code == 1
    assert "only raster tiles" in result.output


async def test_remove_basemap_lists_the_imports_for_an_unknown_name(run_command, tmp_path):
    path = write_mbtiles(tmp_path / "desert.mbtiles", {(2, 1, 1): build_tile()})
    await run_command("import-basemap", str(path))

    result = await run_command("remove-basemap", "unknown")

    assert "desert.mbtiles" in result.output
