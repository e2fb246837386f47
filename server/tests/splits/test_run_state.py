import pytest
from hypothesis import given
from hypothesis import strategies as st

from dustline.routes.geometry import GeoPoint, RouteLine
from dustline.routes.waypoints import Waypoint, measure_in_sequence, project_on_line
from dustline.splits.course import Course
from dustline.splits.legs import TrackPoint
from dustline.splits.models import RunPhase
from dustline.splits.run_state import RunState, advance_run
from tests.routes.builders import build_point
from tests.splits.driving import build_waypoint

LOOP = [(0, 0), (3000, 0), (3000, 3000), (0, 3000), (0, 10)]


def build_course(corners, waypoints=()):
    segments = [[build_point(*corner) for corner in corners]]
    return Course(segments, project_on_line(waypoints, RouteLine(segments)), has_line=True)


def follow_points(course, points, interval_s=10):
    state = RunState()
    for index, point in enumerate(points):
        advance_run(course, state, TrackPoint(index * interval_s, *point))
    return state


def follow_line(course, alongs_m, interval_s=10):
    return follow_points(course, map(course.line.get_point_at, alongs_m), interval_s)


def test_fixes_333_m_apart_pass_a_90_m_radius_between_them():
    course = build_course([(0, 0), (5000, 0)], [build_waypoint("Gate", 1166.5)])

    state = follow_line(course, range(0, 2000, 333))

    assert state.passages[0].entered_s == pytest.approx((1166.5 - 90) / 33.3, abs=0.01)


@given(phase_m=st.integers(1, 249))
def test_passage_time_does_not_depend_on_where_the_fixes_fall(phase_m):
    course = build_course([(0, 0), (5000, 0)], [build_waypoint("Gate", 2000)])

    state = follow_line(course, range(phase_m, 2600, 250))

    assert state.passages[0].entered_s == pytest.approx((1910 - phase_m) / 25, abs=0.01)


def test_waiting_at_the_start_of_a_loop_is_not_finishing_it():
    points = [build_point(0, north_m) for north_m in (300, 150, 12, 10, 12, 0)]

    assert follow_points(build_course(LOOP), points).phase == RunPhase.NOT_STARTED


def test_a_loop_finishes_after_a_whole_lap():
    state = follow_line(build_course(LOOP), range(0, 12_250, 250))

    assert (state.phase, round(state.along_m)) == (RunPhase.FINISHED, 11_990)


def test_start_time_is_the_last_fix_on_the_start_line():
    assert follow_line(build_course(LOOP), [0, 0, 0, 150, 400, 700]).started_s == 20


def test_a_waypoint_on_a_crossing_is_passed_on_its_own_leg():
    corners = [(0, 0), (4000, 0), (4000, 2000), (2000, 2000), (2000, -2000)]
    course = build_course(corners, [build_waypoint("A", 4000, 1000), build_waypoint("B", 2000)])

    state = follow_line(course, range(0, 12_000, 250))

    assert state.passages[1].entered_s == pytest.approx((10_000 - 90) / 25, abs=0.01)


def test_a_five_minute_tracker_gets_a_time_interpolated_along_the_route():
    course = build_course(LOOP, [build_waypoint("Corner", 3000)])

    passage = follow_line(course, [0, 6000], interval_s=300).passages[0]

    assert (passage.entered_s, round(passage.estimated_s, 1)) == (None, 145.5)


def test_a_route_without_a_line_times_a_crew_that_takes_its_own_way():
    waypoints = measure_in_sequence([build_waypoint("W", east_m) for east_m in (0, 4000, 8000)])
    course = Course([[each.point for each in waypoints]], waypoints, has_line=False)
    points = [build_point(east_m, 1000 - abs(east_m - 2000) / 2) for east_m in range(0, 4500, 250)]

    assert follow_points(course, points).passages[1].entered_s == pytest.approx(157, abs=1)


def test_a_route_across_longitude_180_is_timed():
    segments = [[GeoPoint(0, 179.98), GeoPoint(0, -179.98)]]
    waypoints = project_on_line([Waypoint("Date line", 0, 180)], RouteLine(segments))

    state = follow_line(Course(segments, waypoints, has_line=True), range(0, 3000, 250))

    assert state.passages[0].entered_s == pytest.approx((2224 - 90) / 25, abs=0.1)
