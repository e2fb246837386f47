import pytest
from aiohttp import web
from aiohttp.test_utils import TestServer as HttpServer

from dustline.basemap import router
from dustline.basemap.importer import import_basemap
from dustline.basemap.tiles import MAX_TILE_BYTES
from tests.basemap.files import build_tile, write_mbtiles

RED, BLUE = build_tile("red"), build_tile("blue")


@pytest.fixture
async def upstream_responses(context, monkeypatch):
    """Maps paths to the responses of a tile server that `TILE_SOURCE_URL` points at."""
    responses = {}

    async def serve_tile(request):
        return responses.get(request.path, web.Response(status=404))

    application = web.Application()
    application.router.add_get("/{path:.*}", serve_tile)
    async with HttpServer(application) as server:
        url = f"http://127.0.0.1:{server.port}/{{z}}/{{x}}/{{y}}.png?key=secret"
        monkeypatch.setattr(context.settings, "tile_source_url", url)
        yield responses


async def test_tile_comes_from_the_tile_server(client, upstream_responses):
    upstream_responses["/3/1/2.png"] = web.Response(body=RED)

    assert (await client.get("/basemap/tiles/3/1/2")).content == RED


async def test_tile_that_the_tile_server_lacks_is_404(client, upstream_responses):
    assert (await client.get("/basemap/tiles/3/1/2")).status_code == 404


async def test_tile_requests_are_rate_limited(monkeypatch, client, upstream_responses):
    monkeypatch.setattr(router, "TILE_RATE_LIMIT", "1/minute")
    await client.get("/basemap/tiles/3/1/2")

    assert (await client.get("/basemap/tiles/3/1/2")).status_code == 429


async def test_descriptor_does_not_reveal_the_tile_server(client, upstream_responses):
    response = await client.get("/basemap")

    assert response.json()["source"]["pathTemplate"].startswith("/basemap/tiles/")
    assert "secret" not in response.text


@pytest.mark.parametrize(
    ("status", "body"),
    [(500, RED), (200, b"<html>"), (200, RED + bytes(MAX_TILE_BYTES))],
    ids=["server error", "not an image", "oversized"],
)
async def test_tile_server_failure_is_503(client, upstream_responses, status, body):
    upstream_responses["/3/1/2.png"] = web.Response(status=status, body=body)

    response = await client.get("/basemap/tiles/3/1/2")

    assert (response.status_code, response.json()["code"]) == (503, "basemap_unavailable")
    assert "secret" not in response.text


async def test_imported_tile_takes_precedence(client, context, upstream_responses, tmp_path):
    upstream_responses["/3/1/2.png"] = web.Response(body=RED)
    async with context.open_transaction() as session:
        await import_basemap(session, write_mbtiles(tmp_path / "map", {(3, 1, 2): BLUE}))

    assert (await client.get("/basemap/tiles/3/1/2")).content == BLUE
