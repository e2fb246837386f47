import math

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dustline.routes.geometry import GeoPoint, RouteLine, find_closest_approach, measure_distance_m
from dustline.routes.simplification import simplify_segments
from tests.routes.builders import build_point


def test_distance_takes_the_short_way_across_longitude_180():
    distance_m = measure_distance_m(GeoPoint(0, 179.5), GeoPoint(0, -179.5))

    assert distance_m == pytest.approx(111_195, abs=1)


def test_closest_approach_lies_between_two_fixes():
    approach = find_closest_approach(build_point(100, 30), build_point(0), build_point(400))

    assert approach == pytest.approx((30, 0.25), abs=0.01)


def test_closest_approach_of_a_stationary_vehicle_is_its_distance():
    approach = find_closest_approach(build_point(100), build_point(0), build_point(0))

    assert approach == pytest.approx((100, 0), abs=0.01)


def test_locate_measures_the_offset_from_the_middle_of_a_long_edge():
    line = RouteLine([[build_point(0), build_point(100_000)]])

    assert line.locate(build_point(50_000, 10)) == pytest.approx((50_000, 10), abs=0.5)


def test_locate_does_not_count_the_gap_between_segments():
    line = RouteLine([[build_point(0), build_point(1000)], [build_point(9000), build_point(9900)]])

    assert line.locate(build_point(9500)).along_m == pytest.approx(1500, abs=0.1)


@pytest.mark.parametrize(("expected_along_m", "along_m"), [(0, 1000), (8000, 9000)])
def test_locate_chooses_the_pass_near_the_expected_distance(expected_along_m, along_m):
    out_and_back = RouteLine([[build_point(0), build_point(5000), build_point(0)]])

    position = out_and_back.locate(build_point(1000), expected_along_m)

    assert position.along_m == pytest.approx(along_m, abs=0.1)


@given(st.floats(0, 7000))
def test_locate_inverts_get_point_at(along_m):
    line = RouteLine([[build_point(0), build_point(3000), build_point(3000, 4000)]])

    position = line.locate(line.get_point_at(along_m), along_m)

    assert position == pytest.approx((along_m, 0), abs=0.1)


def test_simplification_keeps_the_ends_within_the_point_limit():
    segment = [build_point(index * 10, 500 * math.sin(index / 50)) for index in range(5000)]

    [simplified] = simplify_segments([segment], 100)

    assert 50 < len(simplified) <= 100
    assert measure_distance_m(simplified[-1], segment[-1]) < 1


def test_simplification_bounds_a_route_of_many_closed_segments():
    triangle = [build_point(0), build_point(100), build_point(100, 100), build_point(0)]

    simplified = simplify_segments([triangle] * 500, 120)

    assert sum(map(len, simplified)) <= 120


def test_simplification_sees_a_line_across_longitude_180_as_straight():
    segment = [GeoPoint(0, lng) for lng in (179.7, 179.8, 179.9, -179.9, -179.8, -179.7)]

    assert simplify_segments([segment], 4) == [[GeoPoint(0, 179.7), GeoPoint(0, -179.7)]]
