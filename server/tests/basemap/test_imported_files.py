import io

import pytest
from PIL import Image
from pmtiles.tile import TileType

from dustline.basemap.archives import InvalidArchiveError
from dustline.basemap.importer import import_basemap, remove_basemap
from tests.basemap.files import build_tile, write_mbtiles, write_pmtiles

RED, BLUE = build_tile("red"), build_tile("blue")


@pytest.fixture
def import_file(context):
    async def run_import(path):
        async with context.open_transaction() as session:
            await import_basemap(session, path)

    return run_import


async def get_source(client):
    return (await client.get("/basemap")).json()["source"]


async def get_image(client, address):
    return Image.open(io.BytesIO((await client.get(f"/basemap/tiles/{address}")).content))


async def test_source_is_null_without_basemap(client):
    assert await get_source(client) is None


@pytest.mark.parametrize("write_file", [write_mbtiles, write_pmtiles])
async def test_tile_is_served_at_its_xyz_address(client, import_file, tmp_path, write_file):
    await import_file(write_file(tmp_path / "map", {(3, 1, 2): RED}))
    template = (await get_source(client))["pathTemplate"]

    response = await client.get(template.format(z=3, x=1, y=2))

    assert response.content == RED
    assert response.headers["content-type"] == "image/png"
    assert response.headers["cache-control"] == "public, max-age=604800"


@pytest.mark.parametrize("address", ["3/1/3", "3/8/0", "3/-1/0", "99/0/0", f"3/{10**30}/0"])
async def test_missing_tile_is_an_empty_404(client, import_file, tmp_path, address):
    await import_file(write_mbtiles(tmp_path / "map", {(3, 1, 2): RED}))

    response = await client.get(f"/basemap/tiles/{address}")

    assert (response.status_code, response.content) == (404, b"")


async def test_attribution_is_plain_text(client, import_file, tmp_path):
    attribution = '<a href="https://example.com">&copy; Survey</a>'
    await import_file(write_mbtiles(tmp_path / "map", {(0, 0, 0): RED}, attribution=attribution))

    assert (await get_source(client))["attribution"] == "© Survey"


async def test_latest_import_wins_where_files_overlap(client, import_file, tmp_path):
    await import_file(write_mbtiles(tmp_path / "first", {(1, 0, 0): RED, (1, 1, 0): RED}))
    await import_file(write_mbtiles(tmp_path / "second", {(1, 0, 0): BLUE}))

    contents = [(await client.get(f"/basemap/tiles/1/{x}/0")).content for x in (0, 1)]

    assert contents == [BLUE, RED]


async def test_reimport_changes_the_tile_url(client, import_file, tmp_path):
    await import_file(write_mbtiles(tmp_path / "map", {(0, 0, 0): RED}))
    first_template = (await get_source(client))["pathTemplate"]

    await import_file(write_mbtiles(tmp_path / "map", {(0, 0, 0): BLUE}))

    assert (await get_source(client))["pathTemplate"] != first_template


async def test_tiles_of_another_size_are_resampled(client, import_file, tmp_path):
    await import_file(write_mbtiles(tmp_path / "small", {(1, 0, 0): RED}))
    await import_file(write_mbtiles(tmp_path / "large", {(1, 1, 0): build_tile(size=512)}))

    assert (await get_image(client, "1/0/0")).size == (512, 512)


async def test_file_with_lower_max_zoom_is_enlarged(client, import_file, tmp_path):
    await import_file(write_mbtiles(tmp_path / "coarse", {(1, 0, 0): BLUE}))
    await import_file(write_mbtiles(tmp_path / "detailed", {(3, 7, 7): RED}))

    image = await get_image(client, "3/2/3")

    assert image.getpixel((9, 9))[:3] == pytest.approx((0, 0, 255), abs=4)


async def test_failed_reimport_keeps_the_previous_tiles(client, import_file, tmp_path):
    await import_file(write_mbtiles(tmp_path / "map", {(0, 0, 0): RED}))

    with pytest.raises(InvalidArchiveError):
        await import_file(write_mbtiles(tmp_path / "map", {(0, 0, 0): BLUE, (1, 0, 0): b"x"}))

    assert (await client.get("/basemap/tiles/0/0/0")).content == RED


async def test_removed_basemap_is_no_longer_served(client, context, import_file, tmp_path):
    await import_file(write_mbtiles(tmp_path / "map", {(0, 0, 0): RED}))

    async with context.open_transaction() as session:
        await remove_basemap(session, "map")

    assert await get_source(client) is None


def truncate_file(path, size):
    path.write_bytes(path.read_bytes()[:size])


@pytest.mark.parametrize(
    ("write_file", "expected_message"),
    [
        (lambda path: write_mbtiles(path, {(0, 0, 0): b"x"}, format="pbf"), "vector tiles"),
        (lambda path: write_pmtiles(path, {(0, 0, 0): b"x"}, TileType.MVT), "vector tiles"),
        (lambda path: write_mbtiles(path, {(0, 0, 0): b"x"}), "not a PNG, JPEG or WebP"),
        (lambda path: write_mbtiles(path, {(0, 0, 0): None}), "not a valid MBTiles row"),
        (lambda path: write_mbtiles(path, {(0, 0, 0): build_tile(size=100)}), "not a square"),
        (lambda path: write_mbtiles(path, {(1, 2, 0): RED}), "outside the Web Mercator"),
        (lambda path: write_mbtiles(path, {}), "no tiles"),
        (lambda path: truncate_file(write_mbtiles(path, {(0, 0, 0): RED}), 500), "damaged"),
        (lambda path: truncate_file(write_pmtiles(path, {(0, 0, 0): RED}), 300), "truncated"),
        (lambda path: truncate_file(write_pmtiles(path, {(0, 0, 0): RED}), 20), "damaged"),
        (lambda path: path.write_text("<gpx/>"), "neither MBTiles nor PMTiles"),
    ],
)
async def test_unusable_file_is_refused_with_its_cause(
    import_file, tmp_path, write_file, expected_message
):
    write_file(tmp_path / "map")

    with pytest.raises(InvalidArchiveError, match=expected_message):
        await import_file(tmp_path / "map")


@pytest.mark.parametrize(
    ("file_name", "expected_zooms", "address", "expected_size"),
    [
        ("geography-class-png.mbtiles", (0, 1), "1/0/0", 256),
        ("usgs_mt_whitney_webp_512.pmtiles", (8, 15), "8/43/100", 512),
    ],
)
async def test_reference_file_is_served(
    client, import_file, reference_data_directory, file_name, expected_zooms, address, expected_size
):
    await import_file(reference_data_directory / "tiles" / file_name)

    source = await get_source(client)

    assert (source["minZoom"], source["maxZoom"]) == expected_zooms
    assert (await get_image(client, address)).width == source["tileSize"] == expected_size
