import subprocess
import sys

from dustline.routes import uploads
from tests.media_files import upload_media
from tests.routes.builders import STRAIGHT_TRK, build_gpx


async def preview_route(organizer_client):
    media = await upload_media(organizer_client, build_gpx(STRAIGHT_TRK))
    return await organizer_client.post("/routes/preview", json={"mediaId": media["id"]})


def test_import_process_loads_neither_the_web_framework_nor_the_database_layer():
    program = "import sys, dustline.routes.import_process; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", program], text=True).split()

    assert {"fastapi", "sqlalchemy", "celery"}.isdisjoint(module_names)


async def test_import_holds_no_database_connection(organizer_client, engine, monkeypatch):
    run_process = uploads.anyio.run_process
    connection_counts = []

    async def count_connections_and_run(*arguments, **options):
        connection_counts.append(engine.pool.checkedout())
        return await run_process(*arguments, **options)

    monkeypatch.setattr(uploads.anyio, "run_process", count_connections_and_run)

    await preview_route(organizer_client)

    assert connection_counts == [0]


async def test_crashed_import_process_is_a_retryable_error(organizer_client, monkeypatch):
    program = "import sys; sys.stdin.buffer.read(); sys.exit(1)"
    monkeypatch.setattr(uploads, "IMPORT_COMMAND", (sys.executable, "-c", program))

    response = await preview_route(organizer_client)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_import_that_exceeds_its_timeout_is_refused(organizer_client, monkeypatch):
    monkeypatch.setattr(uploads, "IMPORT_TIMEOUT_S", 0)

    response = await preview_route(organizer_client)

    assert (response.status_code, response.json()["code"]) == (422, "gpx_timeout")
