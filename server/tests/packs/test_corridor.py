import math

from hypothesis import given
from hypothesis import strategies as st

from dustline.packs.corridor import Corridor
from dustline.routes.geometry import GeoPoint
from tests.routes.builders import build_point


def get_tile(point, zoom):
    y = (1 - math.asinh(math.tan(math.radians(point.lat))) / math.pi) / 2
    return (zoom, int((point.lng + 180) / 360 * 2**zoom), int(y * 2**zoom))


@given(st.floats(0, 30_000), st.floats(-1400, 1400), st.integers(0, 15))
def test_the_corridor_covers_every_position_near_the_line(along_m, offset_m, zoom):
    corridor = Corridor([[build_point(0), build_point(30_000, 30_000)]])

    assert get_tile(build_point(along_m, along_m + offset_m), zoom) in corridor.list_tiles(zoom)


def test_the_corridor_leaves_out_the_gap_between_segments():
    segments = [[build_point(0), build_point(1000)], [build_point(50_000), build_point(51_000)]]

    assert get_tile(build_point(25_000), 14) not in Corridor(segments).list_tiles(14)


def test_the_corridor_wraps_at_longitude_180():
    tiles = Corridor([[GeoPoint(10, 179.99), GeoPoint(10, -179.99)]]).list_tiles(8)

    assert {tile.x for tile in tiles} == {254, 255, 0, 1}
